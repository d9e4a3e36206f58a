import { randomUUID } from 'node:crypto';
import type { BodyPhoto } from '@tryon/contract';
import { and, desc, eq, notExists } from 'drizzle-orm';
import { withUserLocked } from '../accounts/lock';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { pictureUrl, removePicture, storePicture, thumbnailUrl } from '../pictures/pictures';
import { tryOns } from '../tryons/schema';
import { bodyPhotos, type PhotoRow } from './schema';
import { startStudy } from './study';

export function presentPhoto({ id, width, height, picture }: PhotoRow): BodyPhoto {
  const urls = { imageUrl: pictureUrl(picture), thumbnailUrl: thumbnailUrl(picture) };
  return { id, width, height, status: 'ready', rejectReason: null, ...urls };
}

export async function currentPhoto(db: Db, userId: string): Promise<PhotoRow | undefined> {
  const photos = db.select().from(bodyPhotos).where(eq(bodyPhotos.userId, userId));
  return (await photos.orderBy(desc(bodyPhotos.createdAt)).limit(1))[0];
}

/** Checks an upload, and makes it the current photo if it passes. */
export async function replacePhoto(context: Context, userId: string, upload: Uint8Array): Promise<BodyPhoto> {
  const verdict = await context.engine.checkPhoto(upload);
  if (verdict.status === 'rejected') {
    const { width, height, status, reason } = verdict;
    return { id: randomUUID(), width, height, status, rejectReason: reason, imageUrl: null, thumbnailUrl: null };
  }

  const { width, height } = verdict.picture;
  const { photo, unused } = await storePicture(context, userId, verdict, (picture) =>
    withUserLocked(context.db, userId, async (tx) => {
      const shown = tx.select({ id: tryOns.id }).from(tryOns).where(eq(tryOns.bodyPhotoId, bodyPhotos.id));
      const unused = await tx
        .delete(bodyPhotos)
        .where(and(eq(bodyPhotos.userId, userId), notExists(shown)))
        .returning();
      const [photo] = await tx.insert(bodyPhotos).values({ userId, picture, width, height }).returning();
      return { photo, unused };
    }),
  );
  startStudy(context, photo, { picture: verdict.picture.bytes, analysis: verdict.analysis });
  await Promise.all(unused.map(({ picture }) => removePicture(context, userId, picture)));
  return presentPhoto(photo);
}
