import { findInflected } from './inflection';
import type { Term } from './term';

export const HEAD_LENGTH = 2;
const START_LENGTH = 4;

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
}

/** All the names that one reader knows. */
export class Dictionary {
  readonly terms: ReadonlyMap<string, Term>;
  readonly guessing: Guessing;
  private readonly longestByStart = new Map<string, number>();
  private byHead: Map<string, Term[]> | undefined;

  /** A name that is in several of the sources has the meaning of the last. */
  constructor(sources: readonly ReadonlyMap<string, Term>[], guessing: Guessing) {
    const terms = new Map<string, Term>();
    for (const source of sources)
      source.forEach((term, key) => {
        terms.set(key, term);
        const start = key.slice(0, START_LENGTH);
        if (key.length > (this.longestByStart.get(start) ?? 0)) this.longestByStart.set(start, key.length);
      });
    this.terms = terms;
    this.guessing = guessing;
  }

  /** The term for a key, or for its stem. */
  find(key: string): Term | undefined {
    return this.terms.get(key) ?? findInflected(key, this.terms);
  }

  /** The names that start with these `HEAD_LENGTH` letters. */
  withHead(head: string): readonly Term[] {
    this.byHead ??= groupByKey([...this.terms.values()], (key) => key.slice(0, HEAD_LENGTH));
    return this.byHead.get(head) ?? [];
  }

  /** The length of the longest name that starts as this key does. Undefined for a key that is too short to tell. */
  longestLike(key: string): number | undefined {
    return key.length < START_LENGTH ? undefined : (this.longestByStart.get(key.slice(0, START_LENGTH)) ?? 0);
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
