import type { Plan, Subscription } from '@tryon/contract';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/schema';
import { timeColumn } from '../database/columns';

export const subscriptions = pgTable(
  'subscriptions',
  {
    userId: ownerColumn().primaryKey(),
    plan: text('plan').$type<Plan>().notNull(),
    status: text('status').$type<Subscription['status']>().notNull(),
    purchaseId: text('purchase_id').notNull(),
    startedAt: timeColumn('started_at').notNull(),
    /** Periods paid so far. Each end is counted from the start, so a short month does not move the renewal day. */
    periods: integer('periods').notNull(),
    currentPeriodEnd: timeColumn('current_period_end').notNull(),
  },
  (table) => [index().on(table.status, table.currentPeriodEnd)],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;
