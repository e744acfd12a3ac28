import { foodById, type Food } from '../../foods/catalogue';
import { CLEARINGS } from '../../foods/clearings';
import { contentsOfFood, usualTriggers } from '../../foods/holdings';
import type { Amount } from '../../foods/weights';
import type { Term } from '../../words/term';
import { amountOf, canBeSmall, withFormWords } from '../ingredients/amounts';
import type { Ingredient } from '../ingredients/groupIngredients';
import type { Doubt } from '../labelReading';
import { isUnknown, type Piece } from '../tokens/piece';
import { clearedWords, isSaidToBe } from './clearedWords';
import { asNamedBy, sourcesOfProduct } from './productName';
import { treatedMilk } from './treatedMilk';
import { COLOUR_NAME, COLOURINGS, SAVOURY, SWEET } from './vocabulary';

/** One mention of a trigger food. */
export interface Mention {
  food: Food;
  ingredient: Ingredient;
  /** The word that names the food. */
  name: Piece;
  /** The name with the words that describe it. */
  words: readonly Piece[];
  amount: Amount;
  doubt: Doubt | null;
}

const MAX_NAME_WORDS = 5;

/** "organic chicken stock", but not "salt sugar garlic". */
const readsAsOneName = (words: readonly Piece[]): boolean =>
  words.length <= MAX_NAME_WORDS &&
  !words.some(isUnknown) &&
  words.filter(({ term }) => term?.role === 'plain').length <= 1;

/** Plainly savoury: meat, fish, cheese, potato, tomato or a savoury seasoning comes before any sugar or sweetener. */
function isSavoury(ingredients: readonly Ingredient[]): boolean {
  for (const { words, zone } of ingredients) {
    if (zone !== 'list') continue;
    for (let at = 0; at < words.length; at++) {
      const { id = '', food } = words[at]?.term ?? {};
      const nextId = words[at + 1]?.term?.id ?? '';
      if (SWEET.includes(id)) return false;
      // Potato starch and fish oil say nothing about the taste.
      const isSavouryFood = SAVOURY.includes(id) || SAVOURY.includes(food?.id ?? '');
      if (isSavouryFood && (nextId === 'flavouring' || !CLEARINGS[nextId]?.inName)) return true;
    }
  }
  return false;
}

const saysColour = (words: readonly Piece[]): boolean =>
  words.slice(-MAX_NAME_WORDS).some(({ term }) => !!term && COLOUR_NAME.test(term.key));

/** "Colour (beetroot)", "beet juice colouring", "beet juice (for color)", but not "apple sugar colour". */
function isColouring({ words, parent, children }: Ingredient): boolean {
  if (parent && saysColour(parent.words)) return true;
  if (!readsAsOneName(words)) return false;
  const [note, more] = children;
  if (!note) return saysColour(words);
  return !more && note.words.length === 1 && note.children.length === 0 && saysColour(note.words);
}

/** A dish without its sub-list stands for its usual recipe. */
function dishFoods(name: Piece, dish: Food, ingredient: Ingredient, at: number): Food[] {
  const { words, children, parent, zone, tie, next } = ingredient;
  if (children.length > 0 || name.isGuess || zone !== 'list') return [];
  const isSavoury =
    dish.taste === 'savoury' ||
    (dish.taste === 'either' && words.some(({ term }) => term?.food?.taste === 'savoury'));
  // "Pumpkin pie spice" and "flavouring (tiramisu)" name a taste, "pizza sauce" no pizza, and "cider and wine
  // vinegar" no cider.
  const heads = [parent, tie && next].flatMap((each) => each?.words.slice(-1) ?? []);
  const isTheDish =
    readsAsOneName(words) &&
    ![...words, ...heads].some(({ term }) => term?.id.startsWith('flavour') || term?.id === 'vinegar') &&
    !words.slice(at + 1).some(({ term }) => term?.isNoun && term.role !== 'form') &&
    !isSaidToBe('gluten-free', ingredient, at) &&
    !isSaidToBe('lactose-free', ingredient, at);
  // Onion and garlic are no allergens, so they can go unnamed in whatever is called after the dish.
  return usualTriggers(dish).filter((food) =>
    contentsOfFood(food).includes('onion-garlic') ? isSavoury : isTheDish,
  );
}

function foodsOf(name: Piece, ingredient: Ingredient, at: number): Food[] {
  const { food, trigger } = name.term as Term;
  if (!trigger) return food ? dishFoods(name, food, ingredient, at) : [];
  const colouring = COLOURINGS[trigger.id];
  const own = (colouring && isColouring(ingredient) && foodById(colouring)) || trigger;
  // Baked beans are beans, and come in a sauce.
  return food?.type === 'product' ? [own, ...dishFoods(name, food, ingredient, at)] : [own];
}

function doubtOf({ isGuess, term, zone }: Piece, food: Food): Doubt | null {
  if (isGuess || term?.language === 'foreign' || zone === 'foreignSection') return 'guessedSpelling';
  if (zone === 'title') return 'beforeHeading';
  const isInEveryRecipe = contentsOfFood(food).every((content) => term?.food?.holds[content] === 100);
  return food.class === 'doubtful' || (term?.role === 'dish' && !isInEveryRecipe) ? 'doubtfulFood' : null;
}

const namesFood = ({ term }: Piece): boolean => !!term?.trigger || term?.id === 'dish';

const isSameWord = (word: Piece, name: Piece): boolean => word.start === name.start && !namesFood(word);
const leads = (word: Piece, name: Piece): boolean =>
  isSameWord(word, name) || word.term?.role === 'descriptor';
const trails = (word: Piece, name: Piece, cleared: ReadonlySet<Piece>): boolean =>
  isSameWord(word, name) ||
  word.term?.role === 'form' ||
  (!!word.term?.trigger && word.term.trigger === name.term?.trigger) ||
  (word.term?.role === 'generic' && cleared.has(word));

/** The stretch around a name that belongs to it, so that a lost comma still gives each food its own token. */
function wordsAround(
  words: readonly Piece[],
  at: number,
  from: number,
  cleared: ReadonlySet<Piece>,
): { start: number; end: number } {
  const name = words[at] as Piece;
  let start = at;
  let end = at + 1;
  while (start > from && leads(words[start - 1] as Piece, name)) start--;
  while (end < words.length && trails(words[end] as Piece, name, cleared)) end++;
  return { start, end };
}

/** The record that the words name, which may be a form of the food: pasta for wheat. */
export const formNamedBy = (words: readonly Piece[], food: Food): Food =>
  words.findLast(({ term }) => term?.trigger === food)?.term?.food ?? food;

function mentionOf(food: Food, ingredient: Ingredient, name: Piece, words: readonly Piece[]): Mention {
  const shown = amountOf(ingredient, words, formNamedBy(words, food));
  const amount = shown === 'small' && !canBeSmall(food, withFormWords(ingredient, words)) ? 'usual' : shown;
  const doubt = doubtOf(name, food);
  // A doubtful food matters in some portions, and a small amount is none of those.
  return {
    food,
    ingredient,
    name,
    words,
    amount,
    doubt: amount === 'small' && doubt === 'doubtfulFood' ? null : doubt,
  };
}

/** Every trigger food that the ingredients name and nothing clears. `product` is what its name says it is. */
export function findTriggers(ingredients: readonly Ingredient[], product: Term | null = null): Mention[] {
  const naming = ingredients.filter(({ words }) => words.some(namesFood));
  if (naming.length === 0) return [];
  const treated = treatedMilk(ingredients, product);
  const cleared = clearedWords(naming);
  for (const word of sourcesOfProduct(product, ingredients)) cleared.add(word);
  let countsFlavouring: boolean | undefined;

  const mentions: Mention[] = [];
  for (const ingredient of naming) {
    const { words } = ingredient;
    const named: { food: Food; name: Piece; start: number; end: number }[] = [];
    let taken = 0;
    for (let at = 0; at < words.length; at++) {
      const name = words[at] as Piece;
      if (at < taken || !namesFood(name) || cleared.has(name)) continue;
      if (name.term?.id === 'flavouring' && !(countsFlavouring ??= isSavoury(ingredients))) continue;
      const { start, end } = wordsAround(words, at, taken, cleared);
      for (const food of treated.get(name) ?? foodsOf(name, ingredient, at)) {
        named.push({ food: product ? asNamedBy(product, food) : food, name, start, end });
        taken = end;
      }
    }
    const isWhole = named.length === 1 && (words.length === 1 || readsAsOneName(words));
    for (const { food, name, start, end } of named)
      mentions.push(mentionOf(food, ingredient, name, isWhole ? words : words.slice(start, end)));
  }
  return mentions;
}
