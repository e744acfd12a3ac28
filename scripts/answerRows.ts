import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Prints one JSON line, with its time in `ms`, for each row of the JSON Lines file named on the command line. */
export function answerRows<Row>(rowSchema: z.ZodType<Row>, answer: (row: Row) => object): void {
  const file = process.argv[2] ?? fail('Name a JSON Lines file.');
  let lines: string[];
  try {
    lines = new TextDecoder()
      .decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', file)))
      .split(/\r\n?|\n/);
  } catch (error) {
    fail(`Cannot read ${file}: ${(error as Error).message}`);
  }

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
