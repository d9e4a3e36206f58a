import { Refusal } from '@tryon/contract';
import { Region, type Body } from '../body/body';
import { seatedness } from '../fit/figure/figure';
import { Level } from '../fit/figure/proportions';
import { edgeOf, rowAt } from '../fit/figure/trunk';
import { layersOf } from '../fit/outfit';
import { Part } from '../garment/garment';
import { steps } from '../geometry/curve';
import { across, add, between, distance, dot, subtract } from '../geometry/point';
import { clamp, median, mix } from '../geometry/scalar';
import type { Picture } from '../picture/raster';
import { wholeOf } from '../picture/resize';
import { labelAt, samplePicture } from '../picture/sample';
import { Surface, type Canvas } from '../render/canvas';
import { coverAt, type SewnGarment } from '../render/cloth/sew';
import { isWithin } from '../render/patch';
import type { Rendered } from '../render/render';
import type { Stage } from '../render/stage';

/** The mean change that a face may suffer, in levels. */
const FACE_TOLERANCE = 2;
/** The share of the chest, the hips or a limb that a garment must cover. An open jacket covers far less than a top. */
const LEAST_COVER = { outerwear: 0.2, other: 0.55, limb: 0.7 };

const MOST_STRETCH = 3;
const MOST_TORN = 0.04;
const MOST_GAP = 0.03;
const DARKEST = 0.15;
const MOST_BLACKENED = 0.7;

const reject = (cause: string): never => {
  throw new Refusal('result_rejected', `The result was not good enough to show: ${cause}.`);
};

/** `before` and `after` are the frame, at any one size. */
export function checkFace({ face, regions }: Body, before: Picture, after: Picture): void {
  const zoom = after.width / regions.width;
  const changes = steps(24, (down) =>
    steps(24, (along) => {
      const [x, y] = [face.x + face.width * mix(0.15, 0.85, along), face.y + face.height * mix(0.05, 0.85, down)];
      if (y < 0 || labelAt(regions, x, y) !== Region.skin) return 0;
      const green = 4 * (Math.floor(y * zoom) * after.width + Math.floor(x * zoom)) + 1;
      return Math.abs(after.data[green] - before.data[green]);
    }),
  ).flat();
  if (changes.reduce((sum, change) => sum + change) / changes.length > FACE_TOLERANCE) reject('it changed the face');
}

const isInside = ({ regions }: Body, x: number, y: number): boolean =>
  x > 2 && y > 2 && x < regions.width - 2 && y < regions.height - 2;

function coverOf({ figure, body }: Stage, { clothing, panels, from, hem }: SewnGarment): number {
  const [top, bottom] = clothing.bodice
    ? [Level.bust, Math.min(hem - 0.02, Level.waist)]
    : [from + 0.03, Level.crotch - 0.02];
  const points = steps(6, (down) => {
    const row = rowAt(figure.trunk, mix(top, bottom, down));
    return steps(7, (along) => between(edgeOf(row, 'left'), edgeOf(row, 'right'), mix(0.15, 0.85, along)));
  })
    .flat()
    .filter(({ x, y }) => isInside(body, x, y));
  const covered = points.filter(({ x, y }) => coverAt(panels, x, y) > 0.5);
  return points.length ? covered.length / points.length : 1;
}

/** The share of the worst covered limb, down to its cuff, that lies under its sleeve or trouser leg. */
function limbCoverOf({ figure, body }: Stage, { panels, cuffs, hem }: SewnGarment): number {
  const shares = panels.flatMap((panel) => {
    if (!panel.side) return [];
    const [limb, end] =
      panel.role === 'sleeve' ? [figure.arms[panel.side].limb, cuffs[panel.side] ?? 0] : [figure.legs[panel.side], hem];
    const stations = limb.slice(8).filter(({ x, y, level }) => level < end - 0.03 && isInside(body, x, y));
    const points = stations.flatMap((station) =>
      [-0.5, 0, 0.5].map((share) => add(station, station.outward, share * station.radius)),
    );
    return points.length ? points.filter(({ x, y }) => coverAt(panels, x, y) > 0.5).length / points.length : [];
  });
  return Math.min(1, ...shares);
}

/** The share of a garment's front that is turned inside out, or stretched far more one way than the other. */
function tornShare({ figure }: Stage, { clothing: { cutout, parts }, panels }: SewnGarment): number {
  // A lap spreads a skirt and foreshortens it.
  const lowest = seatedness(figure) > 0.5 ? Level.hip : Infinity;
  const stretches: number[] = [];
  for (const { rows } of panels.filter(({ role }) => role === 'front')) {
    // A tear spans many stitches, so every other one tells.
    for (let row = 1; row < rows.length; row += 2) {
      for (let column = 1; column < rows[row].length; column += 2) {
        const [stitch, left, up] = [rows[row][column], rows[row][column - 1], rows[row - 1][column]];
        const { x, y } = stitch.from;
        const pixel = Math.floor(y) * cutout.width + Math.floor(x);
        if (stitch.level > lowest || Math.abs(stitch.across) > 0.85) continue;
        if (!cutout.data[4 * pixel + 3] || parts.data[pixel] !== Part.front) continue;
        const [along, down] = [subtract(stitch.to, left.to), subtract(stitch.to, up.to)];
        const wide = distance(stitch.to, left.to) / (x - left.from.x);
        const tall = distance(stitch.to, up.to) / (y - up.from.y);
        stretches.push(dot(along, across(down)) > 0 ? wide / tall : Infinity);
      }
    }
  }

  // Someone seen from the side narrows all of it alike.
  const usual = clamp(median(stretches), 0.6, 1);
  const torn = stretches.filter((stretch) => !(Math.max(stretch / usual, usual / stretch) < MOST_STRETCH));
  return stretches.length && torn.length / stretches.length;
}

/** The longest stretch of the trunk or a leg, in levels, where the person was and the scene now shows. */
function longestGap({ figure: { trunk, legs }, body }: Stage, { surface, zoom }: Canvas): number {
  const spine = trunk
    .filter(({ level }) => level > Level.shoulder && level < Level.hip)
    .map(({ centre, level }) => ({ ...centre, level }));
  const gaps = [spine, legs.left, legs.right].flatMap((line) => {
    let whole = line[0].level;
    return line.map(({ x, y, level }) => {
      const wasPerson = isInside(body, x, y) && labelAt(body.regions, x, y) !== Region.background;
      if (!wasPerson || labelAt(surface, x * zoom, y * zoom) !== Surface.far) whole = level;
      return level - whole;
    });
  });
  return Math.max(...gaps);
}

/** The share of a garment that was drawn far darker than any light or shadow makes it. */
function blackenedShare({ picture, surface, zoom }: Canvas, { clothing: { cutout }, panels }: SewnGarment): number {
  const [own, drawn] = [new Float32Array(4), new Float32Array(4)];
  let [seen, blackened] = [0, 0];
  for (const { from, to } of panels.flatMap(({ rows }) => rows.map((row) => row[row.length >> 1]))) {
    if (!isWithin(wholeOf(picture), to.x * zoom, to.y * zoom)) continue;
    samplePicture(cutout, from.x, from.y, own);
    if (own[3] < 128 || labelAt(surface, to.x * zoom, to.y * zoom) !== Surface.newCloth) continue;
    samplePicture(picture, to.x * zoom, to.y * zoom, drawn);
    seen++;
    if (drawn[0] + drawn[1] + drawn[2] < DARKEST * (own[0] + own[1] + own[2]) - 10) blackened++;
  }
  return seen && blackened / seen;
}

/** Refuses an outfit that did not land on the body, or that lost its shape or its colour on the way. */
export function checkFit({ stage, canvas }: Rendered): void {
  if (longestGap(stage, canvas) > MOST_GAP) reject('part of the body went missing');
  const garments = layersOf(stage.outfit);
  const outermost = garments.at(-1);
  if (outermost && blackenedShare(canvas, outermost) > MOST_BLACKENED) reject('the garment lost its colour');
  for (const garment of garments) {
    const least = garment.clothing.kind === 'outerwear' ? LEAST_COVER.outerwear : LEAST_COVER.other;
    if (coverOf(stage, garment) < least) reject('the garment does not cover the body');
    if (limbCoverOf(stage, garment) < LEAST_COVER.limb) reject('a sleeve or a leg came apart');
    if (tornShare(stage, garment) > MOST_TORN) reject('the garment lost its shape');
  }
}
