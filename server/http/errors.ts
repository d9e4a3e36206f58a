import { Refusal, type ErrorBody, type ErrorCode } from '@tryon/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { asRefusal } from '../failures';

const UNPROCESSABLE = 422;
const STATUS: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  wrong_code: 400,
  code_expired: 400,
  unauthorized: 401,
  invalid_identity_token: 401,
  no_credits: 402,
  purchases_disabled: 403,
  subscription_required: 403,
  not_found: 404,
  no_body_photo: 409,
  file_too_large: 413,
  too_many_pixels: 413,
  unsupported_format: 415,
  rate_limited: 429,
  internal: 500,
  engine_failed: 500,
  unavailable: 503,
  timeout: 504,
  storage_full: 507,
};

const statusOf = (code: ErrorCode): number => STATUS[code] ?? UNPROCESSABLE;

/** Whether the operator should hear of it. */
export const isServerFault = ({ code }: Refusal): boolean => statusOf(code) >= 500;

/** A `rate_limited` refusal that says when to come back. */
export class TooSoon extends Refusal {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (isServerFault(refusal)) request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  if (refusal instanceof TooSoon) reply.header('retry-after', refusal.retryAfterSeconds);
  const body: ErrorBody = { code: refusal.code, message: refusal.message };
  reply.status(statusOf(refusal.code)).header('cache-control', 'no-store').type('application/json').send(body);
}
