import chardet from 'chardet';
import { decodeBuffer } from 'encoding-sniffer';
import { FeedError, type FeedOptions, type Skipped } from './feed';
import { listing } from './listing';
import { mergeVariants, type Look } from './products';
import { shopify } from './shopify';
import { readTable } from './table';
import { woocommerce } from './woocommerce';
import { readXml } from './xml';

export interface Feed {
  looks: Look[];
  skipped: Skipped[];
}

const FLAGS: Record<keyof FeedOptions, string> = {
  shopUrl: '--shop-url https://shop.example',
  currency: '--currency EUR',
};

/** The products in a feed of any known format. */
export function readFeed(bytes: Buffer, options: FeedOptions): Feed {
  const text = decodeBuffer(bytes, { defaultEncoding: chardet.detect(bytes) ?? undefined, maxBytes: 100 });
  if (!text.trim()) throw new FeedError('The feed is empty.');
  const { format, records, skipped } = /^\s*</.test(text)
    ? { format: listing, records: readXml(text.trimStart()), skipped: [] }
    : readTable(text, [shopify, woocommerce, listing]);

  const lacking = format.needs.filter((option) => !options[option]).map((option) => FLAGS[option]);
  if (lacking.length > 0) {
    throw new FeedError(`A ${format.name} export has no links and no currency. Add ${lacking.join(' ')}.`);
  }
  const variants = format.variants(records, options);
  const merged = mergeVariants(
    variants.filter((variant) => 'title' in variant),
    options,
  );
  return {
    looks: merged.looks,
    skipped: [...skipped, ...variants.filter((variant) => 'reason' in variant), ...merged.skipped],
  };
}
