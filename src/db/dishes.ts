import type { RememberedDish } from '../domain/diary/entries';
import { foldText } from '../domain/text/foldText';
import type { Database } from './database';
import { deleteRowsByKey, selectRowsByKey, upsertRows } from './rows';

export const selectDishesNamed = (db: Database, names: readonly string[]): Promise<RememberedDish[]> =>
  selectRowsByKey(db, 'dishes', names.map(foldText));

export const upsertDishes = (db: Database, dishes: readonly RememberedDish[]): Promise<void> =>
  upsertRows(db, 'dishes', dishes);

export const deleteDishesNamed = (db: Database, names: readonly string[]): Promise<void> =>
  deleteRowsByKey(db, 'dishes', names.map(foldText));
