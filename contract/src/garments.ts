import { z } from 'zod';
import { Id, PageQuery, PicturePath, Timestamp, WebUrl } from './common';

export const Category = z.enum(['tops', 'bottoms', 'dresses', 'outerwear', 'shoes', 'accessories', 'other']);
export type Category = z.infer<typeof Category>;

export const GarmentName = z.string().trim().max(200);

/** GET /garments/:id. DELETE answers 204. */
export const Garment = z.object({
  id: Id,
  source: z.enum(['gallery', 'screenshot', 'link', 'finder']),
  /** Empty until someone names it; the app then shows the category. */
  name: z.string(),
  category: Category,
  /** Other garments in the same picture. Changing the category to one of them switches to it. */
  alternatives: z.array(Category),
  imageUrl: PicturePath,
  thumbnailUrl: PicturePath,
  productUrl: z.string().nullable(),
  price: z.number().nullable(),
  currency: z.string().nullable(),
  inWardrobe: z.boolean(),
  createdAt: Timestamp,
});
export type Garment = z.infer<typeof Garment>;

/** The fields beside `file` in POST /garments. */
export const GarmentUpload = z.object({
  source: Garment.shape.source.default('gallery'),
  category: Category.optional(),
  name: GarmentName.optional(),
  inWardrobe: z.stringbool().default(false),
});

/** PATCH /garments/:id */
export const GarmentChanges = z
  .object({ name: GarmentName, category: Category, productUrl: WebUrl.nullable(), inWardrobe: z.boolean() })
  .partial();
export type GarmentChanges = z.infer<typeof GarmentChanges>;

/** GET /garments pages through the wardrobe. */
export const WardrobeQuery = PageQuery.extend({ category: Category.optional() });
