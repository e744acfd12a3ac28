import { percentageOf, type Piece, type Zone } from '../tokens/piece';
import { minorWords } from './twoPercentLists';
import { SHARES_ENDING } from './vocabulary';

/** The words between two separators: the spec's token. */
export interface Ingredient {
  words: Piece[];
  zone: Zone;
  /** The ingredient whose brackets or colon it stands after. */
  parent: Ingredient | null;
  /** How many such ingredients it stands under. */
  depth: number;
  children: Ingredient[];
  /** The ingredients of its own list, itself included. */
  siblings: Ingredient[];
  /** Place among the main ingredients, from 1. */
  position: number;
  percentage: number | null;
  /** Whether it is 2% or less: by the words "2% or less of", or by its place in a printed list. */
  isMinor: boolean;
  /** How it is tied to the next ingredient, with which it may share an ending. */
  tie: 'hyphen' | 'and' | null;
  next: Ingredient | null;
}

/** Brackets that nest deeper than any real recipe are read as commas. */
const MAX_DEPTH = 8;

/** The opening brackets that are closed within their sentence, and the brackets that close them. */
export function pairedBrackets(pieces: readonly Piece[]): Set<Piece> {
  const paired = new Set<Piece>();
  let opened: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    if (piece.type === 'open') opened.push(piece);
    else if (opened.length === 0) continue;
    else if (piece.term?.role === 'heading' || (piece.type === 'stop' && pieces[at + 1]?.type === 'word'))
      opened = [];
    else if (piece.type === 'close') {
      const open = opened.pop();
      if (open && opened.length < MAX_DEPTH) paired.add(open).add(piece);
    }
  }
  return paired;
}

/** The figure of a percentage, unless it is impossible or a space broke it: "41, 2%". */
function figureAt(pieces: readonly Piece[], at: number): number | null {
  const gap = pieces[at - 1]?.type;
  const isBroken = pieces[at - 2]?.type === 'number' && gap !== 'word' && gap !== 'open';
  const percentage = percentageOf(pieces[at] as Piece);
  return isBroken || percentage > 100 ? null : percentage;
}

function addIngredient(zone: Zone, parent: Ingredient | null, siblings: Ingredient[]): Ingredient {
  const ingredient: Ingredient = {
    words: [],
    zone,
    parent,
    depth: parent ? parent.depth + 1 : 0,
    children: [],
    siblings,
    position: parent?.position ?? siblings.length + 1,
    percentage: null,
    isMinor: false,
    tie: null,
    next: null,
  };
  siblings.push(ingredient);
  return ingredient;
}

/** Groups words into ingredients, each under the one whose sub-list it is in. Statements are skipped. */
export function groupIngredients(pieces: readonly Piece[]): Ingredient[] {
  const paired = pairedBrackets(pieces);
  const minor = minorWords(pieces, paired);
  const hasMinorWords = minor.size > 0;
  const all: Ingredient[] = [];
  const headings: (Ingredient | null)[] = [];
  const mainLists: Partial<Record<Zone, Ingredient[]>> = {};
  let current: Ingredient | null = null;
  /** What a bracket or percentage at this point would belong to. */
  let last: Ingredient | null = null;
  /** A colon or an unclosed bracket heads the next ingredient only, as nothing shows where its list ends. */
  let headsNext: Ingredient | null = null;
  let leadingPercentage: number | null = null;

  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const role = piece.term?.role;
    if (piece.type === 'word' && piece.zone !== 'statement' && role !== 'and' && role !== 'heading') {
      if (current?.zone !== piece.zone) current = null;
      // Small words open no ingredient: "of salt", "bevat melk".
      if (!current && (role === 'glue' || role === 'cue')) continue;
      if (!current) {
        const { zone } = piece;
        const previous = all.at(-1);
        const heading: Ingredient | null | undefined =
          (previous?.zone === zone && headsNext) || headings.at(-1);
        const parent: Ingredient | null = heading?.zone === zone ? heading : null;
        current = addIngredient(zone, parent, parent?.children ?? (mainLists[zone] ??= []));
        current.percentage = leadingPercentage;
        if (previous) previous.next = current;
        all.push(current);
        headsNext = leadingPercentage = null;
      }
      last = current;
      current.words.push(piece);
      current.isMinor ||= hasMinorWords && minor.has(piece);
      continue;
    }
    if (piece.type === 'number') continue;
    if (piece.type === 'percentage' && piece.zone !== 'statement') {
      const percentage = figureAt(pieces, at);
      if (last) last.percentage ??= percentage;
      else leadingPercentage = percentage;
      continue;
    }

    if (current && piece.type === 'openHyphen') current.tie = 'hyphen';
    else if (current && piece.type === 'word' && SHARES_ENDING.has(piece.text)) current.tie = 'and';
    current = null;
    // A stray comma does not part a note from its food, or a recipe from its dish: "flavouring, (contains milk)".
    if (
      piece.type === 'comma' &&
      pieces[at + 1]?.type === 'open' &&
      (pieces[at + 2]?.term?.id === 'contains' || last?.words.at(-1)?.term?.id === 'dish')
    )
      continue;
    if (piece.type === 'open' && paired.has(piece))
      headings.push(headsNext ?? last ?? headings.at(-1) ?? null);
    else if (piece.type === 'close' && paired.has(piece)) {
      last = headings.pop() ?? null;
      headsNext = null;
      // "(12% cocoa)" is the cocoa's share and "(12%)" the heading's.
      if (last) last.percentage ??= leadingPercentage;
      leadingPercentage = null;
      continue;
    } else if (piece.type === 'open' || piece.type === 'colon')
      headsNext = last && last.depth + 1 < MAX_DEPTH ? last : null;
    else if (role !== 'and' || piece.zone === 'statement') headsNext = leadingPercentage = null;
    last = null;
  }
  return all;
}
