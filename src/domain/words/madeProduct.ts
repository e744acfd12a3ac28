import { wordSet, type Term, type Word } from './term';

/** The words for a taste, a mix or a made shape. */
export const PRODUCT_WORDS =
  wordSet(`ball, beverage, bit, chip, cluster, crisp, crispies, crumble, crunch, cube, curd,
  drink, drizzle, jam, jelly, marmalade, mix, paste, puff, spread, confituur, drank, gelei, hagel, marmelade, melange,
  creamy, crispy, diet, hint, iced, pickled, sour, stewed, style, tasty, vegan, vegetarian, zero, ingelegd, krokant,
  romig, veganistisch, vegetarisch, zoetzure, zoetzuur`);

/** The word lists of which every word is one. */
const PRODUCT_LISTS = ['flavoured', 'flavouring', 'protein'];

/** Products that often are their whole ingredient list. */
const ONE_INGREDIENT = ['orange-juice', 'juice', 'wine', 'spirits', 'rum'];

/** These leave a meat as it was. */
export const UNPREPARED = wordSet('fresh, organic, raw, bio, biologisch, rauw, vers');

const isProduct = ({ key, id, food, trigger }: Term): boolean =>
  (food?.type === 'product' && !trigger && !ONE_INGREDIENT.includes(food.id)) ||
  PRODUCT_WORDS.has(key) ||
  PRODUCT_LISTS.includes(id);

const isMeat = ({ food }: Term): boolean => food?.kind === 'meat' || food?.id === 'fish';

/** Whether a name is that of something made, which may hold more than it says. Cut or cooked meat is often seasoned. */
export function namesMadeProduct(words: readonly Word[]): boolean {
  const terms = words.flatMap(({ term }) => term ?? []);
  return (
    terms.some(isProduct) ||
    (terms.some(isMeat) &&
      terms.some((term) => term.role !== 'glue' && !isMeat(term) && !UNPREPARED.has(term.key)))
  );
}
