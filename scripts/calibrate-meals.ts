import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { bandsOf, isKeptBack, type Recipe } from './meals/calibration';
import { CHECKED_CONTENTS } from './meals/recipeContents';

const USAGE = 'Name a folder of recipes, each a JSON file with a "title" and a list of "ingredients".';

const recipeSchema = z.object({ title: z.string().min(1), ingredients: z.array(z.string()).min(1) });

function readRecipes(folder: string): Recipe[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.json'))
    .flatMap(
      (file) => recipeSchema.safeParse(JSON.parse(readFileSync(join(folder, file), 'utf8'))).data ?? [],
    );
}

const percent = (share: number): string => `${(100 * share).toFixed(1)}%`;

try {
  const folder = process.argv[2];
  const recipes = folder ? readRecipes(resolve(process.env.INIT_CWD ?? '.', folder)) : [];
  if (recipes.length === 0) throw new Error('No recipes were found.');
  const keptBack = recipes.filter(({ title }) => isKeptBack(title));
  console.log(`The ${keptBack.length} of ${recipes.length} recipes that are kept back from tuning:`);
  for (const content of CHECKED_CONTENTS) {
    console.log(content);
    console.table(
      bandsOf(keptBack, content).map((band) => ({
        ...band,
        said: percent(band.said),
        real: percent(band.real),
      })),
    );
  }
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exit(1);
}
