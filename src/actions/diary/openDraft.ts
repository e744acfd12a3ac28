import { read } from '../../db/connection';
import type { Database } from '../../db/database';
import { selectDishesNamed } from '../../db/dishes';
import { selectEntriesSavedWith } from '../../db/entries';
import { withPresentRecipes } from '../../db/presentRecipes';
import { selectScan } from '../../db/scans';
import type { EntryType, MealEntry, Moment } from '../../domain/diary/entries';
import {
  draftEatenAgain,
  draftOfEntries,
  newDraft,
  remedyDraft,
  type EntryDraft,
} from '../../domain/diary/entryDraft';
import { BLANK_MEAL, linkedTo } from '../../domain/diary/mealDraft';
import { momentNow } from '../../stores/clock';
import { mealNameOfScan } from '../../wording/scan/wordScans';

export type EntryRequest = {
  /** Edits that entry, or the meal that it is a food of. The other fields are for a new one. */
  entryId?: string;
  /** A remedy is a note that names one. */
  type?: EntryType | 'remedy';
  scanId?: string;
  mealName?: string;
  portion?: MealEntry['portion'];
  /** An entry of a meal that is eaten again. */
  repeatOf?: string;
  /** Now, when left out. */
  moment?: Moment;
};

async function selectToRepeat(db: Database, entryId: string, moment: Moment): Promise<EntryDraft | null> {
  const saved = (await selectEntriesSavedWith(db, entryId)).filter((entry) => entry.type === 'meal');
  const foods = await withPresentRecipes(db, saved);
  const dishes = await selectDishesNamed(
    db,
    foods.map(({ mealName }) => mealName),
  );
  return foods.length > 0 ? draftEatenAgain(foods, moment, dishes) : null;
}

export async function openDraft({
  entryId,
  type = 'meal',
  scanId,
  mealName = '',
  portion = BLANK_MEAL.portion,
  repeatOf,
  moment,
}: EntryRequest): Promise<EntryDraft | null> {
  if (repeatOf) return read((db) => selectToRepeat(db, repeatOf, moment ?? momentNow()));
  if (entryId) return draftOfEntries(await read((db) => selectEntriesSavedWith(db, entryId)));
  if (type === 'remedy') return remedyDraft('', moment ?? momentNow());
  const scan = scanId ? await read((db) => selectScan(db, scanId)) : null;
  const meal = { ...BLANK_MEAL, mealName, portion };
  return newDraft(type, moment ?? momentNow(), scan ? linkedTo(meal, scan, mealNameOfScan(scan)) : meal);
}
