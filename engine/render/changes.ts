import type { Point } from '../geometry/point';
import { boundsOf } from '../picture/convert';
import { newMask, type Box, type Picture } from '../picture/raster';
import { crop, wholeOf } from '../picture/resize';
import { paint } from './canvas';
import { boxAround, mapPatch, patchOf, soften } from './patch';

const NOTICEABLE = 36;

const changeAt = ({ data: before }: Picture, { data: after }: Picture, index: number): number =>
  Math.abs(after[4 * index] - before[4 * index]) +
  Math.abs(after[4 * index + 1] - before[4 * index + 1]) +
  Math.abs(after[4 * index + 2] - before[4 * index + 2]);

/** The box around what a viewer would see has changed, to within half a per cent. */
export function changedBox(before: Picture, after: Picture): Box {
  const step = Math.ceil(after.height / 200);
  const changed: Point[] = [];
  for (let y = 0; y < after.height; y += step) {
    for (let x = 0; x < after.width; x += step)
      if (changeAt(before, after, y * after.width + x) > NOTICEABLE) changed.push({ x, y });
  }
  return changed.length ? boxAround(changed, step, after) : wholeOf(after);
}

/** Carries what changed between two small pictures over to a large one, whose other pixels stay as they are. */
export function enlargeChanges(before: Picture, after: Picture, large: Picture): void {
  const changed = newMask(after);
  for (let index = 0; index < changed.data.length; index++)
    if (changeAt(before, after, index)) changed.data[index] = 255;
  const box = boundsOf(changed);
  if (!box) return;
  const near = soften(
    patchOf(box, (x, y) => changed.data[y * changed.width + x] / 255),
    1,
  );
  const canvas = { picture: large, zoom: large.width / after.width, surface: changed };
  paint(canvas, { matte: mapPatch(near, (share) => Math.min(1, 3 * share)), colours: crop(after, box), grain: 0 });
}
