import { join } from 'node:path';
import type { Settings } from '../settings';
import { folderStorage } from './folder';
import { s3Storage } from './s3';

/** Private files, by keys such as `users/ID/NAME`. Removing what is not there is no error. */
export interface Storage {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

export async function openStorage({ S3_URL, DATA_DIR }: Settings): Promise<Storage> {
  return S3_URL ? s3Storage(new URL(S3_URL)) : folderStorage(join(DATA_DIR, 'files'));
}
