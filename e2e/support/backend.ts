import { SQLITE } from '../../server/src/testing/databases';
import { World } from '../../server/src/testing/world';
import type { RunningServer } from '../../server/src/server';
import { BUILT_IN_BACKEND, test as base } from './test';

interface Backend {
  /** The stand-in model and the server's clock. */
  world: World;
  server: RunningServer;
  /** What the app sent, in order. */
  requests: { call: string; body: string | null; language?: string }[];
  /** While false, the app's calls get no connection. */
  reachable: boolean;
}

/** Gives a test its own production server, with a stand-in model, behind the app's built-in address. */
export const test = base.extend<{ backend: Backend }>({
  backend: async ({ page, appUrl }, use) => {
    const world = await World.create(SQLITE);
    const server = await world.start({ allowedOrigins: [appUrl] });
    const backend: Backend = { world, server, requests: [], reachable: true };

    await page.route(`${BUILT_IN_BACKEND}/**`, (route, request) => {
      if (!backend.reachable) return route.abort();
      const { pathname } = new URL(request.url());
      backend.requests.push({
        call: `${request.method()} ${pathname}`,
        body: request.postData(),
        language: request.headers()['accept-language'],
      });
      return route.continue({ url: server.url + pathname });
    });
    await use(backend);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await world.end();
  },
});
