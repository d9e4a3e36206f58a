import { Region, type Body, type Pose } from '../../body/body';
import { add, bothSides, direction, middle, OUTWARD, SIDES, span, type Pair, type Point } from '../../geometry/point';
import { clamp, mix, smoothstep } from '../../geometry/scalar';
import { findArms, isOnHand, type Arm } from './arms';
import { buildOf, EASE, GIVE, sectionsOf, shapeLimb, stationAt, type Limb } from './limb';
import { legBow, legRadius, Level, statureOf, trunkHalfWidth } from './proportions';
import { findShoulders, roundShoulder, type Shoulders } from './shoulders';
import { edgeOf, measureTrunk, rowAt, spanLegs, type Trunk } from './trunk';

/** The body under the clothes, in the pixels of its rasters. */
export interface Figure {
  /** Every size in fitting and drawing is a share of this. */
  stature: number;
  /** How far the chest faces the picture's right, as the sine of the angle. */
  turn: number;
  shoulders: Shoulders;
  trunk: Trunk;
  arms: Pair<Arm>;
  legs: Pair<Limb>;
}

/** The pose's depths exaggerate, so only part of the turn they give is believed. */
export const turnOf = ({ shoulder }: Pose): number =>
  clamp(0.55 * Math.sin(Math.atan2(shoulder.right.z - shoulder.left.z, span(shoulder))), -0.5, 0.5);

/** From 0 for someone who stands to 1 once a thigh leaves the hips sideways, so that rows below them no longer cross it. */
export const seatedness = ({ legs }: Pick<Figure, 'legs'>): number =>
  smoothstep(
    0.45,
    0.8,
    Math.max(...SIDES.map((side) => Math.abs(direction(legs[side][0], stationAt(legs[side], Level.knee)).x))),
  );

function findLegs(body: Body, trunk: Trunk, arms: Pair<Arm>, stature: number): Pair<Limb> {
  const hips = rowAt(trunk, Level.hip);
  const coatHem = body.regions.data.lastIndexOf(Region.outerwear) / body.regions.width;
  const edges = bothSides((side) => edgeOf(hips, side));
  const sections = bothSides((side) => {
    const root = add(middle(edges), hips.right, (OUTWARD[side] * span(edges)) / 4);
    const plan = {
      joints: [root, body.pose.knee[side], body.pose.ankle[side]],
      levels: [Level.hip, Level.knee, Level.ankle],
      usualRadius: (level: number) => legRadius(level) * stature,
      bow: (level: number) => legBow(level) * stature,
      outwardSign: OUTWARD[side],
      freeFrom: Level.crotch + 0.02,
      isHidden: (point: Point) => point.y < coatHem || SIDES.some((arm) => isOnHand(point, arms[arm])),
    };
    return sectionsOf(body, plan, EASE.leg);
  });
  const hipBuild = span(edges) / (2 * trunkHalfWidth(Level.hip) * stature);
  const build = Math.min(buildOf([...sections.left, ...sections.right], mix(1, hipBuild, 0.8)), 1.08 * hipBuild);
  return bothSides((side) => shapeLimb(sections[side], build, OUTWARD[side], GIVE.leg));
}

export function measureFigure(body: Body): Figure {
  const stature = statureOf(body.pose);
  const shoulders = findShoulders(body, stature);
  const turn = turnOf(body.pose);
  const { arms, build } = findArms(body, shoulders, stature, turn);
  const torso = measureTrunk(body, arms, stature, build, turn);
  const legs = findLegs(body, torso, arms, stature);
  const rounded = bothSides((side) => roundShoulder(shoulders.lines[side], arms[side].cap));
  return {
    stature,
    turn,
    shoulders: { ...shoulders, lines: bothSides((side) => rounded[side].line) },
    trunk: spanLegs(torso, legs, seatedness({ legs })),
    arms: bothSides((side) => ({ ...arms[side], cap: rounded[side].cap })),
    legs,
  };
}
