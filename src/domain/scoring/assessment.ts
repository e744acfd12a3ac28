import type { FodmapGroup } from '../fodmapGroups';
import type { Doubt, FoundFood, Gap } from '../labels/labelReading';
import type { ToleranceLevel, ToleranceLevels } from './tolerances';

export const VERDICTS = ['suitable', 'caution', 'unsuitable', 'unknown'] as const;

export type Verdict = (typeof VERDICTS)[number];

export const CAUTION_FROM = 0.3;
export const UNSUITABLE_FROM = 0.7;

export interface TriggerMatch extends FoundFood {
  ruleId: string;
  /** Of the food's groups, the one the user tolerates least. */
  group: FodmapGroup;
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
  uncertain: boolean;
  uncertaintyCauses: readonly UncertaintyCause[];
  /** Whether the doubt matters to the verdict. */
  banner: boolean;
  /** Highest contribution first. An unknown verdict has none. */
  matches: readonly TriggerMatch[];
  /** The ingredients that keep a green from being sure. Other verdicts have none. */
  gaps: readonly Gap[];
  unmatchedTokens: readonly string[];
}

/** Judges one label or food, for whichever tolerances. */
export type Scorer = (levels: ToleranceLevels) => Assessment;
