import type { MealContents } from '../diary/entries';
import { foodById } from '../lexicon/foods';
import { isNoun } from '../lexicon/terms';
import {
  CREAMY,
  CREAMY_RECIPE,
  GLUTEN_GRAINS,
  MILK_SUBSTITUTE,
  OPEN_NAMES,
} from '../lexicon/words/mealWords';
import { isSaidToBe } from './clearedWords';
import { cutLabel } from './cutLabel';
import { findFoods } from './findFoods';
import { groupIngredients, type Ingredient } from './ingredients';
import type { Doubt } from './labelReading';
import { mealContentsOf, type MealFood } from './mealGroupsOf';
import { isUnknown, type Piece } from './piece';
import { recogniseWords } from './recogniseWords';
import { scanPieces } from './scanPieces';
import { leaveOutStatements } from './statements';

function mealFood(foodId: string, doubt: Doubt | null): MealFood[] {
  const food = foodById(foodId);
  return food
    ? [{ foodId, groups: food.groups, doubt: food.class === 'doubtful' ? 'doubtfulFood' : doubt }]
    : [];
}

/** The foods of each dish's usual recipe, less those that the name rules out. */
function dishFoods(pieces: readonly Piece[], ingredients: readonly Ingredient[]): MealFood[] {
  const ruledOut = new Set<string | undefined>();
  for (const { zone, term } of pieces) {
    const key = term?.key ?? '';
    if (zone === 'statement') ruledOut.add(term?.food?.id);
    else if (MILK_SUBSTITUTE.test(key)) ruledOut.add('milk');
  }
  const isLactoseFree = pieces.some(({ term }) => term?.id === 'lactose-free');

  return ingredients.flatMap((ingredient) =>
    ingredient.words.flatMap(({ term, isGuess }, at) => {
      const dish = term?.dish ?? (CREAMY.test(term?.key ?? '') ? CREAMY_RECIPE : undefined);
      if (!dish) return [];
      const isGlutenFree = isSaidToBe('gluten-free', ingredient, at);
      return [
        ...dish.holds.flatMap((id) => mealFood(id, isGuess ? 'guessedSpelling' : null)),
        ...dish.mayHold.flatMap((id) => mealFood(id, 'doubtfulFood')),
      ].filter(
        ({ foodId, groups }) =>
          !ruledOut.has(foodId) &&
          !(isGlutenFree && GLUTEN_GRAINS.includes(foodId)) &&
          !(isLactoseFree && groups.includes('lactose')),
      );
    }),
  );
}

function leavesRecipeOpen(word: Piece): boolean {
  const { term } = word;
  if (!term || isUnknown(word) || word.isGuess) return true;
  return term.role === 'vague' || term.id === 'dressed' || OPEN_NAMES.has(term.key);
}

/** Whether the words name a food and are all plain: "rijst met wortel", but not "soep" or "gevulde paprika". */
const isExplained = (words: readonly Piece[]): boolean =>
  words.some(({ term }) => isNoun(term) && term?.role !== 'form') && !words.some(leavesRecipeOpen);

/** The groups that a typed meal name shows, through the matcher that reads labels. */
export function readMealName(name: string): MealContents {
  const pieces = recogniseWords(scanPieces(cutLabel(name).text));
  // Of a label's statements a meal has only "without": "lekker uiensoep" is no serving advice.
  const words = pieces.filter(({ term }) => term?.role !== 'cue' || term.id === 'without');
  leaveOutStatements(words);
  const ingredients = groupIngredients(words);
  const named = findFoods(ingredients)
    .filter((mention) => !mention.name.term?.dish)
    .map(({ food, doubt }) => ({
      foodId: food.id,
      groups: food.groups,
      doubt,
    }));
  return mealContentsOf(
    [...named, ...dishFoods(words, ingredients)],
    isExplained(ingredients.flatMap((ingredient) => ingredient.words)),
  );
}
