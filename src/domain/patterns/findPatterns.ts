import { type Day, dayOf } from '../diary/days';
import type { DiaryEntry, Moment } from '../diary/entries';
import { sum } from '../statistics';
import { checkInsPerDay, dishesWithUnknownOnion } from './diaryGaps';
import { gatherEvidence, meanOf, type Tally } from './evidence';
import { listEaten } from './exposures';
import {
  type DiaryFindings,
  JUDGED_DAYS,
  MIN_EXPOSURES,
  MIN_LOGGED_DAYS,
  type Pattern,
  POSSIBLE_LINK_LIFT,
} from './findings';
import { LEAST_LOOSE_FORM, outcomesOnTimeline, withFollowUps } from './mealOutcomes';
import { judgeDiary, type Judgement } from './model/judge';
import { risesAfter } from './rises';
import { forEachInSlices, runToEnd, type Sliced } from './slices';
import { type PatternSubject, subjectId } from './subjects';
import { buildTimeline, lastRatedDays, type Timeline } from './timeline';

/** Habits are told from this many rated days. */
const RECENT_DAYS = 14;

const inDisplayOrder = (a: Pattern, b: Pattern): number =>
  Number(b.standsOut) - Number(a.standsOut) || (b.lift ?? 0) - (a.lift ?? 0);

function* countLoggedDays({ meals, ratings, stools }: Timeline): Sliced<number> {
  const mealDays = new Set<Day>();
  let loggedDays = 0;
  yield* forEachInSlices(meals, (meal) => mealDays.add(dayOf(meal)));
  yield* forEachInSlices<Moment>([...ratings, ...stools], (entry) => {
    if (mealDays.delete(dayOf(entry))) loggedDays += 1;
  });
  return loggedDays;
}

/** Nothing stands out on the model's word alone: the diary must show a rise after its meals. */
function judgementOn(
  subject: PatternSubject,
  { verdicts, badMoments }: Judgement,
  judged: Timeline,
): Pick<Pattern, 'judged' | 'standsOut' | 'inseparableFrom' | 'reaction'> {
  const verdict = verdicts.get(subjectId(subject));
  const unseen = { judged: verdict !== undefined, standsOut: false, inseparableFrom: [], reaction: null };
  if (!verdict) return unseen;
  const { standsOut, inseparableFrom, reactionHours, meals } = verdict;
  for (const hours of reactionHours) {
    const rises = risesAfter(meals, hours, judged, badMoments);
    if (rises.length > 0) return { judged: true, standsOut, inseparableFrom, reaction: { hours, rises } };
  }
  return unseen;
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
  const { meals, ratings, stools } = timeline;
  const loggedDays = yield* countLoggedDays(timeline);
  const followedUp = yield* outcomesOnTimeline(yield* withFollowUps(timeline, later));
  const afterAll = { count: followedUp.length, sum: sum(followedUp.map(({ outcome }) => outcome)) };
  const recent = yield* lastRatedDays(timeline, JUDGED_DAYS);
  const allPoints = sum(ratings.map(({ total }) => total));
  // One division of whole numbers, so that a lift of exactly 1.3 is not rounded to just below it.
  const liftOf = (after: Tally): number | null =>
    after.count > 0 && allPoints > 0 ? (after.sum * ratings.length) / (allPoints * after.count) : null;
  const overview: DiaryFindings = {
    enoughData: loggedDays >= MIN_LOGGED_DAYS,
    loggedDays,
    hasSymptoms: allPoints > 0 || stools.some(({ form }) => form >= LEAST_LOOSE_FORM),
    baseline: ratings.length > 0 ? allPoints / ratings.length : null,
    allMealsLift: liftOf(afterAll),
    mealCounts: { total: meals.length, followedUp: followedUp.length },
    checkInsPerDay: checkInsPerDay(yield* lastRatedDays(recent, RECENT_DAYS)),
    tookSilenceForCalm: false,
    factors: [],
    suspects: [],
    unknownOnion: dishesWithUnknownOnion(recent),
    patterns: [],
  };
  if (!overview.enoughData || !overview.hasSymptoms) return overview;

  const judgement = yield* judgeDiary(recent);
  let next = 0;
  const outcomes = meals.map((meal) =>
    followedUp[next]?.meal === meal ? followedUp[next++]! : { meal, outcome: null },
  );
  const patterns: Pattern[] = [];
  for (const { subject, helpings: all } of yield* listEaten(meals)) {
    const counted = all.filter(({ place }) => outcomes[place]!.outcome !== null);
    const hasFigures = counted.length >= MIN_EXPOSURES;
    const judged = judgementOn(subject, judgement, recent);
    // What stands out by the stools or the first hour alone is shown with all its meals, and without figures.
    if (!hasFigures && !judged.standsOut) continue;
    const helpings = hasFigures ? counted : all;
    const { after, evidence } = yield* gatherEvidence({ subject, helpings }, outcomes, afterAll);
    const lift = hasFigures ? liftOf(after) : null;
    patterns.push({
      ...subject,
      ...judged,
      exposures: helpings.length,
      meanAfter: hasFigures ? meanOf(after).meanAfter : null,
      baseline: overview.baseline,
      lift,
      possibleLink: lift !== null && lift >= POSSIBLE_LINK_LIFT,
      evidence,
    });
  }
  const { factors, suspects, badMoments } = judgement;
  return {
    ...overview,
    factors,
    suspects,
    tookSilenceForCalm: badMoments !== null,
    patterns: patterns.sort(inDisplayOrder),
  };
}

/** All that a diary shows about foods and symptoms. The entries may come in any order. */
export function findPatterns(entries: readonly DiaryEntry[]): DiaryFindings {
  return runToEnd(findPatternsInSlices(entries));
}
