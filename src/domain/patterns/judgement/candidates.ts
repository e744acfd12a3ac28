import { type Eaten, type Helping, listEaten } from '../exposures';
import { MIN_EXPOSURES, type PatternSubject } from '../findings';
import type { Sliced } from '../slices';
import { CONTENT_SUBJECTS } from '../subjects';
import type { ReadMeal } from '../timeline';
import type { Baseline } from './baseline';
import { DELAYS } from './loads';
import { highestFirst } from './vectors';

/** Something that might be a trigger. */
export interface Candidate {
  /** Null for the food of a food test. */
  subject: PatternSubject | null;
  helpings: Helping[];
  /** Its share of the prior odds of a trigger. */
  share: number;
}

/** A smaller chance would cost time and change nothing. */
const LEAST_CHANCE = 0.04;
const CONTENT_SHARE = 1 / CONTENT_SUBJECTS.length;
/** Onion and garlic are the triggers that patients report most. */
const ONION_SHARE = 2 * CONTENT_SHARE;
const DISHES_SHARE = 0.6 * CONTENT_SHARE;
const MOST_DISHES = 5;

export const isDish = ({ subject }: Pick<Candidate, 'subject'>): boolean => subject?.kind === 'meal';

/** The dishes divide one share, so that a longer menu gives no more false alarms. */
export function* listCandidates(meals: readonly ReadMeal[]): Sliced<(Candidate & Eaten)[]> {
  const eaten = (yield* listEaten(meals, LEAST_CHANCE)).filter(
    (one) => one.helpings.length >= (isDish(one) ? MIN_EXPOSURES : 1),
  );
  const dishShare = DISHES_SHARE / Math.max(CONTENT_SUBJECTS.length, eaten.filter(isDish).length);
  return eaten.map((one) => ({
    ...one,
    share: isDish(one) ? dishShare : one.subject.key === 'onion-garlic' ? ONION_SHARE : CONTENT_SHARE,
  }));
}

/** Every content, and the dishes with which the ratings lean highest. The delays are ranked in that way too. */
export function shortlist(all: readonly Candidate[], baselines: Baseline[]): [Candidate[], delays: number[]] {
  const leans = all.map(({ helpings }) =>
    DELAYS.map((_, delay) => Math.max(...baselines.map(({ leanAfter }) => leanAfter[delay]!(helpings)))),
  );
  const ranked = highestFirst(leans.map((byDelay) => Math.max(...byDelay))).map((place) => all[place]!);
  const candidates = [...all.filter((one) => !isDish(one)), ...ranked.filter(isDish).slice(0, MOST_DISHES)];
  return [
    candidates,
    highestFirst(DELAYS.map((_, delay) => Math.max(0, ...leans.map((one) => one[delay]!)))),
  ];
}
