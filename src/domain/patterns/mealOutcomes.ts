import { HOUR } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import type { MealOutcome } from './findings';
import { forEachInSlices, type Sliced } from './slices';
import { buildTimeline, type ReadMeal, type Timeline } from './timeline';

/** A meal's outcome is read from this many hours after it, both ends included. */
export const OUTCOME_WINDOW_HOURS = { from: 2, to: 24 } as const;
export const LEAST_LOOSE_FORM = 6;

export interface ReadOutcome extends MealOutcome {
  meal: ReadMeal;
}

/** A sliding maximum. The function that it returns gives the highest item after each meal, oldest meal first. */
function highestAfter<Item extends { at: number }>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): (meal: ReadMeal) => Item | undefined {
  // From `first` on, `peaks` holds the window's items that no later one exceeds.
  const peaks: Item[] = [];
  let first = 0;
  let next = 0;
  return ({ at }) => {
    const opens = at + OUTCOME_WINDOW_HOURS.from * HOUR;
    const closes = at + OUTCOME_WINDOW_HOURS.to * HOUR;
    for (let item = items[next]; item && item.at <= closes; item = items[++next]) {
      while (peaks.length > first && valueOf(peaks[peaks.length - 1]!) < valueOf(item)) peaks.pop();
      peaks.push(item);
    }
    while (first < peaks.length && peaks[first]!.at < opens) first += 1;
    return peaks[first];
  };
}

/** Adds the ratings and stools of later entries, and none of their meals. */
export function* withFollowUps(timeline: Timeline, later: readonly DiaryEntry[]): Sliced<Timeline> {
  if (later.length === 0) return timeline;
  const { ratings, stools } = yield* buildTimeline(later);
  // After a flight, a later day can begin before an earlier one has ended.
  const joined = <Item extends { at: number }>(items: Item[], more: Item[]): Item[] =>
    [...items, ...more].sort((a, b) => a.at - b.at);
  return { ...timeline, ratings: joined(timeline.ratings, ratings), stools: joined(timeline.stools, stools) };
}

/** Each meal's outcome, oldest first. A meal with no follow-up is left out: it is not a zero. */
export function* outcomesOnTimeline({ meals, ratings, stools }: Timeline): Sliced<ReadOutcome[]> {
  const outcomes: ReadOutcome[] = [];
  const worstAfter = highestAfter(ratings, ({ total }) => total);
  const loosestAfter = highestAfter(stools, ({ form }) => form);
  yield* forEachInSlices(meals, (meal) => {
    const worst = worstAfter(meal);
    if (!worst) return;
    const loosest = loosestAfter(meal);
    outcomes.push({
      meal,
      outcome: worst.total,
      peak: worst.entry,
      delayHours: (worst.at - meal.at) / HOUR,
      looseStool: loosest ? loosest.form >= LEAST_LOOSE_FORM : null,
    });
  });
  return outcomes;
}
