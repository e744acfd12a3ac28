import { KINDS } from '../foods/kinds';
import type { MealKind, MealWord } from './words/mealWord';

const courseOf = (kind: MealKind | undefined): string | undefined =>
  kind && kind !== 'medicine' ? KINDS[kind].course : kind;

export const isDrink = (kind: MealKind | undefined): boolean => courseOf(kind) === 'drink';

/** A dish says more of a meal than its bread does, that more than its drink, and that more than the rest. */
function prominence({ role, kind }: MealWord): number {
  const course = courseOf(kind);
  if (!course || course === 'seasoning') return 0;
  if (course === 'medicine') return 1;
  if (course === 'drink') return 3;
  if (role === 'dish') return 5;
  return course === 'staple' ? 4 : 2;
}

/** What the first words of a name are about. Of two dishes the last counts: a pasta salad is a salad. */
export function kindOf(words: readonly MealWord[]): MealKind {
  const hasMedicine = words.some(({ kind }) => kind === 'medicine');
  let main: MealWord = { role: 'filler', holds: {} };
  for (const word of words) {
    // The water that a tablet is taken with.
    if (hasMedicine && isDrink(word.kind) && Object.keys(word.holds).length === 0) continue;
    if (word.role === 'with' && prominence(main) > 1) break;
    const lead = prominence(word) - prominence(main);
    if (lead > 0 || (lead === 0 && prominence(word) > 0 && word.role === 'dish')) main = word;
  }
  return main.kind ?? 'meal';
}

/** Of foods eaten together, the first that is neither a drink nor a medicine. */
export function mainKind(kinds: readonly MealKind[]): MealKind {
  const eaten = kinds.filter((kind) => kind !== 'medicine');
  return eaten.find((kind) => !isDrink(kind)) ?? eaten[0] ?? 'medicine';
}
