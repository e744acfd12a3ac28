import { findTerm, type Term } from '../lexicon/terms';
import { createPiece, type Piece } from './piece';
import { knownParts, readWord } from './readWord';

const MAX_PHRASE_WORDS = 6;
const MAX_PHRASE_LENGTH = 28;
/** Shorter names put together from fragments are chance. */
const MIN_PHRASE_LENGTH = 4;
/** What a bare number can follow when it stands for an E-number. */
const NUMBERED_KINDS = ['function', 'sweetener', 'colour', 'additive'];

/** The longest name that starts at a piece and spans several words, with the index of its last one. */
function longestPhrase(pieces: readonly Piece[], from: number): [Term, number] | undefined {
  let found: [Term, number] | undefined;
  let key = pieces[from]?.text ?? '';
  for (let at = from + 1, words = 1; words < MAX_PHRASE_WORDS; at++, words++) {
    const isHyphenated = pieces[at]?.type === 'hyphen';
    const piece = pieces[isHyphenated ? ++at : at];
    if (piece?.type !== 'word' || (piece.text === 'en' && !isHyphenated && words === 1)) break;
    key += piece.text;
    if (key.length > MAX_PHRASE_LENGTH) break;
    const term = key.length >= MIN_PHRASE_LENGTH ? findTerm(key) : undefined;
    if (term) found = [term, at];
  }
  return found;
}

/** Lets the longest known phrase claim its words, from left to right. */
function joinPhrases(pieces: readonly Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const phrase = piece.type === 'word' && pieces[at + 1] ? longestPhrase(pieces, at) : undefined;
    if (!phrase) {
      if (piece.type === 'word') piece.term ??= findTerm(piece.text) ?? null;
      joined.push(piece);
      continue;
    }
    const words = pieces.slice(at, phrase[1] + 1).filter((word) => word.type === 'word');
    const text = words.map((word) => word.text).join('');
    const end = words[words.length - 1]?.end ?? piece.end;
    const isGuess = words.some((word) => word.isGuess);
    joined.push(createPiece('word', text, piece.start, end, phrase[0], isGuess));
    at = phrase[1];
  }
  return joined;
}

/** "knof - look" is one word, as one half means nothing and the whole does. "garlic - oil" is two. */
function joinBrokenWords(pieces: readonly Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const [before, after] = [joined[joined.length - 1], pieces[at + 1]];
    const isBreak = piece.type === 'dash' || piece.type === 'hyphen';
    if (isBreak && before?.type === 'word' && after?.type === 'word') {
      const text = before.text + after.text;
      if (text.length <= 2 * MAX_PHRASE_LENGTH && !(isAsSpelled(before.text) && isAsSpelled(after.text))) {
        if (knownParts(text)) {
          joined[joined.length - 1] = createPiece('word', text, before.start, after.end);
          at++;
          continue;
        }
      }
    }
    joined.push(piece);
  }
  return joined;
}

function isAsSpelled(word: string): boolean {
  const term = findTerm(word);
  if (term) return term.role !== 'glue' && term.role !== 'other';
  const { parts, isGuess } = readWord(word);
  return !isGuess && parts[0]?.term !== null;
}

/** Turns the numbers of "humectant (420)" and "sweeteners (965, 967)" into E-numbers. */
function nameBareNumbers(pieces: readonly Piece[]): void {
  let followsAdditive = false;
  pieces.forEach((piece, at) => {
    if (
      piece.type === 'number' &&
      followsAdditive &&
      !/^(?:[km]?g|ml|kj|kcal)$/.test(pieces[at + 1]?.text ?? '')
    ) {
      const term = /^\d{3,4}$/.test(piece.text) ? knownParts(`e${piece.text}`)?.[0]?.term : null;
      if (term) Object.assign(piece, { type: 'word', text: term.key, term });
    } else if (piece.type === 'stop') followsAdditive = false;
    else if (piece.type === 'word' && piece.term?.role !== 'and') {
      followsAdditive = NUMBERED_KINDS.includes(piece.term?.id ?? '') || piece.term?.food?.class === 'potent';
    }
  });
}

/** Gives each word its term: whole names and phrases first, then compounds and repaired slips. */
export function recogniseWords(scanned: readonly Piece[]): Piece[] {
  const pieces: Piece[] = [];
  let hasNewWords = false;
  for (const piece of joinPhrases(joinBrokenWords(scanned))) {
    if (piece.type !== 'word' || piece.term) {
      pieces.push(piece);
      continue;
    }
    const { parts, isGuess } = readWord(piece.text);
    hasNewWords ||= isGuess || parts.length > 1;
    for (const { text, term } of parts) {
      pieces.push(
        createPiece('word', isGuess && term ? term.key : text, piece.start, piece.end, term, isGuess),
      );
    }
  }
  // Parts and repairs can complete a phrase: "zoete aardappel|puree", "coconut rnilk".
  const words = (hasNewWords ? joinPhrases(pieces) : pieces).filter((piece) => piece.type !== 'hyphen');
  nameBareNumbers(words);
  return words;
}
