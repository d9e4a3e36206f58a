import { integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/schema';
import { createdAtColumn, idColumn } from '../database/columns';

/** A balance is the sum of the deltas. The unique key is what makes each charge and grant happen once. */
export const ledger = pgTable(
  'credit_ledger',
  {
    id: idColumn(),
    userId: ownerColumn(),
    delta: integer('delta').notNull(),
    reason: text('reason', { enum: ['plan_grant', 'pack', 'tryon', 'refund_adjust'] }).notNull(),
    refId: text('ref_id').notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [unique().on(table.userId, table.reason, table.refId)],
);
