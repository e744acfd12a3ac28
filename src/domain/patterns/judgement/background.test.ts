import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aNote, aStress, aSymptom } from '../../../testing/builders';
import { simulatedMoment as at } from '../../../testing/simulatedPeople';
import type { DiaryEntry, NoteTag } from '../../diary/entries';
import { runToEnd } from '../slices';
import { buildTimeline } from '../timeline';
import { noiseFilter } from './noise';
import { including, regress, residualsOf } from './regression';
import { waysOf } from './series';

type Course = (day: number, hour: number) => number;

/** Eight weeks from a Monday without any food, rated three times a day. */
function seriesOf(bloating: Course, more: DiaryEntry[] = [], urgency: Course = () => 0) {
  const ratings = Array.from({ length: 56 }, (_, day) =>
    [9, 15, 21].map((hour) =>
      aSymptom({ ...at(day, hour), bloating: bloating(day, hour), urgency: urgency(day, hour) }),
    ),
  );
  return runToEnd(waysOf(runToEnd(buildTimeline([...ratings.flat(), ...more])))).flatMap(
    ({ series }) => series,
  );
}

/** What the background leaves could be blamed on a food, so it must leave less than a point of any rating. */
function assertExplained(...diary: Parameters<typeof seriesOf>) {
  for (const series of seriesOf(...diary)) {
    const noise = noiseFilter(series.times, { variance: 0, days: 1 });
    const left = residualsOf(including(regress(series, series.background, noise)));
    assert.ok(Math.max(...left.map(Math.abs)) < 1, `${Math.max(...left.map(Math.abs))} points are left`);
  }
}
const noted = (tag: NoteTag, days: number[]) => days.map((day) => aNote({ ...at(day, 8), tags: [tag] }));
const SOME_DAYS = [2, 3, 10, 16, 17, 23, 29, 30, 36, 39, 44, 52];

test('the usual level, bad evenings and bad afternoons are background', () => {
  assertExplained(() => 9);
  assertExplained((_, hour) => hour / 3);
  assertExplained((_, hour) => (hour === 15 ? 6 : 2));
});

test('bad weekends are background', () => {
  assertExplained((day) => (day % 7 >= 5 ? 8 : 2));
});

test('getting better over the weeks is background', () => {
  assertExplained((day) => 9 - day / 8);
});

test('poor sleep, a period and medication explain their days', () => {
  for (const tag of ['poor-sleep', 'period', 'medication'] as const)
    assertExplained((day) => (SOME_DAYS.includes(day) ? 8 : 2), noted(tag, SOME_DAYS));
});

test('a day counts by its highest stress, and as usual when none was logged', () => {
  const levels = Array.from({ length: 56 }, (_, day) => [2, 8, null][day % 3]);
  const stress = levels.flatMap((stressLevel, day) =>
    stressLevel
      ? [aStress({ ...at(day, 10), stressLevel }), aStress({ ...at(day, 20), stressLevel: 1 })]
      : [],
  );
  assertExplained((day) => levels[day] ?? 5, stress);
});

test('each change of diet is a step', () => {
  assertExplained((day) => (day >= 15 && day < 40 ? 2 : 8), noted('diet-change', [15, 40]));
});

test('only the last three changes of diet count, a week apart and after the first rating', () => {
  const terms = (days: number[]) => seriesOf(() => 3, noted('diet-change', days))[0]!.background.length;
  const steps = (...days: number[]) => terms(days) - terms([]);
  assert.deepEqual([steps(0), steps(10, 12, 14), steps(10, 17), steps(5, 15, 25, 35, 45)], [0, 1, 2, 3]);
});

test('urgency is judged apart from the belly, and only where it does not merely follow it', () => {
  const bloating: Course = (day) => (SOME_DAYS.includes(day) ? 9 : 0);
  const [belly, urgency] = seriesOf(bloating, [], (day, hour) => bloating(day, hour) / 3);
  assert.equal(Math.max(...belly!.values), 9);
  const noise = noiseFilter(urgency!.times, { variance: 0, days: 1 });
  assert.ok(Math.max(...residualsOf(including(regress(urgency!, urgency!.background, noise)))) < 0.2);
});

test('the priors follow the scale of a series, and how much of it someone uses', () => {
  const [belly, urgency] = seriesOf(() => 3);
  assert.ok(urgency!.background[0]!.prior.sd < belly!.background[0]!.prior.sd / 2);
  assert.equal(seriesOf((day) => 10 * (day % 2))[0]!.reaction.sd, 5);
});

test('stress and tags that were never logged cost no term', () => {
  assert.deepEqual(
    seriesOf(() => 3)[0]!.background.flatMap(({ factor }) => factor ?? []),
    [],
  );
});
