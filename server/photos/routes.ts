import { BodyPhoto } from '@tryon/contract';
import { z } from 'zod';
import type { Context } from '../context';
import { COSTLY, type Api } from '../http/api';
import { readUpload } from '../http/upload';
import { replacePhoto } from './photos';

export function photoRoutes(api: Api, context: Context): void {
  api.post(
    '/photos',
    { config: COSTLY, schema: { summary: 'Set the body photo', upload: z.object({}), response: { 200: BodyPhoto } } },
    async (request) => replacePhoto(context, request.userId, (await readUpload(request)).bytes),
  );
}
