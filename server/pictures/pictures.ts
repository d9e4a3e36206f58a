import { randomUUID } from 'node:crypto';
import type { Analysed, EncodedPicture } from '../../engine/engine';
import type { Context } from '../context';
import { asRefusal } from '../failures';

/**
 * A user's picture is stored under a name that is never reused, such as `UUID.jpeg`.
 * Its thumbnail and its analysis lie beside it, under names made from that one.
 */
export interface PictureFiles {
  picture: Pick<EncodedPicture, 'bytes' | 'type'>;
  thumbnail?: Uint8Array;
  analysis?: Uint8Array;
}

export const userFolder = (userId: string): string => `users/${userId}`;
const thumbnailName = (name: string): string => `${name}.small.jpeg`;
const analysisName = (name: string): string => `${name}.analysis`;

export const pictureUrl = (name: string): string => `/pictures/${name}`;
export const thumbnailUrl = (name: string): string => pictureUrl(thumbnailName(name));

/** Stores the files, then lets `record` write the row that names them. If either fails, the files go. */
export async function storePicture<Result>(
  context: Context,
  userId: string,
  { picture, thumbnail, analysis }: PictureFiles,
  record: (name: string) => Promise<Result>,
): Promise<Result> {
  const name = `${randomUUID()}.${picture.type.replace('image/', '')}`;
  const files = { [name]: picture.bytes, [thumbnailName(name)]: thumbnail, [analysisName(name)]: analysis };
  const writes = Object.entries(files).map(
    async ([file, bytes]) => bytes && context.storage.put(`${userFolder(userId)}/${file}`, bytes),
  );
  try {
    await Promise.all(writes);
    return await record(name);
  } catch (error) {
    await Promise.allSettled(writes);
    // A commit can land although the connection is lost before its answer, and then a row names these files.
    if (asRefusal(error).code !== 'unavailable') await removePicture(context, userId, name);
    throw error;
  }
}

export const storeAnalysis = (
  { storage }: Context,
  userId: string,
  name: string,
  analysis: Uint8Array,
): Promise<void> => storage.put(`${userFolder(userId)}/${analysisName(name)}`, analysis);

export async function loadAnalysed({ storage }: Context, userId: string, name: string): Promise<Analysed> {
  const [picture, analysis] = await Promise.all(
    [name, analysisName(name)].map((file) => storage.get(`${userFolder(userId)}/${file}`)),
  );
  if (!picture) throw new Error(`The stored picture ${name} is missing`);
  return { picture, analysis: analysis ?? new Uint8Array() };
}

/** Never fails: no row names these files any more, and they go with the account at the latest. */
export async function removePicture({ storage, log }: Context, userId: string, name: string): Promise<void> {
  const files = [name, thumbnailName(name), analysisName(name)];
  await Promise.all(files.map((file) => storage.remove(`${userFolder(userId)}/${file}`))).catch((err: unknown) =>
    log.warn({ err }, 'An unused picture could not be removed'),
  );
}
