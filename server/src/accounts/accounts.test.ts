import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { atOnce, Caller, PASSWORD, tally } from '../testing/caller';
import { allRows, serverTest } from '../testing/world';
import { DAY, MINUTE } from '../time';

const FROM_HOME = { 'X-Forwarded-For': '192.0.2.1' };

serverTest('an account is found again however its address and password are typed', async (world) => {
  const { app } = await world.start();
  const registered = await app.register(' Anna@Example.com ', 'crème brûlée'.normalize('NFC'));
  const signedIn = await app.signIn('ANNA@example.com', 'crème brûlée'.normalize('NFD'));

  assert.deepEqual([registered.status, signedIn.status], [201, 200]);
  assert.equal(signedIn.body.email, 'anna@example.com');
  assert.equal(signedIn.body.userId, registered.body.userId);
  assert.notEqual(signedIn.body.token, registered.body.token);
});

serverTest('an address is registered once, also when two ask together', async (world) => {
  const { app } = await world.start();
  assert.deepEqual(tally(await atOnce(3, () => app.register())), { 201: 1, 409: 2 });
});

serverTest('a wrong password and an unknown address get the same refusal', async (world) => {
  const { app } = await world.start();
  await app.register();
  const wrong = await app.signIn('anna@example.com', 'not her password');

  assert.deepEqual([wrong.status, wrong.body.error], [401, 'wrongCredentials']);
  assert.deepEqual((await app.signIn('nobody@example.com')).body, wrong.body);
});

serverTest('passwords and tokens are stored only as hashes', async (world) => {
  const server = await world.start();
  await server.app.register();
  const stored = JSON.stringify(await allRows(server));

  assert.match(stored, /\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  assert.ok(!stored.includes(PASSWORD) && !stored.includes(server.app.token));
});

serverTest('signing out ends that session alone', async (world) => {
  const { app, url } = await world.start();
  const tablet = new Caller(url);
  await app.register();
  await tablet.signIn();

  assert.equal((await app.send('POST', '/auth/logout')).status, 204);
  assert.equal((await app.claimPremium()).status, 401);
  assert.equal((await tablet.claimPremium()).status, 200);
});

serverTest('a session ends after 90 days, and what has expired is swept away', async (world) => {
  const { app } = await world.start();
  await app.register();
  world.now += 90 * DAY - 1;
  assert.equal((await app.claimPremium()).status, 200);
  world.now += 1;
  assert.equal((await app.claimPremium()).body.error, 'signInNeeded');

  const left = await allRows(await world.start());
  assert.deepEqual(
    left.map((row) => row.email),
    ['anna@example.com'],
  );
});

serverTest('ten guesses at a password are the limit across instances and networks', async (world) => {
  const [first, second] = [await world.start(), await world.start()];
  await first.app.register();
  const guesses = await atOnce(16, (index) =>
    new Caller(index % 2 ? first.url : second.url, '', { 'X-Forwarded-For': `192.0.2.${index}` }).signIn(
      'anna@example.com',
      `guess number ${index}`,
    ),
  );
  assert.deepEqual(tally(guesses), { 401: 10, 429: 6 });

  const locked = await second.app.signIn();
  assert.deepEqual([locked.body.error, locked.headers.get('Retry-After')], ['tooManyAttempts', '900']);
  world.now += 15 * MINUTE;
  assert.equal((await second.app.signIn()).status, 200);
});

serverTest('signing in rightly never locks an account', async (world) => {
  const { app } = await world.start();
  await app.register();
  for (let time = 0; time < 12; time++) assert.equal((await app.signIn()).status, 200);
});

serverTest('one network gets 100 attempts, whichever addresses it tries', async (world) => {
  const app = new Caller((await world.start()).url, '', FROM_HOME);
  await atOnce(100, () => app.signIn('nobody@example.com'));
  assert.equal((await app.signIn('another@example.com')).status, 429);
  assert.equal((await app.register()).status, 429);
});

serverTest('deleting an account leaves no row of it, and spares the others', async (world) => {
  const server = await world.start();
  const other = await new Caller(server.url).registerWithPremium('bram@example.com');
  await other.analyse();
  const keysOf = async () => (await allRows(server)).map((row) => row.id ?? row.token_hash ?? row.key).sort();
  const before = await keysOf();

  const { app } = server;
  await app.registerWithPremium();
  await app.signIn();
  await app.analyse();
  await app.signIn('anna@example.com', 'a slip of the thumb');
  assert.equal((await app.send('DELETE', '/me')).status, 204);

  assert.deepEqual(await keysOf(), before);
  assert.equal((await app.analyse()).status, 401);
  assert.equal((await other.analyse()).status, 200);
  const file = world.environment.DATABASE_FILE;
  for (const name of file ? readdirSync(dirname(file)) : []) {
    assert.ok(!readFileSync(join(dirname(file!), name)).includes('anna@example.com'));
  }
});

serverTest('deleting and registering again inherits nothing, and stops at five a day', async (world) => {
  const { url } = await world.start();
  const app = new Caller(url, '', FROM_HOME);
  await app.registerWithPremium();
  const oldSession = new Caller(url, app.token);
  for (let again = 0; again < 4; again++) {
    await app.send('DELETE', '/me');
    assert.equal((await app.register()).status, 201);
  }
  assert.equal((await oldSession.analyse()).status, 401);
  assert.equal((await app.analyse()).status, 403);

  await app.send('DELETE', '/me');
  assert.equal((await app.register()).status, 429);
  world.now += DAY;
  assert.equal((await app.register()).status, 201);
});
