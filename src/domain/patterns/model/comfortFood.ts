import { HOUR } from '../../diary/days';
import type { Moment } from '../../diary/entries';
import { partOfDay } from '../../diary/partsOfDay';
import { mean, sum } from '../../statistics';
import type { Eaten } from '../exposures';
import type { Serving } from '../timeline';
import { COMFORT_FOOD } from './parameters';
import type { Series } from './series';

/** For each meal, how much worse than usual for that part of the day it was just before. Null if nothing says. */
function feltBefore(meals: readonly Moment[], { moments, values }: Series): (number | null)[] {
  const parts = moments.map(partOfDay);
  const usual = new Map(
    [...new Set(parts)].map((part) => [part, mean(values.filter((_, place) => parts[place] === part))!]),
  );
  let last = -1;
  return meals.map(({ at }) => {
    while (last + 1 < moments.length && moments[last + 1]!.at <= at) last += 1;
    if (last < 0 || at - moments[last]!.at > COMFORT_FOOD.hoursBefore * HOUR) return null;
    return Math.min(COMFORT_FOOD.mostPerRating, values[last]! - usual.get(parts[last]!)!);
  });
}

/** The servings of the dishes that are eaten when it already hurts. They can't be what began it. */
export function comfortFoodOf(
  dishes: readonly Eaten[],
  meals: readonly Moment[],
  all: readonly Series[],
): Set<Serving> {
  const followsSymptoms = all.flatMap((series) => {
    const felt = feltBefore(meals, series);
    return dishes.filter(({ helpings }) => {
      const known = helpings.flatMap(({ place }) => felt[place] ?? []);
      return sum(known) > COMFORT_FOOD.standardErrors * Math.sqrt(known.length);
    });
  });
  return new Set(followsSymptoms.flatMap(({ helpings }) => helpings.map(({ serving }) => serving)));
}
