import { type Day, dayOf } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { gatherEvidence, type Tally, tallyOutcomes } from './evidence';
import { collectExposures, nameDishes } from './exposures';
import {
  type DiaryFindings,
  JUDGED_DAYS,
  MIN_LOGGED_DAYS,
  type Pattern,
  type PatternSubject,
  POSSIBLE_LINK_LIFT,
} from './findings';
import { judge } from './judgement/judge';
import { outcomesOnTimeline } from './mealOutcomes';
import { forEachInSlices, runToEnd, type Sliced } from './slices';
import { buildTimeline, lastDaysOf, type Timeline } from './timeline';

/** A good moment has a symptom total of at most this, and a diary needs this share of them. */
const GOOD_MOMENTS = { highestTotal: 4, leastShare: 0.1 };

const idOf = ({ kind, key }: PatternSubject): string => `${kind}:${key}`;

const lacksGoodMoments = ({ symptoms }: Timeline): boolean =>
  symptoms.filter(({ value }) => value <= GOOD_MOMENTS.highestTotal).length <
  GOOD_MOMENTS.leastShare * symptoms.length;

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
  const recent = yield* lastDaysOf(timeline, JUDGED_DAYS);
  const { subjects, stressGoesWithSymptoms } = yield* judge(recent, dishOf);
  const judgements = new Map(subjects.map((judgement) => [idOf(judgement.subject), judgement]));
  const shown = new Set(allExposures.map(({ subject }) => idOf(subject)));

  const patterns: Pattern[] = [];
  for (const exposures of allExposures) {
    const after = tallyOutcomes(exposures.meals);
    const others = { count: afterAll.count - after.count, sum: afterAll.sum - after.sum };
    const lift = liftOf(after, totals);
    const judgement = judgements.get(idOf(exposures.subject));
    patterns.push({
      ...exposures.subject,
      exposures: after.count,
      meanAfter: after.sum / after.count,
      baseline,
      lift,
      possibleLink: lift >= POSSIBLE_LINK_LIFT,
      standsOut: judgement?.standsOut ?? false,
      inseparableFrom: judgement?.companions.filter((other) => shown.has(idOf(other))) ?? [],
      evidence: yield* gatherEvidence(exposures, others, dishOf),
    });
  }
  return {
    ...overview,
    stressGoesWithSymptoms,
    tooFewGoodMoments: lacksGoodMoments(recent) && !patterns.some(({ standsOut }) => standsOut),
    seldomEatenGroups: FODMAP_GROUPS.filter((key) => !shown.has(idOf({ kind: 'group', key }))),
    patterns: patterns.sort(inDisplayOrder),
  };
}

/** All that a diary shows about foods and symptoms. The entries may come in any order. */
export function findPatterns(entries: readonly DiaryEntry[]): DiaryFindings {
  return runToEnd(findPatternsInSlices(entries));
}
