import { Level } from '../../fit/figure/proportions';
import type { Fitted } from '../../fit/fit';
import type { Panel, Stitch } from '../../fit/panel';
import { direction, OUTWARD, type Point } from '../../geometry/point';
import { clamp, smoothstep } from '../../geometry/scalar';
import type { Sitter } from '../../sitter';
import { shadeOf } from '../light';
import { valueAt } from '../patch';

import { type BorrowedFolds } from './borrowedFolds';
import { reliefOf } from './folds';

export interface LitStitch extends Stitch {
  shade: number;
}

/** The change of a height per pixel in x and y, from its change over two steps of the mesh. */
function gradient(a: Point, riseA: number, b: Point, riseB: number): Point {
  const area = a.x * b.y - a.y * b.x;
  return Math.abs(area) < 0.05
    ? { x: 0, y: 0 }
    : { x: (riseA * b.y - riseB * a.y) / area, y: (riseB * a.x - riseA * b.x) / area };
}

/** Gives each stitch the light of a round body and of its folds, and lets the folds move the print and the outline. */
export function shadePanel(
  { figure, light }: Sitter,
  fitted: Fitted,
  panel: Panel,
  real?: BorrowedFolds,
): LitStitch[][] {
  const { rows, role } = panel;
  const { stature } = figure;
  const relief = reliefOf(figure, fitted, panel);

  // A picture of a worn garment brings its own folds and roundness.
  const wanted = fitted.clothing.wearer ? 0.35 : 1;
  const heights = rows.map((row) =>
    row.map(({ across, level, to }) => {
      if (Math.abs(across) > 1.3) return 0;
      const share = wanted * (1 - 0.6 * (real ? valueAt(real.trust, to.x, to.y) : 0));
      return stature * share * relief(clamp(across, -1, 1), level);
    }),
  );

  return rows.map((row, y) => {
    const [above, below] = [Math.max(0, y - 1), Math.min(rows.length - 1, y + 1)];
    const [first, last] = [row[0], row[row.length - 1]];
    const rightward = first.across < last.across ? direction(first.to, last.to) : direction(last.to, first.to);
    return row.map((stitch, x) => {
      const { from, to, across, level } = stitch;
      const [before, after] = [Math.max(0, x - 1), Math.min(row.length - 1, x + 1)];
      const slope = gradient(
        { x: row[after].to.x - row[before].to.x, y: row[after].to.y - row[before].to.y },
        heights[y][after] - heights[y][before],
        { x: rows[below][x].to.x - rows[above][x].to.x, y: rows[below][x].to.y - rows[above][x].to.y },
        heights[below][x] - heights[above][x],
      );
      const height = heights[y][x];
      // Above the armpits the body runs on into the arms, so it does not turn away at the panel's edges.
      const free =
        role === 'front'
          ? 0.35 + 0.65 * smoothstep(Level.shoulder, Level.bust, level)
          : role === 'sleeve'
            ? 0.35 + 0.65 * smoothstep(-0.02, 0.07, level)
            : 1;
      const turned = 0.94 * free * clamp(across, -1, 1);
      const round = shadeOf(light, turned * rightward.x, turned * rightward.y, 0.15 + 0.13 * wanted);
      const folds = clamp(
        0.62 * slope.y - (0.35 * light.side + 0.3 * (Math.sign(light.side) || 1)) * slope.x + (30 * height) / stature,
        -0.22,
        0.1,
      );
      // Little light gets between the legs, or between arm and chest.
      const inner =
        panel.side && (role === 'sleeve' ? level > 0.04 : level > Level.crotch + 0.02)
          ? smoothstep(0.45, 1.05, -OUTWARD[panel.side] * across)
          : 0;
      const shade = (round - 0.13 * inner) * (1.01 + folds);
      const moved = { x: to.x + height * turned * rightward.x, y: to.y + height * (turned * rightward.y + 0.3) };
      return { from, to: moved, across, level, shade };
    });
  });
}
