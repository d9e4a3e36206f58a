import { Refusal, type ErrorCode } from '@tryon/contract';
import { ZodError } from 'zod';
import { DISK_FULL } from './storage/disk';

/** The error and its causes, outermost first. */
export function causesOf(error: unknown): (Error & { code?: unknown })[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : [];
}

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
  const { statusCode, message } = error as Error & { statusCode?: number };
  if (statusCode && statusCode < 500) return new Refusal('invalid_request', message);
  const cause = causes.at(-1);
  const known = KNOWN_CAUSES.find(([pattern]) => pattern.test(String(cause?.code ?? cause?.message)));
  return known ? new Refusal(known[1], known[2]) : new Refusal('internal', 'Something went wrong on the server.');
}
