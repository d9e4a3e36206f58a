import type { Body } from '../body/body';
import type { Fitted } from '../fit/fit';
import { layersOf, type Outfit } from '../fit/outfit';
import { bothSides, distance } from '../geometry/point';
import { decodePicture } from '../picture/decode';
import { newMask, type Picture } from '../picture/raster';
import { runsOf } from '../picture/runs';
import type { Sitter } from '../sitter';
import { paintBareBody } from './bare/bare';
import { Surface, type Canvas } from './canvas';
import { paintCreases } from './cloth/creases';
import { coverageOf, fabricOf, type Piece } from './cloth/fabric';
import { sew, type SewnGarment } from './cloth/sew';
import { emergesAt } from './depth';
import { Layers } from './layers';
import type { Patch } from './patch';
import type { Placement, Sticker } from './placement';
import { withoutSpill } from './spill';
import type { Stage } from './stage';
import { undress } from './undress';

export interface Sitting extends Sitter {
  /** The frame at the size of the body's rasters. It is changed. */
  photo: Picture;
  /** The frame at the size to draw at. It is drawn on. */
  frame: Picture;
  /** Garment pixels wanted to a pixel of the body's rasters. */
  sharpness: number;
}

export interface Rendered {
  stage: Stage;
  canvas: Canvas;
}

async function setStage(sitting: Sitting, fitted: Outfit, placements: Placement[]): Promise<Stage> {
  const make = async (garment?: Fitted): Promise<SewnGarment | undefined> =>
    garment && sew(sitting, garment, sitting.sharpness);
  const [scene, lower, upper, outer] = await Promise.all([
    decodePicture(sitting.sceneJpeg),
    ...[fitted.lower, fitted.upper, fitted.outer].map(make),
  ]);
  const garments = layersOf(fitted);
  const outfit = { lower, upper, outer, takesOff: fitted.takesOff };
  return {
    ...sitting,
    photo: withoutSpill(sitting.photo, sitting.spill),
    scene,
    runs: { regions: runsOf(sitting.body.regions), owners: runsOf(sitting.skin.owners) },
    outfit,
    emerges: bothSides((side) => emergesAt(sitting.figure, outfit, side)),
    replaced: [...fitted.takesOff, ...placements.flatMap(({ replaces }) => replaces)],
    sleeved: bothSides((side) => Math.max(-1, ...garments.map(({ cuffs }) => cuffs[side] ?? -1))),
    hemmed: Math.max(0, ...garments.filter(({ clothing }) => clothing.kind !== 'outerwear').map(({ hem }) => hem)),
  };
}

async function pieceOf({ picture, rows }: Sticker, { body, sharpness }: Sitting): Promise<Piece & { coverage: Patch }> {
  const [first, last] = [rows[0][0], rows[rows.length - 1][rows[0].length - 1]];
  const fabric = await fabricOf(picture, (sharpness * distance(first.to, last.to)) / distance(first.from, last.from));
  const piece = { fabric, rows: rows.map((row) => row.map((pin) => ({ ...pin, shade: 1 }))) };
  return { ...piece, coverage: coverageOf(piece, body.regions) };
}

function canvasOn(frame: Picture, { person }: Body): Canvas {
  const zoom = frame.width / person.width;
  const surface = newMask(frame);
  for (const { value, start, end } of runsOf(person)) {
    if (value <= 235) continue;
    const row = Math.floor(start / person.width);
    const from = Math.ceil((start - row * person.width) * zoom);
    const to = Math.min(Math.ceil((end - row * person.width) * zoom), frame.width);
    for (let y = Math.ceil(row * zoom); y < (row + 1) * zoom; y++)
      surface.data.fill(Surface.real, y * frame.width + from, y * frame.width + to);
  }
  return { picture: frame, zoom, surface };
}

/** Redraws the frame with the outfit on, from the back to the front. */
export async function render(sitting: Sitting, outfit: Outfit, placements: Placement[]): Promise<Rendered> {
  const stage = await setStage(sitting, outfit, placements);
  const canvas = canvasOn(sitting.frame, sitting.body);
  const undressed = undress(canvas, stage);
  paintCreases(canvas, stage, undressed);
  const layers = new Layers(canvas, stage, undressed, paintBareBody(canvas, stage, undressed));
  const drawAccessories = async (layer: Placement['layer']): Promise<void> => {
    const stickers = placements.filter((placement) => placement.layer === layer).flatMap(({ stickers }) => stickers);
    for (const sticker of stickers) layers.drawSticker(await pieceOf(sticker, sitting));
  };
  layers.drawBehind();
  await drawAccessories('underClothes');
  layers.drawClothes();
  await drawAccessories('overClothes');
  layers.drawArms();
  layers.drawBelongings();
  await drawAccessories('overAll');
  return { stage, canvas };
}
