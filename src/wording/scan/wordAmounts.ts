import { foodById, type Food } from '../../domain/foods/catalogue';
import type { FoodKind } from '../../domain/foods/kinds';
import type { PortionChoice } from '../../domain/looseFood/portionChoices';
import type { SingleFood } from '../../domain/looseFood/readLooseFood';
import { amountOf } from '../../domain/scoring/portions';
import { capitalised } from '../../i18n/formats';
import { wordGroupList } from '../tolerances/wordTolerances';
import type { Voice } from '../voice';

const POURED_KINDS: readonly FoodKind[] = ['drink', 'plantMilk'];
const POURED = ['milk', 'buttermilk', 'cream', 'stock'];

/** "75 g", or "200 ml" of what is poured. */
export function wordGrams(grams: number, food: Food | undefined, { number }: Voice): string {
  const isPoured = !!food && (POURED_KINDS.includes(food.kind) || POURED.includes(food.id));
  return `${grams < 1 ? '<1' : number(Math.round(grams))}\u00a0${isPoured ? 'ml' : 'g'}`;
}

/** The same, and for pasta and pulses that it is their cooked weight. */
export function wordWeight(grams: number, formId: string, voice: Voice): string {
  const food = foodById(formId);
  const amount = wordGrams(grams, food, voice);
  return food?.measures.cooked ? voice.t('scan.amounts.cooked', { amount }) : amount;
}

/** A food's low portion in one line, or that it has none. Null for a food that needs none. */
export function wordLowPortion(
  { id, lowPortion, hasNoLowPortion, groups }: Food,
  voice: Voice,
): string | null {
  const { t, language } = voice;
  if (lowPortion?.measure)
    return t('scan.amounts.food.low', {
      amount: wordWeight(lowPortion.grams, id, voice),
      measure: lowPortion.measure[language],
      groups: wordGroupList(lowPortion.groups, voice),
    });
  if (hasNoLowPortion || lowPortion) return t('scan.amounts.food.none');
  return groups.length > 0 ? t('scan.amounts.food.notKnown') : null;
}

/** "150 g is more than a low portion." */
export function wordAmountEaten({ food, grams }: SingleFood, voice: Voice): string | null {
  if (grams === null || !food.lowPortion?.measure) return null;
  return voice.t(`scan.amounts.food.${amountOf(grams / food.lowPortion.grams)}`, {
    amount: wordWeight(grams, food.id, voice),
  });
}

export function wordChoice({ kind }: PortionChoice, food: Food, voice: Voice): string {
  const measure = food.lowPortion?.measure?.[voice.language] ?? '';
  return kind === 'low' ? capitalised(measure) : voice.t(`scan.amounts.food.choices.${kind}`);
}
