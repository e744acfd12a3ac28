import assert from 'node:assert/strict';
import { test } from 'node:test';
import { printedDigits } from './barcode';
import { BarcodeReader, type InHand } from './BarcodeReader';

const VIEW = { width: 350, height: 580 };
const SOUP = '9520001000027';
const RICE = '9520001000010';
const UPC = '036000291452';

/** A report at a time, of a code this far below the middle of the view. */
type Report = [at: number, data: string, down?: number];

const steady = (data: string, from: number, to: number, every: number, down = 0): Report[] =>
  Array.from({ length: Math.floor((to - from) / every) + 1 }, (_, n) => [from + n * every, data, down]);

function play(reports: Report[], reader = new BarcodeReader(), inHand?: InHand) {
  const readings = [...reports]
    .sort(([a], [b]) => a - b)
    // iOS gives a one-dimensional code next to no height.
    .map(([at, data, down = 0]) =>
      reader.see({ data, bounds: { x: 95, y: 290 + down, width: 160, height: 1 } }, VIEW, at, inHand),
    );
  return {
    accepted: readings.flatMap((each) =>
      each?.outcome === 'accepted' ? [printedDigits(each.barcode.key)] : [],
    ),
    last: readings.at(-1)?.outcome,
  };
}

test('ten seconds in view give one scan, at the rate of each platform', () => {
  for (const every of [16, 33, 100, 600]) {
    assert.deepEqual(play(steady(SOUP, 0, 10_000, every)), { accepted: [SOUP], last: 'held' });
    assert.deepEqual(play(steady(SOUP, 0, every, every)).accepted, [SOUP]);
  }
});

test('the 12 and 13 digit spellings of a UPC-A agree with each other', () => {
  assert.deepEqual(play([...steady(UPC, 0, 2000, 2000), ...steady(`0${UPC}`, 33, 1000, 66)]).accepted, [UPC]);
});

test('one picture is not enough, even when iOS reports it twice', () => {
  assert.deepEqual(play(steady(SOUP, 0, 1, 1)).accepted, []);
});

test('glimpses that are seconds apart do not agree', () => {
  assert.deepEqual(play(steady(SOUP, 0, 10_000, 2000)).accepted, []);
});

test('misreads are ignored, whether or not their check digit holds', () => {
  assert.deepEqual(
    play([...steady('9520001000028', 0, 1000, 33), ...steady('null', 0, 99, 33)]).accepted,
    [],
  );
  assert.deepEqual(play([[0, RICE, 0], ...steady(SOUP, 33, 2000, 33, 3), [1000, RICE, 0]]).accepted, [SOUP]);
});

test('iOS reports every code in a picture, and the best aimed one wins in either order', () => {
  for (const every of [33, 600])
    for (const down of [70, 220]) {
      const [aimed, beside] = [steady(SOUP, 0, 3000, every), steady(RICE, 0, 3000, every, down)];
      assert.deepEqual(play([...aimed, ...beside]).accepted, [SOUP]);
      assert.deepEqual(play([...beside, ...aimed]).accepted, [SOUP]);
    }
});

test('Android reports one code a picture, and the neighbour never wins by being reported more', () => {
  assert.deepEqual(play([...steady(RICE, 0, 5000, 50, 220), ...steady(SOUP, 4025, 5000, 400)]).accepted, [
    SOUP,
  ]);
  assert.deepEqual(play([...steady(RICE, 50, 3000, 50, 70), ...steady(SOUP, 0, 3000, 225)]).accepted, [SOUP]);
});

test('a code outside the frame waits until it is moved in', () => {
  const outside = steady(SOUP, 0, 5000, 33, -200);
  assert.deepEqual(play(outside), { accepted: [], last: 'outsideFrame' });
  assert.deepEqual(play([...outside, ...steady(SOUP, 5033, 5100, 33)]).accepted, [SOUP]);
});

test('a code without a known place counts as in the frame', () => {
  const reader = new BarcodeReader();
  reader.see({ data: SOUP }, VIEW, 0);
  const nowhere = { x: 0, y: 0, width: 0, height: 0 };
  assert.equal(reader.see({ data: SOUP, bounds: nowhere }, VIEW, 33)?.outcome, 'accepted');
});

test('a product is scanned again after it has left the view, but not after a wobble', () => {
  const first = steady(SOUP, 0, 1000, 33);
  assert.deepEqual(play([...first, ...steady(SOUP, 3000, 4000, 33)]).accepted, [SOUP]);
  assert.deepEqual(play([...first, ...steady(SOUP, 5000, 6000, 33)]).accepted, [SOUP, SOUP]);
});

test('after a minute on the result, the same product is held and the next one is read at once', () => {
  const reader = new BarcodeReader();
  play(steady(SOUP, 0, 33, 33), reader);
  reader.resume(60_000);
  assert.deepEqual(play(steady(SOUP, 61_500, 70_000, 33), reader), { accepted: [], last: 'held' });
  assert.deepEqual(play(steady(RICE, 70_100, 70_133, 33), reader).accepted, [RICE]);
});

test('the next day, the same product is a new scan', () => {
  const reader = new BarcodeReader();
  play(steady(SOUP, 0, 33, 33), reader);
  reader.resume(86_400_000);
  assert.deepEqual(play(steady(SOUP, 86_400_500, 86_400_533, 33), reader).accepted, [SOUP]);
});

test("a pack's EAN and its GS1 link are one scan, and an advertising QR code is no rival", () => {
  const reader = new BarcodeReader();
  const at = (y: number) => ({ x: 140, y, width: 70, height: 70 });
  const picture = [
    { data: 'https://brand.example/win', symbology: 'square', bounds: at(255) },
    { data: `https://id.gs1.org/01/0${SOUP}/10/A1`, symbology: 'square', bounds: at(200) },
    { data: SOUP, bounds: at(300) },
  ] as const;
  const readings = [0, 33, 66, 99].flatMap((time) => picture.map((code) => reader.see(code, VIEW, time)));
  assert.deepEqual(
    readings.filter((each) => each?.outcome === 'accepted').map((each) => each?.barcode.key),
    [`0${SOUP}`],
  );
});

/** What expo-camera's Android view reports for bars along the frame, this far from the middle of the screen. */
function onAndroid(across: number, down: number, turn: -1 | 0 | 1) {
  const zoom = (width: number, height: number) => Math.max(VIEW.width / width, VIEW.height / height);
  const scale = turn === 0 ? 1 : zoom(640, 480) / zoom(480, 640);
  const [x, y, width, height] = turn === 0 ? [across, down, 90, 50] : [-turn * down, turn * across, 50, 90];
  const bounds = {
    x: VIEW.width / 2 + (x - width / 2) * scale,
    y: VIEW.height / 2 + (y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
  };
  const reader = new BarcodeReader();
  return [0, 33].map((at) => reader.see({ data: SOUP, bounds, mayBeTurned: true }, VIEW, at))[1]?.outcome;
}

test("on Android, held sideways, a code near the frame's ends is in it, and a neighbour is not", () => {
  for (const turn of [-1, 0, 1] as const) {
    for (const across of [-135, -100, 0, 100, 135]) assert.equal(onAndroid(across, 30, turn), 'accepted');
    for (const down of [-200, -140, 140, 200]) assert.equal(onAndroid(0, down, turn), 'outsideFrame');
  }
});

const [STICKER, DELI] = ['2112345002507', '2012345000001'];
const soupInHand = (awaitsList: boolean): InHand => ({ key: `0${SOUP}`, awaitsList });

test("a shop's code takes over neither a product that awaits its list, nor that product's verdict", () => {
  const reader = new BarcodeReader();
  const ignored = { accepted: [], last: 'sticker' };
  assert.deepEqual(play(steady(STICKER, 0, 5000, 33), reader, soupInHand(true)), ignored);
  assert.deepEqual(play(steady(STICKER, 20_000, 21_000, 33), reader, soupInHand(false)), ignored);
  assert.deepEqual(play(steady(DELI, 22_000, 23_000, 33), reader, soupInHand(false)).accepted, [DELI]);
});

test("a shop's code is read at once when the product before it is skipped", () => {
  const reader = new BarcodeReader();
  play(steady(STICKER, 0, 1000, 33), reader, soupInHand(true));
  assert.deepEqual(play(steady(STICKER, 1033, 1100, 33), reader).accepted, [STICKER]);
});

test('another code takes over only once the product in hand has left the frame', () => {
  const reader = new BarcodeReader();
  const both = [...steady(SOUP, 0, 2000, 33, 70), ...steady(RICE, 1, 2000, 33)];
  assert.deepEqual(play(both, reader, soupInHand(true)).accepted, []);
  assert.deepEqual(play(steady(RICE, 2033, 2500, 33), reader, soupInHand(true)).accepted, [RICE]);
});
