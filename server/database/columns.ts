import { sql, type HasDefault, type IsPrimaryKey, type NotNull } from 'drizzle-orm';
import { timestamp, uuid, type PgTimestampBuilderInitial, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';

export const idColumn = (): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<'id'>>>> =>
  uuid('id').primaryKey().defaultRandom();

/** In milliseconds, like a Date, so that a page's cursor names a row exactly. */
export const timeColumn = (name: string): PgTimestampBuilderInitial<string> =>
  timestamp(name, { withTimezone: true, precision: 3 });

export const createdAtColumn = (): HasDefault<NotNull<PgTimestampBuilderInitial<string>>> =>
  timeColumn('created_at')
    .notNull()
    .default(sql`clock_timestamp()`);
