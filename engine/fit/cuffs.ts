import { Region, type Body } from '../body/body';
import { dot, SIDES } from '../geometry/point';
import { rasterOf } from '../picture/raster';
import { ARM_OWNER, Owner, type SkinMap } from '../render/bare/skinMap';
import { boxAround } from '../render/patch';
import type { Figure } from './figure/figure';
import { locator } from './figure/locate';
import { ArmLevel } from './figure/proportions';
import { regionAt } from './figure/survey';
import { isOverTrunk } from './figure/trunk';
import { UPPER_WEAR } from './worn';

/** How far up or down the arm a slanting cuff and the taper below it may reach. */
const REACH = 0.05;
/** The real outline is given back at this slope, from just below the cuff. */
const TAPER = { from: 0.006, slope: 0.14 };

/**
 * Where an arm leaves a sleeve, the cuff's shadow and lining pass for skin, and would stand out from a bared arm as
 * spurs. This gives the sleeve what lies outside the arm's own outline there. It changes `skin`.
 */
export function withTrimmedCuffs(body: Body, { arms, trunk, stature }: Figure, { owners }: SkinMap): Body {
  const { width } = body.regions;
  const data = body.regions.data.slice();
  for (const side of SIDES) {
    const { limb } = arms[side];
    const grounds = limb.map((station) => regionAt(body, station));
    const bareFrom = grounds.indexOf(Region.skin);
    const sleeve = UPPER_WEAR.find((region) => region === grounds[bareFrom - 1]);
    const cuff = limb[bareFrom];
    if (!sleeve || cuff.level < 0.03 || cuff.level > ArmLevel.wrist - 0.03) continue;

    const locate = locator(limb);
    const box = boxAround([cuff], REACH * stature + 2 * cuff.radius, body.regions);
    const edges: { pixel: number; level: number; depth: number }[][] = [[], []];
    for (let y = box.y; y < box.y + box.height; y++) {
      for (let x = box.x, pixel = y * width + x; x < box.x + box.width; x++, pixel++) {
        const isScrap = owners.data[pixel] === Owner.trunk && !isOverTrunk(trunk, { x, y });
        if (owners.data[pixel] !== ARM_OWNER[side] && !isScrap) continue;
        const { level, depth, offX, offY } = locate(x + 0.5, y + 0.5);
        if (depth > 0.2 * cuff.radius || depth < -cuff.radius) continue;
        if (Math.abs(level - cuff.level) > REACH || level >= ArmLevel.wrist) continue;
        edges[Number(dot({ x: offX, y: offY }, cuff.outward) > 0)].push({ pixel, level, depth });
      }
    }
    for (const edge of edges) {
      const start = edge.reduce((highest, { level }) => Math.min(highest, level), Infinity) + TAPER.from;
      for (const { pixel, level, depth } of edge) {
        if (depth > 0.5 - TAPER.slope * Math.max(0, level - start) * stature) continue;
        data[pixel] = sleeve;
        owners.data[pixel] = Owner.none;
      }
    }
  }
  return { ...body, regions: rasterOf(body.regions, data) };
}
