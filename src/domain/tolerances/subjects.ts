import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { CATALOGUE, foodById, TRIGGERS, type Food } from '../foods/catalogue';
import { familyOf, FOOD_FAMILIES, type FoodFamily } from '../foods/families';
import type { TriggerMatch } from '../scoring/assessment';
import type { ToleranceLevel, ToleranceLevels } from '../scoring/tolerances';

/** What one choice of level is about. A family and `allGroups` only stand for their members. */
export type ToleranceSubject =
  | { kind: 'group'; key: FodmapGroup }
  | { kind: 'food'; key: string }
  | { kind: 'family'; key: FoodFamily }
  | { kind: 'allGroups'; key: 'all' };

export const ALL_GROUPS: ToleranceSubject = { kind: 'allGroups', key: 'all' };

export const groupSubject = (key: FodmapGroup): ToleranceSubject => ({ kind: 'group', key });
export const foodSubject = (key: string): ToleranceSubject => ({ kind: 'food', key });
const familySubject = (key: FoodFamily): ToleranceSubject => ({ kind: 'family', key });

export const subjectId = ({ kind, key }: ToleranceSubject): string => `${kind}:${key}`;

const distinct = (subjects: readonly ToleranceSubject[]): ToleranceSubject[] => [
  ...new Map(subjects.map((subject) => [subjectId(subject), subject])).values(),
];

export function membersOf(subject: ToleranceSubject): {
  groups: readonly FodmapGroup[];
  foodIds: readonly string[];
} {
  switch (subject.kind) {
    case 'group':
      return { groups: [subject.key], foodIds: [] };
    case 'allGroups':
      return { groups: FODMAP_GROUPS, foodIds: [] };
    case 'food':
      return { groups: [], foodIds: [subject.key] };
    case 'family':
      return { groups: [], foodIds: FOOD_FAMILIES[subject.key] };
  }
}

/** The level set for the subject itself: unknown for a food that follows its groups, null when members differ. */
export function levelOf(subject: ToleranceSubject, levels: ToleranceLevels): ToleranceLevel | null {
  const { groups, foodIds } = membersOf(subject);
  const [first, ...others] = [
    ...groups.map((group) => levels[group]),
    ...foodIds.map((foodId) => levels.foods[foodId] ?? 'unknown'),
  ];
  return first && others.every((level) => level === first) ? first : null;
}

/** The groups that a food or a family follows when it has no level of its own. */
export function groupsOver(subject: ToleranceSubject): FodmapGroup[] {
  return [...new Set(membersOf(subject).foodIds.flatMap((foodId) => foodById(foodId)?.groups ?? []))];
}

const familiesIn = (group: FodmapGroup): ToleranceSubject[] =>
  (Object.keys(FOOD_FAMILIES) as FoodFamily[])
    .map(familySubject)
    .filter((family) => groupsOver(family).includes(group));

/** The subject and what else one might mean by it: onion, onion and garlic, or all fructans. */
export function relatedSubjects(subject: ToleranceSubject): ToleranceSubject[] {
  if (subject.kind === 'group') return [subject, ...familiesIn(subject.key)];
  const family = subject.kind === 'food' && familyOf(subject.key);
  return [subject, ...(family ? [familySubject(family)] : []), ...groupsOver(subject).map(groupSubject)];
}

/** A food that has a level of its own, as its family where the whole family shares that level. */
function asException(foodId: string, levels: ToleranceLevels): ToleranceSubject {
  const family = familyOf(foodId);
  return family && levelOf(familySubject(family), levels) ? familySubject(family) : foodSubject(foodId);
}

/** The group's foods and families with a level of its own, in the catalogue's order. */
export function exceptionsIn(group: FodmapGroup, levels: ToleranceLevels): ToleranceSubject[] {
  return distinct(
    TRIGGERS.filter(({ id, groups }) => levels.foods[id] && groups.includes(group)).map(({ id }) =>
      asException(id, levels),
    ),
  );
}

/** The foods without a FODMAP group that have a level. */
export const freeExceptions = (levels: ToleranceLevels): ToleranceSubject[] =>
  CATALOGUE.filter(({ id, groups }) => levels.foods[id] && groups.length === 0).map(({ id }) =>
    foodSubject(id),
  );

export const allExceptions = (levels: ToleranceLevels): ToleranceSubject[] =>
  distinct([...FODMAP_GROUPS.flatMap((group) => exceptionsIn(group, levels)), ...freeExceptions(levels)]);

export interface SubjectChoice {
  subjects: readonly ToleranceSubject[];
  /** The one to start with. */
  subject: ToleranceSubject;
}

/**
 * What can change a score: its groups and the exceptions that apply, starting with what weighs most. A free food
 * that was looked up has no match, and can still be singled out.
 */
export function subjectsBehind(
  matches: readonly TriggerMatch[],
  levels: ToleranceLevels,
  lookedUp?: Food,
): SubjectChoice {
  const groups = FODMAP_GROUPS.filter((group) => matches.some((match) => match.groups.includes(group)));
  const deciding = matches.map(({ decidedBy }) =>
    'foodId' in decidedBy ? asException(decidedBy.foodId, levels) : groupSubject(decidedBy.group),
  );
  if (lookedUp?.class === 'free') deciding.push(foodSubject(lookedUp.id));
  return {
    subjects: distinct([...(groups.length > 0 ? groups : FODMAP_GROUPS).map(groupSubject), ...deciding]),
    subject: deciding[0] ?? groupSubject(FODMAP_GROUPS[0]),
  };
}
