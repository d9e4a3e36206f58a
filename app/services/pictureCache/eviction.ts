import type { ShelvedPicture } from './types';

/** The names to drop so that the rest fit in `budget` bytes: the longest unused first. */
export function surplus(pictures: ShelvedPicture[], lastUsed: Map<string, number>, budget: number): string[] {
  const usedAt = ({ name, savedAt }: ShelvedPicture): number => lastUsed.get(name) ?? savedAt;
  const dropped: string[] = [];
  let total = 0;
  for (const picture of [...pictures].sort((a, b) => usedAt(b) - usedAt(a))) {
    total += picture.size;
    if (total > budget) dropped.push(picture.name);
  }
  return dropped;
}
