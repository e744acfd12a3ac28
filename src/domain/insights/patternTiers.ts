import type { FodmapGroup } from '../fodmapGroups';
import { POSSIBLE_LINK_LIFT, type Pattern } from '../patterns/findings';

export const PATTERN_TIERS = ['standsOut', 'couldBeChance', 'noLink'] as const;

/** How much weight a pattern is given. */
export type PatternTier = (typeof PATTERN_TIERS)[number];

type Judged = Pick<Pattern, 'standsOut' | 'possibleLink'>;

export function tierOf({ standsOut, possibleLink }: Judged): PatternTier {
  if (standsOut) return 'standsOut';
  return possibleLink ? 'couldBeChance' : 'noLink';
}

/** A tier's patterns, groups before dishes: there are only six, and a long list of dishes must not bury them. */
export function patternsInTier(patterns: readonly Pattern[], tier: PatternTier): Pattern[] {
  const inTier = patterns.filter((pattern) => tierOf(pattern) === tier);
  return [...inTier.filter(({ kind }) => kind === 'group'), ...inTier.filter(({ kind }) => kind === 'meal')];
}

/** A page full of dishes would read as a list of foods to fear. */
const MOST_DISHES = 3;

/** The part of a tier that is shown unasked: all its groups, and the dishes with the highest lift. */
export function firstInTier(patterns: readonly Pattern[], tier: PatternTier): Pattern[] {
  const inTier = patternsInTier(patterns, tier);
  return inTier.slice(0, inTier.filter(({ kind }) => kind === 'group').length + MOST_DISHES);
}

/**
 * For a dish that is only a possible link: the groups that stand out and are in most of its meals. Onion soup
 * must not be put down to chance on the page that points to fructans.
 */
export function groupsThatMayExplain(pattern: Pattern, patterns: readonly Pattern[]): FodmapGroup[] {
  if (pattern.kind !== 'meal' || tierOf(pattern) !== 'couldBeChance') return [];
  const { meals } = pattern.evidence;
  return patterns
    .flatMap((other) => (other.kind === 'group' && other.standsOut ? other.key : []))
    .filter((group) => meals.filter(({ meal }) => meal.groups?.includes(group)).length > meals.length / 2);
}

/** To one decimal, but never rounded up to the threshold that it did not reach. */
export function roundedLift(lift: number): number {
  const tenths = Math.round(lift * 10);
  return (lift < POSSIBLE_LINK_LIFT ? Math.min(tenths, POSSIBLE_LINK_LIFT * 10 - 1) : tenths) / 10;
}
