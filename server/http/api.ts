import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { Id } from '@tryon/contract';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Routes on it need a session, which sets `request.userId`, unless their config says `public`. */
export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

export const IdParams = z.object({ id: Id });
export const NO_CONTENT = { 204: z.void().describe('Done') };

/** Route configs. Each such route counts apart, per user or else per address. */
export const PUBLIC = { public: true };
export const SIGN_IN = { public: true, rateLimit: { max: 120, timeWindow: '1 minute' } };
export const COSTLY = { rateLimit: { max: 600, timeWindow: '1 minute' } };
