import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { FODMAP_GROUPS, type FodmapGroup } from '../fodmapGroups';
import { foodById } from '../lexicon/foods';
import { CHIP_FOOD_IDS, corrected, UNKNOWN_CONTENTS, type Correction } from './mealContents';

const food = (foodId: string, present = true): Correction => ({ kind: 'food', foodId, present });
const group = (name: FodmapGroup, present = true): Correction => ({ kind: 'group', group: name, present });
const none = (present = true): Correction => ({ kind: 'none', present });
const after = (...taps: Correction[]) => corrected(UNKNOWN_CONTENTS, taps);

test('every chip is a certain food of the lexicon', () => {
  for (const id of CHIP_FOOD_IDS) assert.match(foodById(id)?.class ?? 'missing', /potent|amount/, id);
});

test('a group stays for as long as one of its foods does', () => {
  assert.deepEqual(after(food('onion'), food('garlic'), food('onion', false)), {
    groups: ['fructans'],
    doubtfulGroups: [],
    foodIds: ['garlic'],
  });
});

test('taking the last food away leaves the meal unknown; only "no groups" says that it holds none', () => {
  assert.equal(after(food('onion'), food('onion', false)).groups, null);
  assert.deepEqual(after(food('onion'), none()), { groups: [], doubtfulGroups: [], foodIds: [] });
  assert.equal(after(none(), none(false)).groups, null);
});

test('taking a group away takes its foods, unless they hold another group too', () => {
  assert.deepEqual(after(food('milk'), food('apple'), group('lactose', false), group('sorbitol', false)), {
    groups: ['fructose'],
    doubtfulGroups: [],
    foodIds: ['apple'],
  });
});

test('a group is doubtful while only doubtful foods hold it', () => {
  assert.deepEqual(after(food('cream')).doubtfulGroups, ['lactose']);
  assert.deepEqual(after(food('cream'), food('milk')).doubtfulGroups, []);
  assert.deepEqual(after(food('cream'), food('milk'), food('milk', false)).doubtfulGroups, ['lactose']);
  assert.deepEqual(after(food('cream'), group('lactose')).doubtfulGroups, []);
});

test('after any taps, the last one shows and the contents agree with themselves', () => {
  const tap = fc.oneof(
    fc.tuple(fc.constantFrom(...CHIP_FOOD_IDS, 'cream'), fc.boolean()).map(([id, on]) => food(id, on)),
    fc.tuple(fc.constantFrom(...FODMAP_GROUPS), fc.boolean()).map(([name, on]) => group(name, on)),
    fc.boolean().map(none),
  );
  const holds = fc.property(fc.array(tap), tap, (taps, last) => {
    const { groups, doubtfulGroups, foodIds } = after(...taps, last);
    if (last.kind === 'food') assert.equal(foodIds.includes(last.foodId), last.present);
    if (last.kind === 'group') assert.equal(groups?.includes(last.group) ?? false, last.present);
    if (last.kind === 'none') assert.equal(groups?.length === 0, last.present);
    assert.ok(doubtfulGroups.every((name) => groups?.includes(name)));
    assert.ok(foodIds.every((id) => foodById(id)?.groups.some((name) => groups?.includes(name))));
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});
