import { z } from 'zod';
import { WebUrl } from './common';

/** POST /link/resolve. `url` may be shared text with a link inside it. */
export const LinkRequest = z.object({ url: z.string().min(1).max(8192) });

export const ResolvedLink = z.object({
  /** Empty for a link straight to a picture. */
  title: z.string().max(1000),
  /** The picture's address at the shop. */
  imageUrl: WebUrl,
  price: z.number().nonnegative().nullable(),
  /** An ISO 4217 code. Null also where the page's sign fits several currencies. */
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  productUrl: WebUrl,
});
export type ResolvedLink = z.infer<typeof ResolvedLink>;

/** POST /garments/from-link takes a confirmed link and answers a Garment. */
export const GarmentFromLink = ResolvedLink.extend({ inWardrobe: z.boolean().default(false) });
export type GarmentFromLink = z.infer<typeof GarmentFromLink>;
