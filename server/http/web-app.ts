import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../paths';
import type { Settings } from '../settings';
import { PUBLIC } from './api';

const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** The exported web app, at `/`. Its pages are under `/app/`, where the API has no routes. */
export async function serveWebApp(scope: FastifyInstance, { WEB_DIR }: Settings): Promise<void> {
  const root = WEB_DIR ?? packagePath('app/dist');
  if (!existsSync(root)) return scope.log.warn(`No web app at ${root}: serving the API only`);

  await scope.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header('cache-control', HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  scope.get<{ Params: { '*': string } }>('/*', { config: PUBLIC, schema: { hide: true } }, (request, reply) => {
    const path = request.params['*'];
    return reply.sendFile(/^(app(\/|$)|$)/.test(path) ? 'index.html' : path);
  });
}
