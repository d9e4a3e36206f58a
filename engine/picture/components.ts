import type { Box, Mask } from './raster';

export interface Component {
  /** The mask's value on it. */
  value: number;
  /** Indexes into the mask. */
  pixels: Int32Array;
  box: Box;
}

/** Each run of equal values joined by their sides, zeros too, largest first. */
export function components({ width, height, data }: Mask): Component[] {
  const seen = new Uint8Array(data.length);
  const queue = new Int32Array(data.length);
  const found: Component[] = [];
  let end = 0;
  const visit = (pixel: number, value: number): void => {
    if (seen[pixel] || data[pixel] !== value) return;
    seen[pixel] = 1;
    queue[end++] = pixel;
  };
  for (let seed = 0; seed < data.length; seed++) {
    if (seen[seed]) continue;
    const start = end;
    const value = data[seed];
    const top = Math.floor(seed / width);
    let [left, right, bottom] = [width, 0, top];
    visit(seed, value);
    for (let next = start; next < end; next++) {
      const pixel = queue[next];
      const y = (pixel / width) | 0;
      const x = pixel - y * width;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y > bottom) bottom = y;
      if (x > 0) visit(pixel - 1, value);
      if (x < width - 1) visit(pixel + 1, value);
      if (y > 0) visit(pixel - width, value);
      if (y < height - 1) visit(pixel + width, value);
    }
    const box = { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
    found.push({ value, pixels: queue.subarray(start, end), box });
  }
  return found.sort((a, b) => b.pixels.length - a.pixels.length);
}
