import { CONFIDENT_FROM, type FoundFood, type LabelReading } from '../labels/labelReading';
import {
  CAUTION_FROM,
  UNSUITABLE_FROM,
  type Assessment,
  type TriggerMatch,
  type UncertaintyCause,
  type Verdict,
} from './assessment';
import type { ToleranceLevel, ToleranceLevels } from './tolerances';

/** In tenths. Weights are in hundredths, so a score is a whole number of thousandths. */
const FACTOR: Record<ToleranceLevel, number> = { tolerates: 2, limited: 6, unknown: 8, avoid: 10 };
const FULL_SCORE = 1000;

function matchOf(food: FoundFood, levels: ToleranceLevels): TriggerMatch {
  const group = food.groups.reduce((strictest, next) =>
    FACTOR[levels[next]] > FACTOR[levels[strictest]] ? next : strictest,
  );
  return {
    ...food,
    ruleId: `${food.foodId}:${group}`,
    group,
    certain: food.doubt === null,
    contribution: (food.weight * FACTOR[levels[group]]) / FULL_SCORE,
  };
}

function verdictOf(score: number): Verdict {
  if (score < CAUTION_FROM) return 'suitable';
  return score < UNSUITABLE_FROM ? 'caution' : 'unsuitable';
}

function uncertaintyCausesOf({ wasCut, confidence, foods }: LabelReading): UncertaintyCause[] {
  const doubts = (['guessedSpelling', 'beforeHeading', 'doubtfulFood'] as const).filter((doubt) =>
    foods.some((food) => food.doubt === doubt),
  );
  return [
    ...(wasCut ? (['textCut'] as const) : []),
    ...(confidence < CONFIDENT_FROM ? (['lowConfidence'] as const) : []),
    ...doubts,
  ];
}

/** Judges a label for one set of tolerances: score = min(1, sum of weight x factor). */
export function assess(reading: LabelReading, levels: ToleranceLevels): Assessment {
  const matches = reading.foods
    .map((food) => matchOf(food, levels))
    .sort((a, b) => b.contribution - a.contribution || a.position - b.position);
  const thousandths = matches.reduce((sum, match) => sum + match.weight * FACTOR[levels[match.group]], 0);
  const score = Math.min(FULL_SCORE, thousandths) / FULL_SCORE;
  const uncertaintyCauses = uncertaintyCausesOf(reading);
  return {
    verdict: reading.parsable ? verdictOf(score) : 'unknown',
    score,
    confidence: reading.confidence,
    uncertain: uncertaintyCauses.length > 0,
    uncertaintyCauses,
    matches,
    unmatchedTokens: reading.unmatchedTokens,
  };
}
