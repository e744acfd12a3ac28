import { contentsOf, likelyGroups } from '../diary/mealContents';
import type { FodmapGroup } from '../fodmapGroups';
import type { Food } from '../lexicon/food';
import { foodById } from '../lexicon/foods';
import { POSSIBLE_LINK_LIFT, type Pattern } from '../patterns/findings';

export const PATTERN_TIERS = ['standsOut', 'throughGroup', 'couldBeChance', 'notJudged', 'noLink'] as const;

/** How much weight a pattern is given. */
export type PatternTier = (typeof PATTERN_TIERS)[number];

/** The possible links that don't stand out themselves. */
export const OTHER_LINKS = ['throughGroup', 'couldBeChance', 'notJudged'] as const;

/**
 * For a dish that is only a possible link: the groups that stand out and are in most of its meals. Onion soup
 * must not be put down to chance on the page that points to fructans.
 */
export function groupsThatMayExplain(pattern: Pattern, all: readonly Pattern[]): FodmapGroup[] {
  if (pattern.kind !== 'meal' || pattern.standsOut || !pattern.possibleLink) return [];
  const { meals } = pattern.evidence;
  const isInMost = (group: FodmapGroup): boolean =>
    meals.filter(({ food }) => likelyGroups(contentsOf(food).chances).includes(group)).length >
    meals.length / 2;
  return all.flatMap((other) =>
    other.kind === 'group' && other.standsOut && isInMost(other.key) ? other.key : [],
  );
}

export function tierOf(pattern: Pattern, all: readonly Pattern[]): PatternTier {
  if (pattern.standsOut) return 'standsOut';
  if (!pattern.possibleLink) return 'noLink';
  if (!pattern.judged) return 'notJudged';
  return groupsThatMayExplain(pattern, all).length > 0 ? 'throughGroup' : 'couldBeChance';
}

/** The patterns of these tiers, contents before dishes: there are few, and many dishes must not bury them. */
export function patternsIn(all: readonly Pattern[], ...tiers: PatternTier[]): Pattern[] {
  const groups = all.filter(({ kind }) => kind !== 'meal');
  const dishes = all.filter(({ kind }) => kind === 'meal');
  return [...groups, ...dishes].filter((pattern) => tiers.includes(tierOf(pattern, groups)));
}

/** A page full of dishes would read as a list of foods to fear. */
const MOST_DISHES = 3;

/** The part of these tiers that is shown unasked: all their groups, and the dishes with the highest lift. */
export function firstIn(all: readonly Pattern[], ...tiers: PatternTier[]): Pattern[] {
  const patterns = patternsIn(all, ...tiers);
  return patterns.slice(0, patterns.filter(({ kind }) => kind !== 'meal').length + MOST_DISHES);
}

/** To one decimal, but never rounded up to the threshold that it did not reach. */
export function roundedLift(lift: number): number {
  const tenths = Math.round(lift * 10);
  return (lift < POSSIBLE_LINK_LIFT ? Math.min(tenths, POSSIBLE_LINK_LIFT * 10 - 1) : tenths) / 10;
}

/** Most eaten first. A restored diary can hold an id that the lexicon lacks. */
export function foodsBehind(pattern: Pattern): { food: Food; count: number }[] {
  return pattern.evidence.foods.flatMap(({ foodId, count }) => {
    const food = foodById(foodId);
    return food ? [{ food, count }] : [];
  });
}
