import type { FodmapGroup } from '../fodmapGroups';
import type { Doubt, FoundFood, Gap } from '../labels/labelReading';
import type { ToleranceLevel, ToleranceLevels } from './tolerances';

export const VERDICTS = ['suitable', 'caution', 'unsuitable', 'unknown'] as const;

export type Verdict = (typeof VERDICTS)[number];

export const CAUTION_FROM = 0.3;
export const UNSUITABLE_FROM = 0.7;

export interface TriggerMatch extends FoundFood {
  ruleId: string;
  /** Of the food's groups, the one the user tolerates least. Null for a free food. */
  group: FodmapGroup | null;
  /** The level that gave the factor. */
  level: ToleranceLevel;
  /** Whose level that is: the group's, the food's own, or that of the onion or garlic which it may hide. */
  decidedBy: { group: FodmapGroup } | { foodId: string };
  certain: boolean;
  contribution: number;
}

export type UncertaintyCause = 'textCut' | 'notAList' | 'looksCut' | 'lowConfidence' | Gap['kind'] | Doubt;

/** A label judged for one set of tolerances. */
export interface Assessment {
  verdict: Verdict;
  score: number;
  confidence: number;
  /** Whether there is any doubt at all. */
  uncertain: boolean;
  uncertaintyCauses: readonly UncertaintyCause[];
  /** Whether the word "uncertain" shows: with the banner, and where the doubt could change the verdict. */
  tag: boolean;
  /** Whether the verdict rests on a guess, or on a text that was not wholly read. */
  banner: boolean;
  /** Highest contribution first. An unknown verdict has none. */
  matches: readonly TriggerMatch[];
  /** The ingredients that keep a green from being sure. Other verdicts have none. */
  gaps: readonly Gap[];
  unmatchedTokens: readonly string[];
}

/** Judges one label or food, for whichever tolerances. */
export type Scorer = (levels: ToleranceLevels) => Assessment;
