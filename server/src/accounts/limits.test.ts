import assert from 'node:assert/strict';
import { atOnce, Caller, LABEL, tally } from '../testing/caller';
import { until } from '../testing/until';
import { serverTest } from '../testing/world';
import { HOUR } from '../time';

serverTest(
  'two processes started together let exactly 20 of 50 concurrent analyses through',
  async (world) => {
    const urls = await Promise.all([world.spawn(), world.spawn()]);
    const { token } = await new Caller(urls[0]).registerWithPremium();
    const answers = await atOnce(50, (index) => new Caller(urls[index % 2]!, token).analyse());

    assert.deepEqual(tally(answers), { 200: 20, 429: 30 });
    assert.equal(world.model.requests.length, 20);
  },
);

serverTest('the 20 are per account and come back at midnight UTC', async (world) => {
  const { app, url } = await world.start();
  await app.registerWithPremium();
  await atOnce(20, () => app.analyse());
  world.now += 12 * HOUR - 1000;
  const refused = await app.analyse();
  assert.deepEqual([refused.body.error, refused.headers.get('Retry-After')], ['dailyLimit', '1']);

  const other = await new Caller(url).registerWithPremium('bram@example.com');
  assert.equal((await other.analyse()).status, 200);
  world.now += 1000;
  assert.equal((await app.analyse()).status, 200);
});

serverTest(
  'a failed analysis costs none of the 20, but failures have a limit of their own',
  async (world) => {
    const { app } = await world.start();
    await app.registerWithPremium();
    const { reply } = world.model;
    world.model.reply = () => ({ status: 500 });
    for (let attempt = 0; attempt < 60; attempt++) assert.equal((await app.analyse()).status, 502);
    assert.equal((await app.analyse()).body.error, 'tooManyAttempts');

    world.now += HOUR;
    world.model.reply = reply;
    assert.deepEqual(tally(await atOnce(21, () => app.analyse())), { 200: 20, 429: 1 });
  },
);

serverTest('an analysis that the app stopped waiting for costs nothing', async (world) => {
  const { app } = await world.start();
  await app.registerWithPremium();
  const { reply } = world.model;
  const waiting = new AbortController();
  world.model.reply = async (request) => {
    waiting.abort();
    await until(() => world.logs.some((line) => line.includes('/ai/analyse')));
    return reply(request);
  };
  await assert.rejects(app.analyse(LABEL, waiting.signal));
  await until(() => world.logs.some((line) => line.includes('/ai/analyse')));

  assert.deepEqual(tally(await atOnce(21, () => app.analyse())), { 200: 20, 429: 1 });
});

serverTest('an analysis that fails after its account was deleted brings no row back', async (world) => {
  const { app, db } = await world.start();
  await app.registerWithPremium();
  world.model.reply = async () => {
    await app.send('DELETE', '/me');
    return { status: 500 };
  };
  assert.equal((await app.analyse()).status, 502);
  assert.deepEqual(await db.selectFrom('counters').selectAll().where('key', 'like', 'analys%').execute(), []);
});
