import { isUnknown, type Piece } from '../tokens/piece';
import { HAS_SPECIES, LATIN_ENDING } from './vocabulary';

/** Room for three species and the commas between them. */
const MAX_NOTE_LENGTH = 9;

const isLatin = ({ type, text, term }: Piece): boolean =>
  type === 'word' && LATIN_ENDING.test(text) && !term?.trigger;

/** Pairs of Latin words, with commas between the pairs. */
const namesSpecies = (note: readonly Piece[]): boolean =>
  note.length % 3 === 2 &&
  note.every((piece, at) => (at % 3 === 2 ? piece.type === 'comma' : isLatin(piece)));

/** Moves the Latin name of a plain food out of the list, where it would count as unknown: "squid (Loligo vulgaris)". */
export function leaveOutSpecies(pieces: readonly Piece[]): void {
  pieces.forEach(({ type }, at) => {
    if (type !== 'open' || pieces[at + 2]?.type !== 'word') return;
    const before = pieces.slice(Math.max(0, at - 3), at);
    const food = before.findLast((piece) => piece.type !== 'percentage' && piece.term?.role !== 'form');
    if (!HAS_SPECIES.includes(food?.term?.id ?? '')) return;
    const after = pieces.slice(at + 1, at + 1 + MAX_NOTE_LENGTH);
    const note = after.slice(
      0,
      Math.max(
        0,
        after.findIndex((piece) => piece.type === 'close'),
      ),
    );
    if (namesSpecies(note) && note.some(isUnknown)) for (const piece of note) piece.zone = 'statement';
  });
}
