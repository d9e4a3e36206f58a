import { setImmediate as yieldToOthers } from 'node:timers/promises';

/** The embedded database holds the event loop for a whole query, so long lists are read in short ones. */
export const BATCH_ROWS = 200;

/** `select` answers up to BATCH_ROWS rows whose ids follow the given one, in order. */
export async function* inBatches<Row extends { id: string }>(
  select: (afterId: string) => Promise<Row[]>,
): AsyncGenerator<Row> {
  let rows = await select('00000000-0000-0000-0000-000000000000');
  while (rows.length > 0) {
    yield* rows;
    await yieldToOthers();
    rows = await select(rows.at(-1)!.id);
  }
}
