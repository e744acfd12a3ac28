import { cached } from '../cached';
import { TRACE_WEIGHT, type Food } from '../foods/catalogue';
import type { Chances } from '../foods/contents';
import { MAY_HIDE_ONION } from '../foods/families';
import { contentOf, contentsOfFood } from '../foods/holdings';
import { gramsInName } from '../quantities/amountsInName';
import { MAX_PRODUCT_NAME_LENGTH } from '../scan/scanLists';
import { isLowAt } from '../scoring/portions';
import { combined, scaled } from './chances';
import { kindOf } from './mealKind';
import { foldName, nameWords } from './nameWords';
import { phrasesOf, splitAtSigns } from './phrases';
import { ruledOut, type RuledOut } from './ruledOut';
import { seasoned, shareByTaste, shareOfStyle } from './seasoning';
import { ANY_MEAL, unnamedParts } from './unnamedParts';
import { isFood, isUnknown, type MealKind, type MealWord, type NameWord } from './words/mealWord';

/** How often a repaired word is the food that it was repaired into. A short one is more often another word. */
const REPAIRED = { long: 0.9, short: 0.6 };

export interface MealContents {
  chances: Chances;
  /** The ids of the foods that its name or its scan shows, free ones too. */
  foodIds: readonly string[];
  kind: MealKind;
}

export interface NameReading extends MealContents {
  /** The words of the foods and dishes that were eaten, without those that the name rules out. */
  foods: readonly (NameWord & { food: Food; grams: number | null })[];
  /** Whether the name holds a food, and no word that is unknown or was repaired. */
  isUnderstood: boolean;
  /** The chance of onion that is left when the cook adds none: what is named, and what was bought ready. */
  onionBesidesCook: number;
}

/** One reason to think that the meal holds something: a word, or the recipe around the words. */
interface Part {
  holds: Partial<Chances>;
  word?: NameWord;
  isUpToCook: boolean;
}

const sensesOf = (words: readonly NameWord[]): MealWord[] => words.flatMap(({ sense }) => sense ?? []);

const saysHomemade = (words: readonly NameWord[]): boolean | undefined =>
  words.find(({ sense }) => sense?.isHomemade !== undefined)?.sense?.isHomemade;

/** Whoever cooks without onion also chooses a stock without it. */
const isUsuallyHomemade = (food: Food | undefined): boolean =>
  !food || !food.isBought || MAY_HIDE_ONION.includes(food.id);

/** A course is what stands between two commas. One that only describes belongs to the last: "bagel, seasoned". */
function coursesOf(words: readonly NameWord[]): NameWord[][] {
  const courses: NameWord[][] = [];
  for (const course of splitAtSigns(words)) {
    const last = courses.at(-1);
    if (last && course.every(({ sense }) => sense && !isFood(sense))) last.push(...course);
    else courses.push(course);
  }
  return courses;
}

/** In Dutch the same ending makes the plural of a food: "pizza's". */
function namesAnotherCook(name: string, words: readonly NameWord[]): boolean {
  const ending = name.search(/['’]s\s+\S/i);
  if (ending < 0) return false;
  const ownerEnd = foldName(`${name.slice(0, ending)}s`).length;
  return words.some(
    ({ end, sense, isGuess }) => end === ownerEnd && (!sense || isGuess || sense.role === 'style'),
  );
}

/** `isHomemade` is what the name says of the whole meal. */
function partsOf(course: readonly NameWord[], lowered: RuledOut['lowered'], isHomemade?: boolean): Part[] {
  const senses = sensesOf(course);
  const byTaste = shareByTaste(senses);
  const parts: Part[] = [];
  for (const phrase of phrasesOf(course)) {
    const said = saysHomemade(phrase) ?? isHomemade;
    for (const word of phrase) {
      if (!word.sense || word.sense.role === 'filler') continue;
      const { role, food, holds } = word.sense;
      const meant = word.isGuess ? scaled(holds, REPAIRED[isUnknown(word) ? 'short' : 'long']) : holds;
      const onionShare = role === 'style' ? byTaste * shareOfStyle(senses) : byTaste;
      parts.push({
        holds: lowered(role === 'ingredient' ? meant : seasoned(meant, onionShare, byTaste), word),
        word,
        isUpToCook: holds['onion-garlic'] !== 1 && (said ?? isUsuallyHomemade(food)),
      });
    }
  }
  const isUpToCook = saysHomemade(course) ?? isHomemade ?? true;
  return parts.concat(
    unnamedParts(course).map((holds) => ({ holds: lowered(seasoned(holds, byTaste)), isUpToCook })),
  );
}

/** A dish shows only what none of its recipes lack: the chickpeas of hummus. */
function idsShownBy({ type, countsAs, madeOf, holds }: Food): readonly string[] {
  if (type !== 'dish') return [countsAs];
  return Object.values(holds).includes(100) ? madeOf : [];
}

function foodsLeftIn(
  name: string,
  words: readonly NameWord[],
  lowered: RuledOut['lowered'],
): NameReading['foods'] {
  const foods = words.flatMap((word) => {
    if (!word.sense?.food) return [];
    const { food, holds } = word.sense;
    const rest = lowered(holds, word);
    return contentsOfFood(food).every((each) => rest[each] === holds[each]) ? { ...word, food } : [];
  });
  const grams = foods.some(({ food }) => food.lowPortion) ? gramsInName(foldName(name), foods) : [];
  return foods.map((food, at) => ({ ...food, grams: grams[at] ?? null }));
}

/** What is doubtful about a banana or broccoli is its portion, so too large a one holds its groups for sure. */
function heldByAmount({ food, grams, isGuess }: NameReading['foods'][number]): Partial<Chances> {
  if (grams === null || isGuess || food.weight <= TRACE_WEIGHT || isLowAt(food, grams)) return {};
  const groups = food.lowPortion?.groups ?? [];
  return Object.fromEntries(groups.map((group) => [contentOf(food.countsAs, group), 1]));
}

function read(name: string): NameReading {
  const cut = name.slice(0, MAX_PRODUCT_NAME_LENGTH);
  const { eaten, lowered } = ruledOut(nameWords(cut));
  const namesFood = eaten.some(({ sense }) => isFood(sense));
  const words = eaten.filter(({ sense }) => !namesFood || sense?.role !== 'occasion');
  const senses = sensesOf(words);
  const kind = kindOf(senses);
  const isUnderstood = namesFood && words.every(({ sense, isGuess }) => sense && !isGuess);
  if (kind === 'medicine')
    return { chances: combined([]), foodIds: [], foods: [], kind, isUnderstood, onionBesidesCook: 0 };

  // "Soup, canned" was bought, but "soup with canned tomatoes" was not. "Mum's soup" is from another kitchen.
  const isHomemade =
    saysHomemade(
      phrasesOf(words)
        .filter((phrase) => !sensesOf(phrase).some(isFood))
        .flat(),
    ) ?? (namesAnotherCook(cut, words) ? false : undefined);
  const parts = coursesOf(words).flatMap((course) => partsOf(course, lowered, isHomemade));
  const tellsAnything = words.some(
    (word) => !isUnknown(word) && (isFood(word.sense) || word.sense?.kind || word.sense?.role === 'occasion'),
  );
  if (!tellsAnything)
    parts.push({ holds: lowered(seasoned(ANY_MEAL, shareByTaste(senses))), isUpToCook: isHomemade ?? true });

  const foods = foodsLeftIn(name, words, lowered);
  // A small amount is no exposure.
  const small = foods.filter(({ food, grams }) => grams !== null && isLowAt(food, grams));
  const counts = (word?: NameWord): boolean => !small.some(({ start }) => start === word?.start);
  return {
    chances: combined([
      ...parts.flatMap(({ holds, word }) => (counts(word) ? holds : [])),
      ...foods.map(heldByAmount),
    ]),
    foodIds: [
      ...new Set(foods.filter(counts).flatMap(({ food, isGuess }) => (isGuess ? [] : idsShownBy(food)))),
    ],
    foods,
    kind,
    isUnderstood,
    onionBesidesCook: combined(parts.flatMap(({ holds, isUpToCook }) => (isUpToCook ? [] : holds)))[
      'onion-garlic'
    ],
  };
}

/** More than the names in ten years of diary. */
const CACHE_SIZE = 20_000;

/** What a meal may hold by its name: its foods, its kind of dish, its cuisine, and what it rules out. */
export const readMealName = cached(read, CACHE_SIZE);
