import { Garment, GarmentFromLink, LinkRequest, ResolvedLink } from '@tryon/contract';
import type { Context } from '../context';
import { COSTLY, type Api } from '../http/api';
import { createFetcher } from './fetcher';
import { garmentFromLink, resolveLink } from './links';
import { createPageReader } from './page-reader';

export function linkRoutes(api: Api, context: Context): void {
  const fetch = createFetcher(context.settings.FETCH_ALLOW_IPS);
  const pages = createPageReader();
  api.addHook('onClose', () => pages.close());

  api.post(
    '/link/resolve',
    { config: COSTLY, schema: { summary: 'Read a product link', body: LinkRequest, response: { 200: ResolvedLink } } },
    ({ body }) => resolveLink(fetch, pages, body.url),
  );

  api.post(
    '/garments/from-link',
    {
      config: COSTLY,
      schema: { summary: 'Add a garment from a link', body: GarmentFromLink, response: { 200: Garment } },
    },
    ({ userId, body }) => garmentFromLink(context, fetch, userId, body),
  );
}
