import { smoothstep } from '../geometry/scalar';
import { distanceTo } from './distance';
import { type Mask, type Picture, copyOf } from './raster';

const STEP = 8;
/** Patches reach this far from their middles, so each overlaps its neighbours. */
const REACH = 12;
const CANDIDATES = 70;

interface Canvas {
  picture: Picture;
  /** 255 where the picture is real or already painted. */
  painted: Uint8Array;
  /** Whether a patch around this pixel is real throughout. */
  isSource(x: number, y: number): boolean;
}

/** How badly the patch at an offset continues what is painted around a point. Gives up past `limit`. */
function mismatch({ picture, painted }: Canvas, x: number, y: number, offset: number, limit: number): number {
  const { width, height, data } = picture;
  let total = 0;
  for (let row = Math.max(y - REACH, 0); row <= Math.min(y + REACH, height - 1) && total < limit; row += 2) {
    for (let column = Math.max(x - REACH, 0); column <= Math.min(x + REACH, width - 1); column += 2) {
      const pixel = row * width + column;
      if (!painted[pixel]) continue;
      for (let c = 4 * pixel; c < 4 * pixel + 3; c++) total += (data[c] - data[c + 4 * offset]) ** 2;
    }
  }
  return total;
}

/** Tries the offsets that served lately, then others nearby: mostly sideways, as streets and rooms run level. */
function bestOffset(canvas: Canvas, x: number, y: number, recent: number[][], range: number): number[] | null {
  const fresh = Array.from({ length: CANDIDATES }, (_, k) => {
    const [first, second] = [((k + x) * 0.7548777 + y * 0.31) % 1, ((k + y) * 0.5698403 + x * 0.17) % 1];
    return [Math.round((2 * first - 1) * range), k % 2 ? 0 : Math.round((2 * second - 1) ** 3 * range)];
  });
  let [best, least]: [number[] | null, number] = [null, Infinity];
  for (const offset of [...recent, ...fresh]) {
    if (!canvas.isSource(x + offset[0], y + offset[1])) continue;
    const cost = mismatch(canvas, x, y, offset[1] * canvas.picture.width + offset[0], least);
    if (cost < least) [best, least] = [offset, cost];
  }
  return best;
}

function paste({ picture, painted }: Canvas, real: Mask, x: number, y: number, offset: number): void {
  const { width, height, data } = picture;
  for (let row = Math.max(y - REACH, 0); row <= Math.min(y + REACH, height - 1); row++) {
    for (let column = Math.max(x - REACH, 0); column <= Math.min(x + REACH, width - 1); column++) {
      const pixel = row * width + column;
      const out = Math.max(Math.abs(row - y), Math.abs(column - x));
      if (real.data[pixel] || (!painted[pixel] && out > STEP)) continue;
      const share = painted[pixel] ? smoothstep(REACH, 0, out) : 1;
      for (let c = 4 * pixel; c < 4 * pixel + 3; c++) data[c] += Math.round((data[c + 4 * offset] - data[c]) * share);
      painted[pixel] = 255;
    }
  }
}

/**
 * Grows the real part of a picture into its smoothly filled holes, patch by patch, from their rims to `depth`.
 * `toHole` is each pixel's distance from them.
 */
export function quilt(smooth: Picture, real: Mask, toHole: Float32Array, depth: number): Picture {
  const { width, height } = smooth;
  const canvas: Canvas = {
    picture: copyOf(smooth),
    painted: real.data.slice(),
    isSource: (x, y) =>
      x >= REACH && y >= REACH && x < width - REACH && y < height - REACH && toHole[y * width + x] > 2 * REACH,
  };
  const toReal = distanceTo(real).data;
  const spots: { x: number; y: number; deep: number; offset?: number[] | null }[] = [];
  const grid = new Map<number, (typeof spots)[number]>();
  for (let y = 0; y < height; y += STEP) {
    for (let x = 0; x < width; x += STEP) {
      const spot = { x, y, deep: toReal[y * width + x] };
      if (toHole[y * width + x] > REACH || spot.deep > depth) continue;
      spots.push(spot);
      grid.set(y * width + x, spot);
    }
  }
  for (const spot of spots.sort((a, b) => a.deep - b.deep)) {
    const { x, y } = spot;
    const beside = [-1, 1, -width, width].flatMap((step) => {
      const offset = grid.get(y * width + x + step * STEP)?.offset;
      return offset ? [offset] : [];
    });
    spot.offset = bestOffset(canvas, x, y, beside, spot.deep + 8 * REACH);
    if (spot.offset) paste(canvas, real, x, y, spot.offset[1] * width + spot.offset[0]);
  }
  return canvas.picture;
}
