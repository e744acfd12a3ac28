import type { FodmapGroup } from '../fodmapGroups';
import type { Language } from '../language';
import type { SourceKey } from './sources';

/** Potent foods count in small amounts, amount foods as a main ingredient; doubtful ones depend on form or portion. */
export type FoodClass = 'potent' | 'amount' | 'doubtful';

/** A trigger food as the lexicon's files hold it. */
export interface FoodEntry {
  /** Stored in diaries: never change one. */
  id: string;
  groups: readonly FodmapGroup[];
  class: FoodClass;
  /** In hundredths. */
  weight: number;
  /** Comma-separated names. The first is the one shown. */
  names: Record<Language, string>;
  reason: Record<Language, string>;
  source: SourceKey;
}

export interface Food extends FoodEntry {
  /** In lower case, to stand inside a sentence. */
  name: Record<Language, string>;
}
