import type { FavoriteKind } from '@tryon/contract';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/schema';
import { createdAtColumn, idColumn } from '../database/columns';

export const favorites = pgTable(
  'favorites',
  {
    id: idColumn(),
    userId: ownerColumn(),
    kind: text('kind').$type<FavoriteKind>().notNull(),
    targetId: uuid('target_id').notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique().on(table.userId, table.kind, table.targetId),
    index().on(table.userId, table.kind, table.createdAt, table.id),
  ],
);
