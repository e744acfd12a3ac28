import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { sql } from 'kysely';
import { atOnce, Caller, tally } from './testing/caller';
import { ENGINES, SQLITE } from './testing/databases';
import { startRelay, type Relay } from './testing/relay';
import { until } from './testing/until';
import { serverTest, type World } from './testing/world';

const POOL_SIZE = 10;

function relayedTest(title: string, body: (world: World, relay: Relay) => Promise<void>): void {
  const postgres = ENGINES.filter((engine) => engine !== SQLITE);
  serverTest(
    title,
    async (world) => {
      const relay = await startRelay(world.environment.DATABASE_URL!);
      world.environment.DATABASE_URL = relay.url;
      await body(world, relay).finally(relay.stop);
    },
    postgres,
  );
}

relayedTest('hung connections are given up on and replaced', async (world, relay) => {
  const { app, db } = await world.start({ database: { url: relay.url, timeoutMs: 3000 } });
  await Promise.all(Array.from({ length: POOL_SIZE }, () => sql`select pg_sleep(0.2)`.execute(db)));
  relay.hang();

  assert.deepEqual(tally(await atOnce(POOL_SIZE, () => app.send('GET', '/health'))), { 500: POOL_SIZE });
  assert.equal((await app.register()).status, 201);
  const { rows } = await sql`show statement_timeout`.execute(db);
  assert.deepEqual(rows, [{ statement_timeout: '3s' }]);
});

relayedTest('SIGTERM ends a server whose connections hang', async (world, relay) => {
  const app = new Caller(await world.spawn());
  await atOnce(POOL_SIZE, () => app.send('GET', '/health'));
  relay.hang();
  await assert.rejects(app.send('GET', '/health', undefined, AbortSignal.timeout(300)));

  const [server] = world.processes;
  server!.kill('SIGTERM');
  assert.deepEqual(await once(server!, 'exit'), [0, null]);
});

serverTest('SIGTERM to the start command stops the server itself', async (world) => {
  const url = await world.spawn();
  const [command] = world.processes;
  command!.kill('SIGTERM');
  assert.deepEqual(await once(command!, 'exit'), [0, null]);
  await assert.rejects(fetch(url));
});

serverTest('stopping finishes an analysis under way', async (world) => {
  const { app, stop } = await world.start();
  await app.registerWithPremium();
  const { reply } = world.model;
  let stopped: Promise<void> | undefined;
  world.model.reply = (request) => ((stopped = stop()), reply(request));
  const answer = await new Caller(app.url, app.token, { Connection: 'close' }).analyse();
  assert.equal(answer.status, 200);
  await stopped;
});

serverTest('stopping does not wait for a caller that never finishes', async (world) => {
  const { url, stop } = await world.start({ stopGraceMs: 50 });
  const stalled = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  stalled.write('POST /auth/login HTTP/1.1\r\nHost: a\r\nContent-Length: 9\r\nExpect: 100-continue\r\n\r\n');
  await once(stalled, 'data');
  await stop();
  await until(() => stalled.destroyed);
  await assert.rejects(fetch(url));
});
