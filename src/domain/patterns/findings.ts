import type { MealEntry } from '../diary/entries';
import type { FodmapGroup } from '../fodmapGroups';

/** A pattern needs this many meals with an outcome. */
export const MIN_EXPOSURES = 3;
/** Patterns need this many days that have both a meal and a rated symptom entry. */
export const MIN_LOGGED_DAYS = 7;
export const POSSIBLE_LINK_LIFT = 1.3;
/** "Stands out" is judged on this many days, up to the diary's last entry. */
export const JUDGED_DAYS = 180;

/** What a pattern is about. A meal's key is its name as the user last typed it. */
export type PatternSubject = { kind: 'group'; key: FodmapGroup } | { kind: 'meal'; key: string };

export interface MealOutcome {
  meal: MealEntry;
  /** The highest symptom total from 2 to 24 hours after the meal. */
  outcome: number;
  /** Hours from the meal to the first entry with that total. */
  delayHours: number;
}

export interface PatternEvidence {
  /** The pattern's exposures, newest first. */
  meals: readonly MealOutcome[];
  /** Every other meal with an outcome, those with unknown groups too. The mean is null without any. */
  otherMeals: { count: number; meanAfter: number | null };
  /** The median of the meals' `delayHours`, in whole hours; null when no symptoms followed. */
  usualDelayHours: number | null;
  /** The lexicon's trigger foods in these meals (for a group, those that hold it), most eaten first. */
  foods: readonly { foodId: string; count: number }[];
  /** The names of these meals, most eaten first. */
  dishes: readonly { name: string; count: number }[];
}

export type Pattern = PatternSubject & {
  /** Meals with an outcome. */
  exposures: number;
  meanAfter: number;
  baseline: number;
  lift: number;
  /** The lift is at least `POSSIBLE_LINK_LIFT`. */
  possibleLink: boolean;
  /** The calibrated judgement, whatever the lift. False means "could be chance", never "cleared". */
  standsOut: boolean;
  /** Other patterns that are (nearly) always eaten with this one, so the diary can't tell them apart. */
  inseparableFrom: readonly PatternSubject[];
  evidence: PatternEvidence;
};

export interface DiaryFindings {
  /** `loggedDays` is at least `MIN_LOGGED_DAYS`. */
  enoughData: boolean;
  /** Days with both a meal and a rated symptom entry. */
  loggedDays: number;
  /** The mean of all symptom totals; null without any. */
  baseline: number | null;
  /** The lift of all meals together, to hold a pattern's lift against; null without outcomes or symptoms. */
  allMealsLift: number | null;
  mealCounts: { total: number; followedUp: number; unknownGroups: number };
  /** More stress went with more symptoms, beyond chance. */
  stressGoesWithSymptoms: boolean;
  /** Nothing stands out and hardly any calm moment was logged, so there is little to compare the bad ones with. */
  tooFewGoodMoments: boolean;
  /** Groups with not enough meals to tell. Empty while `enoughData` is false. */
  seldomEatenGroups: readonly FodmapGroup[];
  /** Those that stand out first, then the other possible links, then the rest; each by falling lift. */
  patterns: readonly Pattern[];
}
