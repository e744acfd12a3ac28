import type { FodmapGroup } from '../fodmapGroups';

interface ContentFacts {
  /** The FODMAP group that it is, or is a part of. Null for what moves a gut in another way. */
  group: FodmapGroup | null;
  /** Whether a diary can point at it by itself. If not, it counts only with its group. */
  isSuspect: boolean;
  /** The share of all meals that hold it. It is the guess for a name that tells nothing. */
  inAnyMeal: number;
}

/** What a meal can hold that may move a gut. Its keys are stored in diaries: never change one. */
export const CONTENT_FACTS = {
  /** Leek too. */
  'onion-garlic': { group: 'fructans', isSuspect: true, inAnyMeal: 0.4 },
  /** Rye and barley too. */
  wheat: { group: 'fructans', isSuspect: true, inAnyMeal: 0.35 },
  lactose: { group: 'lactose', isSuspect: true, inAnyMeal: 0.2 },
  GOS: { group: 'GOS', isSuspect: true, inAnyMeal: 0.08 },
  fructose: { group: 'fructose', isSuspect: true, inAnyMeal: 0.08 },
  sorbitol: { group: 'sorbitol', isSuspect: true, inAnyMeal: 0.05 },
  mannitol: { group: 'mannitol', isSuspect: true, inAnyMeal: 0.08 },
  coffee: { group: null, isSuspect: true, inAnyMeal: 0.02 },
  alcohol: { group: null, isSuspect: true, inAnyMeal: 0.02 },
  fatty: { group: null, isSuspect: true, inAnyMeal: 0.2 },
  spicy: { group: null, isSuspect: true, inAnyMeal: 0.08 },
  /** Dates, beetroot, inulin. */
  'other-fructans': { group: 'fructans', isSuspect: false, inAnyMeal: 0.05 },
} as const satisfies Record<string, ContentFacts>;

export type Content = keyof typeof CONTENT_FACTS;

/** The contents of which the table says this. */
export type ContentWith<Facts> = {
  [Key in Content]: (typeof CONTENT_FACTS)[Key] extends Facts ? Key : never;
}[Content];

export const CONTENTS = Object.keys(CONTENT_FACTS) as [Content, ...Content[]];

export const groupOf = (content: Content): FodmapGroup | null => CONTENT_FACTS[content].group;

export const SUSPECT_CONTENTS = CONTENTS.filter(
  (content): content is ContentWith<{ isSuspect: true }> => CONTENT_FACTS[content].isSuspect,
);

/** Those that an ingredient list is read for. */
export const FODMAP_CONTENTS = CONTENTS.filter(
  (content): content is ContentWith<{ group: FodmapGroup }> => groupOf(content) !== null,
);

export const FRUCTAN_CONTENTS = CONTENTS.filter(
  (content): content is ContentWith<{ group: 'fructans' }> => groupOf(content) === 'fructans',
);

/** From 0 to 1, for every content and so for every FODMAP group. */
export type Chances = Readonly<Record<Content | FodmapGroup, number>>;

/** Of a hundred portions, how many hold a content in an amount that matters. Model-labelled. */
export type Percentages = Readonly<Partial<Record<Content, number>>>;

export const asChances = (percentages: Percentages): Partial<Chances> =>
  Object.fromEntries(Object.entries(percentages).map(([content, percentage]) => [content, percentage / 100]));

/** What the user said that a meal holds or lacks. */
export type Answers = Readonly<Partial<Record<Content, boolean>>>;

/** From this chance on, a meal counts as holding a content. */
export const LIKELY = 0.5;

/** Only a chip, a scan or the food's own name gives exactly 0 or 1. */
export const isGuess = (chance: number): boolean => chance > 0 && chance < 1;
