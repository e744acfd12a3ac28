import { FODMAP_GROUPS } from '../fodmapGroups';
import type { ContentSubject, PatternSubject } from './findings';

const FOODS = ['onion-garlic', 'wheat'] as const;
const OTHERS = ['coffee', 'alcohol', 'fatty', 'spicy'] as const;

export const CONTENT_SUBJECTS: readonly ContentSubject[] = [
  ...FODMAP_GROUPS.map((key) => ({ kind: 'group', key }) as const),
  ...FOODS.map((key) => ({ kind: 'food', key }) as const),
  ...OTHERS.map((key) => ({ kind: 'other', key }) as const),
];

export const subjectId = ({ kind, key }: PatternSubject): string => `${kind}:${key}`;

export const isFoodOf = (food: PatternSubject | null, group: PatternSubject | null): boolean =>
  food?.kind === 'food' && group?.kind === 'group' && group.key === 'fructans';

/** A food and its group. */
export const areKin = (a: PatternSubject | null, b: PatternSubject | null): boolean =>
  isFoodOf(a, b) || isFoodOf(b, a);
