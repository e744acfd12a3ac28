import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { simulatedMoment as at } from '../../testing/simulatedPeople';
import { risesAfter } from './rises';
import { runToEnd } from './slices';
import { buildTimeline } from './timeline';

/** Twelve days with a lunch and an evening rating. The lunches of the even days are held against the rest. */
function risesWith(rating: (isAfter: boolean, day: number) => object, hours = { from: 4, to: 8 }) {
  const entries = Array.from({ length: 12 }, (_, day) => [
    aMeal(at(day, 12)),
    aSymptom({ ...at(day, 18), ...rating(day % 2 === 0, day) }),
  ]);
  const timeline = runToEnd(buildTimeline(entries.flat()));
  return risesAfter(
    timeline.meals.filter((_, day) => day % 2 === 0),
    hours,
    timeline,
    null,
  );
}

test('a rise is the mean in the given hours against the mean at other times', () => {
  const rating = (isAfter: boolean) => ({ gas: isAfter ? 7 : 2, pain: 5 });
  assert.deepEqual(risesWith(rating), [{ sign: 'gas', after: 7, otherwise: 2 }]);
  assert.deepEqual(risesWith(rating, { from: 0, to: 2 }), []);
  assert.deepEqual(risesWith(rating, { from: 24, to: 36 }), []);
});

test('a symptom that rises far less than another, or far less steadily, is not named', () => {
  const rises = risesWith((isAfter, day) => ({
    gas: isAfter ? 4 : 1,
    urgency: Number(isAfter),
    pain: day === 4 ? 10 : 0,
  }));
  assert.deepEqual(
    rises.map(({ sign }) => sign),
    ['gas'],
  );
});
