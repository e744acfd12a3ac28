import { z } from 'zod';
import { instantSchema } from '../instant';
import { exportedSettingsSchema } from '../settings';
import { upgradeParts, upgradeRow, UPGRADES, type Unchecked, type Upgrade } from './upgrades';
import { forEveryTable, tableNamed, type TableName, type UserData } from './userTables';

const BACKUP_FORMAT = 'fodmap-food-diary';
export const BACKUP_VERSION = UPGRADES.length + 1;
/** Holds for writing and reading alike, and keeps the text within what a JavaScript string can hold. */
export const MAX_BACKUP_MEGABYTES = 200;

export const fitsBackup = (bytes: number): boolean => bytes <= MAX_BACKUP_MEGABYTES * 1_000_000;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const particularsSchema = z.object({ exportedAt: instantSchema, ...exportedSettingsSchema.shape });

export type Backup = z.infer<typeof particularsSchema> & UserData;

export type BackupRefusal =
  | { cause: 'tooLarge' | 'notUtf8' | 'foreign' | 'newer' | 'incomplete' }
  | { cause: 'damaged'; place: string };

export type BackupReading = { backup: Backup } | { refusal: BackupRefusal };

export function writeBackup(backup: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...particularsSchema.encode(backup),
    ...forEveryTable((name) => z.array(tableNamed(name).schema).encode(backup[name])),
  });
}

class Damage extends Error {
  constructor(readonly path: PropertyKey[]) {
    super();
  }
}

/** Listing every fault of a long list would take more memory than a phone has. */
const UP_TO_FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

function checked<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  path: PropertyKey[],
): z.output<Schema> {
  const result = schema.safeParse(value, UP_TO_FIRST_FAULT);
  if (result.success) return result.data;
  throw new Damage([...path, ...(result.error.issues[0]?.path ?? [])]);
}

/** Row by row, so that the first damaged one ends the work. */
function readTable(name: TableName, rows: unknown, upgrades: readonly Upgrade[]): Unchecked[] {
  if (!Array.isArray(rows)) throw new Damage([name]);
  const { schema, key, derived } = tableNamed(name);
  const read = rows.map((row, index) => checked(schema, upgradeRow(name, row, upgrades), [name, index]));
  // Storing would keep only one of two rows with the same key. A derived key is no part of the file.
  if (!derived?.[key] && new Set(read.map((row) => row[key])).size < read.length) throw new Damage([name]);
  return read;
}

/** Checks the whole file, so that a restore never starts on one that it can't finish. */
export function readBackup(text: string, allUpgrades: readonly Upgrade[] = UPGRADES): BackupReading {
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    return { refusal: { cause: text.includes(`"${BACKUP_FORMAT}"`) ? 'incomplete' : 'foreign' } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { refusal: { cause: 'foreign' } };
  if (header.data.version > allUpgrades.length + 1) return { refusal: { cause: 'newer' } };

  const upgrades = allUpgrades.slice(header.data.version - 1);
  const file = upgradeParts(json as Unchecked, upgrades);
  try {
    const particulars = checked(particularsSchema, file, []);
    const tables = forEveryTable((name) => readTable(name, file[name], upgrades)) as UserData;
    return { backup: { ...particulars, ...tables } };
  } catch (error) {
    if (error instanceof Damage)
      return { refusal: { cause: 'damaged', place: z.core.toDotPath(error.path) } };
    throw error;
  }
}

/** An editor that saved the file in another encoding has lost characters, so that is refused, not mended. */
export function readBackupBytes(bytes: Uint8Array): BackupReading {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { refusal: { cause: 'notUtf8' } };
  }
  return readBackup(text);
}
