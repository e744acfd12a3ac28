import { Migrator, type Migration } from 'kysely';
import type { Database } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': {
    async up({ schema }): Promise<void> {
      await schema
        .createTable('accounts')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('password_hash', 'text', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addColumn('reported_premium', 'integer', (column) => column.notNull().defaultTo(0))
        .addColumn('reported_trial_ends_at', 'bigint')
        .addColumn('reported_source', 'text')
        .addColumn('trial_ends_at', 'bigint')
        .addColumn('granted_until', 'bigint')
        .execute();
      await schema
        .createTable('sessions')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('account_id', 'text', (column) =>
          column.notNull().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
      await schema
        .createTable('counters')
        .addColumn('key', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .addColumn('used', 'integer', (column) => column.notNull())
        .addColumn('account_id', 'text', (column) => column.references('accounts.id').onDelete('cascade'))
        .addPrimaryKeyConstraint('counters_key', ['key', 'expires_at'])
        .execute();
      await schema.createIndex('sessions_account').on('sessions').column('account_id').execute();
      await schema.createIndex('counters_account').on('counters').column('account_id').execute();
    },
  },
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
