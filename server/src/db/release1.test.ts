import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { Caller } from '../testing/caller';
import { SQLITE } from '../testing/databases';
import { World } from '../testing/world';

// The first release's server wrote this file, on made-up accounts. It never changes.
const FIXTURE = join(__dirname, '../testing/release1/server.db.gz');
const ANNAS_TOKEN = 'kQHd0U-GeVUIo02rqJL1JMk6zKqIrw00uZ7bNW-tbSY';
const ROWS = {
  accounts: [
    {
      id: 'bb9a73b4-2eb2-4702-868d-0e2d35cec5b6',
      email: 'anna@example.com',
      password_hash:
        '$argon2id$v=19$m=19456,t=2,p=1$K0UeobI3X/XyUhWSaPdpnw$2buhpQxLYNQK0Aiis6Pcx5AAPVHXzkgz33T7rzRZJWA',
      created_at: 1893499200000,
      reported_premium: 1,
      reported_trial_ends_at: 1893999200000,
      reported_source: 'local',
      trial_ends_at: 1894104000000,
      granted_until: null,
    },
    {
      id: '0a582830-6ba8-4a72-8ff0-6ccae255e5c8',
      email: 'bram@example.com',
      password_hash:
        '$argon2id$v=19$m=19456,t=2,p=1$C8Lji9+DkbrIVDQjniSC+g$N8pULCrlAi0hAUbyyGxxT6HHv3Gp+756o5PHdY1UkUA',
      created_at: 1893499200000,
      reported_premium: 0,
      reported_trial_ends_at: null,
      reported_source: null,
      trial_ends_at: null,
      granted_until: 1896499200000,
    },
  ],
  sessions: [
    {
      token_hash: '0267c245cff18906225ad6bf4b76babe8da87841cb5e2a400c2fcf97717729a3',
      account_id: 'bb9a73b4-2eb2-4702-868d-0e2d35cec5b6',
      expires_at: 1901275200000,
    },
    {
      token_hash: 'c59a752f1f1eb5033f4aaa46d30c3e31479538346e9440df7c0f7a645c732099',
      account_id: '0a582830-6ba8-4a72-8ff0-6ccae255e5c8',
      expires_at: 1901275200000,
    },
  ],
  counters: [
    {
      key: 'analyses-by:bb9a73b4-2eb2-4702-868d-0e2d35cec5b6',
      expires_at: 1893542400000,
      used: 1,
      account_id: 'bb9a73b4-2eb2-4702-868d-0e2d35cec5b6',
    },
    {
      key: 'analysis-attempts-by:bb9a73b4-2eb2-4702-868d-0e2d35cec5b6',
      expires_at: 1893502800000,
      used: 1,
      account_id: 'bb9a73b4-2eb2-4702-868d-0e2d35cec5b6',
    },
    { key: 'registrations-from:12ca1', expires_at: 1893542400000, used: 2, account_id: null },
    {
      key: 'sign-ins-as:d748b48e611f30b4484ec957aaf739095c9641e950ddf57b6a4f3fbb07fb33a7',
      expires_at: 1893500100000,
      used: 1,
      account_id: null,
    },
    { key: 'sign-ins-from:12ca1', expires_at: 1893500100000, used: 3, account_id: null },
  ],
};

test("the first release's database opens with every field, session and password", async (t) => {
  const world = await World.create(SQLITE);
  t.after(() => world.end());
  writeFileSync(world.environment.DATABASE_FILE!, gunzipSync(readFileSync(FIXTURE)));
  const { db, url, app } = await world.start();

  assert.deepEqual(
    {
      accounts: await db.selectFrom('accounts').selectAll().orderBy('email').execute(),
      sessions: await db.selectFrom('sessions').selectAll().orderBy('token_hash').execute(),
      counters: await db.selectFrom('counters').selectAll().orderBy('key').execute(),
    },
    ROWS,
  );
  assert.equal((await new Caller(url, ANNAS_TOKEN).analyse()).status, 200);
  assert.equal((await app.signIn('bram@example.com')).status, 200);
});
