import { Skia, type SkImage } from '@shopify/react-native-skia';
import { bitmapOf } from '../utils/bitmapOf';

/** The browser decodes off the main thread, where CanvasKit's own decoder would freeze a drag. */
export async function decodeForSkia(uri: string): Promise<SkImage> {
  return Skia.Image.MakeImageFromNativeBuffer(await bitmapOf(uri));
}
