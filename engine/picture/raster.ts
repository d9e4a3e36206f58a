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

export const newPicture = ({ width, height }: Size): Picture => ({
  width,
  height,
  data: new Uint8Array(width * height * 4),
});

export const newMask = ({ width, height }: Size): Mask => ({ width, height, data: new Uint8Array(width * height) });

export const newField = ({ width, height }: Size): Field => ({ width, height, data: new Float32Array(width * height) });
