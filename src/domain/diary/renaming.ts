import { distance } from 'fastest-levenshtein';
import { foldText } from '../text/foldText';
import { isKnownWord } from './foodNames';

const LETTERS_PER_SLIP = 5;
/** Two letters that changed places count as two slips. */
const LEAST_SLIPS = 2;
const PLURAL_OR_SMALL = /^(?:e?s|e?n|[tp]?jes?)$/;

const wordsOf = (name: string): string[] => foldText(name.replace(/\p{P}/gu, ' ')).split(' ');

const isFormOf = (stem: string, word: string): boolean =>
  word.startsWith(stem) && PLURAL_OR_SMALL.test(word.slice(stem.length));

/** "Chiken" is a slip for "chicken", but "potato" is none for "tomato": both are words. */
function isSameWord(a: string, b: string): boolean {
  if (a === b || isFormOf(a, b) || isFormOf(b, a)) return true;
  const allowed = a.length < LETTERS_PER_SLIP ? 1 : Math.max(LEAST_SLIPS, a.length / LETTERS_PER_SLIP);
  return distance(a, b) <= allowed && !(isKnownWord(a) && isKnownWord(b));
}

/** Whether a name was only mended or added to, and so is still the dish that something was said of. */
export function isStillThatDish(before: string, after: string): boolean {
  const [old, now] = [wordsOf(before), wordsOf(after)];
  const standsAt = (start: number): boolean =>
    start + old.length <= now.length && old.every((word, index) => isSameWord(word, now[start + index]!));
  return old.join('') === now.join('') || now.some((_, start) => standsAt(start));
}
