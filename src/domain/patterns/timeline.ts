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
  const timeline: Timeline = { meals: [], ratings: [], stools: [], stress: [], tags: [] };
  const foods: MealEntry[] = [];
  function place(entry: DiaryEntry): void {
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
  return timeline;
}

/** A meal can bear on a rating this many days later. */
const DAYS_OF_REACH = 2;

/** The part that bears on the last `count` days that have a rating. */
export function* lastRatedDays(
  { meals, ratings, stools, stress, tags }: Timeline,
  count: number,
): Sliced<Timeline> {
  const rated = new Set<Day>();
  for (let place = ratings.length - 1; place >= 0 && rated.size < count; place -= 1)
    rated.add(dayOf(ratings[place]!));
  const reaching = new Set([...rated].flatMap((day) => [day - DAYS_OF_REACH, day - 1, day]));
  function* on<Item extends Moment>(days: Set<Day>, items: readonly Item[]): Sliced<Item[]> {
    const kept: Item[] = [];
    yield* forEachInSlices(items, (item) => days.has(dayOf(item)) && kept.push(item));
    return kept;
  }
  return {
    meals: yield* on(reaching, meals),
    ratings: yield* on(rated, ratings),
    stools: yield* on(reaching, stools),
    stress: yield* on(reaching, stress),
    tags,
  };
}

/** The food of the meal that is likeliest to hold a content. */
export const likeliestServing = ({ servings }: ReadMeal, key: keyof Chances): Serving =>
  servings.length === 1
    ? servings[0]!
    : servings.reduce((a, b) => (b.contents.chances[key] > a.contents.chances[key] ? b : a));
