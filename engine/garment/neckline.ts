import { steps } from '../geometry/curve';
import { distance, middle, SIDES, span } from '../geometry/point';
import { median, maxBy } from '../geometry/scalar';
import { components } from '../picture/components';
import { select } from '../picture/convert';
import type { Box, Mask, Picture } from '../picture/raster';
import { samplePicture } from '../picture/sample';
import { type Bodice, Part } from './garment';
import { NO_CLOTH, type Sketch } from './sketch';

/**
 * A neck opening, in the sketch's pixels. At a share t of its depth, it reaches `half × (1 − t^fullness)^taper` to
 * each side of its middle: a V at 1 and 1, a round neck at 2 and 0.5, a square one beyond.
 */
type Opening = Record<'centre' | 'lean' | 'half' | 'depth' | 'fullness' | 'taper', number>;

/** A seam that plainly shows draws the neckline this many of the sketch's pixels from where the head put it. */
const SEAM_PULL = 4.5;
/** The head rounds no corner well, so a close call goes to the round neck. In seam contrast. */
const POINTED_HANDICAP = 0.11;
const LEAST_OVERLAP = 0.55;
/** In levels of light, and as a share of the chest's width. */
const [LABEL_CONTRAST, TALLEST_LABEL] = [45, 0.06];
const SEAM_SAMPLES = 24;
const CUTS = {
  straightV: { fullness: 1, taper: 1 },
  curvedV: { fullness: 2, taper: 1 },
  round: { fullness: 2, taper: 0.5 },
};
const STEPS: Opening = { centre: 1, lean: 1, half: 2, depth: 2, fullness: 0.4, taper: 0.12 };

function sidesAt(
  { centre, lean, half, depth, fullness, taper }: Opening,
  below: number,
): [left: number, right: number] {
  const share = Math.max(below, 0) / depth;
  const reach = share < 1 ? half * (1 - share ** fullness) ** taper : 0;
  return [centre + lean * share - reach, centre + lean * share + reach];
}

/** For each row, the running sum of 1 for the inside and −1 for the front. */
function runningVotes({ width, height, data }: Sketch): Float32Array {
  const sums = new Float32Array((width + 1) * height);
  for (let i = 0, at = 1; i < data.length; i++, at += i % width ? 1 : 2) {
    sums[at] = sums[at - 1] + (data[i] === Part.inside ? 1 : data[i] === NO_CLOTH ? 0 : -1);
  }
  return sums;
}

function votesFor(opening: Opening, top: number, { width, height }: Sketch, sums: Float32Array): number {
  const upTo = (row: number, x: number): number => {
    const column = Math.min(Math.max(x, 0), width - 1e-3);
    const at = row * (width + 1) + Math.floor(column);
    return sums[at] + (sums[at + 1] - sums[at]) * (column % 1);
  };
  let votes = 0;
  for (let row = top; row < Math.min(top + opening.depth, height); row++) {
    const [left, right] = sidesAt(opening, row + 0.5 - top);
    votes += upTo(row, right) - upTo(row, left);
  }
  return votes;
}

const [inner, outer] = [new Float32Array(4), new Float32Array(4)];

/** How sharply the colour changes across the opening's edge, on average along it. */
function seamContrast(opening: Opening, top: number, step: number, cutout: Picture): number {
  let total = 0;
  for (const side of [0, 1]) {
    let [lastX, lastY] = [sidesAt(opening, 0)[side], 0];
    for (let n = 1; n <= SEAM_SAMPLES; n++) {
      // Closer together near the bottom, where a round neck runs level.
      const y = opening.depth * Math.sin((n / SEAM_SAMPLES) * (Math.PI / 2));
      const x = sidesAt(opening, y)[side];
      const length = Math.sqrt((x - lastX) ** 2 + (y - lastY) ** 2) + 1e-6;
      const [acrossX, acrossY] = [(0.7 * (y - lastY)) / length, (0.7 * (lastX - x)) / length];
      samplePicture(cutout, (x + acrossX) * step, (top + y + acrossY) * step, outer);
      samplePicture(cutout, (x - acrossX) * step, (top + y - acrossY) * step, inner);
      const change = Math.abs(outer[0] - inner[0]) + Math.abs(outer[1] - inner[1]) + Math.abs(outer[2] - inner[2]);
      total += change / (change + 12);
      [lastX, lastY] = [x, y];
    }
  }
  return total / (2 * SEAM_SAMPLES);
}

/** The share of the middle of the opening's edge that differs from the cloth on that edge as a whole. */
function markedShare(opening: Opening, top: number, step: number, cutout: Picture): number {
  const colour = new Float32Array(4);
  const lights = steps(4 * SEAM_SAMPLES, (share) => {
    const across = 1.6 * share - 0.8;
    const down = (1 - Math.abs(across) ** (1 / opening.taper)) ** (1 / opening.fullness);
    const x = opening.centre + opening.lean * down + across * opening.half;
    samplePicture(cutout, x * step, (top + down * opening.depth) * step, colour);
    return (colour[0] + colour[1] + colour[2]) / 3;
  });
  const cloth = median(lights);
  const marked = lights.map((light) => Math.abs(light - cloth) > LABEL_CONTRAST);
  // On a patterned cloth no label can be told.
  if (marked.some((is, at) => is && Math.abs(at / marked.length - 0.5) > 0.35)) return NaN;
  return marked.filter(Boolean).length / marked.length;
}

/** A label's lettering outshines the seam below it and draws the neckline through itself. This deepens it to clear cloth. */
function pastLabel(opening: Opening, marked: (opening: Opening) => number, most: number): Opening {
  const deeper = (by: number): Opening => ({ ...opening, depth: opening.depth + by });
  const isClear = (by: number): boolean => [0, 0.5, 1].every((more) => marked(deeper(by + more)) === 0);
  if (isClear(0) || ![-1, -2, -3].some((by) => marked(deeper(by)) > 0.03)) return opening;
  for (let by = 0.5; by < most; by += 0.5) if (isClear(by)) return deeper(by + 0.5);
  return opening;
}

function climb(start: Opening, score: (opening: Opening) => number): Opening {
  const sound = ({ half, depth, fullness, taper }: Opening): boolean => {
    const round = fullness > 1.7 && fullness < 8 && taper > 0.2 && taper < 0.65;
    const pointed = fullness >= 1 && fullness < 3 && taper > 0.85 && taper < 1.25 && depth > 0.7 * half;
    return half > 2 && depth > 1 && (round || pointed);
  };
  let [best, most] = [start, sound(start) ? score(start) : -Infinity];
  for (const stride of [2, 1, 1, 0.5, 0.25]) {
    for (const [name, step] of Object.entries(STEPS) as [keyof Opening, number][]) {
      const from = best;
      for (const times of [-2, -1, 1, 2]) {
        const tried = { ...from, [name]: from[name] + times * stride * step };
        const value = sound(tried) ? score(tried) : -Infinity;
        if (value > most) [best, most] = [tried, value];
      }
    }
  }
  return best;
}

function redraw(parts: Mask, opening: Opening, top: number, around: Box, step: number): void {
  const bottom = Math.min(Math.max(around.y + around.height + 2, top + opening.depth) * step, parts.height);
  const [from, to] = [(around.x - 2) * step, (around.x + around.width + 2) * step];
  for (let y = Math.max(0, Math.floor((top - 1) * step)); y < bottom; y++) {
    const [left, right] = sidesAt(opening, y / step - top).map((x) => x * step);
    for (let x = 0, i = y * parts.width; x < parts.width; x++, i++) {
      if (x > left && x < right) parts.data[i] = Part.inside;
      else if (x > from && x < to && parts.data[i] === Part.inside) parts.data[i] = Part.front;
    }
  }
}

/** Redraws the front neckline as one smooth, even curve on the picture's seam. Straps and open fronts are left as they are. */
export function smoothNeckline(
  cutout: Picture,
  parts: Mask,
  sketch: Sketch,
  { neck, shoulder, armpit, sleeves }: Bodice,
): void {
  const { step } = sketch;
  if (!neck || SIDES.some((side) => !sleeves[side] && distance(neck[side], shoulder[side]) < 0.07 * span(armpit)))
    return;
  const axis = middle(neck).x / step;
  const inside = components(select(sketch, [Part.inside])).find(
    ({ value, box }) =>
      value && box.x < axis && box.x + box.width > axis && box.y * step < middle(shoulder).y + 0.15 * span(armpit),
  );
  if (!inside) return;
  const { box, pixels } = inside;
  // A hood's lining has a shape of its own.
  const hooded = (middle(neck).y - box.y * step) / span(armpit) > 0.25;
  if (hooded || box.height * step > 1.05 * span(armpit)) return;

  const sums = runningVotes(sketch);
  const votes = (opening: Opening): number => votesFor(opening, box.y, sketch, sums);
  const pull = SEAM_PULL * (box.width + box.height);
  const score = (opening: Opening): number => votes(opening) + pull * seamContrast(opening, box.y, step, cutout);
  const weighted = (opening: Opening): number => score(opening) - (opening.taper > 0.75 ? POINTED_HANDICAP * pull : 0);
  const extent = { centre: box.x + box.width / 2, lean: 0, half: box.width / 2, depth: box.height };
  const peaks = (box.height > 0.35 * box.width ? Object.values(CUTS) : [CUTS.round])
    .flatMap((cut) =>
      [0, 4].map((less) => ({
        ...extent,
        ...cut,
        half: Math.max(3, extent.half - less),
        depth: Math.max(2, box.height - less),
      })),
    )
    .map((start) => climb(start, score));
  const opening = maxBy(peaks, weighted);
  if (votes(opening) <= LEAST_OVERLAP * pixels.length) return;
  const marked = (tried: Opening): number => markedShare(tried, box.y, step, cutout);
  redraw(parts, pastLabel(opening, marked, (TALLEST_LABEL * span(armpit)) / step), box.y, box, step);
}

/** One side of a hood can be read as front, and would stand beside the face like a horn. */
export function lowerHood(parts: Mask, { neck, armpit }: Bodice): void {
  if (!neck || !parts.data.includes(Part.hood)) return;
  const above = Math.floor(Math.min(neck.left.y, neck.right.y) - 0.06 * span(armpit)) * parts.width;
  for (let i = 0; i < above; i++) if (parts.data[i] === Part.front) parts.data[i] = Part.hood;
}
