import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll } from 'vitest';

/**
 * A web server on loopback. `paths` maps a path to a body, or to a `(request, response)` handler;
 * `requests` lists the paths that were asked for.
 */
export async function startShop(host = '127.0.0.1') {
  const paths = {};
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    const answer = paths[request.url];
    if (typeof answer === 'function') return answer(request, response);
    response.writeHead(answer === undefined ? 404 : 200).end(answer);
  }).listen(0, host);
  await once(server, 'listening');
  const { port } = server.address();
  const url = `http://${host}:${port}`;
  return {
    url,
    port,
    requests,
    /** Answers the address at which the shop now serves this. */
    serve(path, answer) {
      paths[path] = answer;
      return url + path;
    },
    close: () => void server.close().closeAllConnections(),
  };
}

export function useShop(host = undefined) {
  const shop = {};
  beforeAll(async () => Object.assign(shop, await startShop(host)));
  afterAll(() => shop.close());
  return shop;
}

export const redirectTo = (location) => (_, response) => response.writeHead(302, { location }).end();
