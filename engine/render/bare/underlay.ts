import { Region } from '../../body/body';
import { seatedness } from '../../fit/figure/figure';
import { locator } from '../../fit/figure/locate';
import { Level } from '../../fit/figure/proportions';
import { edgeOf, rowAt } from '../../fit/figure/trunk';
import { layersOf } from '../../fit/outfit';
import { edgeOfWear, hemOf, levelsOf, LOWER_WEAR, UPPER_WEAR } from '../../fit/worn';
import { steps } from '../../geometry/curve';
import { between, bothSides, SIDES, type Pair, type Point } from '../../geometry/point';
import { mix, smoothstep } from '../../geometry/scalar';
import { crop } from '../../picture/resize';
import { paint, Surface, writable, type Canvas } from '../canvas';
import { coverAt, isBuried } from '../cloth/sew';
import { shadeOf, type Colour } from '../light';
import { meshOf, rasterise } from '../mesh';
import { blankPatch, boxAround, mapPatch, overlapOf, patchOf, soften, valueAt, type Patch } from '../patch';
import type { Stage } from '../stage';
import { isErased, type Undressed } from '../undress';
import { continuation, OLD_SHADOW } from './continuation';

/** Cloth drawn on the body where old clothes came off, under the new ones. */
interface Underlay {
  from: number;
  to: number;
  /** The share of the body's width that it takes. */
  width: number;
  /** The farthest that it reaches from the body's middle, in pixels. */
  widest?: Pair<number | undefined>;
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
const CELL = 3;

function underlaysFor({ body, figure, outfit, replaced }: Stage): Underlay[] {
  const { lower, upper, outer } = outfit;
  const underlays: Underlay[] = [];
  const covering = lower ?? (replaced.includes(Region.trousers) ? upper : undefined);
  if (covering) {
    const legged = covering.clothing.legs !== null;
    const to = Math.min(covering.hem - 0.035, legged ? Level.ankle : Level.crotch + 0.01);
    underlays.push({
      from: Math.max(covering.from + 0.03, WAISTBAND),
      to,
      width: 0.85,
      continues: [],
      plain: covering.colour,
      legged,
    });
  } else if (upper ?? outer) {
    const oldHem = Math.max(Level.hip - 0.015, ...levelsOf(body, figure, UPPER_WEAR).flat());
    const belowHem = rowAt(figure.trunk, oldHem + 0.015);
    const legged = hemOf(body, figure, [Region.skirt]) === undefined;
    const to = Math.max(hemOf(body, figure, [Region.trousers, Region.skirt]) ?? Level.knee, Level.crotch + 0.06);
    underlays.push({
      from: WAISTBAND,
      to,
      width: 1,
      // The trunk was measured over the old top, which stood off the hips.
      widest: bothSides((side) => edgeOfWear(body, LOWER_WEAR, belowHem, side)),
      continues: [Region.trousers, Region.skirt],
      plain: BASE_BOTTOM,
      legged,
    });
  }
  if (upper) {
    const to = Math.min(upper.hem - 0.035, Level.hip);
    underlays.push({ from: Level.bust - 0.012, to, width: 0.8, continues: [], plain: upper.colour });
  } else if (outer) {
    const to = Math.max(hemOf(body, figure, [Region.top]) ?? 0, WAISTBAND + 0.03);
    underlays.push({ from: Level.shoulder + 0.012, to, width: 0.8, continues: [Region.top], plain: BASE_TOP });
  } else if (lower && !levelsOf(body, figure, [Region.skin])[2]?.some((level) => level < Level.hip)) {
    // A new waistband that dips lower than the old one shows more of the top that is tucked into it.
    underlays.push({
      from: lower.from - 0.05,
      to: lower.from + 0.04,
      width: 0.9,
      continues: UPPER_WEAR,
      plain: BASE_TOP,
    });
  }
  return underlays;
}

/** The light on an underlay's round shape; 0 outside it, and where it will not be seen. */
function shapeOf(stage: Stage, undressed: Undressed, { from, to, width, widest, legged, continues }: Underlay): Patch {
  const { photo, figure, light, outfit } = stage;
  const rowsDownTo = (last: number): (Point & { across: number })[][] =>
    steps(20, (down) => {
      const whole = rowAt(figure.trunk, mix(from, last, down));
      const row = { ...whole, reach: bothSides((side) => Math.min(whole.reach[side], widest?.[side] ?? Infinity)) };
      return steps(9, (along) => {
        const across = 2 * along - 1;
        const { x, y } = between(edgeOf(row, 'left'), edgeOf(row, 'right'), 0.5 + (width * across) / 2);
        return { x, y: y + 0.008 * figure.stature * (1 - across * across), across };
      });
    });
  const around = boxAround(rowsDownTo(to).flat(), 0.02 * figure.stature, photo);
  const trunk = blankPatch(overlapOf(around, undressed.distance.box) ?? around, CELL);
  const { box, field } = trunk;
  const legsPart = continues.length
    ? Level.crotch + 0.045
    : mix(Level.crotch + 0.01, Level.hip + 0.015, seatedness(figure));
  const mesh = meshOf(rowsDownTo(legged ? Math.min(to, legsPart) : to), ({ x, y, across }) => [
    (x - box.x) / CELL,
    (y - box.y) / CELL,
    0,
    0,
    across,
  ]);
  rasterise(mesh, field, ({ y, from, to, shade: across, shadeStep }) => {
    for (let x = from; x < to; x++)
      field.data[y * field.width + x] = shadeOf(light, 0.9 * (across + (x - from) * shadeStep), 0, 0.25);
  });

  const onLeg = bothSides((side) =>
    locator(figure.legs[side].map((station) => ({ ...station, radius: 1.12 * width * station.radius }))),
  );
  const garments = layersOf(outfit);
  const shadow = Math.round(OLD_SHADOW * figure.stature);
  return mapPatch(trunk, (shade, _, x, y) => {
    if (
      !(shade || legged) ||
      !(isErased(undressed, x, y) || isErased(undressed, x, y - shadow)) ||
      isBuried(garments, x, y)
    )
      return 0;
    if (shade) return shade;
    const place = SIDES.map((side) => onLeg[side](x, y)).find(
      ({ depth, level }) => depth > 0 && level > Level.hip + 0.01 && level < to,
    );
    return place ? shadeOf(light, 0.9 * place.offX, 0, 0.25) : 0;
  });
}

function paintUnderlay(canvas: Canvas, stage: Stage, undressed: Undressed, underlay: Underlay): void {
  const { photo, figure, light } = stage;
  const { continues, plain } = underlay;
  const shades = shapeOf(stage, undressed, underlay);
  const panels = layersOf(stage.outfit).flatMap((garment) => garment.panels);
  const seen: Point[] = [];
  mapPatch(shades, (shade, _, x, y) => (shade && coverAt(panels, x + 1, y + 1) < 0.9 ? seen.push({ x, y }) : 0));
  if (!seen.length) return;

  const continued = continues.length
    ? continuation(stage, undressed, boxAround(seen, 0.05 * figure.stature, photo), continues)
    : undefined;
  const box = boxAround(seen, 4 * CELL, photo);
  const colours = crop(photo, box);
  const pixels = writable(colours);
  const [inside, lit] = [mapPatch(shades, (shade) => Number(shade > 0)), shades].map((patch) => soften(patch, CELL));
  const matte = patchOf(box, (x, y, at) => {
    const share = valueAt(inside, x + 0.5, y + 0.5);
    if (share < 0.02) return 0;
    const shade = valueAt(lit, x + 0.5, y + 0.5) / share;
    const colour = continued?.(x, y);
    for (let c = 0; c < 3; c++) pixels[4 * at + c] = colour ? colour[c] : plain[c] * light.white[c] * shade;
    const shadowed = continued && continues.includes(stage.body.regions.data[y * photo.width + x] as Region);
    return isErased(undressed, x, y) ? smoothstep(0.1, 0.45, share) : shadowed ? smoothstep(0.2, 1, share) : 0;
  });
  paint(canvas, { matte, colours, grain: light.grain, surface: Surface.drawn });
}

/** Completes the clothes that stay on, and lines the new ones, so that no gap shows the chest, the hips or the wall. */
export function paintUnderlays(canvas: Canvas, stage: Stage, undressed: Undressed): void {
  for (const underlay of underlaysFor(stage))
    if (underlay.to > underlay.from) paintUnderlay(canvas, stage, undressed, underlay);
}
