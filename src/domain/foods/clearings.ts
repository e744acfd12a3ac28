import { TRIGGERS } from './catalogue';

// How foods that are named together change each other. An id is that of a trigger, a kind of free food or a word list.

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
export const NUTS = ['almond', 'hazelnut', 'cashew', 'pistachio', 'coconut'];
const CELERY = ['celery', 'celery-seasoning'];
const FRUITS = TRIGGERS.filter(({ kind, id }) => kind === 'fruit' || id === 'fruit-juice').map(
  ({ id }) => id,
);

/** What the law makes a label name in brackets, however little of it is left. */
export const ALLERGEN_SOURCES = [...CEREALS, ...SOY, ...CELERY, 'milk', 'lupin'];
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
  soySauce: { inRecipe: [...SOY, 'soy-flour', 'wheat', 'flour', 'hydrolysed-soy'] },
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

const STAPLES = ['grain', 'cereal', ...CEREALS.filter((id) => id !== 'oats'), 'sourdough', 'amaranth'];
const DOUGHS = [...STAPLES, ...PULSES, ...SOY, 'soy-flour', 'oats', 'sweet-potato'];
const MILLED = [...DOUGHS, ...NUTS, ...MALTS, 'potato', 'nut', 'oilseed'];
/** The kinds of free food that give a sweet taste. */
const AROMATIC = ['cocoa', 'coffee', 'tea', 'wine', 'drink', 'sweet', 'spice', 'botanical'];

/** The kinds of wheat food whose names mean wheat only when no other source is named: rice flour. */
export const WHEAT_UNLESS: Readonly<Partial<Record<string, readonly string[]>>> = {
  flour: [...MILLED, 'carob', 'banana', 'spice'],
  pasta: DOUGHS,
  noodles: DOUGHS,
  bread: [...STAPLES, 'starch'],
  biscuit: [...STAPLES, 'starch'],
};

/** A word that is no trigger of its own once one of these sources is named with it: rice flour, citrus fibre. */
export const YIELDS_TO: Readonly<Partial<Record<string, readonly string[]>>> = {
  ...WHEAT_UNLESS,
  beans: ['cocoa', 'coffee', 'soybean'],
  'fruit-juice': ['apple', 'pear'],
  fibre: [
    ...MILLED,
    ...FRUITS,
    ...AROMATIC,
    'fruit',
    'vegetable',
    'sugar',
    'additive',
    'look-alike',
    'inulin',
    'oligofructose',
  ],
  flavouring: [...TASTES, ...AROMATIC, 'fruit', 'butter', 'onion', 'garlic'],
};

/** In Dutch, "pasta" after one of these is a paste: "hazelnootpasta". */
export const PASTE_SOURCES: readonly string[] = [
  ...MILLED,
  ...AROMATIC,
  'spices',
  'garlic',
  'date',
  'fig',
  'fruit',
  'soySauce',
];

/** Their green part is low. */
export const LOW_WHEN_GREEN: readonly string[] = ['leek', 'spring-onion'];

/** No trigger as one name, but on a label perhaps two ingredients that lost their comma. */
export const LOW_AS_ONE_NAME: readonly string[] = ['garlic-oil'];
