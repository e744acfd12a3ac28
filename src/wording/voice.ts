import type { TFunction } from 'i18next';
import type { Formats } from '../i18n/formats';

/** The user's language: its sentences and its formats. */
export interface Voice extends Formats {
  t: TFunction;
}

const MOST_NAMED = 3;

/** Joins names for one short sentence: "onion, wheat, milk and 4 more". */
export function nameList(names: readonly string[], { t, list }: Voice): string {
  const distinct = [...new Set(names)];
  if (distinct.length <= MOST_NAMED + 1) return list(distinct);
  return list([...distinct.slice(0, MOST_NAMED), t('common.more', { count: distinct.length - MOST_NAMED })]);
}

/** Cuts a long text after its last whole word that fits, or else in that word. */
export function shortened(text: string, longest: number = 60): string {
  const characters = [...text];
  if (characters.length <= longest) return text;
  return `${characters
    .slice(0, longest + 1)
    .join('')
    .replace(/[,;:(]*\s\S*$|.$/u, '')}…`;
}

/** Someone else's words inside a sentence. */
export const quoted = (text: string): string => `“${shortened(text, 40)}”`;

const COUNTED_FROM_SHARE = 0.8;

/** A field's counter, once its limit is near. */
export function wordCounter(used: number, limit: number, t: TFunction): string | undefined {
  if (used < COUNTED_FROM_SHARE * limit) return undefined;
  return t('common.counter', { used, limit });
}
