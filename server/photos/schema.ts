import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/schema';
import { createdAtColumn, idColumn } from '../database/columns';

/** Accepted photos. A user's newest is the current one; older ones stay while a try-on shows them. */
export const bodyPhotos = pgTable(
  'body_photos',
  {
    id: idColumn(),
    userId: ownerColumn(),
    picture: text('picture').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
export type PhotoRow = typeof bodyPhotos.$inferSelect;
