import { Region, type Body } from '../../body/body';
import type { Figure } from '../../fit/figure/figure';
import { locator } from '../../fit/figure/locate';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { rowAt } from '../../fit/figure/trunk';
import { steps } from '../../geometry/curve';
import { across, between, bothSides, direction, dot, subtract } from '../../geometry/point';
import { components } from '../../picture/components';
import { select } from '../../picture/convert';
import { newField, newMask, type Field, type Mask } from '../../picture/raster';

export const Owner = { none: 0, head: 1, trunk: 2, leftArm: 3, rightArm: 4, legs: 5 } as const;
export const ARM_OWNER = { left: Owner.leftArm, right: Owner.rightArm } as const;

/** Which part of the body each pixel of real skin belongs to. */
export interface SkinMap {
  owners: Mask;
  /** An ArmLevel on the arms and hands, a Level on the legs. */
  levels: Field;
}

const HAND_RADIUS = 0.026;

/** Whether a point is on the head: above the chin, or within the jaw's curve. */
export function headTest({ face, pose }: Body): (x: number, y: number) => boolean {
  const right = direction(pose.eye.left, pose.eye.right);
  const centre = { x: face.x + face.width / 2, y: face.y + face.height / 2 };
  const up = across(right);
  return (x, y) => {
    const offset = { x: x - centre.x, y: y - centre.y };
    const [sideways, down] = [dot(offset, right) / face.width, -dot(offset, up) / face.height];
    return down < 0.15 ? Math.abs(sideways) < 0.8 : (sideways / 0.52) ** 2 + (down / 0.55) ** 2 < 1;
  };
}

export function mapSkin(body: Body, figure: Figure): SkinMap {
  const { stature } = figure;
  const { width } = body.regions;
  const [owners, levels] = [newMask(body.regions), newField(body.regions)];
  const onArm = bothSides((side) => {
    const { limb, fingertips } = figure.arms[side];
    const hand = steps(5, (share) => ({
      ...between(limb[limb.length - 1], fingertips, 0.15 + 0.7 * share),
      level: ArmLevel.wrist + 0.015 + 0.07 * share,
      radius: stature * (0.017 + (HAND_RADIUS - 0.017) * Math.min(1, 2 * share)),
    }));
    return locator([...limb, ...hand]);
  });
  const onLeg = bothSides((side) => locator(figure.legs[side]));
  const onHead = headTest(body);
  const hips = rowAt(figure.trunk, Level.hip);
  const up = across(hips.right);

  for (const { value, pixels } of components(select(body.regions, [Region.skin]))) {
    if (!value) continue;
    const depths = new Float32Array(pixels.length);
    let [near, onFace] = [0, 0];
    pixels.forEach((pixel, at) => {
      const [x, y] = [(pixel % width) + 0.5, Math.floor(pixel / width) + 0.5];
      if (onHead(x, y)) {
        owners.data[pixel] = Owner.head;
        onFace++;
        return;
      }
      const [left, right] = [onArm.left(x, y), onArm.right(x, y)];
      const place = left.depth > right.depth ? left : right;
      owners.data[pixel] = place === left ? Owner.leftArm : Owner.rightArm;
      levels.data[pixel] = place.level;
      depths[at] = place.depth / stature;
      if (depths[at] > (place.level > ArmLevel.wrist ? -0.035 : -0.012)) near++;
    });
    // Skin that is mostly arm is all arm, however roughly the pose traced it. Elsewhere an arm keeps to its outline.
    if (!onFace && near > 0.7 * pixels.length) continue;
    pixels.forEach((pixel, at) => {
      if (owners.data[pixel] === Owner.head || depths[at] > -0.004) return;
      const [x, y] = [(pixel % width) + 0.5, Math.floor(pixel / width) + 0.5];
      const aboveHips = dot(subtract({ x, y }, hips.centre), up) > 0;
      // Away from the trunk, stray skin beside an arm can only be that arm.
      if (
        aboveHips &&
        depths[at] > -0.02 &&
        levels.data[pixel] > ArmLevel.armpit + 0.02 &&
        levels.data[pixel] < ArmLevel.elbow
      )
        return;
      owners.data[pixel] = aboveHips ? Owner.trunk : Owner.legs;
      if (aboveHips) return;
      const [left, right] = [onLeg.left(x, y), onLeg.right(x, y)];
      levels.data[pixel] = (left.depth > right.depth ? left : right).level;
    });
  }
  return { owners, levels };
}
