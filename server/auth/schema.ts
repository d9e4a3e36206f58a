import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/schema';
import { createdAtColumn, idColumn, timeColumn } from '../database/columns';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: ownerColumn(),
    usedAt: timeColumn('used_at').notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.usedAt)],
);

/** Codes that were sent and not yet answered. Only an address's newest one works. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: idColumn(),
    email: text('email').notNull(),
    /** Where the mail ends up; several spellings of an address share it. */
    mailbox: text('mailbox').notNull(),
    codeHash: text('code_hash').notNull(),
    tries: integer('tries').notNull().default(0),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.email), index().on(table.mailbox)],
);

export const nonces = pgTable('nonces', { hash: text('hash').primaryKey(), createdAt: createdAtColumn() });
