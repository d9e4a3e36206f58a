import type { Fitted } from '../../fit/fit';
import type { Panel } from '../../fit/panel';
import type { Clothing, Part } from '../../garment/garment';
import { smoothstep } from '../../geometry/scalar';
import { blur } from '../../picture/blur';
import { toMask } from '../../picture/convert';
import { newField, type Mask } from '../../picture/raster';
import { fitWithin } from '../../picture/resize';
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
/** Room round a coverage for its shadow, as a share of stature. */
export const SHADOW_ROOM = 0.035;

function stencilFor({ parts }: Clothing, { holds, rows }: Panel): Mask {
  const {
    x: from,
    y: top,
    width,
    height,
  } = boxAround(
    rows.flatMap((row) => [row[0].from, row[row.length - 1].from]),
    0.02 * parts.width,
    parts,
  );
  const to = from + width;
  const field = newField(fitWithin(parts, STENCIL_SIDE));
  const [stepX, stepY] = [parts.width / field.width, parts.height / field.height];
  for (let row = Math.floor(top / stepY); row < Math.min((top + height) / stepY, field.height); row++) {
    const y = Math.floor((row + 0.5) * stepY);
    for (let column = Math.floor(from / stepX); column < Math.min(to / stepX, field.width); column++) {
      const x = Math.floor((column + 0.5) * stepX);
      if (holds(parts.data[y * parts.width + x] as Part, x, y)) field.data[row * field.width + column] = 1;
    }
  }
  return toMask(blur(field, 1.15));
}

/** A jacket or a skirt does not fall as a top or trousers did, and a worn garment brings folds of its own. */
function foldsFor({ folds }: Sitter, { kind, bodice, wearer }: Clothing, { role }: Panel): BorrowedFolds | undefined {
  if (wearer) return undefined;
  return role === 'leg' ? folds.lower : bodice && kind !== 'outerwear' ? folds.upper : undefined;
}

/** `sharpness` is the texture pixels wanted to a body pixel. */
export async function sew(sitter: Sitter, fitted: Fitted, sharpness: number): Promise<SewnGarment> {
  const { cutout } = fitted.clothing;
  const fabric = await fabricOf(cutout, fitted.scale * sharpness);
  const colour = usualColour(cutout);
  const panels = fitted.panels.map((panel): Sewn => {
    const borrowed = foldsFor(sitter, fitted.clothing, panel);
    const { rows, folds } = shadePanel(sitter, fitted, panel, colour, borrowed);
    const piece = { fabric, rows, folds, stencil: stencilFor(fitted.clothing, panel) };
    const cover = (weightAt: (level: number) => number): Patch => {
      const weighted = rows.map((row) => row.map(({ from, to, level }) => ({ from, to, shade: weightAt(level) })));
      return coverageOf({ ...piece, rows: weighted }, SHADOW_ROOM * sitter.figure.stature, sitter.body.regions);
    };
    const coverage = cover(() => 1);
    const caster = panel.role === 'sleeve' ? cover((level) => smoothstep(0.015, 0.07, level)) : coverage;
    return { ...piece, role: panel.role, side: panel.side, coverage, caster };
  });
  const box = boxAround(
    panels.flatMap(({ coverage }) => cornersOf(coverage.box)),
    0,
    sitter.body.regions,
  );
  const spread = soften(
    patchOf(box, (x, y) => coverAt(panels, x + CELL / 2, y + CELL / 2), CELL),
    SURROUNDINGS * sitter.figure.stature,
  );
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
  for (const { spread } of garments) if (cellAt(spread, x, y) > 0.997) return true;
  return false;
}

/** The cover just under a point on the shoulder and in from it, so not inside a neckline. `outward` is -1 or 1. */
export const coverUnder = (panels: Sewn[], x: number, y: number, outward: number, step: number): number =>
  Math.min(coverAt(panels, x, y + step), coverAt(panels, x - outward * step, y + 0.6 * step));
