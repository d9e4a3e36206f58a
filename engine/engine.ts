import type { Area, Attributes, Category, Quality, RejectReason } from '@tryon/contract';

/** A picture as it is stored: upright, in sRGB, without metadata. */
export interface EncodedPicture {
  bytes: Uint8Array;
  type: 'image/jpeg' | 'image/png' | 'image/webp';
  width: number;
  height: number;
}

export interface WithThumbnail {
  picture: EncodedPicture;
  /** JPEG. */
  thumbnail: Uint8Array;
}

/**
 * A stored picture with what the engine learnt from it. The analysis is opaque, and only a cache:
 * one that another version wrote is worked out again from the picture.
 */
export interface Analysed {
  picture: Uint8Array;
  analysis: Uint8Array;
}

export type PhotoVerdict =
  | ({ status: 'ready'; analysis: Uint8Array } & WithThumbnail)
  | { status: 'rejected'; reason: RejectReason; width: number; height: number };

export interface GarmentReading extends WithThumbnail {
  category: Category;
  /** Other garments in the picture. Reading it again with one of these categories takes that one. */
  alternatives: Category[];
  analysis: Uint8Array;
}

export interface DressRequest {
  photo: Analysed;
  garments: (Analysed & { category: Category })[];
  quality: Quality;
}

export interface DressResult extends WithThumbnail {
  changedArea: Area;
  /** To store in place of the photo's, if that was unfinished or of another version. */
  photoAnalysis?: Uint8Array;
}

export interface Description {
  /** Unit length, so a dot product gives the likeness of two garments. */
  embedding: Float32Array;
  attributes: Attributes;
  thumbnail: Uint8Array;
}

/** Bytes in, bytes out, so that a call can cross a process boundary. Bad input throws a Refusal. */
export interface Engine {
  checkPhoto(upload: Uint8Array): Promise<PhotoVerdict>;
  /** Finishes the analysis that the check began, so that a try-on need not. */
  studyPhoto(photo: Analysed): Promise<Uint8Array>;
  readGarment(upload: Uint8Array, category?: Category): Promise<GarmentReading>;
  dress(request: DressRequest): Promise<DressResult>;
  describe(upload: Uint8Array): Promise<Description>;
}
