import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { FoundFood } from '../labels/labelReading';
import { readLabel } from '../labels/readLabel';
import { assessLooseFood, readLooseFood } from '../looseFood/readLooseFood';
import { readMealName } from '../meals/readMealName';
import { levelsOf } from '../scoring/tolerances';
import { CATALOGUE, namesOf, type Food } from './catalogue';
import { FODMAP_CONTENTS, LIKELY, type Content } from './contents';
import { contentOf } from './holdings';

const allNames = (food: Food) => [...new Set([...namesOf(food, 'en'), ...namesOf(food, 'nl')])];

function shownBy(foods: readonly FoundFood[], content: Content) {
  const holding = foods.filter(({ foodId, groups }) =>
    groups.some((group) => contentOf(foodId, group) === content),
  );
  return holding.length === 0 ? 'lacks' : holding.some(({ doubt }) => doubt === null) ? 'certain' : 'may';
}

/** What a label, Scan's search and the diary say of a name. */
function placesOf(name: string) {
  const label = readLabel(`Ingredients: chicken, ${name}, water`).foods;
  const loose = assessLooseFood(readLooseFood(name), levelsOf([])).matches;
  const { chances } = readMealName(name);
  return (content: Content) => ({
    label: shownBy(label, content),
    loose: shownBy(loose, content),
    diary: chances[content] === 0 ? 'lacks' : chances[content] === 1 ? 'certain' : 'may',
  });
}

test('no name holds a content for certain in one place and lacks it in another', () => {
  const clashes = CATALOGUE.flatMap(allNames).flatMap((name) => {
    const places = placesOf(name);
    return FODMAP_CONTENTS.flatMap((content) => {
      const said = Object.values(places(content));
      return said.includes('certain') && said.includes('lacks')
        ? `${name}, ${content}: ${said.join(' ')}`
        : [];
    });
  });
  assert.deepEqual(clashes, []);
});

/** A label means a cut, a taste or a pepper by these, and a diary a dish. */
const OTHERWISE_ON_A_LABEL = ['tenders', 'wedges', 'ribs', 'wings', 'zoetzuur', 'chili', 'chilli'];

test('a savoury dish that usually holds onion or garlic never passes on a label unremarked', () => {
  const dishes = CATALOGUE.filter(
    ({ taste, holds }) => taste === 'savoury' && (holds['onion-garlic'] ?? 0) >= 100 * LIKELY,
  );
  const passes = (name: string) => {
    const { foods, gaps } = readLabel(`Ingredients: chicken, ${name}, water`);
    return shownBy(foods, 'onion-garlic') === 'lacks' && gaps.length === 0;
  };
  assert.deepEqual(
    dishes.flatMap(allNames).filter((name) => !OTHERWISE_ON_A_LABEL.includes(name) && passes(name)),
    [],
  );
});
