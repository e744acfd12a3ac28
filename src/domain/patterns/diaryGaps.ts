import { dayOf } from '../diary/days';
import { isRecipeOpen } from '../diary/mealContents';
import type { DiaryFindings } from './findings';
import { checkInsOf } from './checkIns';
import type { Timeline } from './timeline';

export const checkInsPerDay = ({ ratings }: Timeline): number | null =>
  ratings.length === 0 ? null : checkInsOf(ratings).length / new Set(ratings.map(dayOf)).size;

/** A scanned food is left out: its list decides, not its name. */
export function dishesWithUnknownOnion({ meals }: Timeline): DiaryFindings['unknownOnion'] {
  const dishes = new Map<string, { name: string; count: number; chance: number }>();
  for (const {
    food,
    dish: { name },
    contents,
  } of meals.flatMap(({ servings }) => servings)) {
    const chance = contents.chances['onion-garlic'];
    if (name !== '' && food.scanId === null && isRecipeOpen(contents.chances))
      dishes.set(name, { name, count: (dishes.get(name)?.count ?? 0) + 1, chance });
  }
  const doubt = ({ count, chance }: { count: number; chance: number }): number =>
    count * chance * (1 - chance);
  return [...dishes.values()].filter(({ count }) => count > 1).sort((a, b) => doubt(b) - doubt(a));
}
