import type { Figure } from '../../fit/figure/figure';
import { locator } from '../../fit/figure/locate';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { edgeOf, rowAt } from '../../fit/figure/trunk';
import { profile, steps } from '../../geometry/curve';
import { bothSides, middle, SIDES, type Point } from '../../geometry/point';
import { bell, clamp, mix, smoothstep } from '../../geometry/scalar';
import { coverUnder, type Sewn } from '../cloth/sew';
import type { Light } from '../light';
import { lightSkin, newTouch, type Form } from './form';

/** Keeps the trunk's sides inside the clothes. */
const INSET = 0.004;

/** Like the larger of two depths, but rounding the corner where they meet. */
const filleted = (a: number, b: number, radius: number): number =>
  Math.max(a, b) + Math.max(0, radius - Math.abs(a - b)) ** 2 / (4 * radius);

/** The light on the collarbones and chest, at a distance out from the breastbone and down from the neck's notch. */
function chestRelief(out: number, down: number): number {
  const armpit = -0.1 * bell(out, 0.088, 0.014) * smoothstep(0.03, 0.07, down) * smoothstep(0.13, 0.09, down);
  const chest = 0.06 * bell(out, 0.03, 0.04) * bell(down, 0.045, 0.03) + armpit;
  if (down > 0.03)
    return chest - 0.035 * bell(out, 0, 0.011) * smoothstep(0.05, 0.09, down) * smoothstep(0.14, 0.1, down);
  const bone = down + 0.0075 * smoothstep(0.015, 0.085, out) - 0.002;
  const collarbone = 0.06 * bell(bone, 0, 0.0038) - 0.12 * bell(bone, -0.008, 0.005) - 0.06 * bell(bone, 0.008, 0.006);
  const notch = -0.1 * bell(out, 0, 0.008) * bell(down, -0.004, 0.007);
  const tendon = 0.035 * bell(out, 0.006 - 0.5 * down, 0.006) * bell(down, -0.02, 0.016);
  return chest + collarbone * smoothstep(0.004, 0.016, out) * smoothstep(0.085, 0.04, out) + notch + tendon;
}

/** The neck, shoulders and torso, down to a level. */
export function trunkForm(
  { stature, shoulders, trunk, arms, turn }: Figure,
  light: Light,
  chin: Point,
  lowest: number,
  clothes: Sewn[],
): Form {
  const { centre: origin, right } = rowAt(trunk, Level.shoulder);
  /** In shares of stature, across and down from between the shoulder joints. */
  const local = ({ x, y }: Point): Point => ({
    x: ((x - origin.x) * right.x + (y - origin.y) * right.y) / stature,
    y: ((y - origin.y) * right.x - (x - origin.x) * right.y) / stature,
  });
  const line = [...shoulders.lines.left.toReversed(), ...shoulders.lines.right].map(local);
  const topAt = profile(line.map(({ x, y }) => [x, y]));
  const rows = steps(10, (share) => rowAt(trunk, mix(Level.armpit, lowest, share)));
  const joints = { left: line[0], right: line[line.length - 1] };
  const sideAt = bothSides((side) =>
    profile([joints[side], ...rows.map((row) => local(edgeOf(row, side)))].map(({ x, y }) => [y, x])),
  );
  const neckAt = bothSides((side) =>
    profile([shoulders.neckTop[side], shoulders.lines[side][0]].map(local).map(({ x, y }) => [y, x])),
  );
  const neckBase = local(middle(bothSides((side) => shoulders.lines[side][0])));
  const [jaw, navel, bottom] = [chin, rowAt(trunk, 0.255).centre, rowAt(trunk, lowest).centre].map(local);
  const notch = { x: neckBase.x + 0.03 * turn, y: Math.max(neckBase.y + 0.034, jaw.y + 0.025) };

  // The roots of the arms, into which new arms melt.
  const roots = bothSides((side) => locator(arms[side].limb.filter(({ level }) => level < ArmLevel.armpit)));
  const touch = newTouch();
  const last = { pixelX: 0, pixelY: 0, x: 0, y: 0, belowTop: 0, inNeck: 0 };
  /** From -1 at the left side to 1 at the right. */
  const across = (sides: typeof sideAt): number =>
    clamp((2 * (last.x - sides.left(last.y))) / (sides.right(last.y) - sides.left(last.y)) - 1, -1, 1);
  return {
    outline: SIDES.flatMap((side) => [
      shoulders.neckTop[side],
      ...shoulders.lines[side],
      ...rows.map((row) => edgeOf(row, side)),
    ]),
    margin: 0.06 * stature,
    blend: 0.008,
    at(pixelX, pixelY) {
      const { x, y } = local({ x: pixelX, y: pixelY });
      last.pixelX = pixelX;
      last.pixelY = pixelY;
      last.x = x;
      last.y = y;
      last.belowTop = 0.93 * (y - topAt(x));
      last.inNeck = Math.min(x - neckAt.left(y), neckAt.right(y) - x, y - jaw.y + 0.04, 0.02 - y);
      const inSides = Math.min(x - sideAt.left(y), sideAt.right(y) - x) - INSET * smoothstep(0.03, 0.07, y);
      touch.depth = stature * Math.min(filleted(Math.min(last.belowTop, inSides), last.inNeck, 0.012), bottom.y - y);
      const root = roots[x < 0 ? 'left' : 'right'](pixelX, pixelY);
      touch.depth = Math.max(touch.depth, root.depth - INSET * stature * smoothstep(0, 0.04, root.level));
      return touch;
    },
    light() {
      const { x, y, belowTop, inNeck } = last;
      // Cloth that rests on the shoulder must not leave a sliver of skin above it.
      const atOutline = touch.depth < 0.008 * stature && inNeck < -0.006;
      touch.share = atOutline ? 1 - coverUnder(clothes, last.pixelX, last.pixelY, Math.sign(x), 0.012 * stature) : 1;
      const onNeck = smoothstep(-0.01, 0.004, inNeck) * smoothstep(notch.y, neckBase.y, y);
      const slopeX = mix(across(sideAt) * mix(0.42, 0.95, smoothstep(0.02, 0.1, y)), 0.9 * across(neckAt), onNeck);
      const slopeY = -0.62 * smoothstep(0.022, -0.004, belowTop) * (1 - onNeck);
      const jawShadow = 0.22 * smoothstep(0.026, 0, y - jaw.y + 12 * (x - jaw.x) ** 2) * smoothstep(-0.012, 0, inNeck);
      const dimple = y > 0.15 ? 0.3 * bell(x, navel.x + 0.05 * turn, 0.004) * bell(y, navel.y, 0.005) : 0;
      lightSkin(
        touch,
        light,
        slopeX,
        slopeY,
        chestRelief(Math.abs(x - notch.x), y - notch.y) - jawShadow - dimple - 0.03 * onNeck,
      );
    },
  };
}
