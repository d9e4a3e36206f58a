import type { Category } from '@tryon/contract';
import type { Pose } from '../body/body';
import type { Pair, Point } from '../geometry/point';
import type { Mask, Picture } from '../picture/raster';

export const Part = {
  /** The front of the torso, skirt or legs, with the visible outside of a collar. */
  front: 0,
  leftSleeve: 1,
  rightSleeve: 2,
  /** What a wearer would hide: the inside of the back at the neck, hem or waist, and the lining of an open jacket. */
  inside: 3,
  /** A hood, where it stands above the shoulders. */
  hood: 4,
} as const;
export type Part = (typeof Part)[keyof typeof Part];

/** The open end of a sleeve or a leg. */
export interface Cuff {
  outer: Point;
  inner: Point;
}

export interface Sleeve {
  cuff: Cuff;
  /** The sleeve's middle line, from the middle of the armhole to the middle of the cuff. */
  spine: Point[];
  /** It may carry lettering, so it must not be mirrored. */
  lettered?: boolean;
  /** Its wearer's forearm is covered, though that part may have been read as front. */
  toWrist?: boolean;
}

/** Landmarks above the waist. All lie on the outline or on a seam. */
export interface Bodice {
  /** Where the neckline meets the shoulder line; on a strap, the inner side of its top. Null when strapless. */
  neck: Pair<Point> | null;
  /** The top of the armhole; on a strap, the outer side of its top; when strapless, the top corner. */
  shoulder: Pair<Point>;
  /** The bottom of the armhole. */
  armpit: Pair<Point>;
  sleeves: Pair<Sleeve | null>;
}

export const isSleeved = ({ sleeves }: Bodice): boolean => Boolean(sleeves.left ?? sleeves.right);

export interface Legs {
  crotch: Point;
  cuffs: Pair<Cuff>;
}

interface Cutout {
  category: Category;
  /** Upright and cropped, at the picture's full size. Cloth colour runs on under clear pixels, so edges carry no ground. */
  cutout: Picture;
}

/** Points are in the cutout's pixels. */
export interface Clothing extends Cutout {
  kind: 'top' | 'outerwear' | 'dress' | 'jumpsuit' | 'trousers' | 'skirt';
  /** A Part for each pixel of the cutout; beyond the outline, the nearest one. */
  parts: Mask;
  /** Null for trousers and skirts. */
  bodice: Bodice | null;
  /** The waistband's top corners. Null with a bodice. */
  waist: Pair<Point> | null;
  /** For trousers, shorts and jumpsuits. */
  legs: Legs | null;
  /** Cut from a wearer, a floor or a hanger, so that bumps in its outline are not its own. */
  rough: boolean;
  /** The pose of whoever wears it in the picture. What they hid of it is filled in. */
  wearer: Pose | null;
}

export interface Accessory extends Cutout {
  kind: 'shoes' | 'hat' | 'glasses' | 'bag' | 'belt' | 'tie' | 'scarf';
}

export interface Unwearable extends Cutout {
  kind: 'underwear' | 'other';
}

export type Garment = Clothing | Accessory | Unwearable;
