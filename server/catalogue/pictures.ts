import { createHash } from 'node:crypto';
import { and, eq, notExists } from 'drizzle-orm';
import type { Context } from '../context';
import { looks, pictures } from './schema';

export const originalKey = (hash: string): string => `catalogue/${hash}.original`;
export const thumbnailKey = (hash: string): string => `catalogue/${hash}.jpeg`;
export const thumbnailPath = (hash: string): string => `/catalogue/pictures/${hash}`;

/** A quarter of the size. Only the direction matters, so the scale is not kept. */
export function quantize(embedding: Float32Array): Int8Array {
  const largest = Math.max(...embedding.map(Math.abs));
  return Int8Array.from(embedding, (value) => Math.round((value / largest) * 127));
}

/** Describes and stores a picture, unless the catalogue has it. The shop's own file is kept for try-ons. */
export async function addPicture({ db, engine, storage }: Context, bytes: Uint8Array): Promise<string> {
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  if ((await db.$count(pictures, eq(pictures.hash, hash))) > 0) return hash;
  const { embedding, thumbnail } = await engine.describe(bytes);
  await Promise.all([storage.put(originalKey(hash), bytes), storage.put(thumbnailKey(hash), thumbnail)]);
  await db
    .insert(pictures)
    .values({ hash, embedding: quantize(embedding) })
    .onConflictDoNothing();
  return hash;
}

/** Removes those of the pictures that no product shows. */
export async function releasePictures({ db, storage }: Context, hashes: Iterable<string>): Promise<void> {
  for (const hash of new Set(hashes)) {
    const unused = notExists(db.select().from(looks).where(eq(looks.picture, hash)));
    const removed = await db
      .delete(pictures)
      .where(and(eq(pictures.hash, hash), unused))
      .returning({ hash: pictures.hash });
    if (removed.length > 0)
      await Promise.all([originalKey(hash), thumbnailKey(hash)].map((key) => storage.remove(key)));
  }
}
