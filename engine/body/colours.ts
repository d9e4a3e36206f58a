import { clamp } from '../geometry/scalar';
import type { Picture } from '../picture/raster';

const LEVELS = 8;

const level = (value: number): number => clamp(Math.round(value), 0, LEVELS - 1);

export function binOf({ data }: Picture, cell: number): number {
  const [red, green, blue] = [data[4 * cell], data[4 * cell + 1], data[4 * cell + 2]];
  const light = level(Math.sqrt((red + green + blue) / 765) * LEVELS - 1);
  return (light * LEVELS + level(3 + (red - green) / 28)) * LEVELS + level(3 + (green - blue) / 28);
}

export function cellsWhere(regions: Uint8Array, test: (region: number) => boolean): number[] {
  const cells: number[] = [];
  regions.forEach((region, cell) => test(region) && cells.push(cell));
  return cells;
}

/** The share of the cells in each bin of colour. */
export function coloursOf(picture: Picture, cells: number[]): Float32Array {
  const shares = new Float32Array(LEVELS ** 3);
  for (const cell of cells) shares[binOf(picture, cell)] += 1 / cells.length;
  return shares;
}

/** From 0 for no colour in common to 1 for the same colours. */
export const overlap = (a: Float32Array, b: Float32Array): number =>
  a.reduce((sum, share, bin) => sum + Math.sqrt(share * b[bin]), 0) ** 2;
