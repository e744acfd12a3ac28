import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FODMAP_GROUPS } from '../../domain/fodmapGroups';
import { levelsOf } from '../../domain/scoring/tolerances';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { aScan } from '../../testing/builders';
import { wordShoppingList } from './wordShoppingList';

const voice = { t: i18n.getFixedT('en'), ...FORMATS.en };
const tolerant = levelsOf(FODMAP_GROUPS.map((group) => ({ group, level: 'tolerates' })));

test('a starred product that is not simply suitable says so, above what to leave', () => {
  const starred = Object.entries({ Crackers: 'rice', Soup: 'onion', Dip: 'rice, salt, oil, zorbex' }).map(
    ([productName, ingredientsText]) => aScan({ productName, ingredientsText }),
  );
  const levels = { ...tolerant, foods: { onion: 'avoid', garlic: 'avoid' } } as const;
  assert.deepEqual(wordShoppingList('starred', starred, levels, voice).split('\n'), [
    'My products',
    '- Crackers',
    '- Soup (probably not suitable)',
    '- Dip (uncertain)',
    '',
    'Leave on the shelf: onion, garlic.',
    'Leave anything that has onion or garlic on its label.',
  ]);
});

test('the whole list gives portions as estimates, and has no empty parts', () => {
  const text = wordShoppingList('all', [], { ...tolerant, mannitol: 'limited' }, voice);
  assert.match(text, /estimates.*\n\nVegetables\nPotato, .*\nUp to a portion: .*cauliflower 75\sg/);
  assert.doesNotMatch(text, /My products|Leave|: $/m);
});
