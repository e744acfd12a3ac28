import { cached } from '../../cached';
import { foldText } from '../../text/foldText';
import {
  AFTER_OPEN_HYPHEN,
  FILLER,
  MINOR_LIST,
  PERCENTAGE,
  RECIPE_LINE,
  SPACE,
  SPELLED_OUT,
  TABLE_LINE,
} from './phrases';
import { createPiece, type Piece, type PieceType } from './piece';

/** Stands in for allergen marks, accents and invisible characters, which are no part of a word. */
const SKIP = '_';
const LETTER = 'a-z\\u00df-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff\\ufb00-\\ufb06';
/** Digits and signs inside a word are slips of text recognition: 0nion, tarweb!oem. */
const MISREAD_LETTER = "\\d!|@$'";

/** With a hyphen, a line break or a misread digit in it: "E - 420", "E 9\\n67", "El2O". "e 420 g" is a weight. */
const BREAK = '(?:-? ?\\r?\\n ?)?';
const E_NUMBER = `(?:e|ins|[€£])${SPACE}-?${SPACE}(?:\\d|l ?(?=\\d))(?:${BREAK}[\\do]){2}\\d?(?![\\d%]|(?<= \\d+) ?(?:g|ml)\\b)(?:[a-j]{1,3}\\b)?`;

/** A pattern gives a piece of its type, or the word that it spells. */
type Reading = PieceType | 'eNumber' | 'skip' | { word: string };

type Pattern = readonly [Reading, string];

const PHRASES: readonly Pattern[] = [
  ['skip', `&(?:quot|lt|gt|nbsp|#\\d+);|${FILLER}`],
  ['eNumber', E_NUMBER],
  ...SPELLED_OUT.map(({ word, pattern }) => [{ word }, pattern] as const),
  ['minorList', MINOR_LIST],
];

const PATTERNS: readonly Pattern[] = [
  ...PHRASES,
  [
    'word',
    `(?:[01358|](?=[a-z]{2})|0(?=[a-z]\\d))?[${LETTER}](?:[${LETTER}_]|[${MISREAD_LETTER}]{1,2}(?=[a-z_]))*(?:[015](?![\\d%]|[.,]\\d))?`,
  ],
  ['percentage', PERCENTAGE],
  ['number', '\\d+(?:[.,]\\d+)?'],
  ['openHyphen', `-(?=${AFTER_OPEN_HYPHEN})`],
  ['comma', '\\|'],
  ['dash', '-'],
  ['lineBreak', '[\\n\\r\\t]'],
];
const PIECE = new RegExp(PATTERNS.map(([, pattern]) => `(${pattern})`).join('|'), 'y');

/** The signs that mean the same wherever they stand. Text recognition prints the flag before a language as @. */
const SIGNS = { comma: ',;/\\•+=', open: '([{', close: ')]}', stop: '.!?@', colon: ':' };
const SIGN_TYPES = new Map(
  Object.entries(SIGNS).flatMap(([type, signs]) => [...signs].map((sign) => [sign, type as PieceType])),
);

/** Most pieces are bare words, which are cut out far faster without the groups of `PIECE`. */
const BARE_WORD = new RegExp(
  `(?!${PHRASES.map(([, pattern]) => pattern).join('|')})[a-z]+(?![${LETTER}_${MISREAD_LETTER}])`,
  'y',
);

function foldCharacter(character: string): string {
  if (/[\p{M}\p{Cf}]/u.test(character)) return SKIP;
  if (/[‐-―−]/.test(character)) return '-';
  if (/[‘’´ʼ]/.test(character)) return "'";
  if (/[·‣∙▪■●◦、]/.test(character)) return '•';
  if (/[\u0085\u2028\u2029]/.test(character)) return '\n';
  if (character === 'ı') return 'i';
  if (/[¹²³ªº™]/.test(character)) return ' ';
  const folded = foldText(character) || ' ';
  return folded.length === 1 ? folded : character;
}

const CACHE_SIZE = 1000;
const foldToSameLength = cached(
  (character) => foldCharacter(character).padEnd(character.length, SKIP),
  CACHE_SIZE,
);

/** Chinese and Korean characters need no folding, and are too many for the cache. */
const TO_FOLD = /[\ud800-\udbff][\udc00-\udfff]|[^\0-\x7f\u4e00-\u9fff\uac00-\ud7a3]/g;

/** Folds case, accents and Unicode forms and keeps every character in its place, so that marks fit the original. */
export const foldInPlace = (text: string): string => text.replace(TO_FOLD, foldToSameLength).toLowerCase();

const cleanWord = cached((word) => foldText(word).replace(/[_']/g, '').replace(/ß/g, 'ss'), CACHE_SIZE);

const LIST_COMMA = /\D,|,\D/;
const MIN_RECIPE_LINES = 3;

/** A printed list has commas on most lines. A recipe has quantities or bullets before them, or few commas. */
function isRecipe(text: string): boolean {
  if (!/[\r\n]/.test(text)) return false;
  const all = text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
  const table = all.findIndex((line) => TABLE_LINE.test(line));
  const lines = table < 0 ? all : all.slice(0, table);
  if (lines.length < 2) return false;
  const quantities = lines.filter((line) => RECIPE_LINE.test(line)).length;
  if (quantities >= lines.length / 3 && (quantities > 1 || RECIPE_LINE.test(lines[0] ?? ''))) return true;
  const end = lines.findIndex((line) => /[.,]\s*$/.test(line));
  const withCommas = lines.filter((line) => LIST_COMMA.test(line)).length;
  return end < 0 && lines.length >= MIN_RECIPE_LINES && withCommas < lines.length / 2;
}

/** Cuts a text into words and signs. */
export function tokenize(text: string): Piece[] {
  const printedText = foldInPlace(text);
  const hasCommas = LIST_COMMA.test(printedText);
  const wrapsLines = hasCommas && !isRecipe(printedText);
  // Between commas a stroke is a misread letter; without them it separates.
  const folded = hasCommas ? printedText : printedText.replace(/\|/g, '/');
  const pieces: Piece[] = [];

  let end = 0;
  while (end < folded.length) {
    const start = end++;
    const character = folded[start] as string;
    if (character === ' ') continue;
    const sign = SIGN_TYPES.get(character);
    if (sign) {
      pieces.push(createPiece(sign, character, start, end));
      continue;
    }
    BARE_WORD.lastIndex = start;
    if (BARE_WORD.test(folded)) {
      end = BARE_WORD.lastIndex;
      pieces.push(createPiece('word', folded.slice(start, end), start, end));
      continue;
    }
    PIECE.lastIndex = start;
    const match = PIECE.exec(folded);
    if (!match) continue;
    const printed = match[0];
    // The one group that took part holds the whole match.
    const type = PATTERNS[match.indexOf(printed, 1) - 1]?.[0] ?? 'skip';
    end = PIECE.lastIndex;

    if (type === 'word') pieces.push(createPiece(type, cleanWord(printed), start, end));
    else if (typeof type === 'object') pieces.push(createPiece('word', type.word, start, end));
    else if (type === 'eNumber') {
      const digits = /\d[\do]+/.exec(printed.replace(/[-\s]/g, '').replace('l', '1'))?.[0].replace(/o/g, '0');
      pieces.push(createPiece('word', `e${digits}`, start, end));
    } else if (type === 'dash') {
      const touchesWord = /[a-z\d_]/.test(folded.charAt(start - 1));
      pieces.push(createPiece(touchesWord ? 'hyphen' : 'dash', printed, start, end));
    } else if (type === 'lineBreak') {
      const previous = pieces[pieces.length - 1]?.type;
      const continues = previous === 'hyphen' || previous === 'lineBreak' || previous === 'colon';
      if (!wrapsLines && !continues && folded[end] !== '(')
        pieces.push(createPiece(type, printed, start, end));
    } else if (type !== 'skip') pieces.push(createPiece(type, printed, start, end));
  }
  return pieces;
}
