import { clockText, dateOfDay, dayOf, minuteOfDay } from '../../domain/diary/days';
import type { Portion } from '../../domain/diary/entries';
import { looseStoolsOf, type Measure, type TestDay, worstOf } from '../../domain/foodTests/chart';
import type { FoodTest } from '../../domain/foodTests/foodTest';
import type { TestOutcome } from '../../domain/foodTests/outcome';
import { daysToCompare } from '../../domain/foodTests/rises';
import type { PassedPortion } from '../../domain/foodTests/wentWell';
import { capitalised } from '../../i18n/formats';
import { wordFood } from '../tolerances/wordTolerances';
import type { Voice } from '../voice';

export const wordTestName = ({ foodId }: Pick<FoodTest, 'foodId'>, voice: Voice): string =>
  capitalised(wordFood(foodId, voice));

export const wordTestTitle = ({ foodId }: Pick<FoodTest, 'foodId'>, voice: Voice): string =>
  voice.t('foodTests.testOf', { food: wordFood(foodId, voice) });

export const wordTestDates = ({ test, lastDay }: TestOutcome, { date }: Voice): string =>
  `${date(dateOfDay(test.firstDay), 'd MMM')} – ${date(dateOfDay(lastDay))}`;

/** "normal portion (2 slices)" */
export function wordPortion({ amounts }: Pick<FoodTest, 'amounts'>, size: Portion, { t }: Voice): string {
  const portion = t('foodTests.portion', { size: t(`foodTests.sizes.${size}`) });
  return amounts[size] ? `${portion} (${amounts[size]})` : portion;
}

function particulars({ test, result }: TestOutcome, voice: Voice): { portion: string; reason: string } {
  if (result.result === 'unclear')
    return { portion: '', reason: voice.t(`foodTests.result.reasons.${result.reason}`) };
  return {
    portion: wordPortion(test, result.result === 'reaction' ? result.fromPortion : result.wentWell, voice),
    reason: '',
  };
}

export function wordResult(outcome: TestOutcome, voice: Voice): string {
  const food = wordFood(outcome.test.foodId, voice);
  return voice.t(`foodTests.result.${outcome.result.result}`, { food, ...particulars(outcome, voice) });
}

/** For a row that already names the food. */
export const wordResultBriefly = (outcome: TestOutcome, voice: Voice): string =>
  voice.t(
    `foodTests.result.brief.${outcome.result.result === 'reaction' && outcome.result.rise.sign === 'looseStools' ? 'looseStools' : outcome.result.result}`,
    particulars(outcome, voice),
  );

/** What a reaction rests on, or what to do differently after an unclear test. */
export function wordGrounds({ test, result }: TestOutcome, voice: Voice): string | null {
  const { t, date } = voice;
  if (result.result === 'noReaction') return null;
  if (result.result === 'unclear') return t(`foodTests.result.nextTime.${result.reason}`);
  const { sign, entry, value, highestWithout: highest } = result.rise;
  const facts = {
    day: date(dateOfDay(dayOf(entry)), 'EEEE'),
    time: clockText(minuteOfDay(entry)),
    size: t(`foodTests.sizes.${result.fromPortion}`),
  };
  if (sign === 'looseStools') return t('foodTests.result.looseStools', facts);
  const rose = t('foodTests.result.rose', {
    ...facts,
    measure: wordMeasure(sign, voice).toLowerCase(),
    value,
  });
  const wasRated = daysToCompare(result.days).some(({ ratings }) => ratings.length > 0);
  return wasRated
    ? `${rose} ${t('foodTests.result.without', { food: wordFood(test.foodId, voice), highest })}`
    : rose;
}

export const wordMeasure = (measure: Measure, { t }: Voice): string =>
  measure === 'total' ? t('foodTests.chart.total') : t(`diary.symptoms.${measure}`);

/** "Two slices went well in your test of wheat." */
export function wordPassed({ test, portion }: PassedPortion, voice: Voice): string {
  const amount =
    test.amounts[portion] ?? voice.t('foodTests.aPortion', { size: voice.t(`foodTests.sizes.${portion}`) });
  return capitalised(voice.t('foodTests.result.wentWell', { amount, food: wordFood(test.foodId, voice) }));
}

/** A bar of the chart, for a screen reader. */
export function wordTestDay(testDay: TestDay, measure: Measure, { t, date }: Voice): string {
  const { day, phase, portion, ratings } = testDay;
  const spoken = t('foodTests.chart.spoken', {
    date: date(dateOfDay(day), 'd MMMM'),
    what: portion
      ? t('foodTests.portion', { size: t(`foodTests.sizes.${portion}`) })
      : t(`foodTests.chart.phases.${phase}`),
    value: worstOf(ratings, measure) ?? t('foodTests.chart.unrated'),
  });
  const count = looseStoolsOf(testDay).length;
  return count > 0 ? `${spoken}. ${t('foodTests.chart.looseStools')}: ${count}` : spoken;
}
