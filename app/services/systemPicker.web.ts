import type { PickedPicture, PictureSource } from '../types/pictures';

export const mayOpenPicker = async (): Promise<boolean> => true;
export const orphanedPicture = async (): Promise<undefined> => undefined;

/** Expo's web picker refuses files whose type the browser does not know, which on Windows includes HEIC. */
export function openPicker(source: PictureSource): Promise<PickedPicture | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file && { uri: URL.createObjectURL(file) });
    };
    // Safari drops the choice of an input that is not in the page.
    document.body.appendChild(input).click();
  });
}
