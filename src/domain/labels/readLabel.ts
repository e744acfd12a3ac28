import { TRACE_WEIGHT } from '../lexicon/foods';
import { countOnce } from './countOnce';
import { coverageOf } from './coverage';
import { cutLabel } from './cutLabel';
import { findFoods, type Mention } from './findFoods';
import { groupIngredients } from './ingredients';
import type { FoundFood, LabelReading } from './labelReading';
import { markLabel } from './markLabel';
import { printedToken } from './piece';
import { leaveOutProse } from './prose';
import { recogniseWords } from './recogniseWords';
import { scanPieces } from './scanPieces';
import { leaveOutOtherSections } from './sections';
import { leaveOutStatements } from './statements';

function foundFood(text: string, { food, ingredient, words, doubt }: Mention): FoundFood {
  return {
    foodId: food.id,
    token: printedToken(text, words),
    groups: food.groups,
    weight: food.weight,
    potent: food.class === 'potent',
    doubt,
    position: ingredient.position,
    inSubList: ingredient.parent !== null,
    percentage: ingredient.percentage,
  };
}

/** Reads an ingredient list. `wasCut` says that a stored text was cut short earlier. */
export function readLabel(fullText: string, wasCut: boolean = false): LabelReading {
  const { text, wasCut: isCutNow } = cutLabel(fullText);
  const pieces = recogniseWords(scanPieces(text));
  leaveOutStatements(pieces);
  const { isForeign } = leaveOutOtherSections(pieces);
  if (!isForeign) leaveOutProse(pieces);

  const ingredients = groupIngredients(pieces);
  const mentions = findFoods(ingredients);
  const list = ingredients.filter((ingredient) => ingredient.zone === 'list');
  const { confidence, unmatchedTokens, unexplained, isMostlyKnown } = coverageOf(text, list, mentions);

  // A mere trace, such as "aroma" in a list that is otherwise not understood, must not earn it a green.
  const counted = countOnce(mentions);
  const parsable = (isMostlyKnown && !isForeign) || counted.some(({ food }) => food.weight > TRACE_WEIGHT);
  const marked = parsable ? [...mentions.filter(({ name }) => name.zone === 'list'), ...counted] : [];
  return {
    text,
    wasCut: wasCut || isCutNow,
    parsable,
    foods: parsable ? counted.map((mention) => foundFood(text, mention)) : [],
    unmatchedTokens,
    confidence,
    marks: markLabel(pieces, marked, unexplained),
  };
}
