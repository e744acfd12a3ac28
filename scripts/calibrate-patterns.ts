import { parseArgs } from 'node:util';
import { z } from 'zod';
import { calibrate, calibrateFoodTests } from '../src/testing/calibratePatterns';
import { type World, WORLDS } from '../src/testing/simulatedPeople';

// Prints, as Markdown rows, how often "stands out", or with --tests a food test, is wrong and right
// on simulated diaries.
const { values } = parseArgs({
  options: {
    world: { type: 'string', default: '' },
    days: { type: 'string', multiple: true, default: ['14', '28', '56'] },
    diaries: { type: 'string', default: '400' },
    seed: { type: 'string', default: '101' },
    tests: { type: 'boolean', default: false },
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
const percent = (share: number, digits: number = 0): string => (100 * share).toFixed(digits);

function patternCells(world: World): string[] {
  return days.map((length) => {
    const { falseAlarms, found, right } = calibrate(world, length, diaries, seed);
    return `${percent(falseAlarms, 1)} / ${percent(found)} / ${percent(right)}`;
  });
}

const testCells = (world: World): string[] =>
  [true, false].map((isTrigger) => {
    const { reaction, noReaction } = calibrateFoodTests(world, isTrigger, diaries / 2, seed);
    return `${percent(reaction)} / ${percent(noReaction)}`;
  });

const heading = values.tests
  ? ['reaction / no reaction, in %', 'a trigger', 'an innocent food']
  : ['false alarms / found / right, in %', ...days.map((length) => `${length} days`)];
console.log(`| ${heading.join(' | ')} |`);
for (const [name, world] of Object.entries(WORLDS).filter(([name]) => name.includes(part))) {
  console.log(`| ${name} | ${(values.tests ? testCells : patternCells)(world).join(' | ')} |`);
}
