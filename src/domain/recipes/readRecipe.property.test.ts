import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { CATALOGUE } from '../foods/catalogue';
import { assess } from '../scoring/assess';
import { TOLERANCE_LEVELS, type ToleranceLevels } from '../scoring/tolerances';
import { readList } from './readList';

const SETTINGS = { seed: 25, numRuns: 300 };

const weighable = CATALOGUE.filter(({ lowPortion }) => lowPortion);
/** Foods of one group around their low portions, where they stack, and some that are not weighed. */
const recipes = fc.constantFrom(...FODMAP_GROUPS).chain((group) =>
  fc.record({
    lines: fc.array(
      fc.record({
        food: fc
          .oneof(
            {
              weight: 3,
              arbitrary: fc.constantFrom(
                ...weighable.filter(({ lowPortion }) => lowPortion!.groups.includes(group)),
              ),
            },
            fc.constantFrom(...weighable),
          )
          .map(({ name, lowPortion }) => ({ name: name.en, low: lowPortion!.grams })),
        tenths: fc.integer({ min: 1, max: 40 }),
      }),
      { minLength: 1, maxLength: 4 },
    ),
    others: fc.subarray(['spices', 'stock', 'breadcrumbs', 'cream'], { maxLength: 1 }),
  }),
);
const tolerances = fc
  .record(Object.fromEntries(FODMAP_GROUPS.map((group) => [group, fc.constantFrom(...TOLERANCE_LEVELS)])))
  .map((groups) => ({ ...groups, foods: {} }) as ToleranceLevels);

type Recipe = typeof recipes extends fc.Arbitrary<infer Each> ? Each : never;

const textOf = ({ lines, others }: Recipe) =>
  [
    '200 g rice',
    ...lines.map(({ food, tenths }) => `${(food.low * tenths) / 10} g ${food.name}`),
    ...others,
  ].join('\n');
const scoreOf = (recipe: Recipe, servings: number, levels: ToleranceLevels) =>
  assess(readList(textOf(recipe), { servings }), levels).score;

test('more of a food never lowers the score', () => {
  fc.assert(
    fc.property(recipes, tolerances, fc.integer({ min: 1, max: 20 }), (recipe, levels, extra) => {
      const lines = recipe.lines.map((line, at) =>
        at === 0 ? { ...line, tenths: line.tenths + extra } : line,
      );
      assert.ok(scoreOf({ ...recipe, lines }, 2, levels) >= scoreOf(recipe, 2, levels));
    }),
    SETTINGS,
  );
});

test('fewer servings never lower the score', () => {
  fc.assert(
    fc.property(recipes, tolerances, fc.integer({ min: 1, max: 5 }), (recipe, levels, servings) => {
      assert.ok(scoreOf(recipe, servings, levels) >= scoreOf(recipe, servings + 1, levels));
    }),
    SETTINGS,
  );
});

const scraps = fc.constantFrom(
  ...'1|½|1/0|0|99999|2-3|1,5|g|cup|el|tin|x|or|of|no|(|)|,|:|-|.|\n|\n|\n\n|\t|Serves 4|Method|Ingredients|milk|rice|leek|green part|low FODMAP|infused|oil|knof|é|e\u0301|🧅|%'.split(
    '|',
  ),
);

test('any text gives finite grams, and marks that are in order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof({ weight: 9, arbitrary: scraps }, fc.string({ unit: 'binary', maxLength: 3 })), {
        maxLength: 40,
        size: 'max',
      }),
      (parts) => {
        const { text, foods, marks } = readList(`200 g rice\n2 eggs\n1 cup ${parts.join(' ')}`);
        for (const { serving } of foods)
          assert.ok(!serving || (serving.grams > 0 && serving.grams < Infinity));
        marks.forEach(({ start, end }, at) =>
          assert.ok((marks[at - 1]?.end ?? 0) <= start && start < end && end <= text.length),
        );
      },
    ),
    SETTINGS,
  );
});

test('a line of onion or garlic is never green, whatever follows it', () => {
  const levels = {
    ...Object.fromEntries(FODMAP_GROUPS.map((group) => [group, 'limited'])),
    foods: {},
  } as ToleranceLevels;
  fc.assert(
    fc.property(
      fc.constantFrom('1 onion', 'pinch of garlic powder', '½ teentje knoflook', 'ui'),
      fc.array(scraps),
      (line, rest) => {
        const reading = readList(`200 g rice\n2 eggs\n${line}\n2 ${rest.join(' ')}`, { servings: 99 });
        assert.notEqual(assess(reading, levels).verdict, 'suitable');
      },
    ),
    SETTINGS,
  );
});
