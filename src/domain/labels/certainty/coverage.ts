import type { Ingredient } from '../ingredients/groupIngredients';
import type { Mention } from '../matches/findTriggers';
import { isENumber, isNoun, printedToken, type Piece } from '../tokens/piece';

/** How much of the list was understood. */
export interface Coverage {
  confidence: number;
  unmatchedTokens: string[];
  /** The words that made a token unmatched. */
  unexplained: Set<Piece>;
  unmatchedIngredients: Set<Ingredient>;
  /** The words that belong to a trigger's token. */
  matchedWords: Set<Piece>;
  /** Whether, E-numbers aside, more words are known than unknown. */
  isMostlyKnown: boolean;
}

const MAX_CHANCE_LENGTH = 3;

const isExactName = ({ term }: Piece): boolean =>
  !!term?.isNoun && term.role !== 'dish' && term.role !== 'form';

/** Whether the word is known and needs no sub-list to say what it holds. */
const isClear = ({ term }: Piece): boolean => !!term && term.role !== 'other' && term.role !== 'dish';

/** Unknown words, and dishes or mere "sauce" whose recipe the label does not give. */
function isUnexplained({ term }: Piece, { words, children }: Ingredient): boolean {
  if (!term || term.role === 'other') return true;
  return term.role === 'dish' && children.length === 0 && !words.some(isExactName);
}

function keyOf(words: readonly Piece[]): string {
  let key = '';
  for (let at = 0; at < words.length; at++) {
    const { term, text } = words[at] as Piece;
    key += (at > 0 ? ',' : '') + (term?.key ?? text);
  }
  return key;
}

function isMostlyKnown(list: readonly Ingredient[], unmatched: ReadonlySet<Ingredient>): boolean {
  let known = 0;
  let unknown = 0;
  let hasIngredient = false;
  for (let place = 0; place < list.length; place++) {
    const ingredient = list[place] as Ingredient;
    let previousStart = -1;
    for (let at = 0; at < ingredient.words.length; at++) {
      const word = ingredient.words[at] as Piece;
      const { term, start, end } = word;
      const opensWord = start !== previousStart;
      previousStart = start;
      if (!term || term.role === 'other') unknown++;
      // A short known word among unknown ones is probably a coincidence, so it does not count.
      else if (term.role !== 'glue' && !(end - start <= MAX_CHANCE_LENGTH && unmatched.has(ingredient))) {
        hasIngredient ||= term.role === 'plain' || !!term.trigger;
        if (opensWord && !isENumber(word)) known++;
      }
    }
  }
  return hasIngredient && (unknown === 0 || known > unknown);
}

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

  for (const ingredient of list) {
    const { words } = ingredient;
    const open = words.every(isClear)
      ? []
      : words.filter((word) => isUnexplained(word, ingredient) && !matchedWords.has(word));
    if (open.length === 0) {
      if (!matched.has(ingredient) && words.some(isNoun)) known.add(keyOf(words));
      continue;
    }
    for (const word of open) unexplained.add(word);
    unmatchedIngredients.add(ingredient);
    // Beside a trigger, the unknown words are a token of their own.
    if (matched.has(ingredient))
      unmatched.set(keyOf(open), open.map((word) => printedToken(text, [word])).join(' '));
    else unmatched.set(keyOf(words), printedToken(text, words));
  }

  const total = known.size + unmatched.size;
  return {
    confidence: total === 0 ? 0 : known.size / total,
    unmatchedTokens: [...new Set(unmatched.values())],
    unexplained,
    unmatchedIngredients,
    matchedWords,
    isMostlyKnown: isMostlyKnown(list, unmatchedIngredients),
  };
}
