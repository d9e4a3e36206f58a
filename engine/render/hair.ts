import { smoothstep } from '../geometry/scalar';
import { paint, type Canvas } from './canvas';
import { blankPatch, isWithin, mapPatch, overlapOf, valueAt, type Patch } from './patch';
import type { Stage } from './stage';

// `distance` is to the clothes that come off.

/** Gives loose hair over the old clothes the colour of thick hair, so that their colour does not show through it. */
export function cleanHair(canvas: Canvas, { body: { hair }, locks, figure }: Stage, distance: Patch): void {
  const area = locks && overlapOf(locks.behind.box, distance.box);
  if (!area) return;
  const reach = 0.012 * figure.stature;
  const matte = blankPatch(locks.behind.box);
  const { box, field } = matte;
  for (let y = area.y; y < area.y + area.height; y++) {
    for (let x = area.x; x < area.x + area.width; x++) {
      const cover = hair.data[y * hair.width + x];
      if (!cover) continue;
      const away = distance.field.data[(y - distance.box.y) * distance.box.width + x - distance.box.x];
      const loose = Math.max(smoothstep(250, 170, cover), smoothstep(0.2 * reach, 0, away));
      field.data[(y - box.y) * box.width + x - box.x] = smoothstep(reach, 0.7 * reach, away) * loose;
    }
  }
  paint(canvas, { matte, colours: locks.colours, grain: 2 });
}

/** Hair hangs on behind a collar, so where one comes off between hair and neck, there is hair and not the wall. */
export function continueHair(canvas: Canvas, { locks, figure: { stature } }: Stage, distance: Patch): void {
  if (!locks) return;
  const matte = mapPatch(locks.behind, (share, _, x, y) =>
    share && isWithin(distance.box, x, y)
      ? share * smoothstep(0.011 * stature, 0.008 * stature, valueAt(distance, x + 1, y + 1))
      : 0,
  );
  paint(canvas, { matte, colours: locks.colours, grain: 2 });
}
