import { Region } from '../body/body';
import { Level } from '../fit/figure/proportions';
import { rowAt } from '../fit/figure/trunk';
import { smoothstep } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { distanceTo } from '../picture/distance';
import { newMask, type Box, type Mask, type Picture } from '../picture/raster';
import { clipBox, crop, growBox, wholeOf } from '../picture/resize';
import { Owner } from './bare/skinMap';
import { paint, Surface, type Canvas } from './canvas';
import { colourAt } from './light';
import { mapPatch, patchOf, soften, type Patch } from './patch';
import { spread, type Stage } from './stage';

export interface Undressed {
  /** Around all that changes. */
  box: Box;
  /** 255 on the old clothes that come off. */
  off: Mask;
  /** The distance in pixels to them, over the box. */
  distance: Patch;
  /** The photo at the canvas's size, with their colour cleaned out of the edges of what stays. */
  real: Picture;
}

/** Skin this close above a new cuff or hem is left, since the cuff may slant. */
const SLANT = 0.03;
/** The pixels over which two things mix at their border. */
const RIM = 1.5;

function whatComesOff({ body, figure, outfit, replaced }: Stage): Mask {
  const { regions } = body;
  const off = newMask(regions);
  const comesOff = Uint8Array.from({ length: 256 }, (_, region) => (replaced.includes(region as Region) ? 255 : 0));
  const socksFrom = rowAt(figure.trunk, Level.ankle - 0.07).centre.y * regions.width;
  for (let index = 0; index < off.data.length; index++) {
    off.data[index] = regions.data[index] === Region.hosiery && index > socksFrom ? 0 : comesOff[regions.data[index]];
  }
  const { outer, upper } = outfit;
  if (!outer || upper || outer.cuffs.left === null) return off;

  // Of a top under new outerwear, only the middle can show; the rest would poke out.
  const hem = rowAt(figure.trunk, outer.hem - 0.015).centre.y;
  const rowsByHeight = figure.trunk.toSorted((a, b) => a.centre.y - b.centre.y);
  for (let y = 0; y < regions.height; y++) {
    const { centre, reach, level } = rowsByHeight.find((row) => row.centre.y > y) ?? rowsByHeight[0];
    const share = y > hem ? 1.12 : level < Level.shoulder ? 0.5 : 0.7;
    for (let x = 0, index = y * regions.width; x < regions.width; x++, index++) {
      const aside = x < centre.x - share * reach.left || x > centre.x + share * reach.right;
      if (aside && regions.data[index] === Region.top) off.data[index] = 255;
    }
  }
  return off;
}

/** Whether a pixel is skin that new clothes cover, and that must not peep out beside them. */
function coveredSkin({ skin, sleeved, hemmed }: Stage): (index: number) => boolean {
  const coveredTo = new Float32Array(Object.keys(Owner).length).fill(-1);
  coveredTo[Owner.leftArm] = sleeved.left - SLANT;
  coveredTo[Owner.rightArm] = sleeved.right - SLANT;
  coveredTo[Owner.legs] = hemmed - SLANT;
  return (index) => {
    const level = skin.levels.data[index];
    return level > 0.01 && level < coveredTo[skin.owners.data[index]];
  };
}

/** Gives the border pixels of what stays the colour from just inside it, and loose hair the colour of thick hair. */
function cleanEdges(canvas: Canvas, { body, photo, figure }: Stage, distance: Patch): void {
  const { box } = distance;
  const { regions, hair } = body;
  const away = (x: number, y: number): number => distance.field.data[(y - box.y) * box.width + x - box.x];
  const inside = spread(box, 2, (x, y) => {
    const index = y * photo.width + x;
    return away(x, y) > RIM + 1 && regions.data[index] !== Region.background ? colourAt(photo, index) : undefined;
  });
  const rim = mapPatch(distance, (value, _, x, y) => {
    const index = y * photo.width + x;
    return value > RIM + 1 || regions.data[index] === Region.background ? 0 : smoothstep(RIM + 1, RIM - 0.5, value);
  });
  if (inside) paint(canvas, { matte: rim, colours: inside, grain: 0 });

  const reach = 0.012 * figure.stature;
  const thickHair = spread(box, 4, (x, y) => {
    const index = y * photo.width + x;
    return hair.data[index] > 245 && away(x, y) > 0.4 * reach ? colourAt(photo, index) : undefined;
  });
  const loose = mapPatch(distance, (value, _, x, y) => {
    const cover = hair.data[y * photo.width + x];
    return (
      cover &&
      smoothstep(reach, 0.7 * reach, value) * Math.max(smoothstep(255, 225, cover), smoothstep(0.4 * reach, 0, value))
    );
  });
  if (thickHair) paint(canvas, { matte: loose, colours: thickHair, grain: 2 });
}

/** Paints out what the new clothes replace, leaving the scene behind it. */
export function undress(canvas: Canvas, stage: Stage): Undressed {
  const { body, figure, light } = stage;
  const { regions, hair } = body;
  const off = whatComesOff(stage);
  const isCovered = coveredSkin(stage);
  const gone = newMask(off);
  for (let index = 0; index < gone.data.length; index++) {
    gone.data[index] = off.data[index] || (regions.data[index] === Region.skin && isCovered(index) ? 255 : 0);
  }
  const box = clipBox(growBox(boundsOf(gone) ?? wholeOf(gone), 0.03 * figure.stature), gone);
  const distance = { box, cell: 1, field: distanceTo(crop(off, box)) };
  cleanEdges(canvas, stage, distance);
  const real = { ...canvas.picture, data: canvas.picture.data.slice() };

  const toGone = distanceTo(crop(gone, box)).data;
  // Sharpening and compression leave a ghost of the outline a few pixels out.
  const halo = 2.5 + 0.003 * figure.stature;
  const erased = patchOf(box, (x, y, at) => {
    const index = y * regions.width + x;
    if (regions.data[index] === Region.background)
      return toGone[at] > 2 * halo ? 0 : smoothstep(2 * halo, halo, toGone[at]);
    return Number(
      toGone[at] === 0 ||
        (hair.data[index] > 0 && regions.data[index] === Region.hair && toGone[at] < 0.008 * figure.stature),
    );
  });
  paint(canvas, {
    matte: soften(erased, 0.8),
    colours: crop(body.scene, box),
    grain: 0.5 * light.grain,
    surface: Surface.far,
  });
  return { box, off, distance, real };
}
