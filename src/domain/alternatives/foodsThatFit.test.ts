import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FODMAP_GROUPS } from '../fodmapGroups';
import type { Food } from '../foods/catalogue';
import { LANGUAGES } from '../language';
import { assessLooseFood, readLooseFood } from '../looseFood/readLooseFood';
import { levelsOf, TOLERANCE_LEVELS, type ToleranceLevel, type ToleranceLevels } from '../scoring/tolerances';
import { EVERYDAY_FOOD_IDS } from './everydayFoods';
import { foodsThatFit, foodsToLeave } from './foodsThatFit';

const all = (level: ToleranceLevel) => levelsOf(FODMAP_GROUPS.map((group) => ({ group, level })));

function placeOf(id: string, chosen: Partial<ToleranceLevels>) {
  const levels = { ...all('avoid'), ...chosen };
  const has = (foods: Food[]) => foods.some((food) => food.id === id);
  const fit = (['suitable', 'upToAPortion'] as const).find((each) =>
    foodsThatFit(levels).some((section) => has(section[each])),
  );
  return fit ?? (has(foodsToLeave(levels).loose) ? 'leave' : null);
}

test('someone who tolerates everything gets every everyday food, and leaves nothing', () => {
  const shown = foodsThatFit(all('tolerates')).flatMap(({ suitable }) => suitable.map(({ id }) => id));
  assert.deepEqual(shown.sort(), [...EVERYDAY_FOOD_IDS].sort());
  assert.deepEqual(foodsToLeave(all('tolerates')), { loose: [], inPacks: [] });
});

const PLACES: [string, Partial<ToleranceLevels>, string | null][] = [
  ['carrot', {}, 'suitable'],
  ['carrot', { foods: { carrot: 'avoid' } }, 'leave'],
  ['broccoli', {}, 'upToAPortion'],
  ['broccoli', { sorbitol: 'tolerates' }, 'suitable'],
  ['mushroom', {}, 'leave'],
  ['mushroom', { mannitol: 'limited' }, null],
  ['apple', { fructose: 'tolerates' }, 'leave'],
  ['bread', { foods: { wheat: 'tolerates' } }, 'suitable'],
  ['bread', { foods: { wheat: 'avoid' } }, 'leave'],
];

for (const [id, levels, place] of PLACES)
  test(`${id} with ${JSON.stringify(levels)}: ${place}`, () => assert.equal(placeOf(id, levels), place));

test('the list agrees with the verdict that each of its foods gets on Scan', () => {
  const users = [
    ...TOLERANCE_LEVELS.map(all),
    ...FODMAP_GROUPS.map((group) => ({ ...all('tolerates'), [group]: 'avoid' })),
  ];
  const disagreeing = new Set<string>();
  for (const levels of users)
    for (const language of LANGUAGES) {
      const check = (typed: string, isGreen: boolean) => {
        if ((assessLooseFood(readLooseFood(typed), levels).verdict === 'suitable') !== isGreen)
          disagreeing.add(typed);
      };
      for (const { suitable, upToAPortion } of foodsThatFit(levels)) {
        for (const { name } of suitable) check(name[language], true);
        for (const { name, lowPortion } of upToAPortion)
          check(`${name[language]} (${lowPortion!.grams} g)`, true);
      }
      for (const { name } of foodsToLeave(levels).loose) check(name[language], false);
    }
  assert.deepEqual([...disagreeing], []);
});
