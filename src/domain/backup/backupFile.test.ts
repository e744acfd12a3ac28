import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aUsedPhone } from '../../testing/usedPhone';
import { readBackup, writeBackup } from './backupFile';

const phone = aUsedPhone({ entries: 16, scans: 4, now: Date.UTC(2027, 0, 6) });
const file = writeBackup(phone);
const json = JSON.parse(file);
const withChanges = (changes: object) => readBackup(JSON.stringify({ ...json, ...changes }));

test('a file names its format and version, and writes times in ISO 8601', () => {
  assert.deepEqual(
    [json.format, json.version, json.exportedAt],
    ['fodmap-food-diary', 1, '2027-01-06T00:00:00.000Z'],
  );
});

test('reads the same after an editor saved it with a byte order mark, indents and Windows line ends', () => {
  const saved = `\ufeff${JSON.stringify(json, null, 2).replaceAll('\n', '\r\n')}\r\n`;
  assert.deepEqual(readBackup(saved), { backup: phone });
});

test('names why a file is refused', () => {
  for (const foreign of ['', 'name,date\n', '[]', 'null', '{"version":1}']) {
    assert.deepEqual(readBackup(foreign), { refusal: { cause: 'foreign' } });
  }
  assert.deepEqual(readBackup(file.slice(0, -40)), { refusal: { cause: 'incomplete' } });
  assert.deepEqual(withChanges({ version: 2, entries: 'another shape' }), { refusal: { cause: 'newer' } });
});

test('names the place where a file is damaged', () => {
  const [meal, symptom] = json.entries;
  const damagedAt = (place: string) => ({ refusal: { cause: 'damaged', place } });
  assert.deepEqual(withChanges({ entries: [meal, { ...symptom, pain: 11 }] }), damagedAt('entries[1].pain'));
  assert.deepEqual(
    withChanges({ entries: [{ ...meal, at: '2027-02-30T10:00:00Z' }] }),
    damagedAt('entries[0].at'),
  );
  assert.deepEqual(withChanges({ entries: [meal, meal] }), damagedAt('entries'));
  assert.deepEqual(withChanges({ scans: undefined }), damagedAt('scans'));
});

test('refuses what the app could not show, or export again', () => {
  for (const [part, field, value] of [
    ['entries', 'at', '0000-01-01T00:00:00+01:00'],
    ['entries', 'id', 'a\0b'],
    ['entries', 'mealName', 'a'.repeat(201)],
    ['entries', 'groups', ['GOS', 'GOS']],
    ['scans', 'productName', 'a'.repeat(201)],
  ] as const) {
    assert.deepEqual(withChanges({ [part]: [{ ...json[part][0], [field]: value }] }), {
      refusal: { cause: 'damaged', place: `${part}[0].${field}` },
    });
  }
  assert.deepEqual(withChanges({ scans: [{ ...json.scans[0], status: 'pending', barcode: null }] }), {
    refusal: { cause: 'damaged', place: 'scans[0].barcode' },
  });
});

test('a file cannot bring premium or a sign-in', () => {
  assert.deepEqual(withChanges({ entitlement: { premium: true }, token: 'abc' }), { backup: phone });
});
