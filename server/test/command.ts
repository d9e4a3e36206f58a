import { onTestFinished } from 'vitest';
import { Client } from './client';
import { launch, STAND_IN_COMMAND, urlOf } from './launch';
import { scratchInstallation } from './scratch';

/** Real processes of the `tryon` command, by default with the stand-in engine, on an installation that lasts for this test. */
export async function installation(program = STAND_IN_COMMAND) {
  const scratch = await scratchInstallation();
  const started = [];
  onTestFinished(async () => {
    await Promise.all(started.map((command) => command.stop('SIGKILL')));
    await scratch.remove();
  });

  /** `wrapper` is a command line that ends by running its arguments. */
  function start(args, variables = {}, wrapper = []) {
    const settings = { ENGINE_PROCESSES: '1', ...scratch.variables, ...variables };
    started.push(launch([...wrapper, ...program, ...args], settings));
    return started.at(-1);
  }

  return {
    ...scratch,
    run: (args, variables) => start(args, variables).ended,
    async serve({ args = [], variables = {}, wrapper = [] } = {}) {
      const command = start(['serve', ...args], variables, wrapper);
      const url = await urlOf(command);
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

export const statusOf =
  (client, { id }) =>
  async () =>
    (await client.get(`/tryons/${id}`)).body.status;
