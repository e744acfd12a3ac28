import type { LabelReading } from '../labels/labelReading';
import { readLabel, type LabelContext } from '../labels/readLabel';
import { readRecipe, type RecipeContext } from './readRecipe';
import type { Recipe } from './recipe';

export interface AnyReading extends LabelReading {
  recipe?: Recipe;
}

/** Reads any list of ingredients: as a recipe if it gives quantities, and else as a label. */
export const readList = (text: string, context: LabelContext & RecipeContext = {}): AnyReading =>
  readRecipe(text, context) ?? readLabel(text, context);
