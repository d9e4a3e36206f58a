import type { SeenBody } from './body/analyse';
import { Region, type Body } from './body/body';
import { withTrimmedCuffs } from './fit/cuffs';
import { measureFigure, type Figure } from './fit/figure/figure';
import { withArmsFound } from './fit/figure/repose';
import { withSleeveEnds } from './fit/sleeveEnds';
import { asSeparates, withLevelWaist, withoutScraps } from './fit/worn';
import { encodePicture } from './picture/encode';
import { packing } from './picture/pack';
import { copyOf } from './picture/raster';
import { mapSkin, type SkinMap } from './render/bare/skinMap';
import { borrowFolds, type BorrowedFolds } from './render/cloth/borrowedFolds';
import { headMatte, locksOf, type Locks } from './render/head';
import { readLight, type Light } from './render/light';
import type { Patch } from './render/patch';
import { unmixClothes, withoutSpill, type Spill } from './render/spill';

/** All that a try-on needs to know of a body photo, whatever the garment. It is worked out once, at upload. */
export interface Sitter {
  body: Body;
  figure: Figure;
  /** The frame with the person painted out. */
  sceneJpeg: Uint8Array;
  light: Light;
  skin: SkinMap;
  spill: Spill;
  /** Matte of the head and hair. */
  head?: Patch;
  locks?: Locks;
  folds: Partial<Record<'upper' | 'lower', BorrowedFolds>>;
}

export const sitterPacking = packing<Sitter>('sitter 5');

export async function studySitter({ picture: frame, scene, ...parsed }: SeenBody): Promise<Sitter> {
  const { bytes: sceneJpeg } = await encodePicture(scene, 'image/jpeg');
  const seen = withArmsFound(parsed);
  const figure = measureFigure(seen);
  const skin = mapSkin(frame, seen, figure);
  const dressed = withSleeveEnds(frame, withLevelWaist(asSeparates(seen, figure), figure), figure);
  const { body, spill } = unmixClothes(frame, withTrimmedCuffs(dressed, figure, skin), skin, figure.stature);
  return {
    body: withoutScraps(body, figure),
    figure,
    sceneJpeg,
    light: readLight(frame, body),
    skin,
    spill,
    head: headMatte(body.hair, skin),
    locks: locksOf(withoutSpill(copyOf(frame), spill), body, figure.stature),
    folds: {
      upper: borrowFolds(frame, body, Region.top, figure.stature),
      lower: borrowFolds(frame, body, Region.trousers, figure.stature),
    },
  };
}
