import assert from 'node:assert/strict';
import { test } from 'node:test';
import { darkOnWhite, liesSideways } from './ink';

const SIDE = 480;
const pictureOf = (greyAt: (x: number, y: number) => number) => ({
  width: SIDE,
  height: SIDE,
  values: new Uint8Array(SIDE * SIDE).map((_, at) => greyAt(at % SIDE, Math.floor(at / SIDE))),
});

/** Lines of upright strokes, with a margin. */
const isPrint = (x: number, y: number) => x > 40 && x < 440 && x % 7 < 2 && y % 40 >= 14 && y % 40 < 28;

test('light print on a dark panel and dark print beside it both come out dark on white', () => {
  const [ground, ink] = [(y: number) => (y < 240 ? 215 : 50), (y: number) => (y < 240 ? 40 : 230)];
  const { values } = darkOnWhite(pictureOf((x, y) => (isPrint(x, y) ? ink(y) : ground(y) + ((x * y) % 9))));
  const wrong = values.filter((grey, at) =>
    isPrint(at % SIDE, Math.floor(at / SIDE)) ? grey > 80 : grey < 230,
  );
  assert.equal(wrong.length, 0);
});

test('a picture that is all grain is left as it is', () => {
  const grain = pictureOf((x, y) => ((x + y) % 2) * 200);
  assert.equal(darkOnWhite(grain), grain);
});

test('lines that run up and down are told from level ones', () => {
  assert.equal(liesSideways(pictureOf((x, y) => (isPrint(x + 3 * y, y) ? 0 : 255))), false);
  assert.equal(liesSideways(pictureOf((x, y) => (isPrint(y + 3 * x, x) ? 0 : 255))), true);
});
