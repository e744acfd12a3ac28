import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';
import app from '../../app.config';
import colors from '../../src/theme/colors.json';

/** A maskable icon needs the margin that Android cuts away. `index.html` names the first for iOS. */
const ICONS = [
  { src: 'icon-192.png', size: 192, purpose: 'any', picture: 'assets/icon.png' },
  { src: 'icon-512.png', size: 512, purpose: 'any', picture: 'assets/icon.png' },
  { src: 'icon-maskable.png', size: 512, purpose: 'maskable', picture: 'assets/mark.png' },
];

export async function writeManifest(folder: string): Promise<void> {
  for (const { src, size, picture } of ICONS)
    await sharp(picture).resize(size).flatten({ background: colors.page }).toFile(join(folder, src));
  const manifest = {
    name: app.name,
    short_name: 'Fodmap',
    start_url: '.',
    display: 'standalone',
    background_color: colors.page,
    theme_color: colors.page,
    icons: ICONS.map(({ src, size, purpose }) => ({ src, sizes: `${size}x${size}`, purpose })),
  };
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify(manifest));
}

/** A host may unpack a `.gz` file on its way, so that it no longer has its hash. */
function integrityOf(file: string): string | undefined {
  if (file.endsWith('.gz')) return undefined;
  return `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;
}

/**
 * The worker keeps a copy of every file. With their hashes it refuses a version that is half uploaded, and a
 * whole one waits until the app has been closed, so that two versions never mix.
 */
export async function writeServiceWorker(folder: string): Promise<void> {
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    swDest: join(folder, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    manifestTransforms: [
      (files) => ({
        manifest: files.map((file) => ({ ...file, integrity: integrityOf(join(folder, file.url)) })),
      }),
    ],
    // A shared link may carry any parameters, and must open the same version.
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
