import { Region } from '../../body/body';
import { seatedness, type Figure } from '../../fit/figure/figure';
import { locator } from '../../fit/figure/locate';
import { Level } from '../../fit/figure/proportions';
import { edgeOf, rowAt } from '../../fit/figure/trunk';
import { layersOf } from '../../fit/outfit';
import { edgeOfWear, hemOf, levelsOf, LOWER_WEAR, UPPER_WEAR } from '../../fit/worn';
import { steps } from '../../geometry/curve';
import { between, bothSides, SIDES, type Pair, type Point } from '../../geometry/point';
import { mix, smoothstep } from '../../geometry/scalar';
import type { Pin } from '../../geometry/spline';
import { pixelOf, pixelsOf } from '../../picture/pixel';
import type { Box, Field } from '../../picture/raster';
import { crop } from '../../picture/resize';
import { paint, Surface, type Canvas } from '../canvas';
import { coverAt, isBuried } from '../cloth/sew';
import { eachChannel, shadeOf, type Colour, type Light } from '../light';
import { meshOf, rasterise, type Span } from '../mesh';
import { blankPatch, boxAround, cellAt, mapPatch, overlapOf, soften, valueAt, type Patch } from '../patch';
import { onSide, sculpt, type Spot } from '../relief';
import type { Stage } from '../stage';
import { isErased, type Undressed } from '../undress';
import { FLY, LAP } from './anatomy';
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
/** Below a hem as low as this, the legs say nothing of the hips' width. */
const COAT = Level.crotch + 0.06;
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
      widest: bothSides((side) => (oldHem < COAT ? edgeOfWear(body, LOWER_WEAR, belowHem, side) : undefined)),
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

function lightSpan(light: Light, { width, data }: Field, { y, from, to, shade: across, shadeStep }: Span): void {
  for (let x = from; x < to; x++)
    data[y * width + x] = shadeOf(light, 0.9 * (across + (x - from) * shadeStep), 0, 0.25);
}

/** A mesh over the trunk, from an underlay's top down to a level. */
function rowsDownTo(
  { trunk, stature }: Figure,
  { from, width, widest }: Underlay,
  last: number,
): (Pin & { across: number })[][] {
  return steps(20, (down) => {
    const whole = rowAt(trunk, mix(from, last, down));
    const row = { ...whole, reach: bothSides((side) => Math.min(whole.reach[side], widest?.[side] ?? Infinity)) };
    const [left, right] = [edgeOf(row, 'left'), edgeOf(row, 'right')];
    return steps(9, (along) => {
      const across = 2 * along - 1;
      const place = between(left, right, 0.5 + (width * across) / 2);
      place.y += 0.008 * stature * (1 - across * across);
      return { from: place, to: place, across };
    });
  });
}

/** The light on an underlay's round shape over the trunk, and 0 beside it. */
function shapeOf({ photo, figure, light }: Stage, undressed: Undressed, underlay: Underlay): Patch {
  const { to, legged, continues } = underlay;
  const places = rowsDownTo(figure, underlay, to).flatMap((row) => row.map((pin) => pin.to));
  const around = boxAround(places, 0.02 * figure.stature, photo);
  const trunk = blankPatch(overlapOf(around, undressed.distance.box) ?? around, CELL);
  const legsPart = continues.length
    ? Level.crotch + 0.045
    : mix(Level.crotch + 0.01, Level.hip + 0.015, seatedness(figure));
  const rows = rowsDownTo(figure, underlay, legged ? Math.min(to, legsPart) : to);
  const mesh = meshOf(rows, { origin: trunk.box, zoom: 1 / CELL, scale: 0 }, ({ across }) => across);
  rasterise(mesh, trunk.field, lightSpan.bind(null, light, trunk.field));
  return trunk;
}

/** Carries a shape on down the legs, and clears it where it is not needed. Gives the places that new clothes leave in view. */
function settle(
  { box, field }: Patch,
  stage: Stage,
  undressed: Undressed,
  { to, width, legged, continues }: Underlay,
): Point[] {
  const { figure, light, outfit } = stage;
  const onLegs = SIDES.map((side) =>
    locator(
      figure.legs[side].map(({ x, y, level, radius }) => ({
        x,
        y,
        level,
        radius:
          (1.12 - 0.2 * smoothstep(Level.crotch, Level.knee, level) * Number(continues.length > 0)) * width * radius,
      })),
    ),
  );
  const garments = layersOf(outfit);
  const panels = garments.flatMap((garment) => garment.panels);
  const shadow = Math.round(OLD_SHADOW * figure.stature);
  const seen: Point[] = [];
  for (let y = box.y, at = 0; y < box.y + box.height; y += CELL) {
    for (let x = box.x; x < box.x + box.width; x += CELL, at++) {
      if (!field.data[at] && !legged) continue;
      if (isBuried(garments, x, y) || !(isErased(undressed, x, y) || isErased(undressed, x, y - shadow))) {
        field.data[at] = 0;
        continue;
      }
      for (let leg = 0; leg < onLegs.length && !field.data[at]; leg++) {
        const { depth, level, offX } = onLegs[leg](x, y);
        if (depth > 0 && level > Level.hip + 0.01 && level < to) field.data[at] = shadeOf(light, 0.9 * offX, 0, 0.25);
      }
      if (field.data[at] && coverAt(panels, x + 1, y + 1) < 0.9) seen.push({ x, y });
    }
  }
  return seen;
}

/** Without its seam and creases, a pair of trousers would look like a board. */
function creasesOver({ figure: { trunk, stature }, light }: Stage, box: Box): Patch {
  const place = ([across, level]: Spot): Point => {
    const row = rowAt(trunk, level);
    return between(edgeOf(row, 'left'), edgeOf(row, 'right'), (across + 1) / 2);
  };
  const ridges = [FLY, ...SIDES.flatMap((side) => onSide(LAP, side))];
  return sculpt({ box, cell: Math.ceil(stature / 900), stature, light, place }, ridges).shade;
}

function paintUnderlay(canvas: Canvas, stage: Stage, undressed: Undressed, underlay: Underlay): void {
  const { body, photo, figure, light } = stage;
  const { continues, plain } = underlay;
  const shades = shapeOf(stage, undressed, underlay);
  const seen = settle(shades, stage, undressed, underlay);
  if (!seen.length) return;

  const continued = continues.length
    ? continuation(stage, undressed, boxAround(seen, 0.05 * figure.stature, photo), continues)
    : undefined;
  const box = boxAround(seen, 4 * CELL, photo);
  const [matte, colours] = [blankPatch(box), crop(photo, box)];
  const pixels = pixelsOf(colours);
  const [inside, lit] = [mapPatch(shades, Math.sign), shades].map((patch) => soften(patch, CELL));
  const creases = continued && underlay.legged ? creasesOver(stage, box) : undefined;
  const [red, green, blue] = eachChannel((c) => plain[c] * light.white[c]);
  for (let y = box.y, at = 0; y < box.y + box.height; y++) {
    for (let x = box.x; x < box.x + box.width; x++, at++) {
      const share = cellAt(inside, x, y) > 1e-3 ? valueAt(inside, x + 0.5, y + 0.5) : 0;
      if (share < 0.02) continue;
      const shade = valueAt(lit, x + 0.5, y + 0.5) / share;
      pixels[at] = continued
        ? continued(x, y, shade + (creases ? valueAt(creases, x, y) : 0))
        : pixelOf(red * shade, green * shade, blue * shade);
      if (isErased(undressed, x, y)) matte.field.data[at] = smoothstep(0.1, 0.45, share);
      else if (continued && continues.includes(body.regions.data[y * photo.width + x] as Region))
        matte.field.data[at] = smoothstep(0.2, 1, share);
    }
  }
  paint(canvas, { matte, colours, grain: light.grain, surface: Surface.drawn });
}

/** Completes the clothes that stay on, and lines the new ones, so that no gap shows the chest, the hips or the wall. */
export function paintUnderlays(canvas: Canvas, stage: Stage, undressed: Undressed): void {
  for (const underlay of underlaysFor(stage))
    if (underlay.to > underlay.from) paintUnderlay(canvas, stage, undressed, underlay);
}
