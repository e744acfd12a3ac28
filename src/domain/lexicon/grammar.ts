import { wordSet } from './wordList';

// Words that steer the reading, whatever else they mean in the lexicon.

export const OR = wordSet('of, or');
export const AND_OR = wordSet('en, and, of, or');
export const WITH = wordSet('met, with');

/** After "less than 2%", these open a list that it is said of. */
export const OPENS_MINOR_LIST = wordSet('of, van, each');

/** English leaves a shared ending without a hyphen after these: soybean and palm oil. */
export const SHARES_ENDING = wordSet('and, or');

/** Stands between a source and what is made of it: "wheat-derived dextrose", "soybean salad oil". */
export const BEFORE_PRODUCT = wordSet('derived, based, salad');

/** A number before one of these is a quantity. */
export const UNITS = wordSet('g, kg, mg, mcg, μg, ml, kj, kcal, iu, ie');

/** A pack's front gives its contents in these. */
export const PACK_UNITS = wordSet('g, gr, gram, kg, ml, cl, l, liter, litre, oz, lb, fl, ge, mle');

/** A number before one of these is a cooking time or a temperature. */
export const COOKING_UNITS = wordSet(
  'min, mins, minute, minutes, minuut, minuten, seconds, seconden, degrees, graden',
);

/** A nutrition table gives a serving of milk in these: "per 30 g with 125 ml skimmed milk". */
export const SERVING_UNITS = wordSet('ml');

/** Dutch trigger names that are everyday English words. */
export const ENGLISH_HOMONYMS = wordSet('look, room, peer, fond');

/** Small English words that show no language: units, and a misread stroke. */
export const NO_LANGUAGE = wordSet('i, e, g, gr, gram, kg, ml, cl, dl, l, cup, x, pot, per');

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

/** A name that calls its food a colour. */
export const COLOUR_NAME = /^(?:colou?r(?!ed)|kleur)/;

export const SALT_NAME = /(?:salt|zout|brine|pekel)$/;

/** What a pack prints before a section: "FR:", "(NL)". */
export const LANGUAGE_CODES = wordSet('nl, be, en, gb, uk, fr, de, es, it, pt, pl, se, dk');

/** Small words that name a vitamin or a kind of additive. */
export const LETTER_NAMES = wordSet('a, b, c, d, e, k, i, ii, iv, l');

/** Open names that only say what kind of thing the word before them is: "citrus fruit", "kemirinoten". */
export const CLASS_NAMES = wordSet(
  'nut, fruit, berries, cereal, noot, noten, vrucht, vruchten, graan, granen, bar, reep, salad',
);

/** Forms that hide their source when they stand alone: "plant extracts", "juice". */
export const MADE_OF_ANYTHING =
  wordSet(`base, blend, compote, concentrate, extract, glaze, jam, juice, marmalade, mix,
  paste, powder, preparation, puree, spread, syrup, basis, bereiding, concentraat, concentraten, confituur, glazuur,
  mengsel, moes, poeder, preparaat, sap, sappen, siroop, stroop`);

/** With one of these, such a form hides its source in a sub-list too. */
export const UNNAMED_SOURCES = wordSet('vegetable');

/** Additive functions that polyols have, so that one without a name may be a polyol. */
export const POLYOL_FUNCTIONS = wordSet(
  'sweetener, humectant, zoetstof, zoetstoffen, zoetmiddel, bevochtigingsmiddel, bulkmiddel, vulstof',
);

/** Tofu of these kinds is not drained, and keeps its GOS. */
export const UNDRAINED = wordSet('silken, silky, soft, zijde, zijden, zacht, zachte');

/** How the two words of a Latin species name end: "Penaeus monodon". */
export const LATIN_ENDING = /(?:[aeiou]s|um|a|o|on|[ae]r|ii|ae|ei|[aeiy]x|ops|yi|ri|ss|ns|spp)$/;

/** Letters that Dutch and English words lack, or have only in loans that the lexicon knows. */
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
