import assert from 'node:assert/strict';
import { CLAIM } from '../testing/caller';
import { serverTest } from '../testing/world';
import { DAY } from '../time';

serverTest('analysis needs a sign-in, then premium', async (world) => {
  const { app } = await world.start();
  assert.equal((await app.analyse()).status, 401);
  await app.register();
  await app.claimPremium({ ...CLAIM, premium: false });
  assert.equal((await app.analyse()).status, 403);
  assert.equal(world.model.requests.length, 0);
});

serverTest(
  'production gives one trial from the first claim, and no premium to a later claim',
  async (world) => {
    const { app } = await world.start();
    await app.register();
    await app.claimPremium({ ...CLAIM, premium: false });
    world.now += 30 * DAY;
    const trialEndsAt = world.now + 7 * DAY;
    const claimed = await app.claimPremium({ ...CLAIM, trialEndsAt: world.now + 999 * DAY });
    assert.deepEqual(claimed.body, { premium: true, trialEndsAt, source: 'trial' });

    world.now = trialEndsAt - 1;
    await app.claimPremium();
    assert.equal((await app.analyse()).status, 200);

    world.now = trialEndsAt;
    await app.claimPremium({ ...CLAIM, premium: false });
    assert.equal((await app.claimPremium({ ...CLAIM, source: 'operator' })).body.premium, false);
    const refused = await app.analyse();
    assert.deepEqual([refused.status, refused.body.error], [403, 'notPremium']);
  },
);

serverTest('development believes the app', async (world) => {
  const { app } = await world.start({ development: true });
  await app.registerWithPremium();
  world.now += 30 * DAY;
  assert.equal((await app.analyse()).status, 200);
  await app.claimPremium({ ...CLAIM, premium: false });
  assert.equal((await app.analyse()).status, 403);
});

serverTest("the operator's command grants premium and takes it back", async (world) => {
  world.now = Date.now();
  const { app } = await world.start();
  await app.register();

  assert.match(world.grant('Anna@example.com', '30').stdout, /anna@example.com has premium until/);
  assert.equal((await app.analyse()).status, 200);
  world.now += 31 * DAY;
  assert.equal((await app.analyse()).status, 403);
  world.grant('anna@example.com', 'forever');
  assert.equal((await app.analyse()).status, 200);
  world.grant('anna@example.com', 'revoke');
  assert.equal((await app.analyse()).status, 403);

  const unknown = world.grant('nobody@example.com', '30');
  assert.deepEqual([unknown.status, unknown.stderr], [1, 'No account has the address nobody@example.com.\n']);
  assert.match(world.grant('anna@example.com', 'soon').stderr, /^Usage/);
});
