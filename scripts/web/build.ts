import { mkdirSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeManifest, writeServiceWorker } from './installable';
import { LOCAL_BACKEND_URL, runExpo } from './runExpo';

/** The database's worker looks for its WebAssembly relative to its own script. */
function moveWasmToWorker(folder: string): void {
  const [from, to] = [join(folder, 'assets'), join(folder, '_expo/static/js/web/assets')];
  mkdirSync(to);
  for (const file of readdirSync(from).filter((name) => name.endsWith('.wasm')))
    renameSync(join(from, file), join(to, file));
}

// The build for tests differs only in its backend address, which the tests reroute.
const isForTests = process.argv.includes('--for-tests');
const folder = isForTests ? 'dist/web-tests' : 'dist/web';

runExpo(`export --platform web --output-dir ${folder}`, {
  // With relative addresses, one build works under any path.
  WEB_BASE_URL: '.',
  ...(isForTests && { EXPO_PUBLIC_BACKEND_URL: LOCAL_BACKEND_URL }),
});
moveWasmToWorker(folder);
// GitHub Pages would otherwise leave out `_expo`.
writeFileSync(join(folder, '.nojekyll'), '');
void writeManifest(folder).then(() => writeServiceWorker(folder));
