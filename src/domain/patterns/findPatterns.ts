import { type Day, dayOf } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { sum } from '../statistics';
import { checkInsPerDay, dishesWithUnknownOnion, lacksGoodMoments } from './diaryGaps';
import { gatherEvidence, type Tally, tallyOf } from './evidence';
import { listEaten } from './exposures';
import {
  type DiaryFindings,
  JUDGED_DAYS,
  MIN_EXPOSURES,
  MIN_LOGGED_DAYS,
  type Pattern,
  POSSIBLE_LINK_LIFT,
} from './findings';
import { judge } from './judgement/judge';
import { outcomesOnTimeline, withFollowUps } from './mealOutcomes';
import { forEachInSlices, runToEnd, type Sliced } from './slices';
import { subjectId } from './subjects';
import { buildTimeline, lastRatedDays, type Timeline } from './timeline';

/** Habits are told from this many rated days. */
const RECENT_DAYS = 14;

const inDisplayOrder = (a: Pattern, b: Pattern): number =>
  Number(b.standsOut) - Number(a.standsOut) || b.lift - a.lift;

function* countLoggedDays({ meals, ratings }: Timeline): Sliced<number> {
  const mealDays = new Set<Day>();
  let loggedDays = 0;
  yield* forEachInSlices(meals, (meal) => mealDays.add(dayOf(meal)));
  yield* forEachInSlices(ratings, (rating) => {
    if (mealDays.delete(dayOf(rating))) loggedDays += 1;
  });
  return loggedDays;
}

/**
 * `findPatterns` in short steps, for a caller that must keep the screen responsive. For a part of a diary, `later`
 * is what follows it. That gives the last meals their outcome, and counts for nothing else.
 */
export function* findPatternsInSlices(
  entries: readonly DiaryEntry[],
  later: readonly DiaryEntry[] = [],
): Sliced<DiaryFindings> {
  const timeline = yield* buildTimeline(entries);
  const { meals, ratings } = timeline;
  const loggedDays = yield* countLoggedDays(timeline);
  const outcomes = yield* outcomesOnTimeline(yield* withFollowUps(timeline, later));
  const afterAll = tallyOf(outcomes);
  yield;
  const recent = yield* lastRatedDays(timeline, JUDGED_DAYS);
  const allPoints = sum(ratings.map(({ total }) => total));
  const baseline = allPoints / ratings.length;
  // One division of whole numbers, so that a lift of exactly 1.3 is not rounded to just below it.
  const liftOf = (after: Tally): number => (after.sum * ratings.length) / (allPoints * after.count);
  const overview: DiaryFindings = {
    enoughData: loggedDays >= MIN_LOGGED_DAYS,
    loggedDays,
    baseline: ratings.length > 0 ? baseline : null,
    allMealsLift: afterAll.count > 0 && allPoints > 0 ? liftOf(afterAll) : null,
    mealCounts: { total: meals.length, followedUp: outcomes.length },
    checkInsPerDay: checkInsPerDay(yield* lastRatedDays(recent, RECENT_DAYS)),
    factors: [],
    suspects: [],
    unknownOnion: dishesWithUnknownOnion(recent),
    tooFewGoodMoments: false,
    seldomEatenGroups: [],
    patterns: [],
  };
  if (!overview.enoughData || allPoints === 0) return overview;

  const { verdicts, suspects, factors } = yield* judge(recent);
  const patterns: Pattern[] = [];
  for (const eaten of yield* listEaten(outcomes.map(({ meal }) => meal))) {
    if (eaten.helpings.length < MIN_EXPOSURES) continue;
    const { after, evidence } = yield* gatherEvidence(eaten, outcomes, afterAll);
    const verdict = verdicts.get(subjectId(eaten.subject));
    const lift = liftOf(after);
    patterns.push({
      ...eaten.subject,
      exposures: after.count,
      meanAfter: after.sum / after.count,
      baseline,
      lift,
      possibleLink: lift >= POSSIBLE_LINK_LIFT,
      judged: verdict !== undefined,
      standsOut: verdict?.standsOut ?? false,
      inseparableFrom: verdict?.inseparableFrom ?? [],
      evidence,
    });
  }
  return {
    ...overview,
    factors,
    suspects,
    tooFewGoodMoments: lacksGoodMoments(recent) && !patterns.some(({ standsOut }) => standsOut),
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
