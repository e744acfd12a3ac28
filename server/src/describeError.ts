/** The kind of an error and where it arose. Its message is left out: a database's can quote a row. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return 'Unknown error';
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  const frames = error.stack?.replace(error.message, '').match(/^ +at .+$/gm) ?? [];
  return [`${error.name}${code}`, ...frames].join('\n');
}
