import { sum } from '../../statistics';
import type { Baseline } from './baseline';
import type { Candidate } from './candidates';
import { type Lags, loadOf } from './loads';
import { openRecipes, type Recipe } from './recipes';
import { including, logEvidence, narrowed, regress, type Regression, type Term } from './regression';
import { logSumExp } from './vectors';

/**
 * Someone with one trigger is likelier to have another: a beta-binomial prior on their number. It is lower in a
 * food test, where several rivals together could explain away its three days.
 */
const ODDS_OF_ANOTHER = { diary: 1, foodTest: 0.6 };

type Fit = { logEvidence: number };

interface Design {
  baseline: Baseline;
  candidates: readonly Candidate[];
  lags: Lags;
  /** The candidates' loads, and then the background. */
  terms: Term[];
}

/** A series without triggers, under normal noise and the guessed recipes. Including any is quick. */
export type Table = Design & Fit & { regression: Regression; recipesOf: (member: number) => Recipe[] };

export interface Hypothesis {
  /** The triggers, as rising places among the candidates. */
  set: number[];
  logPosterior: number;
  /** The tables of its likeliest delay, and the log evidence at that delay. */
  tables: Table[];
  logAtDelay: number;
}

const quickFit = (regression: Regression, set: readonly number[]): Fit => ({
  logEvidence: logEvidence(including(narrowed(regression, set))),
});

/** The candidates' loads on a series, at one delay. */
export function designOf(baseline: Baseline, delay: number, candidates: readonly Candidate[]): Design {
  const { series, everyMeal } = baseline;
  const lags = series.lags[delay]!;
  const anyMeal = { values: loadOf(everyMeal, lags), prior: series.anyMeal };
  const loads = candidates.map(({ helpings }) => ({
    values: loadOf(helpings, lags),
    prior: series.reaction,
  }));
  return { baseline, candidates, lags, terms: [...loads, ...series.background, anyMeal] };
}

export function tableOf(design: Design): Table {
  const { baseline, terms, candidates, lags } = design;
  const regression = including(regress(baseline.series, terms, baseline.noise), candidates.length);
  const recipes: Recipe[][] = [];
  const recipesOf = (member: number): Recipe[] =>
    (recipes[member] ??= openRecipes(candidates[member]!.helpings, lags, baseline.noise));
  return { ...design, regression, recipesOf, ...quickFit(regression, []) };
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
  const another = ODDS_OF_ANOTHER[all.some(({ subject }) => subject === null) ? 'foodTest' : 'diary'];
  for (let count = 2; count <= triggers; count += 1) logPrior += Math.log((count * another) / odds);
  const logAtDelay = Math.max(...byDelay);
  const likeliest = tables[byDelay.indexOf(logAtDelay)]!;
  return { set, tables: likeliest, logAtDelay, logPosterior: logPrior + logSumExp(byDelay) };
}

/** The log posterior, corrected by what the whole model finds at the likeliest delay. */
export const correctedLog = (quick: Hypothesis, fits: readonly Fit[], fitsOfNone: readonly Fit[]): number =>
  quick.logPosterior - quick.logAtDelay + logEvidenceOfWay(fits, fitsOfNone);
