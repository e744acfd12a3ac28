import { TRACE_WEIGHT } from '../lexicon/foods';
import { ALLERGEN_FOODS, ALLERGEN_WORDS } from '../lexicon/relations';
import { isNoun, keysOf } from '../lexicon/terms';
import type { Piece } from './piece';
import { MIN_REPAIR_LENGTH } from './repairSpelling';

// A statement opens with a cue and runs to the end of its sentence at most. Full stops get lost, so each kind
// also ends where the words stop sounding like it: no statement may swallow a list.

/** The pieces from a cue up to the end of its sentence, its bracket or the next cue. */
interface Sentence {
  pieces: readonly Piece[];
  /** False when the cue stands in the middle of a list. */
  standsAlone: boolean;
}

/** Trigger names that storage advice uses in another sense. */
const EVERYDAY_NAMES = ['date', 'room', 'stock', 'fond'];
/** Triggers that a nutrition table lists. */
const TABLE_ROWS = ['lactose', 'polyols', 'fructose'];
const STAPLES = ['sugar', 'water', 'oil', 'starch', 'additive', 'function', 'flavouring', 'flour'];

const MAX_BROKEN_LENGTH = 20;

let allergenKeys: Set<string> | undefined;

function isOtherThanAllergen({ term, isGuess }: Piece): boolean {
  if (!term || !isNoun(term) || (isGuess && !term.food)) return false;
  allergenKeys ??= new Set(keysOf(ALLERGEN_WORDS));
  return !ALLERGEN_FOODS.includes(term.id) && !allergenKeys.has(term.key);
}

const isBreak = ({ type }: Piece): boolean =>
  type === 'comma' || type === 'lineBreak' || type === 'dash' || type === 'minorList';

function firstBreak(pieces: readonly Piece[]): number {
  const at = pieces.findIndex(isBreak);
  return at < 0 ? pieces.length : at;
}

/** Where the ingredient begins that the piece at `at` is part of: "wheat" for the "flour" of "wheat flour". */
function ingredientStart(pieces: readonly Piece[], at: number): number {
  const isNameStart = pieces[at]?.term?.role !== 'form' && pieces[at]?.term?.role !== 'generic';
  let start = isNameStart || !isNoun(pieces[at - 1]?.term) ? at : at - 1;
  while (start > 1 && pieces[start - 1]?.start === pieces[start]?.start) start--;
  while (start > 1 && pieces[start - 1]?.term?.role === 'descriptor') start--;
  return start;
}

/** A lone sentence that names nothing but trigger foods and allergens is a statement to its end. */
const namesOnlyTriggers = ({ pieces, standsAlone }: Sentence): boolean =>
  standsAlone && pieces.every((piece) => !isOtherThanAllergen(piece) || piece.term?.role === 'food');

/** "May contain nuts and milk": up to the first thing that is no allergen. */
function tracesLength(sentence: Sentence): number {
  const { pieces, standsAlone } = sentence;
  if (pieces.some((piece) => piece.type === 'minorList')) return 0;
  const other = pieces.findIndex(isOtherThanAllergen);
  if (other < 0) return pieces.length;
  // "May contain traces of garlic", but not the garlic of "may contain nuts, garlic".
  if (other < firstBreak(pieces) && namesOnlyTriggers(sentence)) return firstBreak(pieces);
  const length = ingredientStart(pieces, other);
  return standsAlone ? length : Math.min(length, firstBreak(pieces));
}

/** "Contains: milk, wheat" is an allergen line only if it names nothing else. */
function allergenLineLength({ pieces }: Sentence): number {
  return pieces.some((piece) => piece.type === 'minorList' || isOtherThanAllergen(piece)) ? 0 : pieces.length;
}

/** "Zonder ui en knoflook": the next food, and those tied to it with "and". */
function freeFromLength(sentence: Sentence): number {
  const { pieces } = sentence;
  // "Red no. 40"
  if (pieces[1]?.type !== 'word' && pieces[1]?.type !== 'colon') return 0;
  const hasWith = pieces.some((piece) => piece.text === 'met' || piece.text === 'with');
  if (namesOnlyTriggers(sentence) && !hasWith) return pieces.length;
  let awaitsFood = true;
  const length = pieces.findIndex((piece, at) => {
    if (piece.type !== 'word') return piece.type !== 'colon' && piece.type !== 'openHyphen';
    if (at === 0 || piece.start === pieces[at - 1]?.start) return false;
    if (['en', 'and', 'of', 'or'].includes(piece.text)) return !(awaitsFood = true);
    if (!awaitsFood && piece.term?.role !== 'form') return true;
    awaitsFood = piece.term?.role === 'descriptor' || piece.term?.role === 'glue';
    return false;
  });
  return length < 0 ? pieces.length : length;
}

/** Serving advice names foods freely, so only staples such as salt and sugar betray a list behind it. */
function servingLength({ pieces, standsAlone }: Sentence): number {
  const rest = firstBreak(pieces);
  const turnsIntoList = pieces.slice(rest).some((piece) => STAPLES.includes(piece.term?.id ?? ''));
  return standsAlone && !turnsIntoList ? pieces.length : rest;
}

/** Storage advice, addresses and nutrition tables have no cause to name a trigger, except with its grams. */
function noticeLength({ pieces, standsAlone }: Sentence): number {
  const trigger = pieces.findIndex(
    ({ term, text, isGuess }, at) =>
      term?.food &&
      term.food.weight > TRACE_WEIGHT &&
      (!isGuess || term.food.class === 'potent' || term.key.length > MIN_REPAIR_LENGTH) &&
      !EVERYDAY_NAMES.includes(text) &&
      !(
        TABLE_ROWS.includes(term.id) &&
        pieces.slice(Math.max(0, at - 2), at + 3).some((near) => near.type === 'number')
      ),
  );
  const length = trigger < 0 ? pieces.length : ingredientStart(pieces, trigger);
  return standsAlone ? length : Math.min(length, firstBreak(pieces));
}

const LENGTH_OF: Readonly<Record<string, (sentence: Sentence) => number>> = {
  traces: tracesLength,
  contains: allergenLineLength,
  without: freeFromLength,
  serving: servingLength,
  notice: noticeLength,
};

/** A line that ends in one of these is not the last of its sentence. */
const SENTENCE_GOES_ON = ['cue', 'and'];

function sentenceEnd(pieces: readonly Piece[], from: number): number {
  const isTable = pieces[from]?.term?.id === 'notice';
  let depth = 0;
  for (let at = from + 1; at < pieces.length; at++) {
    const { type, term } = pieces[at] as Piece;
    if (type === 'open') depth++;
    if (type === 'stop' || (type === 'close' && --depth < 0)) return at;
    if (type === 'lineBreak' && !isTable && !SENTENCE_GOES_ON.includes(pieces[at - 1]?.term?.role ?? ''))
      return at;
    if (term?.role === 'cue' || term?.role === 'heading') return at;
    // The heading of a further list: "Sauce: water, garlic".
    if (!isTable && pieces[at + 1]?.type === 'colon' && isOtherThanAllergen(pieces[at] as Piece)) return at;
  }
  return pieces.length;
}

/** Where the cue's sentence begins, if no ingredient stands between there and the cue. */
function sentenceStart(pieces: readonly Piece[], cue: number): number | undefined {
  for (let at = cue - 1; at >= 0; at--) {
    const piece = pieces[at] as Piece;
    if (piece.type === 'stop' || piece.type === 'lineBreak' || piece.zone === 'statement') return at + 1;
    if (piece.type === 'comma' || piece.type === 'open' || piece.term?.role === 'heading') return undefined;
    if (piece.term?.role === 'cue' || (isNoun(piece.term) && piece.term?.role !== 'form')) return undefined;
  }
  return 0;
}

/** In "aroma (bevat melk)" and "sauce contains: milk" the cue opens a note on the food before it. */
function opensNote(pieces: readonly Piece[], at: number, isInBrackets: boolean): boolean {
  return (
    pieces[at]?.term?.id === 'contains' &&
    (isInBrackets || (isNoun(pieces[at - 1]?.term) && pieces[at - 1]?.term?.role !== 'form'))
  );
}

/** "Onion and garlic free", "uivrij": the food before it, or all foods of a sentence that it ends. */
function freeStart(pieces: readonly Piece[], free: number): number {
  let start = free;
  while (start > 0 && (isNoun(pieces[start - 1]?.term) || pieces[start - 1]?.term?.role === 'and')) start--;
  const endsSentence = (pieces[free + 1]?.type ?? 'stop') === 'stop';
  if (endsSentence && (pieces[start - 1]?.type ?? 'stop') === 'stop') return start;
  return pieces[free]?.text !== 'vrije' || pieces[free - 1]?.start === pieces[free]?.start
    ? Math.max(start, free - 1)
    : free;
}

/** Dutch ends a statement with its verb, so a stray full stop in "kan melk. soja bevatten" did not end it. */
function brokenStatementStart(pieces: readonly Piece[], verb: number): number {
  for (let at = verb - 1; at >= Math.max(0, verb - MAX_BROKEN_LENGTH); at--) {
    const piece = pieces[at] as Piece;
    if (piece.zone === 'statement') return at + 1;
    if (isOtherThanAllergen(piece) || piece.term?.role === 'heading') break;
  }
  return verb;
}

/** Moves allergen lines, free-from claims, advice and nutrition tables out of the list. */
export function leaveOutStatements(pieces: readonly Piece[]): void {
  const leaveOut = (from: number, to: number): void => {
    for (const piece of pieces.slice(from, to)) piece.zone = 'statement';
  };
  let isInBrackets = false;
  let standsAlone = false;
  for (let at = 0; at < pieces.length; at++) {
    const { type, term, isGuess } = pieces[at] as Piece;
    if (type === 'open' || type === 'close' || type === 'stop') isInBrackets = type === 'open';
    if (term?.key === 'bevatten') leaveOut(brokenStatementStart(pieces, at), at + 1);
    if (term?.id === 'free') leaveOut(freeStart(pieces, at), at + 1);
    if (term?.role !== 'cue' || opensNote(pieces, at, isInBrackets)) continue;
    // These two hide any food, which a guess may not.
    if (isGuess && (term.id === 'without' || term.id === 'serving')) continue;

    const start = sentenceStart(pieces, at);
    // A second cue of one statement stands where the first stood.
    if (start === undefined || pieces[start - 1]?.zone !== 'statement') {
      const isListed = pieces[at - 1]?.type === 'comma' || pieces[at - 1]?.type === 'open';
      standsAlone = start !== undefined || (term.id === 'notice' && !isListed);
    }
    const sentence = { pieces: pieces.slice(at, sentenceEnd(pieces, at)), standsAlone };
    const length = LENGTH_OF[term.id]?.(sentence) ?? 0;
    if (length > 0) leaveOut(start ?? at, at + length);
  }
}
