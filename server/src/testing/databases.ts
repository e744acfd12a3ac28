import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

export interface ScratchDatabase {
  /** The setting that points a server at it. */
  environment: { DATABASE_FILE: string } | { DATABASE_URL: string };
  remove: () => Promise<void>;
}

export interface Engine {
  name: string;
  create: () => Promise<ScratchDatabase>;
}

export const SQLITE: Engine = {
  name: 'SQLite',
  async create() {
    const folder = mkdtempSync(join(tmpdir(), 'fodmap-server-'));
    return {
      environment: { DATABASE_FILE: join(folder, 'server.sqlite') },
      remove: async () => rmSync(folder, { recursive: true }),
    };
  },
};

function postgres(adminUrl: string): Engine {
  async function administer(statement: string): Promise<void> {
    const client = new Client(adminUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  return {
    name: 'PostgreSQL',
    async create() {
      const name = `test_${randomUUID().replaceAll('-', '')}`;
      await administer(`create database ${name}`);
      const url = new URL(adminUrl);
      url.pathname = name;
      return {
        environment: { DATABASE_URL: url.href },
        remove: () => administer(`drop database ${name} with (force)`),
      };
    },
  };
}

const { TEST_DATABASE_URL } = process.env;

export const ENGINES: readonly Engine[] = TEST_DATABASE_URL
  ? [SQLITE, postgres(TEST_DATABASE_URL)]
  : [SQLITE];
