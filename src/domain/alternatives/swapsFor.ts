import { foodById, hasPortionLimit, TRACE_WEIGHT, type Food } from '../foods/catalogue';
import { contentOf } from '../foods/holdings';
import { SWAPS, type Swap } from '../foods/swaps';
import type { Assessment, TriggerMatch } from '../scoring/assessment';
import type { ToleranceLevels } from '../scoring/tolerances';

const MOST_FOODS = 3;

export interface FoodSwaps {
  foodId: string;
  swaps: readonly Swap[];
}

function isAvoided(food: Food, levels: ToleranceLevels): boolean {
  const own = levels.foods[food.countsAs];
  const groups = hasPortionLimit(food) ? food.lowPortion?.groups : food.groups;
  return own ? own === 'avoid' : !!groups?.some((group) => levels[group] === 'avoid');
}

/** What an amber or red verdict rests on. */
const troublesOf = ({ verdict, matches }: Assessment): TriggerMatch[] =>
  verdict === 'suitable'
    ? []
    : matches.filter(
        ({ level, weight, potent }) => level !== 'tolerates' && (potent || weight > TRACE_WEIGHT),
      );

function helpful(
  replacedId: string | undefined,
  swaps: readonly Swap[],
  troubles: readonly TriggerMatch[],
  levels: ToleranceLevels,
): Swap[] {
  const contents = troubles.map(({ foodId, group }) => group && contentOf(foodId, group));
  return swaps.filter(({ name, foodId = '', lacks }) => {
    if (!name && foodId === replacedId) return false;
    const food = foodById(foodId);
    return !(food && isAvoided(food, levels)) && (!lacks || contents.includes(lacks));
  });
}

/** What to buy instead of a pack. Its ingredients can't be changed, so a pack of unknown kind gets no advice. */
export function swapsForProduct(
  product: Food | null,
  assessment: Assessment,
  levels: ToleranceLevels,
): Swap[] {
  const troubles = troublesOf(assessment);
  const [heaviest] = troubles;
  if (!heaviest) return [];
  const isSugarFree = foodById(heaviest.foodId)?.swaps === SWAPS.polyol && heaviest.amount === 'main';
  const swaps = isSugarFree ? SWAPS.polyol : (product?.swaps ?? []);
  return helpful(product?.id, swaps, troubles, levels);
}

/** What a cook can use instead of the foods that weigh most. */
export function swapsForIngredients(assessment: Assessment, levels: ToleranceLevels): FoodSwaps[] {
  const offered = new Set<readonly Swap[] | string>();
  return troublesOf(assessment)
    .flatMap((match) => {
      const entry = foodById(match.formId)?.swaps;
      if (!entry || offered.has(entry) || offered.has(match.foodId)) return [];
      offered.add(entry).add(match.foodId);
      const swaps = helpful(match.formId, entry, [match], levels);
      return swaps.length > 0 ? [{ foodId: match.formId, swaps }] : [];
    })
    .slice(0, MOST_FOODS);
}
