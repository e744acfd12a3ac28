import { dateOfDay } from '../../domain/diary/days';
import type { FoodTest } from '../../domain/foodTests/foodTest';
import type { TestOutcome } from '../../domain/foodTests/outcome';
import type { FoodTestResult, TestDay } from '../../domain/foodTests/result';
import { capitalised } from '../../i18n/formats';
import { wordFood } from '../tolerances/wordTolerances';
import type { Voice } from '../voice';

export const wordTestName = ({ foodId }: Pick<FoodTest, 'foodId'>, voice: Voice): string =>
  capitalised(wordFood(foodId, voice));

export const wordTestTitle = ({ foodId }: Pick<FoodTest, 'foodId'>, voice: Voice): string =>
  voice.t('foodTests.testOf', { food: wordFood(foodId, voice) });

export const wordTestDates = ({ test, lastDay }: TestOutcome, { date }: Voice): string =>
  `${date(dateOfDay(test.firstDay), 'd MMM')} – ${date(dateOfDay(lastDay))}`;

function particulars(result: FoodTestResult, { t }: Voice): { size: string; reason: string } {
  return {
    size: result.result === 'reaction' ? t(`foodTests.sizes.${result.fromPortion}`) : '',
    reason: result.result === 'unclear' ? t(`foodTests.result.reasons.${result.reason}`) : '',
  };
}

export function wordResult({ test, result }: TestOutcome, voice: Voice): string {
  const food = wordFood(test.foodId, voice);
  return voice.t(`foodTests.result.${result.result}`, { food, ...particulars(result, voice) });
}

/** For a row that already names the food. */
export const wordResultBriefly = (result: FoodTestResult, voice: Voice): string =>
  voice.t(`foodTests.result.brief.${result.result}`, particulars(result, voice));

/** A bar of the chart, for a screen reader. */
export function wordTestDay({ day, phase, portion, symptoms }: TestDay, { t, date, number }: Voice): string {
  return t('foodTests.chart.spoken', {
    date: date(dateOfDay(day), 'd MMMM'),
    what: portion
      ? t('foodTests.chart.portion', { size: t(`foodTests.sizes.${portion}`) })
      : t(`foodTests.chart.phases.${phase}`),
    value: symptoms === null ? t('foodTests.chart.unrated') : number(symptoms, 0),
  });
}
