import { z } from 'zod';
import { tableNamed, type RowSchema, type TableName } from '../domain/backup/userTables';

/** SQLite has no booleans, lists or objects: it holds those as 0 or 1, and as JSON. */
type Kind = 'plain' | 'boolean' | 'json';

function kindOf(field: z.core.$ZodType): Kind {
  if (field instanceof z.ZodNullable || field instanceof z.ZodReadonly) return kindOf(field.unwrap());
  if (field instanceof z.ZodPipe) return kindOf(field.out);
  const { type } = field._zod.def;
  if (type === 'boolean') return 'boolean';
  if (['string', 'number', 'enum', 'literal'].includes(type)) return 'plain';
  if (['array', 'tuple', 'object', 'record'].includes(type)) return 'json';
  throw new Error(`No column holds a field of type "${type}". One that may be missing is nullable.`);
}

const READING: Record<Kind, (column: string) => string> = {
  plain: (column) => column,
  boolean: (column) => `json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`,
  json: (column) => `json(${column})`,
};

function objectAsJson({ shape }: z.ZodObject): string {
  const fields = Object.entries(shape).map(
    ([name, field]) => `'${name}', ${READING[kindOf(field)](`"${name}"`)}`,
  );
  return `json_object(${fields.join(', ')})`;
}

/** The SQL expression that gives a row as the JSON of its schema's type. */
export function rowAsJson(schema: RowSchema): string {
  if (schema instanceof z.ZodObject) return objectAsJson(schema);
  const { discriminator } = schema.def;
  const cases = schema.options.map(
    (option) => `WHEN '${(option.shape[discriminator] as z.ZodLiteral).value}' THEN ${objectAsJson(option)}`,
  );
  return `CASE "${discriminator}" ${cases.join(' ')} END`;
}

export function columnsOf(name: TableName): string[] {
  const { schema, derived = {} } = tableNamed(name);
  const objects = schema instanceof z.ZodObject ? [schema] : schema.options;
  return [...new Set([...objects.flatMap(({ shape }) => Object.keys(shape)), ...Object.keys(derived)])];
}
