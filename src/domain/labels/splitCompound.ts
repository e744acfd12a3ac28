import { isNoun, termIndex, type Term } from '../lexicon/terms';
import { addTo } from './addTo';

/** A stretch of a word, with its term or, for letters that no term explains, null. */
export interface WordPart {
  text: string;
  term: Term | null;
}

const HEAD_LENGTH = 3;
const SHORT_PARTS = ['ui', 'ei', 'kan', 'met', 'van', 'and', 'oil', 'fat', 'rye', 'oat', 'soy', 'fig'];
/** What Dutch puts between the parts of a compound, or after them, by first letter. */
const LINKS: Readonly<Record<string, readonly string[]>> = {
  s: ['', 's'],
  n: ['', 'n'],
  e: ['', 'e', 'en'],
  j: ['', 'je', 'jes'],
  t: ['', 'tje', 'tjes'],
};
const NO_LINK = [''];

// Of all ways to split a word the cheapest wins: few unexplained letters first, then few parts,
// then the longer first part: kokosmelk-poeder, not kokos-melkpoeder.
const PART_COST = 4;
const LINK_COST = 1;
const UNKNOWN_LETTER_COST = 20;

/** Short English words and small words turn up inside too many others to be parts, but for a few. */
function canBePart(term: Term): boolean {
  const { key, role, language } = term;
  if (key.length <= HEAD_LENGTH && SHORT_PARTS.includes(key)) return true;
  if (language === 'foreign' || key.length < (language === 'en' ? 4 : HEAD_LENGTH)) return false;
  return isNoun(term) || role === 'descriptor' || role === 'heading' || (role === 'cue' && key.length > 4);
}

let partsByHead: Map<string, Term[]> | undefined;

function indexParts(): Map<string, Term[]> {
  const index = new Map<string, Term[]>();
  for (const term of termIndex().values()) {
    if (canBePart(term)) addTo(index, term.key.slice(0, HEAD_LENGTH), term);
  }
  return index;
}

/** The cheapest way found to explain a word up to some letter. */
interface Step {
  from: number;
  term: Term | null;
  cost: number;
}

function offerParts(steps: Step[], word: string, from: number, cost: number, terms: readonly Term[]): void {
  for (const term of terms) {
    if (!word.startsWith(term.key, from)) continue;
    const end = from + term.key.length;
    const links = term.key.length < HEAD_LENGTH ? undefined : LINKS[word.charAt(end)];
    for (const link of links ?? NO_LINK) {
      const total = cost + PART_COST + (link ? LINK_COST : 0);
      const to = end + link.length;
      if (word.startsWith(link, end) && total <= (steps[to]?.cost ?? Infinity))
        steps[to] = { from, term, cost: total };
    }
  }
}

/**
 * Splits a word into known parts. With `allowsUnknown` the stretches between them are parts too; without it, a
 * word that is not wholly known gives none.
 */
export function splitCompound(word: string, allowsUnknown: boolean): WordPart[] {
  const index = (partsByHead ??= indexParts());
  const steps: Step[] = new Array(word.length + 1);
  for (let at = 0; at < word.length; at++) {
    const cost = at === 0 ? 0 : steps[at]?.cost;
    if (cost === undefined) continue;
    const skipping = cost + UNKNOWN_LETTER_COST;
    if (allowsUnknown && skipping <= (steps[at + 1]?.cost ?? Infinity))
      steps[at + 1] = { from: at, term: null, cost: skipping };
    const terms = index.get(word.slice(at, at + HEAD_LENGTH));
    if (terms) offerParts(steps, word, at, cost, terms);
    const shortTerms = word[at + 1] === 'i' ? index.get(word.slice(at, at + 2)) : undefined;
    if (shortTerms) offerParts(steps, word, at, cost, shortTerms);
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
