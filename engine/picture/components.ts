import type { Box, Mask } from './raster';

export interface Component {
  /** The mask's value on it. */
  value: number;
  /** Indexes into the mask. */
  pixels: Int32Array;
  box: Box;
}

/** Lists the seed's component in `queue`, nearest pixels first, and marks them as seen. */
function flood({ width, height, data }: Mask, seed: number, seen: Uint8Array, queue: Int32Array): Component {
  const value = data[seed];
  const top = Math.floor(seed / width);
  let [left, right, bottom, end] = [width, 0, top, 1];
  seen[(queue[0] = seed)] = 1;
  for (let next = 0; next < end; next++) {
    const pixel = queue[next];
    const y = (pixel / width) | 0;
    const x = pixel - y * width;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y > bottom) bottom = y;
    if (x > 0 && !seen[pixel - 1] && data[pixel - 1] === value) seen[(queue[end++] = pixel - 1)] = 1;
    if (x < width - 1 && !seen[pixel + 1] && data[pixel + 1] === value) seen[(queue[end++] = pixel + 1)] = 1;
    if (y > 0 && !seen[pixel - width] && data[pixel - width] === value) seen[(queue[end++] = pixel - width)] = 1;
    if (y < height - 1 && !seen[pixel + width] && data[pixel + width] === value)
      seen[(queue[end++] = pixel + width)] = 1;
  }
  const box = { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
  return { value, pixels: queue.subarray(0, end), box };
}

/** Each run of equal values joined by their sides, zeros too, largest first. */
export function components(mask: Mask): Component[] {
  const seen = new Uint8Array(mask.data.length);
  const queue = new Int32Array(mask.data.length);
  const found: Component[] = [];
  for (let seed = seen.indexOf(0), used = 0; seed >= 0; seed = seen.indexOf(0, seed)) {
    const component = flood(mask, seed, seen, queue.subarray(used));
    used += component.pixels.length;
    found.push(component);
  }
  return found.sort((a, b) => b.pixels.length - a.pixels.length);
}
