import assert from 'node:assert/strict';
import { Caller, CLAIM, LABEL, PASSWORD } from '../testing/caller';
import { serverTest } from '../testing/world';

serverTest('bad input gets a 400 that names the cause', async (world) => {
  const { app } = await world.start();
  await app.registerWithPremium();
  const cases: [string, string, unknown, RegExp][] = [
    ['POST', '/auth/register', '{"email":', /not JSON/],
    ['POST', '/auth/login', undefined, /not JSON/],
    ['POST', '/auth/register', { email: 'anna', password: PASSWORD }, /^email: /],
    ['POST', '/auth/register', { email: 'bram@example.com', password: 'short' }, /^password: .*8/],
    ['PUT', '/me/entitlement', { ...CLAIM, premium: 'yes' }, /^premium: /],
    ['PUT', '/me/entitlement', { ...CLAIM, source: '\0' }, /^source: /],
    ['POST', '/ai/analyse', null, /^body: /],
    ['POST', '/ai/analyse', { ingredientsText: ' \n' }, /^ingredientsText: /],
    ['POST', '/ai/analyse', { ingredientsText: 'a'.repeat(3001) }, /^ingredientsText: .*3000/],
    ['POST', '/ai/analyse', { ingredientsText: LABEL, barcode: '9520000000004' }, /barcode/],
  ];
  for (const [method, path, body, cause] of cases) {
    const answer = await app.send(method, path, body);
    assert.equal(answer.status, 400);
    assert.match(String(answer.body.message), cause);
  }
  assert.equal(world.model.requests.length, 0);
});

serverTest('the longest label fits, and a larger body is refused', async (world) => {
  const { app } = await world.start();
  await app.registerWithPremium();
  assert.equal((await app.analyse(`ui,${'€'.repeat(2997)}`)).status, 200);
  assert.equal((await app.analyse('a'.repeat(33_000))).status, 413);
});

serverTest('browsers are let in from listed origins, and in development from loopback', async (world) => {
  const production = await world.start({ allowedOrigins: ['https://diary.example'] });
  const development = await world.start({ development: true });
  const letsIn = async (url: string, Origin: string) => {
    const { headers } = await new Caller(url, '', { Origin }).analyse();
    return headers.get('Access-Control-Allow-Origin') === Origin;
  };

  assert.ok(await letsIn(production.url, 'https://diary.example'));
  assert.ok(!(await letsIn(production.url, 'http://localhost:8081')));
  assert.ok(await letsIn(development.url, 'http://localhost:8081'));
  assert.ok(await letsIn(development.url, 'http://127.0.0.1:49152'));
  assert.ok(!(await letsIn(development.url, 'http://localhost.example')));

  const preflight = await new Caller(development.url, '', {
    Origin: 'http://localhost:8081',
    'Access-Control-Request-Method': 'DELETE',
    'Access-Control-Request-Headers': 'authorization',
  }).send('OPTIONS', '/me');
  assert.equal(preflight.headers.get('Access-Control-Allow-Headers'), 'authorization');
  assert.match(preflight.headers.get('Access-Control-Allow-Methods') ?? '', /PUT.*DELETE/);
});

serverTest('the health check fails with the database, and the log has no message of it', async (world) => {
  const { app, db } = await world.start();
  assert.deepEqual((await app.send('GET', '/health')).body, { status: 'ok', model: true });
  await db.schema.alterTable('accounts').renameTo('gone').execute();

  assert.equal((await app.send('GET', '/health')).status, 500);
  assert.match(world.logs.join('\n'), /SQLITE_ERROR|42P01/);
  assert.doesNotMatch(world.logs.join('\n'), /no such table|does not exist/);
});
