import { sum } from '../../statistics';
import type { Baseline } from './baseline';
import type { Candidate } from './candidates';
import { loadOf } from './loads';
import { including, logEvidence, narrowed, regress, type Regression } from './regression';
import { logSumExp } from './vectors';

/** Someone with one trigger is likelier to have another: a beta-binomial prior on their number. */
const ODDS_OF_ANOTHER = 0.6;

type Fit = { logEvidence: number };

/** A series without triggers, under normal noise and the guessed recipes. Including any is quick. */
export interface Table extends Fit {
  delay: number;
  regression: Regression;
}

export interface Hypothesis {
  /** The triggers, as rising places among the candidates. */
  set: number[];
  logPosterior: number;
  /** The place of its likeliest delay, and the log evidence at that delay. */
  delay: number;
  logAtDelay: number;
}

const quickFit = (regression: Regression, set: readonly number[]): Fit => ({
  logEvidence: logEvidence(including(narrowed(regression, set))),
});

export function tableOf({ series, noise, delays }: Baseline, delay: number, candidates: Candidate[]): Table {
  const { lags, anyMeal } = delays[delay]!;
  const loads = candidates.map(({ helpings }) => ({
    values: loadOf(helpings, lags),
    prior: series.reaction,
  }));
  const terms = [...loads, ...series.background, anyMeal];
  const regression = including(regress(series, terms, noise), loads.length);
  return { delay, regression, ...quickFit(regression, []) };
}

/** A reaction shows in all of a way's series or, as likely, in just one. */
function logEvidenceOfWay(withSet: readonly Fit[], without: readonly Fit[]): number {
  const gains = withSet.map((fit, place) => fit.logEvidence - without[place]!.logEvidence);
  const inOne = logSumExp(gains) - Math.log(gains.length);
  return sum(without.map((fit) => fit.logEvidence)) + logSumExp([sum(gains), inOne]) - Math.LN2;
}

/** `tables` holds a way's series for each delay, and `odds` are that way's. */
export function hypothesisOf(set: number[], all: Candidate[], tables: Table[][], odds: number): Hypothesis {
  const withSet = ({ regression }: Table): Fit => quickFit(regression, set);
  const byDelay = tables.map((ofDelay) => logEvidenceOfWay(ofDelay.map(withSet), ofDelay));
  let logPrior = sum(set.map((place) => Math.log(all[place]!.share * odds)));
  // The food of a test keeps its odds whatever else is a trigger.
  const triggers = set.filter((place) => all[place]!.subject !== null).length;
  for (let count = 2; count <= triggers; count += 1) logPrior += Math.log((count * ODDS_OF_ANOTHER) / odds);
  const logAtDelay = Math.max(...byDelay);
  const { delay } = tables[byDelay.indexOf(logAtDelay)]![0]!;
  return { set, delay, logAtDelay, logPosterior: logPrior + logSumExp(byDelay) };
}

/** The log posterior, corrected by what the whole model finds at the likeliest delay. */
export const correctedLog = (quick: Hypothesis, fits: readonly Fit[], fitsOfNone: readonly Fit[]): number =>
  quick.logPosterior - quick.logAtDelay + logEvidenceOfWay(fits, fitsOfNone);
