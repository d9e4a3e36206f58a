import type { TryOn } from '@tryon/contract';
import type { TFunction } from 'i18next';
import { garmentName } from '../../utils/garments';
import type { Pair } from '../../utils/shapes';

export type FinishedTryOn = TryOn & { resultUrl: string };

/** What one side shows: a try-on, or null for the photo that they all were made from. */
export type Look = FinishedTryOn | null;

export const isFinished = (tryOn: TryOn): tryOn is FinishedTryOn => tryOn.resultUrl !== null;

export function nameOf(look: Look, t: TFunction): string {
  if (!look) return t('comparison.original');
  return look.garments.map((garment) => garmentName(garment, t)).join(' + ') || t('comparison.after');
}

/** Whether two try-ons are the Fast and the HD version of the same garments. */
export function areTwins(first: TryOn, second: TryOn): boolean {
  const garmentsOf = ({ garmentIds }: TryOn): string => [...garmentIds].sort().join();
  return garmentsOf(first) === garmentsOf(second) && first.quality !== second.quality;
}

/** The shortest words that tell the two sides apart. */
export function labelsOf([first, second]: Pair<Look>, t: TFunction): Pair<string> {
  if (!first || !second) {
    const word = (look: Look): string => t(look ? 'comparison.after' : 'comparison.before');
    return [word(first), word(second)];
  }
  if (areTwins(first, second)) return [t(`quality.${first.quality}`), t(`quality.${second.quality}`)];
  return [nameOf(first, t), nameOf(second, t)];
}

/** Puts `id` on a side. Choosing what the other side shows swaps the two. */
export function withChoice<Id>(ids: Pair<Id>, side: 0 | 1, id: Id): Pair<Id> {
  if (ids[1 - side] === id) return [ids[1], ids[0]];
  return side === 0 ? [id, ids[1]] : [ids[0], id];
}

/** The area that holds every change on either side. */
export function changedAreaOf(looks: Pair<Look>): TryOn['changedArea'] {
  const areas = looks.flatMap((look) => look?.changedArea ?? []);
  if (areas.length === 0) return null;
  const x = Math.min(...areas.map((area) => area.x));
  const y = Math.min(...areas.map((area) => area.y));
  const right = Math.max(...areas.map((area) => area.x + area.width));
  const bottom = Math.max(...areas.map((area) => area.y + area.height));
  return { x, y, width: right - x, height: bottom - y };
}
