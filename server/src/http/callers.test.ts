import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Caller } from '../testing/caller';
import { serverTest } from '../testing/world';
import { HOUR } from '../time';
import { callerNetwork } from './callers';

test('a caller is what the proxies saw, without its port, and IPv6 is its /64', () => {
  const cases: [string, string | undefined, number, string][] = [
    ['127.0.0.1', '198.51.100.7, 192.0.2.1', 1, '192.0.2.1'],
    ['::1', '192.0.2.1:4711', 1, '192.0.2.1'],
    ['::ffff:172.17.0.1', '::ffff:192.0.2.1', 1, '192.0.2.1'],
    ['127.0.0.1', '[2001:db8::1]:4711', 1, '2001:0db8:0000:0000'],
    ['127.0.0.1', '2001:DB8:0:1:aaaa::2', 1, '2001:0db8:0000:0001'],
    ['10.0.0.2', '198.51.100.7', 0, '10.0.0.2'],
    ['127.0.0.1', '198.51.100.7, 192.0.2.1, 203.0.113.9', 2, '192.0.2.1'],
    ['127.0.0.1', 'hidden', 1, 'unknown'],
  ];
  for (const [peer, forwardedFor, proxies, network] of cases) {
    assert.equal(callerNetwork(peer, forwardedFor, proxies), network);
  }
});

test('a request that passed fewer proxies than there are counts under its own address', () => {
  assert.equal(callerNetwork('203.0.113.9', undefined, 1), '203.0.113.9');
  assert.equal(callerNetwork('203.0.113.9', '198.51.100.7', 2), '203.0.113.9');
});

const warningsIn = (logs: string[]) => logs.filter((line) => line.startsWith('Warning'));

serverTest('behind a proxy each caller has a limit, and reaching it is logged', async (world) => {
  const { url } = await world.start({ registrationsPerDay: 1 });
  const register = async (from: string, name: string) =>
    (await new Caller(url, '', { 'X-Forwarded-For': from }).register(`${name}@example.com`)).status;

  assert.equal(await register('192.0.2.1:50001', 'anna'), 201);
  assert.equal(await register('192.0.2.2:50002', 'bram'), 201);
  assert.deepEqual(warningsIn(world.logs), []);
  assert.equal(await register('192.0.2.1:50003', 'cas'), 429);
  assert.match(warningsIn(world.logs).join(), /reached its limit.*TRUSTED_PROXIES/);
  assert.doesNotMatch(world.logs.join(), /192\.0\.2/);
});

serverTest(
  'without a proxy no header earns more accounts, and the operator is told each hour',
  async (world) => {
    const { url } = await world.start({ registrationsPerDay: 1, trustedProxies: 0 });
    const register = async (user: number) =>
      (await new Caller(url, '', { 'X-Forwarded-For': `192.0.2.${user}` }).register(`${user}@example.com`))
        .status;

    assert.deepEqual([await register(1), await register(2), await register(3)], [201, 429, 429]);
    assert.equal(warningsIn(world.logs).length, 1);
    world.now += HOUR;
    assert.equal(await register(4), 429);
    assert.equal(warningsIn(world.logs).length, 2);
  },
);

serverTest('a proxy that names no callers earns them no wider limit', async (world) => {
  const { app } = await world.start({ registrationsPerDay: 1 });
  assert.equal((await app.register('anna@example.com')).status, 201);
  assert.equal((await app.register('bram@example.com')).status, 429);
});
