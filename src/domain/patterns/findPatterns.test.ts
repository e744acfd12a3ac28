import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { aMeal, aStress, aSymptom } from '../../testing/builders';
import { momentAt } from '../../testing/moments';
import { simulatedDiary } from '../../testing/simulatedPeople';
import { dayOf, HOUR } from '../diary/days';
import type { DiaryEntry, MealEntry } from '../diary/entries';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { LANGUAGES } from '../language';
import { exampleDiary } from './exampleDiary';
import { findPatterns } from './findPatterns';
import { symptomsOfTotal } from './simulation/simulateDiary';

const on = (day: number, time: string) => momentAt(`2027-01-${String(day + 1).padStart(2, '0')}T${time}`);

/** A lunch a day, and three hours later the only symptom entry in its window. */
const diaryOf = (days: [Partial<MealEntry>, number][]): DiaryEntry[] =>
  days.flatMap(([meal, total], day) => [
    aMeal({ ...on(day, '12:00'), ...meal }),
    aSymptom({ ...on(day, '15:00'), ...symptomsOfTotal(total) }),
  ]);
const repeat = (count: number, meal: Partial<MealEntry>, total: number) =>
  Array.from({ length: count }, (): [Partial<MealEntry>, number] => [meal, total]);

const SOUP: Partial<MealEntry> = {
  mealName: 'Soup',
  scanId: 'scan',
  groups: ['fructans', 'lactose'],
  foodIds: ['onion', 'milk'],
};
const RICE: Partial<MealEntry> = { mealName: 'Rice' };
const patternIn = (entries: DiaryEntry[], key: string) =>
  findPatterns(entries).patterns.find((one) => one.key === key);

test('a week worked by hand', () => {
  const bread: Partial<MealEntry> = { mealName: 'Bread', portion: 'large' };
  const entries = diaryOf([
    [SOUP, 12],
    [RICE, 2],
    [bread, 9],
    [{ mealName: 'Water' }, 0],
    [SOUP, 15],
    [RICE, 1],
    [RICE, 3],
  ]);
  const { patterns, suspects, ...overview } = findPatterns([
    ...entries,
    aMeal({ ...on(6, '19:00'), ...SOUP }),
  ]);
  assert.deepEqual(overview, {
    enoughData: true,
    loggedDays: 7,
    baseline: 6,
    allMealsLift: 1,
    mealCounts: { total: 8, followedUp: 7 },
    checkInsPerDay: 1,
    factors: [],
    unknownOnion: [],
    hasSymptoms: true,
    tookSilenceForCalm: false,
  });
  assert.deepEqual(
    patterns.map((one) => [one.key, one.exposures, one.meanAfter, one.baseline, one.lift, one.possibleLink]),
    [
      ['fructans', 3, 12, 6, 2, true],
      ['Rice', 3, 2, 6, 1 / 3, false],
    ],
  );
  assert.equal(suspects.length, 12);
  const { meals, ...evidence } = patterns[0]!.evidence;
  assert.deepEqual(
    meals.map(({ outcome }) => outcome),
    [15, 9, 12],
  );
  assert.deepEqual(evidence, {
    guessedMeals: 0,
    byPortion: {
      small: { count: 0, meanAfter: null },
      normal: { count: 2, meanAfter: 13.5 },
      large: { count: 1, meanAfter: 9 },
    },
    otherMeals: { count: 4, meanAfter: 1.5 },
    foods: [
      { foodId: 'onion', count: 2 },
      { foodId: 'wheat', count: 1 },
    ],
    dishes: [
      { name: 'Soup', count: 2, guessed: 0 },
      { name: 'Bread', count: 1, guessed: 0 },
    ],
  });
});

test('a lift of exactly 1.3 is a possible link, and just under it is not', () => {
  // (13 / 3) / (30 / 9) is 1.2999999999999998 in floating point.
  const soupDays = [...repeat(2, SOUP, 4), ...repeat(1, SOUP, 5), ...repeat(5, RICE, 3)];
  const exact = patternIn(diaryOf([...soupDays, [RICE, 2]]), 'Soup');
  assert.deepEqual([exact?.lift, exact?.possibleLink], [1.3, true]);
  assert.equal(patternIn(diaryOf([...soupDays, [RICE, 3]]), 'Soup')?.possibleLink, false);
});

test('patterns need seven days that have both a meal and a rating or a stool', () => {
  const sixDays = diaryOf(repeat(6, SOUP, 9));
  const unrated = { bloating: null, pain: null, gas: null, urgency: null, text: 'Hm' };
  const halves = [
    aMeal(on(10, '12:00')),
    aSymptom({ ...on(10, '15:00'), ...unrated }),
    aSymptom(on(12, '15:00')),
  ];
  const { enoughData, loggedDays, patterns } = findPatterns([...sixDays, ...halves]);
  assert.deepEqual([enoughData, loggedDays, patterns], [false, 6, []]);
  const stool = aSymptom({ ...on(10, '16:00'), ...unrated, stoolForm: 4 });
  assert.equal(findPatterns([...sixDays, ...halves, stool]).enoughData, true);
  assert.equal(findPatterns(diaryOf(repeat(7, SOUP, 9))).patterns.length, 4);
});

test('a day ends at midnight on the clock it was logged on', () => {
  const daysOf = (meal: string, symptom: string) =>
    findPatterns([aMeal(momentAt(meal)), aSymptom(momentAt(symptom))]).loggedDays;
  assert.equal(daysOf('2027-01-04T00:00', '2027-01-04T23:59'), 1);
  assert.equal(daysOf('2027-01-04T23:59', '2027-01-05T00:00'), 0);
  assert.equal(daysOf('2027-01-04T07:00+09:00', '2027-01-04T22:00-08:00'), 1);
});

test('a baseline of zero gives no patterns', () => {
  const { enoughData, baseline, allMealsLift, patterns } = findPatterns(diaryOf(repeat(8, SOUP, 0)));
  assert.deepEqual([enoughData, baseline, allMealsLift, patterns], [true, 0, null, []]);
});

test('names match without case, accents or extra spaces, and show as last typed', () => {
  const names = ['creme  brulee ', 'CRÈME BRÛLÉE', 'Crème brûlée', ' ', '', '', ''];
  const { patterns } = findPatterns(diaryOf(names.map((mealName) => [{ mealName }, 5])));
  assert.deepEqual(
    patterns.filter(({ kind }) => kind === 'meal').map(({ key, exposures }) => [key, exposures]),
    [['Crème brûlée', 3]],
  );
});

test('the order of the entries changes nothing', () => {
  const { entries } = simulatedDiary({ seed: 3, days: 21, triggers: ['lactose'] });
  assert.deepEqual(findPatterns([...entries].reverse()), findPatterns(entries));
});

test('no diary, however odd, gives a figure that is not a number', () => {
  const at = fc.nat(40).map((step) => step * 6 * HOUR);
  const entry = fc.oneof(
    fc
      .record({
        at,
        mealName: fc.constantFrom('a', 'b', ''),
        groups: fc.option(fc.subarray([...FODMAP_GROUPS])),
      })
      .map(aMeal),
    fc.record({ at, gas: fc.constantFrom(0, 10) }).map(aSymptom),
    fc.record({ at, stressLevel: fc.nat(10) }).map(aStress),
  );
  const assertFinite = (entries: DiaryEntry[]) =>
    JSON.stringify(findPatterns(entries), (key, value) => {
      assert.ok(typeof value !== 'number' || Number.isFinite(value), key);
      return value;
    });
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 200, size: 'max' }), (entries) => void assertFinite(entries)),
    { seed: 1, numRuns: 60 },
  );
  assertFinite([]);
  assertFinite(simulatedDiary({ seed: 1, days: 200, menuSize: 400 }).entries);
});

test('in the example onion and its group alone stand out, and other links could be chance', () => {
  for (let lastDay = 20_800; lastDay < 20_807; lastDay += 1) {
    const entries = exampleDiary(lastDay, LANGUAGES[lastDay % 2]!);
    const { patterns, loggedDays } = findPatterns(entries);
    assert.deepEqual([loggedDays, dayOf(entries.at(-1)!)], [28, lastDay]);
    assert.deepEqual(
      patterns
        .filter(({ standsOut }) => standsOut)
        .map(({ key }) => key)
        .sort(),
      ['fructans', 'onion-garlic'],
    );
    assert.ok(patterns.some(({ standsOut, possibleLink }) => possibleLink && !standsOut));
  }
});

test('foods saved together are one exposure, with the portion of the food that holds the content', () => {
  const entries = diaryOf(repeat(7, RICE, 3)).flatMap((entry) =>
    entry.type === 'meal' && entry.at < on(3, '00:00').at
      ? [
          entry,
          ...['Onion', 'Tuna salad', 'Rice'].map((mealName) => ({
            ...entry,
            id: entry.id + mealName,
            mealName,
            portion: mealName === 'Onion' ? ('small' as const) : entry.portion,
          })),
        ]
      : entry,
  );
  const { exposures, evidence } = patternIn(entries, 'onion-garlic')!;
  assert.deepEqual([exposures, evidence.byPortion.small.count, evidence.guessedMeals], [3, 3, 0]);
  assert.equal(patternIn(entries, 'Rice')?.exposures, 7);
});

test('a meal is an exposure from a chance of a half, and is marked when that is a guess', () => {
  const named = (mealName: string, count: number) => repeat(count, { mealName }, 5);
  const entries = diaryOf([
    ...named('Onion soup', 2),
    ...named('Lasagne', 3),
    ...named('Salmon with rice', 4),
  ]);
  const { exposures, evidence } = patternIn(entries, 'onion-garlic')!;
  assert.deepEqual(
    [exposures, evidence.guessedMeals, evidence.foods],
    [5, 3, [{ foodId: 'onion', count: 2 }]],
  );
});

test('the dishes whose onion is unknown are those eaten again, the most doubtful first', () => {
  const names = [
    'Lasagne',
    'Lasagne',
    'Tuna salad',
    'Tuna salad',
    'Paella',
    'Onion soup',
    'Onion soup',
    '',
    '',
  ];
  const answered = [
    ...repeat(2, { mealName: 'Stew', answers: { 'onion-garlic': false } }, 5),
    ...repeat(2, { mealName: 'Curry', scanId: 'scan', groups: ['fructans'], foodIds: ['stock'] }, 5),
  ];
  const { unknownOnion } = findPatterns(
    diaryOf([...names.flatMap((mealName) => repeat(1, { mealName }, 5)), ...answered]),
  );
  assert.deepEqual(
    unknownOnion.map(({ name, count }) => `${count} ${name}`),
    ['2 Tuna salad', '2 Lasagne'],
  );
});

test('check-ins a day are those of the last two weeks, and entries close together count once', () => {
  const more = Array.from({ length: 14 }, (_, day) =>
    ['15:30', '21:00'].map((time) => aSymptom(on(10 + day, time))),
  );
  assert.equal(findPatterns([...diaryOf(repeat(24, RICE, 3)), ...more.flat()]).checkInsPerDay, 2);
});
