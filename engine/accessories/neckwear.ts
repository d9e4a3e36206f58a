import { Region } from '../body/body';
import type { Figure } from '../fit/figure/figure';
import { rowAt } from '../fit/figure/trunk';
import { lengthOf as curveLength, steps } from '../geometry/curve';
import { across, add, between, direction, distance, type Point, SIDES } from '../geometry/point';
import { mix } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import type { Mask, Picture } from '../picture/raster';
import { wholeOf } from '../picture/resize';
import type { Placement, Sticker } from '../render/placement';
import { lengthOf, outlineOf, runInRow, stick } from './shape';

/** A middle point and a half width. */
type Slice = [Point, number];

/** A tie's half width at each Level, in statures: the knot, the blade and the tip. */
// prettier-ignore
const TIE_BLADE = [[0.034, 0.006], [0.07, 0.012], [0.14, 0.018], [0.2, 0.021], [0.255, 0.023], [0.278, 0.0005]];
// prettier-ignore
const TIE_KNOT = [[0.012, 0.012], [0.022, 0.011], [0.038, 0.006]];
const BOW_WIDTH = 0.068;

/** Cuts a ribbon down the solid middle of the picture, between two shares of its height, and lays it along slices. */
function ribbon(picture: Picture, outline: Mask, [first, last]: number[], slices: Slice[]): Sticker {
  const box = boundsOf(outline) ?? wholeOf(picture);
  const runs = [first, last].map((share) => ({
    y: box.y + share * box.height,
    ...runInRow(outline, box.y + share * box.height),
  }));
  const [top, bottom] = runs.map(({ y, start, end }) => ({ x: (start + end) / 2, y }));
  const reached = slices.map((_, index) => curveLength(slices.slice(0, index + 1).map(([point]) => point)));
  const widest = Math.max(...slices.map(([, half]) => half));
  const zoom = Math.max(
    (2.4 * widest) / Math.max(0.1 * box.width, Math.min(...runs.map(lengthOf))),
    reached[slices.length - 1] / distance(top, bottom),
  );
  const rows = slices.map(([centre, half], index) => {
    const heading = direction(slices[Math.max(index - 1, 0)][0], slices[Math.min(index + 1, slices.length - 1)][0]);
    const source = between(top, bottom, reached[index] / reached[slices.length - 1]);
    return [-half, half].map((offset) => ({
      from: { x: source.x + offset / zoom, y: source.y },
      to: add(centre, across(heading), offset),
    }));
  });
  return { picture, rows };
}

export function placeTie({ trunk, shoulders, stature }: Figure, cutout: Picture): Placement {
  const outline = outlineOf(cutout);
  const box = boundsOf(outline) ?? wholeOf(cutout);
  const throat = between(shoulders.lines.left[0], shoulders.lines.right[0]);
  const shift = throat.x - rowAt(trunk, 0).centre.x;
  const at = (level: number): Point => add(rowAt(trunk, level).centre, { x: shift, y: 0 }, 1 - level / 0.3);
  const slices = (shape: number[][]): Slice[] => shape.map(([level, half]) => [at(level), half * stature]);
  const bandTo = (nape: Point): Slice[] =>
    steps(6, (share) => [
      { x: mix(at(0.018).x, nape.x, 0.92 * share), y: mix(at(0.018).y, nape.y, share ** 1.6) },
      mix(0.0045, 0.001, share ** 2) * stature,
    ]);
  const zoom = (BOW_WIDTH * stature) / box.width;
  const bow = ({ x, y }: Point): Point =>
    add(at(0.02), { x: x - box.x - box.width / 2, y: y - box.y - box.height / 2 }, zoom);
  const stickers =
    box.width > 1.3 * box.height
      ? [stick(cutout, wholeOf(cutout), bow)]
      : [
          ...SIDES.map((side) => ribbon(cutout, outline, [0.7, 0.9], bandTo(shoulders.lines[side][0]))),
          ribbon(cutout, outline, [0.5, 0.92], slices(TIE_BLADE)),
          ribbon(cutout, outline, [0.8, 0.9], slices(TIE_KNOT)),
        ];
  return { layer: 'overClothes', replaces: [Region.scarf], stickers };
}

/** Once round the neck, with both ends hanging in front. */
export function placeScarf({ trunk, shoulders, stature }: Figure, cutout: Picture): Placement {
  const outline = outlineOf(cutout);
  const [left, right] = [shoulders.lines.left[1], shoulders.lines.right[1]];
  const down = across(direction(right, left));
  const end = (start: Point, level: number, aside: number): Slice[] => {
    const { centre, right: sideways } = rowAt(trunk, level);
    const from = add(start, down, 0.012 * stature);
    return steps(6, (share) => [
      between(from, add(centre, sideways, aside * stature), share),
      mix(0.016, 0.028, share ** 0.5) * stature,
    ]);
  };
  const loop = steps(13, (share): Slice => {
    const [sideways, sag] = [(1 - Math.cos(Math.PI * share)) / 2, Math.sin(Math.PI * share)];
    return [
      add(between(left, right, sideways), down, (0.04 * sag - 0.004) * stature),
      mix(0.009, 0.024, sag) * stature,
    ];
  });
  const ribbons = [end(left, 0.22, -0.036), end(right, 0.26, 0.036), loop];
  return {
    layer: 'overClothes',
    replaces: [Region.scarf],
    stickers: ribbons.map((slices) => ribbon(cutout, outline, [0.3, 0.75], slices)),
  };
}
