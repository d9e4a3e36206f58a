import { smoothstep } from '../geometry/scalar';
import type { Mask } from '../picture/raster';
import { clipBox, growBox } from '../picture/resize';
import { boxOfRuns, type Run } from '../picture/runs';
import { blankPatch, overlapOf, patchOf, soften, valueAt, type Patch } from './patch';

/** A value for each byte. */
export const tableOf = (value: (byte: number) => number): Float32Array =>
  Float32Array.from({ length: 256 }, (_, byte) => value(byte));

/** Room for a matte's edge to be softened. */
const MARGIN = 4;

function hasShare(data: Uint8Array, shares: Float32Array, { start, end }: Run): boolean {
  for (let index = start; index < end; index++) if (shares[data[index]] > 0) return true;
  return false;
}

/** A matte over some runs, from a mask's bytes through a table. Undefined if all of it would be zero. */
export function matteOf(within: Run[], mask: Mask, shares: Float32Array): Patch | undefined {
  const { width, data } = mask;
  const runs = within.filter(hasShare.bind(null, data, shares));
  const bounds = boxOfRuns(runs, width);
  if (!bounds) return undefined;
  const matte = blankPatch(clipBox(growBox(bounds, MARGIN), mask));
  const { box, field } = matte;
  for (const { start, end } of runs) {
    let at = (Math.floor(start / width) - box.y) * box.width + (start % width) - box.x;
    for (let index = start; index < end; index++) field.data[at++] = shares[data[index]];
  }
  return matte;
}

/** Turns the steps of a hard matte into a clean curve, which also holds when it is enlarged. */
export function smoothed(matte: Patch): Patch {
  const soft = soften(matte, 1.15);
  const { data } = soft.field;
  for (let at = 0; at < data.length; at++) data[at] = smoothstep(0.12, 0.85, data[at]);
  return soft;
}

/** The shadow under a hem passes for the top in patches. This trims them off its matte, in place. `gone` is the distance to what came off. */
export function evenHem({ box, field }: Patch, gone: Patch, stature: number): void {
  const area = overlapOf(box, gone.box);
  if (!area) return;
  const reach = 0.007 * stature;
  const near = overlapOf(growBox(area, Math.ceil(3 * reach)), gone.box) ?? area;
  const around = soften(
    patchOf(near, (x, y) => Number(valueAt(gone, x + 1, y + 1) < 0.5), 2),
    reach,
  );
  for (let y = area.y; y < area.y + area.height; y++) {
    for (let x = area.x, at = (y - box.y) * box.width + x - box.x; x < area.x + area.width; x++, at++)
      if (field.data[at] > 0) field.data[at] *= smoothstep(0.44, 0.32, valueAt(around, x + 0.5, y + 0.5));
  }
}
