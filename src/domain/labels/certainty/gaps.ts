import { hasPortionLimit, type Food } from '../../foods/catalogue';
import { hasWordOf } from '../../words/term';
import { amountOf } from '../ingredients/amounts';
import type { Ingredient } from '../ingredients/groupIngredients';
import type { Gap } from '../labelReading';
import type { Mention } from '../matches/findTriggers';
import { isNoun, isUnknown, printedToken, type Piece } from '../tokens/piece';
import type { Coverage } from './coverage';
import { withLostComma } from './lostCommas';
import {
  CLASS_NAMES,
  MADE_OF_ANYTHING,
  POLYOL_FUNCTIONS,
  SEASONING_FORMS,
  UNNAMED_SOURCES,
} from './vocabulary';

/** "Tomato sauce", "marinated chicken", "vegetable extract" or "sweeteners", with no sub-list to say what is in it. */
function hasUnnamedContents({ words, children, parent, tie }: Ingredient, before?: Ingredient): boolean {
  if (children.length > 0) return false;
  const head = words.findLast(({ term }) => term?.isNoun && term.role !== 'form')?.term;
  if (!head) {
    const isTied = tie !== null || !!before?.tie;
    return (
      hasWordOf(MADE_OF_ANYTHING, words.filter(isNoun)) &&
      !isTied &&
      (!parent || hasWordOf(UNNAMED_SOURCES, words))
    );
  }
  if (head.role === 'dish') return !CLASS_NAMES.has(head.key);
  // In "aspartame (sweetener)" and "sweetener aspartame" it is named.
  if (POLYOL_FUNCTIONS.has(head.key))
    return words.filter(isNoun).length === 1 && parent?.children.length !== 1;
  return words.some(({ term }) => term?.id === 'dressed');
}

/** Only a main ingredient is likely to pass a low portion of this many grams. */
const AMPLE_PORTION = 75;

const limitedFoodIn = (words: readonly Piece[]): Food | null | undefined =>
  words.find(({ term }) => term?.food && hasPortionLimit(term.food))?.term?.food;

function exceedsPortion(ingredient: Ingredient): boolean {
  const { words, children } = ingredient;
  const food = limitedFoodIn(words);
  if (!food?.lowPortion) return false;
  if (hasWordOf(SEASONING_FORMS, words) || children.some((child) => hasWordOf(SEASONING_FORMS, child.words)))
    return false;
  const amount = amountOf(ingredient, words, food);
  return food.lowPortion.grams < AMPLE_PORTION ? amount !== 'small' : amount === 'main';
}

const isUnsure = (word: Piece): boolean => word.isGuess || isUnknown(word);

function kindOf(
  ingredient: Ingredient,
  before: Ingredient | undefined,
  { matchedWords, unmatchedIngredients }: Coverage,
): Gap['kind'] | undefined {
  const { words } = ingredient;
  if (words.some(isUnsure) && words.some((word) => isUnsure(word) && !matchedWords.has(word)))
    return 'unknownWord';
  if (unmatchedIngredients.has(ingredient)) return 'unnamedContents';
  if (hasUnnamedContents(ingredient, before) && words.some((word) => !matchedWords.has(word)))
    return 'unnamedContents';
  return exceedsPortion(ingredient) ? 'portionLimit' : undefined;
}

/** The ingredients that give no match and may still hold a trigger. */
export function gapsOf(
  text: string,
  list: readonly Ingredient[],
  mentions: readonly Mention[],
  coverage: Coverage,
): Gap[] {
  const joined = withLostComma(text, list, mentions);
  const gaps = new Map<string, Gap>();
  let before: Ingredient | undefined;
  for (const ingredient of list) {
    const { words } = ingredient;
    const kind =
      kindOf(ingredient, before, coverage) ?? (joined.includes(ingredient) ? 'lostComma' : undefined);
    before = ingredient;
    if (!kind) continue;
    const token = printedToken(text, words);
    const groups = kind === 'portionLimit' && limitedFoodIn(words)?.lowPortion?.groups;
    gaps.set(token, groups ? { kind, token, groups } : { kind, token });
  }
  return [...gaps.values()];
}
