import type { MealEntry, Moment, Portion } from '../../diary/entries';
import { forEachInSlices, type Sliced } from '../slices';
import { HOUR, type Rating } from '../timeline';
import { type Reach, reachFinder } from './reactions';
import { meanOf } from './series';

const PORTION_SIZES: Record<Portion, number> = { small: 2 / 3, normal: 1, large: 4 / 3 };

export const sizeOf = ({ portion }: MealEntry): number => PORTION_SIZES[portion];

/** The foods that were logged as eaten at one time. */
export interface Sitting extends Moment {
  meals: MealEntry[];
  /** That of its largest portion. */
  size: number;
  reach: Reach;
}

/** Entries within an hour of a first one are one occasion. Counted apart, they would pass for more evidence. */
function* gatherByHour<Item extends Moment>(items: readonly Item[]): Sliced<[Item, ...Item[]][]> {
  const occasions: [Item, ...Item[]][] = [];
  yield* forEachInSlices(items, (item) => {
    const last = occasions[occasions.length - 1];
    if (last && item.at - last[0].at < HOUR) last.push(item);
    else occasions.push([item]);
  });
  return occasions;
}

export function* listObservations(symptoms: readonly Rating[]): Sliced<Rating[]> {
  const occasions = yield* gatherByHour(symptoms);
  return occasions.map((ratings) => ({ ...ratings[0], value: meanOf(ratings.map(({ value }) => value)) }));
}

/** The sittings with an observation in reach: the others say nothing about symptoms. */
export function* listSittings(
  allMeals: readonly MealEntry[],
  observations: readonly Rating[],
): Sliced<Sitting[]> {
  const reachOf = reachFinder(observations);
  const sittings: Sitting[] = [];
  for (const meals of yield* gatherByHour(allMeals)) {
    const { at, utcOffsetMinutes } = meals[0];
    const size = meals.reduce((largest, meal) => Math.max(largest, sizeOf(meal)), 0);
    const reach = reachOf(at);
    if (reach.byCourse[0]!.length > 0) sittings.push({ at, utcOffsetMinutes, meals, size, reach });
    yield;
  }
  return sittings;
}
