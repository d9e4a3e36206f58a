import { Refusal } from '@tryon/contract';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import pMap from 'p-map';
import type { Storage } from './storage';

const TIMEOUT_MS = 20_000;
const PARALLEL_REMOVALS = 16;
const listingParser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });

/** A bucket at `https://KEY:SECRET@HOST/BUCKET[/PREFIX][?region=REGION]`. It is made if it is missing. */
export async function s3Storage(address: URL): Promise<Storage> {
  const [bucket, ...prefix] = address.pathname.split('/').filter(Boolean);
  const objectName = (key: string): string => [...prefix, key].join('/');
  const signer = new AwsClient({
    accessKeyId: decodeURIComponent(address.username),
    secretAccessKey: decodeURIComponent(address.password),
    region: address.searchParams.get('region') ?? 'us-east-1',
    service: 's3',
    retries: 2,
  });
  const send = address.username ? signer.fetch.bind(signer) : fetch;

  /** The reply's body, or nothing when the object is missing. */
  async function call(method: string, path: string, body?: Uint8Array): Promise<Buffer | undefined> {
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const reply = await send(`${address.origin}/${bucket}${path}`, { method, body: body as BodyInit, signal });
      const bytes = Buffer.from(await reply.arrayBuffer());
      if (reply.ok) return bytes;
      if (reply.status === 404 && method !== 'PUT') return undefined;
      if (reply.status === 507) throw new Refusal('storage_full', "The server's file store is full.");
      throw new Error(`S3 answered ${method} with ${reply.status}`);
    } catch (cause) {
      if (cause instanceof Refusal) throw cause;
      throw new Refusal('unavailable', 'The file store cannot be reached. Try again in a moment.', { cause });
    }
  }

  async function removeFolder(folder: string): Promise<void> {
    const listing = await call('GET', `?list-type=2&prefix=${encodeURIComponent(objectName(`${folder}/`))}`);
    const page: { Contents?: { Key: string }[]; IsTruncated?: string } = listing
      ? listingParser.parse(listing).ListBucketResult
      : {};
    await pMap(page.Contents ?? [], ({ Key }) => call('DELETE', `/${Key}`), { concurrency: PARALLEL_REMOVALS });
    if (page.IsTruncated === 'true') await removeFolder(folder);
  }

  if (!(await call('HEAD', ''))) {
    // Another process may be making it at the same moment.
    await call('PUT', '').catch(async (error) => {
      if (!(await call('HEAD', ''))) throw error;
    });
  }
  return {
    put: async (key, bytes) => void (await call('PUT', `/${objectName(key)}`, bytes)),
    get: (key) => call('GET', `/${objectName(key)}`),
    remove: async (key) => void (await call('DELETE', `/${objectName(key)}`)),
    removeFolder,
  };
}
