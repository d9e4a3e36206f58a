import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { PickedPicture, PickPurpose, PictureSource } from '../types/pictures';
import { AppError } from '../utils/errors';
import { mayOpenPicker, openPicker, orphanedPicture } from './systemPicker';
import { toastError } from './toast';

const PURPOSE_KEY = 'pickPurpose';

/** A picked picture waits here for the page that wants it, which may not be the page that opened the picker. */
export const useWaitingPick = create<{ pick: { purpose: PickPurpose; picture: PickedPicture } | null }>(() => ({
  pick: null,
}));

export async function pickPicture(source: PictureSource, purpose: PickPurpose): Promise<'picked' | 'denied' | 'none'> {
  try {
    if (!(await mayOpenPicker(source))) return 'denied';
    await AsyncStorage.setItem(PURPOSE_KEY, purpose);
    const picture = await openPicker(source).finally(() => AsyncStorage.removeItem(PURPOSE_KEY));
    if (!picture) return 'none';
    useWaitingPick.setState({ pick: { purpose, picture } });
    return 'picked';
  } catch (cause) {
    toastError(new AppError('picker_failed', { cause }));
    return 'none';
  }
}

/** Picks up where Android killed the app behind the camera, and tells what the picture was for. */
export async function recoverPick(): Promise<PickPurpose | undefined> {
  const purpose = (await AsyncStorage.getItem(PURPOSE_KEY)) as PickPurpose | null;
  if (!purpose) return undefined;
  await AsyncStorage.removeItem(PURPOSE_KEY);
  const picture = await orphanedPicture();
  if (picture) useWaitingPick.setState({ pick: { purpose, picture } });
  return picture && purpose;
}
