import { Refusal } from '@tryon/contract';
import type { Engine } from '../../engine/engine';
import type { Answer, Call } from './protocol';

/** The body of an engine process: loads the engine, then answers its parent's calls. */
export function hostEngine(loading: Promise<Engine>): void {
  // Ctrl-C reaches the whole process group, and the parent decides when running work may stop.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.on('message', ({ method, args }: Call) =>
    answer(loading.then((engine) => Reflect.apply(engine[method], engine, args))),
  );
  void answer(loading.then(() => undefined));
}

async function answer(work: Promise<unknown>): Promise<void> {
  const outcome = await work.then(
    (value) => ({ value }),
    (error: Error) => ({
      error: { code: error instanceof Refusal ? error.code : undefined, message: error.message, stack: error.stack },
    }),
  );
  process.send?.({ ...outcome, residentBytes: process.memoryUsage.rss() } satisfies Answer);
}
