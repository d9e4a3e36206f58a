/** A CSV row or an XML item. */
export interface FeedRecord {
  /** "row 12" or "item 12", for messages. */
  place: string;
  /** By `fieldName`; empty fields are left out. */
  fields: Map<string, string>;
}

/** What a shop's own export leaves out. */
export interface FeedOptions {
  currency?: string;
  shopUrl?: string;
}

/** One size or colour of a product, as the feed writes it. */
export interface Variant {
  place: string;
  /** Shared by the variants of a product, where the feed says which belong together. */
  group: string | undefined;
  id: string | undefined;
  title: string | undefined;
  link: string | undefined;
  image: string | undefined;
  price: string | undefined;
  salePrice?: string;
  currency?: string;
}

export interface Skipped {
  place: string;
  reason: string;
}

export interface FeedFormat {
  name: string;
  /** Each entry lists the names of one column that the format must have. */
  columns: string[][];
  needs: (keyof FeedOptions)[];
  variants(records: FeedRecord[], options: FeedOptions): (Variant | Skipped)[];
}

/** A feed that cannot be imported at all. */
export class FeedError extends Error {}

/** "Image Link", "image_link" and "g:image_link" are one name. */
export const fieldName = (written: string): string =>
  written
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*g:|[^\p{L}\p{N}]/gu, '');

/** The first of these fields that has a value. */
export const field = ({ fields }: FeedRecord, names: string[]): string | undefined =>
  names.map((name) => fields.get(fieldName(name))).find(Boolean);

export function recordOf(place: string, entries: [name: string, value: string][]): FeedRecord {
  const trimmed = entries.map(([name, value]) => [name, value.trim()] as const);
  return { place, fields: new Map(trimmed.filter(([, value]) => value).reverse()) };
}

/** A missing or unreadable date sets no limit. */
export const isRunning = (start = '', end = ''): boolean =>
  !(Date.parse(start) > Date.now()) && !(Date.parse(end) < Date.now());

export const shopAddress = ({ shopUrl = '' }: FeedOptions, path: string): string => shopUrl.replace(/\/*$/, '/') + path;
