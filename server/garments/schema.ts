import type { Category, Garment } from '@tryon/contract';
import { boolean, index, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/schema';
import { createdAtColumn, idColumn } from '../database/columns';

export const garments = pgTable(
  'garments',
  {
    id: idColumn(),
    userId: ownerColumn(),
    source: text('source').$type<Garment['source']>().notNull(),
    picture: text('picture').notNull(),
    name: text('name').notNull().default(''),
    category: text('category').$type<Category>().notNull(),
    alternatives: text('alternatives').array().$type<Category[]>().notNull(),
    productUrl: text('product_url'),
    price: numeric('price', { mode: 'number' }),
    currency: text('currency'),
    inWardrobe: boolean('in_wardrobe').notNull().default(false),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId, table.inWardrobe, table.createdAt, table.id)],
);
export type GarmentRow = typeof garments.$inferSelect;
