import { Refusal, type ErrorBody, type ErrorCode } from '@tryon/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { causesOf } from '../log';
import { DISK_FULL } from '../storage/disk';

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

/** Tested against the code, or else the message, of system and PostgreSQL errors. */
const KNOWN_CAUSES: [RegExp, ErrorCode, string][] = [
  [/^(ENOSPC|EDQUOT|53100)$/, 'storage_full', DISK_FULL],
  [/^(22021|22P05)$/, 'invalid_request', 'The text holds a character that cannot be stored.'],
  [/^23503$/, 'not_found', 'Something that this request needs has just been deleted.'],
  [
    /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300)$|^Connection terminated|timeout|connection error/,
    'unavailable',
    'The database cannot be reached. Try again in a moment.',
  ],
];

/** What the user is told of any failure. */
export function asRefusal(error: unknown): Refusal {
  const causes = causesOf(error);
  const refusal = causes.find((cause) => cause instanceof Refusal);
  if (refusal) return refusal;
  if (error instanceof ZodError) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    return new Refusal('invalid_request', faults.join('; '));
  }
  const { statusCode, message } = error as FastifyError;
  if (statusCode && statusCode < 500) return new Refusal('invalid_request', message);
  const cause = causes.at(-1);
  const known = KNOWN_CAUSES.find(([pattern]) => pattern.test(String(cause?.code ?? cause?.message)));
  return known ? new Refusal(known[1], known[2]) : new Refusal('internal', 'Something went wrong on the server.');
}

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
