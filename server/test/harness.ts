import { afterAll, beforeAll } from 'vitest';
import { openContext } from '../context';
import { createServer } from '../http/server';
import { readSettings } from '../settings';
import { startWorker } from '../tryons/worker';
import { Client } from './client';
import { scratchInstallation } from './scratch';
import { standInEngine } from './stand-in-engine';

export { picture } from './orders';

/** The API and a worker in this process, on an empty installation and a free loopback port. */
export async function startTestServer(variables = {}, engine = standInEngine()) {
  const scratch = await scratchInstallation();
  let printed = '';
  const output = () => printed;
  const terminal = { write: (text) => void (printed += text) };
  const context = await openContext(readSettings({ ...scratch.variables, ...variables }), engine, 'owner', terminal);
  const api = await createServer(context);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  const stopWorker = await startWorker(context);
  const signIn = (email) => Client.signIn(url, output, email);
  return {
    url,
    api,
    context,
    scratch,
    output,
    guest: new Client(url),
    signIn,
    /** A new user who has a body photo. */
    async shopper(email) {
      const client = await signIn(email);
      return Object.assign(client, { photo: await client.addPhoto() });
    },
    async close() {
      const closing = api.close();
      api.server.closeAllConnections();
      await closing;
      await stopWorker();
      await context.close();
      await scratch.remove();
    },
  };
}

/** One server for all tests of a file. `variables` and `engine` may be functions that make them. */
export function useTestServer(variables = {}, engine = undefined) {
  const server = {};
  const made = (value) => (typeof value === 'function' ? value() : value);
  beforeAll(async () => Object.assign(server, await startTestServer(await made(variables), await made(engine))));
  afterAll(() => server.close?.());
  return server;
}
