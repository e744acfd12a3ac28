import { write } from '../../db/connection';
import { upsertScans } from '../../db/scans';
import { upsertSettings } from '../../db/settings';
import { levelsOf } from '../../domain/scoring/tolerances';
import { aScan } from '../../testing/builders';
import { readChangedVerdicts } from './readChangedVerdicts';

test("a product's changed verdict is found, whatever an older version weighed it at", async () => {
  const milk = aScan({ ingredientsText: 'milk' });
  await write(async (db) => {
    await upsertScans(db, [milk]);
    await db.execAsync('UPDATE scans SET listWeight = 0');
    await upsertSettings(db, { scansWeighedBy: '1.9.0' });
  });
  const [avoided, tolerated] = (['avoid', 'tolerates'] as const).map((level) =>
    levelsOf([{ group: 'lactose', level }]),
  );
  expect(await readChangedVerdicts(avoided!, tolerated!)).toMatchObject([{ scan: milk }]);
});
