import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import { causesOf } from './failures';
import type { Settings } from './settings';

/** Libraries hang query parameters and request bodies on their errors, so only the stacks are logged. */
function describeError(error: unknown): string {
  const stacks = causesOf(error)
    .filter((cause) => !(cause instanceof DrizzleQueryError))
    .map((cause) => cause.stack);
  return stacks.join('\nCaused by: ') || 'Unknown error';
}

export function createLog({ LOG_LEVEL }: Settings, destination: DestinationStream): Logger {
  return pino({ level: LOG_LEVEL, serializers: { err: describeError } }, destination);
}
