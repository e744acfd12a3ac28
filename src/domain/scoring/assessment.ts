import type { FodmapGroup } from '../fodmapGroups';
import type { FoundFood } from '../labels/labelReading';

export const VERDICTS = ['suitable', 'caution', 'unsuitable', 'unknown'] as const;

export type Verdict = (typeof VERDICTS)[number];

export const CAUTION_FROM = 0.3;
export const UNSUITABLE_FROM = 0.7;

export interface TriggerMatch extends FoundFood {
  ruleId: string;
  /** The group that is scored: of the food's groups, the one the user tolerates least. */
  group: FodmapGroup;
  certain: boolean;
  contribution: number;
}

export type UncertaintyCause =
  'textCut' | 'lowConfidence' | 'guessedSpelling' | 'beforeHeading' | 'doubtfulFood';

/** A label judged for one set of tolerances. */
export interface Assessment {
  verdict: Verdict;
  score: number;
  confidence: number;
  uncertain: boolean;
  uncertaintyCauses: readonly UncertaintyCause[];
  /** Highest contribution first. */
  matches: readonly TriggerMatch[];
  unmatchedTokens: readonly string[];
}
