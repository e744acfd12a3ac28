import { type Day, dayOf } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { gatherEvidence, type Tally, tallyOutcomes } from './evidence';
import { collectExposures, nameDishes } from './exposures';
import { type DiaryFindings, MIN_LOGGED_DAYS, type Pattern, POSSIBLE_LINK_LIFT } from './findings';
import { judge } from './judgement/judge';
import { outcomesOnTimeline } from './mealOutcomes';
import { forEachInSlices, runToEnd, type Sliced } from './slices';
import { buildTimeline, type Timeline } from './timeline';

/** One division of whole numbers, so that a lift of exactly 1.3 is not rounded to just below it. */
const liftOf = (after: Tally, totals: Tally): number =>
  (after.sum * totals.count) / (totals.sum * after.count);

const inDisplayOrder = (a: Pattern, b: Pattern): number =>
  Number(b.standsOut) - Number(a.standsOut) || b.lift - a.lift;

function* countLoggedDays({ meals, symptoms }: Timeline): Sliced<number> {
  const mealDays = new Set<Day>();
  let loggedDays = 0;
  yield* forEachInSlices(meals, (meal) => mealDays.add(dayOf(meal)));
  yield* forEachInSlices(symptoms, (rating) => {
    if (mealDays.delete(dayOf(rating))) loggedDays += 1;
  });
  return loggedDays;
}

/** `findPatterns` in short steps, for a caller that must keep the screen responsive. */
export function* findPatternsInSlices(entries: readonly DiaryEntry[]): Sliced<DiaryFindings> {
  const timeline = yield* buildTimeline(entries);
  const { meals, symptoms } = timeline;
  const loggedDays = yield* countLoggedDays(timeline);
  const outcomes = yield* outcomesOnTimeline(timeline);
  const totals: Tally = { count: symptoms.length, sum: symptoms.reduce((sum, { value }) => sum + value, 0) };
  const afterAll = tallyOutcomes(outcomes);
  const baseline = totals.sum / totals.count;
  const overview: DiaryFindings = {
    enoughData: loggedDays >= MIN_LOGGED_DAYS,
    loggedDays,
    baseline: totals.count > 0 ? baseline : null,
    allMealsLift: afterAll.count > 0 && totals.sum > 0 ? liftOf(afterAll, totals) : null,
    mealCounts: {
      total: meals.length,
      followedUp: outcomes.length,
      unknownGroups: meals.filter(({ groups }) => groups === null).length,
    },
    stressGoesWithSymptoms: false,
    tooFewGoodMoments: false,
    seldomEatenGroups: [],
    patterns: [],
  };
  if (!overview.enoughData || totals.sum === 0) return overview;

  const dishOf = yield* nameDishes(meals);
  const allExposures = yield* collectExposures(outcomes, dishOf);
  const judgement = yield* judge(outcomes, allExposures);
  const patterns: Pattern[] = [];
  for (const exposures of allExposures) {
    const after = tallyOutcomes(exposures.meals);
    const others = { count: afterAll.count - after.count, sum: afterAll.sum - after.sum };
    const lift = liftOf(after, totals);
    patterns.push({
      ...exposures.subject,
      exposures: after.count,
      meanAfter: after.sum / after.count,
      baseline,
      lift,
      possibleLink: lift >= POSSIBLE_LINK_LIFT,
      standsOut: judgement.standingOut.has(exposures.subject),
      inseparableFrom: judgement.inseparable.get(exposures.subject) ?? [],
      evidence: yield* gatherEvidence(exposures, others, dishOf),
    });
  }
  return {
    ...overview,
    stressGoesWithSymptoms: judgement.stressGoesWithSymptoms,
    tooFewGoodMoments: symptoms.filter(({ value }) => value < 5).length < symptoms.length / 10,
    seldomEatenGroups: FODMAP_GROUPS.filter(
      (group) => !patterns.some(({ kind, key }) => kind === 'group' && key === group),
    ),
    patterns: patterns.sort(inDisplayOrder),
  };
}

/** All that a diary shows about foods and symptoms. The entries may come in any order. */
export function findPatterns(entries: readonly DiaryEntry[]): DiaryFindings {
  return runToEnd(findPatternsInSlices(entries));
}
