import { dailyMeans, type DailyMean } from '../diary/dailyMeans';
import { dayOf, type Day } from '../diary/days';
import {
  STOOL_FORMS,
  SYMPTOMS,
  symptomTotal,
  type DiaryEntry,
  type MealEntry,
  type StoolForm,
  type Symptom,
} from '../diary/entries';
import { otherLinks, patternsIn } from '../insights/patternTiers';
import { findPatternsInSlices } from '../patterns/findPatterns';
import type { DiaryFindings, Pattern } from '../patterns/findings';
import { mealOutcomes } from '../patterns/mealOutcomes';
import type { Sliced } from '../patterns/slices';
import { mean } from '../statistics';
import type { DayRange } from './dayRange';

/** As many as fit on the first page. */
const MOST_PATTERNS = 6;
const MOST_MEALS = 5;

/** What the diary shows over a range of days. Nothing outside the range counts. */
export interface Summary {
  range: DayRange;
  /** Every day of the range, with its entries oldest first. */
  diary: { day: Day; entries: DiaryEntry[] }[];
  daysWithEntries: number;
  dailyMeans: DailyMean[];
  /** Entries in which symptoms were rated. */
  ratings: number;
  /** From 0 to 10; null when the symptom was never rated. */
  symptomMeans: Record<Symptom, number | null>;
  stoolForms: { form: StoolForm; count: number }[];
  findings: DiaryFindings;
  /** What stands out, then the other possible links. */
  topPatterns: Pattern[];
  /** By the symptom total that followed; among equals the newest first. */
  highestMeals: { meal: MealEntry; outcome: number }[];
  /** Entries of any type that hold text, oldest first. */
  notes: DiaryEntry[];
}

export function* summarise(allEntries: readonly DiaryEntry[], range: DayRange): Sliced<Summary> {
  const entries = allEntries
    .filter((entry) => dayOf(entry) >= range.first && dayOf(entry) <= range.last)
    .sort((a, b) => a.at - b.at);
  const means = dailyMeans(entries, range.first, range.last);
  const diary = means.map(({ day }) => ({ day, entries: [] as DiaryEntry[] }));
  for (const entry of entries) diary[dayOf(entry) - range.first]?.entries.push(entry);
  yield;

  const findings = yield* findPatternsInSlices(entries);
  const symptomEntries = entries.filter((entry) => entry.type === 'symptom');
  const symptomMean = (symptom: Symptom): number | null => {
    const levels = symptomEntries.flatMap((entry) => entry[symptom] ?? []);
    return mean(levels);
  };

  return {
    range,
    diary,
    daysWithEntries: diary.filter((day) => day.entries.length > 0).length,
    dailyMeans: means,
    ratings: symptomEntries.filter((entry) => symptomTotal(entry) !== null).length,
    symptomMeans: Object.fromEntries(
      SYMPTOMS.map((symptom) => [symptom, symptomMean(symptom)]),
    ) as Summary['symptomMeans'],
    stoolForms: STOOL_FORMS.map((form) => ({
      form,
      count: symptomEntries.filter(({ stoolForm }) => stoolForm === form).length,
    })),
    findings,
    topPatterns: [...patternsIn(findings.patterns, 'standsOut'), ...otherLinks(findings.patterns)].slice(
      0,
      MOST_PATTERNS,
    ),
    highestMeals: mealOutcomes(entries)
      .flatMap(({ meal, outcome }) => meal.foods.map((food) => ({ meal: food, outcome })))
      .filter(({ outcome }) => outcome > 0)
      .sort((a, b) => b.outcome - a.outcome || b.meal.at - a.meal.at)
      .slice(0, MOST_MEALS),
    notes: entries.filter(({ text }) => text.trim() !== ''),
  };
}
