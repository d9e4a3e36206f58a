import { Garment, type GarmentChanges } from '@tryon/contract';
import { request } from './api';
import type { Wear } from './orders';
import { changeEverywhere, refresh } from './queryClient';
import { upload } from './upload';

export type NewGarment = Exclude<Wear, { garments: Garment[] }>;

export function createGarment(from: NewGarment, inWardrobe: boolean, signal?: AbortSignal): Promise<Garment> {
  if ('picture' in from) {
    const fields = { source: from.source, inWardrobe: String(inWardrobe) };
    return upload(Garment, '/garments', from.picture, { fields, signal });
  }
  return 'link' in from
    ? request(Garment, '/garments/from-link', { method: 'POST', body: { ...from.link, inWardrobe }, signal })
    : request(Garment, '/garments/from-hit', { method: 'POST', body: { hitId: from.hit.id }, signal });
}

export async function changeGarment(id: string, changes: GarmentChanges): Promise<Garment> {
  const garment = await request(Garment, `/garments/${id}`, { method: 'PATCH', body: changes });
  changeEverywhere(id, garment);
  if (changes.category || changes.inWardrobe !== undefined) refresh('wardrobe');
  return garment;
}
