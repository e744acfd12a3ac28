import { doubtIn, type Helping } from '../exposures';
import type { FactorLink } from '../findings';
import type { Table } from './hypotheses';
import { type Lags, loadOf } from './loads';
import { type NoiseFilter, noiseFilter } from './noise';
import {
  coefficient,
  including,
  logEvidence,
  narrowed,
  noiseScale,
  regress,
  residualsOf,
} from './regression';
import { addScaled, dot, softplus, type Vector } from './vectors';

/** Of the noise's Student t: a sudden attack then counts as an outlier. */
const DEGREES = 4;
/** A factor goes with symptoms when its effect is this many standard deviations from zero. */
const CLEAR_FACTOR = 2.6;
const MOST_RECIPES = 20;

/** A dish that may hold a trigger. As this user makes it, it does so every time or never. */
interface Recipe {
  /** Its load if it does. */
  load: Vector;
  guess: number;
  /** The guess, corrected by what followed the dish. */
  chance: number;
}

/** The dishes whose guess matters most. */
function openRecipes(helpings: readonly Helping[], lags: Lags): Recipe[] {
  const dishes = new Map<string, Helping[]>();
  for (const helping of helpings.filter(({ chance }) => chance < 1)) {
    const key = helping.chance + helping.serving.dish.name;
    if (!dishes.has(key)) dishes.set(key, []);
    dishes.get(key)!.push(helping);
  }
  return [...dishes.values()]
    .map((served) => ({ served, guess: served[0]!.chance, doubt: doubtIn(served) }))
    .sort((a, b) => b.doubt - a.doubt)
    .slice(0, MOST_RECIPES)
    .map(({ served, guess }) => ({ load: loadOf(served, lags, 1 / guess), guess, chance: guess }));
}

type Trigger = { values: Vector; recipes: Recipe[] };

/**
 * A mean-field update of one trigger's recipes, and with them of its load and the whitened residuals, all in
 * place. `effect` and the residuals are in units of the noise. Returns what the recipes cost in evidence.
 */
function learnRecipes(trigger: Trigger, effect: number, residuals: Vector, noise: NoiseFilter): number {
  let cost = 0;
  for (const recipe of trigger.recipes) {
    const whitened = noise.whiten(recipe.load);
    const information = dot(whitened, whitened) * effect ** 2;
    const logRatio = dot(whitened, residuals) * effect + (recipe.chance - 0.5) * information;
    const logOdds = Math.log(recipe.guess / (1 - recipe.guess));
    const chance = 1 / (1 + Math.exp(-logOdds - logRatio));
    addScaled(residuals, whitened, (recipe.chance - chance) * effect);
    addScaled(trigger.values, recipe.load, chance - recipe.chance);
    recipe.chance = chance;
    const divergence = chance * logRatio + softplus(logOdds) - softplus(logOdds + logRatio);
    cost += divergence + (chance * (1 - chance) * information) / 2;
  }
  return cost;
}

/** Student's t is a normal whose variance is stretched for each rating. */
const stretchFor = (square: number): number => (DEGREES + square) / (DEGREES + 1);
const costOf = (stretch: number): number => (DEGREES / 2) * (Math.log(stretch) + 1 / stretch - 1);

export type RobustFit = { logEvidence: number; factors: FactorLink[] };

/**
 * Fits the whole model for one set of triggers by variational EM. Each round learns which dishes hold them and
 * which ratings are outliers, and pays for that in the evidence.
 */
export function robustFit(table: Table, set: readonly number[], rounds: number): RobustFit {
  const { baseline, candidates, lags } = table;
  const { series } = baseline;
  const background = [...table.terms.keys()].slice(candidates.length);
  let regression = including(narrowed(table.regression, [...set, ...background]), 0, set.length);
  const triggers = set.map((member, place) => ({
    values: regression.terms[place]!.values.slice(),
    prior: series.reaction,
    recipes: openRecipes(candidates[member]!.helpings, lags),
  }));
  const terms = [...triggers, ...regression.terms.slice(set.length)];
  let { noise } = baseline;
  let cost = 0;

  for (let round = 0; round < rounds; round += 1) {
    const scale = noiseScale(regression);
    const residuals = noise.whiten(residualsOf(regression)).map((residual) => residual / scale);
    cost = 0;
    for (const [place, trigger] of triggers.entries()) {
      const effect = Math.max(coefficient(regression, place).mean, series.reaction.least!) / scale;
      cost += learnRecipes(trigger, effect, residuals, noise);
    }
    const stretches = noise.expectedSquares(residuals).map(stretchFor);
    cost += stretches.reduce((total, stretch) => total + costOf(stretch), 0);
    noise = noiseFilter(series.times, baseline.spells, stretches);
    regression = including(regress(series, terms, noise, scale));
  }
  const factors = series.background.flatMap(({ factor }, place): FactorLink | [] => {
    const { mean, sd } = coefficient(regression, triggers.length + place);
    if (!factor || Math.abs(mean) < CLEAR_FACTOR * sd) return [];
    return { factor, symptoms: mean > 0 ? 'more' : 'fewer' };
  });
  return { logEvidence: logEvidence(regression) - cost, factors };
}
