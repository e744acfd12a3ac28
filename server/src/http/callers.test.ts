import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig, type Proxies } from '../config';
import { Caller } from '../testing/caller';
import { serverTest } from '../testing/world';
import { HOUR } from '../time';
import { callerNetwork } from './callers';

const proxiesBy = (environment: Record<string, string>) => readConfig(environment, false).proxies;
const LOCAL = proxiesBy({});
const OPEN = proxiesBy({ HOST: '0.0.0.0' });
const counted = (count: number) => proxiesBy({ TRUSTED_PROXIES: String(count) });

test('a caller is what the proxies saw, without its port, and IPv6 is its /64', () => {
  const cases: [string, string | undefined, Proxies, string][] = [
    ['127.0.0.1', '198.51.100.7, 192.0.2.1', LOCAL, '192.0.2.1'],
    ['::1', '192.0.2.1:4711', LOCAL, '192.0.2.1'],
    ['::ffff:172.17.0.1', '::ffff:192.0.2.1', counted(1), '192.0.2.1'],
    ['127.0.0.1', '[2001:db8::1]:4711', LOCAL, '2001:0db8:0000:0000'],
    ['127.0.0.1', '2001:DB8:0:1:aaaa::2', LOCAL, '2001:0db8:0000:0001'],
    ['192.0.2.1', '198.51.100.7', OPEN, '192.0.2.1'],
    ['10.0.0.2', '198.51.100.7', counted(0), '10.0.0.2'],
    ['127.0.0.1', '198.51.100.7, 192.0.2.1, 203.0.113.9', counted(2), '192.0.2.1'],
  ];
  for (const [peer, forwardedFor, proxies, name] of cases) {
    assert.deepEqual(callerNetwork(peer, forwardedFor, proxies), { name, isShared: false });
  }
});

test('by default, a caller on a private network cannot name its own address', () => {
  const itself = { name: '10.0.0.2', isShared: true };
  assert.deepEqual(callerNetwork('10.0.0.2', '198.51.100.7', OPEN), itself);
  assert.deepEqual(callerNetwork('127.0.0.1', '198.51.100.7, 10.0.0.2', LOCAL), itself);
});

test('a caller whom a proxy hides is known to be hidden', () => {
  assert.ok(callerNetwork('127.0.0.1', undefined, LOCAL).isShared);
  assert.ok(callerNetwork('127.0.0.1', 'unknown', LOCAL).isShared);
  assert.ok(callerNetwork('203.0.113.9', undefined, counted(1)).isShared);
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
