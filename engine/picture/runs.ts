import type { Box, Mask } from './raster';

/** Pixels of one value side by side in a row, as indexes into the mask from `start` up to `end`. */
export type Run = Record<'value' | 'start' | 'end', number>;

/** In the order of the pixels. A mask of labels has a hundred times fewer runs than pixels. */
export function runsOf({ width, data }: Mask): Run[] {
  const fours = new DataView(data.buffer, data.byteOffset, data.length);
  const runs: Run[] = [];
  for (let end = 0, rowEnd = width; end < data.length; rowEnd += width) {
    for (let start = end; start < rowEnd; start = end) {
      const value = data[start];
      const fourfold = Math.imul(value, 0x01010101);
      while (end + 4 <= rowEnd && fours.getInt32(end, true) === fourfold) end += 4;
      while (end < rowEnd && data[end] === value) end++;
      runs.push({ value, start, end });
    }
  }
  return runs;
}

export const runsWith = (runs: Run[], values: readonly number[]): Run[] =>
  runs.filter(({ value }) => values.includes(value));

/** Around runs of a mask of this width. Null if there are none. */
export function boxOfRuns(runs: Run[], width: number): Box | null {
  if (!runs.length) return null;
  let left = width;
  let right = 0;
  for (const { start, end } of runs) {
    left = Math.min(left, start % width);
    right = Math.max(right, (end - 1) % width);
  }
  const [top, bottom] = [Math.floor(runs[0].start / width), Math.floor(runs[runs.length - 1].start / width)];
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
