import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../diary/days';
import { allowingFor, coefficientOf, columnOf } from './columns';
import { likeliestNoise, usualNoise } from './noise';
import { NOISE } from './parameters';
import { dot } from './vectors';

const assertNear = (actual: number, expected: number) =>
  assert.ok(Math.abs(actual - expected) < 1e-9, `${actual} ${expected}`);

test('the filter undoes exactly the covariance of a spell, a drift and a rating', () => {
  const days = [0, 0.2, 1, 1.5, 9];
  const whiten = usualNoise(days.map((day) => day * DAY));
  const covariance = (gap: number) =>
    [NOISE.spell, NOISE.drift].reduce(
      (total, part) => total + part.variances[0]! * Math.exp(-gap / part.days),
      Number(gap === 0),
    );
  for (const a of days)
    for (const b of days)
      assertNear(
        dot(
          whiten(days.map((day) => covariance(Math.abs(day - a)))),
          whiten(days.map((day) => Number(day === b))),
        ),
        Number(a === b),
      );
});

test('weeks of better and worse are put down to spells more than usual', () => {
  const times = Array.from({ length: 60 }, (_, day) => day * DAY);
  const waves = times.map((_, day) => Math.sin(day / 6));
  const [fitted, usual] = [likeliestNoise(times, waves)(waves), usualNoise(times)(waves)];
  assert.ok(dot(fitted, fitted) < 0.6 * dot(usual, usual));
});

test('a term that is allowed for gets the posterior of a normal mean', () => {
  const level = { values: [1, 1, 1], prior: { mean: 0, sd: Math.sqrt(NOISE.variance) } };
  const allowance = allowingFor({ whiten: (same) => same, directions: [] }, level);
  const { mean, variance } = coefficientOf(level, columnOf([1, 2, 5], allowance), allowance);
  assertNear(mean, 8 / 4);
  assertNear(variance, 1 / 4);
});
