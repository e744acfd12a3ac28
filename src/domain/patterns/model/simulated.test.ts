import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aNote } from '../../../testing/builders';
import { calibrate } from '../../../testing/calibratePatterns';
import {
  FIRST_SIMULATED_DAY,
  simulatedDiary,
  type Simulation,
  type World,
  WORLDS,
} from '../../../testing/simulatedPeople';
import { DAY } from '../../diary/days';
import type { DiaryEntry, NoteTag } from '../../diary/entries';
import type { Content } from '../../foods/contents';
import type { DiaryFindings } from '../findings';
import { findPatterns } from '../findPatterns';
import type { MenuItem } from '../simulation/simulateDiary';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const dish = (mealName: string, ...holds: Content[]): MenuItem => ({ mealName, holds });
const withMenu =
  (dishes: MenuItem[], more: ReturnType<World> = {}): World =>
  () => ({
    mealTimes: [
      { hour: 12, dishes },
      { hour: 18, dishes },
    ],
    ...more,
  });
const morningOf = (day: number) => ({ at: (FIRST_SIMULATED_DAY + day + 0.3) * DAY, utcOffsetMinutes: 0 });

const standingOut = ({ patterns }: DiaryFindings) =>
  patterns
    .filter(({ standsOut }) => standsOut)
    .map(({ key }) => key)
    .sort()
    .join();
const factorsOf = ({ factors }: DiaryFindings) =>
  factors.map(({ factor, symptoms }) => `${factor} ${symptoms}`).join();

function assertNearlyAlways(
  read: (findings: DiaryFindings) => string,
  expected: string,
  simulation: Omit<Simulation, 'seed'>,
  more: DiaryEntry[] = [],
) {
  const results = SEEDS.map((seed) =>
    read(findPatterns([...simulatedDiary({ seed, ...simulation }).entries, ...more])),
  );
  assert.ok(results.filter((result) => result === expected).length >= 16, results.join(' | '));
}

test('a dish that is a trigger by itself stands out from a long menu, and the group in it does not', () => {
  const others = Array.from({ length: 8 }, (_, index) => dish(`Dish ${index}`));
  const menu = [...others, dish('Yoghurt', 'lactose'), dish('Custard', 'lactose'), dish('Trifle', 'lactose')];
  const world = withMenu(menu, { reactionTo: ({ mealName }) => (mealName === 'Trifle' ? 14 : 0) });
  assertNearlyAlways(standingOut, 'Trifle', { days: 70, world });
});

test('a group or dish that rides along with a trigger is not blamed', () => {
  const menu = [
    dish('Pizza', 'wheat', 'lactose'),
    dish('Lasagne', 'wheat', 'lactose'),
    dish('Bread', 'wheat'),
    dish('Yoghurt', 'lactose'),
    dish('Rice'),
    dish('Eggs'),
  ];
  assertNearlyAlways(standingOut, 'lactose', { days: 56, triggers: ['lactose'], world: withMenu(menu) });
});

test('someone who reacts to all fructans is told of both foods', () => {
  const world = withMenu([dish('Soup', 'onion-garlic'), dish('Bread', 'wheat'), dish('Rice'), dish('Eggs')]);
  assertNearlyAlways(standingOut, 'fructans,onion-garlic,wheat', {
    days: 42,
    triggers: ['onion-garlic', 'wheat'],
    world,
  });
});

test('four triggers are all found', () => {
  const triggers: Content[] = ['GOS', 'coffee', 'lactose', 'spicy'];
  const menu = [...triggers, 'fatty', 'fructose'].map((content) =>
    dish(`Dish ${content.length}${content[1]}`, content as Content),
  );
  assertNearlyAlways(standingOut, triggers.join(), {
    days: 70,
    triggers,
    world: withMenu([...menu, dish('Rice'), dish('Eggs')]),
  });
});

test('onion that only some of the likely dishes hold is found, and those dishes and what rides along are spared', () => {
  const withOnion = [
    dish('Tuna salad', 'onion-garlic'),
    dish('Mushroom omelette', 'onion-garlic', 'mannitol'),
    dish('Chicken and rice', 'onion-garlic'),
    dish('Potato salad', 'onion-garlic'),
    dish('Tomato soup', 'onion-garlic'),
  ];
  const without = ['Boerenkool', 'Meatballs', 'Burger', 'Eggs', 'Rice cakes', 'Banana'].map((name) =>
    dish(name),
  );
  const world = withMenu([...withOnion, ...without], { chanceToAnswer: 0 });
  assertNearlyAlways(standingOut, 'fructans,onion-garlic', { days: 70, triggers: ['onion-garlic'], world });
});

test('a food in every meal is not blamed for what eating itself does', () => {
  const menu = ['Toast', 'Pasta', 'Wrap', 'Pie'].map((name) => dish(name, 'wheat'));
  assertNearlyAlways(standingOut, '', {
    days: 42,
    world: withMenu(menu, { reactionTo: () => 2, noise: 1, spells: { size: 0.5, days: 2 } }),
  });
});

test('stress and poor sleep are named when they go with symptoms, and seldom otherwise', () => {
  const world =
    (pointsPerStressLevel: number, points: number): World =>
    () => ({ pointsPerStressLevel, poorSleep: { shareOfDays: 0.25, points } });
  assertNearlyAlways(factorsOf, 'stress more', { days: 42, world: world(1.5, 0) });
  assertNearlyAlways(factorsOf, 'poor-sleep more', { days: 56, world: world(0, 6) });
  assertNearlyAlways(factorsOf, '', { days: 42, world: world(0, 0) });
});

test('comfort food on bad days is not blamed when those days are tagged', () => {
  const badDays = [2, 3, 10, 16, 17, 23, 29, 30, 36, 39];
  const world = withMenu([dish('Rice'), dish('Eggs')], {
    eats: (plates, day) =>
      plates.map((plate) => (badDays.includes(day) ? { ...plate, ...dish('Chips', 'fatty') } : plate)),
    rhythm: (day) => (badDays.includes(day) ? 7 : 0),
    checkInHours: () => [16, 22],
    pointsPerStressLevel: 0,
  });
  const tagged = (tag: NoteTag) => badDays.map((day) => aNote({ ...morningOf(day), tags: [tag] }));
  const both = (findings: DiaryFindings) => standingOut(findings) + factorsOf(findings);
  assertNearlyAlways(both, 'period more', { days: 42, world }, tagged('period'));
});

test('a change of diet is named with the fall that follows it, also when it is noted for days on end', () => {
  const world: World = () => ({
    rhythm: (day) => (day < 20 ? 10 : 0),
    pointsPerStressLevel: 0,
    spells: { size: 1, days: 1 },
  });
  const notes = [20, 21, 22, 23, 24].map((day) => aNote({ ...morningOf(day), tags: ['diet-change'] }));
  assertNearlyAlways(factorsOf, 'diet-change fewer', { days: 42, world }, notes);
});

test('for people who rate only when it hurts, false alarms are rare and many triggers are found', () => {
  const { falseAlarms, found, right } = calibrate(WORLDS['kept only when it hurts'], 28, 80, 1);
  assert.ok(falseAlarms <= 0.05 && found >= 0.3 && right >= 0.75, `${falseAlarms} ${found} ${right}`);
});

test('on simulated people false alarms are rare, and most triggers are found', () => {
  const { falseAlarms, found, right } = calibrate(WORLDS.ordinary, 28, 80, 1);
  assert.ok(falseAlarms <= 0.05 && found >= 0.5 && right >= 0.85, `${falseAlarms} ${found} ${right}`);
});
