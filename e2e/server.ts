import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const cwd = fileURLToPath(new URL('..', import.meta.url));

/** The same server either way. The stand-in engine needs no models, and fails or hangs when a picture tells it to. */
const COMMANDS = { real: ['bin/tryon.js'], 'stand-in': ['--import', 'tsx', 'server/test/cli.ts'] };

/** Runs `tryon serve` on a free loopback port with an empty data folder. It serves WEB_DIR, or else app/dist. */
export async function startServer(engine) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'tryon-e2e-'));
  // Only these are passed on, so that a developer's DATABASE_URL or SMTP_URL is never used.
  const { PATH, HOME, XDG_CACHE_HOME, MODELS_DIR, WEB_DIR } = process.env;
  const env = {
    PATH,
    HOME,
    XDG_CACHE_HOME,
    MODELS_DIR,
    WEB_DIR,
    DATA_DIR,
    PORT: '0',
    FETCH_ALLOW_IPS: '127.0.0.1',
    ENGINE_PROCESSES: '1',
  };
  const child = spawn(process.execPath, [...COMMANDS[engine], 'serve'], { cwd, env });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  /** Waits for a match in what the server prints from `since` on. */
  async function printed(pattern, since = 0) {
    while (!pattern.test(output.slice(since))) {
      if (child.exitCode !== null || child.signalCode) throw new Error(`The server stopped:\n${output}`);
      await sleep(20);
    }
    return pattern.exec(output.slice(since))[1];
  }

  return {
    url: await printed(/is at (http:\S+)\n/),
    output: () => output,
    printed,
    command: (...words) => promisify(execFile)(process.execPath, [...COMMANDS[engine], ...words], { cwd, env }),
    async stop() {
      child.kill();
      await exited;
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
