import { doubtIn, type Helping } from '../exposures';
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
