import { isENumber, type Piece } from '../tokens/piece';
import { NUMBERED_KINDS } from '../vocabulary';
import { isFirst, shareOf } from './amounts';
import { pairedBrackets, type Ingredient } from './groupIngredients';
import { SMALL_UP_TO } from './twoPercentLists';
import { JOINS_A_PART, PART_NAMES } from './vocabulary';

// A printed list runs from most to least, and few foods are more than 2% salt.

const isAdditive = (word: Piece | undefined): boolean =>
  !!word && (NUMBERED_KINDS.includes(word.term?.id ?? '') || isENumber(word));

/** Nobody types a share or an additive into a list of their own. */
export const looksPrinted = (list: readonly Ingredient[]): boolean =>
  list.some(
    ({ percentage, words }) =>
      percentage !== null || words.some((word) => word.term?.id === 'function' || isENumber(word)),
  );

/** "Sauce:" opens a part of the product with an order of its own. "Emulsifier:" does not. */
const opensPart = (pieces: readonly Piece[], at: number): boolean =>
  pieces[at]?.type === 'colon' && !isAdditive(pieces[at - 1]);

/** A new sentence or line, or a quantity as a recipe has it: ", 200 ml milk". */
function breaksOrder(pieces: readonly Piece[], at: number): boolean {
  const { type, term } = pieces[at] as Piece;
  if (type === 'number') return pieces[at - 1]?.type === 'comma';
  return type === 'stop' || type === 'lineBreak' || term?.role === 'heading';
}

/** Numbers the stretches of the list within which the order holds. */
function stretchesOf(pieces: readonly Piece[], list: readonly Ingredient[]): Map<Ingredient, number> {
  const paired = pairedBrackets(pieces);
  const stretches = new Map<Ingredient, number>();
  let stretch = 0;
  let next = 0;
  /** After a bracket that is never closed, nothing shows which list an ingredient belongs to. */
  let isLevelLost = false;
  pieces.forEach((piece, at) => {
    const ingredient = list[next];
    if (ingredient?.words[0] === piece) {
      if (isLevelLost || PART_NAMES.has(piece.text)) stretch++;
      // The salt of "butter with salt" is the butter's, so it is in no stretch.
      if (!JOINS_A_PART.has(pieces[at - 1]?.text ?? '') || !isSalt(ingredient))
        stretches.set(ingredient, stretch);
      next++;
    } else if (opensPart(pieces, at)) {
      stretch++;
      for (let heading = list[next - 1] ?? null; heading; heading = heading.parent)
        stretches.set(heading, stretch);
    } else if ((piece.type === 'open' || piece.type === 'close') && !paired.has(piece)) {
      stretch++;
      isLevelLost ||= piece.type === 'open';
    } else if (breaksOrder(pieces, at)) {
      stretch++;
      isLevelLost &&= piece.term?.role !== 'heading';
    }
  });
  return stretches;
}

/** "Sea salt", but not "salt and vinegar seasoning" or the "salmiakzout" of liquorice. */
function isSalt({ words, tie }: Ingredient): boolean {
  const name = words.findLast(({ term }) => term?.role !== 'descriptor');
  return (
    name?.term?.id === 'salt' &&
    !name.isGuess &&
    tie === null &&
    words.every(({ term }) => !term?.food || term.id === 'salt')
  );
}

/** Marks as minor what a list names after its salt, or after a share of 2% or less. */
export function markMinorByOrder(pieces: readonly Piece[], list: readonly Ingredient[]): void {
  const stretches = stretchesOf(pieces, list);
  for (const siblings of new Set(list.map((ingredient) => ingredient.siblings))) {
    /** Where the minor ingredients of this stretch begin, once that is known. */
    let from: number | null = null;
    siblings.forEach((ingredient, at) => {
      const share = shareOf(ingredient);
      // A larger share further on shows that the list was not yet at its small ingredients.
      if (share !== null && share > SMALL_UP_TO) from = null;
      // A stock cube starts with salt.
      else if (from === null && (share !== null || isSalt(ingredient)) && at > 0 && !isFirst(ingredient))
        from = at + 1;

      const next = siblings[at + 1];
      if (from === null || (next && stretches.get(next) === stretches.get(ingredient))) return;
      for (const minor of siblings.slice(from, at + 1)) minor.isMinor = true;
      from = null;
    });
  }
}
