import type { Food } from '../lexicon/food';
import { foodById } from '../lexicon/foods';
import { COLOUR_NAME } from '../lexicon/grammar';
import { CLEARINGS, COLOURINGS, DISH_WITH_ONION, SAVOURY, SWEET } from '../lexicon/relations';
import type { Term } from '../lexicon/terms';
import { amountOf, canBeSmall } from './amounts';
import { clearedWords, isSaidToBe } from './clearedWords';
import { treatedMilk } from './treatedMilk';
import type { Ingredient } from './ingredients';
import type { Amount, Doubt } from './labelReading';
import { isUnknown, type Piece } from './piece';
import { asNamedBy, sourcesOfProduct } from './productName';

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
      const id = words[at]?.term?.id ?? '';
      const nextId = words[at + 1]?.term?.id ?? '';
      if (SWEET.includes(id)) return false;
      // Potato starch and fish oil say nothing about the taste.
      if (SAVOURY.includes(id) && (nextId === 'flavouring' || !CLEARINGS[nextId]?.inName)) return true;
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

/** A dish without its sub-list stands for its usual recipe. Onion and garlic, being no allergens, can go unnamed. */
function dishFoodIds(name: Piece, ingredient: Ingredient, at: number): readonly string[] {
  const { words, children, parent, zone } = ingredient;
  const holds = name.term?.dish?.holds ?? [];
  if (children.length > 0 || name.isGuess) return [];
  if (holds.some((id) => foodById(id)?.class === 'potent')) return DISH_WITH_ONION;
  if (zone !== 'list' || !readsAsOneName(words)) return [];
  // "Pumpkin pie spice" and "flavouring (tiramisu)" name a taste.
  if ([...words, ...(parent?.words.slice(-1) ?? [])].some(({ term }) => term?.id.startsWith('flavour')))
    return [];
  const isAlone = words.every((word) => word === name || word.term?.role === 'form' || !word.term?.isNoun);
  const isFreeFrom = isSaidToBe('gluten-free', ingredient, at) || isSaidToBe('lactose-free', ingredient, at);
  return isAlone && !isFreeFrom ? holds : [];
}

function foodsOf(name: Piece, ingredient: Ingredient, at: number): Food[] {
  const food = name.term?.food;
  if (!food) return dishFoodIds(name, ingredient, at).flatMap((id) => foodById(id) ?? []);
  const colouring = COLOURINGS[food.id];
  return [(colouring && isColouring(ingredient) && foodById(colouring)) || food];
}

function doubtOf({ isGuess, term, zone }: Piece, food: Food): Doubt | null {
  if (isGuess || term?.language === 'foreign' || zone === 'foreignSection') return 'guessedSpelling';
  if (zone === 'title') return 'beforeHeading';
  return food.class === 'doubtful' || term?.dish ? 'doubtfulFood' : null;
}

const isSameWord = (word: Piece, name: Piece): boolean => word.start === name.start && !word.term?.food;
const leads = (word: Piece, name: Piece): boolean =>
  isSameWord(word, name) || word.term?.role === 'descriptor';
const trails = (word: Piece, name: Piece, cleared: ReadonlySet<Piece>): boolean =>
  isSameWord(word, name) ||
  word.term?.role === 'form' ||
  (!!word.term?.food && word.term.food === name.term?.food) ||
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

function mentionOf(food: Food, ingredient: Ingredient, name: Piece, words: readonly Piece[]): Mention {
  const shown = amountOf(ingredient, words);
  const amount = shown === 'small' && !canBeSmall(food, words) ? 'usual' : shown;
  return { food, ingredient, name, words, amount, doubt: doubtOf(name, food) };
}

const namesFood = ({ term }: Piece): boolean => !!(term?.food ?? term?.dish);

/** Every trigger food that the ingredients name and nothing clears. `product` is what its name says it is. */
export function findFoods(ingredients: readonly Ingredient[], product: Term | null = null): Mention[] {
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
