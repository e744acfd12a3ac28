import { foldText } from '../text/foldText';
import { isInflectionOf } from './inflection';
import { letterBits } from './letterBits';
import { isOneSlipApart } from './slips';

/** Something that typing can complete to. */
export interface Completion {
  name: string;
  /** Among equally close names, the lowest comes first. */
  rank: number;
}

export interface Indexed<Item extends Completion> {
  item: Item;
  /** The name without case, accents, spaces or signs, and the same from each later word on. */
  starts: readonly string[];
  letters: number;
}

export interface Completed<Item extends Completion> {
  item: Item;
  key: string;
  closeness: number;
}

const CLOSENESS = { whole: 0, start: 1, laterWord: 2, inside: 3, wholeButSlip: 4, slip: 5 };
const MIN_LENGTH = 2;
/** Fewer letters are inside, or one slip from, too many names. */
const MIN_LOOSE_LENGTH = 4;

/** What stands before it in a compound is a word too: there is no "aple" in "maple". */
const MIN_FIRST_PART_LENGTH = 3;

const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/['’]/g, '')
    .match(/[\p{L}\d]+/gu) ?? [];

export function indexed<Item extends Completion>(item: Item): Indexed<Item> {
  const starts = wordsOf(item.name).map((_, at, words) => words.slice(at).join(''));
  return { item, starts, letters: letterBits(starts[0] ?? '') };
}

function startsThroughSlip(key: string, typed: string): boolean {
  // One slip leaves one of the first two letters among the name's first two.
  if (typed[0] !== key[0] && typed[1] !== key[1] && typed[1] !== key[0] && typed[0] !== key[1]) return false;
  for (let length = typed.length - 1; length <= Math.min(key.length, typed.length + 1); length++)
    if (isOneSlipApart(typed, key.slice(0, length))) return true;
  return false;
}

function closenessAsTyped(starts: readonly string[], typed: string): number | null {
  const key = starts[0] ?? '';
  const at = key.indexOf(typed);
  if (at === 0) return key === typed ? CLOSENESS.whole : CLOSENESS.start;
  if (at > 0 && starts.some((start) => start.startsWith(typed))) return CLOSENESS.laterWord;
  if (typed.length < MIN_LOOSE_LENGTH) return null;
  if (at >= MIN_FIRST_PART_LENGTH) return CLOSENESS.inside;
  return key.length < typed.length && isInflectionOf(typed, key) ? CLOSENESS.whole : null;
}

function closenessThroughSlip(starts: readonly string[], typed: string): number | null {
  const key = starts[0] ?? '';
  if (!starts.some((start) => startsThroughSlip(start, typed))) return null;
  const isNear =
    key[0] === typed[0] && Math.abs(key.length - typed.length) <= 1 && isOneSlipApart(typed, key);
  return isNear ? CLOSENESS.wholeButSlip : CLOSENESS.slip;
}

export const byCloseness = (a: Completed<Completion>, b: Completed<Completion>): number =>
  a.closeness - b.closeness || a.item.rank - b.item.rank || a.key.length - b.key.length;

export const isSlip = ({ closeness }: Completed<Completion>): boolean => closeness >= CLOSENESS.wholeButSlip;

export const isWhole = ({ closeness }: Completed<Completion>): boolean => closeness === CLOSENESS.whole;

const byPair = new WeakMap<object, Map<string, readonly Indexed<Completion>[]>>();

/** The names that hold these two letters side by side. Each pair is looked for once, when it is first typed. */
function namesWith<Item extends Completion>(
  pair: string,
  names: readonly Indexed<Item>[],
): readonly Indexed<Item>[] {
  if (!byPair.has(names)) byPair.set(names, new Map());
  const known = byPair.get(names) as Map<string, readonly Indexed<Item>[]>;
  if (!known.has(pair)) {
    const bits = letterBits(pair);
    known.set(
      pair,
      names.filter((name) => (name.letters & bits) === bits && name.starts[0]?.includes(pair)),
    );
  }
  return known.get(pair) ?? [];
}

/** A name that is one slip away holds one of these pairs, since a slip touches at most two letters side by side. */
function pairsDespiteSlip(typed: string): string[] {
  const later = typed.length > 4 ? [typed.slice(3, 5)] : [typed.slice(2), `${typed[2]}${typed[1]}`];
  return [typed.slice(0, 2), ...later];
}

function closest<Item extends Completion>(
  typed: string,
  names: readonly Indexed<Item>[],
  most: number,
  slips: 0 | 1,
): Completed<Item>[] {
  const best: Completed<Item>[] = [];
  const typedLetters = letterBits(typed);
  for (const name of names) {
    const lacking = typedLetters & ~name.letters;
    // A slip or an ending explains one letter that the name lacks, and no second.
    if (lacking & (lacking - 1)) continue;
    const closeness = slips ? closenessThroughSlip(name.starts, typed) : closenessAsTyped(name.starts, typed);
    if (closeness === null) continue;
    const found = { item: name.item, key: name.starts[0] ?? '', closeness };
    const worst = best[most - 1];
    if (worst && byCloseness(found, worst) >= 0) continue;
    best.splice(best.findLastIndex((each) => byCloseness(each, found) <= 0) + 1, 0, found);
    best.length = Math.min(best.length, most);
  }
  return best;
}

/** The `most` names that hold what is typed so far, the closest first. Equal ones keep their order. */
export function completeAsTyped<Item extends Completion>(
  text: string,
  names: readonly Indexed<Item>[],
  most: number,
): Completed<Item>[] {
  const typed = wordsOf(text).join('');
  return typed.length < MIN_LENGTH ? [] : closest(typed, namesWith(typed.slice(0, 2), names), most, 0);
}

/** The same, or if there are none, those that are one slip away. */
export function complete<Item extends Completion>(
  text: string,
  names: readonly Indexed<Item>[],
  most: number,
): Completed<Item>[] {
  const typed = wordsOf(text).join('');
  const asTyped = completeAsTyped(typed, names, most);
  if (asTyped.length > 0 || typed.length < MIN_LOOSE_LENGTH) return asTyped;
  const pairs = pairsDespiteSlip(typed);
  const near = pairs.flatMap((pair) => closest(typed, namesWith(pair, names), most, 1));
  return near
    .filter(({ item }, at) => near.findIndex((each) => each.item === item) === at)
    .sort(byCloseness)
    .slice(0, most);
}
