import type { Category } from '@tryon/contract';
import type { Analysed, GarmentReading } from '../engine';
import type { Models } from '../models/models';
import { decodePicture, decodeUpload } from '../picture/decode';
import { withThumbnail } from '../picture/encode';
import { packing } from '../picture/pack';
import { analyseGarment, findGarment, measureGarment } from './analyse';
import type { Garment } from './garment';

/** An HD result shows the garment smaller than this. */
const LONG_SIDE = 2048;

const garmentPacking = packing<Garment>('garment-6');

export async function readGarment(models: Models, upload: Uint8Array, category?: Category): Promise<GarmentReading> {
  const finding = await findGarment(models, await decodeUpload(upload, LONG_SIDE), category);
  const measure = async (): Promise<Uint8Array> => garmentPacking.pack(measureGarment(finding));
  // Another core encodes meanwhile.
  const [stored, analysis] = await Promise.all([withThumbnail(finding.picture), measure()]);
  return { ...stored, category: finding.category, alternatives: finding.alternatives, analysis };
}

/** The garment that was stored, or a fresh analysis if that is of another version or category. */
export async function garmentOf(models: Models, stored: Analysed & { category: Category }): Promise<Garment> {
  const garment = garmentPacking.unpack(stored.analysis);
  if (garment?.category === stored.category) return garment;
  return (await analyseGarment(models, await decodePicture(stored.picture, LONG_SIDE), stored.category)).garment;
}
