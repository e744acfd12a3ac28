import type { Dish } from '../domain/diary/entrySchemas';
import { foldText } from '../domain/text/foldText';
import { toSqlJson, upsertRows, type Database } from './database';

const COLUMNS = ['mealName', 'groups', 'doubtfulGroups', 'foodIds'];

type DishRow = Record<Exclude<keyof Dish, 'groups'>, string> & { groups: string | null };

function toDish({ mealName, groups, doubtfulGroups, foodIds }: DishRow): Dish {
  return {
    mealName,
    groups: JSON.parse(groups ?? 'null'),
    doubtfulGroups: JSON.parse(doubtfulGroups),
    foodIds: JSON.parse(foodIds),
  };
}

export async function selectAllDishes(db: Database): Promise<Dish[]> {
  return (await db.getAllAsync<DishRow>('SELECT * FROM dishes ORDER BY mealKey', [])).map(toDish);
}

const AMONG_NAMES = 'WHERE mealKey IN (SELECT value FROM json_each(?))';
const keysOf = (names: readonly string[]): string[] => [toSqlJson(names.map(foldText))];

export async function selectDishesNamed(db: Database, names: readonly string[]): Promise<Dish[]> {
  return (await db.getAllAsync<DishRow>(`SELECT * FROM dishes ${AMONG_NAMES}`, keysOf(names))).map(toDish);
}

export async function deleteDishesNamed(db: Database, names: readonly string[]): Promise<void> {
  await db.runAsync(`DELETE FROM dishes ${AMONG_NAMES}`, keysOf(names));
}

export function upsertDishes(db: Database, dishes: readonly Dish[]): Promise<void> {
  const rows = dishes.map((dish) => ({ ...dish, mealKey: foldText(dish.mealName) }));
  return upsertRows(db, 'dishes', [...COLUMNS, 'mealKey'], rows);
}
