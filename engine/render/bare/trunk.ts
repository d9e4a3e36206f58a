import type { Figure } from '../../fit/figure/figure';
import { stationAt } from '../../fit/figure/limb';
import { locator, type Place } from '../../fit/figure/locate';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { edgeOf, rowAt } from '../../fit/figure/trunk';
import { profile, steps } from '../../geometry/curve';
import { across as quarterTurn, add, bothSides, middle, SIDES, type Pair, type Point } from '../../geometry/point';
import { bell, clamp, mix, smoothstep } from '../../geometry/scalar';
import { coverUnder, type Sewn } from '../cloth/sew';
import type { Light } from '../light';
import { onSide } from '../relief';
import { CHEST } from './anatomy';
import { newTouch, skinShade, type Form, type Touch } from './form';

/** Keeps the trunk's sides inside the clothes. */
const INSET = 0.004;
/** From the breastbone to the shoulder's tip, on an average body that faces the camera. */
const USUAL_REACH = 0.105;

/** Like the larger of two depths, but rounding the corner where they meet. */
const filleted = (a: number, b: number, radius: number): number =>
  Math.max(a, b) + Math.max(0, radius - Math.abs(a - b)) ** 2 / (4 * radius);

type Edge = (along: number) => number;

/** Its marks and edges are in shares of stature, across and down from between the shoulder joints. */
interface Torso extends Pick<Figure, 'stature' | 'turn'>, Record<'origin' | 'right', Point> {
  light: Light;
  clothes: Sewn[];
  marks: Record<'neckBase' | 'jaw' | 'navel' | 'notch' | 'bottom', Point> & { joints: Pair<Point> };
  topAt: Edge;
  sideAt: Pair<Edge>;
  neckAt: Pair<Edge>;
  roots: Pair<(x: number, y: number) => Place>;
  sleeved: Pair<boolean>;
}

const localTo = (origin: Point, right: Point, stature: number, x: number, y: number): Point => ({
  x: ((x - origin.x) * right.x + (y - origin.y) * right.y) / stature,
  y: ((y - origin.y) * right.x - (x - origin.x) * right.y) / stature,
});

/** From -1 at the left side to 1 at the right. */
const across = (left: number, right: number, x: number): number => clamp((2 * (x - left)) / (right - left) - 1, -1, 1);

function touchTrunk(torso: Torso, touch: Touch, pixelX: number, pixelY: number, least: number): Touch {
  const { stature, turn, light, clothes, topAt, sideAt, neckAt, roots, sleeved } = torso;
  const { joints, neckBase, jaw, navel, notch, bottom } = torso.marks;
  const { x, y } = localTo(torso.origin, torso.right, stature, pixelX, pixelY);
  const side = x < 0 ? 'left' : 'right';
  const neck = { left: neckAt.left(y), right: neckAt.right(y) };
  const sides = { left: sideAt.left(y), right: sideAt.right(y) };
  const belowTop = 0.93 * (y - topAt(x));
  const inNeck = Math.min(x - neck.left, neck.right - x, y - jaw.y + 0.04, 0.02 - y);
  const inSides = Math.min(x - sides.left, sides.right - x) - INSET * smoothstep(0.09, 0.13, y);
  const depth = stature * Math.min(filleted(Math.min(belowTop, inSides), inNeck, 0.012), bottom.y - y);
  if (sleeved[side]) {
    touch.depth = Math.min(depth, stature * (Math.abs(joints[side].x) - 0.012 - Math.abs(x)));
  } else {
    const root = roots[side](pixelX, pixelY);
    const web = stature * 0.02 * smoothstep(0.02, 0.05, y) + 0.01;
    touch.depth = filleted(depth, root.depth - INSET * stature * smoothstep(0, 0.04, root.level), web);
  }
  if (touch.depth < least) return touch;

  // Cloth that runs on into a sleeve must not leave a sliver of skin above it.
  const atOutline = sleeved[side] && touch.depth < 0.008 * stature && inNeck < -0.006;
  touch.share = atOutline ? 1 - coverUnder(clothes, pixelX, pixelY, Math.sign(x), 0.012 * stature) : 1;
  const onNeck = smoothstep(-0.01, 0.004, inNeck) * smoothstep(notch.y, neckBase.y, y);
  const ofChest = across(sides.left, sides.right, x) * mix(0.42, 0.95, smoothstep(0.02, 0.1, y));
  const slopeX = mix(ofChest, 0.9 * across(neck.left, neck.right, x), onNeck);
  const upward = 0.34 * smoothstep(0.11, 0.04, y) + 0.5 * smoothstep(0.014, -0.004, belowTop);
  const slopeY = -upward * (1 - onNeck) * (1 - slopeX * slopeX);
  const jawShadow = 0.22 * smoothstep(0.026, 0, y - jaw.y + 12 * (x - jaw.x) ** 2) * smoothstep(-0.012, 0, inNeck);
  const dimple = y > 0.15 ? 0.3 * bell(x, navel.x + 0.05 * turn, 0.004) * bell(y, navel.y, 0.005) : 0;
  touch.shade = skinShade(light, slopeX, slopeY) - jawShadow - dimple - 0.05 * onNeck;
  return touch;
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
  const local = ({ x, y }: Point): Point => localTo(origin, right, stature, x, y);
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
  // Under a sleeve no shoulder is drawn, since it could only peep out.
  const sleeved = bothSides((side) => clothes.some((panel) => panel.role === 'sleeve' && panel.side === side));
  const marks = { joints, neckBase, jaw, navel, notch, bottom };
  const torso = { stature, turn, light, clothes, origin, right, marks, topAt, sideAt, neckAt, roots, sleeved };
  return {
    outline: SIDES.flatMap((side) => [
      shoulders.neckTop[side],
      ...shoulders.lines[side],
      stationAt(arms[side].limb, ArmLevel.armpit),
      ...rows.map((row) => edgeOf(row, side)),
    ]),
    margin: 0.06 * stature,
    blend: 0.008,
    ridges: SIDES.flatMap((side) => onSide(CHEST, side)),
    place([out, down]) {
      const reach = out < 0 ? notch.x - joints.left.x : joints.right.x - notch.x;
      const onRow = add(origin, right, stature * (notch.x + (out * reach) / USUAL_REACH));
      return add(onRow, quarterTurn(right), -stature * (notch.y + down));
    },
    at: touchTrunk.bind(null, torso, newTouch()),
  };
}
