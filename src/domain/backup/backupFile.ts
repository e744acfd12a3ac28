import { z } from 'zod';
import { diaryEntrySchema, dishSchema } from '../diary/entrySchemas';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { instantSchema } from '../instant';
import { LANGUAGES } from '../language';
import { scanSchema, taughtProductSchema } from '../scan/scan';
import { TOLERANCE_LEVELS } from '../scoring/tolerances';

const BACKUP_FORMAT = 'fodmap-food-diary';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 50_000_000;

function uniqueRows<Row extends z.ZodType>(row: Row, key: keyof z.output<Row>): z.ZodArray<Row> {
  return z.array(row).refine((rows) => new Set(rows.map((each) => each[key])).size === rows.length);
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const toleranceSchema = z.object({
  group: z.enum(FODMAP_GROUPS),
  level: z.enum(TOLERANCE_LEVELS),
  updatedAt: instantSchema,
});

/** Premium and the sign-in are left out on purpose: a file can grant neither. */
const backupSchema = z.object({
  exportedAt: instantSchema,
  language: z.enum(LANGUAGES).nullable(),
  tolerances: uniqueRows(toleranceSchema, 'group'),
  scans: uniqueRows(scanSchema, 'id'),
  taughtProducts: uniqueRows(taughtProductSchema, 'barcode'),
  entries: uniqueRows(diaryEntrySchema, 'id'),
  dishes: z.array(dishSchema),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupRefusal =
  { cause: 'tooLarge' | 'foreign' | 'newer' | 'incomplete' } | { cause: 'damaged'; place: string };

export function writeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backupSchema.encode(backup) });
}

/** Checks the whole file, so that a restore never starts on one that it can't finish. */
export function readBackup(text: string): { backup: Backup } | { refusal: BackupRefusal } {
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    return { refusal: { cause: text.includes(`"${BACKUP_FORMAT}"`) ? 'incomplete' : 'foreign' } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { refusal: { cause: 'foreign' } };
  if (header.data.version > BACKUP_VERSION) return { refusal: { cause: 'newer' } };

  const body = backupSchema.safeParse(json);
  if (body.success) return { backup: body.data };
  return { refusal: { cause: 'damaged', place: z.core.toDotPath(body.error.issues[0]?.path ?? []) } };
}
