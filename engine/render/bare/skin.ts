import { Region } from '../../body/body';
import type { Point } from '../../geometry/point';
import { clamp, mix, smoothstep } from '../../geometry/scalar';
import type { Box } from '../../picture/raster';
import { clipBox, growBox } from '../../picture/resize';
import { interpolate } from '../../picture/sample';
import { Surface, type Wash } from '../canvas';
import { coverAt, type Sewn } from '../cloth/sew';
import { brightness, colourAt } from '../light';
import { blankPatch, boxAround, overlapOf, soften, valueAt, type Patch } from '../patch';
import { sculpt } from '../relief';
import type { Stage } from '../stage';
import { HEM_SHADOW, isErased, type Undressed } from '../undress';
import { complexionOf } from './complexion';
import type { Form } from './form';
import { Owner } from './skinMap';

export interface NewSkin extends Wash {
  /** Its matte, had it not melted into the skin beside it. */
  whole: Patch;
}

/** A form, sampled over its box. */
interface Survey extends Record<'depth' | 'share' | 'distinct' | 'shade', Patch> {
  /** 1 well inside the form, where old clothes hid it. */
  hidden: Patch;
  /** 1 well inside the form, where its real skin shows. */
  shown: Patch;
}

/** A form's depth changes by at most this much from one pixel to the next. */
const STEEPEST = 1.5;

/** The box around the part of a form that was painted out and that new clothes leave in view. */
function boxInView(
  { photo, figure }: Stage,
  undressed: Undressed,
  form: Form,
  whole: Box,
  clothes: Sewn[],
): Box | undefined {
  const step = Math.ceil(0.004 * figure.stature);
  const inView: Point[] = [];
  for (let y = whole.y; y < whole.y + whole.height; y += step) {
    for (let x = whole.x; x < whole.x + whole.width; x += step) {
      if (!isErased(undressed, x, y) || coverAt(clothes, x, y) > 0.97) continue;
      const touch = form.at(x, y, 0);
      if (touch.depth < 0) continue;
      if (touch.share > 0.5) inView.push({ x, y });
      // One point in view stands for its neighbours.
      x += 2 * step;
    }
  }
  return inView.length ? boxAround(inView, 0, photo) : undefined;
}

function isInOldShadow(
  { photo, figure, skin }: Stage,
  { distance }: Undressed,
  owner: number,
  x: number,
  y: number,
): boolean {
  if (owner === Owner.trunk) return false;
  const away =
    (valueAt(distance, x, y) || Infinity) / (HEM_SHADOW[owner === Owner.legs ? 'leg' : 'arm'] * figure.stature);
  const index = Math.floor(y) * photo.width + Math.floor(x);
  return away < 1 && brightness(colourAt(photo, index)) < mix(0.8, 0.55, away) * brightness(skin.tone);
}

function survey(stage: Stage, undressed: Undressed, form: Form, owner: number, box: Box): Survey {
  const { photo, figure, skin, light } = stage;
  const { off } = undressed;
  const cell = clamp(Math.round(figure.stature / 500), 1, 4);
  const { shade } = sculpt({ box, cell, stature: figure.stature, light, place: form.place }, form.ridges);
  const [depth, share, distinct, hidden, shown] = Array.from({ length: 5 }, () => blankPatch(box, cell));
  const outside = -2 * cell - 2;
  for (let row = 0, at = 0; row < depth.field.height; row++) {
    for (let column = 0; column < depth.field.width; column++, at++) {
      const x = box.x + (column + 0.5) * cell;
      const y = box.y + (row + 0.5) * cell;
      // Far outside, the cell before tells that this one is outside too.
      const atMost = column ? depth.field.data[at - 1] + STEEPEST * cell : 0;
      const touch = atMost < outside ? undefined : form.at(x, y, outside);
      depth.field.data[at] = touch ? touch.depth : atMost;
      if (!touch || touch.depth < outside) continue;
      share.field.data[at] = touch.share;
      distinct.field.data[at] = touch.distinct;
      shade.field.data[at] += touch.shade;
      if (touch.depth < 0.006 * figure.stature) continue;
      const index = Math.floor(y) * photo.width + Math.floor(x);
      if (off.data[index] || (owner === Owner.trunk && isErased(undressed, x | 0, y | 0))) hidden.field.data[at] = 1;
      else if (owner === Owner.trunk && skin.owners.data[index] === Owner.head) shown.field.data[at] = 1;
      else if (skin.owners.data[index] === owner)
        (isInOldShadow(stage, undressed, owner, x, y) ? hidden : shown).field.data[at] = 1;
    }
  }
  return { depth, share, distinct, shade, hidden, shown };
}

/** From 1 where new skin is needed to 0. It fades over the real skin's last stretch, which lay in the old clothes' shadow. */
function needOf({ hidden, shown }: Survey, reach: number): Patch {
  const need = soften(hidden, reach);
  const [{ data }, nearShown] = [need.field, soften(shown, reach).field.data];
  for (let at = 0; at < data.length; at++) data[at] = data[at] > 1e-4 ? data[at] / (data[at] + nearShown[at]) : 0;
  return need;
}

/** Draws a part of the body where old clothes hid it. `owner` is that of the real skin that it joins, and `clothes` lie over it. */
export function newSkin(
  stage: Stage,
  undressed: Undressed,
  form: Form,
  owner: number,
  clothes: Sewn[],
): NewSkin | undefined {
  const { body, photo, figure, skin, light } = stage;
  const around = boxAround(form.outline, form.margin, photo);
  const inView = boxInView(stage, undressed, form, around, clothes);
  const room = 5.5 * form.blend * figure.stature;
  const box = inView && overlapOf(around, clipBox(growBox(inView, room), photo));
  if (!box) return undefined;
  const surveyed = survey(stage, undressed, form, owner, box);
  const need = needOf(surveyed, form.blend * figure.stature);

  const { cell, field } = need;
  const { width, height, data: needs } = field;
  const [depths, shares, distinct] = [surveyed.depth, surveyed.share, surveyed.distinct].map(({ field }) => field.data);
  const [matte, whole] = [blankPatch(box), blankPatch(box)];
  for (let y = box.y; y < box.y + box.height; y++) {
    const v = (y + 0.5 - box.y) / cell - 0.5;
    for (
      let left = box.x, coarse = Math.floor((y - box.y) / cell) * width;
      left < box.x + box.width;
      left += cell, coarse++
    ) {
      if (depths[coarse] < -cell - 1 || !shares[coarse] || needs[coarse] < 0.005) continue;
      for (let x = left; x < Math.min(left + cell, box.x + box.width); x++) {
        const real = skin.owners.data[y * photo.width + x] === owner;
        const region = body.regions.data[y * photo.width + x];
        if (!real && region !== Region.hair && region !== Region.background && !isErased(undressed, x, y)) continue;
        const u = (x + 0.5 - box.x) / cell - 0.5;
        const shape =
          depths[coarse] > 2 * cell ? 1 : clamp(0.75 * interpolate(depths, width, height, u, v) + 0.5, 0, 1);
        const needed = interpolate(needs, width, height, u, v);
        // Beside real skin, the real outline stands.
        const wanted =
          region === Region.background ? smoothstep(0.4, 0.9, needed) : smoothstep(0.02, real ? 0.36 : 0.25, needed);
        // It fades out over the real skin only. Anywhere else, half of it would be a ghost.
        const part = interpolate(shares, width, height, u, v);
        const beyond = Math.max(inView.x - x, x - inView.x - inView.width, inView.y - y, y - inView.y - inView.height);
        const alpha =
          shape * (real ? part : smoothstep(0.85, 0.97, part)) * wanted * smoothstep(room, 0.5 * room, beyond);
        const at = (y - box.y) * box.width + x - box.x;
        whole.field.data[at] = alpha;
        matte.field.data[at] = alpha * (distinct[coarse] === 1 ? 1 : interpolate(distinct, width, height, u, v));
      }
    }
  }
  const colours = complexionOf(stage, surveyed.shade, surveyed.shown, need);
  return { matte, whole, colours, grain: 1.5 * light.grain, surface: Surface.drawn };
}
