import { TRACE_WEIGHT } from '../foods/catalogue';
import { MAY_HIDE_ONION, ONION_AND_GARLIC } from '../foods/families';
import { CONFIDENT_FROM, GAP_KINDS, type Findings, type FoundFood, type Gap } from '../labels/labelReading';
import {
  CAUTION_FROM,
  UNSUITABLE_FROM,
  type Assessment,
  type TriggerMatch,
  type UncertaintyCause,
  type Verdict,
} from './assessment';
import { countFamiliesOnce } from './families';
import { withStacking } from './stacking';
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

/** The group that the user tolerates least, and the level that gives the food its factor. */
function toleranceFor(
  { foodId, groups }: FoundFood,
  levels: ToleranceLevels,
): Deciding & Pick<TriggerMatch, 'group'> {
  if (groups.length === 0)
    return { group: null, level: levels.foods[foodId] ?? 'unknown', decidedBy: { foodId } };
  const { group } = strictest(groups.map((each) => ({ group: each, level: levels[each] })));
  const own = ownTolerance(foodId, levels) ?? { level: levels[group], decidedBy: { group } };
  const { level, decidedBy } = MAY_HIDE_ONION.includes(foodId)
    ? strictest([own, ...ONION_AND_GARLIC.map((id) => ownTolerance(id, levels) ?? own)])
    : own;
  return { group, level, decidedBy };
}

function matchOf(food: FoundFood, levels: ToleranceLevels): TriggerMatch {
  const { foodId, amount } = food;
  const { group, level, decidedBy } = toleranceFor(food, levels);
  const rule = group ? `${foodId}:${group}` : foodId;
  return {
    ruleId: amount === 'usual' ? rule : `${rule}:${amount}`,
    group,
    level,
    decidedBy,
    certain: food.doubt === null,
    contribution: (food.weight * FACTOR[level]) / FULL_SCORE,
    ...food,
  };
}

const matchesOf = (foods: readonly FoundFood[], levels: ToleranceLevels): TriggerMatch[] =>
  countFamiliesOnce(foods, (food) => FACTOR[toleranceFor(food, levels).level]).map((food) =>
    matchOf(food, levels),
  );

/** The trigger foods, and the free foods that the user limits or avoids or that a serving has too much of. */
function scoredFoods(
  { foods, freeFoods = [], limitedFoods }: Findings,
  levels: ToleranceLevels,
): readonly FoundFood[] {
  const isRestricted = ({ foodId }: FoundFood): boolean =>
    (levels.foods[foodId] === 'limited' || levels.foods[foodId] === 'avoid') &&
    !foods.some((food) => food.foodId === foodId);
  const restricted = freeFoods.filter(isRestricted);
  if (!limitedFoods) return foods.concat(restricted);
  const limited = limitedFoods.filter((food) => !isRestricted(food));
  return withStacking(foods, limited, (food) => FACTOR[toleranceFor(food, levels).level]).concat(restricted);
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

/** What a doubtful food weighs if the doubt comes true: as onion does, or as a food that counts by its amount. */
const WORST_WEIGHT = { hidesOnion: 100, main: 80, usual: 60 };

function atWorst(food: FoundFood): FoundFood {
  const { foodId, doubt, weight, amount } = food;
  if (doubt !== 'doubtfulFood') return food;
  if (MAY_HIDE_ONION.includes(foodId)) return { ...food, weight: WORST_WEIGHT.hidesOnion };
  if (weight <= TRACE_WEIGHT || (amount !== 'main' && amount !== 'usual')) return food;
  return { ...food, weight: Math.max(weight, WORST_WEIGHT[amount]) };
}

/** A large portion of broccoli is nothing to someone who tolerates its group. */
const mayMatter = ({ groups }: Gap, levels: ToleranceLevels): boolean =>
  !groups || groups.some((group) => levels[group] !== 'tolerates');

/** Judges a label for one set of tolerances: score = min(1, sum of weight x factor). */
export function assess(reading: Findings, levels: ToleranceLevels): Assessment {
  const { isList, confidence, unmatchedTokens } = reading;
  const foods = scoredFoods(reading, levels);
  const found = matchesOf(foods, levels).sort(
    (a, b) => b.contribution - a.contribution || a.position - b.position,
  );
  const verdict = verdictOf(found, isList);
  const matches = verdict === 'unknown' ? [] : found;
  const gaps = verdict === 'suitable' ? reading.gaps : [];
  const uncertaintyCauses = uncertaintyCausesOf(reading, verdict, matches);

  const certain = foods.filter(({ doubt }) => doubt === null);
  const wouldDiffer = (instead: readonly FoundFood[]): boolean =>
    certain.length < foods.length && verdictOf(matchesOf(instead, levels), isList) !== verdict;
  const banner =
    uncertaintyCauses.some((cause) => ALWAYS_MATTERS.includes(cause)) ||
    (verdict === 'suitable' && unmatchedTokens.length > 0) ||
    wouldDiffer(certain);
  return {
    verdict,
    score: scoreOf(matches),
    confidence,
    uncertain: uncertaintyCauses.length > 0,
    uncertaintyCauses,
    tag:
      banner ||
      gaps.some((gap) => mayMatter(gap, levels)) ||
      (verdict !== 'unsuitable' && wouldDiffer(foods.map(atWorst))),
    banner,
    matches,
    gaps,
    unmatchedTokens,
  };
}
