import type { MealEntry, NoteTag, Portion, Symptom, SymptomEntry } from '../diary/entries';
import type { Meal } from '../diary/meals';
import type { FodmapGroup } from '../fodmapGroups';
import type { Chances } from '../foods/contents';

/** A pattern needs this many meals with an outcome. */
export const MIN_EXPOSURES = 3;
/** Patterns need this many days that have both a meal and a rated symptom entry. */
export const MIN_LOGGED_DAYS = 7;
export const POSSIBLE_LINK_LIFT = 1.3;
/** "Stands out" is judged on the last this many days that have a rating. */
export const JUDGED_DAYS = 180;

/** Something that meals can hold. Both foods are part of the group fructans. */
export type ContentSubject =
  | { kind: 'group'; key: FodmapGroup }
  | { kind: 'food'; key: 'onion-garlic' | 'wheat' }
  | { kind: 'other'; key: 'coffee' | 'alcohol' | 'fatty' | 'spicy' };

/** What a pattern is about. A meal's key is the name of a dish, as the user last typed it. */
export type PatternSubject = ContentSubject | { kind: 'meal'; key: string };

export interface MealOutcome {
  meal: Meal;
  /** The highest symptom total from 2 to 24 hours after the meal. */
  outcome: number;
  /** The first entry with that total. */
  peak: SymptomEntry;
  delayHours: number;
  /** Whether any stool in those hours was loose; null when none was logged. */
  looseStool: boolean | null;
}

/** A meal that counts for a pattern. */
export interface Exposure extends MealOutcome {
  /** The food of the meal that is the dish, or is likeliest to hold the content. Its portion counts. */
  food: MealEntry;
  /** What that food holds. */
  chances: Chances;
  /** That the meal holds the content was read into its name, and nobody said so. */
  guessed: boolean;
}

/** The mean is null without any meal. */
export interface MeanAfter {
  count: number;
  meanAfter: number | null;
}

export type Sign = Symptom | 'looseStools';

export interface PatternEvidence {
  /** The pattern's exposures, newest first. */
  meals: readonly Exposure[];
  guessedMeals: number;
  byPortion: Record<Portion, MeanAfter>;
  /** Every other meal with an outcome. */
  otherMeals: MeanAfter;
  /**
   * What is clearly higher after these meals than after the others, symptoms first and the clearest of them
   * first. A symptom has its mean level at the peak, and loose stools their share of meals, from 0 to 1.
   */
  rises: readonly { sign: Sign; after: number; otherwise: number }[];
  /** The median of the meals' `delayHours`, in whole hours; null when no symptoms followed. */
  usualDelayHours: number | null;
  /** The lexicon's trigger foods that these meals are known to hold, as far as they bear on it. Most eaten first. */
  foods: readonly { foodId: string; count: number }[];
  /** The names of these meals, most eaten first, each with how many of them are guessed. */
  dishes: readonly { name: string; count: number; guessed: number }[];
}

export type Pattern = PatternSubject & {
  /** Meals with an outcome. */
  exposures: number;
  meanAfter: number;
  baseline: number;
  lift: number;
  /** The lift is at least `POSSIBLE_LINK_LIFT`. */
  possibleLink: boolean;
  /** False when it was eaten on under three of the judged days. It is then neither chance nor cleared. */
  judged: boolean;
  /** The calibrated judgement, whatever the lift. Judged and not standing out means "could be chance". */
  standsOut: boolean;
  /** For what stands out: what was nearly always eaten with it. Never a dish with its own contents, or kin. */
  inseparableFrom: readonly PatternSubject[];
  evidence: PatternEvidence;
};

export type Suspect = ContentSubject & {
  /** That it is a trigger, from 0 to 1. */
  probability: number;
  /** Judged, and likely enough to be put to the user as a question. */
  worthTesting: boolean;
};

/** What moves symptoms and is no food. */
export type Factor = 'stress' | NoteTag;

export interface FactorLink {
  factor: Factor;
  /** With more stress, on days with the tag, or since a change of diet. */
  symptoms: 'more' | 'fewer';
}

export interface DiaryFindings {
  /** `loggedDays` is at least `MIN_LOGGED_DAYS`. */
  enoughData: boolean;
  /** Days with both a meal and a rated symptom entry. */
  loggedDays: number;
  /** The mean of all symptom totals; null without any. */
  baseline: number | null;
  /** The lift of all meals together, to hold a pattern's lift against; null without outcomes or symptoms. */
  allMealsLift: number | null;
  mealCounts: { total: number; followedUp: number };
  /** Over the last two weeks of rated days; null without any. Entries close together count once. */
  checkInsPerDay: number | null;
  /** Those that go with symptoms beyond chance, and beyond what the foods explain. */
  factors: readonly FactorLink[];
  /** Every group, food and other, the likeliest trigger first. A food that explains its group comes before it. */
  suspects: readonly Suspect[];
  /** Dishes eaten more than once whose onion is a guess, the one whose answer would help most first. */
  unknownOnion: readonly { name: string; count: number; chance: number }[];
  /** Nothing stands out and hardly any calm moment was logged, so there is little to compare the bad ones with. */
  tooFewGoodMoments: boolean;
  /** Groups with not enough meals to tell. Empty while `enoughData` is false. */
  seldomEatenGroups: readonly FodmapGroup[];
  /** Those that stand out first, then the other possible links, then the rest; each by falling lift. */
  patterns: readonly Pattern[];
}
