import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { asRefusal } from '../failures';
import type { Database, Db } from './database';

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

export async function openPostgres(connectionString: string, migrationsFolder: string, log: Logger): Promise<Database> {
  await migrateAlone(
    new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS }),
    migrationsFolder,
  );
  return connectPostgres(connectionString, log);
}

export function connectPostgres(connectionString: string, log: Logger): Database {
  const connection = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const pool = new pg.Pool({ ...connection, query_timeout: QUERY_TIMEOUT_MS, keepAlive: true });
  // A broken connection emits an error that would end the process. The pool replaces it.
  const reportLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', reportLoss).on('connect', (client) => client.on('error', reportLoss));
  const db = Object.assign(drizzle(pool), { transaction: transactionOn(pool) });
  return { db, queueOptions: { ...connection, max: 4 }, close: () => pool.end() };
}

/** Drizzle's own never gives back a connection whose BEGIN failed, so a few outages would use up the pool. */
function transactionOn(pool: pg.Pool): Db['transaction'] {
  return async (work, config) => {
    const client = await pool.connect();
    let broken = false;
    try {
      return await (drizzle(client) as Db).transaction(work, config);
    } catch (error) {
      broken = asRefusal(error).code === 'unavailable';
      throw error;
    } finally {
      client.release(broken);
    }
  };
}

/** Several processes may start at once; the lock lets one of them migrate. */
async function migrateAlone(client: pg.Client, migrationsFolder: string): Promise<void> {
  await client.connect().catch((cause: Error) => {
    throw new Error(`Cannot reach the database at DATABASE_URL: ${cause.message}`, { cause });
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('tryon migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
