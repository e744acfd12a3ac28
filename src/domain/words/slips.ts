import { distance } from 'fastest-levenshtein';
import { cached } from '../cached';
import { Dictionary, groupByKey, perDictionary } from './dictionary';
import { letterBits } from './letterBits';
import { LOOK_ALIKE_LETTERS, LOOK_ALIKE_SIGNS, NEVER_GUESSED, SHORT_LOOK_ALIKE_LETTERS } from './spelling';
import type { Term } from './term';

/** Under this length only look-alike characters are repaired: silk is not milk. */
export const MIN_REPAIR_LENGTH = 5;
/** In a shorter word another letter mostly makes another word: party is no pasty. */
export const WRONG_LETTER_FROM = 7;
const TWO_SLIPS_FROM = 10;
const MAX_EDGE_LENGTH = 4;

const misreadingsOf = (letters: Record<string, string>): { printed: string; meant: string }[] =>
  Object.entries(letters).map(([printed, meant]) => ({ printed, meant }));
const MISREADINGS = misreadingsOf(LOOK_ALIKE_LETTERS);
const SHORT_MISREADINGS = misreadingsOf(SHORT_LOOK_ALIKE_LETTERS);

/** The word with its digits and signs read as letters: one spelling, or two where a stroke can be l or i. */
export function withLettersForSigns(word: string): string[] {
  const lettered = word.replace(/[034589@$]/g, (sign) => LOOK_ALIKE_SIGNS[sign] ?? sign);
  return /[1!|]/.test(lettered) ? ['l', 'i'].map((letter) => lettered.replace(/[1!|]/g, letter)) : [lettered];
}

/** The word with the letters that text recognition cuts in two made whole, if it has any: "tarvvebloern". */
export function withPairsJoined(word: string): string[] {
  return /rn|vv/.test(word) ? [word.replace(/rn/g, 'm').replace(/vv/g, 'w')] : [];
}

interface Name {
  key: string;
  letters: number;
  term: Term;
}

/** One slip leaves the start or the end of a word whole, so only names that share one are compared. */
interface NamesOfLength {
  edgeLength: number;
  byStart: Map<string, Name[]>;
  byEnd: Map<string, Name[]>;
}

function canBeMeant({ key, role, language, trigger, isBrand }: Term): boolean {
  if (role === 'other' || isBrand || NEVER_GUESSED.has(key)) return false;
  // A short name is easily guessed wrong, and a doubtful food is not worth that risk.
  if (key.length === MIN_REPAIR_LENGTH && trigger?.class === 'doubtful') return false;
  return language !== 'foreign' || role === 'heading' || role === 'cue';
}

function indexNames(terms: readonly Term[], length: number): NamesOfLength {
  const names = terms
    .filter(canBeMeant)
    .map((term) => ({ key: term.key, letters: letterBits(term.key), term }));
  const edgeLength = Math.min(MAX_EDGE_LENGTH, Math.floor((length - 1) / 2));
  return {
    edgeLength,
    byStart: groupByKey(names, (key) => key.slice(0, edgeLength)),
    byEnd: groupByKey(names, (key) => key.slice(-edgeLength)),
  };
}

const MOST_INITIALS = 100;

/** The names with an initial, or all names for ''. Each length is indexed when a word first needs it. */
const namesByLength = perDictionary((dictionary) =>
  cached((initial) => {
    const terms = initial ? dictionary.withInitial(initial) : [...dictionary.terms.values()];
    const byLength = groupByKey(terms, (key) => key.length);
    const indexed: NamesOfLength[] = [];
    return (length: number) => (indexed[length] ??= indexNames(byLength.get(length) ?? [], length));
  }, MOST_INITIALS),
);

/** One letter wrong, missing, extra, or swapped with its neighbour. Far cheaper than a full edit distance. */
export function isOneSlipApart(word: string, key: string): boolean {
  let at = 0;
  while (at < word.length && word[at] === key[at]) at++;
  if (word.length !== key.length) return word.endsWith(key.slice(word.length > key.length ? at : at + 1));
  const isSwap = word[at] === key[at + 1] && word[at + 1] === key[at];
  return word.endsWith(key.slice(at + (isSwap ? 2 : 1)));
}

function addNear(near: Term[], word: string, letters: number, slips: 1 | 2, names: readonly Name[]): void {
  for (let at = 0; at < names.length; at++) {
    const name = names[at] as Name;
    // Each slip explains one letter of the name that the word lacks.
    let lacking = name.letters & ~letters;
    lacking &= lacking - 1;
    if (slips === 2) lacking &= lacking - 1;
    if (lacking) continue;
    if (slips === 1 ? isOneSlipApart(word, name.key) : distance(word, name.key) <= 2) near.push(name.term);
  }
}

function termsWithin(dictionary: Dictionary, word: string, slips: 1 | 2): Term[] {
  const near: Term[] = [];
  const namesOf = namesByLength(dictionary)(dictionary.guessing.trustsInitial ? word.charAt(0) : '');
  const letters = letterBits(word);
  let start = '';
  let end = '';
  for (
    let length = Math.max(MIN_REPAIR_LENGTH, word.length - slips);
    length <= word.length + slips;
    length++
  ) {
    const names = namesOf(length);
    if (start.length !== names.edgeLength) {
      start = word.slice(0, names.edgeLength);
      end = word.slice(-names.edgeLength);
    }
    const sameStart = names.byStart.get(start);
    const sameEnd = names.byEnd.get(end);
    if (sameStart) addNear(near, word, letters, slips, sameStart);
    if (sameEnd) addNear(near, word, letters, slips, sameEnd);
  }
  return near;
}

/** It starts as the name does, and if it is short has no letter that the name lacks. */
const isCloseSlip = (word: string, { key }: Term): boolean =>
  word[0] === key[0] &&
  (word.length !== key.length || word.length >= WRONG_LETTER_FROM || letterBits(word) === letterBits(key));

/** A repair is made only if all the near names mean the same trigger, or none. An ingredient goes before a dish. */
function agreedTerm({ guessing }: Dictionary, word: string, near: readonly Term[]): Term | undefined {
  const isMeant = (term: Term): boolean => !guessing.needsCloseSlip(term) || isCloseSlip(word, term);
  const ingredients = near.filter(({ id }) => id !== 'dish');
  const isAgreed = ingredients.every(({ trigger }) => trigger === ingredients[0]?.trigger);
  return isAgreed ? (ingredients.find(isMeant) ?? near.find(isMeant)) : undefined;
}

/** The term that a word gives with one look-alike character put right. */
export function repairLookAlike(dictionary: Dictionary, word: string): Term | undefined {
  const terms: Term[] = [];
  const letters = word.length < MIN_REPAIR_LENGTH ? SHORT_MISREADINGS : MISREADINGS;
  letters.forEach(({ printed, meant }) => {
    for (let at = word.indexOf(printed); at >= 0; at = word.indexOf(printed, at + 1)) {
      const term = dictionary.find(word.slice(0, at) + meant + word.slice(at + printed.length));
      if (term && term.language !== 'foreign') terms.push(term);
    }
  });
  return agreedTerm(dictionary, word, terms);
}

/** The term that a word, or its singular, is one slip away from. */
export function repairSlip(dictionary: Dictionary, word: string): Term | undefined {
  const nearest = termsWithin(dictionary, word, 1);
  if (nearest.length > 0 || word.length <= MIN_REPAIR_LENGTH || !word.endsWith('s'))
    return agreedTerm(dictionary, word, nearest);
  const singular = word.replace(/ies$/, 'ys').slice(0, -1);
  return agreedTerm(dictionary, singular, termsWithin(dictionary, singular, 1));
}

/** The term that a long word is two slips away from. */
export function repairTwoSlips(dictionary: Dictionary, word: string): Term | undefined {
  return word.length < TWO_SLIPS_FROM
    ? undefined
    : agreedTerm(dictionary, word, termsWithin(dictionary, word, 2));
}
