import { TRACE_WEIGHT } from '../lexicon/foods';
import { shareOf, weightOf } from './amounts';
import { countOnce } from './countOnce';
import { coverageOf } from './coverage';
import { findFoods, type Mention } from './findFoods';
import { gapsOf } from './gaps';
import { groupIngredients } from './ingredients';
import { cutLabel, type FoundFood, type LabelReading } from './labelReading';
import { shapeOf, type TextShape } from './listShape';
import { markLabel } from './markLabel';
import { looksCut } from './missingPart';
import { printedToken, type Piece } from './piece';
import { printedTitle, productOf, titleOf } from './productName';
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

function foundFood(text: string, mention: Mention, shape: TextShape): FoundFood {
  const { food, ingredient, words, doubt } = mention;
  // A front names its main food first, as a list does. Other texts have no order.
  const amount = shape === 'other' ? 'usual' : mention.amount;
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
  const { isForeign, heading } = leaveOutOtherSections(text, pieces);
  if (!isForeign) leaveOutProse(pieces);

  const ingredients = groupIngredients(pieces);
  const name = productName ? wordsOf(cutLabel(productName).text) : [];
  const product = productOf(name) ?? productOf(titleOf(pieces));
  const mentions = findFoods(ingredients, product);
  const list = ingredients.filter((ingredient) => ingredient.zone === 'list');
  const coverage = coverageOf(text, list, mentions);
  const isUnderstood = !isForeign && coverage.isMostlyKnown;
  const shape = !isUnderstood ? 'other' : heading ? 'list' : shapeOf(pieces, list);
  const isList = shape === 'list';

  // Of any other text only a warning is worth showing, which a mere trace such as "aroma" never gives.
  const counted = countOnce(mentions);
  const shown = shape !== 'other' || counted.some(({ food }) => food.weight > TRACE_WEIGHT) ? counted : [];
  const marked = shown.length > 0 ? [...mentions.filter(({ name }) => name.zone === 'list'), ...shown] : [];
  return {
    text,
    wasCut: wasCut || isCutNow,
    isList,
    isFront: shape === 'front',
    headingAt: heading?.start ?? null,
    title: heading ? printedTitle(text, pieces, heading) : '',
    looksCut: isList && looksCut(text, pieces, list, !!heading),
    foods: shown.map((mention) => foundFood(text, mention, shape)),
    gaps: shape !== 'other' ? gapsOf(text, list, mentions, coverage) : [],
    unmatchedTokens: coverage.unmatchedTokens,
    confidence: coverage.confidence,
    marks: markLabel(pieces, marked, coverage.unexplained),
  };
}
