import { doubtIn, type Helping } from '../exposures';
import { addLoad, type Lags, loadOf } from './loads';
import type { NoiseFilter } from './noise';
import { addScaled, dot, softplus, type Vector } from './vectors';

const MOST_RECIPES = 20;

/** A dish that may hold a trigger. As this user makes it, it does so every time or never. */
export interface Recipe {
  served: readonly Helping[];
  guess: number;
  /** Its load if it does, whitened, and the sum of squares of that. */
  whitened: Vector;
  square: number;
}

export function recipeOf(served: readonly Helping[], lags: Lags, noise: NoiseFilter): Recipe {
  const guess = served[0]!.chance;
  const whitened = noise.whiten(loadOf(served, lags, 1 / guess));
  return { served, guess, whitened, square: dot(whitened, whitened) };
}

/** The dishes whose guess matters most. */
export function openRecipes(helpings: readonly Helping[], lags: Lags, noise: NoiseFilter): Recipe[] {
  const dishes = new Map<string, Helping[]>();
  for (const helping of helpings.filter(({ chance }) => chance < 1)) {
    const key = helping.chance + helping.serving.dish.name;
    if (!dishes.has(key)) dishes.set(key, []);
    dishes.get(key)!.push(helping);
  }
  return [...dishes.values()]
    .map((served) => ({ served, doubt: doubtIn(served) }))
    .sort((a, b) => b.doubt - a.doubt)
    .slice(0, MOST_RECIPES)
    .map(({ served }) => recipeOf(served, lags, noise));
}

export interface Trigger {
  values: Vector;
  recipes: readonly Recipe[];
  /** The recipes' guesses, corrected by what followed each dish. */
  chances: number[];
}

/**
 * A mean-field update of one trigger's chances, and with them of its load and the whitened residuals, all in
 * place. `effect` and the residuals are in units of the noise. Returns what the recipes cost in evidence.
 */
export function learnRecipes(trigger: Trigger, effect: number, residuals: Vector, lags: Lags): number {
  let cost = 0;
  trigger.recipes.forEach(({ served, guess, whitened, square }, place) => {
    const before = trigger.chances[place]!;
    const information = square * effect ** 2;
    const logRatio = dot(whitened, residuals) * effect + (before - 0.5) * information;
    const logOdds = Math.log(guess / (1 - guess));
    const chance = 1 / (1 + Math.exp(-logOdds - logRatio));
    addScaled(residuals, whitened, (before - chance) * effect);
    addLoad(trigger.values, served, lags, (chance - before) / guess);
    trigger.chances[place] = chance;
    const divergence = chance * logRatio + softplus(logOdds) - softplus(logOdds + logRatio);
    cost += divergence + (chance * (1 - chance) * information) / 2;
  });
  return cost;
}
