import { type Day, dayOf } from '../diary/days';
import { type DiaryEntry, type MealEntry, type Moment, symptomTotal } from '../diary/entries';
import { forEachInSlices, type Sliced } from './slices';

/** A symptom total or a stress level, at its moment. */
export interface Rating extends Moment {
  value: number;
}

/** The entries that patterns rest on, each kind oldest first. */
export interface Timeline {
  meals: MealEntry[];
  symptoms: Rating[];
  stress: Rating[];
  /** The day of the last entry of any kind. */
  lastDay: Day;
}

// Ties are broken, so that no result depends on the order in which the entries arrive.
const byTimeAndValue = (a: Rating, b: Rating): number => a.at - b.at || a.value - b.value;
const byTimeAndId = (a: MealEntry, b: MealEntry): number => a.at - b.at || (a.id < b.id ? -1 : 1);

export function* buildTimeline(entries: readonly DiaryEntry[]): Sliced<Timeline> {
  const meals: MealEntry[] = [];
  const symptoms: Rating[] = [];
  const stress: Rating[] = [];
  let lastDay = -Infinity;
  yield* forEachInSlices(entries, (entry) => {
    lastDay = Math.max(lastDay, dayOf(entry));
    const { at, utcOffsetMinutes } = entry;
    if (entry.type === 'meal') meals.push(entry);
    if (entry.type === 'stress') stress.push({ at, utcOffsetMinutes, value: entry.stressLevel });
    const total = entry.type === 'symptom' ? symptomTotal(entry) : null;
    if (total !== null) symptoms.push({ at, utcOffsetMinutes, value: total });
  });
  meals.sort(byTimeAndId);
  yield;
  symptoms.sort(byTimeAndValue);
  yield;
  stress.sort(byTimeAndValue);
  return { meals, symptoms, stress, lastDay };
}

export function* lastDaysOf({ meals, symptoms, stress, lastDay }: Timeline, days: number): Sliced<Timeline> {
  function* recent<Item extends Moment>(items: readonly Item[]): Sliced<Item[]> {
    const kept: Item[] = [];
    yield* forEachInSlices(items, (item) => {
      if (dayOf(item) > lastDay - days) kept.push(item);
    });
    return kept;
  }
  return {
    meals: yield* recent(meals),
    symptoms: yield* recent(symptoms),
    stress: yield* recent(stress),
    lastDay,
  };
}
