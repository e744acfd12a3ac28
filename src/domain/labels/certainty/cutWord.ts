import { TRACE_WEIGHT } from '../../foods/catalogue';
import { HEAD_LENGTH } from '../../words/dictionary';
import { keysOf } from '../../words/term';
import { labelDictionary } from '../labelDictionary';
import type { Piece } from '../tokens/piece';
import { NUMBERED_KINDS } from '../vocabulary';

/** A word this short can be what is left of a longer name: "bay" of barley. */
const MAX_REMNANT_LENGTH = 3;
const MAX_LOST_LETTERS = 3;

/** Whether a longer name of a weighty trigger starts as the letters do, and passes the test. */
const isTriggerLike = (letters: string, test: (key: string) => boolean): boolean =>
  labelDictionary()
    .withHead(letters.slice(0, HEAD_LENGTH))
    .some(
      ({ key, trigger: food, language }) =>
        !!food &&
        key.length > letters.length &&
        test(key) &&
        food.weight > TRACE_WEIGHT &&
        language !== 'foreign',
    );

const startsTrigger = (letters: string): boolean => isTriggerLike(letters, (key) => key.startsWith(letters));

function isRemnantOf(letters: string, key: string): boolean {
  let kept = 0;
  for (const letter of key) if (letter === letters[kept]) kept++;
  return kept === letters.length && key.length - kept <= MAX_LOST_LETTERS;
}

/** "Butter" may be the start of buttermilk, but a list that ends in a food's own name shows no sign of that. */
const isOwnName = (word: string): boolean => {
  const term = labelDictionary().find(word);
  return !!term?.isNoun && (word === term.key || word === `${term.key}s`);
};

/** Whether the text stops, without a sign, in what may be a part of a trigger's name: "white choc". */
export function endsInPartOfTrigger(text: string, pieces: readonly Piece[]): boolean {
  const last = pieces.findLast(({ type }) => type !== 'lineBreak');
  if (last?.type !== 'word' || last.zone !== 'list' || last.term?.trigger || text.slice(last.end).trim())
    return false;
  const before = pieces.findLast(({ start }) => start < last.start);
  // "5 g", "vitamin C"
  if (before?.type === 'number' || NUMBERED_KINDS.includes(before?.term?.id ?? '')) return false;
  const word = keysOf(text.slice(last.start)).join('');
  if (before?.type === 'word' && startsTrigger(before.text + word)) return true;
  if (word.length <= MAX_REMNANT_LENGTH && isTriggerLike(word, (key) => isRemnantOf(word, key))) return true;
  return !isOwnName(word) && startsTrigger(word);
}
