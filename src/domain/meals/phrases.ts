import { CLEARINGS, LOW_AS_ONE_NAME, LOW_WHEN_GREEN, YIELDS_TO } from '../foods/clearings';
import { wordTerms } from '../words/sharedTerms';
import { hasWordOf, wordSet } from '../words/term';
import { scaled } from './chances';
import { FILLER } from './mealDictionary';
import { isDrink } from './mealKind';
import { isFood, type MealWord, type NameWord } from './words/mealWord';

// A phrase is the words between two of "and", "with" and a comma. Within one, a word can change what another means.

export const isJoiner = (word: NameWord | undefined): boolean =>
  word?.sense?.role === 'and' || word?.sense?.role === 'with';

export function splitAt(words: readonly NameWord[], isBoundary: (word: NameWord) => boolean): NameWord[][] {
  const runs: NameWord[][] = [[]];
  for (const word of words) {
    if (isBoundary(word)) runs.push([]);
    else runs.at(-1)!.push(word);
  }
  return runs.filter((run) => run.length > 0);
}

export const phrasesOf = (words: readonly NameWord[]): NameWord[][] => splitAt(words, isJoiner);

/** What the word at `at` means in its phrase, or undefined when that is what it means alone. */
type Rule = (sense: MealWord, phrase: readonly NameWord[], at: number) => MealWord | undefined;

/** The share that is left of a food that only lends its taste or its name. */
const HINT = 0.1;

const hintOf = ({ holds, taste }: MealWord): MealWord => ({
  role: 'style',
  taste,
  holds: scaled(holds, HINT),
});

/** It is no longer the catalogue's food, but is still of that kind: rice noodles are cooked as noodles. */
const withWheat = ({ role, kind, taste, holds }: MealWord, wheat: number): MealWord => ({
  role,
  kind,
  taste,
  holds: { ...holds, wheat: Math.min(wheat, holds.wheat ?? 0) },
});

const DOSAGE_FORMS = wordSet('tablet, capsule, pill, pil, softgel, supplement');
const ADDED_TO_FOOD = wordSet('vitamin, vitamine, multivitamin, probiotic, probiotica, collagen');
/** These come in tablets or capsules too. */
const PRESSED_FOODS: readonly MealWord['kind'][] = ['cocoa', 'sauce', 'coffee'];

const isPressedFood = ({ sense }: NameWord): boolean => PRESSED_FOODS.includes(sense?.kind);

/** "Garlic capsules" are medicine, but "probiotic yoghurt" and a "stock tablet" are food. */
const medicineOrFood: Rule = ({ kind }, phrase, at) => {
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
const onlyDescribes: Rule = (_, phrase, at) => {
  const { term } = phrase[at]!;
  const isDescription = !term?.trigger && wordTerms().get(term?.key ?? '')?.role === 'descriptor';
  const describesNext = !phrase[at - 1]?.term?.food && phrase.slice(at + 1).some((word) => word.term?.food);
  return isDescription && describesNext ? FILLER : undefined;
};

/** The tables that clear a food on a label do so here: "wheat starch", "spring onion greens". */
const clearedByMaking: Rule = ({ role }, phrase, at) => {
  const { id = '', trigger } = phrase[at]!.term ?? {};
  const next = phrase[at + 1]?.term;
  // "Yoghurt flavoured" is yoghurt, and "yoghurt flavoured sweets" are none.
  const isMadeInto = !!next && (next.isNoun || !!phrase[at + 2]?.term?.food);
  const isCleared =
    (isMadeInto && !!CLEARINGS[next.id]?.inName?.includes(id)) ||
    (LOW_WHEN_GREEN.includes(id) && phrase.some(({ term }) => term?.id === 'green-part'));
  return trigger && isCleared ? { role, holds: {} } : undefined;
};

/** How often a food that is named after another grain has wheat in it as well. */
const WHEAT_BESIDE = { baked: 0.4, pasta: 0.1, flour: 0 };
const BAKING_GRAINS = ['buckwheat', 'teff', 'sorghum', 'millet', 'cassava', 'quinoa'];

/** "Rice flour", "lentil pasta", "buckwheat pancakes", and also "coffee beans". */
const madeOfAnother: Rule = (sense, phrase, at) => {
  const { id = '', role } = phrase[at]!.term ?? {};
  const source = phrase.slice(0, at).findLast(({ term }) => term?.role !== 'descriptor')?.term;
  // "Almond flour pizza".
  if (source?.id === 'flour' && YIELDS_TO.flour?.includes(phrase[at - 2]?.term?.id ?? ''))
    return withWheat(sense, HINT);
  if (sense.role === 'dish' && BAKING_GRAINS.includes(source?.food?.id ?? ''))
    return { ...withWheat(sense, WHEAT_BESIDE.baked), food: sense.food };
  if (!YIELDS_TO[id]?.includes(source?.id ?? '')) return undefined;
  if (role !== 'generic') return { role: sense.role, holds: {} };
  const isPasta = id === 'pasta' || id === 'noodles';
  return withWheat(sense, WHEAT_BESIDE[isPasta ? 'pasta' : id === 'flour' ? 'flour' : 'baked']);
};

const MADE_FOR_A_DISH =
  wordSet(`sauce, saus, dip, dressing, seasoning, spice, spices, kruiden, filling, vulling,
  topping, frosting, icing, glaze, meat, patty, soup, smoothie, shake`);

/** "Bolognese sauce" and "taco seasoning" taste of the dish, and lack its pasta or its tortilla. */
const madeForDish: Rule = (sense, phrase, at) =>
  sense.role === 'dish' &&
  sense.kind !== 'sauce' &&
  sense.kind !== 'soup' &&
  MADE_FOR_A_DISH.has(phrase[at + 1]?.term?.key ?? '')
    ? { ...withWheat(sense, HINT), food: sense.food }
    : undefined;

const ROLLED_WITHOUT_BREAD = ['sushi', 'seaweed', 'cabbage', 'lettuce', 'rice-paper'];

const rollWithoutBread: Rule = (_, phrase, at) =>
  phrase[at]!.term?.key === 'roll' && ROLLED_WITHOUT_BREAD.includes(phrase[at - 1]?.term?.food?.id ?? '')
    ? { role: 'dish', taste: 'savoury', holds: {} }
    : undefined;

const EATEN_WITH_DRINK: readonly MealWord['kind'][] = ['snack', 'pizza', 'fastFood'];

/** "Mosselen in witte wijn" and "rum cake" are no drinks, and nor is a "shrimp cocktail". */
const notDrunk: Rule = (sense, phrase, at) => {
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
  return isFlavour || lendsName || phrase[at - 1]?.text === 'in' ? hintOf(sense) : undefined;
};

const LENDS_TASTE = wordSet('smoked, wood, scented, flavoured, flavored, blossom, tea, thee');

/** "Apple smoked bacon", "peach tea". */
const tasteOfFruit: Rule = (sense, phrase, at) =>
  sense.kind === 'fruit' && LENDS_TASTE.has(phrase[at + 1]?.term?.key ?? '') ? hintOf(sense) : undefined;

const GLAZED = wordSet('roast, roasted, glazed, cured, baked, ham, mustard, mosterd');

const glazeOfHoney: Rule = (sense, phrase, at) =>
  sense.food?.id === 'honey' && GLAZED.has(phrase[at + 1]?.term?.key ?? '') ? hintOf(sense) : undefined;

/** Olive oil is no helping of olives, nor wine vinegar one of wine. Garlic and chilli do come through. */
const sourceOfOil: Rule = ({ food, holds }, phrase, at) => {
  const made = phrase[at + 1]?.term?.id;
  const isSource =
    made === 'vinegar' || (made === 'oil' && food?.type === 'plain' && food.groups.length === 0);
  return isSource && food?.type !== 'dish' && !holds.spicy && !holds.fatty && !holds['onion-garlic']
    ? FILLER
    : undefined;
};

/** Whoever names garlic oil used it in the place of garlic. */
const insteadOfGarlic: Rule = (sense) => {
  const id = sense.food?.id ?? '';
  if (LOW_AS_ONE_NAME.includes(id)) return { role: sense.role, holds: {}, frees: ['onion-garlic'] };
  return id === 'infused-oil' ? { ...sense, frees: ['onion-garlic'] } : undefined;
};

/** These are foods by themselves, and a measure, a cut or a garnish beside a plain food: "lemon wedges". */
const ALSO_A_MEASURE = wordSet('pint, shots, drinks, side, dish, platter, wedges, cob, drizzle, topping');

const onlyMeasures: Rule = (_, phrase, at) =>
  ALSO_A_MEASURE.has(phrase[at]!.term?.key ?? '') &&
  phrase.some(({ sense }, other) => other !== at && sense?.food && sense.kind !== 'potato')
    ? FILLER
    : undefined;

const BAKED_WITH_FRUIT = wordSet('crisp, square');
const FRUIT_BAKE: MealWord = {
  role: 'dish',
  kind: 'cake',
  taste: 'sweet',
  holds: { wheat: 0.88, fatty: 0.5 },
};

/** "Apple crisp" and "lemon squares" are baked, but "crisp apple" and "a square of chocolate" are not. */
const fruitBake: Rule = (_, phrase, at) =>
  BAKED_WITH_FRUIT.has(phrase[at]!.term?.key ?? '') && phrase[at - 1]?.sense?.kind === 'fruit'
    ? FRUIT_BAKE
    : undefined;

/** On a label these mean wheat, since another source must be named. On a plate that is only likely. */
const USUALLY_WHEAT = new Map(
  Object.entries({
    tortilla: 0.7,
    vermicelli: 0.7,
    loaf: 0.85,
    wrap: 0.9,
    noodle: 0.9,
    noodles: 0.9,
    cookie: 0.94,
  }),
);

const usuallyWheat: Rule = (sense, phrase, at) => {
  const wheat = USUALLY_WHEAT.get(phrase[at]!.term?.key ?? '');
  return wheat ? { ...sense, holds: { ...sense.holds, wheat } } : undefined;
};

const BAKED: readonly MealWord['kind'][] = ['cake', 'biscuit'];
const SERVED_WITH = wordSet('dip, dressing, spread, topping, filling');
/** The share of its certainty that a food keeps when it only qualifies another. */
const QUALIFYING = { baked: 0.85, servedWith: 0.6 };

/** A "custard tart" or a "bagel dip" need not hold a portion of its first word. Onion counts in any amount. */
const onlyQualifies: Rule = (sense, phrase, at) => {
  const { sense: head, term } = phrase.findLast((word) => isFood(word.sense))!;
  if (phrase[at]!.term === term || (sense.holds.lactose !== 1 && sense.holds.wheat !== 1)) return undefined;
  if (sense.holds.wheat)
    return SERVED_WITH.has(term?.key ?? '')
      ? { ...sense, holds: scaled(sense.holds, QUALIFYING.servedWith) }
      : undefined;
  const isBaked = BAKED.includes(head?.kind) || head?.role === 'dish';
  return isBaked ? { ...sense, holds: scaled(sense.holds, QUALIFYING.baked) } : undefined;
};

const RULES = [
  medicineOrFood,
  onlyDescribes,
  onlyMeasures,
  insteadOfGarlic,
  sourceOfOil,
  clearedByMaking,
  madeOfAnother,
  madeForDish,
  rollWithoutBread,
  notDrunk,
  tasteOfFruit,
  glazeOfHoney,
  onlyQualifies,
  usuallyWheat,
];

/** What each word of a phrase means beside the others. The first rule that applies to a word decides. */
export function sensesIn(phrase: readonly NameWord[]): (MealWord | undefined)[] {
  return phrase.map(({ sense }, at) => {
    if (!sense) return undefined;
    if (!isFood(sense)) return fruitBake(sense, phrase, at) ?? sense;
    for (const rule of RULES) {
      const changed = rule(sense, phrase, at);
      if (changed) return changed;
    }
    return sense;
  });
}
