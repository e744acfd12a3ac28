import { read } from '../../db/connection';
import { selectEntriesSavedWith } from '../../db/entries';
import { selectScan } from '../../db/scans';
import type { EntryType, Moment } from '../../domain/diary/entries';
import { draftOfEntries, newDraft, remedyDraft, type EntryDraft } from '../../domain/diary/entryDraft';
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
  /** Now, when left out. */
  moment?: Moment;
};

export async function openDraft({
  entryId,
  type = 'meal',
  scanId,
  mealName = '',
  moment,
}: EntryRequest): Promise<EntryDraft | null> {
  if (entryId) return draftOfEntries(await read((db) => selectEntriesSavedWith(db, entryId)));
  if (type === 'remedy') return remedyDraft('', moment ?? momentNow());
  const scan = scanId ? await read((db) => selectScan(db, scanId)) : null;
  const meal = { ...BLANK_MEAL, mealName };
  return newDraft(type, moment ?? momentNow(), scan ? linkedTo(meal, scan, mealNameOfScan(scan)) : meal);
}
