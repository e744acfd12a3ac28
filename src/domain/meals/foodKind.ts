import type { MealWord, Taste } from '../lexicon/meals/mealWord';
import type { FoodKind } from './contents';

const DRINKS: readonly FoodKind[] = ['coffee', 'tea', 'beer', 'wine', 'drink'];
const STAPLES: readonly FoodKind[] = ['bread', 'pasta', 'noodles', 'rice'];
const SWEET: readonly FoodKind[] = ['cake', 'sweet', 'iceCream', 'cereal', 'fruit', ...DRINKS];
const SAVOURY: readonly FoodKind[] = [
  'meal',
  'soup',
  'pasta',
  'noodles',
  'pizza',
  'fastFood',
  'salad',
  'meat',
  'fish',
  'vegetable',
];

export const isDrink = (kind: FoodKind | undefined): boolean => !!kind && DRINKS.includes(kind);

export function tasteOf({ role, kind, taste }: MealWord): Taste | undefined {
  if (taste || !kind) return taste;
  if (SAVOURY.includes(kind) || (kind === 'rice' && role === 'dish')) return 'savoury';
  return SWEET.includes(kind) ? 'sweet' : undefined;
}

/** A dish says more of a meal than its bread does, that more than its drink, and that more than the rest. */
function prominence({ role, kind }: MealWord): number {
  if (!kind) return 0;
  if (kind === 'medicine') return 1;
  if (isDrink(kind)) return 3;
  if (role === 'dish') return 5;
  return STAPLES.includes(kind) ? 4 : 2;
}

/** What the first words of a name are about. Of two dishes the last counts: a pasta salad is a salad. */
export function kindOf(words: readonly MealWord[]): FoodKind {
  const hasMedicine = words.some(({ kind }) => kind === 'medicine');
  let main: MealWord = { role: 'filler', holds: {} };
  for (const word of words) {
    // The water that a tablet is taken with.
    if (hasMedicine && isDrink(word.kind) && Object.keys(word.holds).length === 0) continue;
    if (word.role === 'with' && prominence(main) > 1) break;
    const lead = prominence(word) - prominence(main);
    if (lead > 0 || (lead === 0 && word.role === 'dish')) main = word;
  }
  return main.kind ?? 'meal';
}

/** Of foods eaten together, the first that is neither a drink nor a medicine. */
export function mainKind(kinds: readonly FoodKind[]): FoodKind {
  const eaten = kinds.filter((kind) => kind !== 'medicine');
  return eaten.find((kind) => !isDrink(kind)) ?? eaten[0] ?? 'medicine';
}
