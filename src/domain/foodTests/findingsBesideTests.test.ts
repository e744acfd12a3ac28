import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal } from '../../testing/builders';
import { aPlainDay, aTestedFood, onDay } from '../../testing/foodTests';
import { findPatterns } from '../patterns/findPatterns';
import { runToEnd } from '../patterns/slices';
import { findingsBesideTests } from './findingsBesideTests';
import { outcomeOf } from './outcome';

const FIRST = 20_500;
const { test: ofCelery, entries } = aTestedFood({ firstDay: FIRST, foodId: 'celery', reacts: true });

test("a pattern that only a test's portions make is left out, and one with meals of its own stays", () => {
  const hasMannitol = (diary: typeof entries, tests = [ofCelery]) =>
    findingsBesideTests(findPatterns(diary), tests, []).patterns.some(({ key }) => key === 'mannitol');
  const mushrooms = [-6, -4, -2].flatMap((day) => [
    ...aPlainDay(FIRST + day, 5),
    aMeal({ ...onDay(FIRST + day, 12), mealName: 'Mushrooms' }),
  ]);
  assert.deepEqual(
    [hasMannitol(entries, []), hasMannitol(entries), hasMannitol([...mushrooms, ...entries])],
    [true, false, true],
  );
});

test('a suspect is no question during its test or after a clear result, but is again after an unclear one', () => {
  const findings = findPatterns(entries);
  const suspecting = {
    ...findings,
    suspects: findings.suspects.map((suspect) => ({ ...suspect, worthTesting: true })),
  };
  const settled = (...diaries: (typeof entries)[]) =>
    findingsBesideTests(
      suspecting,
      [ofCelery],
      diaries.map((diary) => runToEnd(outcomeOf(ofCelery, diary))),
    )
      .suspects.filter(({ worthTesting }) => !worthTesting)
      .map(({ key }) => key);
  assert.deepEqual([settled(), settled(entries), settled([])], [['mannitol'], ['mannitol'], []]);
});
