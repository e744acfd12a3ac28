import { doubtIn } from '../exposures';
import type { Sliced } from '../slices';
import { areKin } from '../subjects';
import { type Candidate, isDish } from './candidates';
import type { Hypothesis } from './hypotheses';

/** Occam's window: a set that is this many nats behind the best no longer matters. */
const WINDOW = 6;
const MOST_STEPS = 10;
const MOST_CHALLENGERS = 2;
/** A challenger that costs its set this many nats is beyond help. */
const RULED_OUT = 9;

type Score = (set: number[]) => Hypothesis;

/** A food takes the place of its group, and the other way round. */
const withTrigger = (set: readonly number[], place: number, candidates: readonly Candidate[]): number[] =>
  [
    ...set.filter(
      (other) => other !== place && !areKin(candidates[place]!.subject, candidates[other]!.subject),
    ),
    place,
  ].sort((a, b) => a - b);

const without = (set: readonly number[], place: number): number[] => set.filter((other) => other !== place);

/**
 * A content that names often hide scores badly until its recipes are learnt, and the dishes that hold it take
 * the blame. So it is tried alone, beside the leading contents, and in the place of each.
 */
function challengersOf(
  leading: readonly number[],
  candidates: readonly Candidate[],
  visit: Score,
): Hypothesis[] {
  const contents = leading.filter((place) => !isDish(candidates[place]!));
  const company = [[], contents, ...contents.map((place) => without(contents, place))];
  return candidates
    .map((candidate, place) => ({
      place,
      doubt: candidate.subject?.key === 'fructans' ? 0 : doubtIn(candidate.helpings),
    }))
    .filter(({ doubt }) => doubt > 0)
    .sort((a, b) => b.doubt - a.doubt)
    .slice(0, MOST_CHALLENGERS)
    .flatMap(({ place }) =>
      company.flatMap((set) => {
        const challenger = visit(withTrigger(set, place, candidates));
        return challenger.logPosterior > visit(without(set, place)).logPosterior - RULED_OUT
          ? challenger
          : [];
      }),
    );
}

/** A best-first search for the sets that are worth the whole model: the empty one first, the best, and challengers. */
export function* searchSets(
  score: Score,
  candidates: readonly Candidate[],
  room: number,
): Sliced<Hypothesis[]> {
  const seen = new Map<string, Hypothesis>();
  function visit(set: number[]): Hypothesis {
    if (!seen.has(set.join())) seen.set(set.join(), score(set));
    return seen.get(set.join())!;
  }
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
      visit(next.set.includes(place) ? without(next.set, place) : withTrigger(next.set, place, candidates));
    yield;
  }
  const best = inWindow().slice(0, room);
  return [...new Set([none, ...best, ...challengersOf(best[0]!.set, candidates, visit)])];
}
