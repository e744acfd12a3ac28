import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { foodById, type Food } from '../foods/catalogue';
import { LIKELY } from '../foods/contents';
import { POSSIBLE_LINK_LIFT, type DiaryFindings, type Pattern } from '../patterns/findings';
import { isPartOf } from '../patterns/subjects';

const PATTERN_TIERS = ['standsOut', 'explained', 'couldBeChance', 'milder', 'notJudged', 'noLink'] as const;

/** How much weight a pattern is given. */
export type PatternTier = (typeof PATTERN_TIERS)[number];

const isDish = ({ kind }: Pattern): boolean => kind === 'meal';

/** The foods that stand out and are part of this group. */
export const foodsThatExplain = (group: Pattern, all: readonly Pattern[]): Pattern[] =>
  all.filter((food) => food.standsOut && isPartOf(food, group));

/**
 * What stands out and is in most of a dish's meals. Onion soup must not be put down to chance on the page that
 * points to onion, nor bread to fructans when only onion stands out.
 */
export function contentsThatExplain(dish: Pattern, all: readonly Pattern[]): Pattern[] {
  if (!isDish(dish)) return [];
  const { meals } = dish.evidence;
  return all.filter(
    (content) =>
      content.standsOut &&
      content.kind !== 'meal' &&
      foodsThatExplain(content, all).length === 0 &&
      meals.filter(({ chances }) => chances[content.key] >= LIKELY).length > meals.length / 2,
  );
}

export function tierOf(pattern: Pattern, all: readonly Pattern[]): PatternTier {
  if (pattern.standsOut) return 'standsOut';
  if (contentsThatExplain(pattern, all).length > 0) return 'explained';
  if (!pattern.judged) return 'notJudged';
  if (!pattern.possibleLink) return 'noLink';
  return isMilder(pattern) ? 'milder' : 'couldBeChance';
}

/** Most meals reach the lift of a possible link, even some after which the user feels better than usual. */
export const isMilder = ({ meanAfter, evidence }: Pattern): boolean =>
  (meanAfter ?? 0) < (evidence.otherMeals.meanAfter ?? 0);

/** There are few contents, and many dishes must not bury them. */
const contentsFirst = (patterns: readonly Pattern[]): Pattern[] => [
  ...patterns.filter((pattern) => !isDish(pattern)),
  ...patterns.filter(isDish),
];

/** Every tier that has patterns, in order. */
export function inTiers(all: readonly Pattern[]): { tier: PatternTier; patterns: Pattern[] }[] {
  const standingOut = all.filter(({ standsOut }) => standsOut);
  const tiered = contentsFirst(all).map((pattern) => ({ pattern, tier: tierOf(pattern, standingOut) }));
  return PATTERN_TIERS.map((tier) => ({
    tier,
    patterns: tiered.flatMap((each) => (each.tier === tier ? each.pattern : [])),
  })).filter(({ patterns }) => patterns.length > 0);
}

export interface Finding {
  lead: Pattern;
  /** What stands out through it: its group, and dishes that hold it. */
  followers: Pattern[];
}

/** What stands out, each thing once and by its plainest name. */
export function leadFindings(all: readonly Pattern[]): Finding[] {
  const standingOut = contentsFirst(all.filter(({ standsOut }) => standsOut));
  const leadOf = (pattern: Pattern): Pattern | undefined =>
    foodsThatExplain(pattern, standingOut).at(-1) ?? contentsThatExplain(pattern, standingOut)[0];
  return standingOut
    .filter((pattern) => !leadOf(pattern))
    .map((lead) => ({ lead, followers: standingOut.filter((pattern) => leadOf(pattern) === lead) }));
}

/** A longer list would read as foods to fear. */
const MOST_OTHER_LINKS = 3;

/** The possible links that are shown unasked: those with the highest lift, of all that could be chance. */
export const otherLinks = (all: readonly Pattern[]): Pattern[] =>
  all
    .filter((pattern) => pattern.possibleLink && tierOf(pattern, all) === 'couldBeChance')
    .slice(0, MOST_OTHER_LINKS);

/** The groups of which the diary says nothing either way. */
export const unjudgedGroups = ({ suspects }: DiaryFindings): FodmapGroup[] =>
  FODMAP_GROUPS.filter((group) => !suspects.some(({ key, judged }) => key === group && judged));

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
