import { isNoun } from '../lexicon/terms';
import type { Mention } from './findFoods';
import type { Ingredient } from './ingredients';
import { isENumber, isUnknown, printedToken, type Piece } from './piece';

/** How much of the list was understood. */
export interface Coverage {
  confidence: number;
  unmatchedTokens: string[];
  /** The words that made a token unmatched. */
  unexplained: Set<Piece>;
  unmatchedIngredients: Set<Ingredient>;
  /** Whether, E-numbers aside, more words are known than unknown. */
  isMostlyKnown: boolean;
}

/** Unknown words, and dishes or mere "sauce" whose recipe the label does not give. */
function unexplainedWords({ words, children }: Ingredient): Piece[] {
  const hasSubList = children.length > 0;
  const isNamed = words.some(({ term }) => isNoun(term) && term?.role !== 'vague' && term?.role !== 'form');
  return words.filter((word) => {
    const role = word.term?.role;
    return isUnknown(word) || (!hasSubList && (role === 'dish' || (role === 'vague' && !isNamed)));
  });
}

const MAX_CHANCE_LENGTH = 3;

const keyOf = (words: readonly Piece[]): string => words.map((word) => word.term?.key ?? word.text).join();

export function coverageOf(
  text: string,
  list: readonly Ingredient[],
  mentions: readonly Mention[],
): Coverage {
  const known = new Set<string>();
  const unmatched = new Map<string, string>();
  const unexplained = new Set<Piece>();
  const unmatchedIngredients = new Set<Ingredient>();
  const matched = new Set<Ingredient>();
  const matchedWords = new Set<Piece>();
  for (const { ingredient, words } of mentions) {
    if (ingredient.zone !== 'list') continue;
    known.add(keyOf(words));
    matched.add(ingredient);
    for (const word of words) matchedWords.add(word);
  }

  let knownWords = 0;
  let unknownWords = 0;
  let namesIngredient = false;
  for (const ingredient of list) {
    const { words } = ingredient;
    const open = unexplainedWords(ingredient).filter((word) => !matchedWords.has(word));
    for (const word of open) unexplained.add(word);
    if (open.length > 0) {
      unmatchedIngredients.add(ingredient);
      // Beside a trigger, the unknown words are a token of their own.
      const token = matched.has(ingredient)
        ? open.map((word) => printedToken(text, [word])).join(' ')
        : printedToken(text, words);
      unmatched.set(keyOf(matched.has(ingredient) ? open : words), token);
    } else if (!matched.has(ingredient) && words.some((word) => isNoun(word.term))) known.add(keyOf(words));

    words.forEach((word, at) => {
      if (isUnknown(word)) unknownWords++;
      if (isUnknown(word) || word.term?.role === 'glue') return;
      // Among unknown words, a short known one is chance.
      if (open.length > 0 && word.end - word.start <= MAX_CHANCE_LENGTH) return;
      namesIngredient ||= word.term?.role === 'plain' || !!word.term?.food;
      if (word.start !== words[at - 1]?.start && !isENumber(word)) knownWords++;
    });
  }

  const total = known.size + unmatched.size;
  return {
    confidence: total === 0 ? 0 : known.size / total,
    unmatchedTokens: [...new Set(unmatched.values())],
    unexplained,
    unmatchedIngredients,
    isMostlyKnown: namesIngredient && (unknownWords === 0 || knownWords > unknownWords),
  };
}
