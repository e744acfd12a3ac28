import { dayOf, HOUR } from '../../diary/days';
import { LIKELY } from '../../meals/contents';
import type { Eaten } from '../exposures';
import { type FactorLink, MIN_EXPOSURES, type PatternSubject, type Suspect } from '../findings';
import { outcomesOnTimeline } from '../mealOutcomes';
import { forEachInSlices, type Sliced } from '../slices';
import { areKin, CONTENT_SUBJECTS, isFoodOf, subjectId } from '../subjects';
import type { ReadMeal, Timeline } from '../timeline';
import { type Candidate as AnyCandidate, listCandidates } from './candidates';
import { posteriorOf } from './posterior';

const STANDS_OUT = 0.6;
const WORTH_TESTING = 0.3;
/** Two things are inseparable when each was eaten within these hours of the other at this share of its meals. */
const TOGETHER = { hours: 1, share: 0.8 };
/** Of inseparable things, those stand out that have this probability by themselves. */
const LEAST_OF_SEVERAL = 0.25;
/** A food explains its group when it has this share of the group's probability. */
const EXPLAINS_GROUP = 0.75;

type Candidate = AnyCandidate & Eaten;

export interface Verdict {
  standsOut: boolean;
  inseparableFrom: PatternSubject[];
}

export interface Judgement {
  /** By subject id. What was eaten too seldom to be judged has none. */
  verdicts: Map<string, Verdict>;
  suspects: Suspect[];
  factors: FactorLink[];
}

/** The share of some meals that have one of the others close by. Both lists are oldest first. */
function shareNear(some: readonly ReadMeal[], others: readonly ReadMeal[]): number {
  const margin = TOGETHER.hours * HOUR;
  let next = 0;
  const near = some.filter(({ at }) => {
    while (next < others.length - 1 && others[next]!.at < at - margin) next += 1;
    return Math.abs(others[next]!.at - at) <= margin;
  });
  return near.length / some.length;
}

const holds = (dish: Candidate, { subject }: Candidate): boolean =>
  dish.subject.kind === 'meal' &&
  subject.kind !== 'meal' &&
  dish.helpings.some(({ serving }) => serving.contents.chances[subject.key] >= LIKELY);

/** Tells what stands out from what could be chance. */
export function* judge(timeline: Timeline): Sliced<Judgement> {
  const candidates = yield* listCandidates(timeline.meals);
  const { probabilityOf, factors } = yield* posteriorOf(timeline, candidates);
  // Whoever reacts to onion reacts to a fructan, and whoever reacts to all fructans reacts to onion.
  const withKin = (one: Candidate): Candidate[] => [
    one,
    ...candidates.filter(({ subject }) => areKin(one.subject, subject)),
  ];

  const followed = new Set((yield* outcomesOnTimeline(timeline)).map(({ meal }) => meal));
  const judged = new Map<Candidate, ReadMeal[]>();
  yield* forEachInSlices(
    candidates,
    (candidate) => {
      const meals = candidate.helpings
        .filter(({ chance }) => chance >= LIKELY)
        .map(({ place }) => timeline.meals[place]!);
      if (new Set(meals.filter((meal) => followed.has(meal)).map(dayOf)).size >= MIN_EXPOSURES)
        judged.set(candidate, meals);
    },
    CONTENT_SUBJECTS.length,
  );

  function verdictOf(one: Candidate, meals: readonly ReadMeal[]): Verdict {
    const own = withKin(one);
    if (probabilityOf(own) < LEAST_OF_SEVERAL) return { standsOut: false, inseparableFrom: [] };
    const companions = [...judged]
      .filter(
        ([other, theirs]) =>
          !own.includes(other) &&
          Math.min(shareNear(theirs, meals), shareNear(meals, theirs)) >= TOGETHER.share,
      )
      .map(([other]) => other);
    const standsOut = probabilityOf([...own, ...companions]) >= STANDS_OUT;
    const named = companions.filter((other) => standsOut && !holds(one, other) && !holds(other, one));
    return { standsOut, inseparableFrom: named.map(({ subject }) => subject) };
  }
  const verdicts = new Map<string, Verdict>();
  yield* forEachInSlices(
    [...judged],
    ([one, meals]) => verdicts.set(subjectId(one.subject), verdictOf(one, meals)),
    CONTENT_SUBJECTS.length,
  );

  const suspects = CONTENT_SUBJECTS.map((subject): Suspect => {
    const candidate = candidates.find((one) => one.subject === subject);
    const probability = candidate ? probabilityOf(withKin(candidate)) : 0;
    return {
      ...subject,
      probability,
      worthTesting: probability >= WORTH_TESTING && verdicts.has(subjectId(subject)),
    };
  });
  const rankOf = (suspect: Suspect): number => {
    const food = suspects.find(
      (one) =>
        isFoodOf(one, suspect) && one.worthTesting && one.probability >= EXPLAINS_GROUP * suspect.probability,
    );
    return food ? food.probability - Number.EPSILON : suspect.probability;
  };
  return { verdicts, suspects: [...suspects].sort((a, b) => rankOf(b) - rankOf(a)), factors };
}
