import { wordSet } from '../words/term';
import { isDrink } from './mealKind';
import { isJoiner } from './phrases';
import { isFood, type MealWord, type NameWord } from './words/mealWord';

const MEDICINE: MealWord = { role: 'ingredient', kind: 'medicine', holds: {} };

/** No food is weighed in these. */
const DOSE_UNITS = wordSet('mg, mgs, milligram, milligrams, mcg, ug, μg, µg, microgram, micrograms, iu, ie');

/** The endings that the generic names of a class of drugs share, in English and Dutch. */
const DRUG_ENDING =
  /..(?:statine?|oxetine|prazole?|azepam|olol|pril|sartan|cilline?|mycine?|cycline|profen|[ai]dine|dipine|triptan|tyline|[ai]sone?|faxine|setron|conazole?|pentine?|thyroxine|thiazide|lukast)$/;

/** The words of one thing that was taken, commas included: "Turmeric, organic, 500 mg". */
function itemAround(words: readonly NameWord[], at: number): NameWord[] {
  const isBoundary = (word: NameWord | undefined): boolean => !word || isJoiner(word);
  const isName = ({ type, text, sense }: NameWord): boolean =>
    type === 'word' && !DOSE_UNITS.has(text) && (!sense || isFood(sense));
  let [from, to] = [at, at];
  while (!isBoundary(words[to])) to++;
  while (!isBoundary(words[from - 1])) from--;
  if (words.slice(from, to).some(isName)) return words.slice(from, to);
  // A dose by itself belongs to the last food before it.
  const foodAt = words.slice(0, from).findLastIndex(({ sense }) => isFood(sense));
  return words.slice(Math.max(0, foodAt), to);
}

/** A name with a dose is medicine, whatever its words are, unless it is a drink that states its caffeine. */
export function withDosesRead(words: readonly NameWord[]): NameWord[] {
  const dosed = words.flatMap(({ text }, at) => {
    const item = DOSE_UNITS.has(text) && words[at - 1]?.type === 'number' ? itemAround(words, at) : [];
    const isDrunk =
      item.some(({ sense }) => isDrink(sense?.kind)) && !item.some((word) => word.text === 'extract');
    return isDrunk ? [] : item;
  });
  return words.map((word) => {
    if (word.sense?.kind === 'medicine') return word;
    if (dosed.includes(word)) return { ...word, sense: MEDICINE, isGuess: false };
    return !word.sense && DRUG_ENDING.test(word.text) ? { ...word, sense: MEDICINE } : word;
  });
}
