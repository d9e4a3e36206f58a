import { createRequire } from 'node:module';
import type { MainModule } from 'libheif-js/libheif-wasm/libheif';
import { newPicture, type Picture, type Size } from './raster';

type Libheif = MainModule & { HEAPU8: Uint8Array };

// heif_colorspace_RGB, heif_chroma_interleaved_RGBA and heif_channel_interleaved.
const [RGB, RGBA, INTERLEAVED] = [1, 11, 10];
/** HEVC allows no larger frame. */
const MAX_TILE_PIXELS = 36_000_000;
const MAX_WHOLE_PIXELS = 4096 * 4096;
/** Halving is so much cheaper than holding the picture whole that it may undershoot a little. */
const LEAST_SHARE_OF_SIDE = 0.95;

/**
 * Decodes a HEIC upright. A large one goes a tile at a time, and each tile is halved for as long as the
 * picture stays about `longSide` long. Decoded whole, a phone's 200 megapixels take 2.4 GB.
 */
export function decodeTiles(file: Uint8Array, longSide: number): Picture {
  const { width, height, tiling, decode } = openHeic(file);
  const [columns, rows, tileWidth, tileHeight, , , startsAbove, startsLeft] = tiling;
  if (tileWidth * tileHeight > MAX_TILE_PIXELS) throw new Error('A tile is larger than HEVC allows');

  let step = 1;
  const canShrinkBy = (factor: number): boolean =>
    Math.max(width, height) / factor >= LEAST_SHARE_OF_SIDE * longSide &&
    Math.min(width, height) >= factor &&
    [tileWidth, tileHeight].every((side) => side % factor === 0);
  while (canShrinkBy(2 * step)) step *= 2;
  const picture = newPicture({ width: Math.floor(width / step), height: Math.floor(height / step) });

  if (columns * rows === 1 || (step === 1 && width * height <= MAX_WHOLE_PIXELS)) {
    decode('whole', (whole) => pasteShrunk(picture, whole, 0, 0, step));
    return picture;
  }
  // A turned grid overhangs at the top or left. libheif says which, but gives the part of the tile that shows.
  const left = startsLeft ? width - columns * tileWidth : 0;
  const top = startsAbove ? height - rows * tileHeight : 0;
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const [x, y] = [left + column * tileWidth, top + row * tileHeight].map((start) => Math.floor(start / step));
      decode({ column, row }, (tile) => pasteShrunk(picture, tile, x, y, step));
    }
  }
  return picture;
}

interface Tile extends Size {
  data: Uint8Array;
  stride: number;
}

interface Heic extends Size {
  /** The numbers of a heif_image_tiling, after its version. */
  tiling: number[];
  decode(part: 'whole' | { column: number; row: number }, use: (tile: Tile) => void): void;
}

/** Each file gets its own instance of libheif, whose memory, unlike a shared one's, is freed with it. */
function openHeic(file: Uint8Array): Heic {
  const heif: Libheif = createRequire(import.meta.url)('libheif-js/libheif-wasm/libheif-bundle.js')();
  const [error, out, bytes] = [12, 128, file.length].map((size) => heif._malloc(size));
  const words = (address: number, count: number): number[] => [...new Uint32Array(heif.HEAPU8.buffer, address, count)];
  /** What the last call wrote to `out`. */
  const answer = (count = 1): number[] => {
    const [code, subcode] = words(error, 2);
    if (code !== 0) throw new Error(`libheif error ${code}.${subcode}`);
    return words(out, count);
  };

  heif.HEAPU8.set(file, bytes);
  const context = heif._heif_context_alloc();
  heif._heif_context_read_from_memory_without_copy(error, context, bytes, file.length, 0);
  answer();
  heif._heif_context_get_primary_image_handle(error, context, out);
  const [handle] = answer();
  heif._heif_image_handle_get_image_tiling(error, handle, 1, out);
  return {
    tiling: answer(9).slice(1),
    width: heif._heif_image_handle_get_width(handle),
    height: heif._heif_image_handle_get_height(handle),
    decode(part, use) {
      if (part === 'whole') heif._heif_decode_image(error, handle, out, RGB, RGBA, 0);
      else heif._heif_image_handle_decode_image_tile(error, handle, out, RGB, RGBA, 0, part.column, part.row);
      const [image] = answer();
      const plane = heif._heif_image_get_plane_readonly(image, INTERLEAVED, out);
      const width = heif._heif_image_get_width(image, INTERLEAVED);
      const height = heif._heif_image_get_height(image, INTERLEAVED);
      use({ width, height, data: heif.HEAPU8.subarray(plane), stride: words(out, 1)[0] });
      heif._heif_image_release(image);
    },
  };
}

/** Each square of `step` pixels becomes its mean. What falls outside the picture is left out. */
function pasteShrunk(picture: Picture, tile: Tile, left: number, top: number, step: number): void {
  const { data, stride } = tile;
  const [fromX, toX] = [Math.max(0, -left), Math.min(Math.floor(tile.width / step), picture.width - left)];
  const [fromY, toY] = [Math.max(0, -top), Math.min(Math.floor(tile.height / step), picture.height - top)];
  for (let y = fromY; y < toY; y++) {
    let at = 4 * ((top + y) * picture.width + left + fromX);
    if (step === 1) {
      picture.data.set(data.subarray(y * stride + 4 * fromX, y * stride + 4 * toX), at);
      continue;
    }
    for (let x = fromX; x < toX; x++) {
      for (let channel = 0; channel < 4; channel++) {
        let sum = 0;
        for (let dy = 0, from = step * (y * stride + 4 * x) + channel; dy < step; dy++, from += stride) {
          for (let dx = 0; dx < step; dx++) sum += data[from + 4 * dx];
        }
        picture.data[at++] = sum / (step * step) + 0.5;
      }
    }
  }
}
