import { profile } from '../geometry/curve';
import { bothSides, OTHER, OUTWARD, type Pair, type Side } from '../geometry/point';
import { maxBy } from '../geometry/scalar';
import { trend } from '../geometry/trend';
import type { Part } from './garment';
import { NO_CLOTH, type Sketch, SLEEVE_OF } from './sketch';

export interface Flanks {
  /** The x of each side at a height. Beside a curved or slanted hem, the side runs straight on. */
  at: Pair<(y: number) => number>;
  /** How far out, at a height, the piece may run on under a sleeve: less, the nearer its own edge shows. */
  underSleeve: Pair<(y: number) => number>;
  bottom: number;
}

type Holds = (part: Part, x: number, y: number) => boolean;

interface Row extends Pair<number> {
  y: number;
  /** Whether a sleeve lies against that side, so that the cloth may run on under it. */
  covered: Pair<boolean>;
}

/** How far along a side its bumps are smoothed, in widths of the piece: where it shows, and where it is in doubt. */
const [NEAR, FAR] = [0.07, 0.3];

function rowsOf({ width, height, data, step }: Sketch, holds: Holds, top: number): Row[] {
  const rows: Row[] = [];
  for (let row = Math.max(0, Math.floor(top / step)); row < height; row++) {
    const y = (row + 0.5) * step;
    const ends = { left: Infinity, right: -Infinity };
    for (let column = 0; column < width; column++) {
      const part = data[row * width + column];
      if (part === NO_CLOTH || part === SLEEVE_OF.left || part === SLEEVE_OF.right) continue;
      if (!holds(part as Part, (column + 0.5) * step, y)) continue;
      ends.left = Math.min(ends.left, column);
      ends.right = column;
    }
    const covered = bothSides((side) => data[row * width + ends[side] + OUTWARD[side]] === SLEEVE_OF[side]);
    if (ends.left <= ends.right) rows.push({ y, left: ends.left * step, right: (ends.right + 1) * step, covered });
  }
  return rows;
}

/** Fitting what departs from the straight line keeps a flare from shrinking at its ends. */
function smoothed(knots: [y: number, x: number][], reach: number, tolerance: number): (y: number) => number {
  const line = profile([knots[0], knots[knots.length - 1]]);
  const readings = knots.map(([y, x]) => ({ key: y, value: x - line(y), weight: 1 }));
  const bulge = trend(readings, { reach, fallback: 0, tolerance });
  return profile(knots.map(([y]) => [y, line(y) + bulge(y)]));
}

/** The steepest that a hidden side may run out. */
const STEEPEST = 0.4;

/** Gives x times the side's outward sign. */
function reachUnderSleeve(rows: Row[], side: Side, step: number, corner: Row): (y: number) => number {
  const reaches = rows.map((row) => (row.covered[side] ? Infinity : OUTWARD[side] * row[side]));
  for (let at = 1; at < rows.length; at++) reaches[at] = Math.min(reaches[at], reaches[at - 1] + STEEPEST * step);
  for (let at = rows.indexOf(corner) - 1; at >= 0; at--)
    reaches[at] = Math.min(reaches[at], reaches[at + 1] + STEEPEST * step);
  return (y) => reaches[Math.max(0, Math.round((y - rows[0].y) / step))] ?? -Infinity;
}

/** The smoothed sides of a piece that hangs down from `top`. `even` ones have only the bumps that both share. */
export function flanksOf(parts: Sketch, holds: Holds, top: number, even = false): Flanks | undefined {
  const rows = rowsOf(parts, holds, top);
  if (!rows.length) return undefined;
  const widest = Math.max(...rows.map(({ left, right }) => right - left));
  // A tie or a tassel hangs below the hem without lengthening the garment.
  const hem = rows.findLast(({ left, right }) => right - left > 0.22 * widest) ?? rows[0];
  const flanks = bothSides((side) => {
    const corner = maxBy(
      rows.filter(({ y }) => y <= hem.y),
      (row) => OUTWARD[side] * row[side] + 0.8 * row.y,
    );
    return rows.filter((row, at) => row === corner || (row.y < corner.y && at % 3 === 0));
  });
  const sideAt = (side: Side, reach: number): ((y: number) => number) =>
    smoothed(
      flanks[side].map((row) => [row.y, row[side]]),
      reach * widest,
      0.04 * widest,
    );
  const broad = bothSides((side) => sideAt(side, FAR));
  const close = bothSides((side) => sideAt(side, NEAR));
  const bumpAt = (side: Side, y: number): number => OUTWARD[side] * (close[side](y) - broad[side](y));
  return {
    underSleeve: bothSides((side) => reachUnderSleeve(rows, side, parts.step, flanks[side].at(-1)!)),
    bottom: hem.y + parts.step / 2,
    at: bothSides((side) => {
      const clear = flanks[side].filter(({ covered }) => covered[side]).length < 0.2 * flanks[side].length;
      if (clear && !even) return close[side];
      // Beside a sleeve, a bump that the other side does not share would bend the zip or the print between them.
      const shared = (y: number): number => [bumpAt(side, y), bumpAt(OTHER[side], y), 0].sort((a, b) => a - b)[1];
      return profile(flanks[side].map(({ y }) => [y, broad[side](y) + OUTWARD[side] * shared(y)]));
    }),
  };
}
