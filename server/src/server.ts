import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { Config } from './config';
import { openDatabase, removeExpiredRows } from './db/openDatabase';
import type { Database } from './db/tables';
import { describeError } from './describeError';
import { createApp } from './http/app';
import { keepLoaded } from './model/keepLoaded';
import type { Services } from './services';
import { HOUR } from './time';

export interface RunningServer {
  url: string;
  db: Database;
  /** Resolves when the requests under way are answered or out of time, and the database is closed. */
  stop: () => Promise<void>;
}

export async function startServer(
  config: Config,
  { now = Date.now, log = console.log }: Partial<Pick<Services, 'now' | 'log'>> = {},
): Promise<RunningServer> {
  const db = await openDatabase(config.database);
  const sweep = (): Promise<void> => removeExpiredRows(db, now()).catch((error) => log(describeError(error)));
  await sweep();

  const keeper = config.model && keepLoaded(config.model);
  const { fetch } = createApp({ config, db, now, log, wakeModel: () => keeper?.wake() });
  const http = serve({ fetch, hostname: config.host, port: config.port }) as Server;
  await once(http, 'listening').catch(async (error: unknown) => {
    keeper?.stop();
    await db.destroy();
    throw error;
  });
  const sweeper = setInterval(sweep, HOUR);
  const { address, family, port } = http.address() as AddressInfo;

  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    db,
    async stop(): Promise<void> {
      clearInterval(sweeper);
      keeper?.stop();
      const grace = setTimeout(() => http.closeAllConnections(), config.stopGraceMs);
      await new Promise((resolve) => http.close(resolve));
      clearTimeout(grace);
      await db.destroy();
    },
  };
}
