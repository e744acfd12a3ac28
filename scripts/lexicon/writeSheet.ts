import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { lexiconSheet } from './lexiconSheet';

const file = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? 'lexicon.csv');
try {
  writeFileSync(file, lexiconSheet());
  console.log(`Wrote ${file}`);
} catch (error) {
  console.error(`Cannot write ${file}: ${(error as Error).message}`);
  process.exit(1);
}
