import { FODMAP_GROUPS } from '../fodmapGroups';

/** What a meal can hold that may move a gut. Leek counts as onion, and rye and barley as wheat. */
export const CONTENTS = [
  'onion-garlic',
  'wheat',
  'lactose',
  'GOS',
  'fructose',
  'sorbitol',
  'mannitol',
  'coffee',
  'alcohol',
  'fatty',
  'spicy',
] as const;

export type Content = (typeof CONTENTS)[number];

/** The contents, and the rest of the group fructans: dates, beetroot, inulin. */
export const CONSTITUENTS = [...CONTENTS, 'other-fructans'] as const;

export type Constituent = (typeof CONSTITUENTS)[number];

export const FRUCTAN_CONSTITUENTS = ['onion-garlic', 'wheat', 'other-fructans'] as const;

/** Those that an ingredient list is read for. */
export const FODMAP_CONSTITUENTS: readonly Constituent[] = [
  ...FRUCTAN_CONSTITUENTS,
  ...FODMAP_GROUPS.filter((group) => group !== 'fructans'),
];

/** From 0 to 1, for every content and so for every FODMAP group. */
export type Chances = Readonly<Record<Constituent | 'fructans', number>>;

/** The chances that one word, food or list gives. What is left out has none. */
export type Holds = Readonly<Partial<Record<Constituent, number>>>;

/** What the user said that a meal holds or lacks. */
export type Answers = Readonly<Partial<Record<Constituent, boolean>>>;

/** From this chance on, a meal counts as holding a content. */
export const LIKELY = 0.5;

/** Only a chip, a scan or the food's own name gives exactly 0 or 1. */
export const isGuess = (chance: number): boolean => chance > 0 && chance < 1;

export const FOOD_KINDS = [
  'meal',
  'soup',
  'pasta',
  'noodles',
  'rice',
  'pizza',
  'fastFood',
  'salad',
  'bread',
  'cereal',
  'egg',
  'meat',
  'fish',
  'vegetable',
  'fruit',
  'dairy',
  'cake',
  'sweet',
  'iceCream',
  'snack',
  'coffee',
  'tea',
  'beer',
  'wine',
  'drink',
  'medicine',
] as const;

/** What a food looks like in the diary. `meal` is any other dish, and a name that is not understood. */
export type FoodKind = (typeof FOOD_KINDS)[number];

export interface MealContents {
  chances: Chances;
  /** Lexicon ids of the trigger foods that its name or its scan shows. */
  foodIds: readonly string[];
  kind: FoodKind;
}
