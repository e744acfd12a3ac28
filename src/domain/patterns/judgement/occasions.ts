import type { MealEntry, Moment, Portion } from '../../diary/entries';
import { forEachInSlices, type Sliced } from '../slices';
import { HOUR } from '../../diary/days';
import type { Rating } from '../timeline';
import { type Reach, reachFinder } from './reactions';
import { meanOf } from './series';

const OCCASION_HOURS = { meals: 1, symptoms: 2 };
const PORTION_SIZES: Record<Portion, number> = { small: 2 / 3, normal: 1, large: 4 / 3 };

export const sizeOf = ({ portion }: MealEntry): number => PORTION_SIZES[portion];

/** The foods that were logged as eaten at one time. */
export interface Sitting extends Moment {
  meals: MealEntry[];
  /** That of its largest portion. */
  size: number;
  reach: Reach;
}

/** Entries within some hours of a first one are one occasion. Counted apart, they would pass for more evidence. */
function* gather<Item extends Moment>(items: readonly Item[], hours: number): Sliced<[Item, ...Item[]][]> {
  const occasions: [Item, ...Item[]][] = [];
  yield* forEachInSlices(items, (item) => {
    const last = occasions[occasions.length - 1];
    if (last && item.at - last[0].at < hours * HOUR) last.push(item);
    else occasions.push([item]);
  });
  return occasions;
}

export function* listObservations(symptoms: readonly Rating[]): Sliced<Rating[]> {
  const occasions = yield* gather(symptoms, OCCASION_HOURS.symptoms);
  return occasions.map((ratings) => ({
    ...ratings[0],
    at: meanOf(ratings.map(({ at }) => at)),
    value: meanOf(ratings.map(({ value }) => value)),
  }));
}

/** The sittings with an observation in reach: the others say nothing about symptoms. */
export function* listSittings(
  allMeals: readonly MealEntry[],
  observations: readonly Rating[],
): Sliced<Sitting[]> {
  const reachOf = reachFinder(observations);
  const sittings: Sitting[] = [];
  for (const meals of yield* gather(allMeals, OCCASION_HOURS.meals)) {
    const { at, utcOffsetMinutes } = meals[0];
    const size = meals.reduce((largest, meal) => Math.max(largest, sizeOf(meal)), 0);
    const reach = reachOf(at);
    if (reach.byCourse[0]!.length > 0) sittings.push({ at, utcOffsetMinutes, meals, size, reach });
    yield;
  }
  return sittings;
}
