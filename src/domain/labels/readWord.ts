import { findTerm, termIndex, type Term } from '../lexicon/terms';
import {
  MIN_REPAIR_LENGTH,
  repairLookAlike,
  repairSlip,
  repairTwoSlips,
  withLettersForSigns,
} from './repairSpelling';
import { splitCompound, type WordPart } from './splitCompound';

export interface WordReading {
  parts: readonly WordPart[];
  isGuess: boolean;
}

const MIN_COMPOUND_LENGTH = 5;
/** Longer than any name, so it is words run together and not worth repairing. */
const MAX_REPAIR_LENGTH = 40;
/** Trigger names under five letters that no unrelated word holds. */
const TELLING_SHORT_NAMES = ['melk', 'milk', 'uien', 'whey', 'soja', 'prei'];

/** "parelui", but not a word that was cut short, such as "bosfrui". */
const KIND_OF_ONION = /^[a-z]{3,}[^cqrsz]ui$/;

const whole = (text: string, term: Term | undefined): WordPart[] | undefined => term && [{ text, term }];
const isExplained = (parts: readonly WordPart[]): boolean => parts.every((part) => part.term !== null);

/** Every E-number is known; those of polyols are names of trigger foods. */
function eNumberTerm(word: string): Term | undefined {
  if (!/^e(?:[1-9]\d\d|1[0-5]\d\d)$/.test(word)) return undefined;
  const id = word.length === 4 && word < 'e200' ? 'colour' : 'additive';
  return (
    termIndex().get(word) ?? { id, role: 'plain', food: null, dish: null, key: word, language: 'shared' }
  );
}

/** The parts of a word as it is spelled, if all are known. */
export function knownParts(word: string): WordPart[] | undefined {
  const term = findTerm(word) ?? eNumberTerm(word);
  if (term || word.length < MIN_COMPOUND_LENGTH) return whole(word, term);
  const parts = splitCompound(word);
  return isExplained(parts) ? parts : undefined;
}

/** Repairs what follows the first parts of a compound, or what precedes its last ones. */
function repairCompound(word: string, parts: readonly WordPart[]): WordPart[] | undefined {
  const lengthOf = (some: readonly WordPart[]): number =>
    some.reduce((sum, part) => sum + part.text.length, 0);
  const repairRest = (rest: string): WordPart[] | undefined =>
    rest.length < 4
      ? undefined
      : whole(rest, repairLookAlike(rest) ?? repairSlip(rest) ?? repairTwoSlips(rest));
  const isFirm = (part: WordPart | undefined): boolean => (part?.term?.key.length ?? 0) >= 4;

  let headCount = 0;
  while (isFirm(parts[headCount])) headCount++;
  let tailFrom = parts.length;
  while (isFirm(parts[tailFrom - 1])) tailFrom--;
  const [head, tail] = [parts.slice(0, headCount), parts.slice(tailFrom)];

  for (const [before, after] of [
    [head, []],
    [[], tail],
    [head, tail],
  ] as const) {
    if (before.length + after.length === 0) continue;
    const repaired = repairRest(word.slice(lengthOf(before), word.length - lengthOf(after)));
    if (repaired) return [...before, ...repaired, ...after];
  }
  return undefined;
}

/** An unknown compound still shows the triggers in it, where their names are long enough to mean them. */
function triggerParts(word: string, parts: readonly WordPart[]): WordPart[] | undefined {
  const isTelling = ({ term, text }: WordPart): boolean =>
    term?.role === 'food' &&
    (term.key.length >= MIN_REPAIR_LENGTH ||
      TELLING_SHORT_NAMES.includes(term.key) ||
      (text === 'ui' && KIND_OF_ONION.test(word)));
  if (!parts.some(isTelling)) return undefined;
  return parts.map((part) => (part.term?.food && !isTelling(part) ? { text: word, term: null } : part));
}

function guessParts(word: string, parts: readonly WordPart[]): WordPart[] | undefined {
  if (word.length > MAX_REPAIR_LENGTH) return triggerParts(word, parts);
  const lookAlike = whole(word, repairLookAlike(word));
  if (lookAlike || word.length < MIN_REPAIR_LENGTH) return lookAlike;
  return (
    whole(word, repairSlip(word)) ??
    repairCompound(word, parts) ??
    whole(word, repairTwoSlips(word)) ??
    triggerParts(word, parts)
  );
}

function readLetters(word: string): WordReading | undefined {
  const term = findTerm(word);
  if (term) return { parts: [{ text: word, term }], isGuess: false };
  const parts = word.length < MIN_COMPOUND_LENGTH ? [{ text: word, term: null }] : splitCompound(word);
  if (isExplained(parts)) return { parts, isGuess: false };
  const guess = guessParts(word, parts);
  return guess && { parts: guess, isGuess: true };
}

function readWithSigns(word: string): WordReading | undefined {
  // A digit at either end is an amount or a footnote, if the rest is a word.
  const exact = knownParts(word.replace(/^[\d|]|\d$/g, '')) ?? whole(word, eNumberTerm(word));
  if (exact) return { parts: exact, isGuess: false };
  const spellings = withLettersForSigns(word);
  const parts = spellings.map(knownParts).find(Boolean) ?? readLetters(spellings[0] ?? word)?.parts;
  return parts && { parts, isGuess: true };
}

const CACHE_SIZE = 5000;
const cache = new Map<string, WordReading>();

/** Reads a word that is no name by itself: as a compound, as a slip, or else as unknown. */
export function readWord(word: string): WordReading {
  let reading = cache.get(word);
  if (!reading) {
    reading = /[\d!|@$]/.test(word) ? readWithSigns(word) : readLetters(word);
    reading ??= { parts: [{ text: word, term: null }], isGuess: false };
    if (cache.size >= CACHE_SIZE) cache.clear();
    cache.set(word, reading);
  }
  return reading;
}
