import { outfitConflict, Refusal, resultSize, type Area, type Quality } from '@tryon/contract';
import { placeAccessory } from './accessories/place';
import { checkFace, checkFit } from './check/check';
import { fitOutfit, type Outfit } from './fit/outfit';
import type { Accessory, Clothing, Garment } from './garment/garment';
import { decodePicture } from './picture/decode';
import { type Box, type Picture, copyOf } from './picture/raster';
import { clipBox, fitWithin, paste, wholeOf } from './picture/resize';
import { changedBox, enlargeChanges } from './render/changes';
import { render } from './render/render';
import { viewOf } from './render/view';
import type { Sitter } from './sitter';

export interface Dressed {
  picture: Picture;
  changedArea: Area;
}

/** Fast draws the person at most this large, and enlarges what it drew. */
const FAST_SIDE = 1280;
/** How many times finer than the photo's own pixels the garment may be; more would look pasted on. */
const FINEST: Record<Quality, number> = { fast: 1.3, hd: 2.2 };

const isClothing = (garment: Garment): garment is Clothing => 'parts' in garment;

function wearable(garment: Garment): Clothing | Accessory {
  if (garment.kind !== 'underwear' && garment.kind !== 'other') return garment as Clothing | Accessory;
  const cause =
    garment.kind === 'underwear' ? 'Underwear cannot be tried on.' : 'This kind of item cannot be tried on.';
  throw new Refusal('garment_not_supported', cause);
}

const scaleBox = ({ x, y, width, height }: Box, factor: number): Box => ({
  x: x * factor,
  y: y * factor,
  width: width * factor,
  height: height * factor,
});

/** Puts garments on the person in a photo. Pixels that the clothes do not touch stay exactly as they were. */
export async function dress(
  stored: Uint8Array,
  sitter: Sitter,
  garments: Garment[],
  quality: Quality,
): Promise<Dressed> {
  const { body, figure } = sitter;
  if (outfitConflict(garments))
    throw new Refusal('outfit_conflict', 'Two of the garments go on the same part of the body.');
  const items = garments.map(wearable);
  const fitClothes = async (): Promise<Outfit> => fitOutfit(body, figure, items.filter(isClothing));
  // Another core decodes the photo meanwhile.
  const [photo, outfit] = await Promise.all([decodePicture(stored), fitClothes()]);
  const placements = await Promise.all(
    items.flatMap((item) => (isClothing(item) ? [] : placeAccessory(body, figure, item))),
  );
  const size = resultSize(photo, quality);
  const picture = await viewOf(photo, wholeOf(photo), size);
  const frameBox = clipBox(scaleBox(body.frame, size.width / photo.width), size);
  const before = await viewOf(picture, frameBox, quality === 'fast' ? fitWithin(frameBox, FAST_SIDE) : frameBox);

  // Enlarging and shrinking again would soften it, and shrinking a large photo a second time is slow.
  const small = await (size.width > photo.width
    ? viewOf(photo, body.frame, body.regions)
    : viewOf(before, wholeOf(before), body.regions));
  const frame = copyOf(before);
  const sharpness = Math.min(1.15 * frame.width, FINEST[quality] * body.frame.width) / small.width;
  checkFit(await render({ ...sitter, photo: copyOf(small), frame, sharpness }, outfit, placements));
  // Hats and glasses are meant to cover part of the face.
  if (placements.every(({ layer }) => layer !== 'overAll')) checkFace(body, before, frame);
  const changed = scaleBox(changedBox(before, frame), frameBox.width / frame.width);

  if (frame.width === frameBox.width) {
    paste(picture, frame, frameBox);
  } else {
    const large = await viewOf(picture, frameBox, frameBox);
    enlargeChanges(before, frame, large);
    if (large !== picture) paste(picture, large, frameBox);
  }
  return {
    picture,
    changedArea: {
      x: (frameBox.x + changed.x) / size.width,
      y: (frameBox.y + changed.y) / size.height,
      width: changed.width / size.width,
      height: changed.height / size.height,
    },
  };
}
