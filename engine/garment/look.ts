import { Tensor } from 'onnxruntime-node';
import { bothSides, type Pair, type Point } from '../geometry/point';
import type { Models } from '../models/models';
import type { Features } from '../models/backbone';
import { type Box, type Field, newPicture, type Picture, type Size, rasterOf } from '../picture/raster';
import { paste, resizeOpaque, resizeField, scaleSize, wholeOf } from '../picture/resize';
import { rimColour } from './ground';
import { type Odds, oddsFrom } from './kinds';

/** The sides of the squares that the head was trained on. */
export const GLANCE = 224;
export const CLOSE = 336;

// Both in the order of the head's outputs.
const LAYERS = ['ground', 'front', 'sleeve', 'inside', 'hood'] as const;
// prettier-ignore
const MARKS = [
  'neck', 'shoulder', 'armpit', 'cuffOuter', 'cuffInner', 'waist', 'crotch', 'hemOuter', 'hemInner',
] as const;

export type Layer = (typeof LAYERS)[number];
export type MarkName = (typeof MARKS)[number];

export interface Mark extends Point {
  /** The chance that the garment has this landmark, and that it lies here. */
  belief: number;
}
export type Marks = Record<MarkName, Pair<Mark>>;

/** What the head makes of a picture. Places are in the picture's pixels. */
export interface Look {
  /** What the backbone was shown. */
  view: Picture;
  features: Features;
  /** The square that the features and layers cover. It reaches past the picture on two sides. */
  square: Box;
  /** The chance of each layer at each place. */
  layers: Record<Layer, Field>;
  marks: Marks;
  odds: Odds;
  /** The chances that it lies 0, 1, 2 or 3 quarter turns anticlockwise from upright. */
  turns: number[];
  /** The chance that someone wears it. */
  worn: number;
}

async function squared(picture: Picture, box: Box, side: number): Promise<{ view: Picture; square: Box }> {
  const step = Math.max(box.width, box.height) / side;
  const small = await resizeOpaque(picture, scaleSize(box, 1 / step), box);
  const [left, top] = [(side - small.width) >> 1, (side - small.height) >> 1];
  const view = newPicture({ width: side, height: side });
  new Uint32Array(view.data.buffer).fill(new Uint32Array(Uint8Array.of(...rimColour(small), 255).buffer)[0]);
  paste(view, small, { ...wholeOf(small), x: left, y: top });
  return { view, square: { x: box.x - left * step, y: box.y - top * step, width: side * step, height: side * step } };
}

/** The middle of the highest peak of a square map of chances. */
function peakOf(chances: Float32Array, square: Box): Mark {
  const side = Math.sqrt(chances.length);
  let best = 0;
  for (let index = 1; index < chances.length; index++) if (chances[index] > chances[best]) best = index;
  const [column, row] = [best % side, Math.floor(best / side)];
  let [belief, sumX, sumY] = [1e-30, 0, 0];
  for (let y = Math.max(row - 3, 0); y <= Math.min(row + 3, side - 1); y++) {
    for (let x = Math.max(column - 3, 0); x <= Math.min(column + 3, side - 1); x++) {
      const chance = chances[y * side + x];
      [belief, sumX, sumY] = [belief + chance, sumX + chance * (x + 0.5), sumY + chance * (y + 0.5)];
    }
  }
  const step = square.width / side;
  return { x: square.x + (sumX / belief) * step, y: square.y + (sumY / belief) * step, belief };
}

/** The picture's alpha is ignored. */
export async function lookAt(models: Models, picture: Picture, side: number, box = wholeOf(picture)): Promise<Look> {
  const { view, square } = await squared(picture, box, side);
  const [features, head] = await Promise.all([models.backbone(view), models.head('garment')]);
  const outputs = await head.run({ ...features, token: new Tensor(features.token, [1, features.token.length]) });
  const read = (name: string, index = 0, count = 1): Float32Array => {
    const values = outputs[name].data as Float32Array;
    return values.subarray((index * values.length) / count, ((index + 1) * values.length) / count);
  };
  const layerOf = (index: number): Field =>
    rasterOf({ width: side / 2, height: side / 2 }, read('parts', index, LAYERS.length));
  // A map's last value is the chance that the garment has no such landmark.
  const markOf = (index: number): Pair<Mark> =>
    bothSides((hand) =>
      peakOf(read('marks', 2 * index + Number(hand === 'right'), 2 * MARKS.length).subarray(0, -1), square),
    );
  return {
    view,
    features,
    square,
    layers: Object.fromEntries(LAYERS.map((name, index) => [name, layerOf(index)])) as Look['layers'],
    marks: Object.fromEntries(MARKS.map((name, index) => [name, markOf(index)])) as Marks,
    odds: oddsFrom((_, index) => read('kind')[index]),
    turns: [...read('turns')],
    worn: read('worn')[1],
  };
}

/** A field that covers a look's square, resampled over a box of the picture. */
export function spread(field: Field, square: Box, box: Box, size: Size): Field {
  const zoom = field.width / square.width;
  const [x, y] = [zoom * (box.x - square.x), zoom * (box.y - square.y)];
  return resizeField(field, size, { x, y, width: zoom * box.width, height: zoom * box.height });
}

export function moveMarks(marks: Marks, move: (point: Point) => Point): Marks {
  const moved = MARKS.map((name) => [
    name,
    bothSides((side) => ({ ...marks[name][side], ...move(marks[name][side]) })),
  ]);
  return Object.fromEntries(moved) as Marks;
}
