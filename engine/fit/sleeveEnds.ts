import { Region, type Body } from '../body/body';
import { binOf, coloursOf } from '../body/colours';
import { add, SIDES } from '../geometry/point';
import { components } from '../picture/components';
import { toMask } from '../picture/convert';
import { type Picture, rasterOf } from '../picture/raster';
import { pixelsWhere } from '../render/light';
import { boxAround, mapPatch, patchOf, soften } from '../render/patch';
import type { Figure } from './figure/figure';
import { stationAt } from './figure/limb';
import { locator } from './figure/locate';
import { ArmLevel } from './figure/proportions';
import { regionAt } from './figure/survey';
import { LOWER_WEAR, UPPER_WEAR } from './worn';

/** How much likelier a colour must be in the sleeve than below the waist, as a logarithm. */
const CLEAR_ODDS = 1.3;
const RARE = 0.004;

/** The end of a sleeve that hangs beside the hip gets taken for the trousers. Its colour gives it away. */
export function withSleeveEnds(photo: Picture, body: Body, { arms, stature }: Figure): Body {
  const { width } = body.regions;
  const data = body.regions.data.slice();
  const paletteOf = (regions: number[]): Float32Array =>
    coloursOf(
      photo,
      pixelsWhere(data.length, (index) => regions.includes(data[index])),
    );
  const below = paletteOf(LOWER_WEAR);
  for (const { limb } of SIDES.map((side) => arms[side])) {
    const elbow = stationAt(limb, ArmLevel.elbow + 0.02);
    const covers = [0, 0.8].map((share) => regionAt(body, add(elbow, elbow.outward, share * elbow.radius)));
    const sleeve = UPPER_WEAR.find((region) => region === covers[0]);
    if (!sleeve || covers.includes(Region.skin)) continue;
    const forearm = [...limb.filter(({ level }) => level > ArmLevel.elbow), stationAt(limb, ArmLevel.wrist + 0.05)];
    const [own, locate] = [paletteOf([sleeve]), locator(forearm)];
    const isBelow = (x: number, y: number): boolean => LOWER_WEAR.includes(data[y * width + x] as Region);
    const odds = patchOf(boxAround(forearm, 0.05 * stature, photo), (x, y) => {
      const bin = binOf(photo, y * width + x);
      return isBelow(x, y) ? Math.log((own[bin] + RARE) / (below[bin] + RARE)) - CLEAR_ODDS : 0;
    });
    const { box, field } = mapPatch(soften(odds, 0.003 * stature), (lead, _, x, y) =>
      Number(data[y * width + x] === sleeve || (lead > 0 && isBelow(x, y) && locate(x, y).depth > -0.03 * stature)),
    );
    // A patch of that colour that stands apart from the sleeve is a highlight on the trousers.
    for (const { value, pixels: cells } of components(toMask(field))) {
      if (!value) continue;
      const pixels = cells.map((cell) => (box.y + Math.floor(cell / box.width)) * width + box.x + (cell % box.width));
      if (pixels.some((pixel) => data[pixel] === sleeve)) for (const pixel of pixels) data[pixel] = sleeve;
    }
  }
  return { ...body, regions: rasterOf(body.regions, data) };
}
