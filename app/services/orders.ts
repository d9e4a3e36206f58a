import type { Garment, ProductHit, Quality, ResolvedLink } from '@tryon/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { PickedPicture, UploadSource } from '../types/pictures';

/** What to wear: garments that the server has, or something that it must first turn into one. */
export type Wear =
  | { garments: Garment[] }
  | { picture: PickedPicture; source: UploadSource }
  | { link: ResolvedLink }
  | { hit: ProductHit };

export interface Order {
  /** Doubles as the Idempotency-Key, so that sending an order again never makes a second job. */
  id: string;
  wear: Wear;
  quality: Quality;
  bodyPhotoId?: string;
}

/** The Fast/HD switch on the Try-On tab. It overrides the account's default until the app closes. */
export const useChosenQuality = create<{ quality: Quality | null }>(() => ({ quality: null }));

/** Kept in memory and not in the route, so that reloading a page or going back to it never spends a credit. */
const waiting = new Map<string, Order>();

export function placeOrder(details: Omit<Order, 'id'>): string {
  const id = randomUUID();
  waiting.set(id, { ...details, id });
  return id;
}

export const findOrder = (id = ''): Order | undefined => waiting.get(id);

export function closeOrder(id: string): void {
  waiting.delete(id);
}
