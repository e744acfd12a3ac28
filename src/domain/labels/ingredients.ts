import { SHARES_ENDING } from '../lexicon/grammar';
import { minorWords } from './minorLists';
import { percentageOf, type Piece, type Zone } from './piece';

/** The words between two separators: the spec's token. */
export interface Ingredient {
  words: Piece[];
  zone: Zone;
  /** The ingredient whose brackets or colon it stands after. */
  parent: Ingredient | null;
  children: Ingredient[];
  /** The ingredients of its own list, itself included. */
  siblings: Ingredient[];
  /** Place among the main ingredients, from 1. */
  position: number;
  percentage: number | null;
  /** Whether it stands under "2% or less of". */
  isMinor: boolean;
  /** How it is tied to the next ingredient, with which it may share an ending. */
  tie: 'hyphen' | 'and' | null;
  next: Ingredient | null;
}

/** Brackets that nest deeper than any real recipe are read as commas. */
const MAX_DEPTH = 8;

/** The opening brackets that are closed within their sentence, and the brackets that close them. */
function pairedBrackets(pieces: readonly Piece[]): Set<Piece> {
  const paired = new Set<Piece>();
  let opened: Piece[] = [];
  pieces.forEach((piece, at) => {
    if (piece.type === 'open') opened.push(piece);
    else if (piece.term?.role === 'heading' || (piece.type === 'stop' && pieces[at + 1]?.type === 'word'))
      opened = [];
    else if (piece.type === 'close') {
      const open = opened.pop();
      if (open && opened.length < MAX_DEPTH) paired.add(open).add(piece);
    }
  });
  return paired;
}

/** The figure of a percentage, unless it is impossible or a space broke it: "41, 2%". */
function figureAt(pieces: readonly Piece[], at: number): number | null {
  const gap = pieces[at - 1]?.type;
  const isBroken = pieces[at - 2]?.type === 'number' && gap !== 'word' && gap !== 'open';
  const percentage = percentageOf(pieces[at] as Piece);
  return isBroken || percentage > 100 ? null : percentage;
}

/** Groups words into ingredients, each under the one whose sub-list it is in. Statements are skipped. */
export function groupIngredients(pieces: readonly Piece[]): Ingredient[] {
  const paired = pairedBrackets(pieces);
  const minor = minorWords(pieces, paired);
  const all: Ingredient[] = [];
  const headings: (Ingredient | null)[] = [];
  const mainLists: Partial<Record<Zone, Ingredient[]>> = {};
  let current: Ingredient | null = null;
  /** What a bracket or percentage at this point would belong to. */
  let last: Ingredient | null = null;
  /** A colon or an unclosed bracket heads the next ingredient only, as nothing shows where its list ends. */
  let headsNext: Ingredient | null = null;
  let leadingPercentage: number | null = null;

  function begin(zone: Zone): Ingredient {
    const previous = all[all.length - 1];
    if (previous && previous.zone !== zone) headsNext = null;
    const heading = headsNext ?? headings[headings.length - 1];
    const parent = heading?.zone === zone ? heading : null;
    const siblings = parent?.children ?? (mainLists[zone] ??= []);
    const position = parent?.position ?? siblings.length + 1;
    const percentage = leadingPercentage;
    const ingredient = {
      words: [],
      zone,
      parent,
      children: [],
      siblings,
      position,
      percentage,
      isMinor: false,
      tie: null,
      next: null,
    };
    if (previous) previous.next = ingredient;
    siblings.push(ingredient);
    all.push(ingredient);
    headsNext = leadingPercentage = null;
    return ingredient;
  }

  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const role = piece.term?.role;
    if (piece.type === 'number') continue;
    if (piece.type === 'word' && piece.zone !== 'statement' && role !== 'and' && role !== 'heading') {
      if (current?.zone !== piece.zone) current = null;
      // Small words open no ingredient: "of salt", "bevat melk".
      if (!current && (role === 'glue' || role === 'cue')) continue;
      current ??= begin(piece.zone);
      last = current;
      current.words.push(piece);
      current.isMinor ||= minor.size > 0 && minor.has(piece);
      continue;
    }
    if (piece.type === 'percentage' && piece.zone !== 'statement') {
      const percentage = figureAt(pieces, at);
      if (last) last.percentage ??= percentage;
      else leadingPercentage = percentage;
      continue;
    }

    if (current && piece.type === 'openHyphen') current.tie = 'hyphen';
    else if (current && piece.type === 'word' && SHARES_ENDING.has(piece.text)) current.tie = 'and';
    current = null;
    // A stray comma does not part a note from its food: "flavouring, (contains milk)".
    if (piece.type === 'comma' && pieces[at + 1]?.type === 'open' && pieces[at + 2]?.term?.id === 'contains')
      continue;
    if (piece.type === 'open' && paired.has(piece))
      headings.push(headsNext ?? last ?? headings[headings.length - 1] ?? null);
    else if (piece.type === 'close' && paired.has(piece)) {
      last = headings.pop() ?? null;
      headsNext = null;
      // "(12% cocoa)" is the cocoa's share and "(12%)" the heading's.
      if (last) last.percentage ??= leadingPercentage;
      leadingPercentage = null;
      continue;
    } else if (piece.type === 'open' || piece.type === 'colon')
      headsNext = depthOf(last) < MAX_DEPTH ? last : null;
    else if (role !== 'and' || piece.zone === 'statement') headsNext = leadingPercentage = null;
    last = null;
  }
  return all;
}

const depthOf = (ingredient: Ingredient | null): number => (ingredient ? 1 + depthOf(ingredient.parent) : 0);
