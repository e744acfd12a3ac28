import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aStress, aSymptom } from '../../testing/builders';
import { calibrateFoodTests } from '../../testing/calibratePatterns';
import { inWords } from '../../testing/foodTests';
import { FIRST_SIMULATED_DAY, simulatedMoment as at, WORLDS } from '../../testing/simulatedPeople';
import { type DiaryEntry, PORTIONS } from '../diary/entries';
import { findPatterns } from '../patterns/findPatterns';
import { seededRandom } from '../patterns/simulation/seededRandom';
import { symptomsOfTotal } from '../patterns/simulation/simulateDiary';
import { foodTestResult, type TestFacts } from './result';

/** A day for each mark from `from` on: "s", "n" and "l" are the portions, "o" is onion beside the test, "!" a bad day. */
function diary(
  plan: string,
  rises: Record<string, number> = {},
  { from = 0, food = 'Onion', usual = 3, noise = 1, hours = [9, 16, 21] } = {},
) {
  const random = seededRandom(3);
  return [...plan].flatMap((mark, place): DiaryEntry[] => {
    const day = from + place;
    const portion = PORTIONS['snl'.indexOf(mark)];
    return [
      aMeal({ ...at(day, 8), mealName: 'Boiled eggs' }),
      aMeal({
        ...at(day, 12),
        mealName: portion || mark === 'o' ? food : 'Banana',
        ...(portion && { id: portion, portion }),
      }),
      ...hours.map((hour) =>
        aSymptom({
          ...at(day, hour),
          ...symptomsOfTotal(usual + noise * random.gaussian() + (hour > 12 ? (rises[mark] ?? 0) : 0)),
        }),
      ),
    ];
  });
}

const FACTS: TestFacts = {
  tested: { kind: 'content', key: 'onion-garlic' },
  firstDay: FIRST_SIMULATED_DAY,
  portionIds: PORTIONS,
  stoppedEarly: false,
};
function resultOf(entries: DiaryEntry[], facts: Partial<TestFacts> = {}) {
  return inWords(foodTestResult(entries, { ...FACTS, ...facts }));
}
const REACTS = { s: 7, n: 10, l: 14, o: 10 };

test('a reaction names the portion at which it began', () => {
  assert.equal(resultOf(diary('....snl.', REACTS)), 'reaction small');
  assert.equal(resultOf(diary('....snl.', { n: 9, l: 14 })), 'reaction normal');
  assert.equal(resultOf(diary('....snl.', { l: 14 })), 'reaction large');
});

test('a portion that no check-in followed is not where a reaction began', () => {
  const entries = diary('....s.nl.', REACTS).filter(
    (entry) => entry.type !== 'symptom' || entry.at < at(4, 12).at || entry.at > at(5, 13).at,
  );
  assert.equal(resultOf(entries), 'reaction normal');
});

test('no reaction is seen when nothing rises, or less than anyone would notice', () => {
  assert.equal(resultOf(diary('....snl.')), 'noReaction');
  assert.equal(resultOf(diary('....snl.', { s: 1, n: 1, l: 1 })), 'noReaction');
});

test('any food of the lexicon can be tested', () => {
  const tested = { kind: 'food', key: 'apple' } as const;
  assert.equal(resultOf(diary('.o..snl.', REACTS, { food: 'Apple' }), { tested }), 'reaction small');
  assert.equal(resultOf(diary('....snl.', {}, { food: 'Apple' }), { tested }), 'noReaction');
  const { days } = foodTestResult(diary('.o..snl.', {}, { food: 'Apple' }), { ...FACTS, tested });
  assert.deepEqual([days[0]!.slipped, days[1]!.slipped], [false, true]);
});

test('slips and shifted portions count as they happened, and show in the days', () => {
  const entries = diary('.o..s.nl...', REACTS);
  assert.equal(resultOf(entries), 'reaction small');
  const { days } = foodTestResult(entries, FACTS);
  assert.deepEqual(
    days.map(({ phase, portion, slipped }) => (slipped ? 'slip' : (portion ?? phase))),
    ['without', 'slip', 'without', 'without', 'small', 'after', 'normal', 'large', 'after'],
  );
});

test('a slip is a meal that probably held the food, in any of its foods', () => {
  const slips = (...names: string[]) => {
    const meal = names.map((mealName) => aMeal({ ...at(1, 19), mealId: 'dinner', mealName }));
    return foodTestResult([...diary('....snl.'), ...meal], FACTS).days[1]!.slipped;
  };
  assert.deepEqual([slips('Omelette'), slips('Curry'), slips('Kiwi', 'Onion', 'Kiwi')], [false, true, true]);
});

test('stopping because of symptoms is a result, and never clears the food', () => {
  assert.equal(resultOf(diary('....s.', { s: 12 }), { stoppedEarly: true }), 'reaction small');
  assert.equal(resultOf(diary('....snl.'), { stoppedEarly: true }), 'unclear smallDifference');
});

test('a food is not cleared on too few portions, or without a check-in after the last', () => {
  assert.equal(resultOf(diary('....')), 'unclear fewPortions');
  assert.equal(resultOf(diary('....sn.')), 'unclear fewPortions');
  assert.equal(resultOf(diary('....snl.', {}, { hours: [] })), 'unclear fewCheckIns');
  const untilLast = diary('.......................snl', {}, { from: -19, noise: 0.3 });
  assert.match(resultOf(untilLast.filter((entry) => entry.at <= at(6, 12).at)), /^unclear/);
});

test('bad slips blame no food when no check-in followed any portion', () => {
  const entries = diary('o.o.snl.', REACTS, { from: 0 }).filter(
    (entry) => entry.type !== 'symptom' || entry.at < at(4, 0).at,
  );
  assert.equal(resultOf([...diary('o.o..o.', REACTS, { from: -7 }), ...entries]), 'unclear fewCheckIns');
});

test('a single check-in with nothing to hold it against blames no food', () => {
  const lone = aSymptom({ ...at(4, 16), bloating: 5 });
  assert.equal(resultOf([...diary('....snl.', {}, { hours: [] }), lone]), 'unclear fewCheckIns');
});

test('an unclear result names what stood in the way', () => {
  const stopped = { stoppedEarly: true };
  assert.equal(resultOf(diary('....snl.', {}, { hours: [21] }), stopped), 'unclear fewCheckIns');
  assert.equal(resultOf(diary('o.o.snl.'), stopped), 'unclear slips');
  assert.equal(
    resultOf([...diary('....snl.'), aNote({ ...at(5, 8), tags: ['period'] })], stopped),
    'unclear otherCause',
  );
  assert.equal(resultOf(diary('....snl.', {}, { usual: 14 }), stopped), 'unclear unsettled');
});

test('each reason begins at its bound, and only on the days that it is about', () => {
  const reason = (entries: DiaryEntry[]) => resultOf(entries, { stoppedEarly: true }).replace('unclear ', '');
  const calm = diary('....snl.', {}, { noise: 0 });
  const ratedFrom = (day: number) =>
    calm.filter((entry) => entry.type !== 'symptom' || entry.at > at(day, 0).at);
  assert.deepEqual([reason(ratedFrom(2)), reason(ratedFrom(3))], ['smallDifference', 'fewCheckIns']);
  assert.equal(reason(diary('....snl.', {}, { hours: [9, 21] })), 'smallDifference');
  assert.equal(reason(diary('o...snl.')), 'smallDifference');

  const stressed = (day: number, stressLevel: number) =>
    reason([...calm, aStress({ ...at(day, 10), stressLevel })]);
  assert.deepEqual(
    [stressed(5, 7), stressed(5, 6), stressed(2, 9)],
    ['otherCause', 'smallDifference', 'smallDifference'],
  );
  assert.equal(reason([...calm, aNote({ ...at(2, 8), tags: ['period'] })]), 'smallDifference');

  const usually = (usual: number) => reason(diary('....snl.', {}, { usual, noise: 0 }));
  assert.deepEqual([usually(9), usually(10)], ['smallDifference', 'unsettled']);
});

test('a trigger that the diary knows takes the blame for its own days', () => {
  const coffeeOn = (days: number[]) => days.map((day) => aMeal({ ...at(day, 12.2), mealName: 'Espresso' }));
  const entries = diary('.!..!.!...!..!....snl.', { '!': 10, s: 10, n: 10, l: 10 }, { from: -14 });
  assert.equal(resultOf(entries), 'reaction small');
  const withCoffee = [...entries, ...coffeeOn([-13, -10, -8, -4, -1, 4, 5, 6])];
  assert.doesNotMatch(resultOf(withCoffee), /^reaction/);
  assert.equal(resultOf(withCoffee, { stoppedEarly: true }), 'unclear otherCause');
});

test('what is eaten every day does not take the blame for symptoms right after each portion', () => {
  const entries = diary('....snl.', {}, { usual: 0 });
  const coffee = Array.from({ length: 8 }, (_, day) => aMeal({ ...at(day, 10), mealName: 'Espresso' }));
  const fast = [4, 5, 6].map((day) => aSymptom({ ...at(day, 12.3), ...symptomsOfTotal(28) }));
  assert.equal(resultOf([...entries, ...coffee, ...fast]), 'reaction small');
});

test('a test can overturn what the diary suspected, and later days leave its result alone', () => {
  const suspected = diary('o.o..o.o..oo.o....snl.', { o: 12 }, { from: -14 });
  assert.equal(resultOf(suspected), 'noReaction');
  assert.equal(resultOf([...diary('....snl.'), ...diary('o.o.o.o.o', REACTS, { from: 8 })]), 'noReaction');
});

test('dishes that usually hold the food do not clear it while it is left out', () => {
  const names = ['Meatballs', 'Tomato soup', 'Burger', 'Tuna salad'];
  const dinners = names.map((mealName, day) => aMeal({ ...at(day, 12.5), mealName }));
  assert.match(resultOf([...diary('....snl.', { s: 4, n: 5, l: 6 }), ...dinners]), /^reaction/);
});

test('six tests that were written as ordinary meals let onion stand out', () => {
  const entries = ['Milk', 'Bread', 'Onion', 'Honey', 'Chickpeas', 'Mushrooms'].flatMap((food, place) =>
    diary('....snl.', food === 'Onion' ? REACTS : {}, { from: 8 * place, food }).map((entry) => ({
      ...entry,
      id: entry.id + food,
    })),
  );
  const standing = findPatterns(entries).patterns.filter(
    ({ standsOut, key }) => standsOut && key !== 'Onion',
  );
  assert.deepEqual(standing.map(({ key }) => key).sort(), ['fructans', 'onion-garlic']);
});

test('on simulated people most tests end right, and few end wrong', () => {
  const trigger = calibrateFoodTests(WORLDS.ordinary, true, 30, 1);
  const innocent = calibrateFoodTests(WORLDS.ordinary, false, 30, 1);
  assert.ok(trigger.reaction >= 0.7 && trigger.noReaction <= 0.1, JSON.stringify(trigger));
  assert.ok(innocent.noReaction >= 0.6 && innocent.reaction <= 0.1, JSON.stringify(innocent));
});
