import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinPhotos } from './joinPhotos';

const LINES = [
  'Ingrediënten: water, tomaten 30%, wortel, prei,',
  'zonnebloemolie, gemodificeerd maïszetmeel, ui,',
  'knoflookpoeder, suiker, zout, kruiden (basilicum,',
  'oregano), voedingszuur (citroenzuur), aroma,',
  'witte peper, laurierblad.',
];
const LIST = LINES.join('\n');
const rows = (from: number, to?: number) => LINES.slice(from, to).join('\n');
const columns = (from: number, to?: number) => LINES.map((line) => line.slice(from, to)).join('\n');

test('photos one below the other, or side by side round a can, give the list once in either order', () => {
  for (const [one, other] of [
    [rows(0, 3), rows(2)],
    [rows(0, 4), rows(1)],
    [columns(0, 31), columns(22)],
    [LIST, rows(1, 3)],
    [LIST, LIST],
  ] as const) {
    assert.equal(joinPhotos(one, other), LIST);
    assert.equal(joinPhotos(other, one), LIST);
  }
});

test("slips at a photo's edge, and a line that one photo lost, cost nothing", () => {
  const left = columns(0, 32).replace(/.$/gm, '|l');
  const right = columns(18).split('\n');
  assert.equal(joinPhotos(left, right.join('\n').replace(/^./gm, 'i')).split('\n')[2], LINES[2]);
  assert.equal(joinPhotos(rows(0, 4), [LINES[1], LINES[3], LINES[4]].join('\n')), LIST);
});

test('a text whose line breaks were edited away is still joined', () => {
  assert.equal(joinPhotos(rows(0, 3).replace(/\n/g, ' '), rows(1)).replace(/\n/g, ' '), LINES.join(' '));
});

test('photos that share only a recurring phrase follow each other, and lose nothing', () => {
  const dough = 'deeg: ei, water,\nplantaardige olie (raap),\ngist, zout, honing,\nroggebloem';
  const filling = 'vulling: appel,\nplantaardige olie (kokos),\nkaneel, rozijnen,\ncitroensap';
  assert.equal(joinPhotos(dough, filling), `${dough}\n${filling}`);
  assert.equal(joinPhotos('rijst, zout, ui', 'ui, prei'), 'rijst, zout, ui\nui, prei');
  assert.equal(joinPhotos('', filling), filling);
});
