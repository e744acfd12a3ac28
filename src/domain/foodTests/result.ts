import { type Day, dayOf } from '../diary/days';
import type { DiaryEntry, MealEntry } from '../diary/entries';
import { type Content, CONTENTS, LIKELY } from '../foods/contents';
import type { Helping } from '../patterns/exposures';
import { judgeTrial, type Trial } from '../patterns/model/judge';
import { runToEnd, type Sliced } from '../patterns/slices';
import { buildTimeline, type Serving, type Timeline } from '../patterns/timeline';
import { mean } from '../statistics';
import { chartDays, type TestDay } from './chart';
import { conclude, type Conclusion } from './conclusion';

/** The diary of this many days before a test shows the user's usual days and other triggers. */
export const DAYS_BEFORE = 28;
const HIGH_STRESS = 7;

/** A content, or a food of the lexicon by its id. */
export type TestSubject = { kind: 'content'; key: Content } | { kind: 'food'; key: string };

export interface TestFacts {
  tested: TestSubject;
  /** The first day without. */
  firstDay: Day;
  /** The ids of the entries that are its portions. One that is no longer in the diary is ignored. */
  portionIds: readonly string[];
  /** Because of symptoms. */
  stoppedEarly: boolean;
}

export type FoodTestResult = Conclusion & { days: TestDay[] };

/** The day after the last portion. Later days leave a result alone. */
export const lastDayOf = (firstDay: Day, portionDays: readonly Day[]): Day =>
  Math.max(firstDay, ...portionDays) + 1;

/** The chance that a food in the diary holds what is tested. */
export const chanceOfTested = (tested: TestSubject, { chances, foodIds }: Serving['contents']): number =>
  tested.kind === 'content' ? chances[tested.key] : Number(foodIds.includes(tested.key));

function testMealsOf({ meals }: Timeline, { tested, firstDay, portionIds }: TestFacts): Trial {
  const portions: Helping[] = [];
  const others: Helping[] = [];
  meals.forEach((meal, place) => {
    const portion = meal.servings.find(({ food }) => portionIds.includes(food.id));
    const likeliest = meal.servings
      .map((serving) => ({ place, serving, chance: chanceOfTested(tested, serving.contents) }))
      .reduce((best, next) => (next.chance > best.chance ? next : best));
    if (portion) portions.push({ place, serving: portion, chance: 1 });
    else if (likeliest.chance > 0) others.push(likeliest);
  });
  return { firstDay, content: tested.kind === 'content' ? tested.key : null, portions, others };
}

/** Whether something else came on most days with the food, and seldom without. Only that can explain their difference. */
function hasRival({ meals }: Timeline, days: readonly TestDay[], portions: readonly MealEntry[]): boolean {
  const others = meals.flatMap(({ servings }) => servings).filter(({ food }) => !portions.includes(food));
  return CONTENTS.some((content) => {
    const eatenOn = others
      .filter(({ contents }) => contents.chances[content] >= LIKELY)
      .map(({ food }) => dayOf(food));
    const isOnMost = (wanted: TestDay['phase']): boolean =>
      (mean(days.filter(({ phase }) => phase === wanted).map(({ day }) => Number(eatenOn.includes(day)))) ??
        0) > 0.5;
    return isOnMost('with') && !isOnMost('without');
  });
}

/** `foodTestResult` in short steps, for a caller that must keep the screen responsive. */
export function* foodTestResultInSlices(
  diary: readonly DiaryEntry[],
  facts: TestFacts,
): Sliced<FoodTestResult> {
  const { firstDay, portionIds, stoppedEarly } = facts;
  const portionDays = diary.filter(({ id }) => portionIds.includes(id)).map(dayOf);
  const lastDay = lastDayOf(firstDay, portionDays);
  const entries = diary.filter((entry) => dayOf(entry) >= firstDay - DAYS_BEFORE && dayOf(entry) <= lastDay);
  const timeline = yield* buildTimeline(entries);
  const meals = testMealsOf(timeline, facts);
  const portions = meals.portions.map(({ serving }) => serving.food);
  if (portions.length === 0) return { result: 'unclear', reason: 'fewPortions', days: [] };

  const slipDays = meals.others
    .filter(({ chance }) => chance >= LIKELY)
    .map(({ serving }) => dayOf(serving.food));
  const days = chartDays(entries, firstDay, portions, slipDays);
  const wasDisturbed =
    timeline.stress.some((entry) => portionDays.includes(dayOf(entry)) && entry.stressLevel >= HIGH_STRESS) ||
    timeline.tags.some(({ day }) => portionDays.includes(day));
  const { food, alongside } = yield* judgeTrial(timeline, meals);
  const probabilities = { food, alongside: hasRival(timeline, days, portions) ? alongside : 0 };
  return {
    ...conclude({ days, portions, stoppedForSymptoms: stoppedEarly, wasDisturbed, probabilities }),
    days,
  };
}

/** What the diary says of one food test, by the model that judges the patterns. */
export function foodTestResult(diary: readonly DiaryEntry[], facts: TestFacts): FoodTestResult {
  return runToEnd(foodTestResultInSlices(diary, facts));
}
