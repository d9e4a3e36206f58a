import { Id, Refusal, type Page, type PageQuery } from '@tryon/contract';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from './database';

type Pageable = PgTable & { id: PgColumn; createdAt: PgColumn; $inferSelect: { id: string; createdAt: Date } };

const Cursor = z.tuple([z.coerce.number().int().min(0).max(1e14), Id]);

/** One page of a table's rows, newest first. Rows added meanwhile shift nothing. */
export async function selectPage<Table extends Pageable>(
  db: Db,
  table: Table,
  filter: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Table['$inferSelect']>> {
  const rows = (await db
    .select()
    .from(table as PgTable)
    .where(and(filter, cursor ? olderThan(table, cursor) : undefined))
    .orderBy(desc(table.createdAt), desc(table.id))
    .limit(limit + 1)) as Table['$inferSelect'][];
  const last = rows[limit - 1];
  return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? `${+last.createdAt}_${last.id}` : null };
}

function olderThan(table: Pageable, cursor: string): SQL {
  const parsed = Cursor.safeParse(cursor.split('_'));
  if (!parsed.success) throw new Refusal('invalid_request', 'The cursor did not come from this server.');
  const [time, id] = parsed.data;
  return sql`(${table.createdAt}, ${table.id}) < (${new Date(time).toISOString()}::timestamptz, ${id}::uuid)`;
}
