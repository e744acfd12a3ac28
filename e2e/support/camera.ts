import { toBuffer } from 'bwip-js/node';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { CHROMIUM_ARGS, executablePath } from './chromium';
import { test as base } from './test';

/** An upright phone camera. At 390 x 844 the app shows its full height and at least 700 pixels of its width. */
const PICTURE = { width: 1080, height: 1440 };

export interface Item {
  image: Buffer;
  /** Pixels below the middle of the picture. */
  down?: number;
}

const SYMBOLS: Record<number, string> = { 8: 'ean8', 12: 'upca', 13: 'ean13' };

export async function barcode(digits: string, down = 0): Promise<Item> {
  const options = { scale: 4, height: 18, includetext: true, padding: 12, backgroundcolor: 'FFFFFF' };
  return { image: await toBuffer({ bcid: SYMBOLS[digits.length] ?? '', text: digits, ...options }), down };
}

/** Printed text, wrapped to fit the list's frame. */
export async function label(text: string, down = 0): Promise<Item> {
  const ink = sharp({ text: { text, font: 'sans 30', width: 620, spacing: 8, rgba: true } });
  return { image: await ink.png().toBuffer(), down };
}

/** The same print, light on a dark panel. */
export async function inverted(item: Promise<Item>): Promise<Item> {
  const paper = sharp((await item).image).flatten({ background: '#dddddd' });
  const panel = await paper
    .extend({ top: 20, bottom: 20, left: 20, right: 20, background: '#dddddd' })
    .toBuffer();
  return { ...(await item), image: await sharp(panel).negate().toBuffer() };
}

export async function turned(item: Promise<Item>, degrees: number): Promise<Item> {
  return {
    ...(await item),
    image: await sharp((await item).image)
      .rotate(degrees)
      .toBuffer(),
  };
}

/** Off-white paper with a camera's grain, and the items on it. */
async function pictureOf(items: readonly Item[]): Promise<Buffer> {
  const layers = items.map(async ({ image, down = 0 }) => {
    const { width, height } = await sharp(image).metadata();
    const [left, top] = [(PICTURE.width - width) / 2, (PICTURE.height - height) / 2 + down];
    return { input: image, left: Math.round(left), top: Math.round(top) };
  });
  const noise = { type: 'gaussian', mean: 215, sigma: 4 } as const;
  return sharp({ create: { ...PICTURE, channels: 3, background: 'white', noise } })
    .composite(await Promise.all(layers))
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Takes effect when the camera next starts, as on coming back to Scan. With nothing, it shows a blank page. */
export type HoldUp = (...items: (Item | Promise<Item>)[]) => Promise<void>;

/** Chromium plays a file as its camera, and answers the permission prompt with yes, or else no. */
export const test = base.extend<{ holdUp: HoldUp }, { cameraFile: string; allowCamera: boolean }>({
  allowCamera: [true, { scope: 'worker', option: true }],
  cameraFile: [
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      await use(join(folder, 'camera.mjpeg'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraFile, allowCamera }, use) =>
      use({
        executablePath,
        args: [
          ...CHROMIUM_ARGS,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
          `--use-fake-ui-for-media-stream${allowCamera ? '' : '=deny'}`,
        ],
      }),
    { scope: 'worker' },
  ],
  holdUp: [
    async ({ cameraFile }, use) => {
      const holdUp: HoldUp = async (...items) => {
        // A running camera keeps its own file.
        await writeFile(`${cameraFile}.next`, await pictureOf(await Promise.all(items)));
        await rename(`${cameraFile}.next`, cameraFile);
      };
      await holdUp();
      await use(holdUp);
    },
    { auto: true },
  ],
});
