import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aSymptom } from '../../../testing/builders';
import { calibrate, simulatedDiary, type World, WORLDS } from '../../../testing/simulatedPeople';
import type { DiaryEntry, MealEntry } from '../../diary/entries';
import type { FodmapGroup } from '../../fodmapGroups';
import { findPatterns } from '../findPatterns';
import { seededRandom } from '../simulation/seededRandom';
import { symptomsOfTotal } from '../simulation/simulateDiary';
import { HOUR } from '../../diary/days';

const standingOut = (entries: readonly DiaryEntry[]) =>
  findPatterns(entries)
    .patterns.filter(({ standsOut }) => standsOut)
    .map(({ key }) => key);
const at = (day: number, hour: number) => ({ at: ((20_458 + day) * 24 + hour) * HOUR, utcOffsetMinutes: 0 });

interface OnionDays {
  plan?: string;
  delays?: number[];
  noise?: number;
  totals?: [good: number, bad: number];
  onion?: (day: number) => Partial<MealEntry>[];
  other?: Partial<MealEntry>;
}

/** A lunch a day: onion and a bad afternoon for each "o" in the plan, else rice and a good one. */
function onionDays({
  plan = 'o.o.o.o.o.',
  delays = [3],
  noise = 0,
  totals = [3, 22],
  onion = (day) => [{ mealName: `Onion dish ${day}`, groups: ['fructans'] }],
  other = { mealName: 'Rice', groups: [] },
}: OnionDays = {}): DiaryEntry[] {
  const random = seededRandom(1);
  return [...plan].flatMap((mark, day) => [
    ...(mark === 'o' ? onion(day) : [other]).map((meal) => aMeal({ ...at(day, 12), ...meal })),
    ...delays.map((delay) =>
      aSymptom({
        ...at(day, 12 + delay),
        ...symptomsOfTotal(totals[Number(mark === 'o')]! + noise * random.gaussian()),
      }),
    ),
  ]);
}

test('fructans stands out in ten days of bad onion days and good others, however they are logged', () => {
  const soup = (): Partial<MealEntry>[] => [{ mealName: 'Soup', groups: ['fructans'] }];
  for (const plan of ['o.o.o.o.o.', 'o..oo.o..o', '.o..o...o.', 'oo.oo.oo.o', 'ooooo.....'])
    for (const delays of [[3], [8], [20], [3, 8]])
      for (const noise of [0, 1.5])
        for (const more of [
          {},
          { onion: soup },
          { other: { groups: null } },
          { onion: soup, other: { groups: null } },
        ])
          assert.ok(
            standingOut(onionDays({ plan, delays, noise, ...more })).includes('fructans'),
            `${plan} ${delays} ${noise} ${Object.keys(more)}`,
          );
});

test('nothing stands out without a contrast', () => {
  assert.deepEqual(standingOut(onionDays({ totals: [9, 9] })), []);
  assert.deepEqual(standingOut(onionDays({ plan: 'oooooooooo', noise: 3 })), []);
});

test('one terrible day is not enough', () => {
  const entries = onionDays({ plan: 'o....o....o....o....o', totals: [1, 1] });
  assert.deepEqual(standingOut([...entries, aSymptom({ ...at(5, 17), ...symptomsOfTotal(38) })]), []);
});

test('things that are always eaten together all stand out, and name each other', () => {
  const entries = onionDays({
    onion: () => [{ mealName: 'Soup', groups: ['fructans'] }, { mealName: 'Cola' }],
  });
  assert.deepEqual(standingOut(entries), ['fructans', 'Soup', 'Cola']);
  assert.deepEqual(findPatterns(entries).patterns[0]?.inseparableFrom, [
    { kind: 'meal', key: 'Soup' },
    { kind: 'meal', key: 'Cola' },
  ]);
});

test('doubtful matches count for the lift but not for the judgement', () => {
  const entries = onionDays({
    onion: (day) => [{ mealName: `Kiwi ${day}`, groups: ['fructans'], doubtfulGroups: ['fructans'] }],
  });
  const [first] = findPatterns(entries).patterns;
  assert.deepEqual([first?.key, first?.possibleLink, first?.standsOut], ['fructans', true, false]);
});

test('the judgement looks at the 180 days up to the last entry', () => {
  assert.deepEqual(standingOut([...onionDays(), aNote(at(179, 9))]), ['fructans']);
  const later = [...onionDays(), aNote(at(184, 9))];
  assert.deepEqual(standingOut(later), []);
  assert.equal(findPatterns(later).patterns[0]?.possibleLink, true);
});

const dish = (mealName: string, ...groups: FodmapGroup[]) => ({ mealName, groups, foodIds: [] });
const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const withMenu =
  (dishes: ReturnType<typeof dish>[], more: ReturnType<World> = {}): World =>
  () => ({
    mealTimes: [
      { hour: 12, dishes },
      { hour: 18, dishes },
    ],
    ...more,
  });

function assertNearlyAlways(
  expected: string[],
  simulation: Omit<Parameters<typeof simulatedDiary>[0], 'seed'>,
) {
  const results = SEEDS.map((seed) => standingOut(simulatedDiary({ seed, ...simulation }).entries).join());
  assert.ok(results.filter((result) => result === expected.join()).length >= 16, results.join(' | '));
}

test('a dish that is a trigger by itself stands out, and the group in it does not', () => {
  const menu = [
    dish('Latte', 'lactose'),
    dish('Yoghurt', 'lactose'),
    dish('Custard', 'lactose'),
    dish('Rice'),
    dish('Bread', 'fructans'),
    dish('Eggs'),
  ];
  const world = withMenu(menu, { reactionTo: ({ mealName }) => (mealName === 'Latte' ? 12 : 0) });
  assertNearlyAlways(['Latte'], { days: 42, world });
});

test('a group or dish that rides along with a trigger is not blamed', () => {
  const menu = [
    dish('Pizza', 'fructans', 'lactose'),
    dish('Lasagne', 'fructans', 'lactose'),
    dish('Bread', 'fructans'),
    dish('Yoghurt', 'lactose'),
    dish('Rice'),
    dish('Eggs'),
  ];
  assertNearlyAlways(['fructans'], { days: 56, triggers: ['fructans'], world: withMenu(menu) });
});

test('a group in every meal is not blamed for what eating itself does', () => {
  const menu = ['Toast', 'Pasta', 'Wrap', 'Pie'].map((name) => dish(name, 'fructans'));
  assertNearlyAlways([], { days: 42, world: withMenu(menu, { reactionTo: () => 8 }) });
});

test('stress is named when it goes with symptoms, and seldom otherwise', () => {
  const named = (pointsPerStressLevel: number) =>
    SEEDS.filter(
      (seed) =>
        findPatterns(simulatedDiary({ seed, days: 42, world: () => ({ pointsPerStressLevel }) }).entries)
          .stressGoesWithSymptoms,
    ).length;
  assert.ok(named(1.5) >= 18);
  assert.ok(named(0) <= 2);
});

test('a diary of bad moments only says so', () => {
  const lacking = (world: World) =>
    findPatterns(simulatedDiary({ seed: 2, days: 42, world }).entries).tooFewGoodMoments;
  assert.equal(lacking(WORLDS['only bad moments']), true);
  assert.equal(lacking(WORLDS.ordinary), false);
});

test('on simulated people false alarms are rare, and most triggers are found', () => {
  const { falseAlarms, found, right } = calibrate(WORLDS.ordinary, 28, 200, 1);
  assert.ok(falseAlarms <= 0.05 && found >= 0.5 && right >= 0.85, `${falseAlarms} ${found} ${right}`);
  for (const name of ['mostly zeros', 'leftovers and spells'] as const) {
    assert.ok(calibrate(WORLDS[name], 14, 200, 1).falseAlarms <= 0.05, name);
  }
});
