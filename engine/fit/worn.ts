import { Region, type Body } from '../body/body';
import { CLOTHES, strongest } from '../body/chances';
import { contacts } from '../body/strays';
import { steps } from '../geometry/curve';
import { across, add, between, dot, OUTWARD, scale, subtract, type Side } from '../geometry/point';
import { median, mix } from '../geometry/scalar';
import { components } from '../picture/components';
import { copyOf, rasterOf } from '../picture/raster';
import { runsOf, runsWith } from '../picture/runs';
import type { Figure } from './figure/figure';
import { stationAt } from './figure/limb';
import { locator } from './figure/locate';
import { ArmLevel, Level } from './figure/proportions';
import { regionAt, walk } from './figure/survey';
import { edgeOf, isOverTrunk, rowAt, type Row } from './figure/trunk';

export const UPPER_WEAR: Region[] = [Region.top, Region.outerwear];
export const LOWER_WEAR: Region[] = [Region.trousers, Region.skirt, Region.belt];

const LINES = steps(5, (share) => mix(0.15, 0.85, share));
const LEVELS = steps(141, (share) => mix(Level.armpit, Level.ankle, share));

/** For each of five lines down the front of the body, the levels at which it crosses one of the regions. */
export function levelsOf(body: Body, { trunk }: Figure, wanted: Region[]): number[][] {
  const lines = LINES.map((): number[] => []);
  for (const level of LEVELS) {
    const row = rowAt(trunk, level);
    const [left, right] = [edgeOf(row, 'left'), edgeOf(row, 'right')];
    for (let line = 0; line < LINES.length; line++)
      if (wanted.includes(regionAt(body, between(left, right, LINES[line])) as Region)) lines[line].push(level);
  }
  return lines.filter(({ length }) => length > 1);
}

/** The lowest level that the regions reach, if they are worn. */
export function hemOf(body: Body, figure: Figure, wanted: Region[]): number | undefined {
  const ends = levelsOf(body, figure, wanted).map((levels) => levels[levels.length - 1]);
  return ends.length ? median(ends) : undefined;
}

/** The Level at which the shoes start to show under what is worn. */
export function shoelineOf(body: Body, { legs, stature }: Figure): number {
  const drops = Object.values(legs).map((leg) =>
    walk(body, stationAt(leg, Level.ankle), { x: 0, y: 1 }, 0.035 * stature, (ground) => LOWER_WEAR.includes(ground)),
  );
  return Level.ankle + Math.max(0.012, Math.min(...drops.map(({ distance }) => distance)) / stature);
}

/** Relabels a dress as a top and a skirt, so that either half can be changed alone. */
export function asSeparates(body: Body, figure: Figure): Body {
  if (!body.regions.data.includes(Region.dress)) return body;
  const hem = hemOf(body, figure, [Region.dress]) ?? 0;
  const overTrousers = levelsOf(body, figure, [Region.trousers]).length > 1;
  const waist = rowAt(figure.trunk, 0.265);
  const up = across(waist.right);
  const { width } = body.regions;
  const arms = Object.values(figure.arms).map(({ limb, far }) => ({
    far,
    stations: [...limb, stationAt(limb, ArmLevel.wrist + 0.015)],
  }));
  const data = body.regions.data.map((region, index) => {
    if (region !== Region.dress) return region;
    if (hem < Level.hip || overTrousers) return Region.top;
    const point = { x: index % width, y: Math.floor(index / width) };
    const offset = subtract(point, waist.centre);
    if (dot(offset, up) > 0) return Region.top;
    const onSleeve = arms.some(
      ({ stations, far }) =>
        stations.some(
          ({ x, y, clothedRadius }) =>
            (x - point.x) ** 2 + (y - point.y) ** 2 < Math.max(1.3 * clothedRadius, 0.03 * figure.stature) ** 2,
        ) && !(far && isOverTrunk(figure.trunk, point)),
    );
    return onSleeve ? Region.top : Region.skirt;
  });
  const regions = rasterOf(body.regions, data);
  // What the arms cut off from the skirt is the rim of a sleeve.
  for (const { pixels } of components(regions)
    .filter(({ value }) => value === Region.skirt)
    .slice(1)) {
    if (pixels.length < 0.003 * figure.stature ** 2) for (const pixel of pixels) data[pixel] = Region.top;
  }
  return { ...body, regions };
}

/** Dark cloth in the shadow of an open jacket gets taken for the trousers. Well above their waistband, it is the top's. */
export function withLevelWaist(body: Body, figure: Figure): Body {
  const starts = levelsOf(body, figure, LOWER_WEAR).map(([first]) => first);
  if (starts.length < 5) return body;
  const { centre, right } = rowAt(figure.trunk, Math.min(...starts.slice(1, 4)) - 0.022);
  const onLeg = Object.values(figure.legs).map(locator);
  const { width } = body.regions;
  const data = body.regions.data.slice();
  for (const { start, end } of runsWith(runsOf(body.regions), [Region.trousers])) {
    const y = Math.floor(start / width);
    for (let x = start - y * width; x < end - y * width; x++) {
      if ((y - centre.y) * right.x >= (x - centre.x) * right.y) continue;
      // Someone seated may have a knee up there.
      if (Math.max(onLeg[0](x, y).depth, onLeg[1](x, y).depth) < -0.02 * figure.stature)
        data[y * width + x] = Region.top;
    }
  }
  return { ...body, regions: rasterOf(body.regions, data) };
}

/** A logo on the trousers can be read as a scrap of the top, and the other way round. It would stay when they come off. */
export function withoutScraps(body: Body, { stature }: Figure): Body {
  const regions = copyOf(body.regions);
  for (const scrap of components(body.regions)) {
    const own = [UPPER_WEAR, LOWER_WEAR].find((wear) => wear.includes(scrap.value as Region));
    if (!own || scrap.pixels.length > (0.025 * stature) ** 2) continue;
    const others = own === UPPER_WEAR ? LOWER_WEAR : UPPER_WEAR;
    const touching = contacts(regions, scrap);
    const heir = strongest(touching.map((count, region) => (CLOTHES.includes(region) ? count : 0)));
    if (others.includes(heir as Region)) for (const pixel of scrap.pixels) regions.data[pixel] = heir;
  }
  return { ...body, regions };
}

/** How far the regions reach from the body's middle along a row; 0 where they are not on it. */
export function reachOf(body: Body, wanted: Region[], row: Row, side: Side): number {
  const heading = scale(row.right, OUTWARD[side]);
  const start = 0.8 * row.reach[side];
  const { distance } = walk(body, add(row.centre, heading, start), heading, start, (ground) => wanted.includes(ground));
  return distance && start + distance;
}

/** How far from the body's middle the regions meet the scene on a row, if they do. */
export function edgeOfWear(body: Body, wanted: Region[], row: Row, side: Side): number | undefined {
  const [inward, start] = [scale(row.right, -OUTWARD[side]), 1.1 * row.reach[side]];
  const { distance, at } = walk(
    body,
    add(row.centre, inward, -start),
    inward,
    0.4 * start,
    (ground) => ground === Region.background,
  );
  return distance && wanted.includes(at as Region) ? start - distance : undefined;
}
