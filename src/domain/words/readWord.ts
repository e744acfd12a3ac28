import { cached } from '../cached';
import { splitCompound, type WordPart } from './compounds';
import { Dictionary, perDictionary } from './dictionary';
import {
  MIN_REPAIR_LENGTH,
  repairLookAlike,
  repairSlip,
  repairTwoSlips,
  withLettersForSigns,
  withPairsJoined,
} from './slips';
import { NEVER_GUESSED, TELLING_ENDINGS, TELLING_HEADS, TELLING_SHORT_NAMES } from './spelling';
import type { Term } from './term';

export interface WordReading {
  parts: readonly WordPart[];
  isGuess: boolean;
}

const MIN_COMPOUND_LENGTH = 5;
/** Longer than any name, so it is words run together and not worth repairing. */
const MAX_REPAIR_LENGTH = 40;
/** Shorter words have no room for a firm part beside a repaired one, or for a longer name beside an unknown one. */
const MIN_REPAIRED_COMPOUND_LENGTH = 7;
const SHORT_WORD_WITH_TRIGGER = new RegExp(
  [...TELLING_SHORT_NAMES, ...[...TELLING_ENDINGS.keys()].map((name) => `${name}$`)].join('|'),
);

const whole = (text: string, term: Term | undefined): WordPart[] | undefined => term && [{ text, term }];

/** Every E-number is known; those of polyols are names of trigger foods. */
function eNumberTerm(dictionary: Dictionary, word: string): Term | undefined {
  if (word.length > 5 || !/^e(?:[1-9]\d\d|1[0-5]\d\d)$/.test(word)) return undefined;
  const id = word.length === 4 && word < 'e200' ? 'colour' : 'additive';
  return (
    dictionary.terms.get(word) ?? {
      id,
      role: 'plain',
      food: null,
      trigger: null,
      key: word,
      language: 'shared',
      isNoun: true,
      isBrand: false,
    }
  );
}

/** The parts of a word as it is spelled, if all are known. */
export function knownParts(dictionary: Dictionary, word: string): WordPart[] | undefined {
  const term = dictionary.find(word) ?? eNumberTerm(dictionary, word);
  if (term || word.length < MIN_COMPOUND_LENGTH) return whole(word, term);
  const parts = splitCompound(dictionary, word, false);
  return parts.length > 0 ? parts : undefined;
}

/** Whether a part is long enough to be no coincidence. An ending such as "sap" may be shorter. */
const isFirm = (part: WordPart | undefined): boolean =>
  !!part?.term && (part.term.key.length >= 4 || part.term.role === 'form');
const lengthOf = (parts: readonly WordPart[]): number =>
  parts.reduce((sum, part) => sum + part.text.length, 0);

function repairBetween(
  dictionary: Dictionary,
  word: string,
  head: readonly WordPart[],
  tail: readonly WordPart[],
): WordPart[] | undefined {
  const text = word.slice(lengthOf(head), word.length - lengthOf(tail));
  if (text.length < 4 || text === word) return undefined;
  const term =
    (text.length < MIN_REPAIR_LENGTH ? repairLookAlike(dictionary, text) : undefined) ??
    repairSlip(dictionary, text) ??
    repairTwoSlips(dictionary, text);
  // A short food name is guessed only if the rest says what was made of it ("tarve|bloem"),
  // or if the food is potent, since missing one of those does more harm than a wrong guess.
  const isMadeInto = tail[0]?.term?.role === 'form' || tail[0]?.term?.role === 'generic';
  if (
    !term ||
    (term.food && term.food.class !== 'potent' && term.key.length <= MIN_REPAIR_LENGTH && !isMadeInto)
  )
    return undefined;
  return [...head, { text, term }, ...tail];
}

/** Repairs what follows the first parts of a compound, what precedes its last ones, or what lies between. */
function repairCompound(
  dictionary: Dictionary,
  word: string,
  parts: readonly WordPart[],
): WordPart[] | undefined {
  let headCount = 0;
  while (isFirm(parts[headCount])) headCount++;
  let tailFrom = parts.length;
  while (isFirm(parts[tailFrom - 1])) tailFrom--;
  if (headCount === 0 && tailFrom === parts.length) return undefined;
  const head = parts.slice(0, headCount);
  const tail = parts.slice(tailFrom);
  // The last part alone comes first: "aarfappel|zetmeel" holds no apple.
  return (
    (tail.length > 1 ? repairBetween(dictionary, word, [], tail.slice(-1)) : undefined) ??
    repairBetween(dictionary, word, head, []) ??
    repairBetween(dictionary, word, [], tail) ??
    (head.length > 0 && tail.length > 0 ? repairBetween(dictionary, word, head, tail) : undefined)
  );
}

/** Whether a trigger's name is long enough to mean it inside a word that is otherwise unknown. */
export function tellsOfTrigger({ role, key }: Term, text: string, word: string): boolean {
  if (role === 'generic') return TELLING_HEADS.has(key) && word.endsWith(text);
  if (role !== 'trigger' || NEVER_GUESSED.has(key)) return false;
  return (
    key.length >= MIN_REPAIR_LENGTH || TELLING_SHORT_NAMES.has(key) || !!TELLING_ENDINGS.get(text)?.test(word)
  );
}

/** An unknown compound still shows its telling parts. Other foods and cues in it may be chance. */
function tellingParts(
  dictionary: Dictionary,
  word: string,
  parts: readonly WordPart[],
): WordPart[] | undefined {
  const isTelling = ({ term, text }: WordPart): boolean =>
    !!term && dictionary.guessing.isTelling(term, text, word);
  if (!parts.some(isTelling)) return undefined;
  return parts.map((part) =>
    part.term?.role === 'cue' || (part.term?.food && !isTelling(part)) ? { ...part, term: null } : part,
  );
}

function guessParts(dictionary: Dictionary, word: string): WordPart[] | undefined {
  if (word.length > MAX_REPAIR_LENGTH)
    return tellingParts(dictionary, word, splitCompound(dictionary, word, true));
  const lookAlike = whole(word, repairLookAlike(dictionary, word));
  if (lookAlike || word.length < MIN_REPAIR_LENGTH) return lookAlike;
  const slip = whole(
    word,
    repairSlip(dictionary, word) ??
      (word.includes('rn') ? repairSlip(dictionary, word.replace('rn', 'm')) : undefined),
  );
  if (slip || (word.length < MIN_REPAIRED_COMPOUND_LENGTH && !SHORT_WORD_WITH_TRIGGER.test(word)))
    return slip;
  const parts = splitCompound(dictionary, word, true);
  return (
    repairCompound(dictionary, word, parts) ??
    whole(word, repairTwoSlips(dictionary, word)) ??
    tellingParts(dictionary, word, parts)
  );
}

function readUncached(dictionary: Dictionary, word: string): WordReading | null {
  const hasSigns = /[\d!|@$]/.test(word);
  const exact = hasSigns
    ? (whole(word, eNumberTerm(dictionary, word)) ?? withoutOuterDigits(dictionary, word))
    : knownParts(dictionary, word);
  if (exact) return { parts: exact, isGuess: false };
  const spellings = hasSigns ? withLettersForSigns(word) : withPairsJoined(word);
  const guess =
    spellings.map((spelling) => knownParts(dictionary, spelling)).find(Boolean) ??
    guessParts(dictionary, (hasSigns && spellings[0]) || word);
  return guess ? { parts: guess, isGuess: true } : null;
}

/** A digit at either end is an amount or a footnote, if the rest is a word. In "u1" it is a letter. */
function withoutOuterDigits(dictionary: Dictionary, word: string): WordPart[] | undefined {
  const letters = word.replace(/^[\d|]|\d$/g, '');
  return letters === word || letters === 'u' || /^e\d/.test(word)
    ? undefined
    : knownParts(dictionary, letters);
}

const CACHE_SIZE = 5000;

const readerOf = perDictionary((dictionary) => cached((word) => readUncached(dictionary, word), CACHE_SIZE));

/** Reads a word that is no name by itself, as a compound or a slip. Null if it stays unknown. */
export const readWord = (dictionary: Dictionary, word: string): WordReading | null =>
  readerOf(dictionary)(word);
