import { isDrink } from '../meals/foodKind';
import { momentAmong, type DayContext } from './clocks';
import { dayOf, MINUTE, minuteOfDay, type Day } from './days';
import { isSameDish } from './dishAnswers';
import type { DiaryEntry, MealEntry, Moment, NoteTag } from './entries';
import { contentsOf } from './mealContents';
import type { Meal } from './meals';
import {
  PART_STARTS,
  partOfDay,
  WAKING_PARTS,
  wakingDayOf,
  wakingPartOf,
  type WakingPart,
} from './partsOfDay';
import { tagsOn } from './tags';
import { menuOf, SAME_TIME_WITHIN_MINUTES, usualMeals } from './usualMeals';

/** In minutes of the day. A check-in falls late in its part, where it follows that part's meal. */
const COMMON_TIMES: Record<WakingPart, { meal: number; checkIn: number }> = {
  morning: { meal: 8 * 60, checkIn: 11 * 60 },
  afternoon: { meal: 12 * 60 + 30, checkIn: 16 * 60 },
  evening: { meal: 18 * 60 + 30, checkIn: 22 * 60 },
};
/** What is eaten further than this from breakfast, lunch or dinner is something in between. */
const WITH_MEAL_WITHIN_MINUTES = 90;
const MEALS_OFFERED = 6;
const LAST_MINUTE = 24 * 60 - 1;

export interface UsualMeal {
  id: string;
  foods: MealEntry[];
  /** When something in between is usually taken. Null for what goes with the part's main meal. */
  ownMinute: number | null;
}

export interface PartQuestions {
  part: WakingPart;
  logged: DiaryEntry[];
  /** Main meals first, then their drinks, and without what is logged. */
  usual: UsualMeal[];
  /** When the user usually has breakfast, lunch or dinner. */
  mealMinute: number;
  /** That time and those around it, as far as they have passed. */
  mealMinutes: number[];
  checkInMinute: number;
}

export interface DayQuestions {
  day: Day;
  /** Those that have begun. */
  parts: PartQuestions[];
  loggedTags: NoteTag[];
}

export function loggedIn(entries: readonly DiaryEntry[], day: Day, part: WakingPart): DiaryEntry[] {
  return entries.filter((entry) => wakingDayOf(entry) === day && wakingPartOf(entry) === part);
}

/** An evening runs on past midnight. */
export function momentIn(context: DayContext, day: Day, part: WakingPart, minute: number): Moment {
  const isAfterMidnight = part === 'evening' && minute < PART_STARTS.morning;
  return momentAmong(context, isAfterMidnight ? day + 1 : day, minute);
}

/** Whether the diary has that food in the same part of the day, or just across its edge. */
export function isLogged(entries: readonly DiaryEntry[], name: string, moment: Moment): boolean {
  const samePart = loggedIn(entries, wakingDayOf(moment), wakingPartOf(moment));
  const near = entries.filter(({ at }) => Math.abs(at - moment.at) <= SAME_TIME_WITHIN_MINUTES * MINUTE);
  return [...samePart, ...near].some((entry) => entry.type === 'meal' && isSameDish(entry.mealName, name));
}

/** The middle one of their times, on the quarter before it, which keeps it in its part of the day. */
function usualMinute(meals: readonly Meal[]): number | undefined {
  const middle = meals.map(minuteOfDay).sort((a, b) => a - b)[Math.floor((meals.length - 1) / 2)];
  return middle === undefined ? undefined : middle - (middle % 15);
}

const isBeverage = (food: MealEntry): boolean => isDrink(contentsOf(food).kind);

/** A drink comes and goes with any dish, so it is offered by itself. */
function withDrinksApart(meal: Meal): Meal[] {
  if (meal.foods.length === 1) return [meal];
  const drinks = meal.foods.filter(isBeverage);
  const [dish, ...sides] = meal.foods.filter((food) => !drinks.includes(food));
  const apart = drinks.map((drink): Meal => ({ ...meal, id: `${meal.id} ${drink.id}`, foods: [drink] }));
  return dish ? [{ ...meal, foods: [dish, ...sides] }, ...apart] : apart;
}

function questionsOfPart(
  context: DayContext,
  latestMeals: readonly Meal[],
  day: Day,
  part: WakingPart,
  lastMinute: number,
): PartQuestions {
  const common = COMMON_TIMES[part];
  const passed = (minute: number): number => Math.min(minute, lastMinute);
  const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= WITH_MEAL_WITHIN_MINUTES;
  const meals = latestMeals.filter((meal) => partOfDay(meal) === part).flatMap(withDrinksApart);
  const mealMinute =
    usualMinute(meals.filter((meal) => isNear(minuteOfDay(meal), common.meal))) ?? common.meal;

  const offer = (usual: Meal): UsualMeal => {
    const minute = usualMinute(meals.filter((meal) => menuOf(meal) === menuOf(usual)))!;
    const moment = momentIn(context, day, part, minute);
    return {
      id: usual.id,
      foods: usual.foods.filter(({ mealName }) => !isLogged(context.entries, mealName, moment)),
      ownMinute: isNear(minute, mealMinute) ? null : minute,
    };
  };

  const mealMinutes = [-60, 0, 60].map((shift) => passed(mealMinute + shift));
  return {
    part,
    logged: loggedIn(context.entries, day, part),
    usual: usualMeals(meals, mealMinute, MEALS_OFFERED)
      .map(offer)
      .filter(({ foods, ownMinute }) => foods.length > 0 && (ownMinute ?? 0) <= lastMinute)
      .sort(
        (a, b) =>
          (a.ownMinute ?? 0) - (b.ownMinute ?? 0) ||
          Number(a.foods.every(isBeverage)) - Number(b.foods.every(isBeverage)),
      ),
    mealMinute: passed(mealMinute),
    mealMinutes: [...new Set(mealMinutes)],
    checkInMinute: passed(common.checkIn),
  };
}

/** What "How was your day?" asks about a day. `latestMeals` are newest first. */
export function questionsOfDay(context: DayContext, latestMeals: readonly Meal[], day: Day): DayQuestions {
  const lastMinute = day < dayOf(context.now) ? LAST_MINUTE : minuteOfDay(context.now);
  return {
    day,
    parts: WAKING_PARTS.filter((part) => PART_STARTS[part] <= lastMinute).map((part) =>
      questionsOfPart(context, latestMeals, day, part, lastMinute),
    ),
    loggedTags: tagsOn(context.entries, day),
  };
}
