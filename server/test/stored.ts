import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { sql } from 'drizzle-orm';

/** The names of a user's files, read past the server. */
export async function filesOf({ settings }, { user }) {
  const folder = `users/${user.id}`;
  if (!settings.S3_URL) return readdir(join(settings.DATA_DIR, 'files', folder)).catch(() => []);
  const { origin, pathname, username, password } = new URL(settings.S3_URL);
  const [, bucket, prefix] = pathname.split('/');
  const s3 = new AwsClient({ accessKeyId: username, secretAccessKey: password, service: 's3' });
  const listing = await (await s3.fetch(`${origin}/${bucket}?list-type=2&prefix=${prefix}/${folder}/`)).text();
  return [...listing.matchAll(/<Key>.*?([^/]+)<\/Key>/g)].map(([, name]) => name);
}

/** Every row of every table of ours, as text. */
export async function dumpRows({ db }) {
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  let dump = '';
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(sql`select t::text as row from ${sql.identifier(tablename)} t`);
    dump += rows.map(({ row }) => `${tablename} ${row}\n`).join('');
  }
  return dump;
}
