import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote } from '../testing/builders';
import { migratedDatabase } from '../testing/sqlite';
import { deleteEntries, selectLatestMeals, selectMealsNamedLike, upsertEntries } from './entries';
import { selectAllRows } from './rows';

const NAMES = ['Soep van oma', 'Uiensoep', 'Heldere soep', 'UIENSOEP', 'Crème brûlée', '100% sap'];
const meals = NAMES.map((mealName, at) => aMeal({ mealName, at }));

async function aDiary() {
  const db = await migratedDatabase();
  await upsertEntries(db, [...meals, aNote({ text: 'soep' })]);
  return db;
}

test('names complete from their start, then a word, then a compound, each as its latest meal', async () => {
  const db = await aDiary();
  const completed = async (text: string) =>
    (await selectMealsNamedLike(db, text, 3)).map((meal) => meal.mealName);
  assert.deepEqual(await completed('soep'), ['Soep van oma', 'Heldere soep', 'UIENSOEP']);
  assert.deepEqual(await completed(' CREME  b'), ['Crème brûlée']);
  assert.deepEqual(await completed('%'), ['100% sap']);
  assert.deepEqual(await completed("'); --"), []);
  assert.deepEqual(await completed(''), ['100% sap', 'Crème brûlée', 'UIENSOEP']);
});

test('the latest meals come newest first, without the deleted ones', async () => {
  const db = await aDiary();
  await deleteEntries(db, [meals[5]!.id]);
  assert.deepEqual(await selectLatestMeals(db, 2), [meals[4], meals[3]]);
  assert.equal((await selectAllRows(db, 'entries')).length, 6);
});
