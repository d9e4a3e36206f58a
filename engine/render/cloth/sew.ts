import type { Fitted } from '../../fit/fit';
import { heldCells, type Panel } from '../../fit/panel';
import type { Clothing } from '../../garment/garment';
import type { Sketch } from '../../garment/sketch';
import { scale } from '../../geometry/point';
import { smoothstep } from '../../geometry/scalar';
import { blur } from '../../picture/blur';
import { toField, toMask } from '../../picture/convert';
import { newMask, type Mask } from '../../picture/raster';
import { fitWithin, paste } from '../../picture/resize';
import type { Sitter } from '../../sitter';
import { usualColour, type Colour } from '../light';
import { boxAround, cellAt, cornersOf, patchOf, soften, valueAt, type Patch } from '../patch';
import { type BorrowedFolds } from './borrowedFolds';
import { coverageOf, fabricOf, type Piece } from './fabric';
import { shadePanel, type LitStitch } from './shading';

/** A panel that is ready to draw. */
export interface Sewn extends Piece, Pick<Panel, 'role' | 'side'> {
  /** Where it lies. */
  coverage: Patch;
  /** What of it casts a shadow: a sleeve casts none at its seam. */
  caster: Patch;
  rows: LitStitch[][];
}

export interface SewnGarment extends Omit<Fitted, 'panels'> {
  panels: Sewn[];
  /** Its usual colour. */
  colour: Colour;
  /** How much of each point's surroundings it covers, coarsely. */
  spread: Patch;
}

const STENCIL_SIDE = 300;
const CELL = 4;
/** As a share of stature. */
const SURROUNDINGS = 0.005;

/** The parts at a stencil's size. They run on beyond the outline, which the cutout's own alpha draws. */
function smallParts(parts: Mask): Sketch {
  const { width, height, data } = newMask(fitWithin(parts, STENCIL_SIDE));
  const [stepX, stepY] = [parts.width / width, parts.height / height];
  for (let row = 0, at = 0; row < height; row++) {
    const first = Math.floor((row + 0.5) * stepY) * parts.width;
    for (let column = 0; column < width; column++) data[at++] = parts.data[first + (((column + 0.5) * stepX) | 0)];
  }
  return { width, height, data, step: stepX };
}

function stencilFor(parts: Sketch, { holds, rows }: Panel, softness: number): Mask {
  const ends = rows.flatMap((row) => [row[0], row[row.length - 1]].map(({ from }) => scale(from, 1 / parts.step)));
  const box = boxAround(ends, 0.02 * STENCIL_SIDE, parts);
  const stencil = newMask(parts);
  paste(stencil, toMask(blur(toField(heldCells(parts, holds, box)), softness)), box);
  return stencil;
}

/** A jacket or a skirt does not fall as a top or trousers did, and a worn garment brings folds of its own. */
function foldsFor({ folds }: Sitter, { kind, bodice, wearer }: Clothing, { role }: Panel): BorrowedFolds | undefined {
  if (wearer) return undefined;
  return role === 'leg' ? folds.lower : bodice && kind !== 'outerwear' ? folds.upper : undefined;
}

const pastSeam = ({ level }: LitStitch): number => smoothstep(0.015, 0.07, level);

const coverOfCell = (panels: Sewn[], x: number, y: number): number => coverAt(panels, x + CELL / 2, y + CELL / 2);

/** `sharpness` is the texture pixels wanted to a body pixel. */
export async function sew(sitter: Sitter, fitted: Fitted, sharpness: number): Promise<SewnGarment> {
  const { regions } = sitter.body;
  const { cutout } = fitted.clothing;
  const [colour, parts] = [usualColour(cutout), smallParts(fitted.clothing.parts)];
  // The panels are shaded while another core resizes the cutout.
  const [fabric, ...cuts] = await Promise.all([
    fabricOf(cutout, fitted.scale * sharpness),
    ...fitted.panels.map(async (panel) => {
      const { rows, folds } = shadePanel(sitter, fitted, panel, colour, foldsFor(sitter, fitted.clothing, panel));
      // A sleeve that hung edge on is stretched wide, and the stencil's steps with it.
      const softness = panel.role === 'sleeve' && fitted.clothing.rough ? 2.2 : 1.15;
      return { role: panel.role, side: panel.side, rows, folds, stencil: stencilFor(parts, panel, softness) };
    }),
  ]);
  const panels = cuts.map(({ role, side, rows, folds, stencil }): Sewn => {
    const coverage = coverageOf({ fabric, rows, stencil }, regions);
    const caster = role === 'sleeve' ? coverageOf({ fabric, rows, stencil }, regions, pastSeam) : coverage;
    return { role, side, fabric, rows, folds, stencil, coverage, caster };
  });
  const surroundings = SURROUNDINGS * sitter.figure.stature;
  const corners = panels.flatMap(({ coverage }) => cornersOf(coverage.box));
  const box = boxAround(corners, 3 * surroundings, regions);
  const spread = soften(patchOf(box, coverOfCell.bind(null, panels), CELL), surroundings);
  return { ...fitted, panels, spread, colour };
}

/** How much of a point the panels cover, from 0 to 1. */
export function coverAt(panels: Sewn[], x: number, y: number): number {
  let most = 0;
  for (let at = 0; at < panels.length && most < 1; at++) most = Math.max(most, valueAt(panels[at].coverage, x, y));
  return most;
}

/** Whether a pixel lies deep under a garment, so that nothing need be drawn there first. */
export function isBuried(garments: SewnGarment[], x: number, y: number): boolean {
  for (let at = 0; at < garments.length; at++) if (cellAt(garments[at].spread, x, y) > 0.997) return true;
  return false;
}

/** The cover just under a point on the shoulder and in from it, so not inside a neckline. `outward` is -1 or 1. */
export const coverUnder = (panels: Sewn[], x: number, y: number, outward: number, step: number): number =>
  Math.min(coverAt(panels, x, y + step), coverAt(panels, x - outward * step, y + 0.6 * step));
