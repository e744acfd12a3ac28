import type { Generated, Kysely, Selectable } from 'kysely';

// Times are milliseconds since the epoch, and flags 0 or 1: both read the same in SQLite and PostgreSQL.

interface AccountsTable {
  id: string;
  email: string;
  password_hash: string;
  created_at: number;
  /** The `reported_` columns hold the app's last word, which nothing has verified. */
  reported_premium: Generated<number>;
  reported_trial_ends_at: number | null;
  reported_source: string | null;
  trial_ends_at: number | null;
  granted_until: number | null;
}

interface SessionsTable {
  token_hash: string;
  account_id: string;
  expires_at: number;
}

interface CountersTable {
  key: string;
  expires_at: number;
  used: number;
  account_id: string | null;
}

export interface Tables {
  accounts: AccountsTable;
  sessions: SessionsTable;
  counters: CountersTable;
}

export type Database = Kysely<Tables>;
export type Account = Selectable<AccountsTable>;
