import { foodById, type Food } from '../../foods/catalogue';
import { CLEARINGS } from '../../foods/clearings';
import type { Term } from '../../words/term';
import type { Ingredient } from '../ingredients/groupIngredients';
import { isNoun, isUnknown, type Piece } from '../tokens/piece';
import { RECIPE_STAPLES } from '../vocabulary';
import { LOW_BY_NAME, NAMED_MORE_EXACTLY, UNDRAINED } from './vocabulary';

/** What the product is, if its name or title names one food and no other: "tofu naturel", but not "tofu burger". */
export function productOf(name: readonly Piece[]): Term | null {
  const nouns = name.filter(({ term, isGuess }) => !isGuess && term?.isNoun && term?.role !== 'form');
  const product = nouns[0]?.term ?? null;
  const isOneFood = nouns.every(({ term }) => term?.id === product?.id);
  return isOneFood && !name.some(({ text }) => UNDRAINED.has(text)) ? product : null;
}

/** The words before the heading, or else those before the first colon or full stop. */
export function titleOf(pieces: readonly Piece[]): Piece[] {
  const title = pieces.filter(({ zone }) => zone === 'title');
  if (title.length > 0) return title;
  const end = pieces.findIndex(({ type }) => type !== 'word');
  return pieces[end]?.type === 'colon' || pieces[end]?.type === 'stop' ? pieces.slice(0, end) : [];
}

/** The lines before the heading that may name the product: those with a food or an unknown word outside a statement. */
export function printedTitle(text: string, pieces: readonly Piece[], heading: Piece): string {
  const words = pieces.filter(({ type, start }) => type === 'word' && start < heading.start);
  return [...text.slice(0, heading.start).matchAll(/[^\n.]+/g)]
    .filter(({ 0: line, index }) => {
      const own = words.filter(({ start }) => start >= index && start < index + line.length);
      return (
        own.some((word) => word.zone !== 'statement' && (isNoun(word) || isUnknown(word))) &&
        !own.some(({ term }) => term?.role === 'cue')
      );
    })
    .map(([line]) => line.trim())
    .join('\n');
}

/** The soybeans and wheat in the list of a product named soy sauce, if the list starts as soy sauce's would. */
export function sourcesOfProduct(product: Term | null, ingredients: readonly Ingredient[]): Piece[] {
  const sources = product && LOW_BY_NAME.includes(product.id) ? CLEARINGS[product.id]?.inRecipe : undefined;
  if (!product || !sources) return [];
  const words = ingredients.flatMap((ingredient) => (ingredient.zone === 'list' ? ingredient.words : []));
  const first = words.find(
    ({ term }) => term?.isNoun && ![product.id, ...RECIPE_STAPLES].includes(term?.id ?? ''),
  );
  const isSource = (word: Piece | undefined): boolean => sources.includes(word?.term?.id ?? '');
  return isSource(first) ? words.filter(isSource) : [];
}

/** The food that the product's name makes of an ingredient: the cranberries of "dried cranberries". */
export const asNamedBy = (product: Term, food: Food): Food =>
  (NAMED_MORE_EXACTLY[food.id] === product.id && foodById(product.id)) || food;
