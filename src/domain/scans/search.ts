import { foldText } from '../text/foldText';
import type { Scan } from './scan';

export const MAX_SEARCH_LENGTH = 100;

export function searchTextOf({ productName, barcode, ingredientsText }: Scan): string {
  return foldText([productName, barcode, ingredientsText].join(' '));
}

/** A scan is found when its search text holds every term. A barcode may be typed in groups. */
export function searchTermsOf(typed: string): string[] {
  const folded = foldText(typed.slice(0, MAX_SEARCH_LENGTH));
  if (/^\d[\d -]{7,}$/.test(folded)) return [folded.replace(/\D/g, '')];
  return folded.split(/[ ,;]+/).filter(Boolean);
}
