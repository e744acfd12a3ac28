import assert from 'node:assert/strict';
import { test } from 'node:test';
import { honouredEntitlement } from './lastKnown';

const HOUR = 3_600_000;
const last = { entitlement: { premium: true, trialEndsAt: null, source: 'local' }, checkedAt: 100 * HOUR };

test('the last known entitlement is honoured for 72 hours and no longer', () => {
  assert.equal(honouredEntitlement(last, 100 * HOUR).premium, true);
  assert.equal(honouredEntitlement(last, 172 * HOUR).premium, true);
  assert.equal(honouredEntitlement(last, 172 * HOUR + 1).premium, false);
});

test('nothing is honoured without a check, or from before it', () => {
  assert.equal(honouredEntitlement(null, 0).premium, false);
  assert.equal(honouredEntitlement(last, 99 * HOUR).premium, false);
});
