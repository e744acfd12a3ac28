import { once } from '../cached';
import { CATALOGUE, triggerOf, type Food } from '../foods/catalogue';
import { WHEAT_UNLESS } from '../foods/clearings';
import { usualTriggers } from '../foods/holdings';
import { ADDITIVES } from './lists/additives';
import { CONNECTIVES } from './lists/connectives';
import { DESCRIPTIONS } from './lists/descriptions';
import { EVERYDAY_WORDS } from './lists/everydayWords';
import { INGREDIENTS } from './lists/ingredients';
import { addTerms, termsOfLists, type Meaning, type Terms } from './term';

// The names that labels and meals both know. They are indexed on first use, so that start-up does not wait.

function meaningOf(food: Food): Meaning {
  const { kind, type } = food;
  const trigger = triggerOf(food);
  if (trigger?.id === 'wheat' && WHEAT_UNLESS[kind]) return { id: kind, role: 'generic', food, trigger };
  if (trigger) return { id: trigger.id, role: 'trigger', food, trigger };
  const hasRecipe = type === 'dish' || (type === 'product' && usualTriggers(food).length > 0);
  return hasRecipe ? { id: 'dish', role: 'dish', food, trigger } : { id: kind, role: 'plain', food, trigger };
}

export const foodTerms = once((): Terms => {
  const terms: Terms = new Map();
  for (const food of CATALOGUE) {
    const meaning = meaningOf(food);
    const { en, nl, variants, foreign } = food.record;
    addTerms(terms, meaning, en, nl ? 'en' : 'shared');
    if (nl) addTerms(terms, meaning, nl, 'nl');
    if (variants) addTerms(terms, meaning, variants, 'shared');
    if (foreign) addTerms(terms, meaning, foreign, 'foreign');
  }
  return terms;
});

export const SHARED_LISTS = [
  ...INGREDIENTS,
  ...ADDITIVES,
  ...DESCRIPTIONS,
  ...CONNECTIVES,
  ...EVERYDAY_WORDS,
];

export const wordTerms = once(() => termsOfLists(SHARED_LISTS));
