import assert from 'node:assert/strict';
import { test } from 'node:test';
import { textOfPhoto } from './photoText';

const ROWS = [
  'Rice crackers',
  'Ingredients: rice, sunflower oil,',
  'sugar, salt.',
  'Store in a cool, dry place.',
  'Zutaten: Reis, Sonnenblumenöl, Zucker, Salz.',
];

test("only the list's own rows make it run to the edge", () => {
  const withEdgeAt = (at: number) => textOfPhoto(ROWS.map((text, row) => ({ text, isAtEdge: row === at })));
  assert.deepEqual(
    ROWS.map((_, at) => withEdgeAt(at).runsToEdge),
    [false, true, true, false, false],
  );
  assert.equal(withEdgeAt(0).text, ROWS.join('\n'));
});
