import { boundsOf } from '../picture/convert';
import { newMask, type Box, type Mask, type Picture } from '../picture/raster';
import { crop, wholeOf } from '../picture/resize';
import { paint } from './canvas';
import { mapPatch, patchOf, soften } from './patch';

function differences(before: Picture, after: Picture, tolerance: number): Mask {
  const changed = newMask(after);
  for (let index = 0, at = 0; index < changed.data.length; index++, at += 4) {
    const change =
      Math.abs(after.data[at] - before.data[at]) +
      Math.abs(after.data[at + 1] - before.data[at + 1]) +
      Math.abs(after.data[at + 2] - before.data[at + 2]);
    if (change > tolerance) changed.data[index] = 255;
  }
  return changed;
}

/** The box around what a viewer would see has changed. */
export const changedBox = (before: Picture, after: Picture): Box =>
  boundsOf(differences(before, after, 36)) ?? wholeOf(after);

/** Carries what changed between two small pictures over to a large one, whose other pixels stay as they are. */
export function enlargeChanges(before: Picture, after: Picture, large: Picture): void {
  const changed = differences(before, after, 0);
  const box = boundsOf(changed);
  if (!box) return;
  const near = soften(
    patchOf(box, (x, y) => changed.data[y * changed.width + x] / 255),
    1,
  );
  const canvas = { picture: large, zoom: large.width / after.width, surface: changed };
  paint(canvas, { matte: mapPatch(near, (share) => Math.min(1, 3 * share)), colours: crop(after, box), grain: 0 });
}
