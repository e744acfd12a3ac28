import { TRACE_WEIGHT } from '../../foods/catalogue';
import { keysOf, type Term } from '../../words/term';
import type { Ingredient } from '../ingredients/groupIngredients';
import { namesSeveralFoods } from '../ingredients/severalFoods';
import { labelDictionary } from '../labelDictionary';
import type { Mention } from '../matches/findTriggers';

const WORD = /[\p{L}\p{M}][\p{L}\p{M}_-]*/gu;
/** A word beside a line break, without a hyphen between them. */
const BESIDE_LINE_BREAK = /(?<!\p{L})\p{L}+(?=[ \t]*[\r\n])|(?<=[^-\s][ \t]*[\r\n]\s{0,9})\p{L}+/gu;

/** The share of ingredients without a comma between them from which the other names are doubted too. */
const RUN_TOGETHER_FROM = 1 / 5;

const termsOf = (printed: string, pattern: RegExp): Term[] =>
  (printed.match(pattern) ?? []).flatMap((word) => labelDictionary().find(keysOf(word).join('')) ?? []);

/** A trigger that would count by itself, of a group that the label does not show otherwise. */
const isHidden = ({ trigger: food }: Term, found: readonly Mention[]): boolean =>
  !!food &&
  food.weight > TRACE_WEIGHT &&
  !food.groups.every((group) => found.some((mention) => mention.food.groups.includes(group)));

function hasLostCommas(list: readonly Ingredient[]): boolean {
  const runTogether = list.filter(({ words }) => words.length > 1 && namesSeveralFoods(words)).length;
  return runTogether > 0 && runTogether >= list.length * RUN_TOGETHER_FROM;
}

/**
 * The ingredients that are harmless only as one name, where a comma may be lost in it: "rice milk" across a line
 * break, or in a list that also has "salt sugar".
 */
export function withLostComma(
  text: string,
  list: readonly Ingredient[],
  found: readonly Mention[],
): Ingredient[] {
  const losesCommas = hasLostCommas(list);
  if (!losesCommas && !/[\r\n]/.test(text)) return [];
  return list.filter(({ words }) => {
    const printed = text.slice(words[0]?.start, words.at(-1)?.end);
    if (!(losesCommas ? /\s/ : /[\r\n]/).test(printed)) return false;
    const nouns = losesCommas ? termsOf(printed, WORD).filter(({ isNoun }) => isNoun) : [];
    return [...termsOf(printed, BESIDE_LINE_BREAK), ...(nouns.length > 1 ? nouns : [])].some((term) =>
      isHidden(term, found),
    );
  });
}
