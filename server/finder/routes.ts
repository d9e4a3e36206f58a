import { Garment, GarmentFromHit, ProductHit, Search } from '@tryon/contract';
import { z } from 'zod';
import { thumbnailKey, thumbnailPath } from '../catalogue/pictures';
import type { Context } from '../context';
import { found } from '../database/rows';
import { favoriteRoutes } from '../favorites/routes';
import { COSTLY, IdParams, type Api } from '../http/api';
import { readUpload } from '../http/upload';
import { sendPicture } from '../pictures/routes';
import { garmentFromHit, loadHits } from './hits';
import { ProductIndex } from './product-index';
import { loadSearches, search } from './searches';

const PictureParams = z.object({ hash: z.string().regex(/^[0-9a-f]{32}$/) });

export function finderRoutes(api: Api, context: Context): void {
  const index = new ProductIndex(context.db);
  // Spares the first search the wait. If it fails, that search loads the index itself.
  api.addHook('onListen', async () => void index.refresh().catch(() => {}));

  api.post(
    '/search',
    {
      config: COSTLY,
      schema: { summary: 'Find products like a picture', upload: z.object({}), response: { 200: Search } },
    },
    async (request) => search(context, index, request.userId, (await readUpload(request)).bytes),
  );

  api.get(
    '/searches/:id',
    { schema: { summary: 'A past search', params: IdParams, response: { 200: Search } } },
    async ({ userId, params }) => found(await loadSearches(context, userId, [params.id]), 'search'),
  );

  api.get(
    '/hits/:id',
    { schema: { summary: 'A found product', params: IdParams, response: { 200: ProductHit } } },
    async ({ userId, params }) => found(await loadHits(context, userId, [params.id]), 'product'),
  );

  api.post(
    '/garments/from-hit',
    {
      config: COSTLY,
      schema: { summary: 'Add a found product as a garment', body: GarmentFromHit, response: { 200: Garment } },
    },
    ({ userId, body }) => garmentFromHit(context, userId, body.hitId),
  );

  api.get(
    thumbnailPath(':hash'),
    { schema: { summary: "A product's thumbnail", params: PictureParams, picture: true } },
    ({ params }, reply) => sendPicture(context, reply, thumbnailKey(params.hash)),
  );

  favoriteRoutes(api, context, 'search', { item: Search, load: loadSearches });
  favoriteRoutes(api, context, 'product', { item: ProductHit, load: loadHits });
}
