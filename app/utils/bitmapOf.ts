/** Decodes a picture in a browser. */
export async function bitmapOf(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}
