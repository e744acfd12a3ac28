import assert from 'node:assert/strict';
import { test } from 'node:test';
import { determinant, inverse, Matrix } from 'ml-matrix';
import { HOUR } from '../../diary/days';
import { regress } from './regression';
import { dot } from './series';
import { spellFilter } from './spells';

test('the filter and the stepwise updates equal the textbook formulas on the full covariance matrix', () => {
  const hours = [0, 5, 13, 24, 30, 70, 75];
  const symptoms = [3, -1, 4, -2, 0, 5, -9];
  const [level, first, second] = [hours.map(() => 3), [1, 0, 2, 0, 0, 1, 0], [0, 1, 1, 0, 2, 2, 0]];
  const covariance = new Matrix(
    hours.map((a, row) =>
      hours.map((b, column) =>
        [level, first, second].reduce(
          (sum, term) => sum + term[row]! * term[column]!,
          row === column ? 1 : 0.6 * Math.exp(-Math.abs(a - b) / 36),
        ),
      ),
    ),
  );
  const weighted = inverse(covariance).mmul(Matrix.columnVector(symptoms)).to1DArray();
  const logEvidence =
    -(Math.log(determinant(covariance)) + hours.length * Math.log(dot(weighted, symptoms) + 1)) / 2;

  const moments = hours.map((hour) => ({ at: hour * HOUR, utcOffsetMinutes: 0, value: 0 }));
  const spells = spellFilter(moments, { share: 0.6, days: 1.5 });
  const stepwise = regress(symptoms, [level], spells).including(first);
  const fit = stepwise.including(second);
  assert.ok(Math.abs(fit.logEvidence - logEvidence) < 1e-9);
  fit.unexplained().forEach((value, index) => assert.ok(Math.abs(value - weighted[index]!) < 1e-9));
  const atOnce = regress(symptoms, [level, first], spells);
  assert.ok(Math.abs(stepwise.logGainFrom(second) - atOnce.logGainFrom(second)) < 1e-9);
});
