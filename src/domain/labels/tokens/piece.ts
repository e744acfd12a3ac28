import type { Term, Word } from '../../words/term';

export type PieceType =
  | 'word'
  | 'number'
  | 'percentage'
  /** A comma, semicolon, slash, bullet or the like. */
  | 'comma'
  /** A line break in a text without commas. */
  | 'lineBreak'
  /** A dash with space around it. */
  | 'dash'
  /** A hyphen that touches a word. */
  | 'hyphen'
  /** The hyphen of a shared ending: "tarwe- en maiszetmeel". */
  | 'openHyphen'
  | 'colon'
  /** "2% or less of", which opens the small ingredients. */
  | 'minorList'
  | 'stop'
  | 'open'
  | 'close';

/** The part of a label that a piece belongs to. Only the list counts towards the confidence. */
export type Zone = 'list' | 'statement' | 'title' | 'otherSection' | 'foreignSection';

/** A word or sign of a label. */
export interface Piece extends Word {
  type: PieceType;
  zone: Zone;
}

export function createPiece(
  type: PieceType,
  text: string,
  start: number,
  end: number,
  term: Term | null = null,
  isGuess: boolean = false,
): Piece {
  return { type, text, start, end, term, isGuess, zone: 'list' };
}

/** Whether it is a word that explains nothing: not in the dictionary, or foreign. */
export const isUnknown = ({ type, term }: Piece): boolean =>
  type === 'word' && (term === null || term.role === 'other');

export const isNoun = ({ term }: Piece): boolean => !!term?.isNoun;

export const isENumber = ({ text }: Piece): boolean => text[0] === 'e' && /^e\d/.test(text);

/** The words as printed, in lower case, without percentage, allergen marks or an E-number before a name. */
export function printedToken(text: string, words: readonly Piece[]): string {
  const first =
    words.length > 1 && isENumber(words[0] as Piece) && !words.every(isENumber) ? words[1] : words[0];
  const printed = text.slice(first?.start, words[words.length - 1]?.end).toLowerCase();
  if (!/[^a-z ]| {2}/.test(printed)) return printed;
  return printed
    .replace(/[_*]|\d+(?:[.,]\d+)?\s*%/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

export const percentageOf = ({ text }: Piece): number =>
  parseFloat(text.replace(/^\D+/, '').replace(',', '.'));
