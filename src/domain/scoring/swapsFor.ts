import { foodById, TRACE_WEIGHT } from '../lexicon/foods';
import { SWAPS, type Swap, type SwapEntry } from '../lexicon/swaps';
import { foldText } from '../text/foldText';
import type { Assessment, TriggerMatch } from './assessment';
import type { ToleranceLevels } from './tolerances';

const MOST_FOODS = 3;

export interface FoodSwaps {
  foodId: string;
  swaps: readonly Swap[];
}

function entryFor({ foodId, token }: TriggerMatch): SwapEntry | undefined {
  const named = foldText(token);
  return SWAPS.find(
    ({ foodIds, namedWith }) =>
      foodIds.includes(foodId) && (namedWith?.some((part) => named.includes(part)) ?? true),
  );
}

function isAvoided(foodId: string, levels: ToleranceLevels): boolean {
  const own = levels.foods[foodId];
  return own ? own === 'avoid' : !!foodById(foodId)?.groups.some((group) => levels[group] === 'avoid');
}

/** What is often used instead of the foods that weigh most on an amber or red verdict. */
export function swapsFor({ verdict, matches }: Assessment, levels: ToleranceLevels): FoodSwaps[] {
  if (verdict === 'suitable') return [];
  const offered = new Set<SwapEntry | string>();
  return matches
    .filter(({ level, weight }) => level !== 'tolerates' && weight > TRACE_WEIGHT)
    .flatMap((match) => {
      const entry = entryFor(match);
      if (!entry || offered.has(entry) || offered.has(match.foodId)) return [];
      offered.add(entry).add(match.foodId);
      const swaps = entry.swaps.filter(({ madeOf }) => !madeOf || !isAvoided(madeOf, levels));
      return swaps.length > 0 ? [{ foodId: match.foodId, swaps }] : [];
    })
    .slice(0, MOST_FOODS);
}
