import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { packagePath } from '../paths';

export const REAL_COMMAND = [process.execPath, packagePath('bin/tryon.js')];
export const STAND_IN_COMMAND = [process.execPath, '--import', 'tsx', 'server/test/cli.ts'];

export interface Launched {
  pid: number;
  ended: Promise<{ code: number | null; output: string }>;
  output(): string;
  /** Waits for a match in what is printed from `since` on, and answers its first group. */
  printed(pattern: RegExp, since?: number): Promise<string>;
  stop(signal?: NodeJS.Signals): Launched['ended'];
}

/** Starts a command in the project's root. A developer's own DATABASE_URL or SMTP_URL never reaches it. */
export function launch([program, ...args]: string[], variables: NodeJS.ProcessEnv = {}): Launched {
  const { PATH, HOME, XDG_CACHE_HOME, MODELS_DIR, WEB_DIR } = process.env;
  const env = { PATH, HOME, XDG_CACHE_HOME, MODELS_DIR, WEB_DIR, ...variables };
  const child = spawn(program, args, { cwd: packagePath(''), env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    pid: child.pid!,
    ended,
    output: () => output,
    async printed(pattern, since = 0) {
      for (;;) {
        const match = pattern.exec(output.slice(since));
        if (match) return match[1];
        if (child.exitCode !== null || child.signalCode) throw new Error(`The command ended:\n${output}`);
        await sleep(20);
      }
    },
    stop: (signal = 'SIGTERM') => (child.kill(signal), ended),
  };
}

export const urlOf = (server: Launched): Promise<string> => server.printed(/is at (http:\S+)\n/);

export interface ProcessFacts {
  pid: number;
  parent: number;
  residentMb: number;
  cpuSeconds: number;
  command: string;
}

/** A process and all below it. */
export async function processTree(root: number): Promise<ProcessFacts[]> {
  const { stdout: listing } = await promisify(execFile)('ps', ['-A', '-ww', '-o', 'pid=,ppid=,rss=,time=,args=']);
  const all = listing
    .trim()
    .split('\n')
    .map((line) => {
      const [pid, parent, kilobytes, time, ...words] = line.trim().split(/\s+/);
      const cpuSeconds = time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
      return {
        pid: Number(pid),
        parent: Number(parent),
        residentMb: Number(kilobytes) / 1024,
        cpuSeconds,
        command: words.join(' '),
      };
    });
  const withChildren = (process: ProcessFacts): ProcessFacts[] => [
    process,
    ...all.filter(({ parent }) => parent === process.pid).flatMap(withChildren),
  ];
  return all.filter(({ pid }) => pid === root).flatMap(withChildren);
}

export const enginesOf = async (parent: number): Promise<number[]> =>
  (await processTree(parent)).flatMap(({ pid, command }) => (command.includes('stand-in-worker') ? [pid] : []));
