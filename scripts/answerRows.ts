import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** JSON is UTF-8. Read leniently, another encoding would lose its accented words without a sign. */
function readText(file: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(
      readFileSync(resolve(process.env.INIT_CWD ?? '.', file)),
    );
  } catch (error) {
    const cause =
      error instanceof TypeError ? 'it is in another encoding. Save it as UTF-8.' : (error as Error).message;
    fail(`Cannot read ${file}: ${cause}`);
  }
}

/** Prints one JSON line, with its time in `ms`, for each row of the JSON Lines file named on the command line. */
export function answerRows<Row>(rowSchema: z.ZodType<Row>, answer: (row: Row) => object): void {
  const file = process.argv[2] ?? fail('Name a JSON Lines file.');
  const lines = readText(file).split(/\r\n?|\n/);
  const rows = lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [rowSchema.parse(JSON.parse(line))];
    } catch (error) {
      fail(
        `Line ${index + 1}: ${error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message}`,
      );
    }
  });

  for (const row of rows) {
    const start = performance.now();
    const result = answer(row);
    console.log(JSON.stringify({ ...result, ms: performance.now() - start }));
  }
}
