import { foldText } from '../text/foldText';
import { stemsOf } from './inflection';
import { atWordStart, namesHolding } from './nameSearch';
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

/** Most names are written so, and need no folding. */
const PLAIN_WORDS = /^[a-z]+(?: [a-z]+)*$/i;

function wordsOf(text: string): string[] {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase().split(' ');
  return (
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

export function indexed<Item extends Completion>(item: Item): Indexed<Item> {
  const starts = wordsOf(item.name);
  for (let at = starts.length - 2; at >= 0; at--) starts[at] += starts[at + 1]!;
  return { item, starts };
}

function startsThroughSlip(key: string, typed: string): boolean {
  // One slip leaves one of the first two letters among the name's first two.
  if (typed[0] !== key[0] && typed[1] !== key[1] && typed[1] !== key[0] && typed[0] !== key[1]) return false;
  for (let length = typed.length - 1; length <= Math.min(key.length, typed.length + 1); length++)
    if (isOneSlipApart(typed, key.slice(0, length))) return true;
  return false;
}

function closenessAsTyped(starts: readonly string[], typed: string, stems: readonly string[]): number | null {
  const key = starts[0] ?? '';
  const at = key.indexOf(typed);
  if (at === 0) return key === typed ? CLOSENESS.whole : CLOSENESS.start;
  if (at > 0 && starts.some((start) => start.startsWith(typed))) return CLOSENESS.laterWord;
  if (typed.length < MIN_LOOSE_LENGTH) return null;
  if (at >= MIN_FIRST_PART_LENGTH) return CLOSENESS.inside;
  return stems.includes(key) ? CLOSENESS.whole : null;
}

function closenessThroughSlip(starts: readonly string[], typed: string): number | null {
  const key = starts[0] ?? '';
  if (key.length < MIN_LOOSE_LENGTH || !starts.some((start) => startsThroughSlip(start, typed))) return null;
  const isNear =
    key[0] === typed[0] && Math.abs(key.length - typed.length) <= 1 && isOneSlipApart(typed, key);
  return isNear ? CLOSENESS.wholeButSlip : CLOSENESS.slip;
}

export const byCloseness = (a: Completed<Completion>, b: Completed<Completion>): number =>
  a.closeness - b.closeness || a.item.rank - b.item.rank || a.key.length - b.key.length;

export const isSlip = ({ closeness }: Completed<Completion>): boolean => closeness >= CLOSENESS.wholeButSlip;

export const isWhole = ({ closeness }: Completed<Completion>): boolean => closeness === CLOSENESS.whole;

function closest<Item extends Completion>(
  names: ReadonlySet<Indexed<Item>>,
  most: number,
  closenessOf: (starts: readonly string[]) => number | null,
): Completed<Item>[] {
  const best: Completed<Item>[] = [];
  for (const name of names) {
    const closeness = closenessOf(name.starts);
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
  if (typed.length < MIN_LENGTH) return [];
  const isLoose = typed.length >= MIN_LOOSE_LENGTH;
  const stems = isLoose ? stemsOf(typed) : [];
  const fragments = [typed, ...stems].map(atWordStart).concat(isLoose ? typed : []);
  return closest(namesHolding(fragments, names), most, (starts) => closenessAsTyped(starts, typed, stems));
}

/** One slip leaves a half of the text whole, unless it swaps the two letters in the middle. */
function fragmentsDespiteSlip(typed: string): string[] {
  const half = Math.floor(typed.length / 2);
  const swapped = `${typed.slice(0, half - 1)}${typed[half]}${typed[half - 1]}`;
  return [atWordStart(typed.slice(0, half)), typed.slice(half), atWordStart(swapped)];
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
  return closest(namesHolding(fragmentsDespiteSlip(typed), names), most, (starts) =>
    closenessThroughSlip(starts, typed),
  );
}
