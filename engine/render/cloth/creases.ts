import { locator } from '../../fit/figure/locate';
import { layersOf } from '../../fit/outfit';
import { bothSides, SIDES } from '../../geometry/point';
import { smoothstep } from '../../geometry/scalar';
import { rasterOf } from '../../picture/raster';
import { paint, Surface, type Canvas } from '../canvas';
import { eachChannel } from '../light';
import { isWithin, mapPatch } from '../patch';
import type { Stage } from '../stage';
import { isErased, type Undressed } from '../undress';

/** Fills holes in sleeves, and pinholes between panels at the armpit and the crotch, with its own colour in shade. */
export function paintCreases(canvas: Canvas, { outfit, figure }: Stage, undressed: Undressed): void {
  const onArm = bothSides((side) => locator(figure.arms[side].limb));
  for (const { spread, colour, cuffs, panels } of layersOf(outfit)) {
    const inSleeve = (x: number, y: number): boolean =>
      SIDES.some((side) => {
        const sleeve = panels.find((panel) => panel.role === 'sleeve' && panel.side === side);
        if (!sleeve || !isWithin(sleeve.coverage.box, x, y)) return false;
        const { depth, level } = onArm[side](x, y);
        return depth > 0.004 * figure.stature && level > 0.02 && level < (cuffs[side] ?? 0) - 0.035;
      });
    const matte = mapPatch(spread, (near, _, x, y) =>
      near > 0.997 || near < 0.1 || !isErased(undressed, x + 1, y + 1)
        ? 0
        : near < 0.76 && inSleeve(x, y)
          ? 1
          : smoothstep(0.68, 0.76, near),
    );
    const colours = rasterOf({ width: 1, height: 1 }, Uint8Array.of(...eachChannel((c) => 0.8 * colour[c]), 255));
    paint(canvas, { matte, colours, grain: 0, surface: Surface.drawn });
  }
}
