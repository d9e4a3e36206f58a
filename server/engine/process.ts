import { fork, type ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { Refusal } from '@tryon/contract';
import type { WorkerEntry } from '../paths';
import type { Answer, Call } from './protocol';

/** One child process that runs one engine call at a time. Killing it is the only way to stop a call. */
export class EngineProcess {
  readonly loaded: Promise<unknown>;
  readonly ended: Promise<void>;
  residentBytes = 0;
  alive = true;
  private readonly child: ChildProcess;
  private readonly practice = new Map<Call['method'], number>();
  private pending?: { resolve(value: unknown): void; reject(error: Error): void };

  constructor({ filename, execArgv }: WorkerEntry, args: string[]) {
    this.child = fork(filename, args, {
      execArgv,
      // sharp's advice for glibc, which would keep another 100 MB of freed pictures.
      env: { MALLOC_ARENA_MAX: '2', ...process.env },
      serialization: 'advanced',
    });
    // Calls that only need the database go ahead of drawing.
    if (this.child.pid) setPriority(this.child.pid, Math.min(getPriority() + 5, constants.priority.PRIORITY_LOW));
    this.loaded = this.nextAnswer();
    this.child.on('message', (answer: Answer) => this.receive(answer));
    this.ended = new Promise((resolve) => {
      const end = (cause: Error): void => {
        this.kill();
        this.pending?.reject(engineFailure(cause));
        resolve();
      };
      this.child.on('error', end).on('exit', (code, signal) => end(new Error(`Ended by ${signal ?? `exit ${code}`}`)));
    });
  }

  async call(call: Call, signal: AbortSignal): Promise<unknown> {
    signal.throwIfAborted();
    const stop = (): void => {
      this.pending?.reject(signal.reason);
      this.kill();
    };
    signal.addEventListener('abort', stop);
    const answer = this.nextAnswer();
    this.practice.set(call.method, this.practiceAt(call) + 1);
    this.child.send(call);
    return answer.finally(() => signal.removeEventListener('abort', stop));
  }

  /** How many such calls it has run. */
  practiceAt = ({ method }: Call): number => this.practice.get(method) ?? 0;

  kill(): void {
    this.alive = false;
    this.child.kill('SIGKILL');
  }

  private nextAnswer(): Promise<unknown> {
    return new Promise((resolve, reject) => (this.pending = { resolve, reject }));
  }

  private receive({ value, error, residentBytes }: Answer): void {
    this.residentBytes = residentBytes;
    if (!error) return this.pending?.resolve(value);
    if (error.code) return this.pending?.reject(new Refusal(error.code, error.message));
    this.pending?.reject(engineFailure(Object.assign(new Error(error.message), { stack: error.stack })));
  }
}

const engineFailure = (cause: Error): Refusal =>
  new Refusal('engine_failed', 'The picture could not be processed. Try again.', { cause });
