import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openContext } from '../context';
import { packagePath } from '../paths';
import { readSettings } from '../settings';

/** With these set, every test server gets a database of its own there, and a prefix of its own in the bucket. */
const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;
export const onPostgres = Boolean(TEST_DATABASE_URL);
export const onS3 = Boolean(TEST_S3_URL);

/** Making an embedded database takes seconds, so tests copy one that is kept for each set of migrations. */
async function emptyDatabase() {
  const hash = createHash('sha256');
  for (const source of ['server/database/migrations/meta/_journal.json', 'server/queue/queue.ts'])
    hash.update(await readFile(packagePath(source)));
  const kept = packagePath(`node_modules/.cache/tryon/database-${hash.digest('hex').slice(0, 12)}`);
  if (!existsSync(kept)) {
    const draft = `${kept}-${randomUUID()}`;
    await mkdir(draft, { recursive: true });
    await (await openContext(readSettings({ DATA_DIR: draft }), undefined, 'owner')).close();
    await rename(draft, kept).catch(() => rm(draft, { recursive: true }));
  }
  return kept;
}

async function asAdministrator(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** Settings for an empty installation, and the way to remove it. */
export async function scratchInstallation() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const folder = await mkdtemp(join(tmpdir(), 'tryon-test-'));
  const variables = { PORT: '0', DATA_DIR: join(folder, 'data'), WEB_DIR: folder + '/web' };
  await mkdir(variables.WEB_DIR);
  if (!onPostgres) await cp(await emptyDatabase(), variables.DATA_DIR, { recursive: true });
  else {
    await asAdministrator(`create database ${name}`);
    variables.DATABASE_URL = new URL(name, TEST_DATABASE_URL).href;
    if (onS3) variables.S3_URL = `${TEST_S3_URL}/${name}`;
  }
  return {
    folder,
    variables,
    async remove() {
      await rm(folder, { recursive: true, force: true });
      if (onPostgres) await asAdministrator(`drop database ${name} with (force)`);
    },
  };
}
