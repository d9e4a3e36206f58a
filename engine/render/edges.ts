import { Region } from '../body/body';
import { smoothstep } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { clipBox, crop, growBox } from '../picture/resize';
import { paint, type Canvas } from './canvas';
import { colourAt } from './light';
import { blankPatch, overlapOf, patchOf, type Patch } from './patch';
import { SPILL_REACH } from './spill';
import { spread, type Stage } from './stage';

/** The pixels over which two things mix at their border. */
const RIM = 2.4;
const SEARCH = 3;

/** Gives the border pixels of what stays the colour from just inside it, and takes the spill out of the rest. */
function cleanRim(canvas: Canvas, { body, photo, figure, spill }: Stage, { box, field: { data: away } }: Patch): void {
  const { width, data: regions } = body.regions;
  const [matte, colours] = [blankPatch(box), crop(photo, box)];
  for (const index of spill.pixels) {
    const [x, y] = [(index % width) - box.x, Math.floor(index / width) - box.y];
    if (x >= 0 && x < box.width && away[y * box.width + x] < SPILL_REACH.hair * figure.stature)
      matte.field.data[y * box.width + x] = 1;
  }
  const inside = colours.data.slice();
  const stays = (at: number, index: number): boolean => away[at] > 0 && regions[index] !== Region.background;
  for (let y = SEARCH; y < box.height - SEARCH; y++) {
    let index = (box.y + y) * width + box.x + SEARCH;
    for (let at = y * box.width + SEARCH, end = at + box.width - 2 * SEARCH; at < end; at++, index++) {
      if (away[at] >= RIM || regions[index] === Region.background) continue;
      // A soft matte also takes in the first pixel of the old clothes.
      const beside =
        stays(at - 1, index - 1) ||
        stays(at + 1, index + 1) ||
        stays(at - box.width, index - width) ||
        stays(at + box.width, index + width);
      if (!beside) continue;
      let red = 0;
      let green = 0;
      let blue = 0;
      let total = 0;
      for (let down = -SEARCH; down <= SEARCH; down++) {
        for (let along = -SEARCH; along <= SEARCH; along++) {
          const other = at + down * box.width + along;
          if (away[other] === 0 || regions[index + down * width + along] === Region.background) continue;
          // The farther in and the nearer by, the better a pixel stands in; a thin finger makes do with its middle.
          const inward = Math.min(away[other] * away[other], RIM * RIM + 2);
          const apart = down * down + along * along;
          const weight = (inward * inward * inward) / (1 + apart * apart);
          red += weight * inside[4 * other];
          green += weight * inside[4 * other + 1];
          blue += weight * inside[4 * other + 2];
          total += weight;
        }
      }
      colours.data.set([red / total, green / total, blue / total], 4 * at);
      matte.field.data[at] = Math.max(matte.field.data[at], smoothstep(RIM + 0.3, 1, away[at]));
    }
  }
  paint(canvas, { matte, colours, grain: 0 });
}

/** Gives loose hair over the old clothes the colour of thick hair, so that their colour does not show through it. */
function cleanHair(canvas: Canvas, { body: { hair }, photo, figure }: Stage, distance: Patch): void {
  const bounds = boundsOf(hair);
  const reach = 0.012 * figure.stature;
  const box = bounds && overlapOf(clipBox(growBox(bounds, reach), hair), distance.box);
  if (!box) return;
  const away = (x: number, y: number): number =>
    distance.field.data[(y - distance.box.y) * distance.box.width + x - distance.box.x];
  const colours = spread(box, 3, (x, y) => {
    const index = y * photo.width + x;
    return hair.data[index] > 245 && away(x, y) > 0.4 * reach ? colourAt(photo, index) : undefined;
  });
  const matte = patchOf(box, (x, y) => {
    const cover = hair.data[y * photo.width + x];
    return (
      cover &&
      smoothstep(reach, 0.7 * reach, away(x, y)) *
        Math.max(smoothstep(250, 170, cover), smoothstep(0.2 * reach, 0, away(x, y)))
    );
  });
  if (colours) paint(canvas, { matte, colours, grain: 2 });
}

/** Takes the old clothes' colour out of the edges of what stays. `distance` is to those clothes. */
export function cleanEdges(canvas: Canvas, stage: Stage, distance: Patch): void {
  cleanRim(canvas, stage, distance);
  cleanHair(canvas, stage, distance);
}
