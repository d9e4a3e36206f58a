import sharp, { type Sharp } from 'sharp';
import { clamp, mix } from '../geometry/scalar';
import { type Box, type Field, type Mask, newField, type Picture, type Size, rasterOf, PixelBox } from './raster';

export const toSharp = ({ width, height, data }: Picture): Sharp =>
  sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false });

export async function fromSharp(image: Sharp): Promise<Picture> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return rasterOf(info, new Uint8Array(data.buffer, data.byteOffset, data.length));
}

export const wholeOf = ({ width, height }: Size): Box => new PixelBox(0, 0, width, height);

export const scaleSize = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.round(width * factor)),
  height: Math.max(1, Math.round(height * factor)),
});

/** Never enlarges. */
export const fitWithin = (size: Size, longSide: number): Size =>
  scaleSize(size, Math.min(1, longSide / Math.max(size.width, size.height)));

export const growBox = ({ x, y, width, height }: Box, sideways: number, upAndDown = sideways): Box => ({
  x: x - sideways,
  y: y - upAndDown,
  width: width + 2 * sideways,
  height: height + 2 * upAndDown,
});

/** The whole pixels of a box that lie in a picture: at least one. */
export function clipBox(box: Box, { width, height }: Size): Box {
  const x = clamp(Math.floor(box.x), 0, width - 1);
  const y = clamp(Math.floor(box.y), 0, height - 1);
  return new PixelBox(
    x,
    y,
    clamp(Math.ceil(box.x + box.width), x + 1, width) - x,
    clamp(Math.ceil(box.y + box.height), y + 1, height) - y,
  );
}

/** The box is in whole pixels and inside the raster. */
export function crop(raster: Picture | Mask, { x, y, width, height }: Box): Picture & Mask {
  const depth = raster.data.length / (raster.width * raster.height);
  const data = new Uint8Array(width * height * depth);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * raster.width + x) * depth;
    data.set(raster.data.subarray(start, start + width * depth), row * width * depth);
  }
  return rasterOf({ width, height }, data);
}

/** Undoes `crop`. */
export function paste(raster: Picture | Mask, part: Picture | Mask, { x, y }: Box): void {
  const depth = raster.data.length / (raster.width * raster.height);
  for (let row = 0; row < part.height; row++) {
    const start = row * part.width * depth;
    raster.data.set(part.data.subarray(start, start + part.width * depth), ((y + row) * raster.width + x) * depth);
  }
}

function stretched(image: Sharp, { width, height }: Size, box: Box): Promise<Picture> {
  const part = image.extract({ left: box.x, top: box.y, width: box.width, height: box.height });
  return fromSharp(part.resize(width, height, { fit: 'fill' }));
}

/** Stretches an opaque picture, or a box of it, to a size. Leaving out its alpha halves the time. */
export const resizeOpaque = (picture: Picture, size: Size, box = wholeOf(picture)): Promise<Picture> =>
  stretched(toSharp(picture).flatten(), size, box);

/** For a picture with clear parts. Colour under them is lost. */
export const resize = (picture: Picture, size: Size, box = wholeOf(picture)): Promise<Picture> =>
  stretched(toSharp(picture), size, box);

/** Bilinear, so for enlarging or for smooth fields. A mask's values stay from 0 to 255. The box may be any. */
export function resizeField(field: Field | Mask, size: Size, box = wholeOf(field)): Field {
  const { width, height, data } = field;
  const result = newField(size);
  const [stepX, stepY] = [box.width / size.width, box.height / size.height];
  const [firstX, firstY] = [box.x + stepX / 2 - 0.5, box.y + stepY / 2 - 0.5];
  const line = new Float32Array(width + 1);
  const [columns, shares] = [new Int32Array(result.width), new Float64Array(result.width)];
  for (let x = 0; x < result.width; x++) {
    const place = clamp(firstX + x * stepX, 0, width - 1);
    columns[x] = place;
    shares[x] = place - columns[x];
  }
  for (let y = 0, i = 0; y < result.height; y++) {
    const row = clamp(firstY + y * stepY, 0, height - 1);
    const upper = (row | 0) * width;
    const lower = (Math.ceil(row) | 0) * width;
    for (let x = 0; x < width; x++) line[x] = mix(data[upper + x], data[lower + x], row - (row | 0));
    for (let x = 0; x < columns.length; x++) result.data[i++] = mix(line[columns[x]], line[columns[x] + 1], shares[x]);
  }
  return result;
}

/** Lays a picture with clear parts on a grey ground: white unless told. */
export const flatten = (picture: Picture, grey = 255): Promise<Picture> =>
  fromSharp(toSharp(picture).flatten({ background: { r: grey, g: grey, b: grey } }));
