import { withoutFiller } from '../barcodes/barcode';
import { cached } from '../cached';
import { CATALOGUE, namesOf, type Food } from '../foods/catalogue';
import { LANGUAGES, type Language } from '../language';
import { forEachInSlices, type Sliced } from '../patterns/slices';
import {
  byCloseness,
  complete,
  indexed,
  isSlip,
  type Completed,
  type Completion,
  type Indexed,
} from '../words/completion';
import { isInflectionOf } from '../words/inflection';
import { keysOf } from '../words/term';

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

/** A food's shown name comes before its others, and the user's language before the other. */
const RANK = { product: 0, ownLanguage: { shown: 1, other: 2 }, otherLanguage: { shown: 2, other: 3 } };

/** The catalogue's names for a class of ingredients, which nobody eats as such. */
const CLASS_NAME = / or | of |colouring|kleurstof/;

function indexFoods(language: Language): SuggestionIndex {
  const byKey = new Map<string, Indexed<Suggestion>>();
  for (const from of [language, ...LANGUAGES.filter((other) => other !== language)]) {
    const ranks = from === language ? RANK.ownLanguage : RANK.otherLanguage;
    for (const food of CATALOGUE) {
      const [shown = ''] = keysOf(food.name[from]);
      for (const name of namesOf(food, from)) {
        const entry = indexed<Suggestion>({ name, kind: 'catalogue', food, rank: ranks.other });
        const key = entry.starts[0] ?? '';
        if (food.type !== 'dish' && (key === shown || isInflectionOf(key, shown)))
          entry.item.rank = ranks.shown;
        if (!byKey.has(key) && !CLASS_NAME.test(name)) byKey.set(key, entry);
      }
    }
  }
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
  isInflectionOf(one.key, other.key) || isInflectionOf(other.key, one.key);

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
