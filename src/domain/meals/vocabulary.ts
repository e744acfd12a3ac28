import { distance } from 'fastest-levenshtein';
import type { Food } from '../lexicon/food';
import { MEAL_WORD_LISTS } from '../lexicon/meals/mealWordLists';
import type { MealRole, MealWord } from '../lexicon/meals/mealWord';
import { findTerm, type Term } from '../lexicon/terms';
import { foldText } from '../text/foldText';
import { holdsOfFood } from './chances';

/** A known word, with the trigger food that it names. */
export interface Sense extends MealWord {
  foodId?: string;
}

interface Vocabulary {
  byKey: Map<string, MealWord>;
  byTermId: Map<string, MealWord>;
  keysByStart: Map<string, string[]>;
}

const START_LENGTH = 2;
const MIN_STEM_LENGTH = 3;
const MIN_SLIP_LENGTH = 5;
/** In a shorter word another letter mostly makes another word: party is no pasty. */
export const WRONG_LETTER_FROM = 7;
const TWO_SLIPS_FROM = 9;

/** The names of a list as they are looked up: "Mac & cheese" is "macandcheese". */
export const keysOfNames = (names: string): string[] =>
  foldText(names)
    .replace(/&/g, 'and')
    .split(',')
    .map((name) => (name.includes('@') ? name.trim() : name.replace(/[\s'’.-]/g, '')));

function indexLists(): Vocabulary {
  const vocabulary: Vocabulary = { byKey: new Map(), byTermId: new Map(), keysByStart: new Map() };
  const { byKey, byTermId, keysByStart } = vocabulary;
  for (const { word, names } of MEAL_WORD_LISTS) {
    for (const key of keysOfNames(names)) {
      if (key.startsWith('@')) byTermId.set(key.slice(1), word);
      else byKey.set(key, word);
    }
  }
  for (const key of byKey.keys()) {
    const start = key.slice(0, START_LENGTH);
    if (!keysByStart.get(start)?.push(key)) keysByStart.set(start, [key]);
  }
  return vocabulary;
}

let indexed: Vocabulary | undefined;

/** Built on first use, so that it costs nothing at start-up. */
const vocabulary = (): Vocabulary => (indexed ??= indexLists());

const PLAIN: MealWord = { role: 'ingredient', holds: {} };
const FILLER: MealWord = { role: 'filler', holds: {} };

/** What a word of the labels' lexicon means in a meal's name. One with an open recipe stays unknown. */
export function senseOfTerm({ id, role, food }: Term): Sense | undefined {
  const word = vocabulary().byTermId.get(id);
  if (food) return { ...PLAIN, ...word, holds: { ...holdsOfFood(food), ...word?.holds }, foodId: food.id };
  if (word || role === 'vague' || role === 'dish') return word;
  return role === 'plain' ? PLAIN : FILLER;
}

/** Plurals and diminutives, Flemish ones too, each with what it stands in for. */
const ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/s$/, ''],
  [/es$/, ''],
  [/ies$/, 'y'],
  [/(?:en|jes?|kes?)$/, ''],
  [/(?:[tp]je|[es]ke)s?$/, ''],
  [/(.)\1(?:en|etjes?|ekes?)$/, '$1'],
  [/([aeou])([^aeiou])en$/, '$1$1$2'],
  [/([aou])\1tjes?$/, '$1'],
];

const INFLECTING: readonly MealRole[] = [
  'dish',
  'ingredient',
  'style',
  'occasion',
  'substance',
  'diet',
  'filler',
];

function inflected(key: string): MealWord | undefined {
  if (!/[sne]$/.test(key)) return undefined;
  const { byKey } = vocabulary();
  for (const [ending, stemEnd] of ENDINGS) {
    if (!ending.test(key)) continue;
    const stem = key.replace(ending, stemEnd);
    const word = stem.length >= MIN_STEM_LENGTH ? byKey.get(stem) : undefined;
    if (word && INFLECTING.includes(word.role)) return word;
  }
  // Only adjectives take an e: "Thaise", "romige".
  const adjective = key.endsWith('e') ? byKey.get(key.slice(0, -1)) : undefined;
  return adjective && !adjective.kind && INFLECTING.includes(adjective.role) ? adjective : undefined;
}

/** Hummus is made of chickpeas, but Honig, a brand, is no honey. */
const isMadeOf = ({ holds }: MealWord, food: Food): boolean =>
  Object.keys(holdsOfFood(food)).some((constituent) => constituent in holds);

/** A meal word comes before the same word on a label, where "chips" is a mere potato. */
export function senseOf(key: string): Sense | undefined {
  const term = findTerm(key);
  const isFoodName = term?.role === 'food' && term.key === key;
  const word = vocabulary().byKey.get(key) ?? (isFoodName ? undefined : inflected(key));
  if (word) return term?.food && isMadeOf(word, term.food) ? { ...word, foodId: term.food.id } : word;
  return term && (term.food || term.language !== 'foreign') ? senseOfTerm(term) : undefined;
}

/** A label's stock phrase, such as "serve with", must not swallow words that matter in a meal. */
export function senseOfPhrase(key: string): Sense | undefined {
  const sense = senseOf(key);
  return sense === FILLER ? undefined : sense;
}

const sortedLetters = (key: string): string => [...key].sort().join('');

/** The meal word that a slip of typing is nearest to: "spagetti", "lasange". */
export function nearestKey(typed: string): string | undefined {
  if (typed.length < MIN_SLIP_LENGTH) return undefined;
  const allowed = typed.length < TWO_SLIPS_FROM ? 1 : 2;
  let nearest: string | undefined;
  for (const key of vocabulary().keysByStart.get(typed.slice(0, START_LENGTH)) ?? []) {
    if (key.length < MIN_SLIP_LENGTH || Math.abs(key.length - typed.length) > allowed) continue;
    const slips = distance(typed, key);
    if (slips === 2 && sortedLetters(typed) === sortedLetters(key)) return key;
    if (slips > allowed || (key.length === typed.length && key.length < WRONG_LETTER_FROM)) continue;
    if (slips === 1) return key;
    nearest ??= key;
  }
  return nearest;
}
