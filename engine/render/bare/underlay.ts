import { Region } from '../../body/body';
import { locator } from '../../fit/figure/locate';
import { Level } from '../../fit/figure/proportions';
import { edgeOf, rowAt } from '../../fit/figure/trunk';
import { hemOf } from '../../fit/worn';
import { steps } from '../../geometry/curve';
import { between, bothSides, SIDES } from '../../geometry/point';
import { clamp, mix } from '../../geometry/scalar';
import { nearest } from '../../picture/distance';
import { newMask, newPicture } from '../../picture/raster';
import { samplePicture } from '../../picture/sample';
import { paint, Surface, writable, type Canvas } from '../canvas';
import type { SewnGarment } from '../cloth/sew';
import { colourAt, medianColour, pixelsWhere, shadeOf, type Colour } from '../light';
import { meshOf, rasterise } from '../mesh';
import { blankPatch, boxAround, mapPatch, soften, valueAt } from '../patch';
import { spread, type Stage } from '../stage';
import type { Undressed } from '../undress';

/** Cloth drawn on the body where old clothes came off, under the new ones. */
interface Underlay {
  from: number;
  to: number;
  /** The share of the trunk's width that it takes. */
  width: number;
  /** Clothes that stay on, and that it continues. */
  continues: Region[];
  /** Its colour when there are none. */
  plain: Colour;
  /** Below the crotch it follows each leg. */
  legged?: boolean;
}

const BASE_TOP: Colour = [226, 224, 220];
const BASE_BOTTOM: Colour = [44, 46, 54];
const WAISTBAND = 0.262;

function liningOf({ clothing: { cutout } }: SewnGarment): Colour {
  const picks = pixelsWhere(cutout.width * cutout.height, (index) => cutout.data[4 * index + 3] > 200);
  return medianColour(picks.filter((_, at) => at % 16 === 0).map((index) => colourAt(cutout, index)));
}

function underlaysFor({ body, figure, outfit, replaced }: Stage): Underlay[] {
  const { lower, upper, outer } = outfit;
  const underlays: Underlay[] = [];
  const covering = lower ?? (replaced.includes(Region.trousers) ? upper : undefined);
  if (covering) {
    const to = Math.min(covering.hem, Level.crotch + 0.02) - 0.02;
    underlays.push({
      from: Math.max(covering.from + 0.03, WAISTBAND),
      to,
      width: 0.85,
      continues: [],
      plain: liningOf(covering),
    });
  } else if (upper ?? outer) {
    const legged = hemOf(body, figure, [Region.skirt]) === undefined;
    const to = Math.max(hemOf(body, figure, [Region.trousers, Region.skirt]) ?? Level.knee, Level.crotch + 0.06);
    underlays.push({
      from: WAISTBAND,
      to,
      width: 1,
      continues: [Region.trousers, Region.skirt],
      plain: BASE_BOTTOM,
      legged,
    });
  }
  if (upper) {
    const to = Math.min(upper.hem - 0.035, Level.hip);
    underlays.push({ from: Level.bust - 0.012, to, width: 0.8, continues: [], plain: liningOf(upper) });
  } else if (outer) {
    const to = Math.max(hemOf(body, figure, [Region.top]) ?? 0, WAISTBAND + 0.03);
    underlays.push({ from: Level.shoulder + 0.012, to, width: 0.8, continues: [Region.top], plain: BASE_TOP });
  }
  return underlays;
}

function paintUnderlay(
  canvas: Canvas,
  { body, photo, figure, light }: Stage,
  { off, distance }: Undressed,
  underlay: Underlay,
): void {
  const { from, to, width, continues, plain, legged } = underlay;
  if (to <= from) return;
  const rowsDownTo = (last: number): { x: number; y: number; across: number }[][] =>
    steps(20, (down) => {
      const row = rowAt(figure.trunk, mix(from, last, down));
      return steps(9, (along) => {
        const across = 2 * along - 1;
        const { x, y } = between(edgeOf(row, 'left'), edgeOf(row, 'right'), 0.5 + (width * across) / 2);
        return { x, y: y + 0.008 * figure.stature * (1 - across * across), across };
      });
    });
  const box = boxAround(rowsDownTo(to).flat(), 0.02 * figure.stature, photo);
  const shades = blankPatch(box);
  const mesh = meshOf(rowsDownTo(legged ? Level.crotch : to), ({ x, y, across }) => [
    x - box.x,
    y - box.y,
    0,
    0,
    shadeOf(light, 0.9 * across, 0, 0.25),
  ]);
  rasterise(mesh, box, (x, y, _u, _v, shade) => (shades.field.data[y * box.width + x] = shade));
  const onLeg = bothSides((side) =>
    locator(figure.legs[side].map((station) => ({ ...station, radius: 1.12 * station.radius }))),
  );
  const shape = mapPatch(shades, (shade, at, x, y) => {
    if (!off.data[y * photo.width + x] && valueAt(distance, x + 0.5, y + 0.5) !== 1) return 0;
    if (shade || !legged) return Number(shade > 0);
    const place = SIDES.map((side) => onLeg[side](x, y)).find(
      ({ depth, level }) => depth > 0 && level > Level.hip + 0.01 && level < to,
    );
    if (place) shades.field.data[at] = shadeOf(light, 0.9 * place.offX, 0, 0.25);
    return Number(place !== undefined);
  });
  if (!shape.field.data.includes(1)) return;

  const kept = newMask(box);
  mapPatch(shape, (_, at, x, y) => {
    const index = y * photo.width + x;
    const clear = !off.data[index] && (valueAt(distance, x + 0.5, y + 0.5) || Infinity) > 0.006 * figure.stature;
    return (kept.data[at] = clear && continues.includes(body.regions.data[index] as Region) ? 255 : 0);
  });
  const cell = Math.max(2, Math.round(0.008 * figure.stature));
  const smooth = spread(box, cell, (x, y) =>
    kept.data[(y - box.y) * box.width + x - box.x] ? colourAt(photo, y * photo.width + x) : undefined,
  );
  const closest = smooth && nearest(kept).index;

  const colours = newPicture(box);
  const [pixels, colour] = [
    writable(colours),
    Float32Array.from([...plain.map((value, c) => value * light.white[c]), 255]),
  ];
  for (let at = 0; at < shape.field.data.length; at++) {
    const [x, y] = [at % box.width, Math.floor(at / box.width)];
    if (smooth)
      samplePicture(smooth, (x * smooth.width) / box.width - 0.5, (y * smooth.height) / box.height - 0.5, colour);
    // The weave carries on as its mirror image.
    const mirrorX = closest ? clamp(2 * (closest[at] % box.width) - x, 0, box.width - 1) : 0;
    const mirrorY = closest ? clamp(2 * Math.floor(closest[at] / box.width) - y, 0, box.height - 1) : 0;
    const weave = kept.data[mirrorY * box.width + mirrorX] ? 0.65 : 0;
    const mirrored = 4 * ((box.y + mirrorY) * photo.width + box.x + mirrorX);
    const shade = smooth ? mix(1, shades.field.data[at] || 0.85, 0.4) : shades.field.data[at] || 0.85;
    for (let c = 0; c < 3; c++) pixels[4 * at + c] = mix(colour[c], photo.data[mirrored + c], weave) * shade;
  }
  paint(canvas, { matte: soften(shape, 0.8), colours, grain: light.grain, surface: Surface.drawn });
}

/** Completes the clothes that stay on, and lines the new ones, so that no gap shows the chest, the hips or the wall. */
export function paintUnderlays(canvas: Canvas, stage: Stage, undressed: Undressed): void {
  for (const underlay of underlaysFor(stage)) paintUnderlay(canvas, stage, undressed, underlay);
}
