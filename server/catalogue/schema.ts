import { boolean, customType, index, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';

const signedBytes = customType<{ data: Int8Array; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  toDriver: (values) => Buffer.from(values.buffer, values.byteOffset, values.length),
  fromDriver: (bytes) => new Int8Array(bytes),
});

export const stores = pgTable('catalogue_stores', {
  name: text('name').primaryKey(),
  sample: boolean('sample').notNull(),
  /** Grows with each import, which tells every server process to reload the store's embeddings. */
  edition: integer('edition').notNull().default(0),
});

/** Named by a hash of their bytes, so each is described once however many products show it. */
export const pictures = pgTable('catalogue_pictures', {
  hash: text('hash').primaryKey(),
  embedding: signedBytes('embedding').notNull(),
});

/** A product in one colour. */
export const looks = pgTable(
  'catalogue_looks',
  {
    id: uuid('id').primaryKey(),
    store: text('store')
      .notNull()
      .references(() => stores.name),
    /** Shared by a product's colours. */
    product: uuid('product').notNull(),
    title: text('title').notNull(),
    productUrl: text('product_url').notNull(),
    imageUrl: text('image_url').notNull(),
    price: numeric('price', { mode: 'number' }).notNull(),
    currency: text('currency').notNull(),
    picture: text('picture')
      .notNull()
      .references(() => pictures.hash),
    /** What the shop sent with the picture, to ask it later whether the picture has changed. */
    etag: text('etag'),
    lastModified: text('last_modified'),
    /** False once the feed drops it. It then stays only for the searches and favourites that show it. */
    listed: boolean('listed').notNull(),
  },
  (table) => [index().on(table.store, table.id), index().on(table.picture)],
);
export type LookRow = typeof looks.$inferSelect;
