import { test as base, expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export { expect };

/** The backend address in the build for tests. Calls to it fail unless a test reroutes them to a server of its own. */
export const BUILT_IN_BACKEND = 'http://127.0.0.1:8787';

export const BUILD = 'dist/web-tests';

/** Answers requests on a free port for as long as `use` takes. */
export async function serve(use: (url: string) => Promise<void>, answer: RequestListener): Promise<void> {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await use(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  server.close();
}

/** Serves the build for tests, and fails any test in which the app throws or asks another host for anything. */
export const test = base.extend<object, { appUrl: string }>({
  appUrl: [({}, use) => serve(use, sirv(BUILD, { etag: true })), { scope: 'worker' }],
  baseURL: ({ appUrl }, use) => use(appUrl),
  page: async ({ page }, use) => {
    // For the benchmark, to stand in for a slow phone.
    const rate = Number(process.env.CPU_SLOWDOWN ?? 1);
    if (rate > 1)
      await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate });
    await use(page);
  },
  context: async ({ context, appUrl }, use) => {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
    await context.route(
      (url) => url.origin !== appUrl,
      (route) => {
        const url = route.request().url();
        if (!url.startsWith(BUILT_IN_BACKEND)) faults.push(`Request to another host: ${url}`);
        return route.abort();
      },
    );
    await use(context);
    expect(faults).toEqual([]);
  },
});
