import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aStress, aSymptom } from '../../testing/builders';
import { momentAt } from '../../testing/moments';
import { dailyMeans } from './dailyMeans';
import { dayOf } from './days';

test('each day has its means, zero is a value, and a missing day is null', () => {
  const day = dayOf(momentAt('2027-01-04T12:00'));
  const entries = [
    aSymptom({ ...momentAt('2027-01-03T23:59'), gas: 9 }),
    aSymptom({ ...momentAt('2027-01-04T00:00'), gas: 2, pain: 3 }),
    aSymptom({ ...momentAt('2027-01-04T23:30-08:00'), gas: 2 }),
    aSymptom({ ...momentAt('2027-01-05T09:00'), bloating: null, pain: null, gas: null, urgency: null }),
    aStress({ ...momentAt('2027-01-05T10:00'), stressLevel: 7 }),
    aSymptom(momentAt('2027-01-06T09:00')),
    aStress(momentAt('2027-01-07T00:00')),
  ];
  const means = dailyMeans(entries, day, day + 2);
  assert.deepEqual(
    means.map(({ day, symptoms, stress }) => ({ day, symptoms, stress })),
    [
      { day, symptoms: 3.5, stress: null },
      { day: day + 1, symptoms: null, stress: 7 },
      { day: day + 2, symptoms: 0, stress: null },
    ],
  );
  assert.deepEqual(
    means.map(({ pain }) => pain),
    [1.5, null, 0],
  );
});

test('a hard and a watery stool never make a normal day', () => {
  const moment = momentAt('2027-01-04T12:00');
  const stoolsOf = (...forms: number[]) =>
    dailyMeans(
      forms.map((stoolForm) => aSymptom({ ...moment, stoolForm })),
      dayOf(moment),
      dayOf(moment),
    )[0]!.stools;
  assert.deepEqual([stoolsOf(1, 7), stoolsOf(5, 2, 4), stoolsOf()], [7, 2, null]);
});
