import { ErrorBody, Refusal } from '@tryon/contract';
import type { z } from 'zod';
import { AppError } from '../utils/errors';
import { serverAddress } from './serverAddress';
import { useSession } from './session';

/** Long enough for a 15 MB upload on a slow line; after that a silent connection counts as lost. */
const GIVE_UP_MS = 120_000;

interface Options {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  /** Sent as JSON, unless it is a form. */
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

function urlOf(path: string, query: Options['query'] = {}): string {
  const given = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
  return serverAddress() + path + (given.length ? `?${new URLSearchParams(given)}` : '');
}

async function refusalOf(response: Response): Promise<Refusal> {
  const { data } = ErrorBody.safeParse(await response.json().catch(() => undefined));
  return new Refusal(data?.code ?? 'unavailable', data?.message ?? `The server answered ${response.status}`);
}

/** Calls the server as the signed-in shopper. Throws the server's Refusal, or an AppError when it is out of reach. */
export async function fetchFromServer(path: string, options: Options = {}): Promise<Response> {
  const { method, query, body, headers, signal } = options;
  const { token } = useSession.getState();
  const json = body && !(body instanceof FormData);
  const deadline = AbortSignal.timeout(GIVE_UP_MS);
  const response = await fetch(urlOf(path, query), {
    method,
    signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
    body: json ? JSON.stringify(body) : body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && { 'content-type': 'application/json' }),
      ...headers,
    },
  }).catch((cause: unknown) => {
    throw signal?.aborted ? cause : new AppError('offline', { cause });
  });
  if (response.ok) return response;
  // A late answer to an earlier session must not end the present one.
  if (response.status === 401 && useSession.getState().token === token) useSession.setState({ token: null });
  throw await refusalOf(response);
}

/** The same, with the answer checked against the contract. */
export async function request<Answer>(schema: z.ZodType<Answer>, path: string, options?: Options): Promise<Answer> {
  const response = await fetchFromServer(path, options);
  return schema.parse(await response.json());
}
