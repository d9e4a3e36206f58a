import { Level } from '../../fit/figure/proportions';
import type { Fitted } from '../../fit/fit';
import type { Panel, Stitch } from '../../fit/panel';
import { pathThrough, smoothProfile } from '../../geometry/curve';
import { between, direction, OUTWARD, type Point } from '../../geometry/point';
import { clamp, mix, smoothstep } from '../../geometry/scalar';
import type { Sitter } from '../../sitter';
import { brightness, shadeOf, type Colour, type Light } from '../light';
import { boxAround, cellAt, valueAt, type Patch } from '../patch';
import { sculpt, type Relief, type Spot } from '../relief';
import type { BorrowedFolds } from './borrowedFolds';
import { foldsOf } from './folds';

export interface LitStitch extends Stitch {
  shade: number;
}

const BRIGHTEST_CREST = 0.07;

/** How far the front of a clothed trunk faces down. */
const trunkPitch = smoothProfile([
  [Level.neck, -0.6],
  [Level.shoulder + 0.03, -0.38],
  [Level.bust - 0.015, -0.25],
  [Level.bust + 0.035, 0.26],
  [Level.waist, 0.04],
  [0.28, -0.04],
  [Level.crotch, 0.16],
  [Level.crotch + 0.08, 0.1],
]);

/** Where a row comes to an `across`, running straight on past its ends. */
function crossingOf(row: Stitch[], across: number): Point {
  const rising = row[0].across < row[row.length - 1].across;
  let at = 1;
  while (at < row.length - 1 && row[at].across < across === rising) at++;
  const [before, after] = [row[at - 1], row[at]];
  return between(before.to, after.to, (across - before.across) / (after.across - before.across || 1));
}

/** Finds a spot on a panel's mesh, or beyond it. */
function placer({ rows }: Panel): (spot: Spot) => Point {
  const rising = rows.filter((row, at) => !at || row[row.length >> 1].level > rows[at - 1][row.length >> 1].level);
  const levels = rising.map((row) => row[row.length >> 1].level);
  const [left, right] = [-1, 1].map((across) =>
    pathThrough(
      rising.map((row) => crossingOf(row, across)),
      levels,
    ),
  );
  return ([across, level]) => between(left(level), right(level), (across + 1) / 2);
}

/** Adds real folds to made-up ones, in place, and dulls their crests, which would make any cloth look like satin. */
function finish({ box, cell, field: { width, height, data } }: Patch, real: Patch | undefined, share: number): void {
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const fold = data[at] + (real ? share * cellAt(real, box.x + column * cell, box.y + row * cell) : 0);
      data[at] = fold > 0 ? fold / (1 + fold / BRIGHTEST_CREST) : fold;
    }
  }
}

/** Made-up folds, which give way to the old garment's real ones. */
function reliefOf(
  { body, figure, light }: Sitter,
  fitted: Fitted,
  panel: Panel,
  colour: Colour,
  real?: BorrowedFolds,
): Relief {
  const { stature } = figure;
  const { kind, wearer } = fitted.clothing;
  const place = placer(panel);
  // A picture of a worn garment brings its own folds, and a jacket is stiff.
  const wanted = (wearer ? 0.35 : 1) * (kind === 'outerwear' ? 0.7 : 1);
  const ridges = foldsOf(figure, fitted, panel).map((ridge) => {
    const { x, y } = place(ridge.through[1]);
    return { ...ridge, rise: ridge.rise * wanted * (1 - 0.45 * (real ? valueAt(real.trust, x, y) : 0)) };
  });
  const box = boxAround(
    panel.rows.flatMap((row) => [row[0].to, row[row.length - 1].to]),
    0.015 * stature,
    body.regions,
  );
  const cell = Math.max(1, Math.round(stature / 700));
  const relief = sculpt({ box, cell, stature, light, place }, ridges);
  // On pale cloth, an old garment's seams and glints would pass for stains.
  finish(relief.shade, real?.shade, mix(1, 0.55, smoothstep(150, 230, brightness(colour))));
  return relief;
}

/** How a panel takes the light. */
interface Lighting extends Pick<Panel, 'role' | 'side'>, Record<'contrast' | 'lift', number> {
  light: Light;
  heights: Patch;
}

function lightRow({ role, side, light, heights, contrast, lift }: Lighting, row: Stitch[]): LitStitch[] {
  const [first, last] = [row[0], row[row.length - 1]];
  const rightward = first.across < last.across ? direction(first.to, last.to) : direction(last.to, first.to);
  const rowPitch = trunkPitch(first.level);
  const inward = side ? -OUTWARD[side] : 0;
  const lit: LitStitch[] = [];
  for (const { from, to, across, level } of row) {
    // Above the armpits the body runs on into the arms, so it does not turn away at the panel's edges.
    const apart = role === 'sleeve' ? smoothstep(-0.02, 0.07, first.level) : smoothstep(0.08, Level.bust + 0.01, level);
    const turned = 0.94 * (0.35 + 0.65 * apart) * clamp(across, -1, 1);
    const pitch = role === 'sleeve' ? -0.45 * smoothstep(0.06, -0.02, level) : rowPitch;
    const tilt = turned * rightward.y + pitch * (1 - turned * turned);
    const round = shadeOf(light, turned * rightward.x, tilt, contrast);
    // Little light gets between the legs, or between arm and chest.
    const parted = role === 'sleeve' ? apart : smoothstep(Level.crotch, Level.crotch + 0.04, level);
    const inner = parted * smoothstep(0.35, 1.05, inward * across);
    const height = 1.4 * valueAt(heights, to.x, to.y);
    // Folds ring a sleeve, so they show most in its outline.
    const aside = (role === 'sleeve' ? 1.9 : 1) * height * turned;
    const moved = { x: to.x + aside * rightward.x, y: to.y + aside * rightward.y + 0.55 * height };
    lit.push({ from, to: moved, across, level, shade: round + lift - 0.14 * inner });
  }
  return lit;
}

/** Gives each stitch the light of a round body, and lets the folds move the print and the outline. */
export function shadePanel(
  sitter: Sitter,
  fitted: Fitted,
  panel: Panel,
  colour: Colour,
  real?: BorrowedFolds,
): { rows: LitStitch[][]; folds: Patch } {
  const { role, side } = panel;
  const { heights, shade: folds } = reliefOf(sitter, fitted, panel, colour, real);
  const contrast = fitted.clothing.wearer ? 0.2 : 0.34;
  // A packshot's white is as bright as a picture gets. On a person it is dimmer, which leaves room for highlights.
  const lift = role === 'back' ? -0.25 : 0.035 - 0.09 * smoothstep(170, 255, Math.min(...colour));
  const lighting = { role, side, light: sitter.light, heights, contrast, lift };
  return { rows: panel.rows.map((row) => lightRow(lighting, row)), folds };
}
