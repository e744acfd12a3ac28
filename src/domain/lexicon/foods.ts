import type { Food, FoodEntry } from './food';
import { DAIRY } from './triggers/dairy';
import { FRUIT } from './triggers/fruit';
import { GRAINS } from './triggers/grains';
import { PULSES_AND_NUTS } from './triggers/pulsesAndNuts';
import { SEASONINGS } from './triggers/seasonings';
import { SWEETENERS_AND_FIBRES } from './triggers/sweetenersAndFibres';
import { VEGETABLES } from './triggers/vegetables';

const firstName = (names: string): string => names.split(',', 1)[0] ?? names;

/** A spread would give each food a shape of its own, which slows every read of one. */
function withName({ id, groups, class: foodClass, weight, names, reason, source }: FoodEntry): Food {
  const name = { en: firstName(names.en), nl: firstName(names.nl) };
  return { id, groups, class: foodClass, weight, names, reason, source, name };
}

export const FOODS: readonly Food[] = [
  ...VEGETABLES,
  ...GRAINS,
  ...PULSES_AND_NUTS,
  ...DAIRY,
  ...FRUIT,
  ...SWEETENERS_AND_FIBRES,
  ...SEASONINGS,
].map(withName);

const FOODS_BY_ID = new Map(FOODS.map((food) => [food.id, food]));

export function foodById(id: string): Food | undefined {
  return FOODS_BY_ID.get(id);
}

/** A food of this weight or less is a trace or a mere possibility. */
export const TRACE_WEIGHT = 10;
