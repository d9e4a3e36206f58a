import { shareAsync } from 'expo-sharing';
import { shelf } from '../pictureCache/shelf';
import type { Collage } from './collage';
import { paint } from './paint';

/** Paints the collage and opens the share sheet. `downloaded` is for a browser that has none. */
export async function sharePicture(collage: Collage, fileName: string): Promise<'shared' | 'downloaded'> {
  // The other app may read the file long after the sheet closes. On the shelf it stays, until signing out.
  const uri = await shelf.put(fileName, await paint(collage), 'image/jpeg');
  await shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  return 'shared';
}
