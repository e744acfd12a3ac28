import { cached } from '../cached';
import type { DiaryEntry } from '../diary/entries';
import { nameWords } from '../meals/nameWords';
import { readMealName } from '../meals/readMealName';
import type { Factor } from '../patterns/findings';

/** Sleep, a period and medication are as private as a note's text. The summary is built around a change of diet. */
export const isShared = (factor: Factor, withNotes: boolean): boolean =>
  withNotes || factor === 'diet-change' || factor === 'stress';

const LEFT_OUT = '…';

const namesMedicine = (text: string): boolean =>
  nameWords(text).some(({ sense }) => sense?.kind === 'medicine');

/** A dose, or a word that is not known, may tell as much as the medicine beside it. */
const mayStay = (word: string): boolean =>
  !/\d/.test(word) && nameWords(word).every(({ sense }) => sense && sense.kind !== 'medicine');

const withoutMedicine = cached((name: string): string => {
  if (!namesMedicine(name)) return name;
  const kept = name.split(/\s+/).map((word) => (mayStay(word) ? word : LEFT_OUT));
  const shown = kept.filter((word, index) => word !== LEFT_OUT || kept[index - 1] !== LEFT_OUT).join(' ');
  return namesMedicine(shown) ? LEFT_OUT : shown;
}, 2000);

/** A medicine that was logged as a meal becomes the tag that it stands for. One taken with food loses its name. */
export function withMedicineHidden(entry: DiaryEntry): DiaryEntry {
  if (entry.type !== 'meal') return entry;
  const { id, at, utcOffsetMinutes, mealName } = entry;
  if (readMealName(mealName).kind === 'medicine')
    return { id, at, utcOffsetMinutes, type: 'note', remedy: null, text: '', tags: ['medication'] };
  return { ...entry, mealName: withoutMedicine(mealName) };
}
