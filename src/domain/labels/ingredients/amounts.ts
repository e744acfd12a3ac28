import type { Food } from '../../foods/catalogue';
import { familyOf } from '../../foods/families';
import type { LowPortion } from '../../foods/food';
import type { Amount } from '../../foods/weights';
import { hasWordOf } from '../../words/term';
import { isUnknown, type Piece } from '../tokens/piece';
import type { Ingredient } from './groupIngredients';
import { SMALL_UP_TO } from './twoPercentLists';
import {
  CONCENTRATED_FORMS,
  CONCENTRATES,
  DRIED_FORMS,
  FAT_GRADES,
  FAT_NAMES,
  JUICES,
  SOLD_BY_FAT,
} from './vocabulary';

const MAIN_FROM = 30;
/** A generous serving of any product, in grams. */
const SERVING = 250;
/** With no more than this after its water, a drink is hardly made of that food: almond drink, but not oat drink. */
const DILUTED_UP_TO = 5;
/** The first real ingredient is sought this far into a list, past water and loose descriptions. */
const MAX_FIRST_PLACE = 5;
/** No milk or yoghurt has more fat. */
const MAX_FAT_CONTENT = 4;
/** Milk and yoghurt are sold under these figures. */
const USUAL_FAT_CONTENTS = [1.5, 3.5];

const isDairy = (food: Food | null | undefined): boolean => food?.groups[0] === 'lactose';

const isWater = (word: Piece | undefined): boolean => word?.term?.id === 'water';

/** Anything but water, a mere description, or "mineral" before water. */
const takesPlace = (word: Piece, at: number, words: readonly Piece[]): boolean =>
  (word.term?.isNoun || isUnknown(word)) &&
  !isWater(word) &&
  !(word.term?.role === 'plain' && at === words.length - 2 && isWater(words[at + 1]));

const isMoreThanWater = ({ words, children }: Ingredient): boolean =>
  words.some(takesPlace) || (children.length > 0 && !words.some(isWater));

/** The first of its list, water aside, in a list that is itself first. */
export function isFirst(ingredient: Ingredient): boolean {
  const { siblings, parent, percentage, position } = ingredient;
  if (position > MAX_FIRST_PLACE) return false;
  if (siblings.slice(0, MAX_FIRST_PLACE).find(isMoreThanWater) !== ingredient) return false;
  return !parent || ((percentage ?? MAIN_FROM) >= MAIN_FROM && isFirst(parent));
}

function isFatContent(ingredient: Ingredient, percentage: number): boolean {
  const { words } = ingredient;
  const dairy = words.findIndex(({ term }) => isDairy(term?.trigger) || term?.id === 'cheese');
  if (dairy < 0) return false;
  if (hasWordOf(FAT_NAMES, words.slice(dairy))) return true;
  const id = words[dairy]?.term?.id ?? '';
  if (SOLD_BY_FAT.includes(id) && USUAL_FAT_CONTENTS.includes(percentage)) return true;
  const isPowder = CONCENTRATES.includes(id);
  return percentage <= MAX_FAT_CONTENT && !isPowder && (hasWordOf(FAT_GRADES, words) || isFirst(ingredient));
}

/** In "flour sugar 1%" a comma is lost, and the figure is that of only one of them. */
function namesOneThing(words: readonly Piece[]): boolean {
  const things = words.filter(
    (word) =>
      isUnknown(word) ||
      ((word.term?.role === 'plain' || word.term?.role === 'trigger') && !FAT_NAMES.has(word.text)),
  );
  const [first] = things;
  return things.every(
    ({ end, term }) => end === first?.end || (!!term?.trigger && term.trigger === first?.term?.trigger),
  );
}

/** The percentage that is printed with an ingredient, if it is its share. "100% honey" further on says how pure it is. */
export function shareOf(ingredient: Ingredient): number | null {
  const { percentage, words, position } = ingredient;
  if (!percentage || (percentage === 100 && position > 1)) return null;
  return namesOneThing(words) && !isFatContent(ingredient, percentage) ? percentage : null;
}

/** The most that an ingredient can make up by the label's figures: no more than its heading does. */
function ceilingOf(ingredient: Ingredient): number {
  let ceiling = 100;
  for (let each: Ingredient | null = ingredient; each; each = each.parent) {
    if (each.isMinor) ceiling = Math.min(ceiling, SMALL_UP_TO);
    else if (each.percentage) ceiling = Math.min(ceiling, shareOf(each) ?? 100);
  }
  return ceiling;
}

/** The last of "apple and pear concentrate", whose ending they share. */
const lastTiedTo = (ingredient: Ingredient): Ingredient =>
  ingredient.tie && ingredient.next ? lastTiedTo(ingredient.next) : ingredient;

/** A food's words, with those around it that give its form: "juice concentrates (apple, pear)", "milk (powder)". */
export function withFormWords(ingredient: Ingredient, words: readonly Piece[]): readonly Piece[] {
  const { parent, children, tie } = ingredient;
  const notes = children.filter((child) => !child.words.some(({ term }) => term?.food));
  // Concentrates that are no juice only colour a sweet: "plant concentrates (radish, apple)".
  const heading =
    parent && [JUICES, DRIED_FORMS].some((forms) => hasWordOf(forms, parent.words)) ? [parent] : [];
  const around = [...heading, ...notes, ...(tie ? [lastTiedTo(ingredient)] : [])];
  return words.concat(around.flatMap((each) => each.words));
}

/** The highest share that keeps a serving of the product within a food's low portion. */
function lowShareOf({ aisle, measures }: Food, { grams }: LowPortion, words: readonly Piece[]): number {
  // The portion of a fresh food says nothing about its powder or flour.
  const isMilled = aisle !== 'grains' && words.some(({ term }) => term?.id === 'flour');
  if (isMilled || hasWordOf(DRIED_FORMS, words)) return 0;
  // A label may give the dry weight of what is eaten cooked.
  return (100 * grams) / (measures.cooked ?? 1) / SERVING;
}

/** How much the label shows of what `words` name in an ingredient. With a `food`, its low portion counts too. */
export function amountOf(ingredient: Ingredient, words: readonly Piece[], food?: Food): Amount {
  if (ingredient.zone !== 'list') return 'usual';
  const ceiling = ceilingOf(ingredient);
  const isSmall =
    ceiling <= SMALL_UP_TO ||
    (ceiling < MAIN_FROM &&
      !!food?.lowPortion &&
      ceiling <= lowShareOf(food, food.lowPortion, withFormWords(ingredient, words)));
  if (isFirst(ingredient) && words.includes(ingredient.words.find(takesPlace) as Piece)) {
    if (isSmall && ceiling <= DILUTED_UP_TO && ingredient.position > 1) return 'small';
    // Nothing comes first at 2%, so that figure is misread or means something else.
    return ceiling <= SMALL_UP_TO ? 'usual' : 'main';
  }
  if (ceiling >= MAIN_FROM && shareOf(ingredient) !== null) return 'main';
  return isSmall ? 'small' : 'usual';
}

/** Potent foods and concentrates count in any amount. */
export function canBeSmall(food: Food, words: readonly Piece[]): boolean {
  if (food.class === 'potent' || CONCENTRATES.includes(food.id)) return false;
  const isStrongWhenDry = isDairy(food) || familyOf(food.id) === 'onion-garlic';
  return (
    !words.some(({ term }) => CONCENTRATES.includes(term?.food?.id ?? '') && term?.trigger === food) &&
    !hasWordOf(CONCENTRATED_FORMS, words) &&
    !(isStrongWhenDry && hasWordOf(DRIED_FORMS, words))
  );
}
