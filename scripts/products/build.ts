import { readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { checkProducts } from './checkProducts';
import { readRows } from './readRows';

const PRODUCT_FILE = resolve(__dirname, '../../src/services/products/products.json');
const MAX_MEGABYTES = 50;

/** npm runs scripts in the project's root, wherever the command was typed. */
const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

/** A write that fails halfway must not cost the old file. */
function replaceFile(path: string, text: string): void {
  const draft = `${path}.${process.pid}.tmp`;
  try {
    writeFileSync(draft, text);
    renameSync(draft, path);
  } finally {
    rmSync(draft, { force: true });
  }
}

function build(): void {
  const { values, positionals } = parseArgs({ options: { out: { type: 'string' } }, allowPositionals: true });
  const [file] = positionals.map(fromCaller);
  if (!file || positionals.length > 1)
    throw new Error('Name one CSV or JSON Lines file: npm run products:build -- FILE [--out FILE]');
  if (statSync(file).size > MAX_MEGABYTES * 1e6) throw new Error(`The file is over ${MAX_MEGABYTES} MB.`);

  const { products, refusals } = checkProducts(readRows(readFileSync(file)));
  for (const refusal of refusals) console.error(refusal);
  if (products.length === 0) throw new Error('The file has no usable product.');

  const target = values.out ? fromCaller(values.out) : PRODUCT_FILE;
  replaceFile(target, `${JSON.stringify(products, null, 2)}\n`);
  console.log(`Products written: ${products.length}. Rows refused: ${refusals.length}.`);
}

try {
  build();
} catch (error) {
  console.error(`${(error as Error).message}\nThe product file is unchanged.`);
  process.exitCode = 1;
}
