import type { z } from 'zod';
import { dayOf } from '../diary/days';
import { diaryEntrySchema, rememberedDishSchema } from '../diary/entries';
import { planSchema } from '../plan/plan';
import { productKeyOf } from '../scan/productKey';
import { foodTestSchema } from '../foodTests/foodTest';
import { scanSchema, starSchema, taughtProductSchema } from '../scan/scan';
import { searchTextOf } from '../scan/search';
import { foodToleranceSchema, toleranceSchema } from '../scoring/tolerances';
import { foldText } from '../text/foldText';

/** An object, or a discriminated union of objects. Each field is the column of that name. */
export type RowSchema = z.ZodObject | z.ZodDiscriminatedUnion<readonly z.ZodObject[]>;

export interface UserTable<Row> {
  /** The column that no two rows share. */
  key: string;
  /** The columns that order an export, if not the key. */
  order?: readonly string[];
  /** Columns that only serve queries. They follow from the row, and are never read back or exported. */
  derived?: Record<string, (row: Row) => string | number | null>;
}

function table<Schema extends RowSchema>(
  schema: Schema,
  layout: UserTable<z.output<Schema>>,
): UserTable<z.output<Schema>> & { schema: Schema } {
  return { schema, ...layout };
}

/** All that is exported, restored and deleted, under the name that it has in the database and in a file. */
export const USER_TABLES = {
  tolerances: table(toleranceSchema, { key: 'group' }),
  foodTolerances: table(foodToleranceSchema, { key: 'foodId' }),
  scans: table(scanSchema, {
    key: 'id',
    order: ['createdAt', 'id'],
    derived: { searchText: searchTextOf, productKey: productKeyOf },
  }),
  taughtProducts: table(taughtProductSchema, { key: 'barcode' }),
  stars: table(starSchema, { key: 'productKey' }),
  entries: table(diaryEntrySchema, {
    key: 'id',
    order: ['day', 'at', 'id'],
    derived: { day: dayOf, mealKey: (entry) => (entry.type === 'meal' ? foldText(entry.mealName) : null) },
  }),
  dishes: table(rememberedDishSchema, {
    key: 'mealKey',
    derived: { mealKey: (dish) => foldText(dish.mealName) },
  }),
  foodTests: table(foodTestSchema, { key: 'id', order: ['startedAt', 'id'] }),
  plans: table(planSchema, { key: 'id', order: ['startedAt', 'id'] }),
};

export type TableName = keyof typeof USER_TABLES;
export type RowOf<Name extends TableName> = z.output<(typeof USER_TABLES)[Name]['schema']>;
export type UserData = { [Name in TableName]: RowOf<Name>[] };

export const TABLE_NAMES = Object.keys(USER_TABLES) as TableName[];

/** A table for code that treats all tables alike. */
export const tableNamed = (name: TableName): UserTable<object> & { schema: RowSchema } =>
  USER_TABLES[name] as UserTable<object> & { schema: RowSchema };

export function forEveryTable<Value>(valueOf: (name: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, valueOf(name)])) as Record<TableName, Value>;
}
