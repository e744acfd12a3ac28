import { MAY_HIDE_ONION, ONION_AND_GARLIC } from '../foods/families';
import { CONFIDENT_FROM, GAP_KINDS, type Findings, type FoundFood } from '../labels/labelReading';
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
export const FACTOR: Record<ToleranceLevel, number> = { tolerates: 2, limited: 6, unknown: 8, avoid: 10 };
export const FULL_SCORE = 1000;

const DOUBTS = ['guessedSpelling', 'beforeHeading', 'doubtfulFood'] as const;

type Deciding = Pick<TriggerMatch, 'level' | 'decidedBy'>;

/** Of equally strict ones, the first. */
const strictest = <Choice extends { level: ToleranceLevel }>(choices: readonly Choice[]): Choice =>
  choices.reduce((best, next) => (FACTOR[next.level] > FACTOR[best.level] ? next : best));

function ownTolerance(foodId: string, levels: ToleranceLevels): Deciding | undefined {
  const level = levels.foods[foodId];
  return level && { level, decidedBy: { foodId } };
}

function matchOf(food: FoundFood, levels: ToleranceLevels): TriggerMatch {
  const { foodId, amount } = food;
  const { group } = strictest(food.groups.map((each) => ({ group: each, level: levels[each] })));
  const own = ownTolerance(foodId, levels) ?? { level: levels[group], decidedBy: { group } };
  const { level, decidedBy } = MAY_HIDE_ONION.includes(foodId)
    ? strictest([own, ...ONION_AND_GARLIC.map((id) => ownTolerance(id, levels) ?? own)])
    : own;
  return {
    ruleId: amount === 'usual' ? `${foodId}:${group}` : `${foodId}:${group}:${amount}`,
    group,
    level,
    decidedBy,
    certain: food.doubt === null,
    contribution: (food.weight * FACTOR[level]) / FULL_SCORE,
    ...food,
  };
}

function scoreOf(matches: readonly TriggerMatch[]): number {
  const thousandths = matches.reduce((sum, { weight, level }) => sum + weight * FACTOR[level], 0);
  return Math.min(FULL_SCORE, thousandths) / FULL_SCORE;
}

/** Any text can show enough to warn, but only an ingredient list earns a green. */
function verdictOf(matches: readonly TriggerMatch[], isList: boolean): Verdict {
  const score = scoreOf(matches);
  if (score < CAUTION_FROM) return isList ? 'suitable' : 'unknown';
  return score < UNSUITABLE_FROM ? 'caution' : 'unsuitable';
}

/** What was not read can only raise the score: it matters to a green, and a cut list also to an amber. */
function uncertaintyCausesOf(
  reading: Findings,
  verdict: Verdict,
  matches: readonly TriggerMatch[],
): UncertaintyCause[] {
  const causes: UncertaintyCause[] = [];
  if (reading.wasCut) causes.push('textCut');
  if (!reading.isList) causes.push('notAList');
  if (reading.looksCut && !reading.wasCut && verdict !== 'unsuitable') causes.push('looksCut');
  if (reading.confidence < CONFIDENT_FROM) causes.push('lowConfidence');
  if (verdict === 'suitable')
    causes.push(...GAP_KINDS.filter((kind) => reading.gaps.some((gap) => gap.kind === kind)));
  return causes.concat(DOUBTS.filter((doubt) => matches.some((match) => match.doubt === doubt)));
}

const ALWAYS_MATTERS: readonly UncertaintyCause[] = ['textCut', 'notAList', 'looksCut', 'lowConfidence'];

/** Judges a label for one set of tolerances: score = min(1, sum of weight x factor). */
export function assess(reading: Findings, levels: ToleranceLevels): Assessment {
  const { isList, confidence, unmatchedTokens } = reading;
  const found = reading.foods
    .map((food) => matchOf(food, levels))
    .sort((a, b) => b.contribution - a.contribution || a.position - b.position);
  const verdict = verdictOf(found, isList);
  const matches = verdict === 'unknown' ? [] : found;
  const uncertaintyCauses = uncertaintyCausesOf(reading, verdict, matches);
  const certain = matches.filter((match) => match.certain);
  return {
    verdict,
    score: scoreOf(matches),
    confidence,
    uncertain: uncertaintyCauses.length > 0,
    uncertaintyCauses,
    banner:
      uncertaintyCauses.some((cause) => ALWAYS_MATTERS.includes(cause)) ||
      (verdict === 'suitable' && unmatchedTokens.length > 0) ||
      verdictOf(certain, isList) !== verdict,
    matches,
    gaps: verdict === 'suitable' ? reading.gaps : [],
    unmatchedTokens,
  };
}
