import { clear, createStore, del, get, set, values } from 'idb-keyval';
import type { Shelf } from './types';

const store = createStore('pictures', 'pictures');
const objectUrls = new Map<string, string>();

function revoke(name: string): void {
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
}

function urlOf(file: File): string {
  const url = objectUrls.get(file.name) ?? URL.createObjectURL(file);
  objectUrls.set(file.name, url);
  return url;
}

/** A browser may refuse storage (private window, quota). Pictures then still show; they only aren't kept. */
async function attempt<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await work();
  } catch {
    return undefined;
  }
}

export const shelf: Shelf = {
  async find(name) {
    const file = await attempt(() => get<File>(name, store));
    return file && urlOf(file);
  },

  async put(name, bytes, type) {
    const file = new File([bytes], name, { type });
    void attempt(() => set(name, file, store));
    return urlOf(file);
  },

  async list() {
    const files = (await attempt(() => values<File>(store))) ?? [];
    return files.map(({ name, size, lastModified }) => ({ name, size, savedAt: lastModified }));
  },

  async remove(name) {
    revoke(name);
    await attempt(() => del(name, store));
  },

  async clear() {
    [...objectUrls.keys()].forEach(revoke);
    await attempt(() => clear(store));
  },
};
