import { foldText } from '../text/foldText';
import type { Scan } from './scan';

export const MAX_SEARCH_LENGTH = 100;

/** A phone's keyboard types a curly apostrophe where a label may have a straight one. */
const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/[‘’]/g, "'")
    .split(/[ ,;()]+/)
    .filter(Boolean);

/** Each word once, since a search reads this for every scan. */
export function searchTextOf({ productName, barcode, ingredientsText }: Scan): string {
  return [...new Set(wordsOf([productName, barcode, ingredientsText].join(' ')))].join(' ');
}

/** A scan is found when its search text holds every term. A barcode may be typed in groups. */
export function searchTermsOf(typed: string): string[] {
  const search = typed.slice(0, MAX_SEARCH_LENGTH).trim();
  return /^\d[\d -]{7,}$/.test(search) ? [search.replace(/\D/g, '')] : wordsOf(search);
}
