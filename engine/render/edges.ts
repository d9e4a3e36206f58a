import { Region } from '../body/body';
import { smoothstep } from '../geometry/scalar';
import { pixelOf, pixelsOf } from '../picture/pixel';
import { crop } from '../picture/resize';
import { paint, type Canvas } from './canvas';
import { blankPatch, type Patch } from './patch';
import { SPILL_REACH } from './spill';
import type { Stage } from './stage';

/** The pixels over which two things mix at their border. */
const RIM = 2.4;
const SEARCH = 3;

/** The colour of what stays, from a little inside its border. The pixel is `at` in the patch and `index` in the photo. */
function colourWithin({ body, photo }: Stage, { field }: Patch, at: number, index: number): number {
  const { width, data } = photo;
  const regions = body.regions.data;
  let red = 0;
  let green = 0;
  let blue = 0;
  let total = 0;
  for (let down = -SEARCH; down <= SEARCH; down++) {
    for (let along = -SEARCH; along <= SEARCH; along++) {
      const away = field.data[at + down * field.width + along];
      const other = index + down * width + along;
      if (away === 0 || regions[other] === Region.background) continue;
      // The farther in and the nearer by, the better a pixel stands in; a thin finger makes do with its middle.
      const inward = Math.min(away * away, RIM * RIM + 2);
      const apart = down * down + along * along;
      const weight = (inward * inward * inward) / (1 + apart * apart);
      red += weight * data[4 * other];
      green += weight * data[4 * other + 1];
      blue += weight * data[4 * other + 2];
      total += weight;
    }
  }
  return pixelOf(red / total, green / total, blue / total);
}

/** The places in the patch on the border of what stays. A soft matte also takes in the first pixel of the old clothes. */
function rimOf({ body: { regions } }: Stage, { box, field: { width, height, data: away } }: Patch): Set<number> {
  const rim = new Set<number>();
  const border = SEARCH + 1;
  for (let y = border; y < height - border; y++) {
    const toIndex = (box.y + y) * regions.width + box.x - y * width;
    for (let at = y * width + border, end = (y + 1) * width - border; at < end; at++) {
      if (away[at] === 0 || away[at] >= RIM || regions.data[at + toIndex] === Region.background) continue;
      rim.add(at);
      for (const beside of [at - 1, at + 1, at - width, at + width]) if (away[beside] === 0) rim.add(beside);
    }
  }
  return rim;
}

/** Takes the old clothes' colour out of the edges of what stays. `distance` is to those clothes. */
export function cleanEdges(canvas: Canvas, stage: Stage, distance: Patch): void {
  const { photo, figure, spill } = stage;
  const { box, field } = distance;
  const [matte, colours] = [blankPatch(box), crop(photo, box)];
  for (const index of spill.pixels) {
    const x = (index % photo.width) - box.x;
    const at = (Math.floor(index / photo.width) - box.y) * box.width + x;
    if (x < 0 || x >= box.width || at < 0 || at >= field.data.length) continue;
    if (field.data[at] < SPILL_REACH.hair * figure.stature) matte.field.data[at] = 1;
  }
  const pixels = pixelsOf(colours);
  for (const at of rimOf(stage, distance)) {
    const index = (box.y + Math.floor(at / box.width)) * photo.width + box.x + (at % box.width);
    pixels[at] = colourWithin(stage, distance, at, index);
    matte.field.data[at] = Math.max(matte.field.data[at], smoothstep(RIM + 0.3, 1, field.data[at]));
  }
  paint(canvas, { matte, colours, grain: 0 });
}
