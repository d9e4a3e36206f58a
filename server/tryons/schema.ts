import type { Area, ErrorCode, Quality, TryOnStatus } from '@tryon/contract';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/schema';
import { createdAtColumn, idColumn, timeColumn } from '../database/columns';
import { bodyPhotos } from '../photos/schema';

export const isRunning = sql`status in ('queued', 'generating')`;

export const tryOns = pgTable(
  'tryons',
  {
    id: idColumn(),
    userId: ownerColumn(),
    bodyPhotoId: uuid('body_photo_id')
      .notNull()
      .references(() => bodyPhotos.id, { onDelete: 'cascade' }),
    garmentIds: uuid('garment_ids').array().notNull(),
    quality: text('quality').$type<Quality>().notNull(),
    idempotencyKey: text('idempotency_key'),
    status: text('status').$type<TryOnStatus>().notNull().default('queued'),
    errorCode: text('error_code').$type<ErrorCode>(),
    picture: text('picture'),
    changedArea: jsonb('changed_area').$type<Area>(),
    createdAt: createdAtColumn(),
    startedAt: timeColumn('started_at'),
    finishedAt: timeColumn('finished_at'),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.bodyPhotoId),
    index('tryons_running_index').on(table.userId).where(isRunning),
    unique().on(table.userId, table.idempotencyKey),
  ],
);
export type TryOnRow = typeof tryOns.$inferSelect;

export const hasEnded = ({ status }: TryOnRow): boolean => status !== 'queued' && status !== 'generating';
