import { Dictionary } from './dictionary';
import { readWord } from './readWord';
import { MIN_REPAIR_LENGTH } from './slips';
import { LIKE_AN_ENDING, MEASURES } from './spelling';
import type { Term, Word } from './term';

const MAX_ENDING_LENGTH = 4;

/** Whether words make a name only by chance: "200 g oats" are no groats, and "a be an" is no bean. */
function isChance(
  dictionary: Dictionary,
  words: readonly Word[],
  from: number,
  last: number,
  term: Term,
): boolean {
  const first = dictionary.find((words[from] as Word).text);
  if (first?.role !== 'glue' && first?.role !== 'and') return false;
  const end = dictionary.find((words[last] as Word).text);
  if (!term.trigger) return words[from - 1]?.type === 'number' && MEASURES.has(first.key) && !!end?.isNoun;
  // Spelled letter by letter, it is meant: "G A R L I C".
  return end?.role === 'glue' && term.key.length > last - from + 1;
}

/** Makes one word of the longest name that starts at `from` and spans several. */
function joinPhrase(dictionary: Dictionary, words: Word[], from: number): void {
  const first = words[from] as Word;
  let found: { key: string; term: Term; last: number } | undefined;
  let key = first.text;
  let limit = dictionary.longestLike(key);
  for (let at = from + 1; key.length < (limit ?? Infinity); at++) {
    if (words[at]?.type === 'hyphen') at++;
    const word = words[at];
    if (word?.type !== 'word') break;
    key += word.text;
    limit ??= dictionary.longestLike(key);
    // Fragments that make a name under four letters do so by coincidence.
    if (limit === undefined || key.length > limit + MAX_ENDING_LENGTH) continue;
    const term = dictionary.find(key);
    if (!term) continue;
    if (LIKE_AN_ENDING.has((words[from + 1] as Word).text) && (term.isNoun || at === from + 1)) continue;
    if (!isChance(dictionary, words, from, at, term)) found = { key, term, last: at };
  }
  if (!found) return;
  first.text = found.key;
  first.term = found.term;
  first.end = (words[found.last] as Word).end;
  first.isGuess = words.splice(from + 1, found.last - from).some(({ isGuess }) => isGuess) || first.isGuess;
}

/** Lets the longest known phrase claim its words, from left to right. */
function joinPhrases<Each extends Word>(dictionary: Dictionary, words: Each[]): Each[] {
  for (let at = 0; at < words.length - 1; at++) {
    const next = (words[at + 1] as Word).type;
    if ((words[at] as Word).type === 'word' && (next === 'word' || next === 'hyphen'))
      joinPhrase(dictionary, words, at);
  }
  return words;
}

/** The "mle" of "350mle" is no misread "mie". */
const isGarbledUnit = ({ text, start }: Word, before?: Word): boolean =>
  before?.type === 'number' && before.end === start && text.length < MIN_REPAIR_LENGTH;

/** The parts of a word that is no name by itself. Undefined if it stays unknown. */
function partsOf<Each extends Word>(dictionary: Dictionary, word: Each, before?: Word): Each[] | undefined {
  const reading = isGarbledUnit(word, before) ? null : readWord(dictionary, word.text);
  const isGuess = word.isGuess || !!reading?.isGuess;
  // A slip, or a stray ending as in "potatoe", must not keep a word out of a phrase.
  const isRespelled = isGuess || reading?.parts.length === 1;
  return reading?.parts.map(({ text, term }) => ({
    ...word,
    text: isRespelled && term ? term.key : text,
    term,
    isGuess,
  }));
}

/** Gives each word its term: whole names and phrases first, then compounds and repaired slips. */
export function readWords<Each extends Word>(dictionary: Dictionary, text: Each[]): Each[] {
  const phrases = joinPhrases(dictionary, text);
  const words: Each[] = [];
  /** Where the words since the last sign begin. */
  let runStart = 0;
  let hasNewWords = false;
  for (let at = 0; at <= phrases.length; at++) {
    const word = phrases[at];
    if (word?.type === 'word') {
      word.term ??= dictionary.find(word.text) ?? null;
      const parts = word.term ? undefined : partsOf(dictionary, word, words.at(-1));
      if (parts) {
        words.push(...parts);
        hasNewWords = true;
        continue;
      }
    } else if (word?.type !== 'hyphen') {
      // Parts and repairs can complete a phrase: "zoete aardappel|puree", "coconut rnilk".
      if (hasNewWords) words.push(...joinPhrases(dictionary, words.splice(runStart)));
      runStart = words.length;
      hasNewWords = false;
    }
    if (word) words.push(word);
  }
  return words;
}
