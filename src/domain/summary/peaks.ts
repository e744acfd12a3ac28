import { HOUR } from '../diary/days';
import type { SymptomEntry } from '../diary/entries';
import { OUTCOME_WINDOW_HOURS, type ReadOutcome } from '../patterns/mealOutcomes';
import type { ReadMeal } from '../patterns/timeline';

/** As many as fit on the first page. */
const MOST_PEAKS = 4;

/** A bad moment, and the meals that share its score. */
export interface Peak {
  rating: SymptomEntry;
  total: number;
  /** All that was eaten 2 to 24 hours before it, oldest first. */
  meals: ReadMeal[];
}

/** The highest first, and among equals the newest. A rating within a day of a higher one is the same episode. */
export function peaksOf(outcomes: readonly ReadOutcome[]): Peak[] {
  const { from, to } = OUTCOME_WINDOW_HOURS;
  const meals = outcomes.map(({ meal }) => meal);
  const peaks: Peak[] = [];
  const worstFirst = [...outcomes].sort((a, b) => b.outcome - a.outcome || b.peak.at - a.peak.at);
  for (const { peak, outcome } of worstFirst) {
    if (outcome === 0 || peaks.length === MOST_PEAKS) break;
    if (peaks.some(({ rating }) => Math.abs(rating.at - peak.at) < to * HOUR)) continue;
    peaks.push({
      rating: peak,
      total: outcome,
      meals: meals.filter(({ at }) => peak.at - at >= from * HOUR && peak.at - at <= to * HOUR),
    });
  }
  return peaks;
}
