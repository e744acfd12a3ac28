import { FRUIT } from './triggers/fruit';

// How neighbouring words change each other. Every id is that of a food or a word list.

/** The sources that a food's making leaves without their FODMAPs. Onion and garlic are never among them. */
export interface Clearing {
  /** Cleared when they stand right before it: wheat starch, tarwezetmeel. */
  inName?: readonly string[];
  /** Cleared when named bare after it: dextrose (wheat), boter van melk. */
  inNote?: readonly string[];
  /** Cleared in any form in its sub-list: soy sauce (soybeans, wheat flour). */
  inRecipe?: readonly string[];
}

const CEREALS = ['wheat', 'rye', 'barley', 'spelt', 'kamut', 'oats'];
const MALTS = ['malted-barley', 'malt-extract'];
const SOY = ['soy', 'soybean'];
const PULSES = ['pea', 'split-pea', 'beans', 'chickpea', 'lentil', 'lupin'];
const NUTS = ['almond', 'hazelnut', 'cashew', 'pistachio', 'coconut'];
const CELERY = ['celery', 'celery-seasoning'];
const FRUITS = FRUIT.map((food) => food.id);

/** What the law makes a label name in brackets, however little of it is left. */
const ALLERGEN_SOURCES = [...CEREALS, ...SOY, ...CELERY, 'milk', 'lupin'];
const TASTES = [
  ...FRUITS,
  ...NUTS,
  ...MALTS,
  'honey',
  'milk',
  'cream',
  'yoghurt',
  'milk-chocolate',
  'mushroom',
];

const madeFrom = (...sources: string[]): Clearing => ({ inName: sources, inNote: sources });
const ADDITIVE: Clearing = { inNote: ALLERGEN_SOURCES };
const MILK_PRODUCT: Clearing = { inNote: ['milk', 'lactose'] };
const SET_MILK: Clearing = { inName: ['milk'], inNote: ['lactose'], inRecipe: ['milk'] };
const FLAVOUR: Clearing = { inName: TASTES, inNote: [...ALLERGEN_SOURCES, ...FRUITS, ...NUTS] };

export const CLEARINGS: Readonly<Record<string, Clearing>> = {
  starch: madeFrom(...CEREALS, ...PULSES, 'sweet-potato'),
  glucose: madeFrom('wheat', 'barley'),
  'glucose-fructose-syrup': madeFrom('wheat'),
  'fructose-syrup': madeFrom('wheat'),
  gluten: madeFrom(...CEREALS),
  protein: madeFrom(...CEREALS),
  fibre: madeFrom('wheat', 'oats', 'pea', 'soy'),
  oil: madeFrom(...SOY, ...NUTS, 'wheat', 'avocado', 'apricot', 'mango', 'grape', 'spices'),
  lecithin: madeFrom(...SOY),
  pectin: madeFrom('apple'),
  vinegar: { inName: [...CEREALS, ...MALTS, ...FRUITS], inRecipe: [...CEREALS, ...MALTS, 'apple', 'grape'] },
  spirit: { inNote: [...CEREALS, ...MALTS] },
  sugar: { inName: ['beetroot'], inNote: ['beetroot', 'wheat'] },
  'soy-sauce': { inRecipe: [...SOY, 'soy-flour', 'wheat', 'flour', 'hydrolysed-soy'] },
  tofu: { inName: ['soy'], inRecipe: SOY },
  butter: { inRecipe: ['milk', 'cream'] },
  cheese: { inName: ['milk'], inRecipe: ['milk'] },
  'whey-isolate': { inNote: ['milk'] },
  casein: madeFrom('milk', 'milk-protein'),
  culture: { inName: ['milk', 'yoghurt', 'buttermilk'], inNote: ALLERGEN_SOURCES },
  colour: { inNote: [...ALLERGEN_SOURCES, 'amaranth'] },
  flavouring: FLAVOUR,
  flavoured: { inName: TASTES },
  additive: ADDITIVE,
  function: ADDITIVE,
  sweetener: ADDITIVE,
  enzyme: ADDITIVE,
  rennet: ADDITIVE,
  yeast: ADDITIVE,
  'yeast-extract': ADDITIVE,
  spices: { inNote: CELERY },
  stock: { inNote: CELERY },

  // These foods are counted themselves, so their source would be the same food a second time.
  yoghurt: SET_MILK,
  buttermilk: SET_MILK,
  quark: SET_MILK,
  'fresh-cheese': SET_MILK,
  milk: MILK_PRODUCT,
  cream: { ...MILK_PRODUCT, inName: ['milk'] },
  'condensed-milk': { inRecipe: ['milk'] },
  'milk-powder': MILK_PRODUCT,
  'milk-protein': { inNote: ['milk'] },
  whey: MILK_PRODUCT,
  'whey-protein': MILK_PRODUCT,
  lactose: MILK_PRODUCT,
  'galacto-oligosaccharides': { inNote: ['milk'] },
  lactitol: { inNote: ['milk'] },

  soybean: { inNote: ['soy'] },
  'soy-flour': { inNote: SOY },
  soy: { inNote: ['soybean'] },
  'hydrolysed-soy': { inNote: SOY },
  sourdough: madeFrom('wheat', 'spelt'),
  'malted-barley': { inNote: ['barley'] },
  'malt-extract': { inNote: ['barley', 'malted-barley'] },
  spelt: { inNote: ['wheat'] },
  kamut: { inNote: ['wheat'] },
  inulin: { inName: ['agave'], inNote: ['agave'] },
  oligofructose: { inNote: ['inulin'] },
};

const STAPLES = ['starchy', ...CEREALS.filter((id) => id !== 'oats'), 'sourdough', 'amaranth'];
const MILLED = [
  ...STAPLES,
  ...PULSES,
  ...SOY,
  'soy-flour',
  ...NUTS,
  ...MALTS,
  'oats',
  'potato',
  'sweet-potato',
  'seed',
];

/** A word that is no trigger of its own once one of these sources is named with it: rice flour, citrus fibre. */
export const YIELDS_TO: Readonly<Record<string, readonly string[]>> = {
  flour: [...MILLED, 'carob', 'banana', 'spice'],
  pasta: [...MILLED, 'cocoa', 'spice', 'spices', 'garlic', 'date', 'fig', 'fruity', 'soy-sauce'],
  bakery: STAPLES,
  beans: ['cocoa', 'soybean'],
  'fruit-juice': ['apple', 'pear'],
  fibre: [
    ...MILLED,
    ...FRUITS,
    'fruity',
    'vegetable',
    'cocoa',
    'additive',
    'look-alike',
    'inulin',
    'oligofructose',
  ],
  flavouring: [...TASTES, 'fruity', 'cocoa', 'spice', 'butter', 'onion', 'garlic'],
};

/** The trace that a food counts as where the label calls it a colour. */
export const COLOURINGS: Readonly<Record<string, string>> = {
  beetroot: 'beetroot-colouring',
  'sweet-potato': 'sweet-potato-colouring',
  apple: 'fruit-colouring',
  cherry: 'fruit-colouring',
  grape: 'fruit-colouring',
  'fruit-juice': 'fruit-colouring',
};

/** Brackets that name one of these, water and salt included, hold a recipe and are no source note. */
export const RECIPE_STAPLES: readonly string[] = ['water', 'sugar'];

/** The plain foods that a source note names beside a trigger. */
export const PLAIN_SOURCES: readonly string[] = [
  'seed',
  'starchy',
  'potato',
  'gluten',
  'animal',
  'savoury',
  'fruity',
];

/** English leaves these shared endings without a hyphen: soybean and palm oil. */
export const SHARED_ENDINGS: readonly string[] = ['oil', 'starch', 'lecithin'];

/** What stands beside the milk in a list for ripened cheese. */
export const CHEESE_MAKING: readonly string[] = [
  'milk',
  'cream',
  'water',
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
  'savoury',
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
  'soy-sauce',
  'tofu',
];

export const SUGAR_SUBSTITUTES: readonly string[] = [
  'sweetener',
  'sorbitol',
  'maltitol',
  'isomalt',
  'xylitol',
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

/** Their green part is low. */
export const LOW_WHEN_GREEN: readonly string[] = ['leek', 'spring-onion'];

/** No trigger as one name, but perhaps two ingredients that lost their comma. */
export const LOW_AS_ONE_NAME: readonly string[] = ['garlic-oil'];

/** "Lactose-free" or "gluten-free" before one of these, or before a lactose food, reaches no further. */
export const ENDS_A_CLAIM: readonly string[] = ['wheat', 'cheese', 'butter'];

/** What a dish counts as when its usual recipe has onion or garlic. */
export const DISH_WITH_ONION: readonly string[] = ['savoury-preparation'];

/** A bare number after one of these is an E-number: humectant (420). */
export const NUMBERED_KINDS: readonly string[] = ['function', 'sweetener', 'colour', 'additive'];

/** No food is mostly one of these. */
export const MINOR_KINDS: readonly string[] = ['function', 'colour', 'flavouring', 'lecithin', 'additive'];

/** Serving advice names foods freely, but only a list names these. */
export const LIST_STAPLES: readonly string[] = [
  'sugar',
  'water',
  'oil',
  'starch',
  'additive',
  'function',
  'flavouring',
  'flour',
];

/** Triggers that a nutrition table lists. */
export const TABLE_ROWS: readonly string[] = ['lactose', 'polyols', 'fructose'];

/** Triggers that a nutrition table adds to a serving. */
export const SERVED_WITH: readonly string[] = ['milk'];

/** Names that mean something else in other languages. */
export const FALSE_FRIENDS: readonly string[] = ['pasta'];

/** What milk with rennet is when no salt ripens it. */
export const FRESH_CURD: readonly string[] = ['fresh-cheese', 'quark'];

/** A product of this name has its own list cleared as its recipe would be. */
export const LOW_BY_NAME: readonly string[] = ['soy-sauce', 'tofu', 'butter', 'vinegar'];

/** A product's name can say what its list leaves out: "dried cranberries" lists cranberries. */
export const NAMED_MORE_EXACTLY: Readonly<Record<string, string>> = {
  cranberry: 'dried-cranberry',
  fig: 'dried-fig',
  plum: 'prune',
};

/** Labels give the Latin name of these. */
export const HAS_SPECIES: readonly string[] = [
  'savoury',
  'vegetable',
  'fruity',
  'cocoa',
  'seed',
  'spice',
  'starchy',
];

/** Foods that allergen statements name. */
export const ALLERGEN_FOODS: readonly string[] = [...ALLERGEN_SOURCES, ...NUTS, 'lactose', 'milk-protein'];

/** The other words of allergen statements that name an ingredient. */
export const ALLERGEN_WORDS = `gluten, nut, peanut, groundnut, walnut, pecan, macadamia, brazil nut, pine nut, egg,
  fish, shellfish, crustacean, mollusc, mollusk, shrimp, prawn, crab, mustard, sesame, seed, sulphite, sulfite,
  sulphur, sulfur, dioxide, cereal, grain, protein, product, derivative, shell, piece, noot, noten, schaalvruchten, dopvruchten,
  pinda, aardnoot, aardnoten, arachide, walnoot, walnoten, pecannoten, paranoten, ei, eieren, vis, schaaldieren,
  weekdieren, schelpdieren, mosterd, sesam, zaad, zaden, sulfiet, zwavel, graan, granen, eiwit, producten,
  bestanddelen, milk ingredients, milk solids, melkbestanddelen, melkderivaten`;
