import { z } from 'zod';
import { Area, Id, PageQuery, PicturePath, Timestamp } from './common';
import { ErrorCode } from './errors';
import { Garment, type Category } from './garments';

export const Quality = z.enum(['fast', 'hd']);
export type Quality = z.infer<typeof Quality>;

export const OUTFIT_SIZE = { min: 2, max: 4 } as const;
const MIN_RESULT_SIDE: Record<Quality, number> = { fast: 1024, hd: 2048 };

interface Size {
  width: number;
  height: number;
}

/** A result has the photo's size, enlarged where that is under the quality's minimum. */
export function resultSize({ width, height }: Size, quality: Quality): Size {
  const scale = Math.max(1, MIN_RESULT_SIDE[quality] / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

const PLACES_TAKEN: Record<Category, string[]> = {
  tops: ['chest'],
  bottoms: ['hips'],
  dresses: ['chest', 'hips'],
  outerwear: ['outer'],
  shoes: ['feet'],
  accessories: [],
  other: [],
};

/** The first two items that want the same place on the body, if any. */
export function outfitConflict<Item extends { category: Category }>(items: Item[]): [Item, Item] | undefined {
  const holders = new Map<string, Item>();
  for (const item of items) {
    for (const place of PLACES_TAKEN[item.category]) {
      const holder = holders.get(place);
      if (holder) return [holder, item];
      holders.set(place, item);
    }
  }
  return undefined;
}

/** POST /tryons. Without `bodyPhotoId` it uses the current photo; "Try again in HD" names the old one. */
export const TryOnRequest = z.object({
  garmentIds: z.array(Id).min(1).max(OUTFIT_SIZE.max),
  quality: Quality,
  bodyPhotoId: Id.optional(),
});
export type TryOnRequest = z.infer<typeof TryOnRequest>;

export const TryOnStatus = z.enum(['queued', 'generating', 'succeeded', 'failed', 'cancelled']);
export type TryOnStatus = z.infer<typeof TryOnStatus>;

/** GET /tryons/:id?wait=SECONDS, POST /tryons/:id/cancel */
export const TryOn = z.object({
  id: Id,
  bodyPhotoId: Id,
  garmentIds: z.array(Id),
  garments: z.array(Garment),
  quality: Quality,
  status: TryOnStatus,
  errorCode: ErrorCode.nullable(),
  creditCharged: z.boolean(),
  /** The body photo as it was. It has the result's ratio, and may have fewer pixels. */
  beforeUrl: PicturePath,
  resultUrl: PicturePath.nullable(),
  thumbnailUrl: PicturePath.nullable(),
  width: z.number().int(),
  height: z.number().int(),
  /** Where the result differs from the photo. */
  changedArea: Area.nullable(),
  favorite: z.boolean(),
  createdAt: Timestamp,
  finishedAt: Timestamp.nullable(),
});
export type TryOn = z.infer<typeof TryOn>;

/** GET /tryons pages through the history. */
export const HistoryQuery = PageQuery.extend({ bodyPhotoId: Id.optional(), status: TryOnStatus.optional() });
