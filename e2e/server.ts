import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launch, REAL_COMMAND, STAND_IN_COMMAND, urlOf } from '../server/test/launch';

/** The same server either way. The stand-in engine needs no models, and fails or hangs when a picture tells it to. */
const COMMANDS = { real: REAL_COMMAND, 'stand-in': STAND_IN_COMMAND };

/** Runs `tryon serve` on a free loopback port with an empty data folder. It serves WEB_DIR, or else app/dist. */
export async function startServer(engine) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'tryon-e2e-'));
  const settings = { DATA_DIR, PORT: '0', FETCH_ALLOW_IPS: '127.0.0.1', ENGINE_PROCESSES: '1' };
  const server = launch([...COMMANDS[engine], 'serve'], settings);
  return {
    ...server,
    url: await urlOf(server),

    /** Runs another `tryon` command on the same data. */
    async command(...words) {
      const { code, output } = await launch([...COMMANDS[engine], ...words], settings).ended;
      if (code !== 0) throw new Error(output);
    },

    async stop() {
      await server.stop();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
