import type { Box, Picture, Size } from '../picture/raster';
import { crop, fromSharp, resizeOpaque, toSharp, wholeOf } from '../picture/resize';

const PADDING = 2;

/** sharp's resize shifts an enlargement by half a pixel, which would show in the comparison; its affine does not. */
async function enlarge(picture: Picture, size: Size): Promise<Picture> {
  const padding = { top: PADDING, bottom: PADDING, left: PADDING, right: PADDING };
  const padded = await fromSharp(toSharp(picture).extend({ ...padding, extendWith: 'copy' }));
  const centres = { idx: 0.5 - PADDING, idy: 0.5 - PADDING, odx: -0.5, ody: -0.5 };
  const enlarged = toSharp(padded).affine([size.width / picture.width, 0, 0, size.height / picture.height], centres);
  return crop(await fromSharp(enlarged), wholeOf(size));
}

/** Part of a picture at a size. For all of it at its own size, that is the picture itself. */
export async function viewOf(picture: Picture, box: Box, size: Size): Promise<Picture> {
  if (size.width < box.width) return resizeOpaque(picture, size, box);
  const part = box.width === picture.width && box.height === picture.height ? picture : crop(picture, box);
  return size.width === box.width && size.height === box.height ? part : enlarge(part, size);
}
