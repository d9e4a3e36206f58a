import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { packagePath } from '../paths';
import { Client } from './client';
import { scratchInstallation } from './scratch';

/** Real processes of the `tryon` command, with the stand-in engine, on an installation that lasts for this test. */
export async function installation(options = undefined) {
  const scratch = await scratchInstallation(options);
  const started = [];
  onTestFinished(async () => {
    await Promise.all(started.map((command) => command.stop('SIGKILL')));
    await scratch.remove();
  });

  /** `wrapper` is a command line that ends by running its arguments. */
  function start(args, variables = {}, wrapper = []) {
    const [program, ...rest] = [...wrapper, process.execPath, '--import', 'tsx', 'server/test/cli.ts', ...args];
    const env = { PATH: process.env.PATH, ENGINE_PROCESSES: '1', ...scratch.variables, ...variables };
    const child = spawn(program, rest, { cwd: packagePath(''), env });
    let printed = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (printed += text));
    const ended = once(child, 'close').then(([code]) => ({ code, output: printed }));
    const command = {
      pid: child.pid,
      ended,
      output: () => printed,
      stop: (signal = 'SIGTERM') => (child.kill(signal), ended),
      async printed(pattern) {
        while (!pattern.test(printed)) {
          if (child.exitCode !== null) throw new Error(`The command ended:\n${printed}`);
          await sleep(20);
        }
        return printed.match(pattern);
      },
    };
    started.push(command);
    return command;
  }

  return {
    ...scratch,
    run: (args, variables) => start(args, variables).ended,
    async serve({ args = [], variables = {}, wrapper = [] } = {}) {
      const command = start(['serve', ...args], variables, wrapper);
      const [, url] = await command.printed(/is at (\S+)\n/);
      return {
        ...command,
        url,
        signIn: (email) => Client.signIn(url, command.output, email),
        as: ({ token, user }) => new Client(url, token, user),
      };
    },
    async worker() {
      const command = start(['worker']);
      await command.printed(/Waiting for try-ons/);
      return command;
    },
  };
}

/** The ids of the engine processes that a process has started. */
export function enginesOf(pid) {
  const rows = execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' }).split('\n');
  const mine = rows.map((row) => row.trim().split(/\s+/)).filter(([, parent]) => Number(parent) === pid);
  return mine.filter((row) => row.join(' ').includes('stand-in-worker')).map(([id]) => Number(id));
}

export const statusOf =
  (client, { id }) =>
  async () =>
    (await client.get(`/tryons/${id}`)).body.status;
