import { read } from '../../db/connection';
import { selectEntriesById } from '../../db/entries';
import { selectScan } from '../../db/scans';
import type { EntryType, Moment } from '../../domain/diary/entries';
import { draftOfEntry, newDraft, type EntryDraft } from '../../domain/diary/entryDraft';
import { BLANK_MEAL, linkedTo } from '../../domain/diary/mealDraft';
import { momentNow } from '../../stores/clock';
import { mealNameOfScan } from '../../wording/scan/wordScans';

export type EntryRequest = {
  /** Edits that entry. The other fields are for a new one. */
  entryId?: string;
  type?: EntryType;
  scanId?: string;
  /** Now, when left out. */
  moment?: Moment;
};

export async function openDraft({
  entryId,
  type = 'meal',
  scanId,
  moment,
}: EntryRequest): Promise<EntryDraft | null> {
  if (entryId) {
    const [entry] = await read((db) => selectEntriesById(db, [entryId]));
    return entry ? draftOfEntry(entry) : null;
  }
  const scan = scanId ? await read((db) => selectScan(db, scanId)) : null;
  return newDraft(
    type,
    moment ?? momentNow(),
    scan ? linkedTo(BLANK_MEAL, scan, mealNameOfScan(scan)) : BLANK_MEAL,
  );
}
