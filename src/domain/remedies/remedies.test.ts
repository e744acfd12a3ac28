import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aRemedy } from '../../testing/builders';
import { onDay } from '../../testing/foodTests';
import type { DiaryEntry } from '../diary/entries';
import { KNOWN_REMEDIES, namesOfRemedy } from './medicineNames';
import { remediesTaken } from './remediesTaken';
import { remediesIn } from './remedy';
import { suggestRemedies } from './suggestRemedies';

const keysIn = (entry: DiaryEntry) =>
  remediesIn(entry)
    .map(({ key }) => key || 'unnamed')
    .join(', ');
const assertKeys = (entryOf: (text: string) => DiaryEntry, expected: Record<string, string>) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((text) => [text, keysIn(entryOf(text))])),
    expected,
  );
const days = (first: number, count: number, step = 1) =>
  Array.from({ length: count }, (_, index) => first + index * step);
const taken = (name: string, on: number[]) => on.map((day) => aRemedy(name, onDay(day, 8)));

test('every name of a known remedy is that remedy, typed as one or logged as a meal', () => {
  for (const remedy of KNOWN_REMEDIES)
    for (const name of namesOfRemedy(remedy))
      for (const entry of [aRemedy(name), aMeal({ mealName: name })])
        assert.deepEqual(
          remediesIn(entry).map(({ known }) => known),
          [remedy],
          name,
        );
});

test('a dose, a form, a slip or a capital makes no other remedy', () => {
  assertKeys(aRemedy, {
    'IMODIUM 2mg': 'loperamide',
    immodium: 'loperamide',
    '2 zakjes movicolon': 'macrogol',
    pepermuntoliecapsules: 'peppermint oil',
    'Paracetamol, 2 tablets': 'paracetamol',
    'Buscopan + paracetamol': 'hyoscine, paracetamol',
    'Prucalopride 0,5 mg': 'prucalopride',
    '2x prucalopride (1mg)': 'prucalopride',
    'prucalopride tablet': 'prucalopride',
    'Vitamin B12': 'vitamin b12',
    'Hot water bottle': 'hot water bottle',
    'Honey and ginger': 'honey and ginger',
    '1 tablet': 'unnamed',
  });
});

test('a medicine counts wherever it stands in a meal, and a food that sounds like one does not', () => {
  assertKeys((mealName) => aMeal({ mealName }), {
    'Tea with Imodium': 'loperamide',
    'toast imodium': 'loperamide',
    'Yoghurt met psyllium': 'psyllium',
    'Movicol in water': 'macrogol',
    'Coffee, ibuprofen 400 mg': 'ibuprofen',
    'Porridge and magnesium 200mg': 'magnesium',
    'Fluoxetine 20mg': 'fluoxetine',
    'Yoghurt + fluoxetine 20mg': 'fluoxetine',
    'Vitamin water': '',
    Bouillontablet: '',
    'Psyllium bread': '',
    'Probiotic yoghurt': '',
    'Orange juice with vitamin C': '',
    'Pizza, forgot my lactase': '',
    'Pizza zonder Imodium': '',
    'Peppermint tea': '',
  });
});

test('a note with the tag names its remedy only when it says nothing else', () => {
  assertKeys((text) => aNote({ text, tags: ['medication'] }), {
    'Psyllium 5 g': 'psyllium',
    'Ran out of Imodium': 'unnamed',
    'geen movicol': 'unnamed',
    '': 'unnamed',
  });
  assert.equal(keysIn(aNote({ text: 'Psyllium' })), '');
});

test('brands share a row under the latest name, and a bare tag beside them adds nothing', () => {
  const tag = (day: number) => aNote({ ...onDay(day, 9), text: '', tags: ['medication'] });
  const entries = [
    ...taken('Macrogol', [1, 1]),
    aMeal({ ...onDay(2, 8), mealName: 'forlax' }),
    tag(2),
    tag(3),
  ];
  assert.deepEqual(
    remediesTaken(entries).map(({ name, days }) => [name, days]),
    [
      ['Forlax', [1, 2]],
      ['', [3]],
    ],
  );
});

test('a course allows for forgotten days, and neither a stray dose nor a bad week is one', () => {
  const courseOf = (name: string, on: number[]) => remediesTaken(taken(name, on))[0]!.course;
  assert.deepEqual(courseOf('Psyllium', [2, 20, 21, 23, 24, 27, 28]), { first: 20, last: 28 });
  assert.deepEqual(courseOf('Peppermint oil', [2, 8, 14, ...days(20, 10)]), { first: 20, last: 29 });
  assert.deepEqual(courseOf('Psyllium', [...days(1, 10), ...days(16, 10)]), { first: 1, last: 25 });
  assert.equal(courseOf('Psyllium', days(1, 4)), null);
  assert.equal(courseOf('Peppermint oil', days(1, 10, 3)), null);
  assert.equal(courseOf('Imodium', days(1, 7)), null);
  assert.deepEqual(courseOf('Mebeverine', days(1, 21)), { first: 1, last: 21 });
});

test('suggests own remedies first, each remedy once, and a brand when that is what is typed', () => {
  const own = remediesTaken(taken('Movicol', [1]));
  assert.deepEqual(suggestRemedies('', own, 'nl').slice(0, 3), [
    'Movicol',
    'Psylliumvezels',
    'Pepermuntolie',
  ]);
  assert.deepEqual(suggestRemedies(' IMO', own, 'en'), ['Imodium']);
});
