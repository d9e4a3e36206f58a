import type { Locale, Quality } from '@tryon/contract';
import { index, jsonb, pgTable, text, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import type { NotNull } from 'drizzle-orm';
import type { AppleGrant } from '../auth/apple';
import { createdAtColumn, idColumn, timeColumn } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    /** `email:ADDRESS`, `apple:SUB` or `google:SUB`. */
    authSubject: text('auth_subject').notNull().unique(),
    email: text('email'),
    locale: text('locale').$type<Locale>().notNull().default('en'),
    defaultQuality: text('default_quality').$type<Quality>().notNull().default('fast'),
    appleGrant: jsonb('apple_grant').$type<AppleGrant>(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.email)],
);

/** Rows with this column go when their user is deleted. */
export const ownerColumn = (): NotNull<PgUUIDBuilderInitial<'user_id'>> =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** What is left to do for a deleted account, kept only until it is done. */
export const erasures = pgTable('erasures', {
  userId: uuid('user_id').primaryKey(),
  appleGrant: jsonb('apple_grant').$type<AppleGrant>(),
  triedAt: timeColumn('tried_at').notNull().defaultNow(),
});
