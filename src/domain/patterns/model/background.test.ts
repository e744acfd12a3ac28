import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aNote, aStress, aSymptom } from '../../../testing/builders';
import { simulatedMoment as at } from '../../../testing/simulatedPeople';
import type { DiaryEntry, NoteTag } from '../../diary/entries';
import { runToEnd } from '../slices';
import { buildTimeline } from '../timeline';
import { type Allowance, allowingFor, columnOf, unexplained } from './columns';
import { type Series, waysOf } from './series';

type Course = (day: number, hour: number) => number;

/** Eight weeks from a Monday without any food, rated three times a day. */
function seriesOf(bloating: Course, more: DiaryEntry[] = [], urgency: Course = () => 0) {
  const ratings = Array.from({ length: 56 }, (_, day) =>
    [9, 15, 21].map((hour) =>
      aSymptom({ ...at(day, hour), bloating: bloating(day, hour), urgency: urgency(day, hour) }),
    ),
  );
  return runToEnd(waysOf(runToEnd(buildTimeline([...ratings.flat(), ...more])), null)).flatMap(
    ({ series }) => series,
  );
}

function mostLeft({ values, background }: Series) {
  const allowance = background.reduce<Allowance>(allowingFor, { whiten: (same) => same, directions: [] });
  return Math.max(...unexplained(columnOf(values, allowance), allowance).map(Math.abs));
}

/** What the background leaves could be blamed on a food, so it must leave little of any rating. */
function assertExplained(...diary: Parameters<typeof seriesOf>) {
  for (const series of seriesOf(...diary)) assert.ok(mostLeft(series) < 0.3, `${mostLeft(series)} is left`);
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

test('a daily remedy explains the weeks in which it was taken', () => {
  const doses = Array.from({ length: 30 }, (_, day) =>
    aNote({ ...at(26 + day, 8), tags: ['medication'], remedy: 'Peppermint oil' }),
  );
  assertExplained((day) => (day < 26 ? 8 : 2), doses);
});

test('poor sleep and a period explain their days', () => {
  for (const tag of ['poor-sleep', 'period'] as const)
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
  const [, urgency] = seriesOf(bloating, [], (day, hour) => bloating(day, hour) / 3);
  assert.ok(mostLeft(urgency!) < 0.1);
  const [belly, alone] = seriesOf(() => 0, [], bloating);
  assert.deepEqual([mostLeft(belly!), mostLeft(alone!) > 1], [0, true]);
});

test('stress and tags that were never logged cost no term', () => {
  assert.deepEqual(
    seriesOf(() => 3)[0]!.background.flatMap(({ factor }) => factor ?? []),
    [],
  );
});
