import { Attributes } from '@tryon/contract';
import { Tensor } from 'onnxruntime-node';
import type { Description } from '../engine';
import { boxOver, onPlainGround, withMargin } from '../garment/glance';
import { plainGround, unlikeGround } from '../garment/ground';
import { CATEGORY_OF, jointOdds, KINDS, likeliestKind } from '../garment/kinds';
import { GLANCE, lookAt, type Look } from '../garment/look';
import type { Models } from '../models/models';
import { PATCH } from '../models/patches';
import { toMask } from '../picture/convert';
import { decodeUpload } from '../picture/decode';
import { thumbnailOf } from '../picture/encode';
import { type Box, type Field, type Picture, type Size, rasterOf } from '../picture/raster';
import { fitWithin, resizeOpaque, resizeField, wholeOf } from '../picture/resize';
import { colourSignature, mainColour, type Swatch } from './colour';

const READ_SIDE = 1024;
const CLOSE_MARGIN = 0.08;
/** A garment that spans this share of the picture would look much the same in a second view. */
const FILLS_PICTURE = 0.8;
/** Levels above a JPEG's noise, and below the folds of white cloth on white. */
const FAINTEST_SHADING: [number, number] = [2, 6];
// What the same colours and the same kind add to the likeness of two garments, where cut and cloth count 1.
const COLOUR_WEIGHT = 0.2;
const KIND_WEIGHT = 0.1;

interface View extends Look {
  /** How surely each pixel of the look's square is the main garment, with the surest at 1. */
  cloth: Field;
  outputs: Record<'embedding' | 'pattern' | 'style', Float32Array>;
}

async function viewOf(models: Models, picture: Picture, box: Box): Promise<View> {
  const [look, head] = await Promise.all([lookAt(models, picture, GLANCE, box), models.head('finder')]);
  const { features, token } = look.features;
  const answer = await head.run({ features, token: new Tensor(token, [1, token.length]) });
  const [patches, embedding, pattern, style] = ['cloth', 'embedding', 'pattern', 'style'].map(
    (name) => answer[name].data as Float32Array,
  );
  const surest = Math.max(...patches);
  const shares = rasterOf(
    { width: GLANCE / PATCH, height: GLANCE / PATCH },
    patches.map((share) => share / surest),
  );
  return {
    ...look,
    cloth: resizeField(shares, { width: GLANCE, height: GLANCE }),
    outputs: { embedding, pattern, style },
  };
}

const longSide = ({ width, height }: Size): number => Math.max(width, height);
const isLoose = (box: Box | null, frame: Size): box is Box => !!box && longSide(box) < FILLS_PICTURE * longSide(frame);

/** Leaves out a studio's empty margins, which spares most packshots a second run of the backbone. */
async function withoutMargins(picture: Picture): Promise<Box> {
  const small = await resizeOpaque(picture, fitWithin(picture, GLANCE));
  const ground = plainGround(small);
  const box = ground && boxOver(toMask(unlikeGround(small, ground, 1, FAINTEST_SHADING)), wholeOf(picture));
  return isLoose(box, picture) ? withMargin(box, CLOSE_MARGIN, picture) : wholeOf(picture);
}

/** Every other pixel, weighted so that the garment's rim, where the ground mixes in, hardly counts. */
function swatchesOf({ features, cloth }: View): Swatch[] {
  const planes = features.image.data as Float32Array;
  const area = GLANCE * GLANCE;
  const swatches: Swatch[] = [];
  for (let y = 0; y < GLANCE; y += 2) {
    for (let i = y * GLANCE; i < (y + 1) * GLANCE; i += 2) {
      if (cloth.data[i] > 0.3) swatches.push([planes[i], planes[area + i], planes[2 * area + i], cloth.data[i] ** 4]);
    }
  }
  return swatches;
}

function withLength(vector: Float32Array, length: number): Float32Array {
  const factor = length / Math.hypot(...vector);
  return vector.map((value) => value * factor);
}

const likeliest = <Value>(values: Value[], chances: Float32Array): Value =>
  values[chances.indexOf(Math.max(...chances))];

/** Looks at the whole picture to find the main garment, then closer if need be. */
export async function describe(models: Models, upload: Uint8Array): Promise<Description> {
  const picture = await decodeUpload(upload, READ_SIDE);
  const opaque = await onPlainGround(picture);
  const whole = await viewOf(models, opaque, await withoutMargins(opaque));
  const box = boxOver(toMask(whole.cloth), whole.square);
  const close = isLoose(box, whole.square)
    ? await viewOf(models, opaque, withMargin(box, CLOSE_MARGIN, opaque))
    : whole;

  const [far, near] = [whole, close].map(({ outputs }) => withLength(outputs.embedding, 1));
  const cut = withLength(
    far.map((value, i) => value + near[i]),
    1,
  );
  const swatches = swatchesOf(close);
  const colours = withLength(colourSignature(swatches), Math.sqrt(COLOUR_WEIGHT));
  const odds = jointOdds(whole.odds, close.odds);
  const kinds = KINDS.map((kind) => Math.sqrt(KIND_WEIGHT * odds[kind]));
  return {
    embedding: withLength(Float32Array.of(...cut, ...colours, ...kinds), 1),
    attributes: {
      category: CATEGORY_OF[likeliestKind(odds)],
      colour: mainColour(swatches),
      pattern: likeliest(Attributes.shape.pattern.options, close.outputs.pattern),
      style: likeliest(Attributes.shape.style.options, close.outputs.style),
    },
    thumbnail: await thumbnailOf(picture),
  };
}
