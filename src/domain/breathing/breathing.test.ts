import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BREATHING_MINUTES,
  BREATHING_PATTERNS,
  exerciseSeconds,
  phaseAt,
  startOfBreath,
  type BreathingPattern,
} from './breathing';

/** The first letter of each second's action. */
const spelled = (pattern: BreathingPattern, seconds: number) =>
  Array.from({ length: seconds }, (_, second) => phaseAt(pattern, second).phase.action[0]).join('');

test('each pattern has its phases, and then starts again', () => {
  assert.equal(spelled('calm', 11), 'iiiiooooooi');
  assert.equal(spelled('box', 17), 'iiiihhhhoooohhhhi');
  assert.equal(spelled('fourSevenEight', 20), 'iiiihhhhhhhooooooooi');
});

test('a phase counts down to one', () => {
  assert.deepEqual(
    [23, 29, 30].map((second) => phaseAt('fourSevenEight', second).secondsLeft),
    [7, 1, 8],
  );
});

test('an exercise ends with empty lungs, within ten seconds of its length', () => {
  for (const pattern of BREATHING_PATTERNS) {
    for (const minutes of BREATHING_MINUTES) {
      const seconds = exerciseSeconds({ pattern, minutes });
      const { phase, secondsLeft } = phaseAt(pattern, seconds - 1);
      assert.deepEqual([phase.full, secondsLeft], [false, 1]);
      assert.ok(Math.abs(seconds - minutes * 60) < 10);
    }
  }
});

test('a pause goes back to the start of its breath', () => {
  assert.deepEqual(
    [15, 16, 31].map((second) => startOfBreath('box', second)),
    [0, 16, 16],
  );
});
