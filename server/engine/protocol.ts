import type { ErrorCode } from '@tryon/contract';
import type { Engine } from '../../engine/engine';

export interface Call {
  method: keyof Engine;
  args: unknown[];
}

/** An engine process sends one when it has loaded, and one for each call. */
export interface Answer {
  value?: unknown;
  /** With a code, the engine refused the input; without, it broke. */
  error?: { code?: ErrorCode; message: string; stack?: string };
  residentBytes: number;
}
