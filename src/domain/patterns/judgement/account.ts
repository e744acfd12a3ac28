import type { Sliced } from '../slices';
import type { Rating } from '../timeline';
import { regress, type Regression } from './regression';
import { centred, logOfSum, type Series } from './series';
import { SPELL_KINDS, spellFilter } from './spells';

/** A long diary settles how its spells run, so fewer kinds are carried along: this many over its length. */
const OBSERVATIONS_TO_FILTER = 1200;

/** An account of the symptoms by some terms, averaged over the kinds of spell by how well each fits. */
export interface Account {
  /** The log of the Bayes factor for one more term. */
  logGainFrom(term: Series): number;
  including(terms: readonly Series[]): Sliced<Account>;
  /** What this account leaves unexplained, under the likeliest kind of spell. */
  unexplained(): Series;
  /** The same in two readings: with the spells that fit best once `term` is in, and with hardly any. */
  unexplainedBefore(term: Series): Series[];
}

function averageOf(all: readonly Regression[], observationCount: number): Account {
  const likeliest = [...all]
    .sort((a, b) => b.logEvidence - a.logEvidence)
    .slice(0, Math.max(2, OBSERVATIONS_TO_FILTER / observationCount));
  const logEvidence = logOfSum(likeliest.map((fit) => fit.logEvidence));
  const evidenceWith = (term: Series): number[] =>
    likeliest.map((fit) => fit.logEvidence + fit.logGainFrom(term));
  return {
    logGainFrom: (term) => logOfSum(evidenceWith(term)) - logEvidence,
    *including(terms) {
      const extended: Regression[] = [];
      for (const fit of all) {
        extended.push(terms.reduce((wider, term) => wider.including(term), fit));
        yield;
      }
      return averageOf(extended, observationCount);
    },
    unexplained: likeliest[0]!.unexplained,
    unexplainedBefore(term) {
      const evidence = evidenceWith(term);
      return [likeliest[evidence.indexOf(Math.max(...evidence))]!.unexplained(), all[0]!.unexplained()];
    },
  };
}

export function* accountFor(observations: readonly Rating[], background: readonly Series[]): Sliced<Account> {
  const symptoms = centred(observations.map(({ value }) => value));
  const fits: Regression[] = [];
  for (const kind of SPELL_KINDS) {
    yield;
    fits.push(regress(symptoms, background, spellFilter(observations, kind)));
  }
  return averageOf(fits, observations.length);
}
