import { OPENS_MINOR_LIST, SHARES_ENDING } from '../lexicon/grammar';
import { FAT_NAMES } from '../lexicon/portions';
import type { Piece, Zone } from './piece';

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

export const SMALL_UP_TO = 2;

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

const percentageOf = ({ text }: Piece): number => parseFloat(text.replace(/^\D+/, '').replace(',', '.'));

/** "Contains 2% or less of", but not "less than 2% silicon dioxide", which is about one thing. */
function opensMinorList(pieces: readonly Piece[], at: number): boolean {
  const piece = pieces[at] as Piece;
  if (piece.type !== 'minorList' || piece.zone !== 'list' || percentageOf(piece) > SMALL_UP_TO) return false;
  const next = pieces[at + 1];
  if (next?.type === 'colon' || OPENS_MINOR_LIST.has(next?.text ?? '')) return true;
  return pieces[at - 1]?.term?.id === 'contains' && !FAT_NAMES.has(next?.text ?? '');
}

/** A new sentence, or the heading of a further list: "Filling: milk". */
function endsMinorList(pieces: readonly Piece[], at: number): boolean {
  const { type, term } = pieces[at] as Piece;
  if (type !== 'colon') return type === 'stop' || term?.role === 'heading';
  const before = pieces[at - 1];
  return before?.type === 'word' && before.term?.role !== 'glue' && before.term?.role !== 'plain';
}

/** Groups words into ingredients, each under the one whose sub-list it is in. Statements are skipped. */
export function groupIngredients(pieces: readonly Piece[]): Ingredient[] {
  const paired = pairedBrackets(pieces);
  const all: Ingredient[] = [];
  const headings: (Ingredient | null)[] = [];
  const mainLists: Partial<Record<Zone, Ingredient[]>> = {};
  let current: Ingredient | null = null;
  /** What a bracket or percentage at this point would belong to. */
  let last: Ingredient | null = null;
  /** A colon or an unclosed bracket heads the next ingredient only, as nothing shows where its list ends. */
  let headsNext: Ingredient | null = null;
  let leadingPercentage: number | null = null;
  /** How deep in brackets "2% or less of" stood, while its list lasts. */
  let minorDepth: number | null = null;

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
      isMinor: minorDepth !== null,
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
      continue;
    }
    if (opensMinorList(pieces, at)) minorDepth ??= headings.length;
    else if (piece.type === 'minorList' && !current && pieces[at + 1]?.type === 'close') {
      // "honey (less than 2%)"
      const heading = headings[headings.length - 1];
      if (heading && percentageOf(piece) <= SMALL_UP_TO) heading.isMinor = true;
    } else if (endsMinorList(pieces, at) || (piece.type === 'close' && minorDepth === headings.length))
      minorDepth = null;
    if (piece.type === 'percentage' && piece.zone !== 'statement') {
      const percentage = percentageOf(piece);
      // In "41, 2%" a space broke the figure.
      if (
        percentage > 100 ||
        (pieces[at - 2]?.type === 'number' &&
          pieces[at - 1]?.type !== 'word' &&
          pieces[at - 1]?.type !== 'open')
      )
        continue;
      if (last) last.percentage ??= percentage;
      else leadingPercentage = percentage;
      continue;
    }

    if (current && piece.type === 'openHyphen') current.tie = 'hyphen';
    else if (current && SHARES_ENDING.has(piece.text)) current.tie = 'and';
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
