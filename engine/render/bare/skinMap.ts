import { Region, type Body } from '../../body/body';
import type { Figure } from '../../fit/figure/figure';
import { stationAt } from '../../fit/figure/limb';
import { locator, type Place } from '../../fit/figure/locate';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { regionAt } from '../../fit/figure/survey';
import { isOverTrunk, rowAt } from '../../fit/figure/trunk';
import { UPPER_WEAR } from '../../fit/worn';
import { steps } from '../../geometry/curve';
import { between, bothSides, direction, SIDES, type Point, type Side, below } from '../../geometry/point';
import { clamp, mix, quantile } from '../../geometry/scalar';
import { claimAcrossEdges } from '../../picture/claim';
import { components } from '../../picture/components';
import { select } from '../../picture/convert';
import { newMask, type Mask, type Picture } from '../../picture/raster';
import { brightness, colourAt, eachChannel, medianColour, pixelsWhere, type Colour } from '../light';

export const Owner = { none: 0, head: 1, trunk: 2, leftArm: 3, rightArm: 4, legs: 5 } as const;
export const ARM_OWNER = { left: Owner.leftArm, right: Owner.rightArm } as const;

/** The person's real skin. */
export interface SkinMap {
  /** The part of the body that each pixel belongs to. */
  owners: Mask;
  /** An ArmLevel on the arms and hands and a Level on the legs, times LEVEL_STEPS. */
  levels: Mask;
  /** Its colour where light falls evenly on it. */
  tone: Colour;
}

export const LEVEL_STEPS = 300;
/** This much skin on a thigh, in squares of stature, is more than a badly placed hand. */
const THIGH = 0.0005;
const HAND_RADIUS = { atWrist: 0.017, atKnuckles: 0.026 };

/** Whether a point is on the head: above the cheeks, or within the jaw's curve. */
function headTest({ face, pose }: Body): (x: number, y: number) => boolean {
  const right = direction(pose.eye.left, pose.eye.right);
  const centre = { x: face.x + face.width / 2, y: face.y + face.height / 2 };
  return (x, y) => {
    const sideways = ((x - centre.x) * right.x + (y - centre.y) * right.y) / face.width;
    const down = below(centre, right, x, y) / face.height;
    return down < 0.15 ? Math.abs(sideways) < 0.8 && down > -1 : (sideways / 0.52) ** 2 + (down / 0.53) ** 2 < 1;
  };
}

/** Faces are made up, flushed or bearded, so the rest of the body counts for more where it shows. */
function toneOf(photo: Picture, owners: Mask): Colour {
  const coloursOf = (test: (owner: number) => boolean): Colour[] =>
    pixelsWhere(owners.data.length, (index) => test(owners.data[index])).map((index) => colourAt(photo, index));
  const wellLit = (colours: Colour[]): Colour => {
    const [low, high] = [0.45, 0.85].map((share) => quantile(colours.map(brightness), share));
    return medianColour(colours.filter((colour) => brightness(colour) >= low && brightness(colour) <= high));
  };
  const [all, rest] = [coloursOf((owner) => owner > Owner.none), coloursOf((owner) => owner > Owner.head)];
  if (rest.length < 10) return wellLit(all);
  const [overall, ofBody] = [wellLit(all), wellLit(rest)];
  return eachChannel((c) => mix(overall[c], ofBody[c], Math.min(0.5, rest.length / all.length)));
}

/** Whether skin that the pose puts on an upper arm is the chest, since the arm is behind it or in a sleeve. */
function isChest(body: Body, { arms, trunk }: Figure, side: Side, level: number, point: Point): boolean {
  if (level > ArmLevel.elbow + 0.02) return false;
  const { far, limb } = arms[side];
  return (far || UPPER_WEAR.includes(regionAt(body, stationAt(limb, level)) as Region)) && isOverTrunk(trunk, point);
}

export function mapSkin(photo: Picture, body: Body, figure: Figure): SkinMap {
  const { stature } = figure;
  const { width } = body.regions;
  const [owners, levels] = [newMask(body.regions), newMask(body.regions)];
  const onArm = bothSides((side) => {
    const { limb, fingertips } = figure.arms[side];
    const hand = steps(5, (share) => ({
      ...between(limb[limb.length - 1], fingertips, 0.15 + 0.7 * share),
      level: ArmLevel.wrist + 0.015 + 0.07 * share,
      radius: stature * mix(HAND_RADIUS.atWrist, HAND_RADIUS.atKnuckles, Math.min(1, 2 * share)),
    }));
    const [upper, fore] = [
      limb.filter(({ level }) => level <= ArmLevel.elbow + 0.02),
      [...limb.filter(({ level }) => level >= ArmLevel.elbow + 0.015), ...hand],
    ].map(locator);
    // Where a folded arm overlaps itself, what shows is the forearm.
    return (x: number, y: number): Place => {
      const onFore = fore(x, y);
      if (onFore.depth > -0.004 * stature && onFore.level > ArmLevel.elbow + 0.025) return onFore;
      const onUpper = upper(x, y);
      return onUpper.depth > onFore.depth ? onUpper : onFore;
    };
  });
  const onLeg = bothSides((side) => locator(figure.legs[side]));
  const isOnThigh = (x: number, y: number): boolean =>
    SIDES.some((side) => onLeg[side](x, y).depth > 0 && onLeg[side](x, y).level > Level.crotch);
  const onHead = headTest(body);
  const [chest, hips] = [rowAt(figure.trunk, Level.armpit), rowAt(figure.trunk, Level.hip)];
  const depths = new Float32Array(owners.data.length);
  const isHand = (pixel: number): boolean => levels.data[pixel] > (ArmLevel.wrist + 0.02) * LEVEL_STEPS;
  const handsFound = new Set<number>();
  const shared: { pixels: Int32Array; onFace: number }[] = [];

  for (const { value, pixels } of components(select(body.regions, [Region.skin]))) {
    if (!value) continue;
    let [near, onFace, onThigh] = [0, 0, 0];
    for (const pixel of pixels) {
      const x = (pixel % width) + 0.5;
      const y = Math.floor(pixel / width) + 0.5;
      if (onHead(x, y)) {
        owners.data[pixel] = Owner.head;
        onFace++;
        continue;
      }
      const left = onArm.left(x, y);
      const right = onArm.right(x, y);
      const place = left.depth > right.depth ? left : right;
      owners.data[pixel] = place === left ? Owner.leftArm : Owner.rightArm;
      levels.data[pixel] = clamp(place.level * LEVEL_STEPS, 0, 255);
      depths[pixel] = place.depth / stature;
      if (depths[pixel] > (place.level > ArmLevel.wrist ? -0.035 : -0.012)) near++;
      if (depths[pixel] < -0.025 && y > hips.centre.y && onThigh <= THIGH * stature ** 2 && isOnThigh(x, y)) onThigh++;
    }
    // A scrap with no hand to it is more often the cloth's own colour than a glimpse of an arm.
    if (
      !onFace &&
      pixels.length < (0.022 * stature) ** 2 &&
      pixels.every((pixel) => levels.data[pixel] < (ArmLevel.wrist - 0.05) * LEVEL_STEPS)
    ) {
      for (const pixel of pixels) owners.data[pixel] = Owner.trunk;
      continue;
    }
    // Skin that is mostly arm is all arm, however roughly the pose traced it. Elsewhere an arm keeps to its outline.
    if (onFace || near <= 0.7 * pixels.length || onThigh > THIGH * stature ** 2) shared.push({ pixels, onFace });
    else for (const pixel of pixels) if (isHand(pixel)) handsFound.add(owners.data[pixel]);
  }

  const [armLevels, doubtful] = [levels.data.slice(), [] as number[]];
  const legLevelAt = (pixel: number): number => {
    const [left, right] = SIDES.map((side) => onLeg[side]((pixel % width) + 0.5, Math.floor(pixel / width) + 0.5));
    return clamp((left.depth > right.depth ? left : right).level * LEVEL_STEPS, 0, 255);
  };
  for (const { pixels, onFace } of shared) {
    for (const pixel of pixels) {
      const core =
        armLevels[pixel] < (ArmLevel.wrist + 0.06) * LEVEL_STEPS && depths[pixel] > (isHand(pixel) ? 0.018 : 0.006);
      if (!onFace && !core && depths[pixel] > -0.014 && pixel > hips.centre.y * width) doubtful.push(pixel);
      if (owners.data[pixel] === Owner.head) continue;
      const x = (pixel % width) + 0.5;
      const y = Math.floor(pixel / width) + 0.5;
      const [owner, level] = [owners.data[pixel], levels.data[pixel] / LEVEL_STEPS];
      // A hand that was found on its own is not also the neck beside it.
      const taken =
        onFace > 0 &&
        ((level > ArmLevel.elbow && handsFound.has(owner)) ||
          isChest(body, figure, owner === Owner.leftArm ? 'left' : 'right', level, { x, y }));
      if (depths[pixel] > -0.004 && !taken) continue;
      if (below(hips.centre, hips.right, x, y) > 0) {
        owners.data[pixel] = Owner.legs;
        levels.data[pixel] = legLevelAt(pixel);
        continue;
      }
      // In one piece with the face, skin below the chest or out beside it can only be a raised arm.
      const raised =
        onFace > 0 &&
        !taken &&
        (below(chest.centre, chest.right, x, y) > 0 || Math.abs(x - chest.centre.x) > 0.07 * stature);
      if (!(raised && depths[pixel] > -0.025 && levels.data[pixel] > ArmLevel.armpit * LEVEL_STEPS))
        owners.data[pixel] = Owner.trunk;
    }
  }
  // The pose only roughly places a hand on a bare thigh. The shadow round it tells where it ends.
  claimAcrossEdges(photo, owners, doubtful);
  for (const pixel of doubtful)
    levels.data[pixel] = owners.data[pixel] === Owner.legs ? legLevelAt(pixel) : armLevels[pixel];
  return { owners, levels, tone: toneOf(photo, owners) };
}
