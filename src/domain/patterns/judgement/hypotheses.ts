import { sum } from '../../statistics';
import type { Baseline } from './baseline';
import type { Candidate } from './candidates';
import { loadOf } from './loads';
import { noiseFilter } from './noise';
import { including, logEvidence, narrowed, regress, type Regression } from './regression';
import { logSumExp } from './vectors';

/** Someone with one trigger is likelier to have another: a beta-binomial prior on their number. */
const ODDS_OF_ANOTHER = 0.6;

/** One series at one delay, under normal noise and the guessed recipes. Any candidate can be included at little cost. */
export interface Table {
  regression: Regression;
  logEvidenceOfNone: number;
}

/** A set of triggers, as rising places among the candidates. */
export interface Hypothesis {
  set: number[];
  /** The place of its likeliest delay, and the log evidence at that delay. */
  delay: number;
  logAtDelay: number;
  logPosterior: number;
}

const quickEvidence = (regression: Regression, set: readonly number[]): number =>
  logEvidence(including(narrowed(regression, set)));

export function tableOf(
  { series, spells, delays }: Baseline,
  delay: number,
  candidates: readonly Candidate[],
): Table {
  const { lags, anyMeal } = delays[delay]!;
  const loads = candidates.map(({ helpings }) => ({
    values: loadOf(helpings, lags),
    prior: series.reaction,
  }));
  const terms = [...loads, ...series.background, anyMeal];
  const regression = including(
    regress(series, terms, noiseFilter(series.times, spells), series.usualNoise),
    loads.length,
  );
  return { regression, logEvidenceOfNone: quickEvidence(regression, []) };
}

/** A reaction shows in all of a way's series or, as likely, in just one. */
export function logEvidenceOfWay(withSet: readonly number[], without: readonly number[]): number {
  const gains = withSet.map((log, place) => log - without[place]!);
  return sum(without) + logSumExp([sum(gains), logSumExp(gains) - Math.log(gains.length)]) - Math.LN2;
}

/** `tables` holds a way's series for each delay, and `odds` are that way's. */
export function hypothesisOf(
  set: number[],
  candidates: readonly Candidate[],
  tables: readonly Table[][],
  odds: number,
): Hypothesis {
  const byDelay = tables.map((ofDelay) =>
    logEvidenceOfWay(
      ofDelay.map(({ regression }) => quickEvidence(regression, set)),
      ofDelay.map(({ logEvidenceOfNone }) => logEvidenceOfNone),
    ),
  );
  // The food of a test has its odds whatever else is a trigger.
  const triggers = set.filter((place) => candidates[place]!.subject !== null).length;
  let logPrior = sum(set.map((place) => Math.log(candidates[place]!.share * odds)));
  for (let count = 2; count <= triggers; count += 1) logPrior += Math.log((count * ODDS_OF_ANOTHER) / odds);
  const logAtDelay = Math.max(...byDelay);
  return { set, delay: byDelay.indexOf(logAtDelay), logAtDelay, logPosterior: logPrior + logSumExp(byDelay) };
}

export const likeliestFirst = (a: Hypothesis, b: Hypothesis): number => b.logPosterior - a.logPosterior;
