import * as ImagePicker from 'expo-image-picker';
import type { PickedPicture, PictureSource } from '../types/pictures';

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

const pictureOf = ({ assets }: ImagePicker.ImagePickerResult): PickedPicture | undefined =>
  assets?.[0] && { uri: assets[0].uri };

export async function mayOpenPicker(source: PictureSource): Promise<boolean> {
  const asked =
    source === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync();
  return (await asked).granted;
}

/** Undefined when the shopper closes the picker. */
export async function openPicker(source: PictureSource): Promise<PickedPicture | undefined> {
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  return pictureOf(await launch(OPTIONS));
}

/** The picture that was being taken when Android killed the app. */
export async function orphanedPicture(): Promise<PickedPicture | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? pictureOf(result) : undefined;
}
