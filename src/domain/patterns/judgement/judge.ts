import { dayOf, HOUR } from '../../diary/days';
import type { Moment } from '../../diary/entries';
import { LIKELY } from '../../foods/contents';
import type { Eaten } from '../exposures';
import { type DiaryFindings, MIN_EXPOSURES, type Pattern, type Suspect } from '../findings';
import { outcomesOnTimeline } from '../mealOutcomes';
import { type Sliced } from '../slices';
import { areKin, CONTENT_SUBJECTS, isFoodOf, subjectId } from '../subjects';
import type { Timeline } from '../timeline';
import { listCandidates } from './candidates';
import { posteriorOf } from './posterior';

const STANDS_OUT = 0.5;
const WORTH_TESTING = 0.2;
/** Two things are inseparable when each was eaten within this time of the other at this share of its meals. */
const TOGETHER = { within: HOUR, share: 0.8 };
/** Of inseparable things, those stand out that have this probability by themselves. */
const LEAST_OF_SEVERAL = 0.25;
/** A food explains its group when it has this share of the group's probability. */
const EXPLAINS_GROUP = 0.75;

export interface Judgement extends Pick<DiaryFindings, 'suspects' | 'factors'> {
  /** By subject id. What was eaten too seldom to be judged has none. */
  verdicts: Map<string, Pick<Pattern, 'standsOut' | 'inseparableFrom'>>;
}

/** Whether most of some meals have one of the others close by. Both lists are oldest first. */
function comeWith(some: readonly Moment[], others: readonly Moment[]): boolean {
  let next = 0;
  let unrefuted = some.length;
  return some.every(({ at }) => {
    while (next < others.length - 1 && others[next]!.at < at - TOGETHER.within) next += 1;
    if (Math.abs(others[next]!.at - at) > TOGETHER.within) unrefuted -= 1;
    return unrefuted >= TOGETHER.share * some.length;
  });
}

const holds = (dish: Eaten, { subject }: Eaten): boolean =>
  dish.subject.kind === 'meal' &&
  subject.kind !== 'meal' &&
  dish.helpings.some(({ serving }) => serving.contents.chances[subject.key] >= LIKELY);

function rankOf(suspect: Suspect, all: readonly Suspect[]): number {
  const least = EXPLAINS_GROUP * suspect.probability;
  const food = all.find((one) => isFoodOf(one, suspect) && one.worthTesting && one.probability >= least);
  return food ? food.probability - Number.EPSILON : suspect.probability;
}

/** The scale cuts good moments off at zero, which the model takes for little noise. So zeros lower the prior. */
function cautionForZeros({ ratings }: Timeline): number {
  const aboveZero = ratings.filter(({ total }) => total > 0).length / ratings.length;
  return Math.max(0.1, Math.min(1, aboveZero / 0.9) ** 3);
}

/** Tells what stands out from what could be chance. */
export function* judge(timeline: Timeline): Sliced<Judgement> {
  const caution = cautionForZeros(timeline);
  const listed = yield* listCandidates(timeline.meals);
  const candidates = listed.map((one) => ({ ...one, share: caution * one.share }));
  const { probabilityOf, factors } = yield* posteriorOf(timeline, candidates);
  // Whoever reacts to onion reacts to a fructan, and whoever reacts to all fructans reacts to onion.
  const withKin = (subject: Eaten['subject']): typeof candidates =>
    candidates.filter((one) => one.subject === subject || areKin(one.subject, subject));

  const followed = new Set((yield* outcomesOnTimeline(timeline)).map(({ meal }) => meal));
  const judged = candidates.flatMap((one) => {
    const likely = one.helpings.filter(({ chance }) => chance >= LIKELY);
    const meals = likely.map(({ place }) => timeline.meals[place]!).filter((meal) => followed.has(meal));
    return new Set(meals.map(dayOf)).size >= MIN_EXPOSURES ? { one, meals } : [];
  });
  const verdicts: Judgement['verdicts'] = new Map();
  for (const { one, meals } of judged) {
    const own = withKin(one.subject);
    const isInQuestion = probabilityOf(own) >= LEAST_OF_SEVERAL;
    const companions = (
      isInQuestion ? judged.filter((other) => !own.includes(other.one) && !holds(one, other.one)) : []
    )
      .filter((other) => comeWith(other.meals, meals) && comeWith(meals, other.meals))
      .map((other) => other.one);
    const standsOut = probabilityOf([...own, ...companions]) >= STANDS_OUT;
    const named = companions.filter((other) => standsOut && !holds(other, one));
    verdicts.set(subjectId(one.subject), { standsOut, inseparableFrom: named.map(({ subject }) => subject) });
    yield;
  }

  const suspects = CONTENT_SUBJECTS.map((subject): Suspect => {
    const isEaten = candidates.some((one) => one.subject === subject);
    const probability = isEaten ? probabilityOf(withKin(subject)) : 0;
    const worthTesting = probability >= WORTH_TESTING && verdicts.has(subjectId(subject));
    return { ...subject, probability, worthTesting };
  });
  const ranked = [...suspects].sort((a, b) => rankOf(b, suspects) - rankOf(a, suspects));
  return { verdicts, suspects: ranked, factors };
}
