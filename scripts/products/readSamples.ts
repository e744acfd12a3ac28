import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { checkProducts } from './checkProducts';
import { readRows } from './readRows';

/** Our own samples, whatever the product file holds now. */
export const readSamples = (): ReturnType<typeof checkProducts> =>
  checkProducts(readRows(readFileSync(join(__dirname, 'samples.csv'))));
