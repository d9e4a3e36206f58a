import { Skia, type SkImage } from '@shopify/react-native-skia';
import { bitmapOf } from '../utils/bitmapOf';

/**
 * The browser decodes off the main thread, where CanvasKit's own decoder would freeze the page. Skia gets the pixels
 * through a canvas, because it makes no mipmaps for a bitmap that it is handed directly.
 */
export async function decodeForSkia(uri: string): Promise<SkImage> {
  const bitmap = await bitmapOf(uri);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  return Skia.Image.MakeImageFromNativeBuffer(canvas);
}
