import { HistoryQuery, pageOf, TryOn, TryOnRequest } from '@tryon/contract';
import { z } from 'zod';
import type { Context } from '../context';
import { favoriteRoutes } from '../favorites/routes';
import { COSTLY, IdParams, type Api } from '../http/api';
import { cancelTryOn, getTryOn, listHistory, loadTryOns, submitTryOn } from './tryons';

const MAX_WAIT_SECONDS = 130;
const SubmitHeaders = z.looseObject({ 'idempotency-key': z.string().min(1).max(200).optional() });
const WaitQuery = z.object({ wait: z.coerce.number().min(0).default(0) });

export function tryOnRoutes(api: Api, context: Context): void {
  const response = { 200: TryOn };
  const heldCalls = new Set<AbortController>();
  api.addHook('preClose', async () => heldCalls.forEach((call) => call.abort()));

  api.post(
    '/tryons',
    { config: COSTLY, schema: { summary: 'Start a try-on', headers: SubmitHeaders, body: TryOnRequest, response } },
    ({ userId, body, headers }) => submitTryOn(context, userId, body, headers['idempotency-key']),
  );

  api.get(
    '/tryons',
    { schema: { summary: 'The history', querystring: HistoryQuery, response: { 200: pageOf(TryOn) } } },
    ({ userId, query }) => listHistory(context.db, userId, query),
  );

  api.get(
    '/tryons/:id',
    {
      schema: {
        summary: 'A try-on; `wait` holds the call until it ends',
        params: IdParams,
        querystring: WaitQuery,
        response,
      },
    },
    ({ userId, params, query }, reply) => {
      const call = new AbortController();
      const timer = setTimeout(() => call.abort(), Math.min(query.wait, MAX_WAIT_SECONDS) * 1000);
      heldCalls.add(call);
      reply.raw.once('close', () => call.abort());
      return getTryOn(context, userId, params.id, call.signal).finally(() => {
        clearTimeout(timer);
        heldCalls.delete(call);
      });
    },
  );

  api.post(
    '/tryons/:id/cancel',
    { schema: { summary: 'Cancel a try-on', params: IdParams, response } },
    ({ userId, params }) => cancelTryOn(context, userId, params.id),
  );

  favoriteRoutes(api, context, 'tryon', { item: TryOn, load: loadTryOns });
}
