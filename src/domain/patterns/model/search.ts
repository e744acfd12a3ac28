import type { Sliced } from '../slices';
import { areKin } from '../subjects';
import type { Candidate } from './candidates';
import { EFFORT } from './parameters';

/** Some triggers, as rising places among the candidates, and the place of the curve that they share. */
export interface Hypothesis {
  set: number[];
  curve: number;
}

/** Gives the log odds of a hypothesis against no trigger at all. */
type Score = (hypothesis: Hypothesis) => Sliced<number>;

type Scored = Hypothesis & { log: number };

/** Scores each hypothesis once. `ranked` gives those within a window of the best, the best first. */
function scoreboard(score: Score): {
  visit: (all: readonly Hypothesis[]) => Sliced<void>;
  ranked: (window?: number) => Scored[];
} {
  const seen = new Map<string, Scored>();
  return {
    *visit(all) {
      for (const { set, curve } of all) {
        const key = `${curve}:${set.join()}`;
        if (set.length > 0 && !seen.has(key))
          seen.set(key, { set, curve, log: yield* score({ set, curve }) });
      }
    },
    ranked: (window = Infinity) =>
      [...seen.values()]
        .sort((a, b) => b.log - a.log)
        .filter(({ log }, _, all) => log > Math.max(0, all[0]!.log) - window),
  };
}

/**
 * Calls `whole` on the hypotheses that matter. A best-first search by the `quick` score finds them: from the best so
 * far it tries adding and dropping each content, and each dish that one of the `starts` holds.
 */
export function* searchHypotheses(
  candidates: readonly Candidate[],
  starts: readonly Hypothesis[],
  effort: Record<'steps' | 'finalists' | 'alone', number>,
  scores: Record<'quick' | 'whole', Score>,
): Sliced<void> {
  const [quick, whole] = [scoreboard(scores.quick), scoreboard(scores.whole)];
  const isContent = (place: number): boolean => candidates[place]!.subject.kind !== 'meal';
  const places = [...candidates.keys()].filter(
    (place) => isContent(place) || starts.some(({ set }) => set.includes(place)),
  );
  // A content takes the place of its group, and the other way round.
  function toggled({ set, curve }: Hypothesis, place: number): Hypothesis {
    const others = set.filter((other) => !areKin(candidates[place]!.subject, candidates[other]!.subject));
    return { set: set.includes(place) ? others : [...others, place].sort((a, b) => a - b), curve };
  }

  yield* quick.visit(starts);
  const extended = new Set<Hypothesis>();
  while (extended.size < effort.steps) {
    const next = quick.ranked(EFFORT.window.toExtend).find((one) => !extended.has(one));
    if (!next) break;
    extended.add(next);
    yield* quick.visit(places.map((place) => toggled(next, place)));
  }

  // Until its recipes are learnt, a trigger seems to need company. So the best contents are also fitted alone, and
  // the winner is fitted without each of its members for as long as that is better.
  const alone = quick.ranked().filter(({ set }) => set.length === 1 && isContent(set[0]!));
  const bestAlone = alone.filter((one) => alone.find(({ set }) => set[0] === one.set[0]) === one);
  yield* whole.visit(quick.ranked(EFFORT.window.toFinish).slice(0, effort.finalists));
  yield* whole.visit(bestAlone.slice(0, effort.alone));
  for (let pruned: Hypothesis | undefined; pruned !== whole.ranked()[0];) {
    const winner = (pruned = whole.ranked()[0]!);
    yield* whole.visit(winner.set.map((place) => toggled(winner, place)));
  }
}
