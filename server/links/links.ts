import { MIMEType } from 'node:util';
import { MAX_UPLOAD_BYTES, Refusal, type Garment, type GarmentFromLink, type ResolvedLink } from '@tryon/contract';
import { filetypemime } from 'magic-bytes.js';
import type { Context } from '../context';
import { createGarment } from '../garments/garments';
import { ACCEPT_PICTURES, TooLarge, type Download, type Fetcher } from './fetcher';
import type { PageReader } from './page-reader';
import { linkIn } from './shared-text';
import { tidyTitle } from './text';

const LIMITS = { maxBytes: MAX_UPLOAD_BYTES, timeoutMs: 12_000 };

const unreachable = (cause: Error): Refusal =>
  new Refusal('link_unreachable', `Couldn't open that link: ${cause.message}.`, { cause });

const noPicture = (): Refusal => new Refusal('no_garment_image', 'No garment image on that page.');

/** By the bytes, since picture hosts often name another type, or none. */
const isPicture = ({ bytes }: Download): boolean =>
  filetypemime(bytes.subarray(0, 100)).some((type) => /^image\/(jpeg|png|webp|hei[cf]|avif)$/.test(type));

function charsetOf({ headers }: Download): string | undefined {
  try {
    return new MIMEType(headers['content-type'] ?? '').params.get('charset') ?? undefined;
  } catch {
    return undefined;
  }
}

/** What a pasted link offers. Nothing is stored until the shopper confirms it. */
export async function resolveLink(fetch: Fetcher, pages: PageReader, pasted: string): Promise<ResolvedLink> {
  const link = linkIn(pasted);
  if (!link) throw new Refusal('invalid_request', 'The text holds no http or https link.');
  const download = await fetch(link, { ...LIMITS, headers: { accept: `text/html,${ACCEPT_PICTURES}` } }).catch(
    (error: Error) => Promise.reject(unreachable(error)),
  );
  const { url, bytes } = download;
  if (isPicture(download)) return { title: '', imageUrl: url, price: null, currency: null, productUrl: url };

  const product = await pages.read({ url, bytes, charset: charsetOf(download) }).catch((cause: unknown) => {
    throw unreachable(new Error('the page is too complex to read', { cause }));
  });
  if (!product) throw noPicture();
  return product;
}

export async function garmentFromLink(
  context: Context,
  fetch: Fetcher,
  userId: string,
  { title, imageUrl, ...details }: GarmentFromLink,
): Promise<Garment> {
  // Some picture hosts serve only visitors who come from their shop.
  const headers = { accept: ACCEPT_PICTURES, referer: `${new URL(details.productUrl).origin}/` };
  const download = await fetch(imageUrl, { ...LIMITS, headers }).catch((error: Error) => {
    throw error instanceof TooLarge
      ? new Refusal('file_too_large', `The shop's picture cannot be used: ${error.message}.`)
      : unreachable(error);
  });
  if (!isPicture(download)) throw noPicture();
  return createGarment(context, userId, download.bytes, { ...details, source: 'link', name: tidyTitle(title) });
}
