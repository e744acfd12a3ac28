import type { DiaryEntry } from '../diary/entries';
import type { MealOutcome } from './findings';
import { forEachInSlices, runToEnd, type Sliced } from './slices';
import { HOUR } from '../diary/days';
import { buildTimeline, type Rating, type Timeline } from './timeline';

/** A meal's outcome is read from this many hours after it, both ends included. */
export const OUTCOME_WINDOW_HOURS = { from: 2, to: 24 } as const;

export function* outcomesOnTimeline({ meals, symptoms }: Timeline): Sliced<MealOutcome[]> {
  const outcomes: MealOutcome[] = [];
  // A sliding maximum: from `first` on, `peaks` holds the window's totals that no later one exceeds.
  const peaks: Rating[] = [];
  let first = 0;
  let next = 0;
  yield* forEachInSlices(meals, (meal) => {
    const opens = meal.at + OUTCOME_WINDOW_HOURS.from * HOUR;
    const closes = meal.at + OUTCOME_WINDOW_HOURS.to * HOUR;
    for (let rating = symptoms[next]; rating && rating.at <= closes; rating = symptoms[++next]) {
      while (peaks.length > first && peaks[peaks.length - 1]!.value < rating.value) peaks.pop();
      peaks.push(rating);
    }
    while (first < peaks.length && peaks[first]!.at < opens) first += 1;
    const peak = peaks[first];
    if (peak) outcomes.push({ meal, outcome: peak.value, delayHours: (peak.at - meal.at) / HOUR });
  });
  return outcomes;
}

/** Each meal's outcome, oldest first. A meal with no follow-up is left out: it is not a zero. */
export function mealOutcomes(entries: readonly DiaryEntry[]): MealOutcome[] {
  return runToEnd(outcomesOnTimeline(runToEnd(buildTimeline(entries))));
}
