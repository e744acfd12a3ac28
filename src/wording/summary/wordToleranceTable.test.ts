import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeTo, NOTHING_CHOSEN, withChange } from '../../domain/tolerances/changes';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { wordToleranceTable } from './wordToleranceTable';

test('an exception follows the groups, with its own level and date', () => {
  const change = changeTo({ kind: 'family', key: 'wheat' }, 'tolerates', Date.UTC(2026, 4, 6, 12));
  const voice = { t: i18n.getFixedT('en'), ...FORMATS.en };
  const { rows } = wordToleranceTable(withChange(NOTHING_CHOSEN, change), voice);
  const exception = rows.at(-1)!;
  assert.deepEqual(exception.cells, ['Wheat and its relatives', 'I tolerate it']);
  assert.match(exception.detail!, /May 2026/);
  assert.equal(rows.length, 7);
});
