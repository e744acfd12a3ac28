import { sum } from '../../statistics';
import type { FactorLink } from '../findings';
import type { Intake } from './candidates';
import { addColumn, coefficientOf, type Column, copyOf, product } from './columns';
import type { Design, Load } from './design';
import { EFFECT, VERDICT } from './parameters';
import { dot, logNormalCdf, softplus } from './vectors';

/** A trigger's load. Its square includes the doubt that is left about its recipes. */
type Trigger = Load;

/** How well some triggers explain one series. */
export interface Fit {
  design: Design;
  triggers: readonly Trigger[];
  effects: number[];
  noiseVariance: number;
  /** The log of the Bayes factor against no trigger. */
  logEvidence: number;
}

const SWEEPS_PER_TRIGGER = 3;

/**
 * Rare attacks meet a rare food by chance far more often than normal noise would have them. Bennett's bound on the
 * tail of such a skewed sum is that of a normal one with this share more variance. Its skew is the correlation times
 * the skewness of the series and of the load, and a load that fits is about as skewed as its series.
 */
const addedVariance = (skew: number): number =>
  skew < 1e-3 ? 0 : skew ** 2 / (2 * ((1 + skew) * Math.log1p(skew) - skew)) - 1;

/** Finds the likeliest effects by coordinate ascent, and integrates around them by Laplace's method. */
function fitEffects(design: Design, triggers: readonly Trigger[]): Fit {
  const { response, squares, degrees, series } = design;
  const [usual, least] = [EFFECT.mean * series.effectShare, EFFECT.least * series.effectShare];
  const priorSquares = EFFECT.degrees * (EFFECT.sd * series.effectShare) ** 2;
  const withResponse = triggers.map(({ column }) => product(column, response));
  const gram = triggers.map(({ square }) => triggers.map(() => square));
  triggers.forEach(({ column }, a) => {
    for (let b = 0; b < a; b += 1) gram[a]![b] = gram[b]![a] = product(column, triggers[b]!.column);
  });

  const effects = triggers.map(() => usual);
  let [left, logOccam] = [squares, 0];
  for (let sweep = 0; sweep < SWEEPS_PER_TRIGGER * triggers.length; sweep += 1) {
    const noiseVariance = left / degrees;
    logOccam = 0;
    gram.forEach((row, a) => {
      const priorPrecision = (EFFECT.degrees + 1) / (priorSquares + (effects[a]! - usual) ** 2);
      const precision = row[a]! / noiseVariance + priorPrecision;
      const slope =
        (withResponse[a]! - dot(row, effects)) / noiseVariance + (usual - effects[a]!) * priorPrecision;
      const free = effects[a]! + slope / precision;
      const aboveLeast = (free - least) * Math.sqrt(precision);
      effects[a] = Math.max(least, free);
      logOccam += logNormalCdf(aboveLeast) + Math.min(0, aboveLeast) ** 2 / 2;
      logOccam -= ((EFFECT.degrees + 1) / 2) * Math.log1p((effects[a]! - usual) ** 2 / priorSquares);
      logOccam -= Math.log((precision * priorSquares) / (EFFECT.degrees + 1)) / 2;
    });
    left = gram.reduce(
      (total, row, a) => total + effects[a]! * (dot(row, effects) - 2 * withResponse[a]!),
      squares,
    );
  }
  const correlation = Math.sqrt(Math.max(0, 1 - left / squares));
  const ofSkew = squares * addedVariance(design.skewness ** 2 * correlation);
  const logLikelihood = (degrees / 2) * Math.log((squares + ofSkew) / (left + ofSkew));
  return { design, triggers, effects, noiseVariance: left / degrees, logEvidence: logLikelihood + logOccam };
}

/** The quick fit, which takes every guess of a recipe as it is. */
export const fitGuesses = (design: Design, intakes: readonly Intake[]): Fit =>
  fitEffects(design, intakes.map(design.loadOf));

function residualsOf({ design, triggers, effects }: Fit): Column {
  const residuals = copyOf(design.response);
  triggers.forEach(({ column }, place) => addColumn(residuals, column, -effects[place]!));
  return residuals;
}

/**
 * The whole fit, by variational EM. Each round learns from what followed a dish whether it holds the trigger, pays
 * for what it learnt, and fits the effects again.
 */
export function fitRecipes(
  design: Design,
  intakes: readonly Intake[],
  effort: { recipes: number; rounds: number },
): Fit {
  let fit = fitGuesses(design, intakes);
  const recipes = intakes.map((intake) =>
    intake.recipes
      .slice(0, effort.recipes)
      .map((recipe) => ({ ...design.loadOf(recipe), guess: recipe.guess, chance: recipe.guess })),
  );
  const divergences: number[] = [];
  for (let round = 0; round < effort.rounds && recipes.flat().length > 0; round += 1) {
    const { effects, noiseVariance } = fit;
    const residuals = residualsOf(fit);
    divergences.length = 0;
    const triggers = fit.triggers.map((trigger, place): Trigger => {
      const [column, effect] = [copyOf(trigger.column), effects[place]!];
      let doubt = 0;
      for (const recipe of recipes[place]!) {
        const lean = product(recipe.column, residuals) + (recipe.chance - 0.5) * effect * recipe.square;
        const logRatio = (effect * lean) / noiseVariance;
        const logOdds = Math.log(recipe.guess / (1 - recipe.guess));
        const chance = 1 / (1 + Math.exp(-logOdds - logRatio));
        addColumn(column, recipe.column, chance - recipe.chance);
        addColumn(residuals, recipe.column, (recipe.chance - chance) * effect);
        recipe.chance = chance;
        doubt += chance * (1 - chance) * recipe.square;
        divergences.push(chance * logRatio + softplus(logOdds) - softplus(logOdds + logRatio));
      }
      return { ...trigger, column, square: product(column, column) + doubt };
    });
    fit = fitEffects(design, triggers);
  }
  return { ...fit, logEvidence: fit.logEvidence - sum(divergences) };
}

/** What clearly goes with symptoms, beyond what the triggers explain. */
export function factorsOf(fit: Fit): FactorLink[] {
  const { series, allowance } = fit.design;
  const residuals = residualsOf(fit);
  return series.background.flatMap((term): FactorLink | [] => {
    if (!term.factor) return [];
    const { mean, variance } = coefficientOf(term, residuals, allowance);
    const isClear = Math.abs(mean) >= VERDICT.clearFactor * Math.sqrt(variance * fit.noiseVariance);
    return isClear ? { factor: term.factor, symptoms: mean > 0 ? 'more' : 'fewer' } : [];
  });
}
