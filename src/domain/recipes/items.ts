import { labelDictionary } from '../labels/labelDictionary';
import { isUnknown, type Piece } from '../labels/tokens/piece';
import { recogniseWords } from '../labels/tokens/recogniseWords';
import { tokenize } from '../labels/tokens/tokenize';
import { blanked, opensClause, type Measure, type Span } from '../quantities/findQuantities';
import { findNotes, type Claim, type Note } from './cooksNotes';
import { explainRemark, markKitchenWords } from './kitchenWords';
import type { Line } from './layout';

/** A line with its words. Those have their places in the whole text; its notes and quantities in the line. */
export interface ReadLine extends Line {
  pieces: Piece[];
  notes: Note[];
}

/** One thing that a line asks for, with all that is said of it: "2 leeks (300 g), green part only". */
export interface Item {
  line: ReadLine;
  /** The words that name it, without the remarks after them. */
  name: Piece[];
  /** The name and the remarks. */
  words: Piece[];
  /** Its stretch of the line. */
  text: string;
  measures: Measure[];
  claims: Claim[];
  /** Whether it is offered in place of the item before it. */
  isAlternative: boolean;
  isInBrackets: boolean;
}

/** "ui(en)", "tomato(es)" */
const OPTIONAL_PLURAL = /\((?<=[a-z].)(?:'?s|es|e?n|[a-z]?en|eren|t?jes?)\)/g;

const COUNT_AFTER_WORD = / (?=[1-9]\d? (?!to\b)[a-z])(?<=[a-z] )/g;

/** A photo of two columns runs lines together, and "100 g rice 200 ml milk" is no rice milk. */
const withLostBreaks = ({ text, quantities }: Line): string =>
  quantities.reduce(
    (rest, { start }) =>
      text[start - 1] === ' ' && !opensClause(text, start)
        ? `${rest.slice(0, start - 1)},${rest.slice(start)}`
        : rest,
    text,
  );

export function readLine(line: Line): ReadLine {
  const notes = findNotes(line.text, line.quantities);
  const rest = blanked(withLostBreaks(line), [...line.quantities, ...notes]).replace(COUNT_AFTER_WORD, ',');
  const words = tokenize(rest.replace(OPTIONAL_PLURAL, (ending) => ' '.repeat(ending.length)));
  markKitchenWords(words);
  const pieces = recogniseWords(words);
  for (const piece of pieces) {
    piece.start += line.start;
    piece.end += line.start;
  }
  return { ...line, pieces, notes };
}

/** The Dutch "of" is the English "or". */
export function readDutchOr(pieces: readonly Piece[]): void {
  const count = (language: string): number =>
    pieces.filter(({ term }) => term?.isNoun && term.language === language).length;
  if (count('nl') <= count('en')) return;
  for (const piece of pieces)
    if (piece.text === 'of') Object.assign(piece, { text: 'or', term: labelDictionary().find('or') });
}

export const namesFood = ({ term }: Piece): boolean => !!term?.isNoun && term.role !== 'form';

const separates = ({ type, term }: Piece): boolean =>
  type === 'word' ? term?.role === 'and' : type !== 'number' && type !== 'percentage';

const isMeasured = (line: Line, from: number, [first]: readonly Piece[]): boolean =>
  line.quantities.some(({ start }) => start >= from && line.start + start < (first?.start ?? 0));

/** "1 cup mashed banana (2 bananas)" asks for them once. */
function repeats(clause: readonly Piece[], item: Item | undefined): boolean {
  const triggers = clause.flatMap(({ term }) => term?.trigger ?? []);
  return (
    triggers.length > 0 && triggers.every((food) => item?.name.some(({ term }) => term?.trigger === food))
  );
}

/** A clause that names a food opens an item. Any other is a remark on the item before it. */
export function itemsOf(line: ReadLine): Item[] {
  const items: (Item & { from: number })[] = [];
  let clause: Piece[] = [];
  let opening = { from: 0, isAlternative: false, isInBrackets: false };
  for (const piece of [...line.pieces, null]) {
    if (piece && !separates(piece)) {
      if (piece.type === 'word') clause.push(piece);
      continue;
    }
    // "2 tsp kalonji" is a food too, though none that is known.
    const isFood =
      clause.some(namesFood) ||
      (!opening.isInBrackets && clause.some(isUnknown) && isMeasured(line, opening.from, clause));
    if (isFood && !(opening.isInBrackets && !opening.isAlternative && repeats(clause, items.at(-1))))
      items.push({ line, name: clause, words: [...clause], text: '', measures: [], claims: [], ...opening });
    else if (items.length > 0) {
      explainRemark(clause);
      items.at(-1)?.words.push(...clause);
    }
    if (!piece) break;
    const isOr = piece.text === 'or' || piece.text === '/';
    opening = {
      from: piece.end - line.start,
      isAlternative: items.length > 0 && (isOr || (opening.isAlternative && clause.length === 0)),
      isInBrackets: piece.type === 'open' || (opening.isInBrackets && piece.type !== 'close'),
    };
    clause = [];
  }
  items.forEach((item, at) => (item.text = line.text.slice(at === 0 ? 0 : item.from, items[at + 1]?.from)));
  const itemAt = ({ start }: Span): Item | undefined =>
    items.findLast(({ from }) => from <= start) ?? items[0];
  for (const quantity of line.quantities) itemAt(quantity)?.measures.push(...quantity.measures);
  for (const note of line.notes) if (note.claim) itemAt(note)?.claims.push(note.claim);
  items.forEach((item, at) => {
    const before = items[at - 1];
    // In "low FODMAP bread (spelt or wheat)" the brackets say which kind.
    if (before && item.isInBrackets && (!item.isAlternative || before.isInBrackets))
      item.claims.push(...before.claims);
    if (before && item.isAlternative && item.measures.length === 0) item.measures = before.measures;
  });
  return items;
}
