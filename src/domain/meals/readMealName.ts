import { cached } from '../cached';
import type { Food } from '../foods/catalogue';
import { CONTENT_FACTS, CONTENTS, type Chances } from '../foods/contents';
import { contentsOfFood } from '../foods/holdings';
import { MAX_PRODUCT_NAME_LENGTH } from '../scan/scanLists';
import { WRONG_LETTER_FROM } from '../words/slips';
import { combined, MOST_GUESS } from './chances';
import { isDrink, kindOf } from './mealKind';
import { nameWords, type NameWord } from './nameWords';
import { ruledOut, type RuledOut } from './ruledOut';
import type { MealKind, MealWord } from './words/mealWord';

/** A meal of which the name tells nothing. */
const ANY_MEAL: Partial<Chances> = Object.fromEntries(
  CONTENTS.map((content) => [content, CONTENT_FACTS[content].inAnyMeal]),
);
/** What any recipe may hold without saying so. */
const ANY_SAVOURY_RECIPE: Partial<Chances> = {
  'onion-garlic': 0.1,
  wheat: 0.06,
  lactose: 0.06,
  GOS: 0.04,
  fructose: 0.02,
  sorbitol: 0.02,
  mannitol: 0.05,
  fatty: 0.08,
  spicy: 0.03,
  'other-fructans': 0.03,
};
const ANY_SWEET_RECIPE: Partial<Chances> = {
  wheat: 0.03,
  lactose: 0.05,
  fructose: 0.05,
  sorbitol: 0.03,
  'other-fructans': 0.03,
};
/** Beside words that are known. */
const UNKNOWN_WORD: Partial<Chances> = { 'onion-garlic': 0.3, wheat: 0.1, lactose: 0.05, fatty: 0.05 };

/** The most that a repaired word can give. */
const REPAIRED = 0.9;
/** The share of the alcohol that is left in a wine sauce or a rum cake. */
const LEFT_AFTER_COOKING = 0.1;

const EATEN_WITH_DRINK: readonly (MealKind | undefined)[] = ['snack', 'pizza', 'fastFood'];

const SEASONINGS = ['onion-garlic', 'spicy'] as const;
/** How much of the usual onion and heat is to be expected. */
const SEASONED = {
  savoury: 1,
  vegetableInSweet: 0.5,
  onTheSide: 0.5,
  onBread: 0.7,
  unknownWithFruit: 0.6,
  sweet: 0.04,
};

const isFood = ({ role }: MealWord): boolean => role === 'dish' || role === 'ingredient';
const onionOf = ({ sense }: NameWord): number => sense?.holds['onion-garlic'] ?? 0;
/** A short repair may well be another word, so it leaves the recipe open. */
const isUnknown = ({ text, sense, isGuess }: NameWord): boolean =>
  !sense || (isGuess && text.length < WRONG_LETTER_FROM);

/** A pie, a sauce and "Mexican" mean onion beside chicken, and none beside chocolate. */
function seasoningOf(senses: readonly MealWord[], hasUnknown: boolean): number {
  const savoury = senses.filter(({ taste }) => taste === 'savoury');
  const sweet = senses.filter(({ taste }) => taste === 'sweet');
  const isSweetDish = sweet.some(({ food, kind }) => food?.type !== 'plain' || isDrink(kind));
  if (savoury.length > 0) {
    const isMild = savoury.every(
      ({ role, kind }) => role === 'ingredient' && kind !== 'meat' && kind !== 'fish',
    );
    return isMild && isSweetDish ? SEASONED.vegetableInSweet : SEASONED.savoury;
  }
  if (sweet.length === 0) return SEASONED.savoury;
  return hasUnknown && !isSweetDish ? SEASONED.unknownWithFruit : SEASONED.sweet;
}

function seasoned(holds: Partial<Chances>, share: number): Partial<Chances> {
  if (share === 1) return holds;
  const rest = { ...holds };
  for (const content of SEASONINGS) {
    const chance = holds[content];
    if (chance && chance < 1) rest[content] = chance * share;
  }
  return rest;
}

/** "Mosselen in witte wijn", "rum cake". */
function isCookedIn(words: readonly NameWord[], at: number): boolean {
  const next = words[at + 1]?.sense;
  const isFlavour =
    !!next?.food &&
    next.food.type !== 'plain' &&
    !isDrink(next.kind) &&
    !EATEN_WITH_DRINK.includes(next.kind);
  return isFlavour || words[at - 1]?.text === 'in';
}

function holdsOfWord(words: readonly NameWord[], at: number): Partial<Chances> {
  const { sense, isGuess } = words[at] as NameWord;
  const holds = { ...sense?.holds };
  if (holds.alcohol && isCookedIn(words, at)) holds.alcohol *= LEFT_AFTER_COOKING;
  if (isGuess) for (const each of CONTENTS) if (holds[each]) holds[each] = Math.min(holds[each], REPAIRED);
  return holds;
}

/** What the meal may hold beyond its words. */
function unnamedParts(senses: readonly MealWord[], hasUnknown: boolean): Partial<Chances>[] {
  if (!senses.some((sense) => isFood(sense) || sense.kind || sense.role === 'occasion')) return [ANY_MEAL];
  const recipes = senses
    .filter(({ role, kind }) => role === 'dish' && !isDrink(kind))
    .map(({ taste }) => taste);
  const parts = [];
  if (hasUnknown) parts.push(UNKNOWN_WORD);
  if (recipes.includes('savoury')) parts.push(ANY_SAVOURY_RECIPE);
  if (recipes.includes('sweet')) parts.push(ANY_SWEET_RECIPE);
  return parts;
}

/** What "zonder ui" leaves of many guesses is no more than it leaves of one. */
function capped(chances: Chances, lowered: RuledOut['lowered']): Chances {
  const onion = chances['onion-garlic'];
  const most = lowered({ 'onion-garlic': MOST_GUESS })['onion-garlic'] ?? MOST_GUESS;
  return onion < 1 && onion > most ? combined([{ ...chances, 'onion-garlic': most }]) : chances;
}

export interface MealContents {
  chances: Chances;
  /** The ids of the foods that its name or its scan shows, free ones too. */
  foodIds: readonly string[];
  kind: MealKind;
}

export interface NameReading extends MealContents {
  /** The words of the foods and dishes that were eaten, without those that the name rules out. */
  foods: readonly (NameWord & { food: Food })[];
  /** Whether the name holds a food, and no word that is unknown or was repaired. */
  isUnderstood: boolean;
}

/** A dish shows only what none of its recipes lack: the chickpeas of hummus. */
function idsShownBy({ type, countsAs, madeOf, holds }: Food): readonly string[] {
  if (type !== 'dish') return [countsAs];
  return Object.values(holds).includes(100) ? madeOf : [];
}

function read(name: string): NameReading {
  const { eaten, lowered } = ruledOut(nameWords(name.slice(0, MAX_PRODUCT_NAME_LENGTH)));
  const namesFood = eaten.some(({ sense }) => sense && isFood(sense));
  const words = eaten
    .filter(({ sense }) => !namesFood || sense?.role !== 'occasion')
    .map((word) =>
      word.sense?.kind === 'medicine' && isUnknown(word) ? { ...word, sense: undefined } : word,
    );
  const senses = words.flatMap(({ sense }) => sense ?? []);
  const kind = kindOf(senses);
  const isUnderstood = namesFood && words.every(({ sense, isGuess }) => sense && !isGuess);
  if (kind === 'medicine') return { chances: combined([]), foodIds: [], foods: [], kind, isUnderstood };

  const hasUnknown = words.some(isUnknown);
  const seasoning = seasoningOf(senses, hasUnknown);
  const mostOnion = Math.max(...words.map(onionOf));
  const leading = words.find((word) => onionOf(word) === mostOnion);
  const foods: NameReading['foods'][number][] = [];
  const named = words.map((word, at) => {
    const { role, food } = word.sense ?? {};
    // One onion serves the whole pan, and what goes on bread is less often cooked with any.
    const leadingShare = kind === 'bread' ? SEASONED.onBread : 1;
    const share = role !== 'ingredient' ? 1 : word === leading ? leadingShare : SEASONED.onTheSide;
    const holds = seasoned(holdsOfWord(words, at), seasoning * share);
    const rest = lowered(holds, word);
    if (food && contentsOfFood(food).every((each) => rest[each] === holds[each]))
      foods.push({ ...word, food });
    return rest;
  });
  const unnamed = unnamedParts(senses, hasUnknown).map((holds) => lowered(seasoned(holds, seasoning)));
  return {
    chances: capped(combined([...named, ...unnamed]), lowered),
    foodIds: [...new Set(foods.flatMap(({ food, isGuess }) => (isGuess ? [] : idsShownBy(food))))],
    foods,
    kind,
    isUnderstood,
  };
}

/** More than the names in ten years of diary. */
const CACHE_SIZE = 20_000;

/** What a meal may hold by its name: its foods, its kind of dish, its cuisine, and what it rules out. */
export const readMealName = cached(read, CACHE_SIZE);
