import { FODMAP_GROUPS } from '../fodmapGroups';
import { foodById, TRIGGERS } from '../foods/catalogue';
import { levelOffered } from '../foodTests/offer';
import type { TestOutcome } from '../foodTests/outcome';
import { groupTestedBy } from '../foodTests/testFoods';
import type { ToleranceLevel, ToleranceLevels } from '../scoring/tolerances';
import { changeTo, type ChosenTolerances, withChange } from '../tolerances/changes';
import { ALL_GROUPS, foodSubject, groupSubject, type ToleranceSubject } from '../tolerances/subjects';
import { challengeOf } from './checklist';
import type { Challenge, Plan } from './plan';

const FRUCTAN_CHALLENGES: readonly Challenge[] = ['wheat', 'onion', 'garlic', 'otherFructans'];
const STRICTEST_FIRST: readonly ToleranceLevel[] = ['avoid', 'unknown', 'limited', 'tolerates'];

const strictestOf = (levels: readonly ToleranceLevel[]): ToleranceLevel =>
  STRICTEST_FIRST.find((level) => levels.includes(level)) ?? 'unknown';

/** All six groups avoided. An exception that would let one of their foods through is set aside too. */
export function leavingOut(
  chosen: ChosenTolerances,
  at: number,
): Record<'strict' | 'setAside', ChosenTolerances> {
  const lenient = chosen.foodTolerances.filter(
    ({ foodId, level }) => level !== 'avoid' && foodById(foodId)?.groups.length,
  );
  return {
    strict: {
      tolerances: changeTo(ALL_GROUPS, 'avoid', at).tolerances,
      foodTolerances: chosen.foodTolerances.filter((row) => !lenient.includes(row)),
    },
    setAside: { tolerances: chosen.tolerances, foodTolerances: lenient },
  };
}

/** The tolerances from before the plan. What the user changed since it began stays. */
export function earlierTolerances({ setAside, startedAt }: Plan, chosen: ChosenTolerances): ChosenTolerances {
  const groups = [
    ...chosen.tolerances.filter(({ updatedAt }) => updatedAt !== startedAt),
    ...setAside.tolerances,
  ];
  const foods = [...setAside.foodTolerances, ...chosen.foodTolerances];
  return {
    tolerances: FODMAP_GROUPS.flatMap((group) => groups.find((row) => row.group === group) ?? []),
    foodTolerances: [...new Map(foods.map((row) => [row.foodId, row])).values()],
  };
}

/** The earlier tolerances, with every clear result applied. `outcomes` come newest first. */
export function ownDiet(
  plan: Plan,
  chosen: ChosenTolerances,
  outcomes: readonly TestOutcome[],
  at: number,
): ChosenTolerances {
  let diet = earlierTolerances(plan, chosen);
  const set = (subject: ToleranceSubject, level: ToleranceLevel): void => {
    diet = withChange(diet, changeTo(subject, level, at));
  };
  const byChallenge = new Map<Challenge | undefined, ToleranceLevel>();
  for (const { test, result } of [...outcomes].reverse()) {
    const level = levelOffered(result);
    if (!level) continue;
    const group = groupTestedBy(test.foodId);
    if (group) set(groupSubject(group), level);
    set(foodSubject(test.foodId), group ? 'unknown' : level);
    byChallenge.set(challengeOf(test.foodId), level);
  }
  // No one source speaks for shallot, rye or inulin, so the group takes all four results, and the strictest of them.
  const fructans = FRUCTAN_CHALLENGES.flatMap((challenge) => byChallenge.get(challenge) ?? []);
  if (fructans.length === FRUCTAN_CHALLENGES.length) set(groupSubject('fructans'), strictestOf(fructans));
  return diet;
}

/** The foods that leaving out took away, and that are now at this level. No one misses an additive. */
export const foodsAt = (level: ToleranceLevel, levels: ToleranceLevels): string[] =>
  TRIGGERS.filter(
    (food) => food.class !== 'doubtful' && food.kind !== 'sweetener' && food.kind !== 'additive',
  )
    .filter(
      ({ id, groups }) => (levels.foods[id] ?? strictestOf(groups.map((group) => levels[group]))) === level,
    )
    .map(({ id }) => id);
