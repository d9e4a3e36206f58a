import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@tryon/contract';
import { sql } from 'drizzle-orm';
import { fastify, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { authenticator } from '../auth/sessions';
import type { Context } from '../context';
import { FEATURES } from '../features';
import { PUBLIC, type Api } from './api';
import { sendError, TooSoon } from './errors';
import { serveOpenApi } from './openapi';
import { serveWebApp } from './web-app';

/** Enough to scroll through the thumbnails of a large wardrobe several times. */
const REQUESTS_A_MINUTE = 20_000;
/** Expo's development server is another origin. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:', 'https:', 'http:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  frameAncestors: ["'none'"],
};

export async function createServer(context: Context): Promise<Api> {
  const { settings } = context;
  const behindTls = settings.PUBLIC_URL?.startsWith('https:') ?? false;
  const api: Api = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    trustProxy: settings.TRUSTED_PROXIES ?? (behindTls && ['loopback', 'uniquelocal']),
    requestTimeout: 300_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider();
  api.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError).setNotFoundHandler(async () => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  acceptEmptyJson(api);

  await api.register(helmet, {
    hsts: behindTls && { maxAge: 365 * 24 * 3600, includeSubDomains: false },
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // Google's sign-in window reports back to its opener.
    crossOriginOpenerPolicy: false,
  });
  await api.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  const authenticate = authenticator(context.db);
  api.decorateRequest('userId', '').addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.is404 || request.routeOptions.config.public) return;
    request.userId = await authenticate(request);
  });
  await api.register(rateLimit, {
    max: REQUESTS_A_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.userId || request.ip,
    errorResponseBuilder: (_, { after, ttl }) =>
      new TooSoon(`Too many requests. Try again in ${after}.`, Math.ceil(ttl / 1000)),
  });
  await api.register(multipart);
  await serveOpenApi(api);

  const health = { summary: 'Whether a try-on can run', response: { 200: z.object({ status: z.literal('ok') }) } };
  api.get('/health', { config: PUBLIC, schema: health }, async () => {
    await context.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
  for (const addRoutes of FEATURES) addRoutes(api, context);
  await api.register((scope) => serveWebApp(scope, settings));
  return api;
}

/** Many clients send a JSON content type with every call, also those that have no body. */
function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
