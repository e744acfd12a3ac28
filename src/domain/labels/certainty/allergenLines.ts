import type { Piece } from '../tokens/piece';
import { DECLARED, DECLARING_CUES, LAXATIVE } from './allergens';

const isAmong = (words: ReadonlySet<string>, { term }: Piece): boolean =>
  !!term && (words.has(term.key) || words.has(term.id));

/** The words of "Contains: wheat, milk" and "Allergens: soy", but not of "may contain". */
function declaredWords(pieces: readonly Piece[]): Piece[] {
  let declares = false;
  let cue: Piece | undefined;
  return pieces.filter((piece, at) => {
    if (piece.zone !== 'statement' || piece.type === 'stop') cue = undefined;
    else if (piece.term?.role === 'cue') {
      // Every cue in the sentence must say that the allergen is in the product.
      // "allergy advice: may contain" and "made in a factory that contains" do not.
      declares = DECLARING_CUES.has(piece.term.key) && (!cue || declares);
      cue = piece;
    }
    return (
      !!cue && declares && piece.type === 'word' && !piece.isGuess && pieces[at + 1]?.term?.id !== 'free'
    );
  });
}

/** Plain "flour" may be wheat, and "rice flour" is not. */
const isFlourOfFood = (word: Piece, before: Piece | undefined): boolean =>
  word.term?.id === 'flour' && !!before?.term?.food;

/** Whether an allergen line or a laxative warning names what no ingredient accounts for. */
export function warnsOfUnlisted(pieces: readonly Piece[]): boolean {
  if (!pieces.some(({ zone }) => zone === 'statement')) return false;
  const listed = pieces.filter(
    (word, at) => word.zone !== 'statement' && word.term && !isFlourOfFood(word, pieces[at - 1]),
  );
  if (
    pieces.some(({ term }) => LAXATIVE.has(term?.key ?? '')) &&
    !listed.some(({ term }) =>
      term?.trigger?.groups.some((group) => group === 'sorbitol' || group === 'mannitol'),
    )
  )
    return true;
  const declared = declaredWords(pieces);
  return DECLARED.some(
    ({ names, sources }) =>
      declared.some(({ term }) => names.has(term?.key ?? '')) &&
      !listed.some((word) => isAmong(names, word) || isAmong(sources, word) || word.term?.role === 'dish'),
  );
}
