import { Garment, GarmentChanges, GarmentUpload, pageOf, WardrobeQuery } from '@tryon/contract';
import type { Context } from '../context';
import { COSTLY, IdParams, NO_CONTENT, type Api } from '../http/api';
import { readUpload } from '../http/upload';
import { changeGarment, createGarment, deleteGarment, findGarment, listWardrobe, presentGarment } from './garments';

export function garmentRoutes(api: Api, context: Context): void {
  const response = { 200: Garment };

  api.post(
    '/garments',
    { config: COSTLY, schema: { summary: 'Add a garment from a picture', upload: GarmentUpload, response } },
    async (request) => {
      const { bytes, fields } = await readUpload(request);
      return createGarment(context, request.userId, bytes, GarmentUpload.parse(fields));
    },
  );

  api.get(
    '/garments',
    { schema: { summary: 'The wardrobe', querystring: WardrobeQuery, response: { 200: pageOf(Garment) } } },
    ({ userId, query }) => listWardrobe(context.db, userId, query),
  );

  api.get(
    '/garments/:id',
    { schema: { summary: 'A garment', params: IdParams, response } },
    async ({ userId, params }) => presentGarment(await findGarment(context.db, userId, params.id)),
  );

  api.patch(
    '/garments/:id',
    { config: COSTLY, schema: { summary: 'Edit a garment', params: IdParams, body: GarmentChanges, response } },
    ({ userId, params, body }) => changeGarment(context, userId, params.id, body),
  );

  api.delete(
    '/garments/:id',
    { schema: { summary: 'Delete a garment', params: IdParams, response: NO_CONTENT } },
    async ({ userId, params }, reply) => reply.status(204).send(await deleteGarment(context, userId, params.id)),
  );
}
