import type { Helping } from '../exposures';
import { type Lags, loadOf } from './loads';
import type { NoiseFilter } from './noise';
import { addScaled, dot, type Vector } from './vectors';

const MOST_RECIPES = 20;

/** A dish that may hold a trigger. As this user makes it, it does so every time or never. */
export interface Recipe {
  /** Its load if it does. */
  load: Vector;
  guess: number;
  /** The guess, corrected by what followed the dish. */
  chance: number;
}

/** The dishes whose guess matters most. */
export function openRecipes(helpings: readonly Helping[], lags: Lags): Recipe[] {
  const dishes = new Map<string, { guess: number; served: Helping[] }>();
  for (const { place, serving, chance } of helpings) {
    if (chance === 1) continue;
    const key = chance + serving.dish.name;
    if (!dishes.has(key)) dishes.set(key, { guess: chance, served: [] });
    dishes.get(key)!.served.push({ place, serving, chance: 1 });
  }
  return [...dishes.values()]
    .map(({ guess, served }) => ({ guess, served, doubt: served.length * guess * (1 - guess) }))
    .sort((a, b) => b.doubt - a.doubt)
    .slice(0, MOST_RECIPES)
    .map(({ guess, served }) => ({ load: loadOf(served, lags), guess, chance: guess }));
}

const softplus = (x: number): number => Math.max(x, 0) + Math.log1p(Math.exp(-Math.abs(x)));

/**
 * A mean-field update of one trigger's recipes, and with them of its load and the whitened residuals, all in
 * place. `effect` and the residuals are in units of the noise. Returns what the recipes cost in evidence.
 */
export function learnRecipes(
  recipes: readonly Recipe[],
  load: Vector,
  effect: number,
  residuals: Vector,
  noise: NoiseFilter,
): number {
  let cost = 0;
  for (const recipe of recipes) {
    const whitened = noise.whiten(recipe.load);
    const information = dot(whitened, whitened) * effect ** 2;
    const logRatio = dot(whitened, residuals) * effect + (recipe.chance - 0.5) * information;
    const logOdds = Math.log(recipe.guess / (1 - recipe.guess));
    const chance = 1 / (1 + Math.exp(-logOdds - logRatio));
    addScaled(residuals, whitened, (recipe.chance - chance) * effect);
    addScaled(load, recipe.load, chance - recipe.chance);
    recipe.chance = chance;
    const divergence = chance * logRatio + softplus(logOdds) - softplus(logOdds + logRatio);
    cost += divergence + (chance * (1 - chance) * information) / 2;
  }
  return cost;
}
