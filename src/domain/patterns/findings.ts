import type { MealEntry, NoteTag, Portion, Symptom, SymptomEntry } from '../diary/entries';
import type { Meal } from '../diary/meals';
import type { Chances } from '../foods/contents';
import type { ContentSubject, PatternSubject } from './subjects';

/** A pattern needs this many meals with an outcome. */
export const MIN_EXPOSURES = 3;
/** Patterns need this many days that have both a meal and a rating or a stool. */
export const MIN_LOGGED_DAYS = 7;
export const POSSIBLE_LINK_LIFT = 1.3;
/** "Stands out" is judged on the last this many days that have a rating or a stool. */
export const JUDGED_DAYS = 180;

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
export interface Exposure {
  meal: Meal;
  /** Null only in a pattern without figures. */
  outcome: number | null;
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

export type Sign = Symptom | 'looseStools' | 'badMoments';

/** After a meal. */
export type Hours = Record<'from' | 'to', number>;

/**
 * A symptom has its mean level, and loose stools their share of the stools, in the hours after these meals and at
 * other times. Bad moments have the share of these meals that one followed, and of the other meals.
 */
export interface Rise {
  sign: Sign;
  after: number;
  otherwise: number;
}

export interface PatternEvidence {
  /** The pattern's exposures, newest first. */
  meals: readonly Exposure[];
  guessedMeals: number;
  byPortion: Record<Portion, MeanAfter>;
  /** Every other meal with an outcome. */
  otherMeals: MeanAfter;
  /** The catalogue's trigger foods that these meals are known to hold, as far as they bear on it. Most eaten first. */
  foods: readonly { foodId: string; count: number }[];
  /** The names of these meals, most eaten first, each with how many of them are guessed. */
  dishes: readonly { name: string; count: number; guessed: number }[];
}

export type Pattern = PatternSubject & {
  /** Meals with an outcome. What stands out with fewer than `MIN_EXPOSURES` of those has all its meals, and no figures. */
  exposures: number;
  meanAfter: number | null;
  baseline: number | null;
  /** Also null when the baseline is zero. */
  lift: number | null;
  /** The lift is at least `POSSIBLE_LINK_LIFT`. */
  possibleLink: boolean;
  /** False when it was eaten on under three of the judged days. It is then neither chance nor cleared. */
  judged: boolean;
  /** The calibrated judgement, whatever the lift. Judged and not standing out means "could be chance". */
  standsOut: boolean;
  /** For what stands out: what was nearly always eaten with it. Never a dish with its own contents, or kin. */
  inseparableFrom: readonly PatternSubject[];
  /** What rose after it, the clearest first. What stands out always has one, and an unlikely trigger never. */
  reaction: { hours: Hours; rises: readonly Rise[] } | null;
  evidence: PatternEvidence;
};

export type Suspect = ContentSubject & {
  /** That it is a trigger, from 0 to 1. */
  probability: number;
  /** As a pattern's, also when it has too few exposures to be one. */
  judged: boolean;
  /** Judged, and likely enough to be put to the user as a question. */
  worthTesting: boolean;
};

/** What moves symptoms and is no food. Medication follows symptoms, and is never named as their cause. */
export type Factor = 'stress' | Exclude<NoteTag, 'medication'>;

export interface FactorLink {
  factor: Factor;
  /** With more stress, on days with the tag, or since a change of diet. */
  symptoms: 'more' | 'fewer';
}

export interface DiaryFindings {
  /** `loggedDays` is at least `MIN_LOGGED_DAYS`. */
  enoughData: boolean;
  /** Days with both a meal and a rating or a stool. */
  loggedDays: number;
  /** A rating above zero or a loose stool. Without one there are no patterns. */
  hasSymptoms: boolean;
  /** The mean of all symptom totals; null without any. */
  baseline: number | null;
  /** The lift of all meals together, to hold a pattern's lift against; null without outcomes or symptoms. */
  allMealsLift: number | null;
  mealCounts: { total: number; followedUp: number };
  /** Over the last two weeks of rated days; null without any. Entries close together count once. */
  checkInsPerDay: number | null;
  /** Those that go with symptoms beyond chance, and beyond what the foods explain. */
  factors: readonly FactorLink[];
  /** Every group and content, the likeliest trigger first. A content that explains its group comes before it. */
  suspects: readonly Suspect[];
  /** Dishes eaten more than once whose onion is a guess, the one whose answer would help most first. */
  unknownOnion: readonly { name: string; count: number; chance: number }[];
  /** The user rates when it hurts, so the judgement took their other waking hours for calm. */
  tookSilenceForCalm: boolean;
  /** Those that stand out first, then the other possible links, then the rest; each by falling lift. */
  patterns: readonly Pattern[];
}
