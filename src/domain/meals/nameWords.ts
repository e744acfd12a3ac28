import { cached } from '../cached';
import { findQuantities } from '../quantities/findQuantities';
import { foldText } from '../text/foldText';
import { readWords } from '../words/readWords';
import { withDosesRead } from './doses';
import { mealDictionary, senseOf } from './mealDictionary';
import { phrasesOf } from './phrases';
import { sensesIn } from './senses/sensesIn';
import type { NameWord } from './words/mealWord';

export type { NameWord };

const MAX_WORD_LENGTH = 32;

/** An E-number, a word, an emoji, a number, or a sign that separates foods. */
const TOKEN =
  /\be\d{3,4}\b|\p{L}+|[\u{1f000}-\u{1faff}\u2600-\u27bf]|\d+(?:[.,/]\d+)?|[,;/()+&|]|\s[-–—]\s/gu;
const SIGN = /^(?:\s.\s|[,;/()+|])$/;

const fold = (name: string): string =>
  foldText(name.replace(/[\n\r\t]/g, ',').replace(/(?<=\d)[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/\p{Cf}|['‘’´`]/gu, '')
    .replace(/(?<![\d.,])0(?:[.,]0(?!\d)|\s?%)/g, ' nulpuntnul ')
    .replace(/\bw\/o(?:ut)?\b/g, ' without ')
    .replace(/\bw\//g, ' with ')
    .replace(/\bi\.p\.v\b/g, 'ipv')
    .replace(/\ba la\b/g, 'ala')
    // Two oils share their last word. Other foods before "and olive oil" are eaten with it.
    .replace(/\b(soya?(?: ?bean)?)(?= (?:and|or|&|and\/or) \w+ oil)/g, '$1 oil');

/** The text in which a word's `start` and `end` count. One reading asks for it several times. */
export const foldName = cached(fold, 10);

function tokensOf(name: string): NameWord[] {
  const { terms } = mealDictionary();
  return [...foldName(name).matchAll(TOKEN)].flatMap(({ 0: printed, index: start }) => {
    const type = /^\d/.test(printed) ? 'number' : 'word';
    const isSign = SIGN.test(printed);
    // An emoji that is no food says nothing about the recipe.
    if (type === 'word' && !/\p{L}|&/u.test(printed) && !isSign && !terms.has(printed)) return [];
    const text = isSign || printed === '&' || printed === 'n' ? 'and' : printed.slice(0, MAX_WORD_LENGTH);
    return {
      type,
      text,
      start,
      end: start + printed.length,
      term: null,
      isGuess: false,
      isSign,
      sense: undefined,
    };
  });
}

/** The "ons" of "2 ons champignons" is no unknown food. */
function withoutMeasures(name: string, words: NameWord[]): NameWord[] {
  const isUnsure = ({ type, sense, isGuess }: NameWord): boolean => type === 'word' && (!sense || isGuess);
  if (!words.some(isUnsure)) return words;
  const quantities = findQuantities(foldName(name));
  return words.filter(
    (word) => !isUnsure(word) || !quantities.some(({ start, end }) => start <= word.start && word.end <= end),
  );
}

/** The words of a typed name, each with what it means there. */
export function nameWords(name: string): NameWord[] {
  const tokens = readWords(mealDictionary(), tokensOf(name));
  for (const token of tokens) token.sense = token.term ? senseOf(token.term) : undefined;
  const words = withoutMeasures(name, withDosesRead(tokens)).filter(
    // The comma in "spring onion, green part" separates nothing.
    ({ type, isSign }, at) => type === 'word' && !(isSign && tokens[at + 1]?.term?.id === 'green-part'),
  );
  for (const phrase of phrasesOf(words)) sensesIn(phrase).forEach((sense, at) => (phrase[at]!.sense = sense));
  return words;
}
