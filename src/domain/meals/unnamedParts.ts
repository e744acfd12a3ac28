import { CONTENT_FACTS, CONTENTS, type Chances } from '../foods/contents';
import { PRODUCT_WORDS } from '../words/madeProduct';
import { hasWordOf, wordSet } from '../words/term';
import { scaled } from './chances';
import { isDrink } from './mealKind';
import { phrasesOf } from './phrases';
import { isFood, isUnknown, type MealKind, type NameWord } from './words/mealWord';

// What a course may hold beyond the words of its name.

/** A meal of which the name tells nothing. */
export const ANY_MEAL: Partial<Chances> = Object.fromEntries(
  CONTENTS.map((content) => [content, CONTENT_FACTS[content].inAnyMeal]),
);

/** Unknown words between commas, beside foods that are known, are mostly a brand or a description. */
const UNKNOWN_COURSE = scaled(ANY_MEAL, 0.15);
/** What comes after "with" or "and" is a food. */
const UNKNOWN_SIDE = scaled(ANY_MEAL, 0.7);

const ANY_SAVOURY_RECIPE: Partial<Chances> = {
  'onion-garlic': 0.1,
  wheat: 0.15,
  lactose: 0.1,
  GOS: 0.04,
  fructose: 0.02,
  sorbitol: 0.02,
  mannitol: 0.05,
  fatty: 0.08,
  spicy: 0.03,
  'other-fructans': 0.03,
};
const ANY_OTHER_RECIPE: Partial<Chances> = {
  'onion-garlic': 0.03,
  wheat: 0.08,
  lactose: 0.08,
  fructose: 0.05,
  sorbitol: 0.03,
  'other-fructans': 0.03,
};

/** Bread and ham differ by brand. */
const ANY_PRODUCT: Partial<Chances> = { 'onion-garlic': 0.02, wheat: 0.02, lactose: 0.03 };
/** What has to be cooked now and then gets some flour or milk. */
const ANY_COOKING: Partial<Chances> = { wheat: 0.02, lactose: 0.02 };
const ANY_MIXED_DRINK: Partial<Chances> = { lactose: 0.03, fructose: 0.05 };

/** How often a food is cooked with onion or garlic once it is part of a recipe that the name doesn't give. */
const COOKED_WITH_ONION: Partial<Record<MealKind, number>> = {
  meat: 0.45,
  fish: 0.4,
  tofu: 0.45,
  pulse: 0.45,
  pasta: 0.45,
  noodles: 0.45,
  vegetable: 0.4,
  potato: 0.35,
  herb: 0.4,
  grain: 0.3,
  egg: 0.15,
};
/** "Salmon with potatoes" is as often two plain foods as it is a recipe. */
const SIDE_BY_SIDE = 0.5;
/** "Chicken" or "rice" is now and then seasoned without saying so. What is raw or from a tin is not. */
const BY_ITSELF = 0.02;
const AS_IT_CAME = wordSet('raw, fresh, plain, canned, tinned, rauw, rauwe, vers, verse, naturel, blik');
/** Pasta with meat or vegetables has a sauce, even when the name leaves it out. */
const IN_PASTA_SAUCE = 0.7;
const IN_A_SAUCE: readonly (MealKind | undefined)[] = ['meat', 'fish', 'vegetable'];

/** The milk that goes on cereal. Oats are also made with water. */
const WITH_MILK = { product: 0.68, plain: 0.4 };

/** After a food these name something that was made of it: "coconut squares". */
const MADE_SHAPES = wordSet(
  'square, bark, blossom, ribbon, ring, stick, star, swirl, shell, grit, freeze, snack',
);

/** An everyday word that neither measures nor describes is a recipe's own name: "orange dream". */
const namesPreparation = ({ term }: NameWord): boolean =>
  !!term && (term.role === 'other' || PRODUCT_WORDS.has(term.key) || MADE_SHAPES.has(term.key));

const isTelling = (word: NameWord): boolean =>
  isFood(word.sense) || word.sense?.role === 'style' || isUnknown(word) || namesPreparation(word);

/** "Shiitake mushrooms" and "beef steak" each name one thing twice. */
function subjectOf({ sense, text }: NameWord): string {
  return sense?.kind === 'meat' || sense?.kind === 'fish' ? sense.kind : (sense?.food?.id ?? text);
}

const subjectsIn = (words: readonly NameWord[]): number =>
  new Set(words.filter(isTelling).map(subjectOf)).size;

/** Words that only describe leave a food plain: "raw spinach", "canned chickpeas". */
const isRecipe = (phrase: readonly NameWord[]): boolean =>
  phrase.some(({ sense }) => sense?.role === 'dish') || subjectsIn(phrase) > 1;

const kindsIn = (words: readonly NameWord[]): MealKind[] =>
  words.flatMap(({ sense }) => (sense?.role === 'ingredient' && sense.kind) || []);

/** "Potato chips" and "rice pasta" are one thing from a pack. */
function isProduct(phrase: readonly NameWord[]): boolean {
  const head = phrase.findLast(({ sense }) => isFood(sense))?.sense;
  return head?.role === 'ingredient' && head.food?.type !== 'plain';
}

const FLAVOURS: readonly MealKind[] = ['herb', 'spice', 'vinegar', 'soySauce'];

/** Nobody eats these beside a food, so "fish with dill" is a recipe. So is pasta with anything savoury. */
const isCookedTogether = (kinds: readonly MealKind[]): boolean =>
  kinds.some((kind) => FLAVOURS.includes(kind) || kind === 'pasta' || kind === 'noodles');

function onionInPan(course: readonly NameWord[]): number {
  const kinds = kindsIn(course);
  const isPasta = kinds.includes('pasta') || kinds.includes('noodles');
  if (isPasta && kinds.some((kind) => IN_A_SAUCE.includes(kind))) return IN_PASTA_SAUCE;
  const most = Math.max(0, ...kinds.map((kind) => COOKED_WITH_ONION[kind] ?? 0));
  const phrases = phrasesOf(course);
  if (phrases.some((phrase) => isRecipe(phrase) && !isProduct(phrase)))
    return course.some(({ sense }) => sense?.kind === 'bread') ? most * SIDE_BY_SIDE : most;
  const cooked = phrases.filter((phrase) => kindsIn(phrase).some((kind) => kind in COOKED_WITH_ONION));
  if (cooked.length > 1) return isCookedTogether(kinds) ? most : most * SIDE_BY_SIDE;
  return hasWordOf(AS_IT_CAME, course) ? 0 : Math.min(most, BY_ITSELF);
}

function milkOnCereal(course: readonly NameWord[]): number {
  const cereal = course.findLast(
    ({ sense }) => sense?.kind === 'cereal' || sense?.food?.type === 'product' || sense?.role === 'dish',
  )?.sense?.food;
  return cereal?.kind === 'cereal' && cereal.type !== 'dish' ? WITH_MILK[cereal.type] : 0;
}

export function unnamedParts(course: readonly NameWord[]): Partial<Chances>[] {
  const foods = course.flatMap(({ sense }) => (sense && isFood(sense) ? sense : []));
  const hasUnknown = course.some(isUnknown);
  if (foods.length === 0) return hasUnknown ? [UNKNOWN_COURSE] : [];
  const added = { 'onion-garlic': onionInPan(course), lactose: milkOnCereal(course) };
  const isUnsure = course.some(({ sense, isGuess }) => !sense || isGuess);
  const isOpen =
    isUnsure ||
    (subjectsIn(course) > 1 && foods.some(({ kind }) => kind && kind in COOKED_WITH_ONION)) ||
    phrasesOf(course).some(isRecipe);
  if (!isUnsure && foods.every(({ kind }) => isDrink(kind))) return isOpen ? [ANY_MIXED_DRINK] : [];
  if (!isOpen) {
    if (foods.some(({ food }) => food?.type === 'product')) return [added, ANY_PRODUCT];
    return added['onion-garlic'] > 0 ? [added, ANY_COOKING] : [added];
  }
  const hasUnknownSide = phrasesOf(course).some((phrase) => phrase.every(isUnknown));
  return [
    added,
    foods.some(({ taste }) => taste === 'savoury') ? ANY_SAVOURY_RECIPE : ANY_OTHER_RECIPE,
    hasUnknownSide ? UNKNOWN_SIDE : {},
  ];
}
