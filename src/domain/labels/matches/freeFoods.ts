import { amountOf } from '../ingredients/amounts';
import type { Ingredient } from '../ingredients/groupIngredients';
import { headOf } from './clearedWords';
import type { Mention } from './findTriggers';
import { LEAVES_ITS_SOURCE } from './vocabulary';

/** The first mention of each free food, or its first that is not small. They count for whoever gave one a tolerance. */
export function findFreeFoods(list: readonly Ingredient[]): Mention[] {
  const mentions = new Map<string, Mention>();
  for (const ingredient of list) {
    const { words, parent } = ingredient;
    if (parent && LEAVES_ITS_SOURCE.includes(headOf(parent.words)?.id ?? '')) continue;
    words.forEach((name, at) => {
      const food = name.term?.role === 'plain' && name.term.food;
      if (!food || (mentions.get(food.id)?.amount ?? 'small') !== 'small') return;
      if (LEAVES_ITS_SOURCE.includes(words[at + 1]?.term?.id ?? '')) return;
      const doubt = name.isGuess ? 'guessedSpelling' : null;
      mentions.set(food.id, { food, ingredient, name, words, amount: amountOf(ingredient, words), doubt });
    });
  }
  return [...mentions.values()];
}
