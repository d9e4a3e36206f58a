import { Refusal } from '@tryon/contract';
import { type Body, Region } from '../body/body';
import { straighten } from '../garment/straighten';
import { across, add, direction, dot, middle, type Point, span, subtract } from '../geometry/point';
import { clamp, median, mix } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { newMask, type Picture } from '../picture/raster';
import { wholeOf } from '../picture/resize';
import type { Placement } from '../render/placement';
import { lengthOf, outlineOf, runInColumn, runInRow, stick, unclear } from './shape';

/** In heights of the face, from brow to chin. */
const HAT = { width: 1.14, aboveEyes: 0.15, lowest: 0.85, tallest: 1 };

/** Turns a hat so that its lower edge is level, as one from a tilted head is not. */
function levelled(cutout: Picture): Picture {
  const outline = outlineOf(cutout);
  const box = boundsOf(outline);
  if (!box) throw unclear('hat');
  const rimAt = (share: number): number => runInColumn(outline, box.x + share * box.width).end;
  const tilt = Math.atan(
    median([0.15, 0.22, 0.3].map((off) => (rimAt(0.5 + off) - rimAt(0.5 - off)) / (2 * off * box.width))),
  );
  return Math.abs(tilt) > 0.12 ? straighten(cutout, newMask(cutout), clamp(tilt, -0.5, 0.5)).cutout : cutout;
}

export function placeHat({ pose, face }: Body, pictured: Picture): Placement {
  const eyes = middle(pose.eye);
  if (eyes.y < 0.5 * face.height) {
    throw new Refusal('body_part_not_visible', 'The top of the head is not in the photo, so a hat cannot be shown.');
  }
  const cutout = levelled(pictured);
  const outline = outlineOf(cutout);
  const box = boundsOf(outline) ?? wholeOf(cutout);
  // Halfway down, a hat is all crown: its brim starts lower.
  const crown = runInRow(outline, box.y + 0.5 * box.height);
  if (lengthOf(crown) < 0.3 * box.width || lengthOf(runInColumn(outline, box.x + box.width / 2)) < 0.5 * box.height)
    throw unclear('hat');
  const centre = (crown.start + crown.end) / 2;
  const rim = runInColumn(outline, centre).end;
  // With no brim, it is the widest part that goes round the head.
  const band = box.width < 1.35 * lengthOf(crown) ? mix(lengthOf(crown), box.width, 0.75) : lengthOf(crown);
  const zoom = (HAT.width * face.height) / band;
  const height = Math.max(rim - box.y, 0.5 * box.height);
  const rise = clamp(height * zoom, HAT.lowest * face.height, HAT.tallest * face.height) / height;

  const right = direction(pose.eye.left, pose.eye.right);
  const up = across(right);
  // When the head turns, the skull stays between the ears while the eyes move aside.
  const aside = clamp(dot(subtract(middle(pose.ear), eyes), right), -span(pose.eye), span(pose.eye));
  const brow = add(add(eyes, right, aside), up, HAT.aboveEyes * face.height);
  const place = ({ x, y }: Point): Point => add(add(brow, right, (x - centre) * zoom), up, (rim - y) * rise);
  return { layer: 'overAll', replaces: [Region.hat], stickers: [stick(cutout, wholeOf(cutout), place)] };
}
