import type { TFunction } from 'i18next';
import type { Formats } from './formats';

const MOST_NAMED = 3;

/** Joins names for one short sentence: "onion, wheat, milk and 4 more". */
export function nameList(t: TFunction, { list }: Formats, names: readonly string[]): string {
  const distinct = [...new Set(names)];
  if (distinct.length <= MOST_NAMED + 1) return list(distinct);
  return list([...distinct.slice(0, MOST_NAMED), t('common.more', { count: distinct.length - MOST_NAMED })]);
}
