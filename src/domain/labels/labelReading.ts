import type { FodmapGroup } from '../fodmapGroups';
import type { Amount } from '../foods/weights';

export const MAX_LABEL_LENGTH = 3000;

/** A reading with a lower confidence is uncertain. */
export const CONFIDENT_FROM = 0.6;

/** Why a find is not certain. */
export type Doubt = 'doubtfulFood' | 'guessedSpelling' | 'beforeHeading';

export const GAP_KINDS = ['unknownWord', 'unnamedContents', 'portionLimit', 'lostComma'] as const;

/** An ingredient that gives no match and may still hold a trigger. */
export interface Gap {
  kind: (typeof GAP_KINDS)[number];
  /** The ingredient as printed, lower-cased. */
  token: string;
  /** For a portion limit, the groups that a large portion has too much of. */
  groups?: readonly FodmapGroup[];
}

/** A food found on a label, whoever reads it. */
export interface FoundFood {
  foodId: string;
  /** The record that the text names, which may be a form of that food: pasta for wheat. */
  formId: string;
  /** The ingredient as printed, lower-cased. */
  token: string;
  groups: readonly FodmapGroup[];
  amount: Amount;
  /** For that amount. In hundredths, so that scores are sums of whole numbers. */
  weight: number;
  /** Potent foods count in small amounts too. */
  potent: boolean;
  doubt: Doubt | null;
  /** Place among the main ingredients, from 1. A sub-ingredient has the place of its heading. */
  position: number;
  /** Whether it stands in the sub-list of the ingredient at that place. */
  inSubList: boolean;
  /** The share printed with it. A fat content is none. */
  percentage: number | null;
  /** What one serving holds, where a recipe or the user says. `lowPortions` is null for a food that doesn't stack. */
  serving?: { grams: number; lowPortions: number | null };
}

/** A stretch of `LabelReading.text` to mark. Marks are in order and never overlap. */
export interface LabelMark {
  kind: 'trigger' | 'guess' | 'unknown' | 'leftOut';
  start: number;
  end: number;
}

/** What is scored of a label or a typed food, before any tolerance is applied. */
export interface Findings {
  /** Whether it holds a Dutch or English ingredient list that is mostly understood. */
  isList: boolean;
  wasCut: boolean;
  /** Whether the text shows that a part of the list is missing. */
  looksCut: boolean;
  foods: readonly FoundFood[];
  /** The foods without FODMAP groups. One is scored only for someone who gave it a tolerance. */
  freeFoods?: readonly FoundFood[];
  /** Only where amounts are weighed: the free foods that are low only up to a portion, such as broccoli. */
  limitedFoods?: readonly FoundFood[];
  gaps: readonly Gap[];
  unmatchedTokens: readonly string[];
  confidence: number;
}

/** All that a label says. */
export interface LabelReading extends Findings {
  /** The text that was read: at most `MAX_LABEL_LENGTH` characters. */
  text: string;
  /** Whether it only names a product, as a pack's front does. */
  isFront: boolean;
  /** Whether it comes from a pack, and not from someone's own kitchen. */
  isPrinted: boolean;
  /** Where the word "Ingredients" that opens the list stands in the text. */
  headingAt: number | null;
  /** The lines before that heading, without claims and advice. */
  title: string;
  marks: readonly LabelMark[];
}

/** The part of a text that is read and stored. It never ends in half a character. */
export function cutLabel(text: string): { text: string; wasCut: boolean } {
  if (text.length <= MAX_LABEL_LENGTH) return { text, wasCut: false };
  return {
    text: text.slice(0, MAX_LABEL_LENGTH).replace(/[\ud800-\udbff]$/, ''),
    wasCut: text.slice(MAX_LABEL_LENGTH).trim() !== '',
  };
}
