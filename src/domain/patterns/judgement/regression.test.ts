import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../diary/days';
import { sum } from '../../statistics';
import { noiseFilter } from './noise';
import { coefficient, including, logEvidence, narrowed, regress } from './regression';
import { logNormalCdf } from './vectors';

const assertClose = (actual: number, expected: number, margin = 1e-9) =>
  assert.ok(Math.abs(actual - expected) < margin, `${actual} is not ${expected}`);

/** Gauss-Jordan elimination, to hold the fast code against. */
function invert(matrix: number[][]) {
  const size = matrix.length;
  const rows = matrix.map((row, at) => [...row, ...row.map((_, column) => Number(column === at))]);
  let logDeterminant = 0;
  for (let at = 0; at < size; at += 1) {
    const pivot = rows[at]![at]!;
    logDeterminant += Math.log(pivot);
    const unit = rows[at]!.map((value) => value / pivot);
    rows.forEach((row, other) => {
      rows[other] = other === at ? unit : row.map((value, column) => value - row[at]! * unit[column]!);
    });
  }
  return { inverse: rows.map((row) => row.slice(size)), logDeterminant };
}
const product = (a: number[], b: number[]) => sum(a.map((value, at) => value * b[at]!));

const hours = [0, 5, 13, 24, 30, 70, 75];
const variances = [1, 2, 1, 0.8, 1, 5, 1];
const symptoms = [3, -1, 4, -2, 0, 5, -9];
const noise = noiseFilter(
  hours.map((hour) => hour * HOUR),
  { variance: 0.6, days: 1.5 },
  variances,
);
const covariance = hours.map((a, row) =>
  hours.map((b, column) => 0.6 * Math.exp(-Math.abs(a - b) / 36) + (row === column ? variances[row]! : 0)),
);

test('the filter and the sweeps equal the textbook formulas on the full covariance matrix', () => {
  const scale = 2;
  const terms = [
    { values: [1, 0, 2, 0, 0, 1, 0], prior: { mean: 4, sd: 3 } },
    { values: [0, 1, 1, 0, 2, 2, 0], prior: { mean: -1, sd: 1 } },
    { values: [1, 1, 1, 1, 1, 1, 1], prior: { mean: 0, sd: 6 } },
  ];
  const { inverse, logDeterminant } = invert(
    covariance.map((row, a) =>
      row.map(
        (value, b) =>
          value + sum(terms.map(({ values, prior }) => values[a]! * values[b]! * (prior.sd / scale) ** 2)),
      ),
    ),
  );
  const surprise = symptoms.map(
    (value, at) => value - sum(terms.map(({ values, prior }) => values[at]! * prior.mean)),
  );
  const weighted = inverse.map((row) => product(row, surprise));
  const expected = -(logDeterminant + (7 + 4) * Math.log(product(weighted, surprise) + 4 * 1.5 ** 2)) / 2;

  const start = regress({ values: symptoms, usualNoise: 1.5 }, terms, noise, scale);
  assertClose(logEvidence(including(start)), expected);
  assertClose(logEvidence(including(narrowed(including(start, 2), [0, 1]))), expected);
  assertClose(
    coefficient(including(start), 0).mean,
    4 + (3 / scale) ** 2 * product([...terms[0]!.values], weighted),
  );
});

test('the smoother gives each rating its own expected squared noise', () => {
  const { inverse } = invert(covariance);
  noise.expectedSquares(noise.whiten(symptoms)).forEach((square, at) => {
    const own = variances[at]!;
    assertClose(square, (own * product(inverse[at]!, symptoms)) ** 2 + own - own * own * inverse[at]![at]!);
  });
});

test('the normal distribution function is near its tables', () => {
  for (const [z, chance] of [
    [0, 0.5],
    [1.96, 0.975],
    [-1, 0.1587],
    [-4, 3.167e-5],
  ] as const)
    assertClose(logNormalCdf(z), Math.log(chance), 0.2);
});
