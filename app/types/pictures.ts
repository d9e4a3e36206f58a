import type { Garment } from '@tryon/contract';

/** A picture on this device, not yet sent. */
export interface PickedPicture {
  uri: string;
}

export type PictureSource = 'camera' | 'library';
export type UploadSource = Extract<Garment['source'], 'gallery' | 'screenshot'>;
export type PickPurpose = UploadSource | 'bodyPhoto' | 'finder' | 'wardrobe';
