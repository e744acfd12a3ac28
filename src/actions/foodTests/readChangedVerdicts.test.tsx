import { write } from '../../db/connection';
import { upsertScans } from '../../db/scans';
import { levelsOf } from '../../domain/scoring/tolerances';
import { aScan } from '../../testing/builders';
import { readChangedVerdicts } from './readChangedVerdicts';

test('every product whose verdict changed is found, once, however many there are', async () => {
  const milks = Array.from({ length: 300 }, (_, index) =>
    aScan({ createdAt: 1000 - index, productName: `Milk ${index}`, ingredientsText: 'milk' }),
  );
  const rescanned = aScan({ ...milks[0]!, id: 'earlier', createdAt: 1 });
  await write((db) => upsertScans(db, [...milks, rescanned, aScan({ ingredientsText: 'rice' })]));
  const [avoided, tolerated] = (['avoid', 'tolerates'] as const).map((level) =>
    levelsOf([{ group: 'lactose', level }]),
  );
  expect(await readChangedVerdicts(avoided!, tolerated!)).toMatchObject(milks.map((scan) => ({ scan })));
});
