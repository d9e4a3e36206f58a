import { Region } from '../body/body';
import type { Chances } from '../body/chances';
import { middle, span } from '../geometry/point';
import { median } from '../geometry/scalar';
import { blur } from '../picture/blur';
import { boundsOf, toMask } from '../picture/convert';
import { type Field, newField, rasterOf } from '../picture/raster';
import { clothOf } from './glance';
import type { Look } from './look';
import { chanceOf } from './outfit';

type Run = [from: number, to: number];

/** How far, in the head's cells, an opening may shift from one row to the next. */
const DRIFT = 2;
/** The share of a jacket's length past which an opening is taken to run on to the hem. */
const OPEN_THROUGH = 0.68;

/** The stretch of a row with the highest sum, among those that overlap `near`. */
function bestRun(row: Float32Array, [first, last]: Run): Run | null {
  let [best, most]: [Run | null, number] = [null, 0.15];
  for (let from = 0; from <= last; from++) {
    for (let to = from, sum = 0; to < row.length && (sum += row[to]) > 0; to++)
      if (to >= first && sum > most) [best, most] = [[from, to], sum];
  }
  return best;
}

/** Follows the gap between a jacket's two fronts down from the neck. `evidence` is above zero where it seems to be. */
function followGap(evidence: Field, cloth: Field): Field {
  const { width } = cloth;
  const gap = newField(cloth);
  const box = boundsOf(toMask(cloth));
  if (!box) return gap;
  const runs: Run[] = [];
  let [top, near]: [number, Run] = [box.y, [box.x + 0.42 * box.width, box.x + 0.58 * box.width]];
  for (let y = box.y, missed = 0; y < box.y + box.height; y++) {
    const run = bestRun(evidence.data.subarray(y * width, (y + 1) * width), near);
    const down = (y - box.y) / box.height;
    missed = run ? 0 : missed + 1;
    if (run) near = [run[0] - DRIFT, run[1] + DRIFT];
    if (run && !runs.length) top = y;
    // A label or the back's hem band interrupts a lining.
    if (run) while (top + runs.length <= y) runs.push(run);
    else if (down > OPEN_THROUGH && missed === 1 && runs.length > 8)
      return paint(runs.slice(0, -4), box.y + box.height);
    else if (down > 0.3 && missed > 3) break;
  }
  return paint(runs, top + runs.length);

  function paint(found: Run[], bottom: number): Field {
    for (let y = top; y < bottom; y++) {
      const at = Math.min(y - top, found.length - 1);
      const [from, to] = [0, 1].map((end) => median(found.slice(Math.max(at - 4, 0), at + 5).map((run) => run[end])));
      gap.data.fill(1, y * width + Math.round(from), y * width + Math.round(to) + 1);
    }
    return blur(gap, 1);
  }
}

/** The parser's chance of a top, less what it gives to the jacket itself. */
function topBeneath(chances: Chances, cloth: Field): Float32Array {
  const { data } = chanceOf(chances, [Region.top, Region.dress]);
  const usual = median(data.filter((_, cell) => cloth.data[cell] > 0.8)) || 0;
  return data.map((chance) => Math.max(0, chance - 1.5 * usual));
}

/** Where a worn jacket hangs open. The chances are the parser's own, before it votes on garments. */
export function wornOpening(look: Look, chances: Chances): Field {
  const cloth = clothOf(look);
  const beneath = topBeneath(chances, cloth);
  const other = chanceOf(chances, [Region.skin, Region.trousers, Region.skirt, Region.belt]).data;
  const data = beneath.map((chance, cell) => chance + other[cell] * (1 - cloth.data[cell]) - 0.45);
  return followGap(rasterOf(cloth, data), cloth);
}

/** The look of a jacket that nobody wears, with all the lining between its fronts as inside. */
export function withLining(look: Look, chances: Chances): Look {
  const { inside, front } = look.layers;
  const cloth = clothOf(look);
  const beneath = topBeneath(chances, cloth);
  const data = beneath.map((chance, cell) => 0.8 * chance + inside.data[cell] ** 0.7 - 0.45);
  const gap = followGap(rasterOf(cloth, data), cloth).data;
  // A mere neckline is better seen by the head alone.
  const chest = middle(look.marks.shoulder).y + 0.1 * span(look.marks.shoulder);
  const neckCells = Math.round(((chest - look.square.y) / look.square.height) * cloth.height) * cloth.width;
  if (gap.findLastIndex((share) => share > 0.5) < neckCells + 0.3 * gap.length) return look;
  const layers = {
    ...look.layers,
    inside: rasterOf(
      inside,
      inside.data.map((chance, cell) => chance + gap[cell] * front.data[cell]),
    ),
    front: rasterOf(
      front,
      front.data.map((chance, cell) => chance * (1 - gap[cell])),
    ),
  };
  return { ...look, layers };
}
