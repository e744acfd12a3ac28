import { read } from '../db/connection';
import { selectAllRows } from '../db/rows';
import type { TableName } from '../domain/backup/userTables';

/** All that a table of the running app holds. */
export const storedRows = <Name extends TableName>(name: Name) => read((db) => selectAllRows(db, name));
