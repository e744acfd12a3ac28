import type { FoundFood, LabelReading } from '../labels/labelReading';
import { readLabel } from '../labels/readLabel';
import { foodById, TRACE_WEIGHT } from '../lexicon/foods';
import { findTerm, keysOf } from '../lexicon/terms';
import { LIKELY, type FoodKind } from '../meals/contents';
import { isDrink } from '../meals/foodKind';
import { nameWords, type NameWord } from '../meals/nameWords';
import { readMealName } from '../meals/readMealName';
import { assess } from '../scoring/assess';
import type { Assessment } from '../scoring/assessment';
import type { ToleranceLevels } from '../scoring/tolerances';
import { foldText } from '../text/foldText';
import { foundInDish, RECIPE_PARTS, recipeOf, type RecipePart } from './recipe';

/** What a label makes of a dish that it knows no recipe for. */
const UNNAMED_SAUCE = 'savoury-preparation';

/** Foods of these kinds come from a recipe, however plain their name. */
const MADE_KINDS: readonly FoodKind[] = ['bread', 'cake', 'sweet', 'snack'];

/** The word list whose snacks are eaten as they grow. */
const NUTS_AND_SEEDS = 'seed';

/** A typed food or dish, before any tolerance is applied. */
export interface LooseFood {
  isDish: boolean;
  /** Whether it is made from a recipe, which a food such as bread or liquorice is too. */
  varies: boolean;
  /** The foods that the name itself shows. `isList` is false when a word of it is not known. */
  reading: LabelReading;
  recipe: readonly RecipePart[];
  /** Words that are not known, or only guessed at. */
  unknownWords: readonly string[];
}

const likeliestIn = ({ sense }: NameWord): number =>
  Math.max(...RECIPE_PARTS.map(({ content }) => sense?.holds[content] ?? 0));

const isRecipeWord = (word: NameWord): boolean =>
  word.sense?.role === 'dish' || (word.sense?.role === 'style' && likeliestIn(word) >= LIKELY);

/** "Chicken and rice" and "crispy potatoes" are cooked, perhaps with more than they say. */
const isPrepared = (words: readonly NameWord[]): boolean =>
  words.filter(({ sense }) => sense?.role === 'ingredient' || sense?.role === 'style').length > 1;

const lettersOf = (text: string): string => foldText(text).replace(/\P{L}/gu, '');

/** The typed words that are not known as they stand. */
function unknownWordsOf(name: string, words: readonly NameWord[]): string[] {
  const known = words.filter(({ sense, isGuess }) => sense && !isGuess);
  // The reader of meal names passes over other scripts.
  if (known.length === words.length && !/[^a-z]/.test(lettersOf(name))) return [];
  const letters = known.map(({ key }) => key).join('');
  const unknown = name.split(/[\s,;]+/).filter((word) => !letters.includes(lettersOf(word)));
  return unknown.length > 0 ? unknown : [name];
}

const leavesRecipeOpen = ({ isList, unmatchedTokens, gaps, foods }: LabelReading): boolean =>
  !isList ||
  unmatchedTokens.length > 0 ||
  gaps.some(({ kind }) => kind === 'unnamedContents') ||
  foods.some(({ foodId }) => foodId === UNNAMED_SAUCE);

/** Reads a food as a label with that one ingredient, and a dish as its usual recipe. */
export function readLooseFood(name: string): LooseFood {
  const read = readLabel(name);
  const label = { ...read, isList: read.isList || read.isFront };
  const words = nameWords(name);
  const term = label.isList ? findTerm(keysOf(name).join('')) : undefined;
  const role = term?.role;
  // Coffee and kale are dishes in a diary, which counts what may come with them. By name they are foods.
  const isOneFood =
    role === 'food' || (role === 'plain' && words.every((word) => likeliestIn(word) <= LIKELY));
  const unknownWords = isOneFood ? [] : unknownWordsOf(name, words);
  // A diary guesses at what an unknown word hides. Here it must show nothing.
  const known = words.filter(({ sense }) => sense).map(({ key }) => key);
  const meal = readMealName(unknownWords.length > 0 ? known.join(' ') : name);
  const hasRecipe = words.some(isRecipeWord);
  const namesFood = isOneFood || hasRecipe || (meal.isUnderstood && meal.kind !== 'medicine');
  const understood = { isList: namesFood && unknownWords.length === 0, looksCut: false };

  const isDish = namesFood && !isOneFood && (hasRecipe || (understood.isList && leavesRecipeOpen(label)));
  if (!isDish) {
    const varies =
      (MADE_KINDS.includes(meal.kind) && term?.id !== NUTS_AND_SEEDS) ||
      (hasRecipe && !isDrink(meal.kind)) ||
      label.isFront ||
      isPrepared(words);
    return { isDish, varies, reading: { ...label, ...understood }, recipe: [], unknownWords };
  }

  const named = meal.foodIds
    .flatMap((id) => foodById(id) ?? [])
    .filter(({ id, weight }) => weight > TRACE_WEIGHT && id !== UNNAMED_SAUCE);
  const foods = named.map((food) => foundInDish(food, name, food.class !== 'doubtful'));
  return {
    isDish,
    varies: true,
    reading: { ...label, ...understood, foods, gaps: [], unmatchedTokens: [], confidence: 1 },
    recipe: recipeOf(name, meal.chances, named),
    unknownWords,
  };
}

/** The same formula as for a label. What varies by recipe is never sure. */
export function assessLooseFood({ varies, reading, recipe }: LooseFood, levels: ToleranceLevels): Assessment {
  const weigh = (food: FoundFood): number =>
    assess({ ...reading, isList: true, foods: [food] }, levels).score;
  const parts = recipe.map(({ candidates }) =>
    candidates.reduce((heaviest, next) => (weigh(next) > weigh(heaviest) ? next : heaviest)),
  );
  const assessment = assess({ ...reading, foods: [...reading.foods, ...parts] }, levels);
  return varies ? { ...assessment, uncertain: true } : assessment;
}

/** The part of the recipe that a match stands for, if it was not named. */
export const recipePartOf = ({ recipe }: LooseFood, foodId: string): RecipePart | undefined =>
  recipe.find(({ candidates }) => candidates.some((candidate) => candidate.foodId === foodId));
