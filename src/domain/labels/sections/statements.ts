import { isUnknown, type Piece } from '../tokens/piece';
import { isOtherThanAllergen, STATEMENT_LENGTH } from './statementLength';
import { CLOSING_CUES, CLOSING_VERBS, FREE_BEFORE_NOUN, FREE_FROM_ENDING } from './vocabulary';

const MAX_BROKEN_LENGTH = 20;

/** A line that ends in one of these is not the last of its sentence. */
const SENTENCE_GOES_ON = ['cue', 'and'];

/** The full stop in "may contain egg. wheat and milk": the allergens before it are not closed, and only more follow. */
function isStrayStop(pieces: readonly Piece[], cue: number, stop: number): boolean {
  if (pieces[cue]?.term?.id !== 'traces' || stop - cue > MAX_BROKEN_LENGTH) return false;
  if (!pieces.slice(0, cue).some(({ term }) => term?.isNoun)) return false;
  if (pieces[stop + 1]?.type !== 'word' || CLOSING_VERBS.has(pieces[stop - 1]?.text ?? '')) return false;
  if (pieces.slice(cue, stop).some(({ term }) => term?.role === 'and')) return false;
  const after = pieces.slice(stop + 1, stop + MAX_BROKEN_LENGTH);
  const end = after.findIndex(({ type }) => type === 'stop');
  return (end < 0 ? after : after.slice(0, end)).every((piece) =>
    piece.type === 'word' ? !isUnknown(piece) && !isOtherThanAllergen(piece) : piece.type === 'comma',
  );
}

function sentenceEnd(pieces: readonly Piece[], from: number): number {
  const isTable = pieces[from]?.term?.id === 'notice';
  let depth = 0;
  for (let at = from + 1; at < pieces.length; at++) {
    const { type, term } = pieces[at] as Piece;
    if (type === 'open') depth++;
    if (type === 'stop' && isStrayStop(pieces, from, at)) continue;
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
    if (piece.term?.role === 'cue' || (piece.term?.isNoun && piece.term?.role !== 'form')) return undefined;
  }
  return 0;
}

/** In "aroma (bevat melk)" and "sauce contains: milk" the cue opens a note on the food before it. */
function opensNote(pieces: readonly Piece[], at: number, isInBrackets: boolean): boolean {
  return (
    pieces[at]?.term?.id === 'contains' &&
    (isInBrackets || (!!pieces[at - 1]?.term?.isNoun && pieces[at - 1]?.term?.role !== 'form'))
  );
}

const isClaim = ({ term }: Piece): boolean =>
  term?.id === 'free' ||
  CLOSING_CUES.has(term?.key ?? '') ||
  (term?.role === 'descriptor' && FREE_FROM_ENDING.test(term.key));

/** Where a sentence begins that only names foods and ends in its claim: "Onion, garlic and wheat free". */
function claimedFoodsStart(pieces: readonly Piece[], claim: number): number | undefined {
  if ((pieces[claim + 1]?.type ?? 'stop') !== 'stop') return undefined;
  const isTied = pieces.slice(Math.max(0, claim - 2), claim).some(({ term }) => term?.role === 'and');
  if (!isTied && pieces[claim]?.term?.id !== 'free') return undefined;
  let hasComma = false;
  for (let at = claim - 1; at >= 0; at--) {
    const { type, term } = pieces[at] as Piece;
    if (type === 'stop') return at + 1;
    if (type === 'comma' && isTied) hasComma = true;
    else if (type !== 'openHyphen' && (type !== 'word' || !term || term.role === 'heading')) return undefined;
    // Between commas, salt or sugar shows that this is a list and no claim.
    if (hasComma && !term?.trigger && isOtherThanAllergen(pieces[at] as Piece)) return undefined;
  }
  return hasComma ? undefined : 0;
}

/** "Onion free", "uivrij": the food before it, but not the one before "vrije uitloop". */
function freeStart(pieces: readonly Piece[], free: number): number {
  const before = pieces[free - 1];
  const isOwnWord = FREE_BEFORE_NOUN.has(pieces[free]?.text ?? '') && before?.start !== pieces[free]?.start;
  return before?.term?.isNoun && !isOwnWord ? free - 1 : free;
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

function leaveOut(pieces: readonly Piece[], from: number, to: number): void {
  for (const piece of pieces.slice(from, to)) piece.zone = 'statement';
}

/** Moves allergen lines, free-from claims, advice and nutrition tables out of the list. */
export function leaveOutStatements(pieces: readonly Piece[]): void {
  let isInBrackets = false;
  let standsAlone = false;
  for (let at = 0; at < pieces.length; at++) {
    const { type, term, isGuess } = pieces[at] as Piece;
    if (type === 'open' || type === 'close' || type === 'stop') isInBrackets = type === 'open';
    if (!term || term.isNoun) continue;
    if (CLOSING_VERBS.has(term.key)) leaveOut(pieces, brokenStatementStart(pieces, at), at + 1);
    if (isClaim(pieces[at] as Piece)) {
      const start = claimedFoodsStart(pieces, at) ?? (term.id === 'free' ? freeStart(pieces, at) : undefined);
      if (start !== undefined) leaveOut(pieces, start, at + 1);
    }
    if (term.role !== 'cue' || opensNote(pieces, at, isInBrackets)) continue;
    // These cues can leave out any food, so a word that was only guessed to be one is ignored.
    if (isGuess && (term.id === 'without' || term.id === 'serving')) continue;

    const start = sentenceStart(pieces, at);
    // A second cue in the same statement stands alone, or inside a list, as the first one did.
    if (start === undefined || pieces[start - 1]?.zone !== 'statement') {
      const isListed = pieces[at - 1]?.type === 'comma' || pieces[at - 1]?.type === 'open';
      standsAlone = start !== undefined || (term.id === 'notice' && !isListed);
    }
    const sentence = { pieces: pieces.slice(at, sentenceEnd(pieces, at)), standsAlone };
    const length = STATEMENT_LENGTH[term.id]?.(sentence) ?? 0;
    if (length > 0) leaveOut(pieces, start ?? at, at + length);
  }
}
