import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inReadingOrder } from './readingOrder';

/** A line at a column and row of a page with letters of 10 x 20 pixels. */
type Printed = [text: string, column: number, row: number];

const PHOTO = { width: 1000, height: 1000 };

/** The page starts in the middle of the photo. */
function rowsOf(blocks: Printed[][], degrees = 0) {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const at = (x: number, y: number) => ({ x: 500 + x * cos - y * sin, y: 500 + x * sin + y * cos });
  const lineOf = ([text, column, row]: Printed) => {
    const [left, right, top] = [column * 10, (column + text.length) * 10, row * 22];
    return {
      text,
      corners: [at(left, top), at(right, top), at(right, top + 20), at(left, top + 20)],
      wordCentres: [...text.matchAll(/\S+/g)].map((word) =>
        at(left + word.index * 10 + word[0].length * 5, top + 10),
      ),
    };
  };
  return inReadingOrder(
    blocks.map((block) => block.map(lineOf)),
    PHOTO,
  );
}

const read = (blocks: Printed[][], degrees = 0) =>
  rowsOf(blocks, degrees)
    .map(({ text }) => text)
    .join('\n');

const HEADING: Printed[] = [['Tomato soup with basil and more to say', 0, 0]];
const LIST: Printed[] = [
  ['Ingredients: coconut', 0, 2],
  ['milk, water, gar-', 0, 3],
  ['lic, salt.', 0, 4],
];
const STORAGE: Printed[] = [['Keep cool.', 0, 6]];
const TABLE: Printed[] = [
  ['Per 100 g', 26, 1.8],
  ['Fat 2 g', 26, 4],
  ['Salt 1 g', 26, 6],
];

test('blocks come out top to bottom and column by column, however the photo is turned', () => {
  const expected = [HEADING, LIST, STORAGE, TABLE].flatMap((block) => block.map(([text]) => text)).join('\n');
  for (const degrees of [0, 7, -12, 90, 180, 270])
    assert.equal(read([TABLE, STORAGE, [...LIST].reverse(), HEADING], degrees), expected, `${degrees}°`);
});

test('a row that bold print broke into blocks is joined again', () => {
  const left: Printed[] = [
    ['water, sugar,', 0, 0],
    ['rice, salt', 0, 1],
  ];
  assert.equal(
    read([[['flour, oil,', 20, 0.1]], left, [['WHEAT', 14, -0.1]]]),
    'water, sugar, WHEAT flour, oil,\nrice, salt',
  );
});

test('lines without a place keep their order, and no lines give no text', () => {
  const lines = ['onion,', 'leek'].map((text) => ({ text, corners: [], wordCentres: [] }));
  assert.deepEqual(
    inReadingOrder([lines], PHOTO).map(({ text }) => text),
    ['onion,', 'leek'],
  );
  assert.deepEqual(inReadingOrder([[]], PHOTO), []);
});

test('a row is at the edge when no other letter or line would fit beyond it, however the photo is turned', () => {
  const places: [column: number, row: number, isAtEdge: boolean][] = [
    [37, 0, false],
    [39, 0, true],
    [-49, 0, true],
    [0, 20, false],
    [0, 21, true],
    [0, -22, true],
  ];
  for (const degrees of [0, 90, 180, 270])
    for (const [column, row, isAtEdge] of places)
      assert.deepEqual(rowsOf([[['rice, salt', column, row]]], degrees), [{ text: 'rice, salt', isAtEdge }]);
});
