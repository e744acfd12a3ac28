import { TRACE_WEIGHT } from '../foods/catalogue';
import { weightOf } from '../foods/weights';
import { coverageOf } from './certainty/coverage';
import { gapsOf } from './certainty/gaps';
import { shapeOf, type TextShape } from './certainty/listShape';
import { looksCut } from './certainty/missingPart';
import { highlightsOf } from './highlights';
import { shareOf } from './ingredients/amounts';
import { groupIngredients } from './ingredients/groupIngredients';
import { looksPrinted, markMinorByOrder } from './ingredients/order';
import { cutLabel, type FoundFood, type LabelReading } from './labelReading';
import { countOnce } from './matches/countOnce';
import { findTriggers, formNamedBy, type Mention } from './matches/findTriggers';
import { findFreeFoods } from './matches/freeFoods';
import { printedTitle, productOf, titleOf } from './matches/productName';
import { leaveOutProse } from './sections/directions';
import { leaveOutOtherSections } from './sections/languages';
import { leaveOutSpecies } from './sections/latinNames';
import { leaveOutTables } from './sections/nutritionTables';
import { leaveOutStatements } from './sections/statements';
import { printedToken, type Piece } from './tokens/piece';
import { recogniseWords } from './tokens/recogniseWords';
import { tokenize } from './tokens/tokenize';

export interface LabelContext {
  /** That a stored text was cut short earlier. */
  wasCut?: boolean;
  productName?: string | null;
  /** That it comes from a photo or a barcode, and so has the order of a printed list. */
  isScanned?: boolean;
}

function foundFood(text: string, mention: Mention, shape: TextShape): FoundFood {
  const { food, ingredient, words, doubt } = mention;
  // A front names its main food first, as a list does. Other texts have no order.
  const amount = shape === 'other' ? 'usual' : mention.amount;
  return {
    foodId: food.id,
    formId: formNamedBy(words, food).id,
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

const wordsOf = (text: string): Piece[] => recogniseWords(tokenize(text));

/** Reads an ingredient list. */
export function readLabel(
  fullText: string,
  { wasCut = false, productName, isScanned = false }: LabelContext = {},
): LabelReading {
  const { text, wasCut: isCutNow } = cutLabel(fullText);
  const pieces = wordsOf(text);
  leaveOutTables(pieces);
  leaveOutStatements(pieces);
  leaveOutSpecies(pieces);
  const { isForeign, heading } = leaveOutOtherSections(text, pieces);
  if (!isForeign) leaveOutProse(pieces);

  const ingredients = groupIngredients(pieces);
  const list = ingredients.filter((ingredient) => ingredient.zone === 'list');
  const isPrinted = isScanned || !!heading || looksPrinted(list);
  if (isPrinted) markMinorByOrder(pieces, list);
  const name = productName ? wordsOf(cutLabel(productName).text) : [];
  const product = productOf(name) ?? productOf(titleOf(pieces));
  const mentions = findTriggers(ingredients, product);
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
    isPrinted,
    headingAt: heading?.start ?? null,
    title: heading ? printedTitle(text, pieces, heading) : '',
    looksCut: isList && looksCut(text, pieces, list, !!heading),
    foods: shown.map((mention) => foundFood(text, mention, shape)),
    freeFoods: shape !== 'other' ? findFreeFoods(list).map((mention) => foundFood(text, mention, shape)) : [],
    gaps: shape !== 'other' ? gapsOf(text, list, mentions, coverage) : [],
    unmatchedTokens: coverage.unmatchedTokens,
    confidence: coverage.confidence,
    marks: highlightsOf(pieces, marked, coverage.unexplained),
  };
}
