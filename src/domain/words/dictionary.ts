import { findInflected } from './inflection';
import type { Term } from './term';

export const HEAD_LENGTH = 2;
const START_LENGTH = 4;
const SECOND_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Groups names for a search by some part of their key. */
export function groupByKey<Part, Name extends { key: string }>(
  names: readonly Name[],
  partOf: (key: string) => Part,
): Map<Part, Name[]> {
  const groups = new Map<Part, Name[]>();
  names.forEach((name) => {
    const part = partOf(name.key);
    const group = groups.get(part);
    if (group) group.push(name);
    else groups.set(part, [name]);
  });
  return groups;
}

/** When a reader may guess at an unknown word. Labels and meal names have different kinds of errors. */
export interface Guessing {
  /** Whether a part of a word that is otherwise unknown is worth a guess. */
  isTelling: (term: Term, text: string, word: string) => boolean;
  /** Whether only a slip of typing is repaired into a name, and not any misread letter. */
  needsCloseSlip: (term: Term) => boolean;
  /** Whether a word's first letter is taken to be right, as in typed text. */
  trustsInitial?: boolean;
}

/** All the names that one reader knows. */
export class Dictionary {
  readonly terms: ReadonlyMap<string, Term>;
  readonly guessing: Guessing;
  private readonly byHead: ReadonlyMap<string, Term[]>;
  private readonly measuredHeads = new Set<string>();
  private readonly longestByStart = new Map<string, number>();

  /** A name that is in several of the sources has the meaning of the last. */
  constructor(sources: readonly ReadonlyMap<string, Term>[], guessing: Guessing) {
    const terms = new Map<string, Term>();
    for (const source of sources) source.forEach((term, key) => terms.set(key, term));
    this.byHead = groupByKey([...terms.values()], (key) => key.slice(0, HEAD_LENGTH));
    this.terms = terms;
    this.guessing = guessing;
  }

  /** The term for a key, or for its stem. */
  find(key: string): Term | undefined {
    return this.terms.get(key) ?? findInflected(key, this.terms);
  }

  /** The names that start with these `HEAD_LENGTH` letters. */
  withHead(head: string): readonly Term[] {
    return this.byHead.get(head) ?? [];
  }

  withInitial(letter: string): Term[] {
    const terms: Term[] = [];
    for (const second of SECOND_LETTERS) terms.push(...this.withHead(letter + second));
    return terms;
  }

  /** The length of the longest name that starts as this key does. Undefined for a key that is too short to tell. */
  longestLike(key: string): number | undefined {
    if (key.length < START_LENGTH) return undefined;
    const start = key.slice(0, START_LENGTH);
    return this.longestByStart.get(start) ?? this.measure(key.slice(0, HEAD_LENGTH)).get(start) ?? 0;
  }

  /** The names with a head are measured when a word first has it. */
  private measure(head: string): ReadonlyMap<string, number> {
    if (this.measuredHeads.has(head)) return this.longestByStart;
    this.measuredHeads.add(head);
    this.withHead(head).forEach(({ key }) => {
      const start = key.slice(0, START_LENGTH);
      if (key.length > (this.longestByStart.get(start) ?? 0)) this.longestByStart.set(start, key.length);
    });
    return this.longestByStart;
  }
}

/** Keeps what `build` makes of each dictionary, such as an index. */
export function perDictionary<Value>(
  build: (dictionary: Dictionary) => Value,
): (dictionary: Dictionary) => Value {
  const built = new Map<Dictionary, Value>();
  return (dictionary) => {
    if (!built.has(dictionary)) built.set(dictionary, build(dictionary));
    return built.get(dictionary) as Value;
  };
}
