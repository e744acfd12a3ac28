import { toBuffer } from 'bwip-js/node';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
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

export async function symbol(bcid: string, text: string, down = 0): Promise<Item> {
  const size = /^(ean|upc)/.test(bcid) ? { height: 18, includetext: true } : {};
  return {
    image: await toBuffer({ bcid, text, scale: 4, padding: 12, backgroundcolor: 'FFFFFF', ...size }),
    down,
  };
}

export const barcode = (digits: string, down = 0): Promise<Item> =>
  symbol(SYMBOLS[digits.length] ?? '', digits, down);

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

/** A film of one grey picture: off-white paper with a camera's grain, and the items on it. */
async function filmOf(items: readonly Item[]): Promise<Buffer> {
  const layers = items.map(async ({ image, down = 0 }) => {
    const { width, height } = await sharp(image).metadata();
    const [left, top] = [(PICTURE.width - width) / 2, (PICTURE.height - height) / 2 + down];
    return { input: image, left: Math.round(left), top: Math.round(top) };
  });
  const noise = { type: 'gaussian', mean: 215, sigma: 4 } as const;
  const greys = await sharp({ create: { ...PICTURE, channels: 3, background: 'white', noise } })
    .composite(await Promise.all(layers))
    .extractChannel('green')
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${PICTURE.width} H${PICTURE.height} F10:1 Ip A1:1 C420\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), greys, Buffer.alloc(greys.length / 2, 128)]);
}

/** Changes what the camera sees, also while it runs. With nothing, it shows a blank page. */
export type HoldUp = (...items: (Item | Promise<Item>)[]) => Promise<void>;

/** Chromium plays a file as its camera, and answers the permission prompt with yes, or else no. */
export const test = base.extend<{ holdUp: HoldUp }, { cameraFile: string; allowCamera: boolean }>({
  allowCamera: [true, { scope: 'worker', option: true }],
  cameraFile: [
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      await writeFile(join(folder, 'camera.y4m'), '');
      await use(join(folder, 'camera.y4m'));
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
      // In place, since Chromium reads the open file again for each picture.
      const holdUp: HoldUp = async (...items) =>
        writeFile(cameraFile, await filmOf(await Promise.all(items)), { flag: 'r+' });
      await holdUp();
      await use(holdUp);
    },
    { auto: true },
  ],
});
