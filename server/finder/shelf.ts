import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { and, eq, gt } from 'drizzle-orm';
import { BATCH_ROWS, inBatches } from '../catalogue/batches';
import { looks, pictures } from '../catalogue/schema';
import type { Db } from '../database/database';

interface Entry {
  id: string;
  product: string;
  embedding: Int8Array;
  length: number;
}

/** One store's embeddings, in memory. */
export type Shelf = Entry[];

export interface Match {
  lookId: string;
  score: number;
}

const ENTRIES_A_TURN = 2000;

export function entryOf({ id, product, embedding }: Omit<Entry, 'length'>): Entry {
  let squares = 0;
  for (let i = 0; i < embedding.length; i++) squares += embedding[i] * embedding[i];
  return { id, product, embedding, length: Math.sqrt(squares) };
}

export async function loadShelf(db: Db, store: string): Promise<Shelf> {
  const select = (afterId: string): Promise<Omit<Entry, 'length'>[]> =>
    db
      .select({ id: looks.id, product: looks.product, embedding: pictures.embedding })
      .from(looks)
      .innerJoin(pictures, eq(pictures.hash, looks.picture))
      .where(and(eq(looks.store, store), eq(looks.listed, true), gt(looks.id, afterId)))
      .orderBy(looks.id)
      .limit(BATCH_ROWS);
  const shelf: Shelf = [];
  for await (const row of inBatches(select)) shelf.push(entryOf(row));
  return shelf;
}

function dotProduct(query: Float32Array, embedding: Int8Array): number {
  let sum = 0;
  for (let i = 0; i < embedding.length; i++) sum += query[i] * embedding[i];
  return sum;
}

/** The best products that score at least `floor`, each in its closest colour. It compares every one, so none is missed. */
export async function closestOn(shelf: Shelf, query: Float32Array, floor: number, count: number): Promise<Match[]> {
  let best: (Match & { product: string })[] = [];
  let bar = floor;
  for (let i = 0; i < shelf.length; i++) {
    if (i % ENTRIES_A_TURN === 0) await yieldToOthers();
    const { id, product, embedding, length } = shelf[i];
    const score = dotProduct(query, embedding) / length;
    if (!(score >= bar) || best.some((match) => match.product === product && match.score >= score)) continue;
    best = [...best.filter((match) => match.product !== product), { lookId: id, product, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, count);
    bar = best[count - 1]?.score ?? floor;
  }
  return best.map(({ lookId, score }) => ({ lookId, score }));
}
