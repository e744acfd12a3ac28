import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { clockIn, dayOn, momentAt } from '../../testing/moments';
import { UNRATED, type DiaryEntry } from './entries';
import { promptOf, type Dismissals } from './prompt';

const on = (dayAndTime: string) => momentAt(`2027-01-${dayAndTime}`);
const day = dayOn('2027-01-13');
const dinner = aMeal(on('12T18:30'));

const asked = (now: string, entries: DiaryEntry[] = [dinner], dismissed: Partial<Dismissals> = {}) =>
  promptOf(
    { entries, now: on(now), deviceClock: clockIn('Europe/Amsterdam') },
    { followUpDismissedDay: null, reviewDismissedDay: null, ...dismissed },
  );

test('by day the question is about last night, and from 20:00 until the morning about the day', () => {
  assert.equal(asked('13T19:59')?.kind, 'followUp');
  for (const now of ['13T20:00', '14T04:59']) assert.deepEqual(asked(now), { kind: 'review', day });
  assert.equal(asked('14T05:00'), null);
});

test('a rated evening ends it, and no other question takes the place of one that was waved away', () => {
  assert.equal(asked('14T00:30', [aSymptom(on('13T21:00'))]), null);
  assert.equal(
    asked('13T22:00', [aSymptom({ ...on('13T21:00'), ...UNRATED, symptomTags: ['no-stool'] })]),
    null,
  );
  assert.ok(asked('13T22:00', [aSymptom(on('13T16:00'))]));
  assert.equal(asked('13T21:00', [dinner], { reviewDismissedDay: day }), null);
  assert.ok(asked('13T21:00', [dinner], { reviewDismissedDay: day - 1 }));
});
