import type { Region } from '../body/body';
import { layersOf, type Outfit } from '../fit/outfit';
import type { Pair } from '../geometry/point';
import { fillPicture } from '../picture/fill';
import { newMask, newPicture, type Box, type Picture } from '../picture/raster';
import type { Run } from '../picture/runs';
import type { Sitter } from '../sitter';
import type { Sewn, SewnGarment } from './cloth/sew';

/** All that is known before drawing starts. */
export interface Stage extends Sitter {
  /** The frame, at the size of the body's rasters. */
  photo: Picture;
  /** The same with the person painted out. */
  scene: Picture;
  /** Of the body's regions, and of the owners of its skin. */
  runs: Record<'regions' | 'owners', Run[]>;
  outfit: Outfit<SewnGarment>;
  /** Regions that new clothes or accessories take the place of. */
  replaced: Region[];
  /** The ArmLevel down to which new sleeves cover each arm. */
  sleeved: Pair<number>;
  /** The ArmLevel from which each arm lies over the clothes on the trunk. */
  emerges: Pair<number>;
  /** The Level down to which new clothes cover the legs. */
  hemmed: number;
}

/** The panels of the garments that rest on the shoulders. */
export const onShoulders = (outfit: Stage['outfit']): Sewn[] =>
  layersOf(outfit).flatMap(({ clothing, panels }) => (clothing.bodice?.neck ? panels : []));

/** Colours over a box, one to each `cell` of its pixels: those that `colourOf` gives, spread over the rest. */
export function spread(
  box: Box,
  cell: number,
  colourOf: (x: number, y: number) => ArrayLike<number> | undefined,
): Picture | undefined {
  const size = { width: Math.ceil(box.width / cell), height: Math.ceil(box.height / cell) };
  const [seeds, known] = [newPicture(size), newMask(size)];
  for (let row = 0, index = 0; row < size.height; row++) {
    const y = box.y + Math.floor(((row + 0.5) * box.height) / size.height);
    for (let column = 0; column < size.width; column++, index++) {
      const colour = colourOf(box.x + Math.floor(((column + 0.5) * box.width) / size.width), y);
      if (!colour) continue;
      for (let c = 0; c < 3; c++) seeds.data[4 * index + c] = Math.min(255, colour[c]);
      known.data[index] = 255;
    }
  }
  return known.data.includes(255) ? fillPicture(seeds, known) : undefined;
}
