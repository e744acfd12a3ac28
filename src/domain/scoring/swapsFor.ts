import { foodById, TRACE_WEIGHT } from '../foods/catalogue';
import type { Swap } from '../foods/swaps';
import type { Assessment } from './assessment';
import type { ToleranceLevels } from './tolerances';

const MOST_FOODS = 3;

export interface FoodSwaps {
  foodId: string;
  swaps: readonly Swap[];
}

function isAvoided(foodId: string, levels: ToleranceLevels): boolean {
  const own = levels.foods[foodId];
  return own ? own === 'avoid' : !!foodById(foodId)?.groups.some((group) => levels[group] === 'avoid');
}

/** What is often used instead of the foods that weigh most on an amber or red verdict. */
export function swapsFor({ verdict, matches }: Assessment, levels: ToleranceLevels): FoodSwaps[] {
  if (verdict === 'suitable') return [];
  const offered = new Set<readonly Swap[] | string>();
  return matches
    .filter(({ level, weight, potent }) => level !== 'tolerates' && (potent || weight > TRACE_WEIGHT))
    .flatMap((match) => {
      const entry = foodById(match.formId)?.swaps;
      if (!entry || offered.has(entry) || offered.has(match.foodId)) return [];
      offered.add(entry).add(match.foodId);
      const swaps = entry.filter(({ madeOf }) => !madeOf || !isAvoided(madeOf, levels));
      return swaps.length > 0 ? [{ foodId: match.foodId, swaps }] : [];
    })
    .slice(0, MOST_FOODS);
}
