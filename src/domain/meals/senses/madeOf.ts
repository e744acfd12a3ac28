import { CLEARINGS, LOW_AS_ONE_NAME, LOW_WHEN_GREEN, PASTE_SOURCES, YIELDS_TO } from '../../foods/clearings';
import { wordSet } from '../../words/term';
import { FILLER } from '../mealDictionary';
import { isFood, type MealWord } from '../words/mealWord';
import { HINT, withWheat, type Rule } from './rule';

// The words beside a food say that it is made of something else than usual.

/** The tables that clear a food on a label do so here: "wheat starch", "rye whisky", "spring onion greens". */
export const clearedByMaking: Rule = ({ role }, phrase, at) => {
  const { id = '', trigger } = phrase[at]!.term ?? {};
  const next = phrase[at + 1]?.term;
  // "Yoghurt flavoured" is yoghurt, and "yoghurt flavoured sweets" are none.
  const isMadeInto = !!next && (next.isNoun || !!phrase[at + 2]?.term?.food);
  const isCleared =
    (isMadeInto && !!CLEARINGS[next.id]?.inName?.includes(id)) ||
    (next?.food?.kind === 'spirit' && !!CLEARINGS.spirit?.inNote?.includes(id)) ||
    (LOW_WHEN_GREEN.includes(id) && phrase.some(({ term }) => term?.id === 'green-part'));
  return trigger && isCleared ? { role, holds: {} } : undefined;
};

/** How often a food that is named after another grain has wheat in it as well. */
const WHEAT_BESIDE = { baked: 0.4, pasta: 0.1, flour: 0 };
const BAKING_GRAINS = ['buckwheat', 'teff', 'sorghum', 'millet', 'cassava', 'quinoa'];

/** "Rice flour", "lentil pasta", "buckwheat pancakes", and also "coffee beans". */
export const madeOfAnother: Rule = (sense, phrase, at) => {
  const { id = '', role } = phrase[at]!.term ?? {};
  const source = phrase.slice(0, at).findLast(({ term }) => term?.role !== 'descriptor')?.term;
  // "Almond flour pizza".
  if (source?.id === 'flour' && YIELDS_TO.flour?.includes(phrase[at - 2]?.term?.id ?? ''))
    return withWheat(sense, HINT);
  if (
    sense.role === 'dish' &&
    phrase.slice(0, at).some(({ term }) => BAKING_GRAINS.includes(term?.food?.id ?? ''))
  )
    return { ...withWheat(sense, WHEAT_BESIDE.baked), food: sense.food };
  if (!YIELDS_TO[id]?.includes(source?.id ?? '')) return undefined;
  if (role !== 'generic') return { role: sense.role, holds: {} };
  const isPasta = id === 'pasta' || id === 'noodles';
  return withWheat(sense, WHEAT_BESIDE[isPasta ? 'pasta' : id === 'flour' ? 'flour' : 'baked']);
};

/** "Hazelnootpasta" is a spread, as it is on a label. The parts of one word have one start. */
export const pasteInDutch: Rule = (_, phrase, at) => {
  const [source, word] = [phrase[at - 1], phrase[at]!];
  const isPaste =
    word.term?.key === 'pasta' &&
    source?.start === word.start &&
    PASTE_SOURCES.includes(source.term?.id ?? '');
  return isPaste ? FILLER : undefined;
};

/** The soy of "sojavla" is no dish of beans. */
export const plantForDairy: Rule = (sense, phrase, at) => {
  const made = phrase[at + 1]?.sense?.kind;
  return sense.kind === 'pulse' && (made === 'dairy' || made === 'iceCream')
    ? { ...sense, kind: 'plantMilk', taste: 'either' }
    : undefined;
};

const MADE_FOR_A_DISH =
  wordSet(`sauce, saus, dip, dressing, seasoning, spice, spices, kruiden, filling, vulling,
  topping, frosting, icing, glaze, meat, patty, soup, smoothie, shake`);

/** "Bolognese sauce" and "taco seasoning" taste of the dish, and lack its pasta or its tortilla. */
export const madeForDish: Rule = (sense, phrase, at) =>
  sense.role === 'dish' &&
  sense.kind !== 'sauce' &&
  sense.kind !== 'soup' &&
  MADE_FOR_A_DISH.has(phrase[at + 1]?.term?.key ?? '')
    ? { ...withWheat(sense, HINT), food: sense.food }
    : undefined;

const WRAPPINGS = ['sushi', 'seaweed', 'cabbage', 'kale', 'lettuce', 'rice-paper'];
const WRAPPED = wordSet('roll, wrap');

/** "Cabbage roll", "collard wrap". */
export const wrappedWithoutWheat: Rule = (_, phrase, at) =>
  WRAPPED.has(phrase[at]!.term?.key ?? '') && WRAPPINGS.includes(phrase[at - 1]?.term?.food?.id ?? '')
    ? { role: 'dish', taste: 'savoury', holds: {} }
    : undefined;

/** British shops call their range without gluten or milk so: "free from bread". */
export const freeFromRange: Rule = (_, phrase, at) =>
  phrase[at]!.term?.key === 'freefrom' &&
  !phrase.slice(0, at).some(({ sense }) => isFood(sense)) &&
  phrase.some(({ sense }) => sense?.holds.wheat || sense?.holds.lactose)
    ? { role: 'diet', holds: {}, frees: ['wheat', 'lactose'] }
    : undefined;

const CUTS = wordSet('chop, thigh, breast, drumstick, loin, fillet, filet, shank, rib');

/** "Apricot chops" are meat, though they don't say whose. */
export const cutOfMeat: Rule = (_, phrase, at) =>
  CUTS.has(phrase[at]!.term?.key ?? '') &&
  !phrase.some(({ sense }) => sense?.kind === 'meat' || sense?.kind === 'fish') &&
  !isFood(phrase[at + 1]?.sense)
    ? { role: 'ingredient', kind: 'meat', taste: 'savoury', holds: {} }
    : undefined;

/** Whoever names garlic oil used it in the place of garlic. */
export const insteadOfGarlic: Rule = (sense) => {
  const id = sense.food?.id ?? '';
  if (LOW_AS_ONE_NAME.includes(id)) return { role: sense.role, holds: {}, frees: ['onion-garlic'] };
  return id === 'infused-oil' ? { ...sense, frees: ['onion-garlic'] } : undefined;
};

const BAKED_WITH_FRUIT = wordSet('crisp, square');
const FRUIT_BAKE: MealWord = {
  role: 'dish',
  kind: 'cake',
  taste: 'sweet',
  holds: { wheat: 0.88, fatty: 0.5 },
};

/** "Apple crisp" and "lemon squares" are baked, but "crisp apple" and "a square of chocolate" are not. */
export const fruitBake: Rule = (_, phrase, at) =>
  BAKED_WITH_FRUIT.has(phrase[at]!.term?.key ?? '') && phrase[at - 1]?.sense?.kind === 'fruit'
    ? FRUIT_BAKE
    : undefined;
