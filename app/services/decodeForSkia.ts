import { Skia, type SkImage } from '@shopify/react-native-skia';

export async function decodeForSkia(uri: string): Promise<SkImage> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) throw new Error('The picture could not be decoded.');
  return image;
}
