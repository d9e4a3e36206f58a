import { z } from 'zod';

/** POST /link/resolve. `url` may be shared text with a link inside it. */
export const LinkRequest = z.object({ url: z.string().min(1).max(8192) });

export const ResolvedLink = z.object({
  title: z.string(),
  /** The picture's address at the shop. */
  imageUrl: z.string(),
  price: z.number().nullable(),
  currency: z.string().nullable(),
  productUrl: z.string(),
});
export type ResolvedLink = z.infer<typeof ResolvedLink>;

/** POST /garments/from-link takes a confirmed link and answers a Garment. */
export const GarmentFromLink = ResolvedLink.extend({ inWardrobe: z.boolean().default(false) });
