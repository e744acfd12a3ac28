import { foodById, type Food } from '../../foods/catalogue';
import type { Term } from '../../words/term';
import type { Ingredient } from '../ingredients/groupIngredients';
import type { Piece } from '../tokens/piece';
import { headOf } from './clearedWords';
import {
  CHEESE_MAKING,
  CURDLED,
  FRESH_CURD,
  PROCESSING_AIDS,
  SALT_NAME,
  SPLIT_BY_LACTASE,
} from './vocabulary';

const wordsOf = (list: readonly Ingredient[], ids: readonly string[]): Piece[] =>
  list.flatMap(({ words }) => words.filter(({ term }) => ids.includes(term?.id ?? '')));

const namesAny = ({ words }: Ingredient, id: string): boolean => words.some(({ term }) => term?.id === id);
const isBelow = ({ children }: Ingredient, id: string): boolean =>
  children.some((child) => namesAny(child, id));

/** "Enzyme (lactase)" works on its list. The rennet of "milk, cheese (milk, rennet)" stays in the cheese. */
const adds = (list: readonly Ingredient[], id: string): boolean =>
  list.some(
    (ingredient) =>
      namesAny(ingredient, id) ||
      (isBelow(ingredient, id) && PROCESSING_AIDS.includes(headOf(ingredient.words)?.id ?? '')),
  );

function splitByLactase(list: readonly Ingredient[]): Piece[] {
  const treated = adds(list, 'lactase') ? list : list.filter((ingredient) => isBelow(ingredient, 'lactase'));
  return wordsOf(treated, SPLIT_BY_LACTASE);
}

/** The start of a list as far as it is the recipe of a cheese. A cheese after the milk is an ingredient beside it. */
function cheeseRecipe(list: readonly Ingredient[]): readonly Ingredient[] {
  const end = list.findIndex(({ words }, at) =>
    words.some(
      ({ term }) =>
        term?.isNoun &&
        term?.role !== 'form' &&
        !CHEESE_MAKING.includes(term?.id ?? '') &&
        !(at === 0 && (term?.id === 'cheese' || FRESH_CURD.includes(term?.id ?? ''))),
    ),
  );
  return end < 0 ? list : list.slice(0, end);
}

/** What rennet makes of the milk: nothing that counts if it is salted and ripens, else fresh cheese. */
function curdOf(recipe: readonly Ingredient[], product: Term | null): Food[] | undefined {
  const isSalted = recipe.some(({ words }) => words.some(({ term }) => SALT_NAME.test(term?.key ?? '')));
  const isCurdled =
    adds(recipe, 'rennet') || (isSalted && (adds(recipe, 'enzyme') || product?.id === 'cheese'));
  if (!isCurdled) return undefined;
  if (product?.trigger && FRESH_CURD.includes(product.id)) return [product.trigger];
  return isSalted ? [] : FRESH_CURD.slice(0, 1).flatMap((id) => foodById(id) ?? []);
}

const namesEnzyme = ({ words }: Ingredient): boolean =>
  words.some(({ term }) => term?.id === 'lactase' || term?.id === 'rennet' || term?.id === 'enzyme');

/** The foods that lactase or rennet in the same list turns each word for milk into. */
export function treatedMilk(ingredients: readonly Ingredient[], product: Term | null): Map<Piece, Food[]> {
  const treated = new Map<Piece, Food[]>();
  if (product?.id !== 'cheese' && !ingredients.some(namesEnzyme)) return treated;
  const withMilk = ingredients.filter(({ words }) =>
    words.some(({ term }) => term?.trigger?.groups[0] === 'lactose'),
  );
  for (const list of new Set(withMilk.map(({ siblings }) => siblings))) {
    const recipe = cheeseRecipe(list);
    const curd = curdOf(recipe, product);
    if (curd) for (const word of wordsOf(recipe, CURDLED)) treated.set(word, curd);
    for (const word of splitByLactase(list)) treated.set(word, []);
  }
  return treated;
}
