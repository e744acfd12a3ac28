import { wordTerms } from '../../words/sharedTerms';
import { hasWordOf, wordSet } from '../../words/term';
import { FILLER } from '../mealDictionary';
import { isDrink } from '../mealKind';
import { isFood, type MealWord, type NameWord } from '../words/mealWord';
import { hintOf, type Rule } from './rule';

// A food's name is there, but no portion of that food is.

const DOSAGE_FORMS = wordSet('tablet, capsule, pill, pil, softgel, supplement');
const ADDED_TO_FOOD = wordSet('vitamin, vitamine, multivitamin, probiotic, probiotica, collagen');
/** These come in tablets or capsules too. */
const PRESSED_FOODS: readonly MealWord['kind'][] = ['cocoa', 'sauce', 'coffee'];

const isPressedFood = ({ sense }: NameWord): boolean => PRESSED_FOODS.includes(sense?.kind);

/** "Garlic capsules" are medicine, but "probiotic yoghurt" and a "stock tablet" are food. */
export const medicineOrFood: Rule = ({ kind }, phrase, at) => {
  const later = phrase.slice(at + 1);
  if (kind !== 'medicine')
    return hasWordOf(DOSAGE_FORMS, later) && !phrase.some(isPressedFood) ? FILLER : undefined;
  const key = phrase[at]!.term?.key ?? '';
  // The brand of a lactase pill is also that of a milk.
  if (key === 'lactaid' && later.some(({ sense }) => sense?.holds.lactose))
    return { role: 'diet', holds: {}, frees: ['lactose'] };
  if (DOSAGE_FORMS.has(key)) return phrase.some(isPressedFood) ? FILLER : undefined;
  return ADDED_TO_FOOD.has(key) && later.at(-1)?.sense?.food ? FILLER : undefined;
};

/** "Wholemeal" is bread by itself, but only describes in "wholemeal rice". */
export const onlyDescribes: Rule = (_, phrase, at) => {
  const { term } = phrase[at]!;
  const isDescription = !term?.trigger && wordTerms().get(term?.key ?? '')?.role === 'descriptor';
  const describesNext = !phrase[at - 1]?.term?.food && phrase.slice(at + 1).some((word) => word.term?.food);
  return isDescription && describesNext ? FILLER : undefined;
};

const EATEN_WITH_DRINK: readonly MealWord['kind'][] = ['snack', 'pizza', 'fastFood'];

/** "Mosselen in witte wijn", "bierkaas" and "rum cake" are no drinks, and nor is a "shrimp cocktail". */
export const notDrunk: Rule = (sense, phrase, at) => {
  if (!sense.holds.alcohol || !isDrink(sense.kind)) return undefined;
  const next = phrase[at + 1]?.sense;
  const isFlavour =
    !!next?.food &&
    !isDrink(next.kind) &&
    next.food.type !== 'plain' &&
    !EATEN_WITH_DRINK.includes(next.kind);
  const lendsName =
    sense.role === 'dish' &&
    phrase.some(
      (word) =>
        word.sense?.taste === 'savoury' && word.sense.kind !== 'herb' && word.sense.kind !== 'vegetable',
    );
  const opensCompound = phrase[at + 1]?.start === phrase[at]!.start && !isDrink(next?.kind);
  return isFlavour || opensCompound || lendsName || phrase[at - 1]?.text === 'in' ? hintOf(sense) : undefined;
};

const BAKED_FOR_A_DISH = wordSet('bun, cracker');

/** A "hamburger bun" holds no burger, and "soup crackers" no soup. */
export const breadForDish: Rule = (sense, phrase, at) =>
  sense.role === 'dish' && sense.taste === 'savoury' && BAKED_FOR_A_DISH.has(phrase[at + 1]?.term?.key ?? '')
    ? hintOf(sense)
    : undefined;

/** "Sauce for pasta" is only the sauce. */
export const onlyPurpose: Rule = (sense, phrase, at) => {
  const forAt = phrase.findIndex(({ text }) => text === 'for');
  return forAt < at && isFood(phrase[forAt - 1]?.sense) ? hintOf(sense) : undefined;
};

const LENDS_TASTE = wordSet('smoked, wood, scented, flavoured, flavored, blossom, tea, thee');

/** "Apple smoked bacon", "peach tea". */
export const tasteOfFruit: Rule = (sense, phrase, at) =>
  sense.kind === 'fruit' && LENDS_TASTE.has(phrase[at + 1]?.term?.key ?? '') ? hintOf(sense) : undefined;

const GLAZED = wordSet('roast, roasted, glazed, cured, baked, ham, mustard, mosterd');

export const glazeOfHoney: Rule = (sense, phrase, at) =>
  sense.food?.id === 'honey' && GLAZED.has(phrase[at + 1]?.term?.key ?? '') ? hintOf(sense) : undefined;

/** Olive oil is no helping of olives, nor wine vinegar one of wine. Garlic and chilli do come through. */
export const sourceOfOil: Rule = ({ food, holds }, phrase, at) => {
  const made = phrase[at + 1]?.term?.id;
  const isSource =
    made === 'vinegar' || (made === 'oil' && food?.type === 'plain' && food.groups.length === 0);
  return isSource && food?.type !== 'dish' && !holds.spicy && !holds.fatty && !holds['onion-garlic']
    ? FILLER
    : undefined;
};

/** These are foods by themselves, and a measure, a cut or a garnish beside a plain food: "lemon wedges". */
const ALSO_A_MEASURE = wordSet('pint, shots, drinks, side, dish, platter, wedges, cob, drizzle, topping');

export const onlyMeasures: Rule = (_, phrase, at) =>
  ALSO_A_MEASURE.has(phrase[at]!.term?.key ?? '') &&
  phrase.some(({ sense }, other) => other !== at && sense?.food && sense.kind !== 'potato')
    ? FILLER
    : undefined;
