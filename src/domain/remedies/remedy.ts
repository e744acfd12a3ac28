import { cached } from '../cached';
import { MAX_REMEDY_NAME_LENGTH, type DiaryEntry } from '../diary/entries';
import { nameWords, type NameWord } from '../meals/nameWords';
import { readMealName } from '../meals/readMealName';
import { foldText } from '../text/foldText';
import { WRONG_LETTER_FROM } from '../words/slips';
import { hasWordOf, keysOf } from '../words/term';
import {
  KNOWN_REMEDIES,
  MEDICINE_FORMS,
  namesOfRemedy,
  SUPPLEMENTS,
  type KnownRemedy,
} from './medicineNames';

export interface Remedy {
  /** Every spelling, dose and brand of one remedy shares it. */
  key: string;
  /** What the user calls it, without a dose. Empty for medication that was given no name. */
  name: string;
  known: KnownRemedy | null;
}

export const UNNAMED: Remedy = { key: '', name: '', known: null };

const BY_WORD = new Map(
  KNOWN_REMEDIES.flatMap((known) =>
    namesOfRemedy(known).map((name): [string, Remedy] => [
      keysOf(name)[0]!,
      { key: foldText(known.name.en), name, known },
    ]),
  ),
);
export const FORM_WORDS: ReadonlySet<string> = new Set(keysOf(MEDICINE_FORMS));
const ADDED_TO_FOOD = new Set(keysOf(`${SUPPLEMENTS}, probiotic, probiotics, probiotica, lactase`));

const DOSE =
  /^\s*\d+\s*x?\s|\bx\s?\d+\b|\b\d[\d.,]*\s*(?:mg|mcg|[µμu]g|g|gr|gram|ml|iu|ie|x|tab\w*|caps\w*|pil\w*)\b/giu;
const TRAILING_FORM = /\s(?:tablet(?:s|ten)?|capsules?|pills?|pil(?:len)?)\s*$/i;
const BETWEEN_PARTS = /[;+&\n]|,(?!\d)|\s(?:with|and|in|met|en)\s/i;

/** A short word that had to be repaired may well be another. */
const isMedicineWord = ({ sense, isGuess, text }: NameWord): boolean =>
  sense?.kind === 'medicine' && (!isGuess || text.length >= WRONG_LETTER_FROM);

const isOtherWord = ({ sense }: NameWord): boolean => sense !== undefined && sense.kind !== 'medicine';

/** Before a food, the name only describes it: psyllium bread. */
const knownAmong = (words: readonly NameWord[]): Remedy[] =>
  words.flatMap((word, at) =>
    isMedicineWord(word) && !words[at + 1]?.sense?.food ? (BY_WORD.get(word.term?.key ?? '') ?? []) : [],
  );

/** The remedies in a text that is known to be about medicine. */
export const remediesNamed = cached((text: string): Remedy[] => {
  // "Honey and ginger" is one home remedy, but the water of "Movicol in water" is none.
  const isHomeRemedy = nameWords(text).every(isOtherWord);
  const named = (isHomeRemedy ? [text] : text.split(BETWEEN_PARTS)).flatMap((part): Remedy[] => {
    const name = part
      .replace(DOSE, ' ')
      .replace(/\(\s*\)/g, '')
      .replace(/\s+/g, ' ')
      .trim();
    const words = nameWords(name);
    const known = knownAmong(words);
    if (known.length > 0) return known;
    const isBeside = !isHomeRemedy && words.every(isOtherWord);
    if (isBeside || words.every((word) => hasWordOf(FORM_WORDS, [word]))) return [];
    return [
      {
        key: foldText(name.replace(TRAILING_FORM, '')),
        name: name.slice(0, MAX_REMEDY_NAME_LENGTH),
        known: null,
      },
    ];
  });
  return named.length > 0 ? named : [UNNAMED];
}, 2000);

const NOT_TAKEN =
  /\b(?:no|not|without|forgot|forgotten|missed|skipped|stopped|geen|niet|zonder|vergeten|gestopt)\b/i;

/** Beside a food, a vitamin may be in the food, unless it comes as a tablet or with a dose. */
function takenBesideFood(part: string): Remedy[] {
  const words = nameWords(part);
  const mayBeInFood =
    hasWordOf(ADDED_TO_FOOD, words) && !hasWordOf(FORM_WORDS, words) && part.search(DOSE) < 0;
  if (mayBeInFood) return [];
  return readMealName(part).kind === 'medicine' ? remediesNamed(part) : knownAmong(words);
}

const remediesInMeal = cached((mealName: string): Remedy[] => {
  const parts = mealName.split(BETWEEN_PARTS).filter((part) => !NOT_TAKEN.test(part));
  if (parts.length === 0) return [];
  return readMealName(mealName).kind === 'medicine'
    ? remediesNamed(parts.join(', '))
    : parts.flatMap(takenBesideFood);
}, 20_000);

/** A note names what was taken only when it says nothing else: "Ran out of Imodium" is no dose. */
function remediesInText(text: string): Remedy[] {
  const words = text.length > MAX_REMEDY_NAME_LENGTH ? [] : nameWords(text.replace(DOSE, ' '));
  const isOnlyNames = words.every((word) => isMedicineWord(word) || word.sense?.role === 'and');
  return words.length > 0 && isOnlyNames ? remediesNamed(text) : [UNNAMED];
}

/** What an entry says was taken: as a remedy, with the tag for medication, or in the name of a meal. */
export function remediesIn(entry: DiaryEntry): Remedy[] {
  if (entry.type === 'meal') return remediesInMeal(entry.mealName);
  if (entry.type !== 'note') return [];
  if (entry.remedy !== null) return remediesNamed(entry.remedy);
  return entry.tags.includes('medication') ? remediesInText(entry.text) : [];
}
