import { cached } from '../cached';
import type { MealWord } from '../lexicon/meals/mealWord';
import { MAX_PRODUCT_NAME_LENGTH } from '../scan/scanLists';
import { combined, MOST_GUESS } from './chances';
import { CONSTITUENTS, type Chances, type FoodKind, type Holds, type MealContents } from './contents';
import { isDrink, kindOf, tasteOf } from './foodKind';
import { nameWords, type NameWord } from './nameWords';
import { ruledOut, type RuledOut } from './ruledOut';
import { WRONG_LETTER_FROM } from './vocabulary';

/** A meal of which the name tells nothing. */
const ANY_MEAL: Holds = {
  'onion-garlic': 0.4,
  wheat: 0.35,
  lactose: 0.2,
  GOS: 0.08,
  fructose: 0.08,
  sorbitol: 0.05,
  mannitol: 0.08,
  coffee: 0.02,
  alcohol: 0.02,
  fatty: 0.2,
  spicy: 0.08,
  'other-fructans': 0.05,
};
/** What any recipe may hold without saying so. */
const ANY_SAVOURY_RECIPE: Holds = {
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
const ANY_SWEET_RECIPE: Holds = {
  wheat: 0.03,
  lactose: 0.05,
  fructose: 0.05,
  sorbitol: 0.03,
  'other-fructans': 0.03,
};
/** Beside words that are known. */
const UNKNOWN_WORD: Holds = { 'onion-garlic': 0.3, wheat: 0.1, lactose: 0.05, fatty: 0.05 };

/** The most that a repaired word can give. */
const REPAIRED = 0.9;
/** The share of the alcohol that is left in a wine sauce or a rum cake. */
const LEFT_AFTER_COOKING = 0.1;

const EATEN_WITH_DRINK: readonly (FoodKind | undefined)[] = ['snack', 'pizza', 'fastFood'];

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
const isUnknown = ({ key, sense, isGuess }: NameWord): boolean =>
  !sense || (isGuess && key.length < WRONG_LETTER_FROM);

/** A pie, a sauce and "Mexican" mean onion beside chicken, and none beside chocolate. */
function seasoningOf(senses: readonly MealWord[], hasUnknown: boolean): number {
  const savoury = senses.filter((sense) => tasteOf(sense) === 'savoury');
  const sweet = senses.filter((sense) => tasteOf(sense) === 'sweet');
  const isSweetDish = sweet.some(({ role }) => role === 'dish');
  if (savoury.length > 0) {
    const isMild = savoury.every(
      ({ role, kind }) => role === 'ingredient' && kind !== 'meat' && kind !== 'fish',
    );
    return isMild && isSweetDish ? SEASONED.vegetableInSweet : SEASONED.savoury;
  }
  if (sweet.length === 0) return SEASONED.savoury;
  return hasUnknown && !isSweetDish ? SEASONED.unknownWithFruit : SEASONED.sweet;
}

function seasoned(holds: Holds, share: number): Holds {
  if (share === 1) return holds;
  const rest = { ...holds };
  for (const constituent of SEASONINGS) {
    const chance = holds[constituent];
    if (chance && chance < 1) rest[constituent] = chance * share;
  }
  return rest;
}

/** "Mosselen in witte wijn", "rum cake". */
function isCookedIn(words: readonly NameWord[], at: number): boolean {
  const next = words[at + 1]?.sense;
  const isFlavour = next?.role === 'dish' && !isDrink(next.kind) && !EATEN_WITH_DRINK.includes(next.kind);
  return isFlavour || words[at - 1]?.key === 'in';
}

function holdsOfWord(words: readonly NameWord[], at: number): Holds {
  const { sense, isGuess } = words[at] as NameWord;
  const holds = { ...sense?.holds };
  if (holds.alcohol && isCookedIn(words, at)) holds.alcohol *= LEFT_AFTER_COOKING;
  if (isGuess)
    for (const each of CONSTITUENTS) if (holds[each]) holds[each] = Math.min(holds[each], REPAIRED);
  return holds;
}

/** What the meal may hold beyond its words. */
function unnamedParts(senses: readonly MealWord[], hasUnknown: boolean): Holds[] {
  if (!senses.some((sense) => isFood(sense) || sense.kind || sense.role === 'occasion')) return [ANY_MEAL];
  const recipes = senses.filter(({ role, kind }) => role === 'dish' && !isDrink(kind)).map(tasteOf);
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

export interface NameReading extends MealContents {
  /** Whether the name holds a food, and no word that is unknown or was repaired. */
  isUnderstood: boolean;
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
  if (kind === 'medicine') return { chances: combined([]), foodIds: [], kind, isUnderstood };

  const hasUnknown = words.some(isUnknown);
  const seasoning = seasoningOf(senses, hasUnknown);
  const mostOnion = Math.max(...words.map(onionOf));
  const leading = words.find((word) => onionOf(word) === mostOnion);
  const foodIds = new Set<string>();
  const named = words.map((word, at) => {
    const { role, foodId } = word.sense ?? {};
    // One onion serves the whole pan, and what goes on bread is less often cooked with any.
    const leadingShare = kind === 'bread' ? SEASONED.onBread : 1;
    const share = role !== 'ingredient' ? 1 : word === leading ? leadingShare : SEASONED.onTheSide;
    const holds = seasoned(holdsOfWord(words, at), seasoning * share);
    const rest = lowered(holds, word);
    const isIntact = CONSTITUENTS.every((each) => holds[each] !== 1 || rest[each] === 1);
    if (foodId && isIntact && !word.isGuess) foodIds.add(foodId);
    return rest;
  });
  const unnamed = unnamedParts(senses, hasUnknown).map((holds) => lowered(seasoned(holds, seasoning)));
  return {
    chances: capped(combined([...named, ...unnamed]), lowered),
    foodIds: [...foodIds],
    kind,
    isUnderstood,
  };
}

/** More than the names in ten years of diary. */
const CACHE_SIZE = 20_000;

/** What a meal may hold by its name: its foods, its kind of dish, its cuisine, and what it rules out. */
export const readMealName = cached(read, CACHE_SIZE);
