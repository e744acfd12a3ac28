import { hasPortionLimit, TRACE_WEIGHT, triggerOf, type Food } from '../foods/catalogue';
import { FODMAP_CONTENTS, LIKELY, type Chances } from '../foods/contents';
import { contentsOfFood, heldBy } from '../foods/holdings';
import type { Findings, FoundFood, Gap } from '../labels/labelReading';
import { foldName, nameWords, type NameWord } from '../meals/nameWords';
import { readMealName, type NameReading } from '../meals/readMealName';
import { withoutAmount } from '../quantities/amountsInName';
import { assess } from '../scoring/assess';
import type { Assessment } from '../scoring/assessment';
import { weighed } from '../scoring/portions';
import type { ToleranceLevels } from '../scoring/tolerances';
import { namesMadeProduct } from '../words/madeProduct';
import { foundFood, IN_SOME_RECIPES, recipeOf, type RecipePart } from './recipe';

export interface SingleFood {
  food: Food;
  /** Whether the name has a quantity, which may be one without a weight: "a bowl of". */
  hasAmount: boolean;
  grams: number | null;
}

/** A typed food or dish, before any tolerance is applied. */
export interface LooseFood {
  isDish: boolean;
  /** Null for a dish, or several foods. */
  single: SingleFood | null;
  /** Whether it is made from a recipe, which a food such as bread or ham is too. */
  varies: boolean;
  /** The foods that the name itself shows. `isList` is false when a word of it is not known. */
  reading: Findings;
  recipe: readonly RecipePart[];
  /** Words that are not known, or only guessed at. */
  unknownWords: readonly string[];
}

type NamedFood = NameReading['foods'][number];

const likeliestIn = (holds: Partial<Chances>): number =>
  Math.max(...FODMAP_CONTENTS.map((content) => holds[content] ?? 0));

/** A dish, a product such as muesli, or a cuisine: each brings more than it names. */
function hasRecipe({ sense }: NameWord): boolean {
  const food = sense?.food;
  if (!food) return sense?.role === 'style' && likeliestIn(sense.holds) >= LIKELY;
  if (food.type !== 'product') return food.type === 'dish';
  const own = contentsOfFood(food);
  return FODMAP_CONTENTS.some(
    (content) => !own.includes(content) && (heldBy(food)[content] ?? 0) >= IN_SOME_RECIPES,
  );
}

/** Boiling and steaming add a FODMAP no more often than this. */
const PLAINLY_COOKED_UP_TO = 0.1;

/** "Chicken and rice" and "crispy potatoes" are cooked, perhaps with more than they say. */
const isPrepared = (words: readonly NameWord[]): boolean =>
  words.filter(
    ({ sense }) =>
      sense?.role === 'ingredient' ||
      (sense?.role === 'style' && likeliestIn(sense.holds) > PLAINLY_COOKED_UP_TO),
  ).length > 1;

/** The typed words that are not known as they stand. */
function unknownWordsOf(name: string, words: readonly NameWord[]): string[] {
  const folded = foldName(name);
  const unknown = words.flatMap(({ sense, isGuess, start, end }) =>
    sense && !isGuess ? [] : folded.slice(start, end),
  );
  const typed = name.split(/[\s,;]+/).filter((word) => unknown.some((each) => foldName(word).includes(each)));
  return typed.length > 0 ? typed : unknown;
}

/** As the ingredients of a label, of which the first is the main one. */
function asIngredients(name: string, foods: readonly NamedFood[]): FoundFood[] {
  const found = new Map<string, FoundFood>();
  foods.forEach(({ food, grams, isGuess, start, end }, at) => {
    const token = foods.length === 1 ? withoutAmount(name).toLowerCase() : foldName(name).slice(start, end);
    const doubt = isGuess ? 'guessedSpelling' : food.class === 'doubtful' ? 'doubtfulFood' : null;
    const named = foundFood(food, token, at === 0 ? 'main' : 'usual', doubt);
    const next = grams === null ? named : weighed(named, food, grams);
    if (next.weight > (found.get(food.countsAs)?.weight ?? 0)) found.set(food.countsAs, next);
  });
  return [...found.values()];
}

/** Reads a name as the diary does. A food is then scored as a label with that ingredient, and a dish by its recipe. */
export function readLooseFood(name: string): LooseFood {
  const words = nameWords(name);
  const unknownWords = unknownWordsOf(name, words);
  // A diary guesses at what an unknown word hides. Here it must show nothing.
  const known = words.flatMap(({ sense, text }) => (sense ? text : []));
  const { chances, kind, isUnderstood } = readMealName(unknownWords.length > 0 ? known.join(' ') : name);
  const { foods } = readMealName(name);
  const isDish = words.some(hasRecipe);
  const isList = (isDish || (isUnderstood && kind !== 'medicine')) && unknownWords.length === 0;
  const findings = { isList, wasCut: false, looksCut: false, gaps: [], unmatchedTokens: [], confidence: 1 };

  if (isDish) {
    const named = foods.flatMap(({ food, isGuess }) => (isGuess ? [] : (triggerOf(food) ?? [])));
    const shown = [...new Set(named)].filter(({ weight }) => weight > TRACE_WEIGHT);
    const found = shown.map((food) =>
      foundFood(food, name, 'usual', food.class === 'doubtful' ? 'doubtfulFood' : null),
    );
    const recipe = recipeOf(
      name,
      chances,
      shown,
      foods.flatMap(({ food }) => food.madeOf),
    );
    return {
      isDish,
      single: null,
      varies: true,
      reading: { ...findings, foods: found },
      recipe,
      unknownWords,
    };
  }

  const triggers = foods.filter(({ food }) => food.groups.length > 0);
  const ingredients = asIngredients(name, foods);
  const isTrigger = ({ formId }: FoundFood): boolean => triggers.some(({ food }) => food.id === formId);
  const groups = foods.flatMap(({ food, grams }) =>
    grams === null && hasPortionLimit(food) ? (food.lowPortion?.groups ?? []) : [],
  );
  const gaps: Gap[] =
    groups.length > 0 ? [{ kind: 'portionLimit', token: name.trim().toLowerCase(), groups }] : [];
  const [first, second] = foods;
  return {
    isDish,
    single:
      first && !second && isList
        ? { food: first.food, grams: first.grams, hasAmount: withoutAmount(name) !== name }
        : null,
    varies:
      isPrepared(words) ||
      namesMadeProduct(words) ||
      words.some(({ term }) => term?.food?.type === 'product'),
    reading: {
      ...findings,
      foods: ingredients.filter(isTrigger),
      limitedFoods: ingredients.filter((food) => !isTrigger(food) && food.serving?.lowPortions),
      // A free food that the user avoids counts in any amount.
      freeFoods: asIngredients(
        name,
        foods.map((food) => ({ ...food, grams: null })),
      ).filter((food) => !isTrigger(food)),
      gaps,
    },
    recipe: [],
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
  return varies
    ? { ...assessment, uncertain: true, tag: assessment.tag || assessment.verdict !== 'unsuitable' }
    : assessment;
}

/** The part of the recipe that a match stands for, if it was not named. */
export const recipePartOf = ({ recipe }: LooseFood, foodId: string): RecipePart | undefined =>
  recipe.find(({ candidates }) => candidates.some((candidate) => candidate.foodId === foodId));
