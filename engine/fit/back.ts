import { Part, type Bodice } from '../garment/garment';
import type { Sketch } from '../garment/sketch';
import { bothSides, middle, span } from '../geometry/point';
import { mix } from '../geometry/scalar';
import { boundsOf, select } from '../picture/convert';
import { meshOver, type Drape } from './drape';
import type { Figure } from './figure/figure';
import { Level } from './figure/proportions';
import type { Panel, Stitch } from './panel';

/** A neckline wider than this many necks lies low on the back, where the shoulders hide it. */
const CLOSE_COLLAR = 1.3;
/** In widths across the shoulders: a hood that is shown up is this tall, and let down it has this box about the neck. */
const RAISED = 0.35;
const LET_DOWN = { half: 0.32, above: 0.15, below: 0.2 };

const isBack: Panel['holds'] = (part) => part === Part.hood || part === Part.inside;

/** What shows behind the neck: the inside of a close collar, and a hood, which is worn down. `front` is the front's mesh. */
export function backOf(
  figure: Figure,
  sketch: Sketch,
  { shoulder, neck }: Bodice,
  drape: Drape,
  front: Stitch[][],
): Panel[] {
  const [centre, wide] = [middle(neck ?? shoulder), span(shoulder)];
  const hood = boundsOf(select(sketch, [Part.hood]));
  const { step } = sketch;
  if (hood && centre.y - hood.y * step > RAISED * wide) {
    // Its dome is squashed into the roll that lies on the shoulders.
    const dome = {
      x: hood.x * step,
      y: hood.y * step,
      width: hood.width * step,
      height: 0.7 * (centre.y - hood.y * step),
    };
    const letDown: Drape = (from) => {
      const x = centre.x + wide * mix(-LET_DOWN.half, LET_DOWN.half, (from.x - dome.x) / dome.width);
      const y = centre.y + wide * mix(-LET_DOWN.above, LET_DOWN.below, (from.y - dome.y) / dome.height);
      return Object.assign(drape({ x, y }), { from });
    };
    return [{ role: 'back', holds: isBack, rows: meshOver(letDown, dome, 0.1 / dome.width) }];
  }
  const collared =
    neck && span(bothSides((side) => drape(neck[side]).to)) < CLOSE_COLLAR * span(figure.shoulders.neckTop);
  const rows = front.filter(([{ level }]) => level < Level.shoulder);
  const holds: Panel['holds'] = (part, x, y) =>
    isBack(part, x, y) && ((x - centre.x) / 0.36) ** 2 + (Math.min(0, y - centre.y) / 0.13) ** 2 < wide ** 2;
  return (hood || collared) && rows.length > 2 ? [{ role: 'back', holds, rows }] : [];
}
