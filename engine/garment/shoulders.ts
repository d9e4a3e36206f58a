import { type Pose, Region } from '../body/body';
import { profile, steps } from '../geometry/curve';
import { between, bothSides, distance, middle, type Point, type Side, SIDES, span } from '../geometry/point';
import { select } from '../picture/convert';
import { nearest } from '../picture/distance';
import type { Field, Mask } from '../picture/raster';
import { labelAt, sample } from '../picture/sample';

/** Besides the parser's regions, the label of the garment being taken off. */
export const OWN = 100;

/** How much of its wearer's arms a garment covers. */
export type ArmCover = 'none' | 'part' | 'whole';

/** How far above the line between the shoulder joints the cloth lies, by distance from its middle. All in its length. */
// prettier-ignore
const SHOULDER_LINE = profile([[0.24, 0.24], [0.5, 0.13], [0.6, 0.02], [0.66, -0.3]]);

export function armCoverOf({ shoulder, elbow, wrist }: Pose, shown: Field): ArmCover {
  const covered = ({ x, y }: Point): boolean => sample(shown, x, y) > 0.5;
  const upperArms = SIDES.flatMap((side) =>
    [0.12, 0.3, 0.6].map((share) => between(shoulder[side], elbow[side], share)),
  );
  if (upperArms.filter(covered).length < 2) return 'none';
  // A forearm behind the back is covered too, but is not in view.
  const sleeved = (side: Side): boolean =>
    wrist[side].visibility > 0.7 &&
    [0.2, 0.45, 0.75].every((share) => covered(between(elbow[side], wrist[side], share)));
  return upperArms.every(covered) && SIDES.some(sleeved) ? 'whole' : 'part';
}

/** Hair or a raised hand can hide a whole shoulder or strap. The pose and the other shoulder say where its cloth is. */
export function coverShoulders(whole: Mask, regions: Mask, pose: Pose, arms: ArmCover): void {
  const { width, data } = regions;
  const { shoulder, wrist, index: finger } = pose;
  const [centre, wide] = [middle(shoulder), span(shoulder)];
  const slope = (shoulder.right.y - shoulder.left.y) / wide;
  const { index } = nearest(select(regions, [OWN, Region.skin]));
  const hands = SIDES.flatMap((side) => (wrist[side].y < centre.y + 0.6 * wide ? [wrist[side], finger[side]] : []));
  const crossed = bothSides((side) =>
    steps(40, (share) => between(centre, shoulder[side], share)).map(({ x, y }) =>
      labelAt(regions, x, y - 0.05 * wide),
    ),
  );
  const strapHidden = bothSides((side) => !crossed[side].includes(OWN) && crossed[side].includes(Region.hair));
  const reach = arms === 'none' ? 0.42 : 0.66;
  for (let i = 0; i < data.length; i++) {
    if (data[i] !== Region.hair && data[i] !== Region.skin) continue;
    const point = { x: i % width, y: Math.floor(i / width) };
    const [x, y] = [point.x - centre.x, point.y - centre.y];
    const [aside, above] = [Math.abs(x) / wide, (slope * x - y) / wide];
    const twin = labelAt(regions, centre.x - x, point.y - 2 * slope * x);
    if (data[i] === Region.skin) {
      const onStrap = strapHidden[x < 0 ? 'left' : 'right'] && above > -0.35;
      if (twin === OWN && (onStrap || hands.some((hand) => distance(hand, point) < 0.25 * wide))) whole.data[i] = 255;
    } else if (twin === OWN) {
      if (aside < 0.66 && above < SHOULDER_LINE(aside)) whole.data[i] = 255;
    } else if (aside > reach || above > SHOULDER_LINE(aside) + 0.04) {
      whole.data[i] = 0;
    } else if (twin !== Region.skin && aside > 0.24 && data[index[i]] === OWN && above < SHOULDER_LINE(aside)) {
      whole.data[i] = 255;
    }
  }
}
