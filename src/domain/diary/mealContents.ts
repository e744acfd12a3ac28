import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { foodById } from '../lexicon/foods';
import type { MealContents } from './entries';

/** A tap on a chip. Kept apart from what it corrects, so that it still holds when the name is typed further. */
export type Correction =
  | { kind: 'food'; foodId: string; present: boolean }
  | { kind: 'group'; group: FodmapGroup; present: boolean }
  | { kind: 'none'; present: boolean };

/** The foods that a meal's name most often leaves out. */
export const CHIP_FOOD_IDS = ['onion', 'garlic', 'wheat', 'milk', 'beans', 'apple'] as const;

export const UNKNOWN_CONTENTS: MealContents = { groups: null, doubtfulGroups: [], foodIds: [] };

export function contentsOf({ groups, doubtfulGroups, foodIds }: MealContents): MealContents {
  return { groups, doubtfulGroups, foodIds };
}

const groupsOfFood = (foodId: string): readonly FodmapGroup[] => foodById(foodId)?.groups ?? [];
const isDoubtful = (foodId: string): boolean => foodById(foodId)?.class === 'doubtful';

type Presence = 'absent' | 'doubtful' | 'certain';

function presenceIn({ groups, doubtfulGroups }: MealContents, group: FodmapGroup): Presence {
  if (!groups?.includes(group)) return 'absent';
  return doubtfulGroups.includes(group) ? 'doubtful' : 'certain';
}

/** Taking the last group away says nothing about the rest of the meal, so that leaves it unknown. */
function contentsWith(
  foodIds: readonly string[],
  presenceOf: (group: FodmapGroup) => Presence,
): MealContents {
  const groups = FODMAP_GROUPS.filter((group) => presenceOf(group) !== 'absent');
  if (groups.length === 0) return UNKNOWN_CONTENTS;
  return {
    groups,
    doubtfulGroups: groups.filter((group) => presenceOf(group) === 'doubtful'),
    foodIds: foodIds.filter((foodId) => groupsOfFood(foodId).some((group) => groups.includes(group))),
  };
}

function withFood(contents: MealContents, foodId: string): MealContents {
  return contentsWith([...new Set([...contents.foodIds, foodId])], (group) => {
    const before = presenceIn(contents, group);
    if (before === 'certain' || !groupsOfFood(foodId).includes(group)) return before;
    return isDoubtful(foodId) ? 'doubtful' : 'certain';
  });
}

function withoutFood(contents: MealContents, foodId: string): MealContents {
  if (!contents.foodIds.includes(foodId)) return contents;
  const others = contents.foodIds.filter((other) => other !== foodId);
  return contentsWith(others, (group) => {
    const before = presenceIn(contents, group);
    if (before === 'absent' || !groupsOfFood(foodId).includes(group)) return before;
    const holders = others.filter((other) => groupsOfFood(other).includes(group));
    if (holders.length === 0) return 'absent';
    return holders.every(isDoubtful) ? 'doubtful' : before;
  });
}

function correctOnce(contents: MealContents, correction: Correction): MealContents {
  if (correction.kind === 'food')
    return (correction.present ? withFood : withoutFood)(contents, correction.foodId);
  if (correction.kind === 'none') {
    if (correction.present) return { ...UNKNOWN_CONTENTS, groups: [] };
    return contents.groups?.length === 0 ? UNKNOWN_CONTENTS : contents;
  }
  const wanted = correction.present ? 'certain' : 'absent';
  if (presenceIn(contents, correction.group) === wanted) return contents;
  return contentsWith(contents.foodIds, (group) =>
    group === correction.group ? wanted : presenceIn(contents, group),
  );
}

export function corrected(contents: MealContents, corrections: readonly Correction[]): MealContents {
  return corrections.reduce(correctOnce, contents);
}

/** The taps that add to `from` what `to` holds beyond it. */
export function additionsBetween(from: MealContents, to: MealContents): Correction[] {
  const foods = to.foodIds
    .filter((foodId) => !from.foodIds.includes(foodId))
    .map((foodId): Correction => ({ kind: 'food', foodId, present: true }));
  const withFoods = corrected(from, foods);
  const groups = FODMAP_GROUPS.filter(
    (group) => presenceIn(to, group) === 'certain' && presenceIn(withFoods, group) !== 'certain',
  );
  return [...foods, ...groups.map((group): Correction => ({ kind: 'group', group, present: true }))];
}
