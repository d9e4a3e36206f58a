import type { Picture, Size } from '../picture/raster';

export const PATCH = 14;

/** In levels. More than a JPEG's noise on a studio's ground, and less than the folds of white cloth. */
const BLANK = 3;
/** Columns and rows of patches, largest first. */
// prettier-ignore
const BLOCKS = [[4, 4], [2, 4], [2, 2], [1, 4], [1, 2], [2, 1]];

/** The size of about so many patches, with sides that are multiples of 28, that is nearest a shape. */
export function backboneSize({ width, height }: Size, patches: number): Size {
  const pairs = (ratio: number): number => Math.min(Math.max(Math.round(Math.sqrt(patches * ratio) / 2), 2), 40);
  return { width: pairs(width / height) * 2 * PATCH, height: pairs(height / width) * 2 * PATCH };
}

/** Whether a block of patches has the colour of its first pixel all over. */
function isBlank({ width, data }: Picture, column: number, row: number, [across, down]: number[]): boolean {
  const first = 4 * PATCH * (row * width + column);
  for (let y = 0; y < down * PATCH; y++) {
    for (let at = first + 4 * y * width, end = at + 4 * across * PATCH; at < end; at += 4) {
      for (let c = 0; c < 3; c++) if (Math.abs(data[at + c] - data[first + c]) > BLANK) return false;
    }
  }
  return true;
}

/** The first column of a row that is not blank, and the last. Plain cloth lies between them, and must be seen in full. */
function subjectOn(picture: Picture, row: number): [first: number, last: number] {
  let [first, last] = [0, picture.width / PATCH - 1];
  while (first <= last && isBlank(picture, first, row, [1, 1])) first++;
  while (last > first && isBlank(picture, last, row, [1, 1])) last--;
  return [first, last];
}

/** A number from 1 for each patch. Blocks of blank margin share one, and the backbone works on them as on one patch. */
export function patchGroups(picture: Picture): number[] {
  const [columns, rows] = [picture.width / PATCH, picture.height / PATCH];
  const subjects = Array.from({ length: rows }, (_, row) => subjectOn(picture, row));
  const groups = new Array<number>(columns * rows).fill(0);
  for (let patch = 0, count = 0; patch < groups.length; patch++) {
    if (groups[patch]) continue;
    const [column, row] = [patch % columns, Math.floor(patch / columns)];
    const isFree = ([across, down]: number[]): boolean =>
      column + across <= columns &&
      row + down <= rows &&
      !groups.slice(patch, patch + across).some(Boolean) &&
      subjects.slice(row, row + down).every(([first, last]) => column + across <= first || column > last);
    const [across, down] = BLOCKS.find((block) => isFree(block) && isBlank(picture, column, row, block)) ?? [1, 1];
    count++;
    for (let y = 0; y < down; y++) groups.fill(count, patch + y * columns, patch + y * columns + across);
  }
  return groups;
}
