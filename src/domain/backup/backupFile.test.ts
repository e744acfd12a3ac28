import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { aUsedPhone } from '../../testing/usedPhone';
import { BACKUP_VERSION, readBackup, readBackupBytes, writeBackup } from './backupFile';

const phone = aUsedPhone({ entries: 16, scans: 4, now: Date.UTC(2027, 0, 6) });
const file = writeBackup(phone);
const json = JSON.parse(file);
const withChanges = (changes: object) => readBackup(JSON.stringify({ ...json, ...changes }));

test('a file names its format and version, and writes times in ISO 8601', () => {
  assert.deepEqual(
    [json.format, json.version, json.exportedAt],
    ['fodmap-food-diary', BACKUP_VERSION, '2027-01-06T00:00:00.000Z'],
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
  assert.deepEqual(withChanges({ version: BACKUP_VERSION + 1, entries: 'another shape' }), {
    refusal: { cause: 'newer' },
  });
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

test('an older file goes through each later upgrade in turn, and through no earlier one', () => {
  const upgrades = [
    { parts: { dishes: [] }, rows: { entries: () => ({ text: 'second' }) } },
    { rows: { entries: (row: Record<string, unknown>) => ({ text: `${row.text}, third` }) } },
  ];
  const readAs = (version: number, changes: object = {}) => {
    const older = { ...json, version, entries: [{ ...json.entries[0], text: 'as written' }], ...changes };
    const read = readBackup(JSON.stringify(older), upgrades);
    return 'backup' in read ? [read.backup.entries[0]?.text, read.backup.dishes] : read.refusal;
  };
  assert.deepEqual(readAs(1, { dishes: undefined }), ['second, third', []]);
  assert.deepEqual(readAs(2), ['as written, third', phone.dishes]);
  assert.deepEqual(readAs(3), ['as written', phone.dishes]);
  assert.deepEqual(readAs(1, { entries: [null] }), { cause: 'damaged', place: 'entries[0]' });
});

test('a file that was saved as Windows-1252 is refused, not stored with its accents lost', () => {
  const text = JSON.stringify({
    ...json,
    entries: [],
    taughtProducts: [],
    scans: [{ ...json.scans[1], ingredientsText: 'échalote' }],
  });
  assert.ok('backup' in readBackupBytes(Buffer.from(text)));
  assert.deepEqual(readBackupBytes(Buffer.from(text, 'latin1')), { refusal: { cause: 'notUtf8' } });
});

for (const [entries, place] of [
  ['Array(5e6).fill({})', 'entries[0].type'],
  ['[{ ...json.entries[0], groups: Array(8e6).fill(1) }]', 'entries[0].groups[0]'],
]) {
  test(`16 MB of faults is refused at ${place}, within a phone's memory`, () => {
    const program = `const json = ${file};
      const text = JSON.stringify({ ...json, entries: ${entries} });
      console.log(require('./backupFile.ts').readBackup(text).refusal.place)`;
    const options = { cwd: __dirname, input: program, encoding: 'utf8' } as const;
    const { stdout } = spawnSync(process.execPath, ['--max-old-space-size=512', '--import', 'tsx'], options);
    assert.equal(stdout.trim(), place);
  });
}

test('a file cannot bring premium or a sign-in', () => {
  assert.deepEqual(withChanges({ entitlement: { premium: true }, token: 'abc' }), { backup: phone });
});
