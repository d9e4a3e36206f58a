import type { Response } from 'got';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { withTimeout } from '../timeout';

export interface FetchOptions {
  /** Counted after decompression. */
  maxBytes: number;
  /** For the whole download, redirects included. */
  timeoutMs: number;
  headers?: Record<string, string | undefined>;
}

export interface Download {
  /** The address after redirects. */
  url: string;
  status: number;
  headers: Response['headers'];
  bytes: Buffer;
}

export type Fetcher = (url: string, options: FetchOptions) => Promise<Download>;

export class FetchFailure extends Error {}
export class TooLarge extends FetchFailure {}

/** Asks only for formats that the engine reads; picture hosts answer a bare wildcard with anything. */
export const ACCEPT_PICTURES = 'image/jpeg,image/png,image/webp;q=0.9,*/*;q=0.1';
const USER_AGENT = 'Mozilla/5.0 (compatible; AiClothesTryOn)';
const MAX_REDIRECTS = 10;

function explain(error: unknown, timeoutMs: number): FetchFailure {
  if (error instanceof FetchFailure) return error;
  const { name, message, code, response } = error as Error & { code?: string; response?: Response };
  const failure = (reason: string): FetchFailure => new FetchFailure(reason, { cause: error });
  if (name === 'HTTPError') return failure(`the server answered ${response?.statusCode}`);
  if (name === 'AbortError') return failure(`it took over ${timeoutMs / 1000} s`);
  if (name === 'MaxRedirectsError') return failure('it redirects too often');
  // The agent's own message names the address that a private host resolved to.
  if (message.includes('is not allowed')) return failure('the address is private (see FETCH_ALLOW_IPS)');
  return failure(`the connection failed (${code})`);
}

/** The only way that the server downloads from an address which a user or a feed chose. */
export function createFetcher(allowedIps: string[]): Fetcher {
  // The agents check the address of each connection, so a redirect or a changed DNS answer cannot get past them.
  const filter = { allowIPAddressList: allowedIps, keepAlive: true };
  const agent = { http: new RequestFilteringHttpAgent(filter), https: new RequestFilteringHttpsAgent(filter) };

  async function download(url: string, { maxBytes, headers }: FetchOptions, signal: AbortSignal): Promise<Download> {
    const { got } = await import('got');
    const stream = got.stream(url, {
      agent,
      signal,
      maxRedirects: MAX_REDIRECTS,
      headers: { 'user-agent': USER_AGENT, ...headers },
    });
    const chunks: Buffer[] = [];
    let size = 0;
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > maxBytes) throw new TooLarge(`it is over ${Math.round(maxBytes / 2 ** 20)} MB`);
      chunks.push(chunk);
    }
    const response = stream.response!;
    return { url: response.url, status: response.statusCode, headers: response.headers, bytes: Buffer.concat(chunks) };
  }

  // Not AbortSignal.timeout: got answers a signal that fires after the download with an uncaught error.
  return (url, options) =>
    withTimeout(options.timeoutMs, (signal) => download(url, options, signal)).catch((error: unknown) => {
      throw explain(error, options.timeoutMs);
    });
}
