import { resultSize, type TryOn } from '@tryon/contract';
import { inArray } from 'drizzle-orm';
import type { Db } from '../database/database';
import { found } from '../database/rows';
import { favoriteIds } from '../favorites/favorites';
import { findGarments, presentGarment } from '../garments/garments';
import { bodyPhotos } from '../photos/schema';
import { pictureUrl, thumbnailUrl } from '../pictures/pictures';
import type { TryOnRow } from './schema';

/** One user's try-ons as the API shows them, in three queries however many they are. */
export async function presentTryOns(db: Db, userId: string, rows: TryOnRow[]): Promise<TryOn[]> {
  const [photos, garments, marked] = await Promise.all([
    db
      .select()
      .from(bodyPhotos)
      .where(
        inArray(
          bodyPhotos.id,
          rows.map((row) => row.bodyPhotoId),
        ),
      ),
    findGarments(
      db,
      userId,
      rows.flatMap((row) => row.garmentIds),
    ),
    favoriteIds(
      db,
      userId,
      'tryon',
      rows.map((row) => row.id),
    ),
  ]);
  return rows.map(({ id, bodyPhotoId, garmentIds, quality, status, errorCode, picture, changedArea, ...times }) => {
    const photo = found(
      photos.filter((photo) => photo.id === bodyPhotoId),
      'body photo',
    );
    return {
      id,
      bodyPhotoId,
      garmentIds,
      garments: garments.splice(0, garmentIds.length).map(presentGarment),
      quality,
      status,
      errorCode,
      creditCharged: status === 'succeeded',
      beforeUrl: pictureUrl(photo.picture),
      resultUrl: picture && pictureUrl(picture),
      thumbnailUrl: picture && thumbnailUrl(picture),
      ...resultSize(photo, quality),
      changedArea,
      favorite: marked.has(id),
      createdAt: times.createdAt.toISOString(),
      finishedAt: times.finishedAt?.toISOString() ?? null,
    };
  });
}
