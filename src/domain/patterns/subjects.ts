import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { groupOf, SUSPECT_CONTENTS } from '../foods/contents';

/** A suspect that is not a whole FODMAP group: a part of one, such as wheat, or none, such as coffee. */
type OwnContent = Exclude<(typeof SUSPECT_CONTENTS)[number], FodmapGroup>;

/** Something that meals can hold. */
export type ContentSubject = { kind: 'group'; key: FodmapGroup } | { kind: 'content'; key: OwnContent };

/** What a pattern is about. A meal's key is the name of a dish, as the user last typed it. */
export type PatternSubject = ContentSubject | { kind: 'meal'; key: string };

const OWN_CONTENTS = SUSPECT_CONTENTS.filter((key): key is OwnContent => groupOf(key) !== key);

export const CONTENT_SUBJECTS: readonly ContentSubject[] = [
  ...FODMAP_GROUPS.map((key) => ({ kind: 'group', key }) as const),
  ...OWN_CONTENTS.map((key) => ({ kind: 'content', key }) as const),
];

export const subjectId = ({ kind, key }: PatternSubject): string => `${kind}:${key}`;

export const isPartOf = (part: PatternSubject, group: PatternSubject): boolean =>
  part.kind === 'content' && group.kind === 'group' && groupOf(part.key) === group.key;

/** The same subject, or a content and its group. */
export const areKin = (a: PatternSubject, b: PatternSubject): boolean =>
  a === b || isPartOf(a, b) || isPartOf(b, a);
