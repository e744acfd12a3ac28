import { cached } from '../cached';
import { Dictionary, groupByKey, HEAD_LENGTH, perDictionary } from './dictionary';
import { COMPOUND_LINKS, SHORT_PARTS } from './spelling';
import type { Term } from './term';

/** A stretch of a word, with its term or, for letters that no term explains, null. */
export interface WordPart {
  text: string;
  term: Term | null;
}

const SHORT_LENGTH = 3;
const MIN_FOREIGN_LENGTH = 6;
const NO_LINK = [''];

// Of all ways to split a word the cheapest wins: few unexplained letters first, then few parts,
// then the longer first part: kokosmelk-poeder, not kokos-melkpoeder.
const PART_COST = 4;
const LINK_COST = 1;
const UNKNOWN_LETTER_COST = 20;

/** Short names and small words occur inside too many other words, so of those only `SHORT_PARTS` can be parts. */
function canBePart({ key, role, language, isNoun, isBrand, food }: Term): boolean {
  if (key.length <= SHORT_LENGTH && SHORT_PARTS.has(key)) return true;
  if (language === 'foreign') return role === 'trigger' && key.length >= MIN_FOREIGN_LENGTH;
  // The same goes for a dish's short foreign names: cholesterol holds no "chole".
  if (role === 'dish' && food && language !== 'nl' && key.length < MIN_FOREIGN_LENGTH)
    return key === food.id && key.length > SHORT_LENGTH;
  if (isBrand || key.length < (language === 'en' || role === 'dish' ? 4 : SHORT_LENGTH)) return false;
  return isNoun || role === 'descriptor' || role === 'heading' || (role === 'cue' && key.length > 4);
}

const MOST_HEADS = 2000;

/** The parts with a head, by the letter after it. A part that is the head itself stands under no letter. */
const partsByHead = perDictionary((dictionary) =>
  cached(
    (head) => groupByKey(dictionary.withHead(head).filter(canBePart), (key) => key.charAt(HEAD_LENGTH)),
    MOST_HEADS,
  ),
);

/** The cheapest way found to explain a word up to some letter. */
interface Step {
  from: number;
  term: Term | null;
  cost: number;
}

function offerPart(steps: Step[], word: string, from: number, cost: number, term: Term): void {
  const end = from + term.key.length;
  const links = term.key.length < SHORT_LENGTH ? undefined : COMPOUND_LINKS[word.charAt(end)];
  for (const link of links ?? NO_LINK) {
    const total = cost + PART_COST + (link ? LINK_COST : 0);
    const to = end + link.length;
    if (word.startsWith(link, end) && total <= (steps[to]?.cost ?? Infinity))
      steps[to] = { from, term, cost: total };
  }
}

function offerParts(steps: Step[], word: string, from: number, cost: number, terms: readonly Term[]): void {
  const nextLetter = word[from + SHORT_LENGTH];
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at] as Term;
    const { key } = term;
    // The first letter after the shared three rules out most names.
    if (key.length <= SHORT_LENGTH || (key[SHORT_LENGTH] === nextLetter && word.startsWith(key, from)))
      offerPart(steps, word, from, cost, term);
  }
}

/**
 * Splits a word into known parts. With `allowsUnknown` the stretches between them are parts too; without it, a
 * word that is not wholly known gives none.
 */
export function splitCompound(dictionary: Dictionary, word: string, allowsUnknown: boolean): WordPart[] {
  const partsWith = partsByHead(dictionary);
  const steps: Step[] = new Array(word.length + 1);
  for (let at = 0; at < word.length; at++) {
    const cost = at === 0 ? 0 : steps[at]?.cost;
    if (cost === undefined) continue;
    const skipping = cost + UNKNOWN_LETTER_COST;
    if (allowsUnknown && skipping <= (steps[at + 1]?.cost ?? Infinity))
      steps[at + 1] = { from: at, term: null, cost: skipping };
    const byLetter = partsWith(word.slice(at, at + HEAD_LENGTH));
    const terms = byLetter.get(word.charAt(at + HEAD_LENGTH));
    if (terms) offerParts(steps, word, at, cost, terms);
    const shortTerms = byLetter.get('');
    if (shortTerms) offerParts(steps, word, at, cost, shortTerms);
  }

  const parts: WordPart[] = [];
  let end = word.length;
  for (let step = steps[end]; step; step = steps[end]) {
    const text = word.slice(step.from, end);
    const later = parts.at(-1);
    if (!step.term && later && !later.term) later.text = text + later.text;
    else parts.push({ text, term: step.term });
    end = step.from;
  }
  return parts.reverse();
}
