import { CLEARINGS, LOW_AS_ONE_NAME, LOW_WHEN_GREEN, YIELDS_TO } from '../foods/clearings';
import { foldText } from '../text/foldText';
import { readWords } from '../words/readWords';
import { wordTerms } from '../words/sharedTerms';
import type { Word } from '../words/term';
import { FILLER, mealDictionary, senseOf } from './mealDictionary';
import type { MealWord } from './words/mealWord';

export interface NameWord extends Word {
  /** Undefined for a word that is not known. */
  sense: MealWord | undefined;
}

const MAX_WORD_LENGTH = 32;

/** An E-number, a word, an emoji, a number, or a sign that separates foods. */
const TOKEN = /\be\d{3,4}\b|\p{L}+|[\u{1f000}-\u{1faff}\u2600-\u27bf]|\d+|[,;/()+&|]|\s[-–—]\s/gu;
const SIGN = /^(?:\s.\s|[,;/()+|])$/;

/** The text in which a word's `start` and `end` count. */
export const foldName = (name: string): string =>
  foldText(name.replace(/[\n\r\t]/g, ','))
    .replace(/\p{Cf}|['‘’´`]/gu, '')
    .replace(/(?<![\d.,])0(?:[.,]0(?!\d)|\s?%)/g, ' nulpuntnul ')
    .replace(/\bw\/o(?:ut)?\b/g, ' without ')
    .replace(/\bw\//g, ' with ')
    .replace(/\bi\.p\.v\b/g, 'ipv')
    .replace(/\ba la\b/g, 'ala');

function tokensOf(name: string): NameWord[] {
  const { terms } = mealDictionary();
  return [...foldName(name).matchAll(TOKEN)].flatMap(({ 0: printed, index: start }) => {
    const type = /^\d/.test(printed) ? 'number' : 'word';
    // An emoji that is no food says nothing about the recipe.
    if (type === 'word' && !/\p{L}|&/u.test(printed) && !SIGN.test(printed) && !terms.has(printed)) return [];
    const isAnd = printed === '&' || printed === 'n' || SIGN.test(printed);
    const text = isAnd ? 'and' : printed.slice(0, MAX_WORD_LENGTH);
    return { type, text, start, end: start + printed.length, term: null, isGuess: false, sense: undefined };
  });
}

const isDescription = ({ term }: NameWord): boolean =>
  wordTerms().get(term?.key ?? '')?.role === 'descriptor';

/** Whether the words beside a food show that it is not there, by the same tables as on a label. */
function isNoFood(words: readonly NameWord[], at: number): boolean {
  const word = words[at] as NameWord;
  const { id = '', trigger } = word.term ?? {};
  const next = words[at + 1]?.term;
  // "Wholemeal" is bread by itself, but only describes in "wholemeal rice".
  if (!trigger) return !!next?.food && !words[at - 1]?.term?.food && isDescription(word);
  // "Yoghurt, flavoured" is yoghurt, and "yoghurt flavoured sweets" are none.
  const isMadeInto = !!next && (next.isNoun || !!words[at + 2]?.term?.food);
  const source = words.slice(0, at).findLast((before) => before.term?.role !== 'descriptor')?.term;
  return (
    (isMadeInto && !!CLEARINGS[next.id]?.inName?.includes(id)) ||
    !!YIELDS_TO[id]?.includes(source?.id ?? '') ||
    LOW_AS_ONE_NAME.includes(id) ||
    (LOW_WHEN_GREEN.includes(id) && words.some(({ term }) => term?.id === 'green-part'))
  );
}

/** A name that is no trigger here is still that kind of food: rice noodles are noodles, and cooked as such. */
function withoutOwnContents({ food, holds, role, kind, taste }: MealWord): MealWord {
  if (food?.countsAs !== 'wheat' || food.id === 'wheat')
    return food?.groups.length ? { role, holds: {} } : FILLER;
  return { role, kind, taste, holds: { ...holds, wheat: 0 } };
}

/** The words of a typed name, each with what it means there. */
export function nameWords(name: string): NameWord[] {
  const words = readWords(mealDictionary(), tokensOf(name)).filter(({ type }) => type === 'word');
  words.forEach((word, at) => {
    const sense = word.term ? senseOf(word.term) : undefined;
    word.sense = sense?.food && isNoFood(words, at) ? withoutOwnContents(sense) : sense;
  });
  return words;
}
