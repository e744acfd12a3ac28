import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { labelDictionary } from '../../src/domain/labels/labelDictionary';
import { mealDictionary } from '../../src/domain/meals/mealDictionary';
import { keysOf } from '../../src/domain/words/term';
import { lexiconSheet } from './lexiconSheet';

const { data: rows, errors } = Papa.parse<Record<string, string>>(lexiconSheet(), {
  header: true,
  skipEmptyLines: true,
});

test('the sheet holds every name of the lexicon, and no cell is a formula', () => {
  assert.deepEqual(errors, []);
  const names = rows.flatMap((row) => [row.English, row.Dutch, row['other names']]);
  const keys = new Set(keysOf(names.join(',')));
  assert.deepEqual(
    [...labelDictionary().terms.keys(), ...mealDictionary().terms.keys()].filter((key) => !keys.has(key)),
    [],
  );
  assert.ok(rows.flatMap(Object.values).every((cell) => !/^[=+\-@]/.test(cell)));
});

test('a trigger shows its weight for each amount', () => {
  const weights = (id: string) => {
    const row = rows.find((each) => each.kind === 'trigger' && each.id === id);
    return [row?.weight, row?.['weight as main'], row?.['weight when small']];
  };
  assert.deepEqual(['honey', 'whey'].map(weights), [
    ['60', '80', '5'],
    ['60', '80', '60'],
  ]);
});

test('free foods and cleared sources have rows of their own', () => {
  const broccoli = rows.find(({ kind, id }) => kind === 'free' && id === 'broccoli');
  assert.deepEqual([broccoli?.['low portion (g)'], broccoli?.['low in']], ['50', 'sorbitol']);
  assert.match(broccoli?.['portion sources'] ?? '', /Yao.*https:/);
  assert.ok(
    rows.some(({ kind, id, note }) => kind === 'cleared' && id === 'soySauce' && note?.includes('wheat')),
  );
});
