import { TRACE_WEIGHT } from '../lexicon/foods';
import { shareOf, weightOf } from './amounts';
import { countOnce } from './countOnce';
import { coverageOf } from './coverage';
import { findFoods, type Mention } from './findFoods';
import { gapsOf } from './gaps';
import { groupIngredients } from './ingredients';
import { cutLabel, type FoundFood, type LabelReading } from './labelReading';
import { hasListShape, looksCut } from './listShape';
import { markLabel } from './markLabel';
import { printedToken, type Piece } from './piece';
import { productOf, titleOf } from './productName';
import { leaveOutProse } from './prose';
import { recogniseWords } from './recogniseWords';
import { scanPieces } from './scanPieces';
import { leaveOutOtherSections } from './sections';
import { leaveOutSpecies } from './species';
import { leaveOutStatements } from './statements';
import { leaveOutTables } from './tables';

export interface LabelContext {
  /** That a stored text was cut short earlier. */
  wasCut?: boolean;
  productName?: string | null;
}

function foundFood(text: string, mention: Mention, isList: boolean): FoundFood {
  const { food, ingredient, words, doubt } = mention;
  // Only a list has a first ingredient and shares.
  const amount = isList ? mention.amount : 'usual';
  return {
    foodId: food.id,
    token: printedToken(text, words),
    groups: food.groups,
    amount,
    weight: weightOf(food, amount),
    potent: food.class === 'potent',
    doubt,
    position: ingredient.position,
    inSubList: ingredient.parent !== null,
    percentage: shareOf(ingredient),
  };
}

const wordsOf = (text: string): Piece[] => recogniseWords(scanPieces(text));

/** Reads an ingredient list. */
export function readLabel(
  fullText: string,
  { wasCut = false, productName }: LabelContext = {},
): LabelReading {
  const { text, wasCut: isCutNow } = cutLabel(fullText);
  const pieces = wordsOf(text);
  leaveOutTables(pieces);
  leaveOutStatements(pieces);
  leaveOutSpecies(pieces);
  const { isForeign } = leaveOutOtherSections(text, pieces);
  if (!isForeign) leaveOutProse(pieces);

  const ingredients = groupIngredients(pieces);
  const name = productName ? wordsOf(cutLabel(productName).text) : [];
  const product = productOf(name) ?? productOf(titleOf(pieces));
  const mentions = findFoods(ingredients, product);
  const list = ingredients.filter((ingredient) => ingredient.zone === 'list');
  const coverage = coverageOf(text, list, mentions);
  const isList = !isForeign && coverage.isMostlyKnown && hasListShape(pieces);

  // Of any other text only a warning is worth showing, which a mere trace such as "aroma" never gives.
  const counted = countOnce(mentions);
  const shown = isList || counted.some(({ food }) => food.weight > TRACE_WEIGHT) ? counted : [];
  const marked = shown.length > 0 ? [...mentions.filter(({ name }) => name.zone === 'list'), ...shown] : [];
  return {
    text,
    wasCut: wasCut || isCutNow,
    isList,
    looksCut: isList && looksCut(text, pieces),
    foods: shown.map((mention) => foundFood(text, mention, isList)),
    gaps: isList ? gapsOf(text, pieces, list, mentions, coverage) : [],
    unmatchedTokens: coverage.unmatchedTokens,
    confidence: coverage.confidence,
    marks: markLabel(pieces, marked, coverage.unexplained),
  };
}
