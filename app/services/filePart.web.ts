export async function filePart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
