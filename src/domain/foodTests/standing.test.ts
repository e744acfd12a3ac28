import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { aFoodTest, aPlainDay, aTestedFood, onDay } from '../../testing/foodTests';
import { HOUR } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import { TRIGGERS } from '../foods/catalogue';
import {
  answeredWithout,
  goneOn,
  isUnderWay,
  shifted,
  standingOf,
  todaysSlip,
  withDayKept,
  type Standing,
} from './standing';
import { firstDayFor, placeOf, type Step } from './testDays';

type Tested = ReturnType<typeof aTestedFood>;

const FIRST = 20_500;
const nameOf = (step: Step) => (step.kind === 'portion' ? step.portion : step.kind);
const slipOf = ({ interruptions }: Standing) => interruptions.find((each) => each.kind === 'slip');
const meal = (day: number, mealName: string, hour = 19) => aMeal({ ...onDay(FIRST + day, hour), mealName });
const plainDays = (...days: number[]) => days.flatMap((day) => aPlainDay(FIRST + day));
const after = (portions: number) => aTestedFood({ firstDay: FIRST, portions });
const on = (day: number, { test: foodTest, entries }: Tested, more: DiaryEntry[] = [], hour = 22) =>
  standingOf(foodTest, [...entries, ...more], onDay(FIRST + day, hour));
const asked = (standing: Standing) =>
  standing.interruptions.map(({ kind, shiftTo }) => [kind, shiftTo - FIRST]);
const begun = (...days: number[]) => ({ test: aFoodTest({ firstDay: FIRST }), entries: plainDays(...days) });

test('a portion counts until it is changed into another food', () => {
  const renamed = (mealName: string, foodId = 'onion') => {
    const portion = meal(4, mealName);
    const foodTest = aFoodTest({ firstDay: FIRST, foodId, portionMealIds: [portion.mealId] });
    return on(4, { test: foodTest, entries: [portion] });
  };
  assert.equal(renamed('Omelet met ui').portions.length, 1);
  assert.equal(renamed('Apple').portions.length, 0);
  assert.equal(renamed('Apple').interruptions[0]?.kind, 'deleted');
  for (const { id, name } of TRIGGERS)
    for (const shown of Object.values(name)) assert.equal(renamed(shown, id).portions.length, 1, shown);
});

describe('where a test begins', () => {
  const daysCounted = (entries: DiaryEntry[], foodId = 'onion') =>
    FIRST - firstDayFor(foodId, entries, FIRST);

  test('days that the diary shows to be without it count, up to four', () => {
    assert.equal(daysCounted([]), 0);
    assert.equal(daysCounted(plainDays(-2, -1)), 2);
    assert.equal(daysCounted(plainDays(-6, -5, -4, -3, -2, -1)), 4);
  });

  test('a day that is empty, has one meal, or has a dish that may hold it shows nothing', () => {
    assert.equal(daysCounted(plainDays(-3, -1)), 1);
    assert.equal(daysCounted([meal(-1, 'Kiwi')]), 0);
    assert.equal(daysCounted([...plainDays(-2, -1), meal(-2, 'Curry')]), 1);
  });

  test('it begins tomorrow when today already held it', () => {
    assert.equal(daysCounted([...plainDays(-1), meal(0, 'Garlic bread')]), -1);
  });

  test("another test's portions, and the day after them, don't count", () => {
    const { test: earlier, entries } = aTestedFood({ firstDay: FIRST - 8, foodId: 'milk' });
    const later = [...entries, ...plainDays(0, 1)];
    assert.deepEqual(
      [-2, 0, 2].map((today) => firstDayFor('onion', later, FIRST + today, [earlier]) - FIRST),
      [0, 0, 0],
    );
  });

  test('a usual test food leaves out its whole group, and another food only itself', () => {
    const entries = [...plainDays(-2, -1), meal(-1, 'Custard'), meal(-1, 'Pear')];
    assert.equal(daysCounted(entries, 'milk'), 0);
    assert.equal(daysCounted(entries, 'apple'), 2);
    assert.equal(daysCounted(entries, 'pear'), 0);
  });
});

describe('what a day asks', () => {
  test('four days without, three growing portions, and one day after', () => {
    const steps = [-1, 0, 3, 4].map((day) => on(day, begun()).step);
    const later = [on(4, after(1)), on(5, after(1)), on(6, after(2))].map(({ step }) => step);
    const whole = after(3);
    const last = [6, 7, 8].map((day) => on(day, { ...whole, test: { ...whole.test, ending: null } }).step);
    assert.deepEqual(
      [...steps, ...later, ...last].map((step) => `${placeOf(step)} ${nameOf(step)}`),
      [
        '0 without',
        '1 without',
        '4 without',
        '5 small',
        '5 eaten',
        '6 normal',
        '7 large',
        '7 eaten',
        '8 after',
        '8 over',
      ],
    );
  });

  test('a portion late in the evening is followed by the next after twelve hours', () => {
    const late = meal(4, 'Onion', 23);
    const tested = { test: aFoodTest({ firstDay: FIRST, portionMealIds: [late.mealId] }), entries: [late] };
    assert.deepEqual(
      [0.1, 10.9, 11].map((hour) => nameOf(on(5, tested, [], hour).step)),
      ['waiting', 'waiting', 'normal'],
    );
  });

  test('a flight west asks for no second portion on a day that has one', () => {
    assert.equal(on(3, after(1)).step.kind, 'eaten');
  });

  test('a portion stays the portion when another food joins its meal', () => {
    const tested = after(1);
    const mealId = tested.test.portionMealIds[0]!;
    const { portions } = on(4, {
      ...tested,
      entries: [{ ...meal(4, 'Rice', 12), mealId }, ...tested.entries],
    });
    assert.deepEqual(
      portions.map(({ mealName }) => mealName),
      ['onion'],
    );
  });

  test('a check-in is asked three hours after the last, and two after a portion', () => {
    const next = (day: number, hour: number, tested: Tested) => {
      const now = onDay(FIRST + day, hour);
      const { nextCheckIn } = standingOf(
        tested.test,
        tested.entries.filter(({ at }) => at <= now.at),
        now,
      );
      return nextCheckIn && (nextCheckIn.at - now.at) / HOUR;
    };
    assert.deepEqual([next(0, 10, begun(0)), next(0, 12, begun(0)), next(0, 14, begun(0))], [null, 2, null]);
    const unrated = after(1);
    unrated.entries = unrated.entries.filter(({ type }) => type === 'meal');
    assert.equal(next(4, 13, unrated), 1);
  });
});

describe('life interferes', () => {
  test('nothing interrupts a test that goes to plan', () => {
    for (const standing of [on(2, begun(0, 1, 2)), on(4, after(0)), on(5, after(1)), on(6, after(2))])
      assert.deepEqual(asked(standing), []);
  });

  test('a slip shifts the test to the day after it, and is asked once', () => {
    const tested = begun(0, 1, 2);
    tested.entries.push(meal(1, 'Onion soup'));
    const standing = on(2, tested);
    assert.deepEqual(asked(standing), [['slip', 2]]);
    assert.deepEqual(asked(on(2, { ...tested, test: goneOn(standing) })), []);
    assert.deepEqual(on(2, { ...tested, test: shifted(standing, FIRST + 2) }).step, {
      kind: 'without',
      number: 1,
    });
  });

  test('a slip counts also on a day that was ticked off, until the user says that the meal was without', () => {
    const kept = { ...begun(0), test: withDayKept(begun().test, FIRST) };
    const curry = meal(0, 'Curry');
    const standing = on(0, kept, [curry]);
    assert.equal(slipOf(standing)?.guessed, true);
    assert.equal(todaysSlip(on(0, { ...kept, test: goneOn(standing) }, [curry])), curry);
    const corrected = on(0, kept, answeredWithout(standing, curry.mealId));
    assert.deepEqual(
      [asked(corrected), todaysSlip(corrected), corrected.entries.length],
      [[], undefined, standing.entries.length],
    );
  });

  test('a meal with the food may be the portion only while one is due', () => {
    const mayBePortion = (day: number, tested: Tested) =>
      slipOf(on(day, tested, [meal(day, 'Onion soup')]))?.mayBePortion;
    assert.deepEqual(
      [mayBePortion(3, after(0)), mayBePortion(4, after(0)), mayBePortion(4, after(1))],
      [false, true, false],
    );
  });

  test('a missed portion stays due, and is asked about once', () => {
    const tested = after(1);
    const standing = on(6, tested);
    assert.deepEqual(asked(standing), [['missed', 6]]);
    const later = on(7, { ...tested, test: goneOn(standing) });
    assert.deepEqual([asked(later), nameOf(later.step)], [[], 'normal']);
  });

  test('a late first portion is no missed day', () => {
    assert.deepEqual(asked(on(6, after(0))), []);
  });

  test('a bad day before the first portion puts a calm day in between', () => {
    const bad = (day: number) => [aSymptom({ ...onDay(FIRST + day, 9), pain: 7 })];
    assert.deepEqual(asked(on(4, after(0), bad(3))), [['badDay', 1]]);
    assert.deepEqual(asked(on(4, after(0), bad(4))), [['badDay', 2]]);
    assert.deepEqual(asked(on(4, after(0), bad(2))), []);
  });

  test('days without that were hardly rated ask for two more', () => {
    assert.deepEqual(asked(on(4, begun(0))), [['unrecorded', 2]]);
    assert.deepEqual(asked(on(4, begun(0, 1))), []);
  });

  test('strong symptoms after a portion offer to stop, also when a slip was as bad', () => {
    const strong = (day: number) => aSymptom({ ...onDay(FIRST + day, 20), pain: 7, bloating: 6 });
    assert.equal(on(5, after(1), [strong(4)]).interruptions[0]?.kind, 'symptoms');
    assert.equal(
      on(5, after(1), [meal(1, 'Onion'), strong(1), strong(4)]).interruptions[0]?.kind,
      'symptoms',
    );
  });

  test('travel is noticed, and summer time is not', () => {
    const { test: foodTest, entries } = begun(0, 1);
    const at = (utcOffsetMinutes: number) =>
      standingOf(foodTest, entries, { ...onDay(FIRST + 2, 9), utcOffsetMinutes });
    assert.deepEqual([asked(at(120)), asked(at(420))], [[], [['travel', 2]]]);
    assert.deepEqual(asked(standingOf(shifted(at(420), FIRST + 2), entries, at(420).now)), []);
  });

  test('a deleted portion is due again', () => {
    const tested = after(2);
    const entries = tested.entries.filter(
      (entry) => entry.type !== 'meal' || entry.mealId !== tested.test.portionMealIds[1],
    );
    const standing = on(5, { ...tested, entries });
    assert.deepEqual([asked(standing), nameOf(standing.step)], [[['deleted', 5]], 'normal']);
  });

  test('a test left for weeks asks one question, and after six can only start over', () => {
    const tested = after(1);
    const standing = on(20, tested);
    assert.deepEqual([asked(standing)[0], isUnderWay(standing)], [['left', 20], false]);
    const resumed = { ...tested, test: goneOn(standing) };
    assert.deepEqual([asked(on(30, resumed)), isUnderWay(on(30, resumed))], [[], true]);
    assert.deepEqual(asked(on(42, resumed)), [['expired', 42]]);
  });
});
