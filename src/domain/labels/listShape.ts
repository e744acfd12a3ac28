import { isNoun } from '../lexicon/terms';
import type { Ingredient } from './ingredients';
import { isUnknown, type Piece } from './piece';
import { isRunningText } from './prose';

function sentencesOf(pieces: readonly Piece[]): Piece[][] {
  const sentences: Piece[][] = [[]];
  for (const piece of pieces) {
    if (piece.type === 'stop') sentences.push([]);
    else sentences[sentences.length - 1]?.push(piece);
  }
  return sentences;
}

const isListed = ({ zone, term, isGuess }: Piece): boolean => zone === 'list' && isNoun(term) && !isGuess;

/** Foods with a comma, a bracket or a percentage between them, or a line each with their quantities. */
function enumerates(words: readonly Piece[]): boolean {
  const first = words.findIndex(isListed);
  const between = words.slice(first, words.findLastIndex(isListed));
  return (
    first >= 0 &&
    (words.some(({ type, zone }) => type === 'percentage' && zone === 'list') ||
      between.some(
        ({ type }) => type === 'comma' || type === 'open' || type === 'dash' || type === 'lineBreak',
      ))
  );
}

/** Whether the text holds a list, and is not just a pack's front, its table or its directions. */
export function hasListShape(pieces: readonly Piece[], hasTable: boolean): boolean {
  if (pieces.some(({ term, zone }) => term?.role === 'heading' && zone === 'list')) return true;
  const sentences = sentencesOf(pieces);
  const listLike = sentences.filter((sentence) => !isRunningText(sentence));
  // Beside a table or directions, a name or two are the product's title.
  return listLike.some(enumerates) || (!hasTable && listLike.length === sentences.length);
}

function hasUnpairedBracket(pieces: readonly Piece[]): boolean {
  const opened: Piece[] = [];
  for (const piece of pieces) {
    if (piece.type === 'open') opened.push(piece);
    else if (piece.type === 'close' && !opened.pop() && piece.zone === 'list') return true;
  }
  return opened.some(({ zone }) => zone === 'list');
}

/** "salt,", "pepper and", "zout, gedroogde" and "zout, 2%" all wait for more. */
function endsOpen(pieces: readonly Piece[], last: Ingredient | undefined): boolean {
  const end = pieces.findLast(({ type }) => type !== 'lineBreak');
  if (end?.zone !== 'list' || end.type === 'stop' || end.type === 'close') return false;
  if (end.type === 'percentage' || end.type === 'number')
    return pieces[pieces.indexOf(end) - 1]?.type === 'comma';
  if (end.type !== 'word' || end.term?.role === 'and') return true;
  if (end.term?.role === 'glue') return end.text.length > 2 && !last?.words.includes(end);
  const isRecipe = pieces.some(({ type }) => type === 'lineBreak');
  return !isRecipe && !last?.parent && !last?.words.some((word) => isUnknown(word) || isNoun(word.term));
}

/** Whether the signs of a list show that a part of it is missing. */
export const looksCut = (pieces: readonly Piece[], list: readonly Ingredient[]): boolean =>
  list.length > 0 && (hasUnpairedBracket(pieces) || endsOpen(pieces, list[list.length - 1]));
