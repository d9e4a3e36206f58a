import { fillPicture } from '../picture/fill';
import { pixelsOf } from '../picture/pixel';
import { type Field, newMask, newPicture, type Picture, copyOf } from '../picture/raster';

/** Far from the cloth, its colour is spread in blocks of this many pixels. */
const BLOCK = 4;

/** Sorts pixels into solid cloth, and the rim within `depth` of the outline on either side. */
function survey({ width, height, data }: Field, depth: number): { solid: Uint8Array; rim: number[] } {
  const solid = new Uint8Array(data.length);
  const rim: number[] = [];
  for (let y = 0, i = 0; y < height; y++) {
    const [up, down] = [Math.min(depth, y) * width, Math.min(depth, height - 1 - y) * width];
    for (let x = 0; x < width; x++, i++) {
      const sideways = data[i - Math.min(depth, x)] + data[i + Math.min(depth, width - 1 - x)];
      const around = data[i] + sideways + data[i - up] + data[i + down];
      if (around > 4.8) solid[i] = 1;
      else if (around > 0) rim.push(i);
    }
  }
  return { solid, rim };
}

function fillGround(cutout: Picture, matte: Field, solid: Uint8Array): void {
  const { width, height } = cutout;
  const size = { width: Math.ceil(width / BLOCK), height: Math.ceil(height / BLOCK) };
  const [small, known] = [newPicture(size), newMask(size)];
  const [pixels, blocks] = [pixelsOf(cutout), pixelsOf(small)];
  for (let block = 0; block < blocks.length; block++) {
    const pixel = BLOCK * (Math.floor(block / size.width) * width + (block % size.width));
    blocks[block] = pixels[pixel];
    known.data[block] = 255 * solid[pixel];
  }
  const filled = pixelsOf(fillPicture(small, known));
  for (let y = 0, i = 0; y < height; y++) {
    const row = Math.floor(y / BLOCK) * size.width;
    for (let x = 0; x < width; x++, i++) if (matte.data[i] < 0.5) pixels[i] = filled[row + ((x / BLOCK) | 0)];
  }
}

/**
 * The picture with its matte as alpha. Cloth colour runs outward from a little inside the edge, so no ground is left
 * in it. A strap too thin to have an inside keeps its own colour.
 */
export function cutOut(picture: Picture, matte: Field): Picture {
  const { width, height } = picture;
  const cutout = copyOf(picture);
  const depth = Math.max(1, Math.round(Math.max(width, height) / 700));
  const { solid, rim } = survey(matte, depth);
  fillGround(cutout, matte, solid);
  const pixels = pixelsOf(cutout);
  const neighbours = [-1, 1, -width, width];
  for (let round = 0; round < 2 * depth + 3; round++) {
    const reached = rim.filter((pixel) => {
      const step = solid[pixel] ? undefined : neighbours.find((offset) => solid[pixel + offset]);
      if (step) pixels[pixel] = pixels[pixel + step];
      return step;
    });
    for (const pixel of reached) solid[pixel] = 1;
  }
  for (let i = 0; i < matte.data.length; i++) cutout.data[4 * i + 3] = matte.data[i] * 255 + 0.5;
  return cutout;
}
