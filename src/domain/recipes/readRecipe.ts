import { coverageOf } from '../labels/certainty/coverage';
import { gapsOf } from '../labels/certainty/gaps';
import { groupIngredients } from '../labels/ingredients/groupIngredients';
import { cutLabel, type LabelReading } from '../labels/labelReading';
import { findTriggers, type Mention } from '../labels/matches/findTriggers';
import { findFreeFoods } from '../labels/matches/freeFoods';
import { createPiece, printedToken, type Piece } from '../labels/tokens/piece';
import { foldInPlace } from '../labels/tokens/tokenize';
import { isRuledOut, passedOver } from './choices';
import { marksOf, nameOf } from './display';
import { itemsOf, readDutchOr, readLine, type Item, type ReadLine } from './items';
import { layoutOf } from './layout';
import { namedOutsideList } from './outsideList';
import type { Recipe } from './recipe';
import { isRecipe, mayBeRecipe } from './recognise';
import { findServings } from './servings';
import { foodsPerServing } from './weigh';

export interface RecipeReading extends LabelReading {
  recipe: Recipe;
}

export interface RecipeContext {
  wasCut?: boolean;
  /** What the user says, which overrules the text. */
  servings?: number | null;
}

/** A label drops a dish for the sub-list in its brackets. In "pesto (optional)" those hold none. */
function piecesOf({ pieces, start, text }: ReadLine): Piece[] {
  const hasDish = pieces.some(({ term }) => term?.role === 'dish');
  const isBracket = ({ type }: Piece): boolean => type === 'open' || type === 'close' || type === 'colon';
  const end = start + text.length;
  return [
    ...pieces.map((piece): Piece => (hasDish && isBracket(piece) ? { ...piece, type: 'comma' } : piece)),
    createPiece('stop', '\n', end, end + 1),
  ];
}

/** Whoever picks the onion from "chives or onion" must not have seen a green. */
const countsAsAnOption = ({ food }: Mention): boolean => food.class === 'potent';

/** Reads a recipe and what one serving of it holds. Null for any other text. */
export function readRecipe(fullText: string, context: RecipeContext = {}): RecipeReading | null {
  const { text, wasCut } = cutLabel(fullText);
  if (!mayBeRecipe(text)) return null;
  const folded = foldInPlace(text)
    .replace(/[\t*_]/g, ' ')
    .replace(/\[/g, '(')
    .replace(/]/g, ')');
  const stated = findServings(folded);
  const layout = layoutOf(text, folded, stated.spans);
  if (!layout.some(({ role, quantities }) => role === 'ingredient' && quantities.length > 0)) return null;

  const lines = layout.filter(({ role }) => role === 'ingredient').map(readLine);
  const pieces = lines.flatMap(piecesOf);
  readDutchOr(pieces);
  const items = lines.flatMap(itemsOf);
  if (!isRecipe(layout, items, stated.servings !== null)) return null;

  const itemOf = new Map<Piece, Item>();
  for (const item of items) for (const word of item.words) itemOf.set(word, item);
  const itemNaming = ({ name }: Mention): Item => itemOf.get(name) as Item;
  const ingredients = groupIngredients(pieces);
  const named = findTriggers(ingredients).filter(
    (mention) => itemNaming(mention).name.includes(mention.name) && !isRuledOut(mention, itemNaming(mention)),
  );
  const unused = passedOver(items, (item) => named.some((mention) => itemNaming(mention) === item));
  const mentions = named.filter(
    (mention) => !unused.includes(itemNaming(mention)) || countsAsAnOption(mention),
  );

  const isVouchedFor = (item?: Item): boolean =>
    !!item && (unused.includes(item) || item.claims.includes('lowFodmap'));
  const list = ingredients.filter(({ words }) => !isVouchedFor(itemOf.get(words[0] as Piece)));
  const coverage = coverageOf(text, list, mentions);
  if (list.length > 0 && !coverage.isMostlyKnown) return null;

  const servings = context.servings ?? stated.servings ?? 1;
  const outside = namedOutsideList(layout, lines);
  const used = items.filter((item) => !unused.includes(item));
  const found = foodsPerServing(
    text,
    [...mentions, ...outside, ...findFreeFoods(ingredients)],
    used,
    servings,
  );
  return {
    text,
    wasCut: wasCut || !!context.wasCut,
    isList: true,
    isFront: false,
    isPrinted: false,
    headingAt: /ingredi|benodigd/.exec(folded)?.index ?? null,
    title: '',
    looksCut: false,
    ...found,
    gaps: gapsOf(text, list, mentions, coverage).filter(
      ({ kind, token }) =>
        kind !== 'lostComma' &&
        !(kind === 'portionLimit' && found.limitedFoods.some((food) => token.includes(food.token))),
    ),
    unmatchedTokens: coverage.unmatchedTokens,
    confidence: coverage.confidence,
    marks: marksOf(layout, pieces, mentions, outside, coverage.unexplained),
    recipe: {
      name: nameOf(text, layout, items),
      servings,
      statedServings: stated.servings,
      passedOver: [
        ...new Set(
          named
            .filter((mention) => !mentions.includes(mention))
            .map(({ words }) => printedToken(text, words)),
        ),
      ],
    },
  };
}
