import { parseArgs } from 'node:util';
import { z } from 'zod';
import { calibrate } from '../src/testing/calibratePatterns';
import { WORLDS } from '../src/testing/simulatedPeople';

// Prints, as Markdown rows, how often "stands out" is wrong and right on simulated diaries.
const { values } = parseArgs({
  options: {
    world: { type: 'string', default: '' },
    days: { type: 'string', multiple: true, default: ['14', '28', '56'] },
    diaries: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '101' },
  },
});
const whole = z.coerce.number().int().positive();
const options = z
  .object({
    world: z.string().refine((part) => Object.keys(WORLDS).some((name) => name.includes(part)), {
      error: `Name part of one of: ${Object.keys(WORLDS).join('; ')}`,
    }),
    days: z.array(whole),
    diaries: whole.min(4),
    seed: whole,
  })
  .safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(1);
}

const { world: part, days, diaries, seed } = options.data;
console.log(`| false alarms / found / right, in % | ${days.map((length) => `${length} days`).join(' | ')} |`);
for (const [name, world] of Object.entries(WORLDS).filter(([name]) => name.includes(part))) {
  const cells = days.map((length) => {
    const { falseAlarms, found, right } = calibrate(world, length, diaries, seed);
    return `${(100 * falseAlarms).toFixed(1)} / ${Math.round(100 * found)} / ${Math.round(100 * right)}`;
  });
  console.log(`| ${name} | ${cells.join(' | ')} |`);
}
