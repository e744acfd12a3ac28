import { answersOfDish, withMealAnswers } from '../../domain/backup/firstReleaseMeals';
import { toSqlJson, type Database } from '../database';

const CONTENTS = `'mealName', mealName, 'groups', json(groups), 'doubtfulGroups', json(doubtfulGroups),
  'foodIds', json(foodIds)`;

async function selectAsJson(db: Database, fields: string, from: string): Promise<Record<string, unknown>[]> {
  const sql = `SELECT json_group_array(json_object(${fields}, ${CONTENTS})) AS json FROM ${from}`;
  return JSON.parse((await db.getFirstAsync<{ json: string }>(sql, []))?.json ?? '[]');
}

/** Foods at one instant were saved together. */
export async function mealAnswers(db: Database): Promise<void> {
  const dishes = await selectAsJson(db, "'mealKey', mealKey", 'dishes');
  const meals = await selectAsJson(
    db,
    "'id', id, 'scanId', scanId",
    'entries WHERE mealKey IN (SELECT mealKey FROM dishes)',
  );
  await db.execAsync(`
    ALTER TABLE entries ADD COLUMN mealId TEXT;
    ALTER TABLE entries ADD COLUMN answers TEXT;
    UPDATE entries SET mealId = 'meal-' || at, answers = '{}' WHERE type = 'meal';
    CREATE INDEX foodsByMeal ON entries (mealId) WHERE mealId IS NOT NULL;
    CREATE INDEX foodsByScan ON entries (scanId) WHERE scanId IS NOT NULL;

    DROP TABLE dishes;
    CREATE TABLE dishes (mealKey TEXT PRIMARY KEY, mealName TEXT NOT NULL, answers TEXT NOT NULL) STRICT;
  `);
  await db.runAsync('INSERT INTO dishes SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)', [
    toSqlJson(dishes.map((dish) => [dish.mealKey, dish.mealName, answersOfDish(dish) ?? {}])),
  ]);
  await db.runAsync(
    `UPDATE entries SET answers = given.value ->> 1 FROM json_each(?) AS given
      WHERE entries.id = given.value ->> 0`,
    [toSqlJson(withMealAnswers(meals, dishes).map(({ id, answers = {} }) => [id, answers]))],
  );
}
