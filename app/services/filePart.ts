import { File } from 'expo-file-system';

/** Expo's fetch refuses React Native's {uri, name, type} parts; a File brings its bytes, name and full MIME type. */
export async function filePart(uri: string): Promise<Blob> {
  return new File(uri);
}
