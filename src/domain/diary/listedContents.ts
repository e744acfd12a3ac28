import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { canBeTested, foodById, TRACE_WEIGHT } from '../foods/catalogue';
import { MAY_HIDE_ONION } from '../foods/families';
import { CONFIDENT_FROM, type FoundFood } from '../labels/labelReading';
import type { Scan } from '../scan/scan';
import { readingOf } from '../scan/scanLists';
import { withStacking } from '../scoring/stacking';
import type { ListedContents } from './entries';

export const NOT_LISTED: ListedContents = { groups: null, doubtfulGroups: [], foodIds: [] };

/**
 * A small amount is none, and neither is a trace such as malt extract, unless it may hide onion. Of the free foods,
 * the diary keeps those that a food test can be about.
 */
function isExposure({ foodId, amount }: FoundFood): boolean {
  const food = foodById(foodId);
  if (!food || amount === 'small') return false;
  return canBeTested(food) && (food.weight > TRACE_WEIGHT || MAY_HIDE_ONION.includes(foodId));
}

/** What a scan's list says of a meal. It rules out what it doesn't show only if it is whole and understood. */
export function listedIn(scan: Scan): ListedContents {
  const {
    foods: triggers,
    freeFoods = [],
    limitedFoods = [],
    isList,
    confidence,
    wasCut,
    looksCut,
  } = readingOf(scan);
  // What a meal holds does not depend on tolerances, so all foods stack alike.
  const foods = [...withStacking(triggers, limitedFoods, () => 1), ...freeFoods].filter(isExposure);
  const holding = (group: FodmapGroup): FoundFood[] => foods.filter((food) => food.groups.includes(group));
  const groups = FODMAP_GROUPS.filter((group) => holding(group).length > 0);
  const isWhole = !wasCut && !looksCut;
  const isUnderstood = isList && isWhole && confidence >= CONFIDENT_FROM;
  return {
    groups: isUnderstood ? groups : null,
    doubtfulGroups: groups.filter((group) => holding(group).every((food) => food.doubt !== null)),
    foodIds: [...new Set(foods.map((food) => food.foodId))],
  };
}
