export interface ShelvedPicture {
  name: string;
  size: number;
  savedAt: number;
}

/** Where a platform keeps pictures. `find` and `put` give a URI that needs no header and no network. */
export interface Shelf {
  find(name: string): Promise<string | undefined>;
  put(name: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string): Promise<string>;
  list(): Promise<ShelvedPicture[]>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
