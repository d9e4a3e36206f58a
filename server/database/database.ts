import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';
import type { Logger } from 'pino';
import { packagePath } from '../paths';
import type { Settings } from '../settings';

/**
 * The database, or a transaction on it. Inside a transaction use only the transaction:
 * the embedded database has one connection, and a query beside it waits forever.
 */
export type Db = PgDatabase<Results>;

interface Results extends PgQueryResultHKT {
  type: { rows: unknown[] };
}

export interface Database {
  db: Db;
  /** How pg-boss reaches the same database. */
  queueOptions: ConstructorOptions;
  close(): Promise<void>;
}

/** When another process holds the embedded database, a guest works through that process, and an owner refuses. */
export type Role = 'owner' | 'guest';

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Logger, role: Role): Promise<Database> {
  const migrationsFolder = packagePath('server/database/migrations');
  return DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL, migrationsFolder, log)
    : (await import('./embedded')).openEmbedded(DATA_DIR, migrationsFolder, role, log);
}
