import { Directory, File, Paths } from 'expo-file-system';
import type { Shelf } from './types';

const folder = (): Directory => new Directory(Paths.cache, 'pictures');

export const shelf: Shelf = {
  async find(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : undefined;
  },

  async put(name, bytes) {
    folder().create({ idempotent: true });
    // The picture gets its name only once it is whole, so a full disk or a killed app leaves no cut picture to find.
    const draft = new File(folder(), `${name}.draft`);
    try {
      draft.write(bytes);
      draft.moveSync(new File(folder(), name), { overwrite: true });
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    }
    return new File(folder(), name).uri;
  },

  async list() {
    if (!folder().exists) return [];
    const files = folder().list();
    return files
      .filter((file) => file instanceof File)
      .map((file) => ({ name: file.name, size: file.size, savedAt: file.lastModified ?? 0 }));
  },

  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },

  async clear() {
    if (folder().exists) folder().delete();
  },
};
