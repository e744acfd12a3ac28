import { sum } from '../../statistics';
import type { FactorLink } from '../findings';
import { mapInSlices, type Sliced } from '../slices';
import type { Timeline } from '../timeline';
import { baselineOf } from './baseline';
import { type Candidate, shortlist } from './candidates';
import {
  type Hypothesis,
  hypothesisOf,
  likeliestFirst,
  logEvidenceOfWay,
  type Table,
  tableOf,
} from './hypotheses';
import { DELAYS } from './loads';
import { type RobustFit, robustFit } from './robustFit';
import { searchSets } from './search';
import { type Way, waysOf } from './series';
import { logSumExp } from './vectors';

/** How many sets get the whole model. In a long diary each costs more, and fewer are in doubt. */
const FINALISTS = { most: 12, least: 3, observations: 2000 };

interface Explanation {
  triggers: Candidate[];
  probability: number;
  factors: FactorLink[];
}

/** The explanations that are left of one way of reacting, the likeliest first. */
function* explain(
  { series, odds }: Way,
  { meals }: Timeline,
  everyCandidate: readonly Candidate[],
): Sliced<Explanation[]> {
  const baselines = yield* mapInSlices(series, (one) => baselineOf(one, meals));
  const candidates = shortlist(everyCandidate, baselines);
  const tables: Table[][] = [];
  for (const delay of DELAYS.keys())
    tables.push(yield* mapInSlices(baselines, (baseline) => tableOf(baseline, delay, candidates)));
  const room = Math.min(
    FINALISTS.most,
    Math.max(FINALISTS.least, FINALISTS.observations / series[0]!.times.length),
  );
  const finalists = yield* searchSets((set) => hypothesisOf(set, candidates, tables, odds), candidates, room);

  const fits: RobustFit[][] = [];
  for (const { set, delay } of finalists) {
    const triggers = set.map((place) => candidates[place]!.helpings);
    fits.push(yield* mapInSlices(baselines, (baseline) => robustFit(baseline, delay, triggers)));
  }
  const [ofNone] = fits.map((ofSet) => ofSet.map(({ logEvidence }) => logEvidence));
  // The whole model corrects each set's quick evidence by what it finds at the likeliest delay.
  const corrected = finalists.map((hypothesis, place): Hypothesis & { factors: FactorLink[] } => ({
    ...hypothesis,
    logPosterior:
      hypothesis.logPosterior -
      hypothesis.logAtDelay +
      logEvidenceOfWay(
        fits[place]!.map(({ logEvidence }) => logEvidence),
        ofNone!,
      ),
    factors: fits[place]!.flatMap(({ factors }) => factors),
  }));
  const total = logSumExp(corrected.map(({ logPosterior }) => logPosterior));
  return corrected.sort(likeliestFirst).map(({ set, factors, logPosterior }) => ({
    triggers: set.map((place) => candidates[place]!),
    probability: Math.exp(logPosterior - total),
    factors,
  }));
}

export interface Posterior {
  /** That at least one of these is a trigger, in either way. */
  probabilityOf(candidates: readonly Candidate[]): number;
  factors: FactorLink[];
}

/** Bayesian model averaging over sets of triggers. The model is stated in docs/patterns.md. */
export function* posteriorOf(timeline: Timeline, candidates: readonly Candidate[]): Sliced<Posterior> {
  const ways: Explanation[][] = [];
  for (const way of waysOf(timeline)) {
    yield;
    ways.push(yield* explain(way, timeline, candidates));
  }
  const links = ways.flatMap(([likeliest]) => likeliest!.factors);
  const probabilityIn = (way: readonly Explanation[], wanted: readonly Candidate[]): number =>
    sum(
      way
        .filter(({ triggers }) => triggers.some((one) => wanted.includes(one)))
        .map(({ probability }) => probability),
    );
  return {
    probabilityOf: (wanted) =>
      Math.min(1, 1 - ways.reduce((neither, way) => neither * (1 - probabilityIn(way, wanted)), 1)),
    factors: links.filter((link) => links.find(({ factor }) => factor === link.factor) === link),
  };
}
