import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { requireRoom } from './disk';
import type { Storage } from './storage';

/** Pictures leave this much of the disk to the embedded database, so that users can still sign in and delete. */
const SPARE_BYTES = 64 * 1024 * 1024;

export function folderStorage(root: string): Storage {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await requireRoom(root, bytes.length + SPARE_BYTES);
      await writeFile(path, bytes, { mode: 0o600 });
    },
    get: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (key) => rm(join(root, key), { force: true }),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true, maxRetries: 3 }),
  };
}
