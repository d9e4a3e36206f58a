import type { Attributes } from '@tryon/contract';
import { index, jsonb, pgTable, real, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/schema';
import { looks } from '../catalogue/schema';
import { createdAtColumn, idColumn } from '../database/columns';

/** A user has one hit for a product, whichever searches found it, so it is a favourite in all of them or none. */
export const hits = pgTable(
  'hits',
  {
    id: idColumn(),
    userId: ownerColumn(),
    lookId: uuid('look_id')
      .notNull()
      .references(() => looks.id),
    /** In the latest search that found it. */
    score: real('score').notNull(),
  },
  (table) => [unique().on(table.userId, table.lookId), index().on(table.lookId)],
);

export const searches = pgTable(
  'searches',
  {
    id: idColumn(),
    userId: ownerColumn(),
    picture: text('picture').notNull(),
    attributes: jsonb('attributes').$type<Attributes>().notNull(),
    /** Best first. */
    results: jsonb('results').$type<{ hitId: string; score: number }[]>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId)],
);
export type SearchRow = typeof searches.$inferSelect;
