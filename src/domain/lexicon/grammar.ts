import { wordSet } from './wordList';

// Words that steer the reading, whatever else they mean in the lexicon.

export const OR = wordSet('of, or');
export const AND_OR = wordSet('en, and, of, or');
export const WITH = wordSet('met, with');

/** English leaves a shared ending without a hyphen after these: soybean and palm oil. */
export const SHARES_ENDING = wordSet('and, or');

/** "wheat-derived dextrose" */
export const SOURCE_ADJECTIVES = wordSet('derived, based');

/** A number before one of these is a quantity. */
export const UNITS = wordSet('g, kg, mg, mcg, μg, ml, kj, kcal, iu, ie');

/** A nutrition table gives a serving of milk in these: "per 30 g with 125 ml skimmed milk". */
export const SERVING_UNITS = wordSet('ml');

/** Dutch trigger names that are everyday English words. */
export const ENGLISH_HOMONYMS = wordSet('look, room, peer, fond');

/** Small words that are as often a misread stroke, and so show no language. */
export const STROKES = wordSet('i');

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

export const SALT_NAME = /salt$/;

/** What a pack prints before a section: "FR:", "(NL)". */
export const LANGUAGE_CODES = wordSet('nl, be, en, gb, uk, fr, de, es, it, pt, pl, se, dk');
