import type { Region } from '../../body/body';
import { median, mix, smoothstep } from '../../geometry/scalar';
import { select, toField, toMask } from '../../picture/convert';
import { nearest } from '../../picture/distance';
import type { Box, Picture } from '../../picture/raster';
import { crop } from '../../picture/resize';
import { samplePicture } from '../../picture/sample';
import { eachChannel, pixelsWhere, type Colour } from '../light';
import { amend, cellAt } from '../patch';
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

/** Kept clothes carried on over a box: their spread colour, with the weave of the strip beside it mirrored to and fro. */
export function continuation(
  { body, photo, figure }: Stage,
  undressed: Undressed,
  box: Box,
  regions: Region[],
): ((x: number, y: number) => Colour) | undefined {
  const shadow = Math.round(OLD_SHADOW * figure.stature);
  const cloth = select(crop(body.regions, box), regions);
  const kept = { box, cell: 1, field: toField(cloth) };
  amend(kept, (_, at, x, y) =>
    Number(
      cloth.data[at - 2] > 0 &&
        cloth.data[at + 2] > 0 &&
        !isErased(undressed, x, y) &&
        !isErased(undressed, x, y - shadow),
    ),
  );
  const pixelAt = (x: number, y: number): Uint8Array => photo.data.subarray(4 * (y * photo.width + x));
  const smooth = spread(box, Math.ceil(0.008 * figure.stature), (x, y) =>
    cellAt(kept, x, y) ? pixelAt(x, y) : undefined,
  );
  if (!smooth) return undefined;
  const [here, there] = [new Float32Array(4), new Float32Array(4)];
  const sampleSmooth = (x: number, y: number, colour: Float32Array): void =>
    samplePicture(
      smooth,
      ((x - box.x) * smooth.width) / box.width - 0.5,
      ((y - box.y) * smooth.height) / box.height - 0.5,
      colour,
    );
  const contrasts = pixelsWhere(cloth.data.length, (at) => kept.field.data[at] > 0, 1000).map((at) => {
    const [x, y] = [box.x + (at % box.width), box.y + Math.floor(at / box.width)];
    sampleSmooth(x, y, here);
    return Math.abs(pixelAt(x, y)[1] - here[1]);
  });
  // A print is repeated whole. On plain cloth repeated seams and shadows would make rings, so only the weave goes on.
  const plainness = 0.92 * smoothstep(CONTRAST.printed, CONTRAST.plain, median(contrasts) || 0);
  const toKept = nearest(toMask(kept.field));
  const strip = STRIP * figure.stature;
  return (x, y) => {
    const at = (y - box.y) * box.width + x - box.x;
    const gap = toKept.distance.data[at] || 1;
    const share = 1 + (strip - Math.abs((gap % (2 * strip)) - strip)) / gap;
    const fromX = Math.round(mix(x, box.x + (toKept.index[at] % box.width), share));
    const fromY = Math.round(mix(y, box.y + Math.floor(toKept.index[at] / box.width), share));
    sampleSmooth(x, y, here);
    if (!cellAt(kept, fromX, fromY)) return eachChannel((c) => here[c]);
    sampleSmooth(fromX, fromY, there);
    const mirrored = pixelAt(fromX, fromY);
    const fading = plainness * smoothstep(0, strip, gap);
    const weave = weaveAt(photo, fromX, fromY);
    return eachChannel((c) => here[c] + mix(mirrored[c] - there[c], weave, fading));
  };
}
