import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeTo, NOTHING_CHOSEN, withChange } from '../../domain/tolerances/changes';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { wordToleranceTable } from './wordToleranceTable';

test('an exception stands under its group, with its own level and date', () => {
  const change = changeTo({ kind: 'family', key: 'wheat' }, 'tolerates', Date.UTC(2026, 4, 6, 12));
  const voice = { t: i18n.getFixedT('en'), ...FORMATS.en };
  const { rows } = wordToleranceTable(withChange(NOTHING_CHOSEN, change), voice);
  const exception = rows[rows.findIndex(({ cells }) => cells[0] === 'Fructans') + 1]!;
  assert.deepEqual(exception.cells, ['– except wheat and its relatives', 'I tolerate it']);
  assert.match(exception.detail!, /May 2026/);
  assert.equal(rows.length, 7);
});
