import { DAY, type Day, dayOf } from '../diary/days';
import {
  type DiaryEntry,
  type MealEntry,
  type Moment,
  type NoteTag,
  type StressEntry,
  type SymptomEntry,
  symptomTotal,
} from '../diary/entries';
import { contentsOf } from '../diary/mealContents';
import { contentsOfMeal, groupMeals, type Meal } from '../diary/meals';
import type { Chances } from '../foods/contents';
import { readMealName, type MealContents } from '../meals/readMealName';
import { remediesTaken } from '../remedies/remediesTaken';
import { remediesIn } from '../remedies/remedy';
import { foldText } from '../text/foldText';
import { forEachInSlices, mapInSlices, type Sliced } from './slices';

/** One food of a meal, read. */
export interface Serving {
  food: MealEntry;
  contents: MealContents;
  /** All spellings of a name share one, under the one that was typed last. */
  dish: { name: string };
}

export interface ReadMeal extends Meal {
  servings: Serving[];
  chances: Chances;
}

export interface Rating extends Moment {
  total: number;
  entry: SymptomEntry;
}

export interface Stool extends Moment {
  form: number;
}

/** The entries that patterns rest on, each kind oldest first. */
export interface Timeline {
  meals: ReadMeal[];
  ratings: Rating[];
  stools: Stool[];
  stress: StressEntry[];
  tags: { day: Day; tag: NoteTag }[];
  /** The stretches in which a remedy was taken daily. */
  remedyCourses: { first: Day; last: Day }[];
}

const QUARTER = 91 * DAY;

// Ties are broken, so that no result depends on the order in which the entries arrive.
const byTimeAndId = (a: DiaryEntry, b: DiaryEntry): number => a.at - b.at || (a.id < b.id ? -1 : 1);

/** Three months at a time, oldest first, because sorting or grouping a long diary at once would hold up the screen. */
function* inQuarters(entries: readonly DiaryEntry[]): Sliced<DiaryEntry[][]> {
  const quarters = new Map<number, DiaryEntry[]>();
  yield* forEachInSlices(entries, (entry) => {
    const quarter = Math.floor(entry.at / QUARTER);
    const others = quarters.get(quarter);
    if (others) others.push(entry);
    else quarters.set(quarter, [entry]);
  });
  const inOrder = [...quarters].sort(([a], [b]) => a - b);
  return yield* mapInSlices(inOrder, ([, some]) => some.sort(byTimeAndId));
}

/** The meals that one reader reads share their dishes. */
function mealReader(): (meal: Meal) => ReadMeal {
  const byFoldedName = new Map<string, Serving['dish']>();
  const byName = new Map<string, Serving['dish']>();
  function serve(food: MealEntry): Serving {
    let dish = byName.get(food.mealName);
    if (!dish) {
      const folded = foldText(food.mealName);
      dish = byFoldedName.get(folded) ?? { name: folded };
      byFoldedName.set(folded, dish);
      byName.set(food.mealName, dish);
    }
    if (dish.name !== '') dish.name = food.mealName;
    return { food, contents: contentsOf(food), dish };
  }
  return (meal) => {
    const { id, at, utcOffsetMinutes, foods } = meal;
    const servings = foods.map(serve);
    const { chances } = servings.length === 1 ? servings[0]!.contents : contentsOfMeal(meal);
    return { id, at, utcOffsetMinutes, foods, servings, chances };
  };
}

/** Reading a name that is new takes far longer than the rest of an entry's handling. */
const NAMES_PER_SLICE = 40;

export function* buildTimeline(entries: readonly DiaryEntry[]): Sliced<Timeline> {
  const timeline: Timeline = { meals: [], ratings: [], stools: [], stress: [], tags: [], remedyCourses: [] };
  const foods: MealEntry[] = [];
  const doses: DiaryEntry[] = [];
  function place(entry: DiaryEntry): void {
    if (remediesIn(entry).length > 0) doses.push(entry);
    if (entry.type === 'symptom') {
      const { at, utcOffsetMinutes, stoolForm } = entry;
      const total = symptomTotal(entry);
      if (total !== null) timeline.ratings.push({ at, utcOffsetMinutes, total, entry });
      if (stoolForm !== null) timeline.stools.push({ at, utcOffsetMinutes, form: stoolForm });
    } else if (entry.type === 'stress') timeline.stress.push(entry);
    else if (entry.type === 'note')
      for (const tag of entry.tags) timeline.tags.push({ day: dayOf(entry), tag });
    else if (readMealName(entry.mealName).kind === 'medicine')
      timeline.tags.push({ day: dayOf(entry), tag: 'medication' });
    else foods.push(entry);
  }

  const read = mealReader();
  for (const quarter of yield* inQuarters(entries)) {
    yield* forEachInSlices(quarter, place, NAMES_PER_SLICE);
    yield* forEachInSlices(groupMeals(foods.splice(0)), (meal) => timeline.meals.push(read(meal)));
  }
  return { ...timeline, remedyCourses: remediesTaken(doses).flatMap(({ course }) => course ?? []) };
}

/** Further than this many days from any symptom entry, the user was not keeping the diary of their symptoms. */
const DAYS_OF_REACH = 5;

/** The part that bears on the last `count` days that have a rating or a stool. */
export function* lastRatedDays(timeline: Timeline, count: number): Sliced<Timeline> {
  function lastDaysOf(items: readonly Moment[]): Day[] {
    const days = new Set<Day>();
    for (let place = items.length - 1; place >= 0 && days.size < count; place -= 1)
      days.add(dayOf(items[place]!));
    return [...days];
  }
  function* on<Item extends Moment>(days: Set<Day>, items: readonly Item[]): Sliced<Item[]> {
    const kept: Item[] = [];
    yield* forEachInSlices(items, (item) => days.has(dayOf(item)) && kept.push(item));
    return kept;
  }
  const { meals, ratings, stools, stress } = timeline;
  const either = new Set([...lastDaysOf(ratings), ...lastDaysOf(stools)]);
  const rated = new Set([...either].sort((a, b) => b - a).slice(0, count));
  const inReach = new Set<Day>();
  // Where the diary is cut, the meals before the cut would seem to have passed without symptoms.
  const first = rated.size < count ? -Infinity : Math.min(...rated);
  for (const day of rated)
    for (let near = Math.max(first, day - DAYS_OF_REACH); near <= day + DAYS_OF_REACH; near += 1)
      inReach.add(near);
  return {
    ...timeline,
    meals: yield* on(inReach, meals),
    ratings: yield* on(inReach, ratings),
    stools: yield* on(inReach, stools),
    stress: yield* on(inReach, stress),
  };
}

/** The food of the meal that is likeliest to hold a content. */
export const likeliestServing = ({ servings }: ReadMeal, key: keyof Chances): Serving =>
  servings.length === 1
    ? servings[0]!
    : servings.reduce((a, b) => (b.contents.chances[key] > a.contents.chances[key] ? b : a));
