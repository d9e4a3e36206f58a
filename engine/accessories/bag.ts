import { type Body, Region } from '../body/body';
import type { Figure } from '../fit/figure/figure';
import { Level } from '../fit/figure/proportions';
import { edgeOf, rowAt } from '../fit/figure/trunk';
import { steps } from '../geometry/curve';
import { across, add, between, direction, distance, OUTWARD, type Point, SIDES } from '../geometry/point';
import { components } from '../picture/components';
import { boundsOf } from '../picture/convert';
import { dilate, erode } from '../picture/distance';
import { type Box, newMask, newPicture, type Picture } from '../picture/raster';
import { wholeOf } from '../picture/resize';
import { sample } from '../picture/sample';
import { type Colour, usualColour } from '../render/light';
import type { Placement, Sticker } from '../render/placement';
import { faded, outlineOf, roughOutlineOf, runInColumn, runInRow, stick, unclear } from './shape';

/** In statures: the side of a square as large as a bag without its handles. One that has none is smaller. */
const BAG_SIDE = { handled: 0.165, plain: 0.115 };
const STRAP_WIDTH = 0.007;

/** The bag without its handles and straps. */
function pouchOf(cutout: Picture): Picture {
  const outline = roughOutlineOf(cutout);
  const core = newMask(outline);
  for (const pixel of components(erode(outline, 7)).find(({ value }) => value)?.pixels ?? []) core.data[pixel] = 255;
  const [pouch, zoom] = [dilate(core, 9.5), outline.width / cutout.width];
  return faded(cutout, ({ x, y }) => sample(pouch, x * zoom - 0.5, y * zoom - 0.5) / 255);
}

/** A strap, darker at its edges. It bows a little, as it does over a body. */
function strap(colour: Colour, top: Point, bottom: Point, width: number, bow: number): Sticker {
  const picture = newPicture({ width: Math.ceil(2 * width) + 2, height: Math.ceil(2 * distance(top, bottom)) + 1 });
  for (let pixel = 0; pixel < picture.width * picture.height; pixel++) {
    const aside = Math.abs((2 * (pixel % picture.width)) / (picture.width - 1) - 1);
    picture.data.set([...colour.map((level) => level * (1 - 0.45 * aside ** 3)), aside < 1 ? 255 : 0], 4 * pixel);
  }
  const sideways = across(direction(top, bottom));
  const rows = steps(12, (down) =>
    [0, picture.width].map((x) => ({
      from: { x, y: down * picture.height },
      to: add(between(top, bottom, down), sideways, (x - picture.width / 2) / 2 + bow * Math.sin(Math.PI * down)),
    })),
  );
  return { picture, rows };
}

const hang = (picture: Picture, grip: Point, at: Point, zoom: number): Sticker =>
  stick(picture, wholeOf(picture), ({ x, y }) => ({ x: at.x + (x - grip.x) * zoom, y: at.y + (y - grip.y) * zoom }));

/** At the side, on a strap from each end up to the shoulder. */
function slung(
  { regions }: Body,
  { arms, shoulders, trunk, stature }: Figure,
  pouch: Picture,
  box: Box,
  zoom: number,
): Sticker[] {
  const side = arms.left.far ? 'right' : 'left';
  const hip = edgeOf(rowAt(trunk, Level.waist + 0.01), side);
  const rest = {
    x: hip.x - OUTWARD[side] * 0.008 * stature,
    y: Math.min(hip.y, regions.height - 0.8 * box.height * zoom),
  };
  const grip = { x: box.x + box.width / 2, y: box.y };
  const line = shoulders.lines[side];
  const [outline, colour] = [outlineOf(pouch), usualColour(pouch)];
  const straps = [-0.3, 0.3].map((share) => {
    const { start } = runInColumn(outline, grip.x + share * box.width);
    const end = add(rest, { x: share * box.width, y: start - box.y + 0.15 * box.height }, zoom);
    return strap(
      colour,
      line[Math.round(0.6 * (line.length - 1))],
      end,
      STRAP_WIDTH * stature,
      0.015 * share * stature,
    );
  });
  return [...straps, hang(pouch, grip, rest, zoom)];
}

/** Carried by its handles in a hand that hangs in view; otherwise slung from the shoulder. */
export function placeBag(body: Body, figure: Figure, cutout: Picture): Placement {
  const [{ pose, regions }, { arms, stature }] = [body, figure];
  const [outline, pouch] = [outlineOf(cutout), pouchOf(cutout)];
  const [whole, box] = [boundsOf(outline), boundsOf(outlineOf(pouch))];
  if (!whole || !box) throw unclear('bag');
  const handled = box.y - whole.y > 0.06 * box.height || box.height > 1.1 * box.width;
  const zoom = (BAG_SIDE[handled ? 'handled' : 'plain'] * stature) / Math.sqrt(box.width * box.height);
  const hand = SIDES.find(
    (side) =>
      !arms[side].behind &&
      !arms[side].pocket &&
      arms[side].fingertips.y > pose.wrist[side].y + 0.06 * stature &&
      pose.wrist[side].y > pose.elbow[side].y + 0.1 * stature &&
      arms[side].fingertips.y + 0.75 * whole.height * zoom < regions.height,
  );
  const placement = (stickers: Sticker[]): Placement => ({ layer: 'overClothes', replaces: [Region.bag], stickers });
  if (!hand || !handled) return placement(slung(body, figure, pouch, box, zoom));
  const { start, end } = runInRow(outline, whole.y + 0.03 * whole.height);
  const grip = { x: (start + end) / 2, y: whole.y };
  return placement([hang(cutout, grip, between(pose.wrist[hand], arms[hand].fingertips, 0.55), zoom)]);
}
