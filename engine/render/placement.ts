import type { Region } from '../body/body';
import type { Pin } from '../geometry/spline';
import type { Picture } from '../picture/raster';

/** A picture laid on the body through a grid of pins (at least 2 x 2), from its own pixels to the body's. */
export interface Sticker {
  picture: Picture;
  rows: Pin[][];
}

/** Where an accessory goes. */
export interface Placement {
  /** Under the hems; over the clothes but under arms and hair; or over everything, the face too. */
  layer: 'underClothes' | 'overClothes' | 'overAll';
  /** What it takes the place of, which is painted out. */
  replaces: Region[];
  /** From back to front. */
  stickers: Sticker[];
}
