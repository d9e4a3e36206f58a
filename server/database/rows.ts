import { Refusal } from '@tryon/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** The row with this id, if it is this user's. */
export function ownedRow(table: { id: PgColumn; userId: PgColumn }, userId: string, id: string): SQL | undefined {
  return and(eq(table.id, id), eq(table.userId, userId));
}

/** The first row. Another user's row is refused in the same words as a missing one. */
export function found<Row>(rows: (Row | undefined)[], what: string): Row {
  if (!rows[0]) throw new Refusal('not_found', `There is no such ${what}.`);
  return rows[0];
}

/** By the database's clock, which all processes share. */
export const secondsAgo = (seconds: number): SQL => sql`now() - make_interval(secs => ${seconds})`;

/** Unlike `inArray`, one statement with one parameter, however many the ids are. */
export const isAmong = (column: PgColumn, ids: string[]): SQL => sql`${column} = any(${sql.param(ids)})`;
