import type { Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { DATABASE_NAME } from '../../src/db/database';

/** expo-sqlite keeps each file under a random name, behind a header that holds its real one. */
const HEADER_BYTES = 4096;

/** Opens a page of the site that leaves the database closed, and reads the files that the site stored. */
export async function storedFiles(page: Page): Promise<Buffer[]> {
  await page.goto('/metadata.json');
  const urls = await page.evaluate(async () => {
    const found: string[] = [];
    const folders: any[] = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const handle of folder.values()) {
        if (handle.kind === 'directory') folders.push(handle);
        else {
          const reader = new FileReader();
          reader.readAsDataURL(await handle.getFile());
          await new Promise((resolve) => (reader.onloadend = resolve));
          found.push(String(reader.result));
        }
      }
    }
    return found;
  });
  return urls.map((url) => Buffer.from(url.split(',')[1] ?? '', 'base64'));
}

/** Leaves the app, and gives SQLite's own verdict on the stored database: "ok", or what is broken. */
export async function integrityOf(page: Page): Promise<unknown> {
  const file = (await storedFiles(page)).find((bytes) => bytes.includes(`/${DATABASE_NAME}\0`));
  return new Sqlite(file!.subarray(HEADER_BYTES)).pragma('integrity_check', { simple: true });
}

/** Leaves the site only this many more bytes of storage; null lifts the limit. */
export async function limitStorage(page: Page, spareBytes: number | null): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin });
  const limit = spareBytes === null ? {} : { quotaSize: usage + spareBytes };
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, ...limit });
}

/** The nth write, from now on, to the database or to its journal. */
export type FileWrite = readonly [file: 'db' | 'journal', nth: number];

/** Runs in the database's worker. From that write on, nothing reaches the disk or the app, as if it were killed. */
function stopAt([file, nth]: FileWrite): void {
  const scope = globalThis as any;
  const { prototype } = scope.FileSystemSyncAccessHandle;
  const { write } = prototype;
  const header = new Uint8Array(512);
  prototype.write = function (bytes: Uint8Array, options: unknown) {
    this.read(header.fill(0), { at: 0 });
    if (new TextDecoder().decode(header).includes(`${file}\0`)) nth -= 1;
    if (nth > 0) return write.call(this, bytes, options);
    prototype.write = (lost: Uint8Array) => lost.byteLength;
    prototype.truncate = scope.postMessage = () => undefined;
    console.log('stopped');
    return bytes.byteLength;
  };
}

/** Stops the app's storage dead at that write, during `action`, and then starts the app again. */
export async function killDuring(
  page: Page,
  moment: FileWrite,
  action: () => Promise<unknown>,
): Promise<void> {
  await page.workers().at(-1)?.evaluate(stopAt, moment);
  // For an action that starts the app.
  await page.route('**/worker-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: `(${stopAt})(${JSON.stringify(moment)});${await response.text()}`,
    });
  });
  await Promise.all([page.waitForEvent('console', (message) => message.text() === 'stopped'), action()]);
  await page.unroute('**/worker-*.js');
  await page.reload();
}
