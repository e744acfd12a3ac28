import tCdf from '@stdlib/stats-base-dists-t-cdf';
import type { Exposures } from '../exposures';
import type { MealOutcome, PatternSubject } from '../findings';
import type { Sliced } from '../slices';

export interface Judgement {
  standingOut: Set<PatternSubject>;
  inseparable: Map<PatternSubject, PatternSubject[]>;
  stressGoesWithSymptoms: boolean;
}

/** Compares the outcomes of each subject's meals with those of the other meals. */
export function* judge(outcomes: readonly MealOutcome[], all: readonly Exposures[]): Sliced<Judgement> {
  const standingOut = new Set<PatternSubject>();
  const mean = outcomes.reduce((sum, { outcome }) => sum + outcome, 0) / outcomes.length;
  const spread = outcomes.reduce((sum, { outcome }) => sum + (outcome - mean) ** 2, 0);
  for (const { subject, meals } of all) {
    const excess = meals.reduce((sum, { outcome }) => sum + outcome - mean, 0);
    const r = excess / Math.sqrt(spread * meals.length * (1 - meals.length / outcomes.length));
    const t = r * Math.sqrt((outcomes.length - 2) / Math.max(1e-9, 1 - r * r));
    if (tCdf(-t, outcomes.length - 2) < 0.02 / all.length) standingOut.add(subject);
    yield;
  }
  return { standingOut, inseparable: new Map(), stressGoesWithSymptoms: false };
}
