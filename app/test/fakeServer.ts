import { Refusal } from '@tryon/contract';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { routesOver, TOKEN } from './fakeRoutes';
import { aHit, aUser } from './fixtures';

const STATUS = { unauthorized: 401, no_credits: 402, not_found: 404, rate_limited: 429, unavailable: 503 };

const freshState = () => ({
  user: aUser(),
  balance: 5,
  garments: [],
  tryOns: [],
  searches: [],
  subscription: null,
  purchasesEnabled: true,
  signInOptions: { codeDelivery: 'mail', apple: false, google: null },
  /** How the next job ends: 'succeed', 'hang' or an error code. */
  outcome: 'succeed',
  /** Why the next body photo is rejected. */
  rejectReason: null,
  /** What the engine reads in the next garment picture. */
  reading: {},
  /** What the next search finds. */
  hits: [aHit()],
  unreachable: false,
  jobsByKey: new Map(),
  purchaseIds: new Set(),
  faults: new Map(),
  requests: [],
});

async function bodyOf({ body }) {
  if (!(body instanceof FormData)) return body && JSON.parse(body);
  // Throws for the parts that a phone's fetch would refuse.
  await convertFormDataAsync(body);
  return Object.fromEntries(body.entries());
}

function match(routes, method, path) {
  for (const route of Object.keys(routes)) {
    const found = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
    if (found) return { route, params: found.groups };
  }
  throw new Error(`The fake server has no route for ${method} ${path}`);
}

async function answer(route, call) {
  try {
    if (!route.includes('/auth/') && call.headers.authorization !== `Bearer ${TOKEN}`)
      throw new Refusal('unauthorized', '');
    const result = await (server.faults.get(route) ?? ((run) => run()))(() => routes[route](call));
    if (result instanceof Response) return result;
    return result ? new Response(JSON.stringify(result)) : new Response(null, { status: 204 });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return new Response(JSON.stringify({ code: error.code, message: error.message }), {
      status: STATUS[error.code] ?? 422,
    });
  }
}

/** Stands in for the API behind `fetch`. Tests set its state directly; routes are named like 'GET /tryons/:id'. */
export const server = {
  ...freshState(),

  reset: () => Object.assign(server, freshState()),
  calls: (route) => server.requests.filter((call) => call.route === route),
  mend: (route) => server.faults.delete(route),

  reject: (route, code) =>
    server.faults.set(route, () => {
      throw new Refusal(code, 'Refused as ordered.');
    }),

  /** The route does its work, but the answer never arrives. */
  loseAnswer: (route) =>
    server.faults.set(route, async (run) => {
      await run();
      throw new TypeError('Network request failed');
    }),

  /** Holds the route's calls until the returned function is called. */
  delay(route) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    server.faults.set(route, (run) => released.then(run));
    return release;
  },

  async fetch(address, { method = 'GET', headers = {}, signal, ...init } = {}) {
    const url = new URL(address);
    const { route, params } = match(routes, method, url.pathname);
    const call = {
      route,
      url,
      ...params,
      headers,
      signal,
      query: Object.fromEntries(url.searchParams),
      body: await bodyOf(init),
    };
    const lost = () => server.unreachable || signal?.aborted;
    if (lost()) throw new TypeError('Network request failed');
    server.requests.push(call);
    const response = await answer(route, call);
    if (lost()) throw new TypeError('Network request failed');
    return response;
  },
};

const routes = routesOver(server);
