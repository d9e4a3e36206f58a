import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Engine } from '../../engine/engine';
import type { Context } from '../context';
import type { Role } from '../database/database';
import { EnginePool } from '../engine/pool';
import type { WorkerEntry } from '../paths';
import { readSettings } from '../settings';

/** Where the commands get their engine. */
export interface EngineSource {
  entry: WorkerEntry;
  /** Makes sure that the models are in the folder. */
  prepare(modelsDir: string): Promise<void>;
  /** The engine in this process. */
  load(modelsDir: string): Promise<Engine>;
}

type Work = (context: Context) => Promise<void>;

/** Runs a command's work, whose code loads while the database opens and the engine loads. Closes it all afterwards. */
export async function withRuntime(
  source: EngineSource,
  role: Role,
  loadWork: () => Promise<Work> | Work,
): Promise<void> {
  const settings = readSettings(process.env);
  await source.prepare(settings.MODELS_DIR);
  const engine = new EnginePool(source.entry, [settings.MODELS_DIR]);
  const opening = import('../context').then(({ openContext }) => openContext(settings, engine, role));
  try {
    const [context, work] = await Promise.all([opening, loadWork(), engine.start()]);
    engine.growTo(settings.ENGINE_PROCESSES);
    await work(context);
  } finally {
    engine.close();
    await (await opening).close();
  }
}

const STOP_GRACE_MS = 10_000;

/** Resolves at Ctrl-C or SIGTERM. Work that is still running ten seconds later is left to the queue to repeat. */
export async function untilStopped(): Promise<void> {
  // npm passes a signal on that its process group got too, so a second one means nothing.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), npxEnded()]);
  setTimeout(() => process.exit(), STOP_GRACE_MS).unref();
}

/** A signal to `npx` alone ends only the shell that npm put between, and would leave this process behind. */
async function npxEnded(): Promise<void> {
  if (process.env.npm_lifecycle_event !== 'npx') return new Promise(() => {});
  for (const parent = process.ppid; process.ppid === parent;) await sleep(250, undefined, { ref: false });
}
