import { cached } from '../cached';
import { readWord } from '../labels/readWord';
import { foldText } from '../text/foldText';
import { isDrink } from './foodKind';
import { nearestKey, senseOf, senseOfPhrase, senseOfTerm, type Sense } from './vocabulary';

export interface NameWord {
  key: string;
  /** Undefined for a word that is not known. */
  sense: Sense | undefined;
  /** Whether it was repaired, or found inside an unknown word. */
  isGuess: boolean;
}

const MAX_PHRASE_WORDS = 5;
const MAX_WORD_LENGTH = 32;
const MIN_PART_LENGTH = 3;
/** Shorter parts turn up by chance in words that are not wholly known. */
const MIN_LONE_PART_LENGTH = 4;
const SHORT_ROLES = ['dish', 'free'];
const SHORT_PARTS = ['ui', 'ei'];

/** A word, an emoji, or a sign that separates foods. */
const TOKEN = /[a-z]+|[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf]|[,;/()+&|]|\s[-–—]\s/g;

function tokensOf(name: string): string[] {
  const text = foldText(name.replace(/[\n\r\t]/g, ','))
    .replace(/\p{Cf}|['‘’´`]/gu, '')
    .replace(/(?<![\d.,])0(?:[.,]0(?!\d)|\s?%)/g, ' nulpuntnul ')
    .replace(/\bw\/o(?:ut)?\b/g, ' without ')
    .replace(/\bw\//g, ' with ');
  return (text.match(TOKEN) ?? []).map((token) => (/^(?:n|\s.\s|[,;/()+&|])$/.test(token) ? 'and' : token));
}

const isJoiner = ({ sense }: NameWord): boolean => sense?.role === 'and' || sense?.role === 'with';

/** Lets the longest known phrase claim its words, from left to right. "ui en" is not "uien". */
function joinPhrases(words: readonly NameWord[]): NameWord[] {
  const joined: NameWord[] = [];
  for (let from = 0; from < words.length;) {
    let phrase = words[from] as NameWord;
    let { key, isGuess } = phrase;
    const rest = isJoiner(phrase) ? [] : words.slice(from + 1, from + MAX_PHRASE_WORDS);
    let length = 1;
    rest.forEach((word, index) => {
      key += word.key;
      isGuess ||= word.isGuess;
      const sense = isJoiner(word) || key.length > MAX_WORD_LENGTH ? undefined : senseOfPhrase(key);
      if (!sense) return;
      phrase = { key, sense, isGuess };
      length = index + 2;
    });
    joined.push(phrase);
    from += length;
  }
  return joined;
}

/** Small words are no part of a compound, nor are short ones that name no food. */
function partOf(key: string): NameWord | undefined {
  if (key.length < MIN_PART_LENGTH && !SHORT_PARTS.includes(key)) return undefined;
  const sense = senseOf(key);
  if (!sense || (!sense.kind && key.length < MIN_LONE_PART_LENGTH && !SHORT_ROLES.includes(sense.role)))
    return undefined;
  return { key, sense, isGuess: false };
}

/** The known part that ends the word, longest first, since in Dutch and English that says what the dish is. */
function* endingsOf(key: string, shortest: number): Generator<{ before: string; last: NameWord }> {
  for (let at = 2; at <= key.length - shortest; at++) {
    const last = partOf(key.slice(at));
    if (last) yield { before: key.slice(0, at), last };
  }
}

/** A compound of up to `most` known parts. Plurals stand in for the letters that link them: "kippe(n)soep". */
function knownParts(key: string, most: number): NameWord[] | undefined {
  const whole = partOf(key);
  if (whole || most === 1) return whole && [whole];
  let fewest: NameWord[] | undefined;
  for (const { before, last } of endingsOf(key, 2)) {
    const first =
      knownParts(before, most - 1) ?? (before.endsWith('e') ? knownParts(`${before}n`, 1) : undefined);
    if (first && first.length + 1 < (fewest?.length ?? Infinity)) fewest = [...first, last];
    if (fewest?.length === 2) break;
  }
  return fewest;
}

const unknown = (key: string): NameWord => ({ key, sense: undefined, isGuess: false });
const guessed = (word: NameWord): NameWord => ({ ...word, isGuess: true });

function repaired(key: string): NameWord[] | undefined {
  const nearest = nearestKey(key);
  if (nearest) return [{ key: nearest, sense: senseOf(nearest), isGuess: true }];
  // The labels' reader repairs more boldly, which is worth it only for a trigger food.
  const parts = readWord(key)?.parts;
  if (!parts?.some(({ term }) => term?.food)) return undefined;
  return parts.map(({ text, term }) =>
    term ? { key: term.key, sense: senseOf(term.key) ?? senseOfTerm(term), isGuess: true } : unknown(text),
  );
}

/** "Zwolsesoep" is still a soup, and "kipdinges" still chicken. */
function withUnknownPart(key: string): NameWord[] {
  for (const { before, last } of endingsOf(key, MIN_LONE_PART_LENGTH)) {
    if (last.sense?.kind && before.length >= MIN_PART_LENGTH)
      return [...(repaired(before) ?? [unknown(before)]), guessed(last)];
  }
  for (let length = key.length - MIN_PART_LENGTH; length >= MIN_LONE_PART_LENGTH; length--) {
    const first = partOf(key.slice(0, length));
    if (first?.sense?.kind && !isDrink(first.sense.kind)) return [guessed(first), unknown(key.slice(length))];
  }
  return [unknown(key)];
}

const MAX_PARTS = 4;

/** Cached, since every keystroke reads the words before it again. */
const explained = cached((key: string): NameWord[] => {
  if (key.length > MAX_WORD_LENGTH) return [unknown(key)];
  return knownParts(key, MAX_PARTS) ?? repaired(key) ?? withUnknownPart(key);
}, 2000);

/** The words of a typed name: whole names and phrases first, then compounds and slips. */
export function nameWords(name: string): NameWord[] {
  const words = tokensOf(name).map((key) => ({ key, sense: senseOf(key), isGuess: false }));
  // An emoji that is no food says nothing about the recipe.
  const typed = joinPhrases(words.filter(({ key, sense }) => sense || /^[a-z]/.test(key)));
  if (typed.every(({ sense }) => sense)) return typed;
  // Parts and repairs can complete a phrase: "zoete aardappel|friet".
  return joinPhrases(
    typed.flatMap((word) => (word.sense ? word : explained(word.key).map((part) => ({ ...part })))),
  );
}
