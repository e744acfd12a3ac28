import { withoutFiller } from '../barcodes/barcode';
import { cached } from '../cached';
import { isKnownWord } from '../diary/foodNames';
import { CATALOGUE, namesOf, type Food } from '../foods/catalogue';
import { LANGUAGES, type Language } from '../language';
import { foldName, nameWords } from '../meals/nameWords';
import { readMealName } from '../meals/readMealName';
import { forEachInSlices, type Sliced } from '../patterns/slices';
import {
  byCloseness,
  complete,
  completeAsTyped,
  indexed,
  isSlip,
  isWhole,
  type Completed,
  type Completion,
  type Indexed,
} from '../words/completion';
import { isInflectionOf, stemsOf } from '../words/inflection';
import { searchTextOf } from '../words/nameSearch';

/** Without a scan it is opened by its barcode. */
export interface OwnProduct {
  name: string;
  scanId: string | null;
  barcode: string | null;
}

export type Suggestion = Completion &
  ({ kind: 'catalogue'; food: Food } | ({ kind: 'product' } & OwnProduct));

export type SuggestionIndex = readonly Indexed<Suggestion>[];

const MOST_SUGGESTIONS = 6;
/** However many products a user has, some room stays for foods. */
const MOST_PRODUCTS_BESIDE_FOODS = 3;

/** The user's products have rank 0. A food has 1, and these are added: the plain food comes first. */
const RANKS_LATER = { otherName: 1, otherLanguage: 1, dish: 1, brand: 3 };

/** The catalogue's names for a class of ingredients, which nobody eats as such. */
const CLASS_NAME = / or | of |colouring|kleurstof/;

function indexFoods(language: Language): SuggestionIndex {
  const byKey = new Map<string, Indexed<Suggestion>>();
  for (const from of [language, ...LANGUAGES.filter((other) => other !== language)]) {
    for (const food of CATALOGUE) {
      let shown: string | undefined;
      for (const name of namesOf(food, from)) {
        const entry = indexed<Suggestion>({ name, kind: 'catalogue', food, rank: 1 });
        const key = entry.starts[0] ?? '';
        shown ??= key;
        if (byKey.has(key) || CLASS_NAME.test(name)) continue;
        if (key !== shown && !isInflectionOf(key, shown)) entry.item.rank += RANKS_LATER.otherName;
        if (from !== language) entry.item.rank += RANKS_LATER.otherLanguage;
        if (food.type === 'dish') entry.item.rank += RANKS_LATER.dish;
        if (food.type !== 'plain' && /^[A-Z]/.test(name)) entry.item.rank += RANKS_LATER.brand;
        byKey.set(key, entry);
      }
    }
  }
  const index = [...byKey.values()];
  searchTextOf(index);
  return index;
}

/** Every food and dish that the app knows by name. Built on first use. */
export const foodIndex = cached(indexFoods, LANGUAGES.length);

/** Among equally close names, the earlier product comes first. */
export function* indexProducts(products: readonly OwnProduct[]): Sliced<SuggestionIndex> {
  const index: Indexed<Suggestion>[] = [];
  yield* forEachInSlices(products, (product) => {
    index.push(indexed({ ...product, kind: 'product', rank: 0 }));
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

/** A plural and its singular are one food. */
function withoutRepeats(foods: readonly Completed<Suggestion>[]): Completed<Suggestion>[] {
  const [keys, singulars]: [string[], string[]] = [[], []];
  return foods.filter(({ key }) => {
    const stems = stemsOf(key);
    const isRepeat = singulars.includes(key) || stems.some((stem) => keys.includes(stem));
    keys.push(key);
    singulars.push(...stems);
    return !isRepeat;
  });
}

/** A name that the catalogue lacks, but that can be judged by its words: "red onion", "apple pie". */
function asTyped(typed: string): Completed<Suggestion>[] {
  const name = typed.trim().replace(/\s+/g, ' ');
  const { isUnderstood, foods } = readMealName(name);
  const last = foods.at(-1);
  // It ends in its food, and so is not still being typed.
  if (!isUnderstood || !last || last.end < foldName(name).length) return [];
  // One word that is known but not listed is a misspelling or a stem.
  if (last.start === 0 && nameWords(name).length === 1) return [];
  return complete(name, [indexed<Suggestion>({ name, kind: 'catalogue', food: last.food, rank: 1 })], 1);
}

/** It is asked of the same words at each letter of the next one. */
const isKnown = cached(isKnownWord, 10);

/** "Rijst met broc" completes to "rijst met broccoli". */
function byLastWord(typed: string, language: Language): Completed<Suggestion>[] {
  const [, before = '', word = ''] = /^(.*\s)(\S+)$/.exec(typed.trim()) ?? [];
  if (!isKnown(before)) return [];
  return completeAsTyped(word, foodIndex(language), 2 * MOST_SUGGESTIONS).map((food) => ({
    ...food,
    item: { ...food.item, name: before + food.item.name },
  }));
}

/** Dutch makes one word of a food and any of these, so no list has them all. */
const COMPOUND_HEADS = ['soep', 'salade', 'saus', 'sap', 'smoothie', 'stamppot', 'taart', 'cake', 'puree'];
const MIN_HEAD_TYPED = 2;

/** "Appelta" completes to "appeltaart". */
function byCompoundHead(typed: string): Completed<Suggestion>[] {
  return COMPOUND_HEADS.flatMap((head) => {
    const at = typed.lastIndexOf(head.slice(0, MIN_HEAD_TYPED));
    if (at < 1 || typed[at - 1] === ' ' || !head.startsWith(typed.slice(at))) return [];
    return asTyped(typed.slice(0, at) + head);
  });
}

function foodsFor(typed: string, language: Language): Completed<Suggestion>[] {
  const listed = complete(typed, foodIndex(language), 2 * MOST_SUGGESTIONS);
  if (listed.some(isWhole)) return listed;
  const foods = [...asTyped(typed), ...listed];
  if (!foods.every(isSlip)) return foods;
  const continued = byLastWord(typed, language);
  return [...(continued.length === 0 && language === 'nl' ? byCompoundHead(typed) : continued), ...foods];
}

/** Foods, dishes and the user's own products for what is typed. A slip is assumed only when nothing fits as typed. */
export function suggestionsFor(typed: string, products: SuggestionIndex, language: Language): Suggestion[] {
  const foods = withoutRepeats(foodsFor(typed, language));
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
