import { cached } from '../cached';
import type { DiaryEntry, NoteTag } from '../diary/entries';
import { foldName, nameWords, type NameWord } from '../meals/nameWords';
import { readMealName } from '../meals/readMealName';
import { FORM_WORDS } from '../remedies/remedy';
import { hasWordOf } from '../words/term';

/** Sleep, a period and medication are as private as a note's text. The summary is built around a change of diet. */
export const isShared = (factor: NoteTag | 'stress', withNotes: boolean): boolean =>
  withNotes || factor === 'diet-change' || factor === 'stress';

const LEFT_OUT = '…';
/** A word, a number or an emoji. */
const TOKEN = /[^\s,;:.()/+&-]+/gu;
const GAPS = /…(?:[\s,;:./+&-]*…)+/g;
/** A number beside a word that was left out is likely its dose. */
const DOSE_OF_GAP = /(?:\b\d[\d.,]*\s*\w{0,3}\s+)?…(?:\s*\d[\d.,]*(?:\s?(?:mg|ml|g|x)\b)?)*/gi;

/** A repaired word may have been a medicine. So may an additive, such as iron, and a word that is merely real: insulin. */
function isHarmless({ sense, term, isGuess }: NameWord): boolean {
  if (!sense || isGuess || term?.role === 'other') return false;
  return sense.food !== undefined || sense.role !== 'ingredient';
}

/** The "tablet" of "bouillontablet" is food, and so is all of that word. */
function isFoodTalk(parts: readonly NameWord[]): boolean {
  const namesFood = parts.some(({ sense }) => sense?.food);
  return parts.every((part) => isHarmless(part) || (namesFood && hasWordOf(FORM_WORDS, [part])));
}

const onlyFood = cached((name: string): string => {
  const words = nameWords(name);
  if (!words.some(({ sense }) => sense && sense.role !== 'filler')) return LEFT_OUT;
  return name
    .replace(TOKEN, (token: string, index: number) => {
      const [start, end] = [index, index + token.length].map((at) => foldName(name.slice(0, at)).length);
      const parts = words.filter((word) => word.start < end! && word.end > start!);
      return (parts.length > 0 ? isFoodTalk(parts) : /^\d+%?$/.test(token)) ? token : LEFT_OUT;
    })
    .replace(DOSE_OF_GAP, LEFT_OUT)
    .replace(GAPS, LEFT_OUT);
}, 2000);

/** No list knows every medicine. So without notes, a meal's name keeps only the words that are known to be about food. */
export const sharedName = (mealName: string, withNotes: boolean): string =>
  withNotes ? mealName : onlyFood(mealName);

/** Without notes, a medicine that was logged as a meal leaves no line behind. */
export const isSharedEntry = (entry: DiaryEntry, withNotes: boolean): boolean =>
  withNotes || entry.type !== 'meal' || readMealName(entry.mealName).kind !== 'medicine';
