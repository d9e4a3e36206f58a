import { and, between, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database';
import { looks } from './schema';

const ROWS_A_BATCH = 150;
const ID_PREFIXES = 2 ** 32;

/**
 * A store's looks, in short queries, since the embedded database holds the event loop for a whole one. Ids are hashes,
 * so equal ranges hold about equal shares. With a LIMIT instead, a planner without statistics sorts all rows each time.
 */
export async function* looksInBatches<Row>(
  db: Db,
  store: string,
  select: (batch: SQL | undefined) => Promise<Row[]>,
): AsyncGenerator<Row> {
  const ofStore = eq(looks.store, store);
  const batches = Math.ceil((await db.$count(looks, ofStore)) / ROWS_A_BATCH);
  const startOf = (batch: number): number => Math.floor((batch * ID_PREFIXES) / batches);
  const idAt = (prefix: number, rest: string): string => prefix.toString(16).padStart(8, '0').padEnd(32, rest);
  for (let batch = 0; batch < batches; batch++) {
    yield* await select(and(ofStore, between(looks.id, idAt(startOf(batch), '0'), idAt(startOf(batch + 1) - 1, 'f'))));
  }
}
