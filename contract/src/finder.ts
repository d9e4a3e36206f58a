import { z } from 'zod';
import { Id, PicturePath, Timestamp } from './common';
import { Category } from './garments';

// prettier-ignore
export const Colour = z.enum([
  'black', 'white', 'grey', 'beige', 'brown', 'red', 'pink', 'orange', 'yellow', 'green', 'blue', 'purple',
]);

export const Attributes = z.object({
  category: Category,
  colour: Colour,
  pattern: z.enum(['plain', 'striped', 'checked', 'patterned', 'graphic']),
  style: z.enum(['casual', 'smart', 'sporty']),
});
export type Attributes = z.infer<typeof Attributes>;

/** GET /hits/:id */
export const ProductHit = z.object({
  id: Id,
  title: z.string(),
  store: z.string(),
  /** The picture's address at the shop, or a path on the server for a sample. */
  imageUrl: z.string(),
  thumbnailUrl: PicturePath,
  productUrl: z.string(),
  price: z.number(),
  currency: z.string(),
  score: z.number(),
  /** From the drawn catalogue that a local server offers; it has no real store. */
  sample: z.boolean(),
  favorite: z.boolean(),
});
export type ProductHit = z.infer<typeof ProductHit>;

/** POST /search (multipart), GET /searches/:id */
export const Search = z.object({
  id: Id,
  attributes: Attributes,
  hits: z.array(ProductHit),
  thumbnailUrl: PicturePath,
  favorite: z.boolean(),
  createdAt: Timestamp,
});
export type Search = z.infer<typeof Search>;

/** POST /garments/from-hit answers a Garment. */
export const GarmentFromHit = z.object({ hitId: Id });
