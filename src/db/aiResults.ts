import type { AiResult } from '../domain/api/schemas';
import type { Scan } from '../domain/scans/scan';
import type { Database } from './database';

/** Changes nothing when the scan was deleted, or its text edited, while the analysis ran. */
export async function attachAiResult(db: Database, analysed: Scan, result: AiResult): Promise<void> {
  await db.runAsync('UPDATE scans SET aiResult = ? WHERE id = ? AND ingredientsText = ?', [
    JSON.stringify(result),
    analysed.id,
    analysed.ingredientsText,
  ]);
}
