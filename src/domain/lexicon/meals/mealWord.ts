import type { Constituent, FoodKind, Holds } from '../../meals/contents';

export type MealRole =
  /** Made from a recipe, which may hold more than its name says. */
  | 'dish'
  /** One food. */
  | 'ingredient'
  /** A cuisine, a way of cooking or a seasoning: Thai, creamy, fried. */
  | 'style'
  /** Counts only when no food is named: dinner, snack. */
  | 'occasion'
  /** What a food can be free of and keep its name: gluten, caffeine. */
  | 'substance'
  /** Rules its contents out: vegan, decaf. */
  | 'diet'
  | 'without'
  | 'insteadOf'
  /** Rules out the word before it: -vrij. */
  | 'free'
  | 'with'
  | 'and'
  /** Says nothing about the contents. */
  | 'filler';

export type Taste = 'savoury' | 'sweet' | 'either';

interface Traits {
  kind?: FoodKind;
  /** Where the kind does not tell. */
  taste?: Taste;
  /** What it takes the place of in the word after it: rice noodles, oat latte. */
  replaces?: readonly Constituent[];
  /** What the rest of the meal then lacks: oat milk in a porridge. */
  frees?: readonly Constituent[];
}

export interface MealWord extends Traits {
  role: MealRole;
  holds: Holds;
}

/** Of a hundred such meals, how many hold a content in an amount that matters. Model-labelled. */
type Percentages = Partial<
  Record<Exclude<Constituent, 'onion-garlic' | 'other-fructans'> | 'onion' | 'otherFructans', number>
>;

/**
 * Names are comma-separated, in any language. Spaces, hyphens, plurals and diminutives do not matter, and
 * compounds are split. `@id` stands for all names of that food or word list in the labels' lexicon.
 */
type Row = readonly [percentages: Percentages, names: string];

export interface MealWordList {
  word: MealWord;
  names: string;
}

const LONG_NAMES: Readonly<Record<string, Constituent>> = {
  onion: 'onion-garlic',
  otherFructans: 'other-fructans',
};

const holdsOf = (percentages: Percentages): Holds =>
  Object.fromEntries(
    Object.entries(percentages).map(([name, percentage]) => [LONG_NAMES[name] ?? name, percentage / 100]),
  );

export function words(role: MealRole, traits: Traits, rows: readonly Row[]): MealWordList[] {
  return rows.map(([percentages, names]) => ({
    word: { role, ...traits, holds: holdsOf(percentages) },
    names,
  }));
}

export const dishes = (kind: FoodKind, rows: readonly Row[]): MealWordList[] => words('dish', { kind }, rows);

export const ingredients = (kind: FoodKind, rows: readonly Row[]): MealWordList[] =>
  words('ingredient', { kind }, rows);
