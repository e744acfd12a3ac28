import { wordSet } from '../../words/term';
import { SUGAR_SUBSTITUTES } from '../vocabulary';

// The words and ids that steer this stage, whatever else they mean in the dictionary.

/** Stands between a source and what is made of it: "wheat-derived dextrose", "soybean salad oil". */
export const BEFORE_PRODUCT = wordSet('derived, based, salad');

/** A name that calls its food a colour. */
export const COLOUR_NAME = /^(?:colou?r(?!ed)|kleur)/;

export const SALT_NAME = /(?:salt|zout|brine|pekel)$/;

/** Tofu of these kinds is not drained, and keeps its GOS. */
export const UNDRAINED = wordSet('silken, silky, soft, zijde, zijden, zacht, zachte');

/** The trace that a food counts as where the label calls it a colour. */
export const COLOURINGS: Readonly<Record<string, string>> = {
  beetroot: 'beetroot-colouring',
  'sweet-potato': 'sweet-potato-colouring',
  apple: 'fruit-colouring',
  cherry: 'fruit-colouring',
  grape: 'fruit-colouring',
  'fruit-juice': 'fruit-colouring',
};

/** The plain foods that a source note names beside a trigger. */
export const PLAIN_SOURCES: readonly string[] = [
  'nut',
  'oilseed',
  'grain',
  'potato',
  'gluten',
  'egg',
  'gelatine',
  'meat',
  'fish',
  'herb',
  'sauce',
  'fruit',
];

/** English leaves these shared endings without a hyphen: soybean and palm oil. */
export const SHARED_ENDINGS: readonly string[] = ['oil', 'starch', 'lecithin'];

/** What stands beside the milk in a list for ripened cheese. */
export const CHEESE_MAKING: readonly string[] = [
  'milk',
  'cream',
  'water',
  'salt',
  'culture',
  'rennet',
  'enzyme',
  'additive',
  'function',
  'colour',
];

/** Added lactase splits the lactose of these. */
export const SPLIT_BY_LACTASE: readonly string[] = ['milk', 'cream', 'yoghurt', 'buttermilk', 'quark'];

/** A list that names one of these before any sugar or sweetener is plainly savoury. */
export const SAVOURY: readonly string[] = [
  'meat',
  'fish',
  'herb',
  'sauce',
  'enhancer',
  'tomato',
  'sweet-pepper',
  'fries',
  'crisps',
  'potato',
  'cheese',
  'onion',
  'garlic',
  'shallot',
  'leek',
  'spring-onion',
  'mushroom',
  'celery',
  'celery-seasoning',
  'stock',
  'dried-vegetables',
  'tomato-paste',
  'yeast-extract',
  'soySauce',
  'tofu',
];

export const SWEET: readonly string[] = [
  'sugar',
  'honey',
  'agave',
  'fructose',
  'fructose-syrup',
  'glucose-fructose-syrup',
  ...SUGAR_SUBSTITUTES,
];

/** Brackets after these name what was added to the list around them: enzyme (lactase). */
export const PROCESSING_AIDS: readonly string[] = ['enzyme', 'function', 'culture', 'rennet'];

/** What rennet makes cheese of. */
export const CURDLED: readonly string[] = ['milk'];

/** "Lactose-free" or "gluten-free" before one of these, or before a lactose food, reaches no further. */
export const ENDS_A_CLAIM: readonly string[] = ['wheat', 'cheese', 'butter'];

/** Names that mean something else in other languages. */
export const FALSE_FRIENDS: readonly string[] = ['pasta'];

/** What milk with rennet is when no salt ripens it. */
export const FRESH_CURD: readonly string[] = ['fresh-cheese', 'quark'];

/** A product of this name has its own list cleared as its recipe would be. */
export const LOW_BY_NAME: readonly string[] = ['soySauce', 'tofu', 'butter', 'vinegar'];

/** A product's name can say what its list leaves out: "dried cranberries" lists cranberries. */
export const NAMED_MORE_EXACTLY: Readonly<Record<string, string>> = {
  cranberry: 'dried-cranberry',
  fig: 'dried-fig',
  plum: 'prune',
};

/** Little or nothing of a free food is left in these: sunflower oil, lemon flavouring. */
export const LEAVES_ITS_SOURCE: readonly string[] = [
  'oil',
  'starch',
  'glucose',
  'lecithin',
  'vinegar',
  'flavouring',
  'flavoured',
];
