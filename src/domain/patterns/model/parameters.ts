import type { Portion } from '../../diary/entries';
import type { ContentSubject } from '../subjects';

// Every number of the model that docs/patterns.md states. Each has one of three origins:
// "reported" follows what is commonly reported of IBS, "chosen" is common sense, and "tuned" was set on simulated
// diaries. After a change, run `npm run calibrate:patterns`.
// A "spread" is the standard deviation of the user's own ratings, so that no number depends on their use of the scale.

// What is a trigger, before any diary is seen

export const PRIOR = {
  /** The odds of one trigger against none. Tuned, so that false alarms stay well under 5%. */
  oddsOfOne: 0.6,
  /** How much likelier each further trigger is than none more, as a factor. Tuned with the odds. */
  oddsOfAnother: 0.6,
  /** The share of triggers that act on the belly; the others act on the bowels. Chosen. */
  onBelly: 2 / 3,
  /** The chance that a reaction shows in all the series of its way, and not in just one. Chosen. */
  inAllSeries: 0.7,
  /** All dishes together weigh as much as this many contents, so that a long menu raises no more alarms. Tuned. */
  dishes: 0.6,
  /** The share of people who react to onion that cook without it, and have not said so. Chosen. */
  cooksWithoutOnion: 0.2,
};

/** How much more often than other contents these are someone's trigger. Reported. */
export const COMMON_TRIGGERS: Partial<Record<ContentSubject['key'], number>> = {
  'onion-garlic': 3,
  lactose: 2,
};

// What a trigger does

/** The course of a reaction. It is at its height between two hours after the meal, and a sharper one fades sooner. */
export interface Curve {
  peak: [from: number, to: number];
  sharpness: number;
  /** The share of people who react like this. */
  share: number;
}

/** From the gut's reflex in the first hour, through fermentation, to slow transit. Hours reported, shares chosen. */
export const CURVES: readonly Curve[] = [
  { peak: [0.75, 0.75], sharpness: 4, share: 0.04 },
  { peak: [2, 2], sharpness: 4, share: 0.08 },
  { peak: [3.5, 3.5], sharpness: 4, share: 0.15 },
  { peak: [5.5, 5.5], sharpness: 4, share: 0.2 },
  { peak: [8.5, 8.5], sharpness: 4, share: 0.18 },
  { peak: [13, 13], sharpness: 4, share: 0.08 },
  { peak: [22, 22], sharpness: 10, share: 0.09 },
  { peak: [32, 32], sharpness: 10, share: 0.08 },
  // A reaction that lasts all day, or a rating at bedtime that looks back on the day.
  { peak: [4, 16], sharpness: 4, share: 0.1 },
];

/** What a normal portion adds at the height of its curve, in spreads: Student's t, cut off at `least`. Its long
 * tail keeps one strong trigger from being split over two suspects. Tuned. */
export const EFFECT = { mean: 1.4, sd: 0.45, degrees: 3, least: 0.75 };

/** In normal portions. Chosen. */
export const PORTION_SIZES: Record<Portion, number> = { small: 0.7, normal: 1, large: 1.4 };

/** A meal counts from the first chance of holding a content, and its recipe is learnt from the second. Chosen for speed. */
export const LEAST_CHANCE = { toCount: 0.04, toLearn: 0.12 };

// What is observed

/** A spread is at least this much, so that a calm diary's ripples are no reactions. In each series' own points. Chosen. */
export const LEAST_SPREAD = { belly: 3, urgency: 1.5, stools: 1, badMoments: 0.2 };

/** How to read the hours without a rating. All chosen, but for `effect`. */
export const SILENCE = {
  /** A time of day is a habit when this share of days has a rating within this many hours of it. */
  habit: { shareOfDays: 0.55, hours: 1.5, hoursLate: 0.5 },
  /** Someone rates when it hurts if, outside their habits, they make this many ratings with symptoms… */
  leastComplaints: 3,
  /** …which are this share of all their ratings with symptoms, and this share of those outside their habits… */
  leastShare: { ofSymptoms: 0.15, ofUnscheduled: 0.6 },
  /** …and are on average at least this share of the height of their habitual ratings. */
  leastHeight: 0.9,
  /** A habitual rating is a bad moment too when it is as high as this quantile of the complaints. */
  badFromQuantile: 0.25,
  /** The waking day leaves out this share of the entries at either end, and reaches this far beyond the rest. */
  asleepShare: 0.01,
  awakeAroundHours: 0.5,
  /** One calm observation stands for this many silent hours. */
  stepHours: 3,
  /** A bad moment lasts, and is not logged twice: this many hours after it are neither bad nor calm. */
  lastsHours: 4,
  /** What a trigger adds to the chance of a bad moment in a step, and the share of `EFFECT` that is left for its height. Tuned. */
  effect: { addedChance: 0.4, onHeight: 0.5 },
};

/** In hours of the day. A main meal that is missing from the diary was probably eaten all the same. Chosen. */
export const MAIN_MEALS = {
  hours: [
    [5, 11],
    [11, 15],
    [17, 21],
  ] as const,
  /** Below this share of days, the user is taken to skip that meal. */
  leastShareOfDays: 0.25,
};

/** A dish is eaten because it hurts when the ratings of the hours before it are this many standard errors high. Tuned. */
export const COMFORT_FOOD = { hoursBefore: 3, standardErrors: 2.5, mostPerRating: 2 };

// What else moves symptoms

/** Normal priors on what each adds, in spreads. Stress, sleep and periods reported, the others chosen. */
export const BACKGROUND = {
  level: { mean: 0, sd: 10 },
  /** For each six hours after mid-afternoon, and for the square of that. */
  laterInDay: { mean: 0.2, sd: 0.3 },
  endsOfDay: { mean: 0, sd: 0.2 },
  /** From a time of day that never has a rating to one that always has. */
  ratingHabit: { mean: 0, sd: 1 },
  weekend: { mean: 0, sd: 0.3 },
  /** For each point of stress. */
  stress: { mean: 0.06, sd: 0.1 },
  tag: { mean: 0.6, sd: 0.8 },
  newDiet: { mean: 0, sd: 1.5 },
  dailyRemedy: { mean: 0, sd: 1.5 },
  /** What a spread of the belly's symptoms adds to urgency. */
  bellyOnUrgency: { mean: 0.4, sd: 0.5 },
  /** For a meal that is in the diary, whatever it holds. Tuned. */
  anyMeal: { mean: 0, sd: 0.2 },
  /** For a main meal that is missing from it. Tuned. */
  missingMeal: { mean: 0, sd: 0.4 },
};

/** Notes of a change of diet within this many days tell of one change, and the last few changes count. Chosen. */
export const DIETS = { daysApart: 7, most: 3 };

export const NOISE = {
  /** The variance of a single rating, in spreads squared, and for how many ratings that guess counts. Chosen. */
  variance: 0.3,
  weight: 4,
  /** Good and bad spells. A third of one is left after `days`; its variance, in ratings' variances, is fitted. Chosen. */
  spell: { days: 1.5, variances: [0.4, 1.5] },
  /** The same for getting better or worse over the weeks. */
  drift: { days: 20, variances: [0.1, 1] },
};

// What is concluded

/** Probabilities, unless they say otherwise. All chosen. */
export const VERDICT = {
  standsOut: 0.5,
  worthTesting: 0.2,
  /** Two things are inseparable when each was eaten within these hours of the other at this share of its meals. */
  together: { hours: 1, share: 0.8 },
  /** Inseparable things stand out together, if each has this by itself. */
  leastOfSeveral: 0.25,
  /** The evidence looks for a rise this far around the peak, in the widths of `hoursOf`. */
  widthsShown: [0.6, 1],
  /** A content ranks before its group when it has this share of the group's probability. */
  explainsGroup: 0.75,
  /** Stress or a tag goes with symptoms at this many standard deviations from no effect: one time in 100 by chance. */
  clearFactor: 2.6,
};

/** A food test. All chosen. */
export const TRIAL = {
  /** The chance that the food is a trigger, before its portions. */
  prior: 0.5,
  /** The chance that a portion of a trigger brings a reaction. */
  chanceOfReacting: 0.9,
  /** Someone who is leaving a food out seldom cooks with it: the odds of a guess are multiplied by this. */
  whileAvoiding: 0.1,
  /** The food's meals of this many days before the test count too: they show what leaving it out changed. */
  daysBefore: 7,
  /** Three portions on days in a row can show a reaction that peaks in these hours. Others are left to the test's chart. */
  peakHours: { from: 3, to: 16 },
};

// How much work is done

/** Counts, chosen for speed. In a long diary each step costs more, and less is in doubt. */
export const EFFORT = {
  longFromObservations: 350,
  mostSilentObservations: 800,
  short: { starts: 24, steps: 8, finalists: 20, alone: 3, recipes: 30, rounds: 2 },
  long: { starts: 10, steps: 4, finalists: 4, alone: 2, recipes: 20, rounds: 2 },
  /** An explanation that is this far behind the best, in log probability, is not built on, or not finished. */
  window: { toExtend: 4, toFinish: 8 },
};
