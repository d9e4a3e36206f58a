export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** Interleaved RGBA, 8 bits, sRGB, not premultiplied. */
export interface Picture extends Size {
  data: Uint8Array;
}

/** One byte a pixel: a matte from 0 to 255, or labels. */
export interface Mask extends Size {
  data: Uint8Array;
}

/** One float a pixel. */
export interface Field extends Size {
  data: Float32Array;
}

/**
 * Node gives like object literals one layout, so a single fractional width anywhere would turn every index
 * calculation into floating point. A class has a layout of its own.
 */
class Raster<Data> implements Size {
  declare width: number;
  declare height: number;
  declare data: Data;

  constructor({ width, height }: Size, data: Data) {
    this.width = width | 0;
    this.height = height | 0;
    this.data = data;
  }
}

/** A box in whole pixels, and a class for the same reason. */
export class PixelBox implements Box {
  declare x: number;
  declare y: number;
  declare width: number;
  declare height: number;

  constructor(x: number, y: number, width: number, height: number) {
    this.x = x | 0;
    this.y = y | 0;
    this.width = width | 0;
    this.height = height | 0;
  }
}

export const rasterOf = <Data>(size: Size, data: Data): Size & { data: Data } => new Raster(size, data);

export const newPicture = (size: Size): Picture => rasterOf(size, new Uint8Array(size.width * size.height * 4));
export const newMask = (size: Size): Mask => rasterOf(size, new Uint8Array(size.width * size.height));
export const newField = (size: Size): Field => rasterOf(size, new Float32Array(size.width * size.height));

export const copyOf = (raster: Picture | Mask): Picture & Mask => rasterOf(raster, new Uint8Array(raster.data));
