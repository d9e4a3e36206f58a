import { Region, type Body } from '../../body/body';
import type { Figure } from '../../fit/figure/figure';
import { locator, type Place } from '../../fit/figure/locate';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { rowAt } from '../../fit/figure/trunk';
import { steps } from '../../geometry/curve';
import { between, bothSides, direction, type Point } from '../../geometry/point';
import { clamp, mix, quantile } from '../../geometry/scalar';
import { components } from '../../picture/components';
import { select } from '../../picture/convert';
import { newMask, type Mask, type Picture } from '../../picture/raster';
import { brightness, colourAt, eachChannel, medianColour, pixelsWhere, type Colour } from '../light';
import { matteOf, tableOf } from '../matte';
import { soften, type Patch } from '../patch';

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
const HAND_RADIUS = { atWrist: 0.017, atKnuckles: 0.026 };

/** How far a point lies below a line through `origin` that runs along `right`. */
const below = (origin: Point, right: Point, x: number, y: number): number =>
  (y - origin.y) * right.x - (x - origin.x) * right.y;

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
  return eachChannel((c) => mix(overall[c], ofBody[c], 0.5));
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
  const onHead = headTest(body);
  const [chest, hips] = [rowAt(figure.trunk, Level.armpit), rowAt(figure.trunk, Level.hip)];
  const depths = new Float32Array(owners.data.length);
  const isHand = (pixel: number): boolean => levels.data[pixel] > (ArmLevel.wrist + 0.02) * LEVEL_STEPS;
  const handsFound = new Set<number>();
  const shared: { pixels: Int32Array; onFace: number }[] = [];

  for (const { value, pixels } of components(select(body.regions, [Region.skin]))) {
    if (!value) continue;
    let [near, onFace] = [0, 0];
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
    }
    // Skin that is mostly arm is all arm, however roughly the pose traced it. Elsewhere an arm keeps to its outline.
    if (onFace || near <= 0.7 * pixels.length) shared.push({ pixels, onFace });
    else for (const pixel of pixels) if (isHand(pixel)) handsFound.add(owners.data[pixel]);
  }

  for (const { pixels, onFace } of shared) {
    for (const pixel of pixels) {
      // A hand that was found on its own is not also the neck beside it.
      const taken =
        onFace > 0 && levels.data[pixel] > ArmLevel.elbow * LEVEL_STEPS && handsFound.has(owners.data[pixel]);
      if (owners.data[pixel] === Owner.head || (depths[pixel] > -0.004 && !taken)) continue;
      const x = (pixel % width) + 0.5;
      const y = Math.floor(pixel / width) + 0.5;
      if (below(hips.centre, hips.right, x, y) > 0) {
        const left = onLeg.left(x, y);
        const right = onLeg.right(x, y);
        owners.data[pixel] = Owner.legs;
        levels.data[pixel] = clamp((left.depth > right.depth ? left : right).level * LEVEL_STEPS, 0, 255);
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
  return { owners, levels, tone: toneOf(photo, owners) };
}

export function headMatte(hair: Mask, { owners }: SkinMap, stature: number): Patch | undefined {
  const data = hair.data.map((cover, index) => (owners.data[index] === Owner.head ? 255 : cover));
  const matte = matteOf(
    { ...hair, data },
    tableOf((cover) => cover / 255),
    0.022 * stature,
  );
  return matte && soften(matte, 0.8);
}
