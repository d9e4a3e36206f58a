import { Refusal } from '@tryon/contract';
import { Region, type Body } from '../body/body';
import { Level } from '../fit/figure/proportions';
import { edgeOf, rowAt } from '../fit/figure/trunk';
import { layersOf } from '../fit/outfit';
import { steps } from '../geometry/curve';
import { between } from '../geometry/point';
import { mix } from '../geometry/scalar';
import type { Picture } from '../picture/raster';
import { labelAt } from '../picture/sample';
import type { SewnGarment } from '../render/cloth/sew';
import { valueAt } from '../render/patch';
import type { Stage } from '../render/stage';

/** The mean change that a face may suffer, in levels. */
const FACE_TOLERANCE = 2;
/** The share of the chest or hips that a garment must cover. An open jacket covers far less than a top. */
const LEAST_COVER = { outerwear: 0.2, other: 0.55 };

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

function coverOf({ figure, body }: Stage, { clothing, panels, from, hem }: SewnGarment): number {
  const [top, bottom] = clothing.bodice
    ? [Level.bust, Math.min(hem - 0.02, Level.waist)]
    : [from + 0.03, Level.crotch - 0.02];
  const points = steps(6, (down) => {
    const row = rowAt(figure.trunk, mix(top, bottom, down));
    return steps(7, (along) => between(edgeOf(row, 'left'), edgeOf(row, 'right'), mix(0.15, 0.85, along)));
  })
    .flat()
    .filter(({ x, y }) => x > 0 && x < body.regions.width && y < body.regions.height - 2);
  const covered = points.filter(({ x, y }) => panels.some(({ coverage }) => valueAt(coverage, x, y) > 0.5));
  return points.length ? covered.length / points.length : 1;
}

/** Refuses an outfit that did not land on the body. */
export function checkFit(stage: Stage): void {
  for (const garment of layersOf(stage.outfit)) {
    const least = garment.clothing.kind === 'outerwear' ? LEAST_COVER.outerwear : LEAST_COVER.other;
    if (coverOf(stage, garment) < least) reject('the garment does not cover the body');
  }
}
