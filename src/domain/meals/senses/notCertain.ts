import { wordSet } from '../../words/term';
import { scaled } from '../chances';
import { isFood, isUnknown, type MealKind, type MealWord } from '../words/mealWord';
import type { Rule } from './rule';

// Wheat or milk is named outright, and is still only likely.

/** On a label these mean wheat, since another source must be named. On a plate that is only likely. */
const USUALLY_WHEAT = new Map(
  Object.entries({
    tortilla: 0.7,
    vermicelli: 0.7,
    loaf: 0.85,
    wrap: 0.9,
    noodle: 0.9,
    noodles: 0.9,
    cookie: 0.94,
  }),
);

export const usuallyWheat: Rule = (sense, phrase, at) => {
  const wheat = USUALLY_WHEAT.get(phrase[at]!.term?.key ?? '');
  return wheat ? { ...sense, holds: { ...sense.holds, wheat } } : undefined;
};

const BAKED: readonly MealWord['kind'][] = ['cake', 'biscuit'];
const SERVED_WITH = wordSet('dip, dressing, spread, topping, filling, sauce, cream');
/** The share of its certainty that a food keeps when it only qualifies another. */
const QUALIFYING = { baked: 0.85, servedWith: 0.6 };

const lessSure = (sense: MealWord, share: number): MealWord => ({
  ...sense,
  holds: scaled(sense.holds, share),
});

/** A "custard tart" or a "bagel dip" need not hold a portion of its first word. Onion counts in any amount. */
export const onlyQualifies: Rule = (sense, phrase, at) => {
  if (sense.holds.lactose !== 1 && sense.holds.wheat !== 1 && sense.kind !== 'cocoa') return undefined;
  const { sense: head, term } = phrase.findLast((word) => isFood(word.sense))!;
  if (phrase[at]!.term === term) return undefined;
  if (sense.holds.wheat)
    return SERVED_WITH.has(term?.key ?? '') ? lessSure(sense, QUALIFYING.servedWith) : undefined;
  return BAKED.includes(head?.kind) || head?.role === 'dish' ? lessSure(sense, QUALIFYING.baked) : undefined;
};

/** By kind, what it is also made of, without any wheat or milk. */
const IMITATED_WITH: Partial<Record<MealKind, readonly MealWord['kind'][]>> = {
  bread: ['nut', 'vegetable', 'pulse'],
  pasta: ['vegetable'],
  grain: ['vegetable'],
  dairy: ['spice'],
  iceCream: ['fruit'],
};
const NO_IMITATION = 0.9;

/** "Courgette pasta" and "banana ice cream" may hold neither, and so may the bread of a brand that is not known. */
export const mayBeImitated: Rule = (sense, phrase, at) => {
  const sources = IMITATED_WITH[sense.kind ?? 'meal'];
  const before = phrase[at - 1];
  if (!sources || !before || (sense.holds.lactose !== 1 && sense.holds.wheat !== 1)) return undefined;
  const mayBeSource = sources.includes(before.sense?.kind) && !before.sense?.holds['onion-garlic'];
  return mayBeSource || isUnknown(before) ? lessSure(sense, NO_IMITATION) : undefined;
};
