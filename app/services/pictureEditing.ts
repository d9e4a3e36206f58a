import { MAX_STORED_SIDE, type Area } from '@tryon/contract';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { PickedPicture } from '../types/pictures';
import { toPixels } from '../utils/crop';
import { WHOLE_PICTURE } from '../utils/shapes';

const SEARCH_SIDE = 1024;

/** The picker's size may be that of the turned bitmap; only a rendered picture knows its upright size. */
const renderUpright = (uri: string): Promise<ImageRef> => ImageManipulator.manipulate(uri).renderAsync();

async function save(upright: ImageRef, area: Area, maxSide: number, format: SaveFormat): Promise<PickedPicture> {
  const crop = toPixels(area, upright);
  const context = ImageManipulator.manipulate(upright).crop(crop);
  if (Math.max(crop.width, crop.height) > maxSide) {
    context.resize(crop.width > crop.height ? { width: maxSide } : { height: maxSide });
  }
  const edited = await context.renderAsync();
  return edited.saveAsync({ format, compress: 0.92 });
}

/** JPEG would turn a cut-out's transparent ground black. */
const formatFor = (uri: string): SaveFormat => (/\.(jpe?g|hei[cf])$/i.test(uri) ? SaveFormat.JPEG : SaveFormat.PNG);

export async function cropPicture({ uri }: PickedPicture, area: Area): Promise<PickedPicture> {
  return save(await renderUpright(uri), area, SEARCH_SIDE, formatFor(uri));
}

/**
 * A phone's camera picture goes as an upright JPEG without its location: the picker labels HEIC as JPEG at times, and
 * the phone decodes its own HDR best. Other pictures, and those that fail to convert, go as they are.
 */
export async function convertForUpload({ uri }: PickedPicture): Promise<string> {
  if (Platform.OS === 'web' || formatFor(uri) !== SaveFormat.JPEG) return uri;
  try {
    return (await save(await renderUpright(uri), WHOLE_PICTURE, MAX_STORED_SIDE, SaveFormat.JPEG)).uri;
  } catch {
    return uri;
  }
}
