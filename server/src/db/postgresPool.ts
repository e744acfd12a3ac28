import { Pool, TypeOverrides, types, type PoolClient, type QueryConfig } from 'pg';

/** A pool in which nothing waits for longer than `patienceMs`, whatever the database or the network does. */
export function postgresPool(url: string, patienceMs: number): Pool {
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  // Makes the database give up too. As a start-up parameter, PgBouncer would refuse it.
  const limitStatements = { text: `set statement_timeout = ${patienceMs}`, query_timeout: patienceMs };
  const pool = new Pool({
    connectionString: url,
    types: numbers,
    connectionTimeoutMillis: patienceMs,
    onConnect: (client) => client.query(limitStatements as QueryConfig),
    // A hung connection never answers the goodbye, and would keep the process alive.
    allowExitOnIdle: true,
  });
  // The pool replaces a dropped connection. Without listeners, the drop would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  // A query's own timeout would hand the hung connection back to the pool. Ending it frees its place.
  const deadlines = new WeakMap<PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    deadlines.set(
      client,
      setTimeout(() => void client.end(), patienceMs),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(deadlines.get(client)));
  return pool;
}
