import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { BAD, daysAgo, onionDiary, typedMeal } from '../../testing/onionDiary';
import type { Pattern } from '../patterns/findings';
import { findPatterns } from '../patterns/findPatterns';
import { dailySeries } from './dailySeries';
import { foodsBehind, firstIn, roundedLift, tierOf } from './patternTiers';
import { whyNothingStandsOut } from './whyNothingStandsOut';
import { datedIndexes } from './wordedChart';

const days = (...values: (number | null)[]) =>
  values.map((symptoms, day) => ({ day, symptoms, stress: null }));

test('a day at zero counts towards the mean, and a missing day does not', () => {
  const series = dailySeries(days(0, null, 12, 6), 'symptoms');
  assert.deepEqual(series.values, [0, null, 12, 6]);
  assert.deepEqual(series.overview, { loggedDays: 3, mean: 6, highest: 12, highestDay: 2 });
  assert.equal(dailySeries(days(0, 3), 'stress').overview, null);
});

test('the axis holds the highest day', () => {
  assert.equal(dailySeries(days(20), 'symptoms').axisTop, 20);
  assert.equal(dailySeries(days(20.5), 'symptoms').axisTop, 40);
});

test('the last day always gets a date', () => {
  assert.deepEqual(datedIndexes(14, 4), [1, 5, 9, 13]);
  assert.deepEqual(datedIndexes(7, 14), [0, 1, 2, 3, 4, 5, 6]);
});

test('a lift below the threshold is not shown as reaching it', () => {
  assert.deepEqual([1.24, 1.29, 1.3, 1.36].map(roundedLift), [1.2, 1.2, 1.3, 1.4]);
});

test('what stands out leads whatever its lift', () => {
  const tier = (standsOut: boolean, possibleLink: boolean) =>
    tierOf({ kind: 'group', judged: true, standsOut, possibleLink } as Pattern, []);
  assert.equal(tier(true, false), 'standsOut');
  assert.equal(tier(false, true), 'couldBeChance');
  assert.equal(tier(false, false), 'noLink');
  assert.equal(tierOf({ kind: 'group', judged: false, possibleLink: true } as Pattern, []), 'notJudged');
});

test('a dish is put down to chance only when no group in it stands out', () => {
  const soup = {
    kind: 'meal',
    judged: true,
    possibleLink: true,
    evidence: { meals: [{ food: aMeal(typedMeal('Onion soup')) }] },
  } as unknown as Pattern;
  const standingOut = (key: string) => [{ kind: 'group', key, standsOut: true } as Pattern];
  assert.equal(tierOf(soup, standingOut('fructans')), 'throughGroup');
  assert.equal(tierOf(soup, standingOut('lactose')), 'couldBeChance');
});

test('dishes with a higher lift never push a group out of view', () => {
  const link = (kind: string, key: string) =>
    ({ kind, key, judged: true, standsOut: false, possibleLink: true, evidence: {} }) as Pattern;
  const patterns = [...'abcde'].map((key) => link('meal', key)).concat(link('group', 'GOS'));
  assert.deepEqual(
    firstIn(patterns, 'couldBeChance').map(({ key }) => key),
    ['GOS', 'a', 'b', 'c'],
  );
});

test("a group's foods are its own, and a dish's are all that it holds", () => {
  const { patterns } = findPatterns(onionDiary({ onionMeal: () => typedMeal('Onion and milk') }));
  const foodsOf = (wanted: string) =>
    foodsBehind(patterns.find(({ key }) => key === wanted)!).map(({ food }) => food.name.en);
  assert.deepEqual(foodsOf('fructans'), ['onion']);
  assert.deepEqual(foodsOf('Onion and milk').sort(), ['milk', 'onion']);
});

test('a diary that could not have shown a pattern gets its reason, not reassurance', () => {
  const reasonFor = (ratingHour: number, rating: (day: number) => object, name: (day: number) => string) =>
    whyNothingStandsOut(
      findPatterns(
        Array.from({ length: 12 }, (_, day) => [
          aMeal({ ...daysAgo(2 * day, 12), mealName: name(day) }),
          aSymptom({ ...daysAgo(2 * day, ratingHour), ...rating(day) }),
        ]).flat(),
      ),
    );
  const mixed = (day: number) => (day < 6 ? BAD : {});
  const twoDishes = (day: number) => `Dish ${day % 2}`;

  assert.equal(reasonFor(17, mixed, twoDishes), 'chance');
  assert.equal(
    reasonFor(17, () => ({}), twoDishes),
    'noSymptoms',
  );
  assert.equal(reasonFor(13, mixed, twoDishes), 'fewFollowUps');
  assert.equal(
    reasonFor(17, () => BAD, twoDishes),
    'fewGoodMoments',
  );
  assert.equal(
    reasonFor(17, mixed, (day) => `Dish ${day}`),
    'nothingToCompare',
  );
});
