import { Region } from '../body/body';
import { type Chances, CLOTHES, likeliestRegions } from '../body/chances';
import { binOf, coloursOf } from '../body/colours';
import { clamp } from '../geometry/scalar';
import { components } from '../picture/components';
import { toMask } from '../picture/convert';
import { dilate, erode } from '../picture/distance';
import { type Field, rasterOf } from '../picture/raster';
import { weighed } from './cutout';
import type { Clothing } from './garment';
import { clothOf } from './glance';
import type { Look } from './look';
import { chanceOf } from './outfit';
import { areaOf } from './sketch';

/** The regions that the parser hardly ever takes each kind for. */
const RIVALS: Record<Clothing['kind'], number[]> = {
  top: [Region.trousers, Region.skirt],
  outerwear: [Region.trousers],
  dress: [],
  jumpsuit: [],
  trousers: [Region.top, Region.outerwear],
  skirt: [Region.top, Region.outerwear],
};
const BODY = [Region.skin, Region.hair, Region.shoes, Region.bag];

/** Half the widest zip, in the head's cells. */
const ZIP = 4;

/** Whether the parser sees a jacket or a cardigan with another top in its opening. */
function isLayered(chances: Chances): boolean {
  const regions = likeliestRegions(chances);
  const [top, outer] = [areaOf(regions, Region.top), areaOf(regions, Region.outerwear)];
  return outer > 3 * top && top > 0.005 * outer;
}

/** How many times each cell's colour raises the odds of skin, going by the skin and the clothes that are plain to see. */
function skinEvidence({ view }: Look, chances: Chances): (cell: number) => number {
  const zoom = view.width / chances.width;
  const pixelOf = (cell: number): number =>
    zoom * (Math.floor(cell / chances.width) * view.width + (cell % chances.width));
  const [skin, clothes] = [[Region.skin], CLOTHES].map((regions) => {
    const { data } = chanceOf(chances, regions);
    return coloursOf(view, [...data.keys()].filter((cell) => data[cell] > 0.9).map(pixelOf));
  });
  return (cell) => {
    const bin = binOf(view, pixelOf(cell));
    return clamp(skin[bin] / (clothes[bin] + 0.005), 1, 20);
  };
}

/** A printed face or photograph can pass for the wearer or the scene, but the garment encloses it, and it is too central for a hand. */
function withoutPrints(foreign: Field, cloth: Field): Field {
  const likely = rasterOf(
    foreign,
    Uint8Array.from(foreign.data, (chance) => Number(chance > 0.3)),
  );
  for (const { value, pixels, box } of components(likely)) {
    const central = Math.abs((box.x + box.width / 2) / cloth.width - 0.5) < 0.1;
    if (value && central && pixels.every((cell) => cloth.data[cell] > 0.3))
      for (const cell of pixels) foreign.data[cell] *= 0.5;
  }
  return foreign;
}

/** A zip or a placket in another colour looks like the garment underneath, but is narrow from end to end. */
function withZip(cloth: Field, bare: Field): Field {
  const { width, data } = cloth;
  const shown = toMask(cloth);
  const closed = erode(dilate(shown, ZIP), ZIP).data;
  // The tip of a V neck is narrow too, but the wide opening is near.
  const open = dilate(
    rasterOf(
      shown,
      closed.map((value) => 255 - value),
    ),
    2 * ZIP,
  ).data;
  for (let cell = 0; cell < data.length; cell++) {
    const central = Math.abs((cell % width) / width - 0.5) < 0.1;
    const belowOpening = open[cell] && !closed[cell - 2 * ZIP * width];
    if (closed[cell] && central && !belowOpening)
      data[cell] = Math.max(data[cell], Math.min(1 - bare.data[cell], 0.95));
  }
  return cloth;
}

/** Our head knows which garment the picture is about. The parser knows better what is the wearer, or another garment. */
export function mainCloth(look: Look, chances: Chances, kind: Clothing['kind']): Field {
  const cloth = clothOf(look);
  const bare = chanceOf(chances, [Region.background, ...BODY]);
  const rivals =
    (kind === 'outerwear' || kind === 'top') && isLayered(chances) ? [...RIVALS[kind], Region.top] : RIVALS[kind];
  const likeSkin = skinEvidence(look, chances);
  const parsed = chanceOf(chances, [Region.background, ...BODY, ...rivals]);
  const foreign = withoutPrints(
    rasterOf(
      parsed,
      parsed.data.map((chance, cell) => weighed(Math.min(chance, 1), likeSkin(cell))),
    ),
    cloth,
  ).data;
  // However sure the head is, a sure parser outweighs it.
  const joint = cloth.data.map((chance, cell) => weighed(Math.min(chance, 0.87), 3 * (1.01 - foreign[cell]) ** 2));
  return withZip(rasterOf(cloth, joint), bare);
}
