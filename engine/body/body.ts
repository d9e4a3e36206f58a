import type { Pair, Point } from '../geometry/point';
import type { Box, Mask } from '../picture/raster';

export interface Joint extends Point {
  /** Depth in pixels from the hips; nearer the camera is negative. */
  z: number;
  /** From 0 (guessed: hidden or outside the picture) to 1 (seen). */
  visibility: number;
}

// prettier-ignore
export type PairedJoint =
  | 'eye' | 'ear' | 'mouth' | 'shoulder' | 'elbow' | 'wrist' | 'thumb' | 'index' | 'pinky'
  | 'hip' | 'knee' | 'ankle' | 'heel' | 'toe';

export type Pose = Record<PairedJoint, Pair<Joint>> & { nose: Joint };

export const Region = {
  background: 0,
  hair: 1,
  /** Face, neck, arms, hands and legs. */
  skin: 2,
  top: 3,
  outerwear: 4,
  dress: 5,
  /** Shorts and leggings too. */
  trousers: 6,
  skirt: 7,
  /** Socks and tights. */
  hosiery: 8,
  shoes: 9,
  hat: 10,
  glasses: 11,
  /** With its strap, and other things held in the hand. */
  bag: 12,
  belt: 13,
  /** Ties too. */
  scarf: 14,
} as const;
export type Region = (typeof Region)[keyof typeof Region];

/** What the engine knows of a body photo. All rasters have one size, and all points are in their pixels. */
export interface Body {
  /** The part of the photo that the rasters cover, in the photo's pixels: the person, and room for a wide dress. */
  frame: Box;
  pose: Pose;
  /** From brow to chin. */
  face: Box;
  /** A Region for each pixel, with borders on the picture's real edges. */
  regions: Mask;
  /** Matte of the person and all they wear or carry. */
  person: Mask;
  /** Matte of the hair, with its loose strands. */
  hair: Mask;
}
