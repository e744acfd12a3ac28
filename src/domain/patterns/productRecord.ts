import type { DiaryEntry } from '../diary/entries';
import { mean } from '../statistics';
import { outcomesOnTimeline } from './mealOutcomes';
import type { Sliced } from './slices';
import { buildTimeline } from './timeline';

export const LEAST_FOLLOWED_MEALS = 3;

/** What the diary knows of one product. It is no judgement, and changes no verdict. */
export interface ProductRecord {
  timesEaten: number;
  /** The mean outcome of its meals that have one. */
  meanAfter: number;
  /** Null when no other meal has an outcome. */
  meanAfterOthers: number | null;
}

/** Null until enough of the product's meals have a follow-up. */
export function* productRecordOf(
  mealIds: ReadonlySet<string>,
  entries: readonly DiaryEntry[],
): Sliced<ProductRecord | null> {
  const own: number[] = [];
  const others: number[] = [];
  for (const { meal, outcome } of yield* outcomesOnTimeline(yield* buildTimeline(entries)))
    (mealIds.has(meal.id) ? own : others).push(outcome);
  const meanAfter = mean(own);
  if (meanAfter === null || own.length < LEAST_FOLLOWED_MEALS) return null;
  return { timesEaten: mealIds.size, meanAfter, meanAfterOthers: mean(others) };
}
