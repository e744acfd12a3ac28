import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { aMeal, aScan } from '../../testing/builders';
import { aPlainDay, aTestedFood, inWords, onDay } from '../../testing/foodTests';
import { listedIn } from '../diary/listedContents';
import { foodById, TRIGGERS } from '../foods/catalogue';
import { readLabel } from '../labels/readLabel';
import { LANGUAGES } from '../language';
import { runToEnd } from '../patterns/slices';
import { assess } from '../scoring/assess';
import { levelsOf } from '../scoring/tolerances';
import { foodSubject, groupSubject, subjectId } from '../tolerances/subjects';
import { foodsNamedLike } from './foodsNamedLike';
import { type Ending, ENDINGS } from './foodTest';
import { changedVerdicts, speaksFor, subjectsOffered } from './offer';
import { outcomeOf } from './outcome';
import { withDayKept } from './standing';
import { chanceOfLeftOut, leftOutAmong, testFoodsFor, USUAL_TEST_FOODS } from './testFoods';
import { passedPortions } from './wentWell';

const FIRST = 20_500;
const outcome = ({ test: foodTest, entries }: ReturnType<typeof aTestedFood>) =>
  runToEnd(outcomeOf(foodTest, entries));

describe('the outcome', () => {
  test('follows from the diary, for a group and for any other food', () => {
    for (const foodId of ['onion', 'milk', 'apple']) {
      const results = [true, false].map(
        (reacts) => outcome(aTestedFood({ firstDay: FIRST, foodId, reacts })).result.result,
      );
      assert.deepEqual(results, ['reaction', 'noReaction'], foodId);
    }
  });

  test('stopping because of symptoms is a result, and stopping otherwise without any is unclear', () => {
    const stopped = (ending: Ending, reacts: boolean) => {
      const { test: foodTest, entries } = aTestedFood({ firstDay: FIRST, reacts, portions: 1 });
      return inWords(outcome({ test: { ...foodTest, ending }, entries }).result);
    };
    assert.deepEqual(stopped('symptoms', true), 'reaction small');
    assert.deepEqual(stopped('stopped', false), 'unclear fewPortions');
  });

  test('a meal that probably held the food is a slip, also on a day that was ticked off', () => {
    const { test: foodTest, entries } = aTestedFood({ firstDay: FIRST });
    entries.push(aMeal({ ...onDay(FIRST, 19), mealName: 'Curry' }));
    assert.ok(outcome({ test: withDayKept(foodTest, FIRST), entries }).result.days[0]!.slipped);
  });

  test('a verdict names what went well in the standing test of its foods or their one group', () => {
    const tested = (foodId: string, more = {}) => outcome(aTestedFood({ firstDay: FIRST, foodId, ...more }));
    const outcomes = [
      tested('onion', { reacts: true }),
      tested('milk', { portions: 1 }),
      ...['milk', 'onion', 'mango'].map((id) => tested(id)),
    ];
    const passed = (text: string) =>
      passedPortions(assess(readLabel(text), levelsOf([])).matches, outcomes).map(
        (each) => `${each.test.foodId} ${each.portion}`,
      );
    assert.deepEqual(['yoghurt, milk', 'onion', 'apple'].map(passed), [['milk large'], [], []]);
  });

  test('only a stop because of symptoms keeps a calm test from clearing its food', () => {
    const { test: foodTest, entries } = aTestedFood({ firstDay: FIRST });
    assert.deepEqual(
      ENDINGS.map((ending) => outcome({ test: { ...foodTest, ending }, entries }).result.result),
      ['noReaction', 'unclear', 'noReaction'],
    );
  });

  test('ends the day after its last portion, or after its first day when none is left', () => {
    const lastDay = (portions: number) => outcome(aTestedFood({ firstDay: FIRST, portions })).lastDay - FIRST;
    assert.deepEqual([0, 1, 3].map(lastDay), [1, 5, 7]);
  });

  test('the chart leaves out the days of a pause', () => {
    const { test: foodTest, entries } = aTestedFood({ firstDay: FIRST, portions: 1 });
    const late = aMeal({ ...onDay(FIRST + 20, 12), mealName: 'Onion' });
    const paused = {
      ...foodTest,
      firstDay: FIRST - 3,
      portionMealIds: [...foodTest.portionMealIds, late.mealId],
    };
    const days = outcome({ test: paused, entries: [...entries, late, ...aPlainDay(FIRST + 20)] }).result.days;
    assert.deepEqual(
      days.map(({ day }) => day - FIRST),
      [0, 1, 2, 3, 4, 5, 20, 21],
    );
  });
});

describe('the offer', () => {
  test('onion, garlic, wheat and unusual foods speak only for themselves', () => {
    const offered = (foodId: string, levels = levelsOf([])) => subjectsOffered(foodId, levels).map(subjectId);
    for (const foodId of ['onion', 'garlic', 'wheat', 'apple'])
      assert.deepEqual(offered(foodId), [`food:${foodId}`]);
    assert.deepEqual(offered('milk'), ['group:lactose', 'food:milk']);
    assert.deepEqual(offered('milk', levelsOf([], [{ foodId: 'milk', level: 'tolerates' }])), ['food:milk']);
    assert.deepEqual(
      [
        speaksFor('onion', groupSubject('fructans')),
        speaksFor('onion', foodSubject('garlic')),
        speaksFor('milk', groupSubject('lactose')),
      ],
      [false, false, true],
    );
  });

  test('names the products whose verdict changed, and no others', () => {
    const scans = ['tomato, onion', 'wheat flour, water', 'rice'].map((ingredientsText) =>
      aScan({ ingredientsText }),
    );
    const fructans = [{ group: 'fructans', level: 'tolerates' }] as const;
    const changed = runToEnd(
      changedVerdicts(scans, levelsOf(fructans), levelsOf(fructans, [{ foodId: 'onion', level: 'avoid' }])),
    );
    assert.deepEqual(
      changed.map(({ scan, was, now }) => [scan, was, now.verdict]),
      [[scans[0], 'suitable', 'unsuitable']],
    );
  });
});

describe('test foods', () => {
  test('a usual one holds its group and no other', () => {
    for (const [group, foodIds] of Object.entries(USUAL_TEST_FOODS))
      for (const foodId of foodIds) assert.deepEqual(foodById(foodId)?.groups, [group]);
  });

  test('a pattern or a tolerance leads to its foods, and a dish or coffee to none', () => {
    const foods = (kind: string, key: string) => testFoodsFor({ kind, key });
    assert.deepEqual(foods('content', 'onion-garlic'), ['onion', 'garlic']);
    assert.deepEqual(foods('family', 'wheat'), ['wheat']);
    assert.deepEqual(foods('group', 'lactose'), ['milk', 'yoghurt']);
    assert.deepEqual(
      [foods('meal', 'apple'), foods('content', 'coffee'), foods('allGroups', 'all')],
      [[], [], []],
    );
  });

  test('every trigger food is found by its name, in both languages', () => {
    for (const language of LANGUAGES)
      for (const { id, name } of TRIGGERS.filter((food) => !/ or |colouring/.test(food.name.en)))
        assert.ok(foodsNamedLike(name[language].toUpperCase(), language).includes(id), name[language]);
  });

  test('the food that a name means comes before names that only look like it', () => {
    const first = (typed: string) => foodsNamedLike(typed, 'nl')[0];
    assert.deepEqual(['rode ui', 'pasta', 'Knofloook', 'baked beans'].map(first), [
      'onion',
      'wheat',
      'garlic',
      'beans',
    ]);
  });

  test('a free food can be tested too, but not coffee, alcohol or a dish', () => {
    assert.deepEqual(
      ['rijst', 'kip', 'brocc', 'eggs'].map((typed) => foodsNamedLike(typed, 'nl')[0]),
      ['rice', 'chicken', 'broccoli', 'egg'],
    );
    for (const typed of ['espresso', 'black coffee', 'rode wijn', 'nasi goreng'])
      assert.deepEqual(foodsNamedLike(typed, 'nl'), [], typed);
  });

  test('a meal shows a free food by its name or by its scan', () => {
    const scanned = (ingredientsText: string) => ({
      mealName: 'Soup',
      scanId: 'scan',
      ...listedIn(aScan({ ingredientsText })),
    });
    const meals = [
      { mealName: 'rijst met broccoli' },
      { mealName: 'rijst' },
      scanned('water, broccoli'),
      scanned('water, carrot, broccoli 1%'),
    ];
    assert.deepEqual(
      meals.map((meal) => chanceOfLeftOut('broccoli', aMeal(meal))),
      [1, 0, 1, 0],
    );
  });

  test('a product shows what it holds of what is left out, or else what may hide it', () => {
    const found = (foodId: string, text: string) =>
      leftOutAmong(foodId, assess(readLabel(text), levelsOf([])).matches).map((match) => match.foodId);
    assert.deepEqual(found('onion', 'wheat flour, garlic, stock'), ['garlic']);
    assert.deepEqual(found('onion', 'rice, stock'), ['stock']);
    assert.deepEqual(found('onion', 'rice, spices, milk'), []);
    assert.deepEqual(found('milk', 'sugar, whey powder'), ['whey']);
    assert.deepEqual(found('apple', 'pear, apple'), ['apple']);
  });
});
