import { DatabaseRefusal, inTransaction, type Database } from '../database';
import { settingsAndTolerances } from './001-settings-and-tolerances';
import { scansAndProducts } from './002-scans-and-products';
import { diary } from './003-diary';
import { noteTags } from './004-note-tags';
import { mealAnswers } from './005-meal-answers';
import { foodTolerances } from './006-food-tolerances';
import { shelf } from './007-shelf';
import { foodTests } from './008-food-tests';
import { listWeights } from './009-list-weights';
import { photographedParts } from './010-photographed-parts';
import { remediesAndSymptomTags } from './011-remedies-and-symptom-tags';
import { homemadeMeals } from './012-homemade-meals';
import { servings } from './013-servings';
import { noListWeights } from './014-no-list-weights';
import { testAmounts } from './015-test-amounts';
import { plans } from './016-plans';

/** SQL, or a function for what SQL can't work out. */
export type Migration = string | ((db: Database) => Promise<void>);

/** A released migration never changes. Add the next one instead. */
const MIGRATIONS: readonly Migration[] = [
  settingsAndTolerances,
  scansAndProducts,
  diary,
  noteTags,
  mealAnswers,
  foodTolerances,
  shelf,
  foodTests,
  listWeights,
  photographedParts,
  remediesAndSymptomTags,
  homemadeMeals,
  servings,
  noListWeights,
  testAmounts,
  plans,
];

export async function migrate(db: Database, migrations: readonly Migration[] = MIGRATIONS): Promise<void> {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []))?.user_version ?? 0;
  if (version > migrations.length) throw new DatabaseRefusal('newerVersion');
  if (version === migrations.length) return;
  await inTransaction(db, async () => {
    for (const step of migrations.slice(version))
      await (typeof step === 'string' ? db.execAsync(step) : step(db));
    await db.execAsync(`PRAGMA user_version = ${migrations.length};`);
  });
}
