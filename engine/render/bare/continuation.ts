import type { Region } from '../../body/body';
import { median, mix, smoothstep } from '../../geometry/scalar';
import { toMask } from '../../picture/convert';
import { nearest, type Nearest } from '../../picture/distance';
import { pixelOf } from '../../picture/pixel';
import type { Box, Picture } from '../../picture/raster';
import { runsWith } from '../../picture/runs';
import { samplePicture } from '../../picture/sample';
import { colourAt, pixelsWhere } from '../light';
import { blankPatch, cellAt, type Patch } from '../patch';
import { spread, type Stage } from '../stage';
import { isErased, type Undressed } from '../undress';

/** As shares of stature: the last stretch of kept cloth, which lay in the shadow of what came off, and the strip that is repeated. */
export const OLD_SHADOW = 0.018;
const STRIP = 0.022;
/** How far cloth usually strays from its own colour, in levels of light. */
const CONTRAST = { plain: 10, printed: 18 };
const BOLDEST_WEAVE = 6;

function weaveAt({ width, data }: Picture, x: number, y: number): number {
  const green = 4 * (y * width + x) + 1;
  return BOLDEST_WEAVE * Math.tanh((data[green] - (data[green - 8] + data[green + 8]) / 2) / BOLDEST_WEAVE);
}

/** Kept clothes, over a box. */
interface Cloth {
  photo: Picture;
  /** 1 where they can be copied. */
  kept: Patch;
  /** Their colour, spread over the box at a lower resolution. */
  smooth: Picture;
}

/** How the cloth is repeated. `plainness` is the share of it that gives way to its weave. */
interface Repeat extends Record<'strip' | 'plainness', number> {
  toKept: Nearest;
}

const [here, there] = [new Float32Array(4), new Float32Array(4)];

const sampleSmooth = ({ smooth, kept: { box } }: Cloth, x: number, y: number, colour: Float32Array): void =>
  samplePicture(
    smooth,
    ((x - box.x) * smooth.width) / box.width - 0.5,
    ((y - box.y) * smooth.height) / box.height - 0.5,
    colour,
  );

function keptIn({ body, figure, runs }: Stage, undressed: Undressed, box: Box, regions: Region[]): Patch {
  const shadow = Math.round(OLD_SHADOW * figure.stature);
  const { width } = body.regions;
  const kept = blankPatch(box);
  for (const { start, end } of runsWith(runs.regions, regions)) {
    const y = Math.floor(start / width);
    if (y < box.y || y >= box.y + box.height) continue;
    for (let x = Math.max(start - y * width + 2, box.x); x < Math.min(end - y * width - 2, box.x + box.width); x++) {
      if (isErased(undressed, x, y) || isErased(undressed, x, y - shadow)) continue;
      kept.field.data[(y - box.y) * box.width + x - box.x] = 1;
    }
  }
  return kept;
}

function continuedAt(cloth: Cloth, { toKept, strip, plainness }: Repeat, x: number, y: number, shade: number): number {
  const { photo, kept } = cloth;
  const { box } = kept;
  const at = (y - box.y) * box.width + x - box.x;
  const gap = toKept.distance.data[at] || 1;
  const share = 1 + (strip - Math.abs((gap % (2 * strip)) - strip)) / gap;
  const fromX = Math.round(mix(x, box.x + (toKept.index[at] % box.width), share));
  const fromY = Math.round(mix(y, box.y + Math.floor(toKept.index[at] / box.width), share));
  sampleSmooth(cloth, x, y, here);
  if (cellAt(kept, fromX, fromY)) {
    sampleSmooth(cloth, fromX, fromY, there);
    const fading = plainness * smoothstep(0, strip, gap);
    const weave = weaveAt(photo, fromX, fromY);
    const mirrored = 4 * (fromY * photo.width + fromX);
    for (let c = 0; c < 3; c++) here[c] += mix(photo.data[mirrored + c] - there[c], weave, fading);
  }
  const gain = mix(1, shade, smoothstep(0, strip, gap));
  return pixelOf(gain * here[0], gain * here[1], gain * here[2]);
}

/** The pixels of kept clothes carried on over a box: their spread colour, with the weave of the strip beside it mirrored to and fro. */
export function continuation(
  stage: Stage,
  undressed: Undressed,
  box: Box,
  regions: Region[],
): ((x: number, y: number, shade: number) => number) | undefined {
  const { photo, figure } = stage;
  const kept = keptIn(stage, undressed, box, regions);
  const smooth = spread(box, Math.ceil(0.008 * figure.stature), (x, y) =>
    cellAt(kept, x, y) ? colourAt(photo, y * photo.width + x) : undefined,
  );
  if (!smooth) return undefined;
  const cloth = { photo, kept, smooth };
  const contrasts = pixelsWhere(kept.field.data.length, (at) => kept.field.data[at] > 0, 1000).map((at) => {
    const [x, y] = [box.x + (at % box.width), box.y + Math.floor(at / box.width)];
    sampleSmooth(cloth, x, y, here);
    return Math.abs(photo.data[4 * (y * photo.width + x) + 1] - here[1]);
  });
  // A print is repeated whole. On plain cloth repeated seams and shadows would make rings, so only the weave goes on.
  const plainness = 0.92 * smoothstep(CONTRAST.printed, CONTRAST.plain, median(contrasts) || 0);
  return continuedAt.bind(null, cloth, {
    toKept: nearest(toMask(kept.field)),
    strip: STRIP * figure.stature,
    plainness,
  });
}
