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
  assert.deepEqual(dailyMeans(entries, day, day + 2), [
    { day, symptoms: 3.5, stress: null },
    { day: day + 1, symptoms: null, stress: 7 },
    { day: day + 2, symptoms: 0, stress: null },
  ]);
});
