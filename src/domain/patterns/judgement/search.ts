import { doubtIn } from '../exposures';
import type { Sliced } from '../slices';
import { areKin } from '../subjects';
import { type Candidate, isDish } from './candidates';
import type { Hypothesis } from './hypotheses';
import { highestFirst } from './vectors';

/** Occam's window: a set that is this many nats behind the best no longer matters. */
const WINDOW = 6;
const MOST_STEPS = 10;
const MOST_CHALLENGERS = 2;
/** A challenger that costs its set this many nats is beyond help. */
const RULED_OUT = 9;

/** A best-first search for the sets that are worth the whole model. The empty one comes first. */
export function* searchSets(
  candidates: readonly Candidate[],
  room: number,
  score: (set: number[]) => Hypothesis,
): Sliced<Hypothesis[]> {
  const seen = new Map<string, Hypothesis>();
  function visit(set: number[]): Hypothesis {
    if (!seen.has(set.join())) seen.set(set.join(), score(set));
    return seen.get(set.join())!;
  }
  const without = (set: number[], place: number): number[] => set.filter((other) => other !== place);
  // A food takes the place of its group, and the other way round.
  const withTrigger = (set: number[], place: number): number[] =>
    [...without(set, place), place]
      .filter((other) => !areKin(candidates[place]!.subject, candidates[other]!.subject))
      .sort((a, b) => a - b);
  const inWindow = (): Hypothesis[] =>
    [...seen.values()]
      .sort((a, b) => b.logPosterior - a.logPosterior)
      .filter(({ logPosterior }, _, [best]) => logPosterior > best!.logPosterior - WINDOW);

  const none = visit([]);
  const widened = new Set<Hypothesis>();
  while (widened.size < MOST_STEPS) {
    const next = inWindow().find((one) => !widened.has(one));
    if (!next) break;
    widened.add(next);
    for (const place of candidates.keys())
      visit((next.set.includes(place) ? without : withTrigger)(next.set, place));
    yield;
  }
  const finalists = inWindow().slice(0, room);

  // A content that names often hide scores badly until its recipes are learnt, and the dishes that hold it take
  // the blame. So it challenges: alone, beside the leading contents, and in the place of each.
  const leading = finalists[0]!.set.filter((place) => !isDish(candidates[place]!));
  const doubts = candidates.map((one) => (one.subject?.key === 'fructans' ? 0 : doubtIn(one.helpings)));
  for (const place of highestFirst(doubts).slice(0, MOST_CHALLENGERS)) {
    for (const set of [[], leading, ...leading.map((other) => without(leading, other))]) {
      const challenger = visit(withTrigger(set, place));
      const setback = visit(without(set, place)).logPosterior - challenger.logPosterior;
      if (doubts[place]! > 0 && setback < RULED_OUT) finalists.push(challenger);
    }
  }
  return [...new Set([none, ...finalists])];
}
