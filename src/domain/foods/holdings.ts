import type { FodmapGroup } from '../fodmapGroups';
import { foodById, TRACE_WEIGHT, type Food } from './catalogue';
import { asChances, LIKELY, type Chances, type Content } from './contents';
import { familyOf, MAY_HIDE_ONION } from './families';

/** A doubtful food matters in some portions only, and a trace hardly ever. */
const DOUBTFUL_CHANCE = 0.35;
const TRACE_CHANCE = 0.05;

/** The content that a food brings for one of its groups. */
export function contentOf(foodId: string, group: FodmapGroup): Content {
  if (group !== 'fructans') return group;
  return familyOf(foodId) ?? (MAY_HIDE_ONION.includes(foodId) ? 'onion-garlic' : 'other-fructans');
}

export const contentsOfFood = ({ countsAs, groups }: Food): Content[] =>
  groups.map((group) => contentOf(countsAs, group));

/** What a portion holds: by its groups, and by what its record adds to those. */
export function heldBy(food: Food): Partial<Chances> {
  const doubtful = food.weight <= TRACE_WEIGHT ? TRACE_CHANCE : DOUBTFUL_CHANCE;
  const chance = food.class === 'doubtful' ? doubtful : 1;
  return {
    ...Object.fromEntries(contentsOfFood(food).map((content) => [content, chance])),
    ...asChances(food.holds),
  };
}

/** What a dish counts as on a label for the onion or garlic that it may hide. */
export const HIDDEN_ONION = 'savoury-preparation';

/** A label must name wheat and milk. So a dish that doesn't counts for them only from this percentage on. */
const UNNAMED_ALLERGEN_FROM = 75;

/** The trigger foods that a dish or product stands for where its ingredients are not given, besides itself. */
export function usualTriggers(food: Food): Food[] {
  const { madeOf, holds } = food;
  const named = madeOf.flatMap((id) => foodById(id) ?? []);
  const shown = [food, ...named].flatMap(contentsOfFood);
  const standIn = (content: Content, from: number, id: string): Food | [] =>
    ((holds[content] ?? 0) >= from && !shown.includes(content) && foodById(id)) || [];
  return named.concat(
    standIn('wheat', UNNAMED_ALLERGEN_FROM, 'wheat'),
    standIn('lactose', UNNAMED_ALLERGEN_FROM, 'milk'),
    standIn('onion-garlic', 100 * LIKELY, HIDDEN_ONION),
  );
}
