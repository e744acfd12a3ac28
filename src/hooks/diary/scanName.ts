import { tidyName } from '../../domain/diary/mealDraft';
import type { Scan } from '../../domain/scans/scan';
import { i18n } from '../../i18n/i18n';

const SHOWN_CHARACTERS = 40;

/** A scan without a name goes by the start of its list: one name for all of them would count as one dish. */
export function scanName({ productName, ingredientsText }: Scan): string {
  if (productName) return productName;
  const list = tidyName(ingredientsText);
  const start = list.slice(0, SHOWN_CHARACTERS + 1).replace(/[,;:(]*\s\S*$/, '');
  return i18n.t('diary.meal.unnamedScan', {
    ingredients: list.length > SHOWN_CHARACTERS ? `${start}…` : list,
  });
}
