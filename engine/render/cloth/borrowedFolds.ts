import type { Body, Region } from '../../body/body';
import { clamp, mix, quantile, smoothstep, sumOf } from '../../geometry/scalar';
import type { Picture } from '../../picture/raster';
import { wholeOf } from '../../picture/resize';
import { brightness, colourAt, medianColour, pixelsWhere } from '../light';
import { boxAround, flowOf, mapPatch, patchOf, soften, valueAt, type Patch } from '../patch';

/** The light and shade on an old garment, which say how cloth really falls on this body. */
export interface BorrowedFolds {
  /** To add to a shade of 1. */
  shade: Patch;
  /** From 0 to 1: how far it can stand in for made-up folds. */
  trust: Patch;
}

/** Keeps the noise of nearly black cloth from reading as deep folds. */
const FLOOR = 22;
/** In pixels: anything finer is noise. */
const FINEST = 1.8;
const STRONGEST = 0.055;

/** From 0 where shading has no direction to 1 where it runs one way. Folds do; blotches would pass for stains. */
function straightnessOf(shading: Patch, reach: number): Patch {
  const cell = Math.max(shading.cell, Math.round(reach / 3));
  const coarse = patchOf(shading.box, (x, y) => valueAt(shading, x, y), cell);
  return flowOf(coarse, reach).agreement;
}

/** Undefined when the garment is patterned, since its pattern would show through as a ghost. */
export function borrowFolds(photo: Picture, body: Body, worn: Region, stature: number): BorrowedFolds | undefined {
  const { data: regions, width } = body.regions;
  const picks = pixelsWhere(regions.length, (index) => regions[index] === worn);
  if (picks.length < 200) return undefined;
  const usual = medianColour(picks.map((index) => colourAt(photo, index)));
  const usualLevel = brightness(usual) + FLOOR;
  const cell = Math.ceil(stature / 700);
  const box = boxAround(
    picks.map((index) => ({ x: index % width, y: index / width })),
    0.02 * stature,
    wholeOf(photo),
  );

  const cloth = patchOf(box, (x, y) => Number(regions[y * width + x] === worn), cell);
  const gain = mapPatch(
    cloth,
    (inside, _, x, y) => inside && (brightness(colourAt(photo, y * width + x)) + FLOOR) / usualLevel,
  );
  // A print in another shade of the same hue gives itself away by standing out from the usual run of folds.
  const usualFold = quantile(
    picks.map((index) => Math.abs(Math.log((brightness(colourAt(photo, index)) + FLOOR) / usualLevel))),
    0.5,
  );
  const deepestFold = clamp(3.2 * usualFold, 0.24, 0.55);
  const offHue = 12 + 0.3 * (Math.max(...usual) - Math.min(...usual));
  const printed = mapPatch(gain, (ratio, _, x, y) => {
    if (!ratio) return 0;
    const colour = colourAt(photo, y * width + x);
    for (let c = 0; c < 3; c++) if (Math.abs(colour[c] + FLOOR - ratio * (usual[c] + FLOOR)) > offHue) return 1;
    return Number(Math.abs(Math.log(ratio)) > deepestFold);
  });
  const [core, nearPrint] = [soften(cloth, 0.003 * stature), soften(printed, 0.007 * stature)];
  const plain = mapPatch(
    core,
    (inside, index) => smoothstep(0.8, 1, inside) * smoothstep(0.06, 0.01, nearPrint.field.data[index]),
  );
  if (sumOf(plain.field.data) < 0.4 * sumOf(cloth.field.data)) return undefined;

  const weighted = mapPatch(plain, (weight, index) => weight && weight * Math.log(gain.field.data[index] || 1));
  const averaged = (sigma: number): Patch => {
    const weights = soften(plain, sigma * stature).field.data;
    return mapPatch(soften(weighted, sigma * stature), (sum, index) => sum / (weights[index] + 0.02));
  };
  const [fine, broad] = [averaged(Math.max(0.0013, FINEST / stature)), averaged(0.018)];
  const known = pixelsWhere(plain.field.data.length, (index) => plain.field.data[index] > 0.99);
  const spreadOf = (a: Patch, b: Patch): number =>
    quantile(
      known.map((index) => Math.abs(a.field.data[index] - b.field.data[index])),
      0.7,
    );
  const [folds, weave] = [spreadOf(fine, broad), spreadOf(weighted, fine)];
  if (!(weave < 0.075)) return undefined;

  // On nearly black cloth, faint shading is mostly the sensor's and the JPEG's.
  const legible = mix(0.35, 1, smoothstep(20, 80, brightness(usual)));
  const strength = clamp(STRONGEST / folds, 0, 1.4 * legible);
  const straightness = straightnessOf(fine, 0.012 * stature);
  const trust = mapPatch(soften(plain, 0.006 * stature), (weight) => smoothstep(0.2, 0.9, weight));
  const shade = mapPatch(fine, (value, index, x, y) => {
    if (!trust.field.data[index]) return 0;
    const fold = strength * smoothstep(0.3, 0.72, valueAt(straightness, x, y)) * (value - broad.field.data[index]);
    return trust.field.data[index] * (fold > 0 ? 0.1 * Math.tanh(fold / 0.1) : 0.24 * Math.tanh(fold / 0.24));
  });
  return { shade, trust: mapPatch(trust, (share) => share * legible) };
}
