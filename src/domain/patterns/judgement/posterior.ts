import { sum } from '../../statistics';
import type { FactorLink } from '../findings';
import { mapInSlices, type Sliced } from '../slices';
import type { Timeline } from '../timeline';
import { type Baseline, baselineOf } from './baseline';
import { type Candidate, shortlist } from './candidates';
import { correctedLog, designOf, hypothesisOf, type Table, tableOf } from './hypotheses';
import { type RobustFit, robustFit } from './robustFit';
import { searchSets } from './search';
import { type Way, waysOf } from './series';
import { logSumExp } from './vectors';

/** In a long diary every step costs more, and less is in doubt. */
const LONG_DIARY_CHECK_INS = 160;
const EFFORT = {
  short: { delays: Infinity, finalists: 12, rounds: 2 },
  long: { delays: 2, finalists: 3, rounds: 1 },
};

interface Explanation {
  triggers: Candidate[];
  probability: number;
  factors: FactorLink[];
}

/** The explanations that are left of one way of reacting, the likeliest first. */
function* explain(way: Way, { meals }: Timeline, all: readonly Candidate[]): Sliced<Explanation[]> {
  const effort = way.series[0]!.times.length > LONG_DIARY_CHECK_INS ? EFFORT.long : EFFORT.short;
  const baselines: Baseline[] = [];
  for (const series of way.series) baselines.push(yield* baselineOf(series, meals));
  const [candidates, delays] = shortlist(all, baselines);
  const tables: Table[][] = [];
  for (const delay of delays.slice(0, effort.delays)) {
    const designs = yield* mapInSlices(baselines, (one) => designOf(one, delay, candidates));
    tables.push(yield* mapInSlices(designs, tableOf));
  }
  const finalists = yield* searchSets(candidates, effort.finalists, (set) =>
    hypothesisOf(set, candidates, tables, way.odds),
  );

  const fits: RobustFit[][] = [];
  for (const { set, tables } of finalists)
    fits.push(yield* mapInSlices(tables, (table) => robustFit(table, set, effort.rounds)));
  const logs = finalists.map((hypothesis, place) => correctedLog(hypothesis, fits[place]!, fits[0]!));
  return logs
    .map((log, place) => ({
      triggers: finalists[place]!.set.map((member) => candidates[member]!),
      probability: Math.exp(log - logSumExp(logs)),
      factors: fits[place]!.flatMap(({ factors }) => factors),
    }))
    .sort((a, b) => b.probability - a.probability);
}

export interface Posterior {
  /** That at least one of these is a trigger, in either way. */
  probabilityOf(candidates: readonly Candidate[]): number;
  factors: FactorLink[];
}

/** Bayesian model averaging over sets of triggers. The model is stated in docs/patterns.md. */
export function* posteriorOf(timeline: Timeline, candidates: readonly Candidate[]): Sliced<Posterior> {
  const ways: Explanation[][] = [];
  for (const way of yield* waysOf(timeline)) ways.push(yield* explain(way, timeline, candidates));
  const links = ways.flatMap(([likeliest]) => likeliest!.factors);
  const chanceOfNone = (way: readonly Explanation[], wanted: readonly Candidate[]): number =>
    sum(
      way.map(({ triggers, probability }) =>
        triggers.some((one) => wanted.includes(one)) ? 0 : probability,
      ),
    );
  return {
    probabilityOf: (wanted) =>
      Math.max(0, 1 - ways.reduce((both, way) => both * chanceOfNone(way, wanted), 1)),
    factors: links.filter((link) => links.find(({ factor }) => factor === link.factor) === link),
  };
}
