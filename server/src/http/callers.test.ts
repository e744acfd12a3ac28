import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Caller } from '../testing/caller';
import { serverTest } from '../testing/world';
import { HOUR } from '../time';
import { callerNetwork } from './callers';

test('a caller is what the proxies saw, without its port, and IPv6 is its /64', () => {
  const cases: [string, string | undefined, number | null, string][] = [
    ['127.0.0.1', '192.0.2.1', null, '192.0.2.1'],
    ['::1', '192.0.2.1:4711', null, '192.0.2.1'],
    ['::ffff:172.17.0.1', '::ffff:192.0.2.1', null, '192.0.2.1'],
    ['10.0.0.2', '198.51.100.7, 192.0.2.1, 10.0.0.1', null, '192.0.2.1'],
    ['127.0.0.1', '[2001:db8::1]:4711', null, '2001:0db8:0000:0000'],
    ['127.0.0.1', '2001:DB8:0:1:aaaa::2', null, '2001:0db8:0000:0001'],
    ['192.0.2.1', '198.51.100.7', null, '192.0.2.1'],
    ['192.0.2.1', undefined, null, '192.0.2.1'],
    ['10.0.0.2', '198.51.100.7', 0, '10.0.0.2'],
    ['127.0.0.1', '198.51.100.7, 192.0.2.1, 203.0.113.9', 2, '192.0.2.1'],
  ];
  for (const [peer, forwardedFor, proxies, name] of cases) {
    assert.deepEqual(callerNetwork(peer, forwardedFor, proxies), { name, isShared: false });
  }
});

test('a caller whom a proxy hides is known to be hidden', () => {
  assert.ok(callerNetwork('127.0.0.1', undefined, null).isShared);
  assert.ok(callerNetwork('127.0.0.1', '172.17.0.1', null).isShared);
  assert.ok(callerNetwork('127.0.0.1', 'unknown', null).isShared);
  assert.ok(callerNetwork('203.0.113.9', undefined, 1).isShared);
});

const warningsIn = (logs: string[]) => logs.filter((line) => line.startsWith('Warning'));

serverTest('with HOST=localhost each caller has a limit, and reaching it is logged', async (world) => {
  world.environment.HOST = 'localhost';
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

serverTest('hidden callers share a wider limit, and the operator is told each hour', async (world) => {
  const { app } = await world.start({ registrationsPerDay: 1 });
  for (let user = 0; user < 20; user++) assert.equal((await app.register(`${user}@example.com`)).status, 201);
  assert.equal(warningsIn(world.logs).length, 1);
  assert.match(warningsIn(world.logs).join(), /X-Forwarded-For/);

  world.now += HOUR;
  await app.signIn('0@example.com');
  assert.equal(warningsIn(world.logs).length, 2);
  assert.equal((await app.register()).status, 429);
});
