import { once } from 'node:events';
import { eq } from 'drizzle-orm';
import type { Analysed } from '../../engine/engine';
import { withUserLocked } from '../accounts/lock';
import type { Context } from '../context';
import { storeAnalysis } from '../pictures/pictures';
import { bodyPhotos, type PhotoRow } from './schema';

const underWay = new Map<string, Promise<void>>();

/** Finishes a new photo's analysis while its shopper picks a garment. If that fails, their first try-on does it. */
export function startStudy(context: Context, photo: PhotoRow, checked: Analysed): void {
  const study = context.engine.studyPhoto(checked).then(
    (analysis) => keepAnalysis(context, photo, analysis),
    (err: unknown) => context.log.info({ err }, 'A photo was left for its first try-on to study'),
  );
  underWay.set(
    photo.id,
    study.finally(() => underWay.delete(photo.id)),
  );
}

/** Waits while this process studies the photo, unless the signal aborts. */
export async function whileStudying({ id }: PhotoRow, signal: AbortSignal): Promise<void> {
  if (!signal.aborted && underWay.has(id)) await Promise.race([underWay.get(id), once(signal, 'abort')]);
}

/** Never fails, since an analysis is only a cache. The lock keeps it from outliving a photo that is being deleted. */
export function keepAnalysis(context: Context, { id, userId, picture }: PhotoRow, analysis: Uint8Array): Promise<void> {
  return withUserLocked(context.db, userId, async (tx) => {
    if (await tx.$count(bodyPhotos, eq(bodyPhotos.id, id))) await storeAnalysis(context, userId, picture, analysis);
  }).catch((err: unknown) => context.log.info({ err }, "A photo's analysis was not stored"));
}
