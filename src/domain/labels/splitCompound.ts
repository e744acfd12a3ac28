import { isNoun, termIndex, type Term } from '../lexicon/terms';

/** A stretch of a word, with its term or, for letters that no term explains, null. */
export interface WordPart {
  text: string;
  term: Term | null;
}

const HEAD_LENGTH = 3;
const TWO_LETTER_PARTS = ['ui', 'ei'];
/** What Dutch puts between the parts of a compound, or after them. */
const LINKS = ['', 's', 'e', 'n', 'en', 'je', 'jes', 'tje', 'tjes'];

// Of all ways to split a word the cheapest wins: few unexplained letters first, then few parts,
// then the longer first part: kokosmelk-poeder, not kokos-melkpoeder.
const PART_COST = 4;
const LINK_COST = 1;
const UNKNOWN_LETTER_COST = 20;

/** Short English words and small words turn up inside too many others to be parts. */
function canBePart(term: Term): boolean {
  if (term.language === 'foreign' || (term.language === 'en' && term.key.length < 4)) return false;
  if (term.key.length < HEAD_LENGTH) return TWO_LETTER_PARTS.includes(term.key);
  if (term.role === 'cue') return term.key === 'kan' || term.key.length > 4;
  return isNoun(term) || term.role === 'descriptor' || term.role === 'heading';
}

let partsByHead: Map<string, Term[]> | undefined;

function indexParts(): Map<string, Term[]> {
  const index = new Map<string, Term[]>();
  for (const term of termIndex().values()) {
    if (!canBePart(term)) continue;
    const head = term.key.slice(0, HEAD_LENGTH);
    const terms = index.get(head);
    if (terms) terms.push(term);
    else index.set(head, [term]);
  }
  return index;
}

interface Step {
  from: number;
  term: Term | null;
  cost: number;
}

/** Splits a word into known parts and the unknown stretches between them. */
export function splitCompound(word: string): WordPart[] {
  const index = (partsByHead ??= indexParts());
  const steps: (Step | undefined)[] = new Array(word.length + 1);
  const offer = (to: number, from: number, term: Term | null, cost: number): void => {
    if (cost <= (steps[to]?.cost ?? Infinity)) steps[to] = { from, term, cost };
  };
  const offerParts = (terms: readonly Term[] | undefined, from: number, cost: number): void => {
    if (!terms) return;
    for (const term of terms) {
      if (!word.startsWith(term.key, from)) continue;
      const end = from + term.key.length;
      for (const link of LINKS) {
        if (word.startsWith(link, end)) offer(end + link.length, from, term, cost + (link ? LINK_COST : 0));
        if (term.key.length < HEAD_LENGTH) break;
      }
    }
  };

  for (let at = 0; at < word.length; at++) {
    const cost = steps[at]?.cost ?? 0;
    offer(at + 1, at, null, cost + UNKNOWN_LETTER_COST);
    offerParts(index.get(word.slice(at, at + HEAD_LENGTH)), at, cost + PART_COST);
    if (word[at + 1] === 'i') offerParts(index.get(word.slice(at, at + 2)), at, cost + PART_COST);
  }

  const parts: WordPart[] = [];
  for (let end = word.length, step = steps[end]; step; end = step.from, step = steps[end]) {
    const text = word.slice(step.from, end);
    const later = parts[parts.length - 1];
    if (!step.term && later && !later.term) later.text = text + later.text;
    else parts.push({ text, term: step.term });
  }
  return parts.reverse();
}
