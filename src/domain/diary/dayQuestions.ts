import { isDrink } from '../meals/mealKind';
import { remediesIn } from '../remedies/remedy';
import { movedTo, readingsOf, type DayContext } from './clocks';
import { dayOf, minuteOfDay, MINUTES_IN_DAY, type Day } from './days';
import type { DiaryEntry, MealEntry, Moment, NoteTag } from './entries';
import { contentsOf } from './mealContents';
import { groupMeals, type Meal } from './meals';
import { areLogged, menuOf } from './menus';
import {
  PART_STARTS,
  partOfDay,
  WAKING_PARTS,
  wakingDayOf,
  wakingPartOf,
  type WakingPart,
} from './partsOfDay';
import { stoolFormsOn, symptomTagsOn, tagsOn } from './tags';
import { usualMeals } from './usualMeals';

/** In minutes of the day. A check-in falls late in its part, where it follows that part's meal. */
export const COMMON_TIMES: Record<WakingPart, { meal: number; checkIn: number }> = {
  morning: { meal: 8 * 60, checkIn: 11 * 60 },
  afternoon: { meal: 12 * 60 + 30, checkIn: 16 * 60 },
  evening: { meal: 18 * 60 + 30, checkIn: 22 * 60 },
};
/** What is eaten further than this from breakfast, lunch or dinner is something in between. */
const WITH_MEAL_WITHIN_MINUTES = 90;
const MENUS_OFFERED = 6;
/** A second time for the same menu, such as the coffee after the one at breakfast, is offered from this many on. */
const HABIT_FROM = 3;

export interface UsualMeal {
  id: string;
  foods: MealEntry[];
  /** When something in between is usually taken. Null for what goes with the part's main meal. */
  ownMinute: number | null;
}

export interface PartQuestions {
  day: Day;
  part: WakingPart;
  /** Nothing is suggested for a later instant. */
  askedAt: number;
  logged: DiaryEntry[];
  /** The menus of the logged meals that are seldom had twice in one part: all but drinks. */
  menusEaten: string[];
  /** Main meals first, then their drinks, and without what is logged. */
  usual: UsualMeal[];
  /** When the user usually has breakfast, lunch or dinner. */
  mealMinute: number;
  /** That time and those around it, as far as they have passed. */
  mealMinutes: number[];
  /** That time on each clock that it may be meant on, the likeliest first. Around a journey there are several. */
  clocks: Moment[];
}

/** What the diary says of a day as a whole. */
interface LoggedOfDay {
  loggedTags: NoteTag[];
  /** The keys of the remedies that the day has. */
  loggedRemedies: string[];
  /** Whether the diary already says that the day had a stool, or that it had none. */
  knowsOfStools: boolean;
}

export interface DayQuestions extends LoggedOfDay {
  day: Day;
  /** Those that have begun. */
  parts: PartQuestions[];
}

export const loggedOfDay = (entries: readonly DiaryEntry[], day: Day): LoggedOfDay => ({
  loggedTags: tagsOn(entries, day),
  loggedRemedies: entries
    .flatMap((entry) => (dayOf(entry) === day ? remediesIn(entry) : []))
    .map(({ key }) => key),
  knowsOfStools: stoolFormsOn(entries, day).length > 0 || symptomTagsOn(entries, day).includes('no-stool'),
});

export function loggedIn(entries: readonly DiaryEntry[], day: Day, part: WakingPart): DiaryEntry[] {
  return entries.filter((entry) => wakingDayOf(entry) === day && wakingPartOf(entry) === part);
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

/** Before (-1), with (0) or after (1) the meal at `mealMinute`. */
function sideOf(meal: Meal, mealMinute: number): number {
  const gap = minuteOfDay(meal) - mealMinute;
  return Math.abs(gap) <= WITH_MEAL_WITHIN_MINUTES ? 0 : Math.sign(gap);
}

/** The likeliest menus among a part's meals, each at the time or the times that it is usually had. */
function habitsIn(meals: readonly Meal[], mealMinute: number): UsualMeal[] {
  const menus = meals.map(({ foods }) => menuOf(foods));
  return usualMeals(meals, mealMinute, MENUS_OFFERED).flatMap((latest) => {
    const alike = meals.filter((_, index) => menus[index] === menus[meals.indexOf(latest)]);
    return [0, -1, 1]
      .map((side) => ({ side, times: alike.filter((meal) => sideOf(meal, mealMinute) === side) }))
      .sort((a, b) => b.times.length - a.times.length)
      .filter(({ times }, rank) => rank === 0 || times.length >= HABIT_FROM)
      .map(({ side, times }) => ({
        id: times[0]!.id,
        foods: times[0]!.foods,
        ownMinute: side === 0 ? null : usualMinute(times)!,
      }));
  });
}

const inServingOrder = (a: UsualMeal, b: UsualMeal): number =>
  (a.ownMinute ?? 0) - (b.ownMinute ?? 0) ||
  Number(a.foods.every(isBeverage)) - Number(b.foods.every(isBeverage));

function questionsOfPart(
  context: DayContext,
  latestMeals: readonly Meal[],
  day: Day,
  part: WakingPart,
  lastMinute: number,
): PartQuestions {
  const passed = (minute: number): number => Math.min(minute, lastMinute);
  const meals = latestMeals.filter((meal) => partOfDay(meal) === part).flatMap(withDrinksApart);
  const commonMinute = COMMON_TIMES[part].meal;
  const mealMinute = usualMinute(meals.filter((meal) => sideOf(meal, commonMinute) === 0)) ?? commonMinute;
  const clocks = readingsOf(context, day, passed(mealMinute));
  const logged = loggedIn(context.entries, day, part);
  const menusEaten = groupMeals(logged)
    .flatMap(withDrinksApart)
    .flatMap(({ foods }) => (foods.every(isBeverage) ? [] : menuOf(foods)));

  const notYetLogged = (usual: UsualMeal): UsualMeal => {
    const moment = movedTo(clocks[0]!, context.deviceClock, day, usual.ownMinute ?? passed(mealMinute));
    return { ...usual, foods: usual.foods.filter((food) => !areLogged(context.entries, [food], moment)) };
  };

  return {
    day,
    part,
    askedAt: context.now.at,
    logged,
    menusEaten,
    usual: habitsIn(meals, mealMinute)
      .filter(({ foods, ownMinute }) =>
        ownMinute === null ? !menusEaten.includes(menuOf(foods)) : ownMinute <= lastMinute,
      )
      .map(notYetLogged)
      .filter(({ foods }) => foods.length > 0)
      .sort(inServingOrder),
    mealMinute: passed(mealMinute),
    mealMinutes: [...new Set([-60, 0, 60].map((shift) => passed(mealMinute + shift)))],
    clocks,
  };
}

/** What "How was your day?" asks about a day. `latestMeals` are newest first. */
export function questionsOfDay(context: DayContext, latestMeals: readonly Meal[], day: Day): DayQuestions {
  const lastMinute = day < dayOf(context.now) ? MINUTES_IN_DAY - 1 : minuteOfDay(context.now);
  return {
    day,
    parts: WAKING_PARTS.filter((part) => PART_STARTS[part] <= lastMinute).map((part) =>
      questionsOfPart(context, latestMeals, day, part, lastMinute),
    ),
    ...loggedOfDay(context.entries, day),
  };
}
