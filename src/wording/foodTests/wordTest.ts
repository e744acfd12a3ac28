import { clockText, dateOfDay, dayOf, minuteOfDay, type Day } from '../../domain/diary/days';
import type { MealEntry, Portion } from '../../domain/diary/entries';
import { familyOf } from '../../domain/foods/families';
import { DAYS_WITHOUT } from '../../domain/foodTests/foodTest';
import type { Interruption } from '../../domain/foodTests/interruptions';
import type { Standing } from '../../domain/foodTests/standing';
import { groupTestedBy, leftOutAmong } from '../../domain/foodTests/testFoods';
import type { TriggerMatch } from '../../domain/scoring/assessment';
import { wordFood, wordGroupList } from '../tolerances/wordTolerances';
import { nameList, quoted, type Voice } from '../voice';
import { wordPortion } from './wordResult';

/** Within this many days, a weekday says which day is meant. */
const NEAR_DAYS = 6;

/** To follow "no" or "without". */
function wordLeftOut(foodId: string, voice: Voice): string {
  const [group, family] = [groupTestedBy(foodId), familyOf(foodId)];
  if (group) return wordGroupList([group], voice);
  return family ? voice.t(`foodTests.leftOut.${family}`) : wordFood(foodId, voice);
}

/** The foods behind what is left out, since "no mannitol" is no shopping list. Null where its name says it all. */
export function wordFoodsLeftOut(foodId: string, { t }: Voice): string | null {
  const [group, family] = [groupTestedBy(foodId), familyOf(foodId)];
  if (group)
    return t('foodTests.foodsLeftOut.group', { foods: t(`tolerances.foods.${group}`).toLowerCase() });
  return family ? t(`foodTests.foodsLeftOut.${family}`) : null;
}

const wordDate = (day: Day, today: Day, { date }: Voice): string =>
  date(dateOfDay(day), Math.abs(day - today) <= NEAR_DAYS ? 'EEEE' : 'd MMMM');

/** "yesterday", "on Friday", "on 3 March" */
function wordWhen(day: Day, today: Day, voice: Voice): string {
  const near = (['yesterday', 'today', 'tomorrow'] as const)[day - today + 1];
  return near
    ? voice.t(`foodTests.days.${near}`)
    : voice.t('foodTests.days.on', { date: wordDate(day, today, voice) });
}

const wordPortionDay = (firstDay: Day, today: Day, voice: Voice): string =>
  wordWhen(Math.max(today, firstDay + DAYS_WITHOUT), today, voice);

export const wordFirstPortion = (firstDay: Day, today: Day, voice: Voice): string =>
  voice.t('foodTests.start.firstPortion', { day: wordPortionDay(firstDay, today, voice) });

export function wordPlan(foodId: string, firstDay: Day, today: Day, voice: Voice): string[] {
  const { t } = voice;
  const food = wordFood(foodId, voice);
  const group = groupTestedBy(foodId);
  const without = [t('foodTests.start.without', { leftOut: wordLeftOut(foodId, voice) })];
  if (firstDay < today) without.push(t('foodTests.start.counted', { count: today - firstDay }));
  if (firstDay > today) without.push(t('foodTests.start.later', { day: wordWhen(firstDay, today, voice) }));
  return [
    without.join(' '),
    t('foodTests.start.portions', { food }),
    t('foodTests.start.after'),
    group
      ? t('foodTests.start.forGroup', { group: wordGroupList([group], voice) })
      : t('foodTests.start.forFood', { food }),
  ];
}

export const wordSize = (portion: Portion, { t }: Voice): string => t(`foodTests.sizes.${portion}`);

/** What today asks. */
export function wordStep({ test, step, now }: Standing, voice: Voice): string {
  const { t } = voice;
  const leftOut = wordLeftOut(test.foodId, voice);
  switch (step.kind) {
    case 'without':
      return step.number === 0
        ? t('foodTests.card.notYet', { leftOut, day: wordWhen(test.firstDay, dayOf(now), voice) })
        : t('foodTests.card.without', { leftOut });
    case 'waiting':
      return t('foodTests.card.waiting', {
        portion: wordPortion(test, step.portion, voice),
        time: clockText(minuteOfDay(step.until)),
      });
    case 'portion':
      return t(test.amounts[step.portion] ? 'foodTests.card.portionOfAmount' : 'foodTests.card.portion', {
        amount: test.amounts[step.portion] ?? '',
        size: wordSize(step.portion, voice),
        food: wordFood(test.foodId, voice),
      });
    case 'eaten':
      return t('foodTests.card.eaten', {
        size: wordSize(step.food.portion, voice),
        time: clockText(minuteOfDay(step.food)),
        leftOut,
      });
    default:
      return t(`foodTests.card.${step.kind}`, { leftOut });
  }
}

export const wordTodaysSlip = (food: MealEntry, { test }: Standing, voice: Voice): string =>
  voice.t('foodTests.card.slipped', {
    meal: quoted(food.mealName),
    leftOut: wordLeftOut(test.foodId, voice),
  });

export function wordNextCheckIn({ nextCheckIn, now }: Standing, { t }: Voice): string {
  if (!nextCheckIn) return t('foodTests.card.checkIn');
  return dayOf(nextCheckIn) > dayOf(now)
    ? t('foodTests.card.checkInTomorrow')
    : t('foodTests.card.nextCheckIn', { time: clockText(minuteOfDay(nextCheckIn)) });
}

/** What happened, and what that means for the test. */
export function wordInterruption(
  interruption: Interruption,
  { test, step, now }: Standing,
  voice: Voice,
): string {
  const { t } = voice;
  const today = dayOf(now);
  const size = step.kind === 'portion' ? wordSize(step.portion, voice) : '';
  switch (interruption.kind) {
    case 'slip': {
      const { food, guessed, mayBePortion } = interruption;
      const meal = { meal: quoted(food.mealName), day: wordWhen(dayOf(food), today, voice) };
      if (mayBePortion && !guessed)
        return t('foodTests.interruptions.mayBePortion', {
          ...meal,
          size,
          food: wordFood(test.foodId, voice),
        });
      const leftOut = wordLeftOut(test.foodId, voice);
      return t(`foodTests.interruptions.${guessed ? 'guessedSlip' : 'slip'}`, { ...meal, leftOut });
    }
    case 'symptoms':
      return t('foodTests.interruptions.symptoms', { size: wordSize(interruption.food.portion, voice) });
    case 'left':
      return t('foodTests.interruptions.left', { day: wordDate(interruption.day, today, voice) });
    case 'missed':
    case 'badDay':
      return t(`foodTests.interruptions.${interruption.kind}`, {
        day: wordWhen(interruption.day, today, voice),
        size,
      });
    default:
      return t(`foodTests.interruptions.${interruption.kind}`);
  }
}

/** Once a portion was eaten, shifting means starting over. */
export function wordShift(
  firstDay: Day,
  { test, now }: Standing,
  voice: Voice,
): { label: string; meaning: string; done: string } {
  const kind = test.portionMealIds.length > 0 ? 'restart' : 'shift';
  const today = dayOf(now);
  return {
    label: voice.t(`foodTests.choices.${kind}`),
    meaning: voice.t(`foodTests.interruptions.${kind}Means`, { day: wordPortionDay(firstDay, today, voice) }),
    done: wordFirstPortion(firstDay, today, voice),
  };
}

/** For a product that is scanned during a test. Null when it holds nothing that the test leaves out. */
export function wordScanDuringTest(
  foodId: string,
  matches: readonly TriggerMatch[],
  voice: Voice,
): string | null {
  const found = leftOutAmong(foodId, matches);
  if (!found[0]) return null;
  const foods = nameList(
    found.map((match) => wordFood(match.foodId, voice)),
    voice,
  );
  return found[0].certain
    ? voice.t('foodTests.scan.holds', { foods })
    : voice.t('foodTests.scan.mayHold', { leftOut: wordLeftOut(foodId, voice) });
}
