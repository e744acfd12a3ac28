import { keysOf } from '../../words/term';
import { isUnknown, type Piece } from '../tokens/piece';
import { UNITS } from '../vocabulary';
import { ADVICE_WORDS, SENTENCE_WORDS } from './directionWords';
import { COOKING_UNITS, VERB_PARTICLES } from './vocabulary';

type Kind = 'advice' | 'talk';

const MIN_SIGNALS = 2;
/** A sentence that opens with "mix" or "voeg" is advice, with up to this many foods in it. */
const OPENING_ADVICE = 6;

let signals: Map<string, Kind> | undefined;

function signalOf(piece: Piece | undefined): Kind | undefined {
  signals ??= new Map([
    ...keysOf(SENTENCE_WORDS).map((key): [string, Kind] => [key, 'talk']),
    ...keysOf(ADVICE_WORDS).map((key): [string, Kind] => [key, 'advice']),
  ]);
  return piece && signals.get(piece.text);
}

/** A word that also describes food needs an article after it: "fruit de ui", but "stir fry vegetables". */
function givesAdvice(clause: readonly Piece[], at: number): boolean {
  const word = clause[at] as Piece;
  if (signalOf(word) !== 'advice') return false;
  const next = clause[VERB_PARTICLES.has(clause[at + 1]?.text ?? '') ? at + 2 : at + 1];
  return !word.term || ['cue', 'other'].includes(word.term.role) || signalOf(next) === 'talk';
}

/** What the words up to a comma are, given the clause before them in their sentence. Null for ingredients. */
function kindOf(clause: readonly Piece[], before: Kind | null): Kind | null {
  // A stray letter after the list is a speck or a logo.
  if (clause.every(({ type, start, end }) => type !== 'word' || end - start === 1) && clause.some(isUnknown))
    return 'talk';
  let count = before ? 1 : 0;
  let nouns = 0;
  let isAdvice = before === 'advice';
  for (let at = 0; at < clause.length; at++) {
    const piece = clause[at] as Piece;
    const { type, term, start } = piece;
    if (type === 'percentage' || type === 'open' || term?.role === 'heading') return null;
    // The parts of a compound are one noun.
    if (start === clause[at + 1]?.start) continue;
    if (start === clause[at - 1]?.start) nouns++;
    else if (givesAdvice(clause, at)) {
      isAdvice = true;
      count++;
    } else if (signalOf(piece) === 'talk' || (isAdvice && (type === 'number' || term?.role === 'and')))
      count++;
    else if (term?.isNoun) nouns++;
  }
  if (count < MIN_SIGNALS || nouns > count + 1) return null;
  if (isAdvice) return 'advice';
  // "The filling is made with milk" may be all that the text says of it.
  return clause.some(({ term }) => term?.trigger || (term?.food && term.role === 'dish')) ? null : 'talk';
}

/** Whether a sentence has the verbs and articles of directions or sales talk, and too few foods to hold a list too. */
export function isRunningText(sentence: readonly Piece[], followsProse: boolean): boolean {
  if (!sentence.some(signalOf)) return false;
  const first = sentence.findIndex(({ type }) => type === 'word');
  const opens = (at: number): boolean => at === first || sentence[at - 1]?.type === 'colon';
  // A sentence after directions is probably directions too, so it gets a head start.
  let count = followsProse ? OPENING_ADVICE : 0;
  let nouns = 0;
  sentence.forEach((piece, at) => {
    if (givesAdvice(sentence, at)) count += opens(at) ? OPENING_ADVICE : MIN_SIGNALS;
    else if (piece.type === 'number' && COOKING_UNITS.has(sentence[at + 1]?.text ?? ''))
      count += OPENING_ADVICE;
    else if (piece.zone !== 'list') return;
    else if (signalOf(piece) === 'talk' && !UNITS.has(piece.text)) count++;
    else if (piece.term?.isNoun) nouns++;
  });
  return count >= MIN_SIGNALS && count >= nouns;
}

/** Moves advice and sales talk after the list out of it. Each clause must show by itself that it is no list. */
export function leaveOutProse(pieces: readonly Piece[]): void {
  // The first sentence is never left out.
  const from = pieces.findIndex(({ type }) => type === 'stop' || type === 'lineBreak');
  if (from < 0) return;
  let hasList = pieces.some(({ zone, term }, at) => at < from && zone === 'list' && term?.isNoun);
  let opensSentence = false;
  let before: Kind | null = null;
  let clause: Piece[] = [];
  for (let at = from; at <= pieces.length; at++) {
    const piece = pieces[at];
    const type = piece?.type ?? 'stop';
    if (piece && type !== 'stop' && type !== 'lineBreak' && type !== 'comma') {
      if (piece.zone === 'list' && (!hasList || opensSentence || before)) clause.push(piece);
      continue;
    }
    if (clause.length > 0) {
      before = hasList ? kindOf(clause, before) : null;
      if (before) for (const word of clause) word.zone = 'statement';
      else hasList ||= clause.some(({ term }) => term?.isNoun);
      opensSentence = false;
      clause = [];
    }
    if (type !== 'comma') {
      opensSentence = true;
      before = null;
    }
  }
}
