import { FavoriteTarget, pageOf, PageQuery, type FavoriteKind } from '@tryon/contract';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { addFavorite, listFavorites, removeFavorite, type FavoriteSource } from './favorites';

/** A feature calls this for each kind of its items that can be a favourite. */
export function favoriteRoutes(api: Api, context: Context, kind: FavoriteKind, source: FavoriteSource): void {
  const marking = { params: FavoriteTarget.pick({ targetId: true }), response: NO_CONTENT };

  api.get(
    `/favorites/${kind}`,
    { schema: { summary: 'Favourites, latest first', querystring: PageQuery, response: { 200: pageOf(source.item) } } },
    ({ userId, query }) => listFavorites(context, source, userId, kind, query),
  );

  api.put(
    `/favorites/${kind}/:targetId`,
    { schema: { summary: 'Mark a favourite', ...marking } },
    async ({ userId, params }, reply) =>
      reply.status(204).send(await addFavorite(context, source, userId, { kind, ...params })),
  );

  api.delete(
    `/favorites/${kind}/:targetId`,
    { schema: { summary: 'Unmark a favourite', ...marking } },
    async ({ userId, params }, reply) =>
      reply.status(204).send(await removeFavorite(context.db, userId, { kind, ...params })),
  );
}
