import { extname } from 'node:path';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { found } from '../database/rows';
import type { Api } from '../http/api';
import { userFolder } from './pictures';

const PictureParams = z.object({ name: z.string().regex(/^[0-9a-f-]{36}\.(jpeg|png|webp)(\.small\.jpeg)?$/) });

/** Sends a stored file whose key ends in `.jpeg`, `.png` or `.webp`, and whose bytes never change. */
export async function sendPicture({ storage }: Context, reply: FastifyReply, key: string): Promise<FastifyReply> {
  const bytes = found([await storage.get(key)], 'picture');
  return reply.type(`image/${extname(key).slice(1)}`).send(bytes);
}

export function pictureRoutes(api: Api, context: Context): void {
  const schema = { summary: 'A picture or thumbnail of the signed-in user', params: PictureParams, picture: true };
  // The folder comes from the session, so no name can reach another user's files.
  api.get('/pictures/:name', { schema }, ({ userId, params }, reply) =>
    sendPicture(context, reply, `${userFolder(userId)}/${params.name}`),
  );
}
