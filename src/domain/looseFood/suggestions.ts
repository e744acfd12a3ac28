import { withoutFiller } from '../barcodes/barcode';
import { cached } from '../cached';
import { LANGUAGES, type Language } from '../language';
import { FOODS } from '../lexicon/foods';
import { MEAL_WORD_LISTS } from '../lexicon/meals/mealWordLists';
import { keysOf } from '../lexicon/terms';
import { MISSPELLINGS, PARTS_OF_NAMES, PROCESSING_LISTS } from '../lexicon/unofferedNames';
import { GENERIC_WORDS } from '../lexicon/words/genericWords';
import { LOOK_ALIKES } from '../lexicon/words/lookAlikes';
import { PLAIN_FOODS } from '../lexicon/words/plainFoods';
import { forEachInSlices, type Sliced } from '../patterns/slices';
import {
  byCloseness,
  complete,
  indexed,
  isSlip,
  type Completed,
  type Completion,
  type Indexed,
} from './completion';

/** Without a scan it is opened by its barcode. */
export interface OwnProduct {
  name: string;
  scanId: string | null;
  barcode: string | null;
}

export type Suggestion = Completion & ({ kind: 'food' | 'dish' } | ({ kind: 'product' } & OwnProduct));

export type SuggestionIndex = readonly Indexed<Suggestion>[];

const MOST_SUGGESTIONS = 6;
/** However many products a user has, some room stays for foods. */
const MOST_PRODUCTS_BESIDE_FOODS = 3;

const RANK = { product: 0, trigger: 1, ownLanguage: 2, dish: 3, otherLanguage: 3 };
const MIN_STEM_LENGTH = 4;
/** The lexicon's names for a class of ingredients, which nobody eats as such. */
const CLASS_NAME = / or | of |colouring|kleurstof/;
const PLURAL_ENDING = /^(?:e?s|.?en|t?jes?)$/;

const namesIn = (names: string): string[] =>
  names
    .split(',')
    .map((name) => name.trim())
    .filter((name) => /^\p{L}/u.test(name) && !CLASS_NAME.test(name));

const isPluralOf = (plural: string, singular: string): boolean =>
  plural.startsWith(singular) && PLURAL_ENDING.test(plural.slice(singular.length));

type ByKey = Map<string, Indexed<Suggestion>>;

/** A name ranks no lower than the longer ones that start with it: lasagne comes before lasagnevel. */
function raiseShorterNames(byKey: ByKey, otherLanguage: ReadonlySet<string>): void {
  for (const [key, { item }] of byKey) {
    if (item.rank > RANK.ownLanguage) continue;
    for (let length = MIN_STEM_LENGTH; length < key.length; length++) {
      const stem = key.slice(0, length);
      const shorter = byKey.get(stem)?.item;
      if (shorter && !otherLanguage.has(stem) && !isPluralOf(key, stem))
        shorter.rank = Math.min(shorter.rank, item.rank);
    }
  }
}

/** A misspelling completes to the right name. */
function correctMisspellings(byKey: ByKey): void {
  for (const [key, name] of Object.entries(MISSPELLINGS)) {
    const misspelled = byKey.get(key);
    const right = byKey.get(keysOf(name).join(''));
    if (misspelled && right) misspelled.item = right.item;
  }
}

function indexFoods(language: Language): SuggestionIndex {
  const byKey: ByKey = new Map();
  const add = (name: string, kind: 'food' | 'dish', rank: number): void => {
    const entry = indexed<Suggestion>({ name, kind, rank });
    const key = entry.starts[0] ?? '';
    if (!byKey.has(key) && !PARTS_OF_NAMES.has(key)) byKey.set(key, entry);
  };
  const addFoods = (from: Language, rank: number): void => {
    for (const { id, names } of [...FOODS, ...GENERIC_WORDS, ...LOOK_ALIKES, ...PLAIN_FOODS])
      if (!PROCESSING_LISTS.includes(id)) for (const name of namesIn(names[from])) add(name, 'food', rank);
  };

  for (const food of FOODS) for (const name of namesIn(food.name[language])) add(name, 'food', RANK.trigger);
  addFoods(language, RANK.ownLanguage);
  const ownCount = byKey.size;
  for (const other of LANGUAGES) if (other !== language) addFoods(other, RANK.otherLanguage);
  const otherLanguage = new Set([...byKey.keys()].slice(ownCount));
  for (const { word, names } of MEAL_WORD_LISTS) {
    if (word.kind === 'medicine' || (word.role !== 'dish' && word.role !== 'ingredient')) continue;
    for (const name of namesIn(names)) add(name, word.role === 'dish' ? 'dish' : 'food', RANK.dish);
  }
  raiseShorterNames(byKey, otherLanguage);
  correctMisspellings(byKey);
  return [...byKey.values()];
}

/** Every food and dish that the app knows by name. Built on first use. */
export const foodIndex = cached(indexFoods, LANGUAGES.length);

/** Among equally close names, the earlier product comes first. */
export function* indexProducts(products: readonly OwnProduct[]): Sliced<SuggestionIndex> {
  const index: Indexed<Suggestion>[] = [];
  yield* forEachInSlices(products, (product) => {
    index.push(indexed({ ...product, kind: 'product', rank: RANK.product }));
  });
  return index;
}

/** The scans of the products that are named like what is typed, the closest first. */
export function scanIdsNamedLike(typed: string, products: SuggestionIndex, most: number): string[] {
  return complete(typed, products, most)
    .filter((product) => !isSlip(product))
    .flatMap(({ item }) => (item.kind === 'product' && item.scanId) || []);
}

/** Letters make a food, unless they are a slip in a barcode or part of a link. */
export const isFoodText = (typed: string): boolean =>
  typed.trim().length > 1 && /\p{L}/u.test(typed) && !/\d{6}|:\/\//.test(withoutFiller(typed));

const isSameFood = (one: Completed<Suggestion>, other: Completed<Suggestion>): boolean =>
  one.item === other.item || isPluralOf(one.key, other.key) || isPluralOf(other.key, one.key);

const withoutRepeats = (foods: readonly Completed<Suggestion>[]): Completed<Suggestion>[] =>
  foods.filter((food, at) => !foods.slice(0, at).some((earlier) => isSameFood(earlier, food)));

/** Foods, dishes and the user's own products for what is typed. A slip is assumed only when nothing fits as typed. */
export function suggestionsFor(typed: string, products: SuggestionIndex, language: Language): Suggestion[] {
  const foods = withoutRepeats(complete(typed, foodIndex(language), 2 * MOST_SUGGESTIONS));
  const own = complete(typed, products, MOST_SUGGESTIONS);
  const fitsAsTyped = ![...foods, ...own].every(isSlip);
  const isOffered = (each: Completed<Suggestion>): boolean => !fitsAsTyped || !isSlip(each);
  const offeredFoods = foods.filter(isOffered);
  const room = Math.max(MOST_PRODUCTS_BESIDE_FOODS, MOST_SUGGESTIONS - offeredFoods.length);
  const offeredOwn = own.filter(isOffered).slice(0, room);
  return [...offeredOwn, ...offeredFoods.slice(0, MOST_SUGGESTIONS - offeredOwn.length)]
    .sort(byCloseness)
    .map(({ item }) => item);
}
