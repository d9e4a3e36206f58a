import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@tryon/contract';
import PQueue from 'p-queue';
import sharp from 'sharp';
import type { DressRequest, DressResult, Engine } from '../../engine/engine';
import type { WorkerEntry } from '../paths';
import { withTimeout } from '../timeout';
import { EngineProcess } from './process';
import type { Call } from './protocol';

// libvips would otherwise keep, in this process, the uploads whose headers it has read.
sharp.cache(false);

const READ_TIMEOUT_MS = 90_000;
const RESTART_DELAY_MS = 1000;
const HUGE_PIXELS = 30_000_000;
const MAX_HELD_UPLOAD_BYTES = 256 * 1024 * 1024;
const RESIDENT_BYTES_EACH = 505 * 1024 * 1024;

export interface StoppableEngine extends Engine {
  /** Aborting stops the work, and rejects with the signal's reason. */
  dress(request: DressRequest, signal?: AbortSignal): Promise<DressResult>;
  /** The milliseconds for which it has had nothing to do. */
  idleFor(): number;
  readonly callsSoFar: number;
}

/** The engine, in child processes that are kept loaded and are replaced when they end. */
export class EnginePool implements StoppableEngine {
  callsSoFar = 0;
  private readonly processes = new Set<EngineProcess>();
  private readonly idle: EngineProcess[] = [];
  private readonly waiting: ((process: EngineProcess) => void)[] = [];
  /** Huge pictures take turns, so they hold one process and one decoded picture between them. */
  private readonly hugePictures = new PQueue({ concurrency: 1 });
  private heldUploadBytes = 0;
  private closed = false;
  private lastCallAt = performance.now();

  constructor(
    private readonly entry: WorkerEntry,
    private readonly args: string[],
  ) {}

  /** Resolves once the first process has loaded. */
  async start(): Promise<void> {
    await this.spawn().catch((error: Error) => {
      this.close();
      throw new Error(`The engine could not load: ${(error.cause as Error).message}`);
    });
  }

  /** Processes that fail to load are replaced. */
  growTo(size: number): void {
    while (this.processes.size < size) this.spawn().catch(() => {});
  }

  close(): void {
    this.closed = true;
    this.processes.forEach((process) => process.kill());
  }

  idleFor = (): number => (this.idle.length < this.processes.size ? 0 : performance.now() - this.lastCallAt);

  checkPhoto: Engine['checkPhoto'] = (upload) => this.read('checkPhoto', upload);
  studyPhoto: Engine['studyPhoto'] = (photo) =>
    withTimeout(READ_TIMEOUT_MS, (signal) => this.run({ method: 'studyPhoto', args: [photo] }, signal));
  readGarment: Engine['readGarment'] = (upload, category) => this.read('readGarment', upload, category);
  describe: Engine['describe'] = (upload) => this.read('describe', upload);
  dress: StoppableEngine['dress'] = (request, signal = new AbortController().signal) =>
    this.run({ method: 'dress', args: [request] }, signal);

  private async read<Result>(method: Call['method'], upload: Uint8Array, ...rest: unknown[]): Promise<Result> {
    if (this.heldUploadBytes > MAX_HELD_UPLOAD_BYTES) {
      throw new Refusal('unavailable', 'The server is too busy. Try again in a moment.');
    }
    const work = (): Promise<Result> =>
      withTimeout(READ_TIMEOUT_MS, (signal) => this.run({ method, args: [upload, ...rest] }, signal));
    this.heldUploadBytes += upload.length;
    const reading = (await isHuge(upload)) ? this.hugePictures.add(work, { throwOnTimeout: true }) : work();
    return reading.finally(() => (this.heldUploadBytes -= upload.length));
  }

  private async run<Result>(call: Call, signal: AbortSignal): Promise<Result> {
    signal.throwIfAborted();
    if (this.closed) throw new Refusal('unavailable', 'The server is stopping.');
    this.callsSoFar++;
    // A process that has had practice has its loops compiled, and takes half as long.
    this.idle.sort((a, b) => a.practiceAt(call) - b.practiceAt(call));
    const process = this.idle.pop() ?? (await this.nextFree(signal));
    try {
      return (await process.call(call, signal)) as Result;
    } finally {
      this.lastCallAt = performance.now();
      if (this.isSwollen(process)) process.kill();
      this.release(process);
    }
  }

  /** A process keeps much of what a big picture took. It may go over its share while the others leave room. */
  private isSwollen({ residentBytes }: EngineProcess): boolean {
    const total = [...this.processes].reduce((sum, each) => sum + (each.alive ? each.residentBytes : 0), 0);
    return residentBytes > RESIDENT_BYTES_EACH && total > this.processes.size * RESIDENT_BYTES_EACH;
  }

  private nextFree(signal: AbortSignal): Promise<EngineProcess> {
    return new Promise((resolve, reject) => {
      this.waiting.push(resolve);
      signal.addEventListener('abort', () => {
        remove(this.waiting, resolve);
        reject(signal.reason);
      });
    });
  }

  private release(process: EngineProcess): void {
    if (!process.alive) return;
    const waiter = this.waiting.shift();
    if (waiter) waiter(process);
    else this.idle.push(process);
  }

  private async spawn(): Promise<void> {
    const process = new EngineProcess(this.entry, this.args);
    this.processes.add(process);
    void this.replaceAtEnd(process);
    await process.loaded;
    this.release(process);
  }

  private async replaceAtEnd(process: EngineProcess): Promise<void> {
    try {
      await process.loaded;
      await process.ended;
    } catch {
      process.kill();
      await sleep(RESTART_DELAY_MS);
    }
    this.processes.delete(process);
    remove(this.idle, process);
    // A replacement that fails to load is replaced in its turn.
    if (!this.closed) await this.spawn().catch(() => {});
  }
}

/** Reads the header only. What cannot be read is left for the engine to refuse. */
function isHuge(upload: Uint8Array): Promise<boolean> {
  const measure = async (): Promise<boolean> => {
    const { width, height } = await sharp(upload, { limitInputPixels: false, unlimited: true }).metadata();
    return width * height > HUGE_PIXELS;
  };
  return measure().catch(() => false);
}

function remove<Item>(list: Item[], item: Item): void {
  const index = list.indexOf(item);
  if (index >= 0) list.splice(index, 1);
}
