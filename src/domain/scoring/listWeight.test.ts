import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { readLabel } from '../labels/readLabel';
import { assess } from './assess';
import { VERDICTS, type Verdict } from './assessment';
import { listWeightOf, weightsThatMayGive } from './listWeight';
import { levelsOf, TOLERANCE_LEVELS, type ToleranceLevels } from './tolerances';

function mayGet(text: string, levels: ToleranceLevels): Verdict[] {
  const weight = listWeightOf(readLabel(text));
  return VERDICTS.filter((verdict) => {
    const { from, below } = weightsThatMayGive(verdict, levels);
    return weight === null || (weight >= from && weight < below);
  });
}

const INGREDIENTS = [
  'rice',
  'garlic',
  'wheat',
  'milk',
  'apple 1%',
  'cream',
  'stock',
  'spices',
  'blorf',
  'lentils',
];
const level = fc.constantFrom(...TOLERANCE_LEVELS);
const anyLevels = fc
  .tuple(
    fc.array(fc.record({ group: fc.constantFrom(...FODMAP_GROUPS), level }), { maxLength: 12 }),
    fc.array(fc.record({ foodId: fc.constantFrom('garlic', 'wheat', 'onion'), level }), { maxLength: 2 }),
  )
  .map(([groups, foods]) => levelsOf(groups, foods));

test('a weight never rules out the verdict that a text gets', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(INGREDIENTS, { maxLength: 5 }), anyLevels, (ingredients, levels) => {
      const text = ingredients.join(', ');
      assert.ok(mayGet(text, levels).includes(assess(readLabel(text), levels).verdict));
    }),
    { seed: 9, numRuns: 500 },
  );
});

test('with one level for everything, a weight rules out every other verdict', () => {
  const texts = ['rice, salt', 'rice, wheat', 'rice, garlic'];
  assert.deepEqual(
    texts.map((text) => mayGet(text, levelsOf([]))),
    [['suitable'], ['caution'], ['unsuitable']],
  );
});
