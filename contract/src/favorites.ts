import { z } from 'zod';
import { Id } from './common';

export const FavoriteKind = z.enum(['tryon', 'search', 'product']);
export type FavoriteKind = z.infer<typeof FavoriteKind>;

/**
 * PUT and DELETE /favorites/:kind/:targetId answer 204.
 * GET /favorites/:kind pages through TryOns, Searches or ProductHits.
 */
export const FavoriteTarget = z.object({ kind: FavoriteKind, targetId: Id });
export type FavoriteTarget = z.infer<typeof FavoriteTarget>;
