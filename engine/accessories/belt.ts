import { Refusal } from '@tryon/contract';
import { type Body, Region } from '../body/body';
import type { Figure } from '../fit/figure/figure';
import { Level } from '../fit/figure/proportions';
import { regionAt } from '../fit/figure/survey';
import { edgeOf, type Row, rowAt } from '../fit/figure/trunk';
import { steps } from '../geometry/curve';
import { across, add, between, type Point } from '../geometry/point';
import { mix } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import type { Picture } from '../picture/raster';
import { clipBox, resize, wholeOf } from '../picture/resize';
import type { Placement, Sticker } from '../render/placement';
import { lengthOf, outlineOf, runInColumn, stick } from './shape';

/** In statures. */
const BELT = { width: 0.021, sag: 0.007 };
const WAISTBANDS: readonly (number | undefined)[] = [Region.trousers, Region.skirt, Region.belt];

/** On the waistband if it shows; else at the waist, over the top or dress. */
function waistRow(body: Body, { trunk }: Figure): Row {
  const rows = steps(30, (share) => rowAt(trunk, mix(Level.waist - 0.03, Level.hip, share)));
  const band = rows.find(({ centre }) => WAISTBANDS.includes(regionAt(body, centre)));
  return rowAt(trunk, band ? band.level + BELT.width / 2 : Level.waist + 0.01);
}

/** A belt is shown coiled with its buckle in front, or laid out with its buckle at the thicker end. */
export async function placeBelt(body: Body, figure: Figure, cutout: Picture): Promise<Placement> {
  const row = waistRow(body, figure);
  if (row.centre.y > body.regions.height) {
    throw new Refusal('body_part_not_visible', 'The waist is not in the photo, so a belt cannot be shown.');
  }
  const outline = outlineOf(cutout);
  const box = boundsOf(outline) ?? wholeOf(cutout);
  const runAt = (share: number): ReturnType<typeof runInColumn> => runInColumn(outline, box.x + share * box.width);
  const coiled = box.width < 3.5 * box.height;
  const slice = coiled ? 0.14 : 0.45;
  const { end } = runAt(slice);
  // Above the front of a coil lies the inside of its back.
  const thickness = Math.max(0.2 * box.height, (coiled ? 0.7 : 1) * lengthOf(runAt(slice)));
  const down = across({ x: -row.right.x, y: -row.right.y });
  const zoom = (BELT.width * figure.stature) / thickness;
  const along = (share: number): Point =>
    add(
      between(edgeOf(row, 'left'), edgeOf(row, 'right'), share),
      down,
      (Math.sin(Math.PI * share) - 1) * BELT.sag * figure.stature,
    );

  const cut = clipBox({ x: box.x + slice * box.width, y: end - thickness, width: 2, height: thickness }, cutout);
  const length = Math.ceil(row.reach.left + row.reach.right);
  const picture = await resize(cutout, { width: length, height: Math.ceil(thickness * zoom) }, cut);
  const strap: Sticker = {
    picture,
    rows: [0, 1].map((edge) =>
      steps(13, (share) => ({
        from: { x: share * length, y: edge * picture.height },
        to: add(along(share), down, (edge - 0.5) * picture.height),
      })),
    ),
  };
  const reach = 0.75 * thickness;
  const atEnd = lengthOf(runAt(0.03)) > lengthOf(runAt(0.97)) ? reach : box.width - reach;
  const x = box.x + (coiled ? box.width / 2 : atEnd);
  const y = coiled ? box.y + box.height - reach : box.y + box.height / 2;
  const buckle = stick(cutout, { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach }, (from) =>
    add(add(along(0.5), row.right, (from.x - x) * zoom), down, (from.y - y) * zoom),
  );
  return { layer: 'overClothes', replaces: [], stickers: [strap, buckle] };
}
