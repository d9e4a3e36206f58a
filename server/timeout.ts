import { Refusal } from '@tryon/contract';

/** Runs work with a signal that aborts, as a `timeout` refusal, when the time is up. */
export async function withTimeout<Result>(ms: number, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(new Refusal('timeout', `It took longer than ${ms / 1000} s.`)), ms);
  return work(limit.signal).finally(() => clearTimeout(timer));
}
