import { statfs } from 'node:fs/promises';
import { Refusal } from '@tryon/contract';

export const DISK_FULL = "The server's disk is full.";

export async function requireRoom(folder: string, bytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < bytes) throw new Refusal('storage_full', DISK_FULL);
}
