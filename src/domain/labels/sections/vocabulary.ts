import { ALLERGEN_SOURCES, NUTS } from '../../foods/clearings';
import { wordSet } from '../../words/term';

// The words and ids that steer this stage, whatever else they mean in the dictionary.

export const OR = wordSet('of, or');

export const AND_OR = wordSet('en, and, of, or');

export const WITH = wordSet('met, with');

/** A number before one of these is a cooking time or a temperature. */
export const COOKING_UNITS = wordSet(
  'min, mins, minute, minutes, minuut, minuten, seconds, seconden, degrees, graden',
);

/** A nutrition table gives a serving of milk in these: "per 30 g with 125 ml skimmed milk". */
export const SERVING_UNITS = wordSet('ml');

/** Trigger names that storage advice uses in another sense. */
export const EVERYDAY_NAMES = wordSet('date, room, stock, fond');

/** Dutch ends a statement with its verb: "kan melk bevatten". */
export const CLOSING_VERBS = wordSet('bevatten');

/** Claims that follow the foods that they are about: "nuts may be present", "glutenvrij". */
export const CLOSING_CUES = wordSet('maybepresent');

export const FREE_FROM_ENDING = /(?:free|vrij)$/;

/** By itself this form of "free" is about the next word: "vrije uitloop". */
export const FREE_BEFORE_NOUN = wordSet('vrije');

/** Stands between advice and its article: "stir in the milk". */
export const VERB_PARTICLES = wordSet('in');

/** What a pack prints before a section: "FR:", "(NL)". */
export const LANGUAGE_CODES = wordSet('nl, be, en, gb, uk, fr, de, es, it, pt, pl, se, dk');

/** How the two words of a Latin species name end: "Penaeus monodon". */
export const LATIN_ENDING = /(?:[aeiou]s|um|a|o|on|[ae]r|ii|ae|ei|[aeiy]x|ops|yi|ri|ss|ns|spp)$/;

/** Letters that Dutch and English words lack, or have only in loans that the dictionary knows. */
export const FOREIGN_LETTERS = /[àáâãäåæçèéêìíîñòóôõøùúûýßąćčęěğıłńřśşšźżžő]/i;

/** Headings that French shares with English, but for its accent. */
export const ACCENTED_HEADINGS = wordSet('ingredient, ingredients');

/** Words that many languages spell alike, and that show none. */
export const INTERNATIONAL_WORDS =
  wordSet(`de, a, e, i, d, l, g, in, en, per, min, bio, extra, salt, pepper, peber,
  cacao, vanille, vanilla, paprika, chili, chilli, oregano, koriander, kurkuma, curcuma, cumin, dill, dille, quinoa,
  aroma, orange, olive, tomaten, tomat, chia, soja, lecithine, pectine, gelatine, agar, guar, xanthan, stevia,
  maltodextrine, dextrine, mais, basilicum, sesame, sesam, macadamia, pistache, banane, ananas, cafe, caramel, curry,
  gluten, fruit, fruits, ferments, ferment, sodium, potassium, calcium, vitamine, carbonate, citrate, nitrite,
  antioxydant, colorant, extract, creme, courgette, aubergine, pasta, margarine, mayonnaise, vinaigrette, sauce`);

/** Serving advice names foods freely, but only a list names these. */
export const LIST_STAPLES: readonly string[] = [
  'sugar',
  'water',
  'salt',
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

/** Labels give the Latin name of these. */
export const HAS_SPECIES: readonly string[] = [
  'meat',
  'fish',
  'herb',
  'vegetable',
  'fruit',
  'cocoa',
  'coffee',
  'tea',
  'botanical',
  'nut',
  'oilseed',
  'spice',
  'grain',
];

/** Foods that allergen statements name. */
export const ALLERGEN_FOODS: readonly string[] = [...ALLERGEN_SOURCES, ...NUTS, 'lactose', 'milk-protein'];

/** The other words of allergen statements that name an ingredient. */
export const ALLERGEN_WORDS = `gluten, nut, peanut, groundnut, walnut, pecan, macadamia, macadamia nut, brazil nut, pine nut, egg,
  fish, shellfish, crustacean, mollusc, mollusk, shrimp, prawn, crab, mustard, sesame, seed, sulphite, sulfite,
  sulphur, sulfur, dioxide, cereal, grain, protein, product, derivative, shell, piece, noot, noten, schaalvruchten, dopvruchten,
  pinda, aardnoot, aardnoten, arachide, walnoot, walnoten, pecannoten, paranoten, ei, eieren, vis, schaaldieren,
  weekdieren, schelpdieren, mosterd, sesam, zaad, zaden, sulfiet, zwavel, graan, granen, eiwit, producten,
  bestanddelen, milk ingredients, milk solids, melkbestanddelen, melkderivaten`;
