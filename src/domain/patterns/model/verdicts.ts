import { dayOf, HOUR } from '../../diary/days';
import type { Moment } from '../../diary/entries';
import { LIKELY } from '../../foods/contents';
import type { Eaten } from '../exposures';
import { type Hours, MIN_EXPOSURES, type Pattern, type Suspect } from '../findings';
import type { Sliced } from '../slices';
import { CONTENT_SUBJECTS, isPartOf, subjectId } from '../subjects';
import type { ReadMeal } from '../timeline';
import { type Candidate, withKin } from './candidates';
import { hoursOf } from './loads';
import { VERDICT } from './parameters';
import type { Posterior } from './posterior';

export interface Verdict extends Pick<Pattern, 'standsOut' | 'inseparableFrom'> {
  /** The hours after a meal in which its reaction is at its height, and then all that it lasts. None for an unlikely trigger. */
  reactionHours: Hours[];
  /** The meals that it was judged on, oldest first. */
  meals: readonly ReadMeal[];
}

/** By subject id. What was eaten too seldom to be judged has none. */
export type Verdicts = Map<string, Verdict>;

/** Whether most of some meals have one of the others close by. Both lists are oldest first. */
function comeWith(some: readonly Moment[], others: readonly Moment[]): boolean {
  const within = VERDICT.together.hours * HOUR;
  let next = 0;
  let unrefuted = some.length;
  return some.every(({ at }) => {
    while (next < others.length - 1 && others[next]!.at < at - within) next += 1;
    if (Math.abs(others[next]!.at - at) > within) unrefuted -= 1;
    return unrefuted >= VERDICT.together.share * some.length;
  });
}

const holds = (dish: Eaten, { subject }: Eaten): boolean =>
  dish.subject.kind === 'meal' &&
  subject.kind !== 'meal' &&
  dish.helpings.some(({ serving }) => serving.contents.chances[subject.key] >= LIKELY);

/** `followed` has, at the place of each meal, that meal if anything was observed after it. */
export function* verdictsOf(
  candidates: readonly Candidate[],
  followed: readonly (ReadMeal | undefined)[],
  { probabilityOf, curveOf }: Posterior,
): Sliced<Verdicts> {
  const judged = candidates.flatMap((one) => {
    const meals = one.helpings.flatMap(({ place, chance }) => (chance >= LIKELY && followed[place]) || []);
    return new Set(meals.map(dayOf)).size >= MIN_EXPOSURES ? { one, meals } : [];
  });
  const verdicts: Verdicts = new Map();
  for (const { one, meals } of judged) {
    yield;
    const own = withKin(one.subject, candidates);
    const probability = probabilityOf(own);
    const companions = (probability >= VERDICT.leastOfSeveral ? judged : [])
      .filter((other) => !own.includes(other.one) && !holds(one, other.one))
      .filter((other) => comeWith(other.meals, meals) && comeWith(meals, other.meals))
      .map((other) => other.one);
    const standsOut = probabilityOf([...own, ...companions]) >= VERDICT.standsOut;
    const widths = probability >= VERDICT.worthTesting ? VERDICT.widthsShown : [];
    verdicts.set(subjectId(one.subject), {
      meals,
      standsOut,
      inseparableFrom: companions
        .filter((other) => standsOut && !holds(other, one))
        .map(({ subject }) => subject),
      reactionHours: widths
        .map((width) => hoursOf(curveOf(own)!, width))
        .map(({ from, to }) => ({ from: Math.floor(from), to: Math.ceil(to) })),
    });
  }
  return verdicts;
}

/** Every content and group, the likeliest trigger first. A content that explains its group comes before it. */
export function suspectsOf(
  candidates: readonly Candidate[],
  verdicts: Verdicts,
  { probabilityOf }: Posterior,
): Suspect[] {
  const suspects = CONTENT_SUBJECTS.map((subject): Suspect => {
    const isEaten = candidates.some((one) => one.subject === subject);
    const probability = isEaten ? probabilityOf(withKin(subject, candidates)) : 0;
    const judged = verdicts.has(subjectId(subject));
    return { ...subject, probability, judged, worthTesting: judged && probability >= VERDICT.worthTesting };
  });
  function rankOf(suspect: Suspect): number {
    const least = VERDICT.explainsGroup * suspect.probability;
    const parts = suspects.filter(
      (one) => isPartOf(one, suspect) && one.worthTesting && one.probability >= least,
    );
    return parts.length > 0
      ? Math.max(...parts.map(({ probability }) => probability)) - Number.EPSILON
      : suspect.probability;
  }
  return [...suspects].sort((a, b) => rankOf(b) - rankOf(a));
}
