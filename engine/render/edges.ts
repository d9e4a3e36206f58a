import { Region } from '../body/body';
import { smoothstep } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { clipBox, crop, growBox } from '../picture/resize';
import { paint, type Canvas } from './canvas';
import { colourAt } from './light';
import { blankPatch, overlapOf, patchOf, type Patch } from './patch';
import { spread, type Stage } from './stage';

/** The pixels over which two things mix at their border. */
const RIM = 2.4;
const SEARCH = 4;

/** Gives the border pixels of what stays the colour from just inside it. */
function cleanRim(canvas: Canvas, { body, photo }: Stage, { box, field: { data: away } }: Patch): void {
  const { width, data: regions } = body.regions;
  const [matte, colours] = [blankPatch(box), crop(photo, box)];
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
      let [red, green, blue, total] = [0, 0, 0, 0];
      for (let down = -SEARCH; down <= SEARCH; down++) {
        for (let along = -SEARCH; along <= SEARCH; along++) {
          const other = index + down * width + along;
          if (regions[other] === Region.background) continue;
          // The farther in and the nearer by, the better a pixel stands in; a thin finger makes do with its middle.
          const weight =
            Math.min(away[at + down * box.width + along], RIM + 0.6) ** 6 / (1 + (down * down + along * along) ** 2);
          red += weight * photo.data[4 * other];
          green += weight * photo.data[4 * other + 1];
          blue += weight * photo.data[4 * other + 2];
          total += weight;
        }
      }
      colours.data.set([red / total, green / total, blue / total], 4 * at);
      matte.field.data[at] = smoothstep(RIM + 0.3, 1, away[at]);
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
        Math.max(smoothstep(255, 225, cover), smoothstep(0.4 * reach, 0, away(x, y)))
    );
  });
  if (colours) paint(canvas, { matte, colours, grain: 2 });
}

/** Takes the old clothes' colour out of the edges of what stays. `distance` is to those clothes. */
export function cleanEdges(canvas: Canvas, stage: Stage, distance: Patch): void {
  cleanRim(canvas, stage, distance);
  cleanHair(canvas, stage, distance);
}
