import type { Joint, Pose } from '../body/body';
import { steps } from '../geometry/curve';
import { bothSides, middle, type Pair, type Point } from '../geometry/point';
import { clamp, median, mix } from '../geometry/scalar';
import { boundsOf, channel, toMask } from '../picture/convert';
import { type Field, newPicture, type Picture } from '../picture/raster';
import type { Clothing } from './garment';

/** A garment taken off its wearer. The pose is in the cutout's pixels. */
export interface TakenOff {
  cutout: Picture;
  matte: Field;
  wearer: Pose | null;
}

/** Less than the first is not worth the softening that resampling brings. */
const [LEAST_SLOPE, MOST_SLOPE] = [0.05, 0.3];

const slopeOf = ({ left, right }: Pair<Point>): number => (right.y - left.y) / (right.x - left.x || 1);

/** The slope that most of the top or bottom edge has between two columns. */
function edgeSlope({ width, height, data }: Field, [from, to]: number[], edge: 'top' | 'bottom'): number {
  const points = steps(15, (share) => {
    const x = clamp(Math.round(mix(from, to, share)), 0, width - 1);
    let y = edge === 'top' ? 0 : height - 1;
    while (data[y * width + x] < 0.5) y += edge === 'top' ? 1 : -1;
    return { x, y };
  });
  // Points as far to one side as to the other cancel the edge's curve.
  const slopes = points.slice(0, 5).map((left, at) => slopeOf({ left, right: points[points.length - 1 - at] }));
  // A split or half-tucked hem has no one slope.
  return Math.abs(slopes[1] - slopes[4]) < 0.2 ? median(slopes) : 0;
}

function movePose({ nose, ...pairs }: Pose, move: (joint: Joint) => Joint): Pose {
  const moved = Object.entries(pairs).map(([name, pair]) => [name, bothSides((side) => move(pair[side]))]);
  return { ...Object.fromEntries(moved), nose: move(nose) } as Pose;
}

/** Levels the shoulders or the waistband, and the hem, which a model's stance tips in opposite ways. */
export function pressed(taken: TakenOff, kind: Clothing['kind']): TakenOff {
  const { cutout, matte, wearer } = taken;
  const box = boundsOf(toMask(matte));
  if (!box) return taken;
  const bottoms = kind === 'trousers' || kind === 'skirt';
  const shoulder = bottoms ? undefined : wearer?.shoulder;
  const band = Math.round(box.y + Math.min(0.25 * box.width, 0.5 * box.height)) * matte.width;
  const row = toMask(matte).data.subarray(band, band + matte.width);
  const columns = shoulder
    ? [shoulder.left.x, shoulder.right.x]
    : [0.12, 0.88].map((share) => mix(row.indexOf(255), row.lastIndexOf(255), share));
  const lean = shoulder && wearer ? middle(wearer.hip).x - middle(shoulder).x : 0;
  const [upper, lower] = [
    shoulder ? slopeOf(shoulder) : bottoms ? edgeSlope(matte, columns, 'top') : 0,
    kind === 'trousers' || kind === 'jumpsuit'
      ? 0
      : edgeSlope(
          matte,
          columns.map((x) => x + lean),
          'bottom',
        ),
  ].map((slope) => clamp(slope, -MOST_SLOPE, MOST_SLOPE));
  const steepest = Math.max(Math.abs(upper), Math.abs(lower));
  if (steepest < LEAST_SLOPE) return taken;

  const { width, height, data } = cutout;
  const [axis, top] = [(columns[0] + columns[1]) / 2, shoulder ? middle(shoulder).y : box.y];
  const dropAt = (x: number, y: number): number => (x - axis) * mix(upper, lower, clamp((y - top) / box.height, 0, 1));
  const room = Math.ceil((steepest * box.width) / 4);
  const level = newPicture({ width, height: height + 2 * room });
  for (let y = -room, at = 0; y < height + room; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const wanted = y + dropAt(x, y);
      const row = clamp(wanted, 0, height - 1.001);
      const from = 4 * ((row | 0) * width + x);
      for (let c = 0; c < (row === wanted ? 4 : 3); c++)
        level.data[at + c] = mix(data[from + c], data[from + 4 * width + c], row % 1) + 0.5;
    }
  }
  const move = (joint: Joint): Joint => ({ ...joint, y: joint.y + room - dropAt(joint.x, joint.y) });
  return { cutout: level, matte: channel(level, 3), wearer: wearer && movePose(wearer, move) };
}
