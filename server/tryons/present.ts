import { resultSize, type TryOn } from '@tryon/contract';
import type { Db } from '../database/database';
import { found, isAmong } from '../database/rows';
import { favoriteIds } from '../favorites/favorites';
import { findGarments, presentGarment } from '../garments/garments';
import type { GarmentRow } from '../garments/schema';
import { bodyPhotos, type PhotoRow } from '../photos/schema';
import { pictureUrl, thumbnailUrl } from '../pictures/pictures';
import type { TryOnRow } from './schema';

export function presentTryOn(row: TryOnRow, photo: PhotoRow, outfit: GarmentRow[], favorite: boolean): TryOn {
  const { id, bodyPhotoId, garmentIds, quality, status, errorCode, picture, changedArea } = row;
  return {
    id,
    bodyPhotoId,
    garmentIds,
    garments: outfit.map(presentGarment),
    quality,
    status,
    errorCode,
    creditCharged: status === 'succeeded',
    beforeUrl: pictureUrl(photo.picture),
    resultUrl: picture && pictureUrl(picture),
    thumbnailUrl: picture && thumbnailUrl(picture),
    ...resultSize(photo, quality),
    changedArea,
    favorite,
    createdAt: row.createdAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
  };
}

/** One user's try-ons, in three queries however many they are. They run at once, so not in a transaction. */
export async function presentTryOns(db: Db, userId: string, rows: TryOnRow[]): Promise<TryOn[]> {
  const ids = rows.map((row) => row.id);
  const photoIds = rows.map((row) => row.bodyPhotoId);
  const garmentIds = rows.flatMap((row) => row.garmentIds);
  const [photos, garments, marked] = await Promise.all([
    db.select().from(bodyPhotos).where(isAmong(bodyPhotos.id, photoIds)),
    findGarments(db, userId, garmentIds),
    favoriteIds(db, userId, 'tryon', ids),
  ]);
  return rows.map((row) => {
    const photo = found([photos.find(({ id }) => id === row.bodyPhotoId)], 'body photo');
    return presentTryOn(row, photo, garments.splice(0, row.garmentIds.length), marked.has(row.id));
  });
}
