import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aSymptom } from '../../../testing/builders';
import { simulatedMoment as at } from '../../../testing/simulatedPeople';
import { type DiaryEntry, UNRATED } from '../../diary/entries';
import type { DiaryFindings } from '../findings';
import { findPatterns } from '../findPatterns';
import { type SeededRandom, seededRandom } from '../simulation/seededRandom';

const PLAN = '.x...xx...x..x....x.x...x..x';

/** A meal by its name, or a symptom entry by its fields, at an hour of the day. */
type Logged = [hour: number, what: string | object] | false;

/** Four weeks of plain meals, and what `more` adds to a day. Some days are marked. */
function findingsOf(
  more: (isMarked: boolean, random: SeededRandom, day: number) => Logged[],
  others: DiaryEntry[] = [],
) {
  const random = seededRandom(5);
  const entries = [...PLAN].flatMap((mark, day) => {
    const usual: Logged[] = [
      [7.5, random.oneOf(['Bread', 'Eggs'])],
      [13, random.oneOf(['Pasta', 'Rice', 'Potatoes'])],
    ];
    return [...usual, ...more(mark === 'x', random, day)]
      .filter((logged) => logged !== false)
      .map(([hour, what]) =>
        typeof what === 'string'
          ? aMeal({ ...at(day, hour), mealName: what })
          : aSymptom({ ...at(day, hour), ...what }),
      );
  });
  return findPatterns([...entries, ...others]);
}

const standingOut = ({ patterns }: DiaryFindings) =>
  patterns
    .filter(({ standsOut, kind }) => standsOut && kind !== 'meal')
    .map(({ key, reaction }) => `${key}: ${reaction!.rises.map(({ sign }) => sign)}`);
const pain = (level: number, random: SeededRandom) => ({ pain: Math.round(level + random.between(-1, 1)) });

test('a trigger is found from when the complaints come, though they are all equally bad', () => {
  const findings = findingsOf((isMarked) => [isMarked && [16, 'Milk'], isMarked && [20, { pain: 7 }]]);
  assert.deepEqual([standingOut(findings), findings.tookSilenceForCalm], [['lactose: badMoments'], true]);
  assert.equal(findings.baseline, 7);
});

test('silence is not taken for calm with set check-ins, even if all are bad, or when good moments are rated too', () => {
  const always = findingsOf((_, random) => [
    [9, pain(6, random)],
    [21, pain(6, random)],
  ]);
  const anyTime = findingsOf((isMarked, random) => [[random.between(8, 23), { pain: isMarked ? 6 : 0 }]]);
  assert.deepEqual([always.tookSilenceForCalm, anyTime.tookSilenceForCalm], [false, false]);
});

test('weeks with meals and no symptom entry are not taken for calm', () => {
  const later = Array.from({ length: 90 }, (_, day) =>
    aMeal({ ...at(40 + day, 16), mealName: day % 2 ? 'Milk' : 'Rice' }),
  );
  const findings = findingsOf((isMarked) => [isMarked && [16, 'Milk'], isMarked && [20, { pain: 7 }]], later);
  assert.deepEqual(
    findings.patterns[0]!.reaction!.rises.map(({ after }) => after),
    [1],
  );
});

test('a reaction is found in the first hour and on the second day, and only its own symptom is named', () => {
  const soon = findingsOf((isMarked, random) => [
    isMarked && [10, 'Espresso'],
    [10.5, { ...pain(2, random), urgency: isMarked ? 7 : 0 }],
  ]);
  assert.deepEqual(standingOut(soon), ['coffee: urgency']);
  const late = findingsOf((isMarked, random, day) => [
    isMarked && [13, 'Lentils'],
    [9, pain(2, random)],
    [20, pain(PLAN[day - 1] === 'x' ? 8 : 2, random)],
  ]);
  assert.deepEqual(standingOut(late), ['GOS: pain']);
  assert.ok(late.patterns[0]!.reaction!.hours.to > 31);
});

test('a diary of stools alone shows its trigger, with its meals and without figures', () => {
  const findings = findingsOf((isMarked) => [
    isMarked && [21, 'Wine'],
    [31, { ...UNRATED, stoolForm: isMarked ? 7 : 4 }],
  ]);
  assert.deepEqual(standingOut(findings), ['alcohol: looseStools']);
  const { exposures, meanAfter, lift, possibleLink } = findings.patterns[0]!;
  assert.deepEqual([exposures, meanAfter, lift, possibleLink], [9, null, null, false]);
});

test('what is eaten when it already hurts is not blamed, and the same food before it hurts is', () => {
  const honeyAt = (hour: number) =>
    findingsOf((isMarked, random) => [
      isMarked && [hour, 'Honey'],
      [9, pain(1, random)],
      [17, pain(isMarked ? 8 : 1, random)],
      [21, pain(isMarked ? 8 : 1, random)],
    ]);
  assert.deepEqual(standingOut(honeyAt(17.5)), []);
  assert.deepEqual(standingOut(honeyAt(15)), ['fructose: pain']);
});

test('dinners that are written down only on bad days are not blamed', () => {
  const findings = findingsOf((isMarked, random) => [
    isMarked && [18, random.oneOf(['Onion soup', 'Curry', 'Chicken with garlic'])],
    [9, pain(1, random)],
    [22, pain(isMarked ? 8 : 1, random)],
  ]);
  assert.deepEqual(standingOut(findings), []);
});

test('a remedy that is taken when it hurts is never named as going with symptoms', () => {
  const doses = [...PLAN].flatMap((mark, day) =>
    mark === 'x' ? aNote({ ...at(day, 16), tags: ['medication'], remedy: 'Buscopan' }) : [],
  );
  assert.deepEqual(
    findingsOf((isMarked, random) => [[15, pain(isMarked ? 8 : 1, random)]], doses).factors,
    [],
  );
});
