import { createHash } from 'node:crypto';
import { readMealName } from '../../src/domain/meals/readMealName';
import { sum } from '../../src/domain/statistics';
import { recipeHolds, type CheckedContent } from './recipeContents';

export interface Recipe {
  title: string;
  ingredients: readonly string[];
}

/** A quarter of all names. It goes by the name, so that no name is both tuned on and measured. */
export const isKeptBack = (name: string): boolean =>
  createHash('sha1').update(name.trim().toLowerCase()).digest().readUInt8() % 4 === 0;

/** A chance belongs to the first band that takes it. */
const BANDS: Record<string, (chance: number) => boolean> = {
  'exactly 0': (chance) => chance === 0,
  'under 0.2': (chance) => chance < 0.2,
  '0.2 to 0.4': (chance) => chance < 0.4,
  '0.4 to 0.6': (chance) => chance <= 0.6,
  '0.6 to 0.8': (chance) => chance <= 0.8,
  'over 0.8': (chance) => chance < 1,
  'exactly 1': () => true,
};

export interface Band {
  band: string;
  recipes: number;
  /** The mean chance that the titles got, and the share of the recipes that hold the content. */
  said: number;
  real: number;
}

export function bandsOf(recipes: readonly Recipe[], content: CheckedContent): Band[] {
  const judged = recipes.flatMap(({ title, ingredients }) => {
    const holds = recipeHolds(ingredients, content);
    const chance = readMealName(title).chances[content];
    const [band] = Object.entries(BANDS).find(([, takes]) => takes(chance)) ?? [];
    return holds === null ? [] : { band, chance, holds };
  });
  return Object.keys(BANDS).flatMap((band) => {
    const own = judged.filter((each) => each.band === band);
    if (own.length === 0) return [];
    return {
      band,
      recipes: own.length,
      said: sum(own.map(({ chance }) => chance)) / own.length,
      real: own.filter(({ holds }) => holds).length / own.length,
    };
  });
}
