import { TRACE_WEIGHT, type Food } from '../foods/catalogue';
import { weightOf } from '../foods/weights';
import type { FoundFood } from '../labels/labelReading';

/** In low portions. Kitchen measures are rough, so a little over one is still small. */
const SMALL_UP_TO = 1.25;
const MODERATE_UP_TO = 2.5;

export const amountOf = (lowPortions: number): 'small' | 'moderate' | 'main' =>
  lowPortions <= SMALL_UP_TO ? 'small' : lowPortions <= MODERATE_UP_TO ? 'moderate' : 'main';

export const isLowAt = ({ lowPortion }: Food, grams: number): boolean =>
  lowPortion !== null && amountOf(grams / lowPortion.grams) === 'small';

/** A found food, once the grams in a serving are known. One without a low portion keeps its weight. */
export function weighed(found: FoundFood, food: Food, grams: number): FoundFood {
  const { lowPortion } = food;
  if (!lowPortion) return { ...found, serving: { grams, lowPortions: null } };
  const lowPortions = grams / lowPortion.grams;
  const amount = amountOf(lowPortions);
  return {
    ...found,
    groups: lowPortion.groups,
    amount,
    // Even a plateful of broccoli weighs only as a doubtful food does.
    weight: weightOf(
      food.class === 'free' ? { ...food, class: 'doubtful', weight: weightOf(food, 'moderate') } : food,
      amount,
    ),
    // What was doubtful about the food was its portion.
    doubt: found.doubt === 'doubtfulFood' ? null : found.doubt,
    serving: { grams, lowPortions: food.weight > TRACE_WEIGHT ? lowPortions : null },
  };
}
