import { isNoun, keysOf } from '../lexicon/terms';
import { INSTRUCTION_WORDS, SENTENCE_WORDS } from '../lexicon/words/proseWords';
import type { Piece } from './piece';

type Kind = 'instruction' | 'prose';

const MIN_SIGNALS = 2;

let signals: Map<string, Kind> | undefined;

function indexSignals(): Map<string, Kind> {
  return new Map([
    ...keysOf(SENTENCE_WORDS).map((key): [string, Kind] => [key, 'prose']),
    ...keysOf(INSTRUCTION_WORDS).map((key): [string, Kind] => [key, 'instruction']),
  ]);
}

/** What the words up to a comma are, given what the clause before them in their sentence was. Null for a list. */
function kindOf(clause: readonly Piece[], before: Kind | null): Kind | null {
  signals ??= indexSignals();
  let count = before ? 1 : 0;
  let nouns = 0;
  let isInstruction = before === 'instruction';
  let namesPotentFood = false;
  for (let at = 0; at < clause.length; at++) {
    const { type, text, term, start } = clause[at] as Piece;
    if (type === 'percentage' || type === 'open' || term?.role === 'heading') return null;
    if (start === clause[at - 1]?.start || start === clause[at + 1]?.start) {
      // The parts of a compound are one noun, and no verb.
      if (start !== clause[at + 1]?.start) nouns++;
    } else {
      const signal = signals.get(text);
      // A verb that also describes food needs an article after it: "fruit de ui", but "stir fry vegetables".
      const next = clause[clause[at + 1]?.text === 'in' ? at + 2 : at + 1];
      const isVerb =
        signal === 'instruction' &&
        (!term || term.role === 'cue' || signals.get(next?.text ?? '') === 'prose');
      isInstruction ||= isVerb;
      if (isVerb || signal === 'prose' || (isInstruction && (type === 'number' || term?.role === 'and')))
        count++;
      else if (isNoun(term)) nouns++;
    }
    namesPotentFood ||= term?.food?.class === 'potent';
  }
  if (count < MIN_SIGNALS || nouns > count + 1) return null;
  if (isInstruction) return 'instruction';
  // "The sauce has garlic in it" may be all that the text says of it.
  return namesPotentFood ? null : 'prose';
}

/** Moves instructions and sales talk after the list out of it. Each clause must show by itself that it is no list. */
export function leaveOutProse(pieces: readonly Piece[]): void {
  let hasList = false;
  let opensSentence = false;
  let before: Kind | null = null;
  let clause: Piece[] = [];
  for (let at = 0; at <= pieces.length; at++) {
    const piece = pieces[at];
    const type = piece?.type ?? 'stop';
    if (piece && type !== 'stop' && type !== 'lineBreak' && type !== 'comma') {
      if (piece.zone === 'list') clause.push(piece);
      continue;
    }
    if (clause.length > 0) {
      before = hasList && (opensSentence || before) ? kindOf(clause, before) : null;
      if (before) for (const word of clause) word.zone = 'statement';
      else hasList ||= clause.some(({ term }) => isNoun(term));
      opensSentence = false;
      clause = [];
    }
    if (type !== 'comma') {
      opensSentence = true;
      before = null;
    }
  }
}
