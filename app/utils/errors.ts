import { Refusal, type ErrorCode } from '@tryon/contract';
import type { TFunction } from 'i18next';

type AppErrorCode = 'offline' | 'insecure_server' | 'picker_failed' | 'purchase_failed';

/** A failure that the app meets itself, where a Refusal comes from the server. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export function errorCode(error: unknown): ErrorCode | AppErrorCode {
  return error instanceof Refusal || error instanceof AppError ? error.code : 'internal';
}

export function errorText(error: unknown, t: TFunction): string {
  return t(`errors.${errorCode(error)}`);
}

/** Whether the same request may well succeed in a moment. */
export function isPassing(error: unknown): boolean {
  return ['offline', 'unavailable', 'internal', 'rate_limited'].includes(errorCode(error));
}
