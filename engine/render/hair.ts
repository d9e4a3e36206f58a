import { Region } from '../body/body';
import { smoothstep } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { clipBox, growBox } from '../picture/resize';
import { paint, type Canvas } from './canvas';
import { colourAt } from './light';
import { mapPatch, overlapOf, patchOf, soften, valueAt, type Patch } from './patch';
import { spread, type Stage } from './stage';

const CELL = 3;
/** How far hair is carried on, as a share of stature. */
const REACH = 0.011;

/** Hair hangs on behind a collar, so where one comes off between hair and neck, there is hair and not the wall. */
export function continueHair(canvas: Canvas, { body: { hair, regions }, photo, figure }: Stage, distance: Patch): void {
  const reach = REACH * figure.stature;
  const bounds = boundsOf(hair);
  const box = bounds && overlapOf(clipBox(growBox(bounds, 2 * reach), hair), distance.box);
  if (!box) return;
  const nearby = (region: Region): Patch =>
    soften(
      patchOf(box, (x, y) => Number(regions.data[y * photo.width + x] === region), CELL),
      reach,
    );
  const [ofHair, ofScene] = [nearby(Region.hair), nearby(Region.background).field.data];
  const colours = spread(box, CELL, (x, y) =>
    hair.data[y * photo.width + x] > 245 ? colourAt(photo, y * photo.width + x) : undefined,
  );
  const matte = mapPatch(ofHair, (share, at, x, y) => {
    const erased = smoothstep(0.011 * figure.stature, 0.008 * figure.stature, valueAt(distance, x + 1, y + 1));
    if (regions.data[(y + 1) * photo.width + x + 1] === Region.skin) return 0;
    return erased * smoothstep(0.45, 0.75, share / (share + ofScene[at] + 0.04));
  });
  if (colours) paint(canvas, { matte, colours, grain: 2 });
}
