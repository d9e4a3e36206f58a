import { Region } from '../../body/body';
import type { Point } from '../../geometry/point';
import { clamp, mix, smoothstep } from '../../geometry/scalar';
import { newPicture, type Box, type Picture } from '../../picture/raster';
import { clipBox, growBox } from '../../picture/resize';
import { samplePicture } from '../../picture/sample';
import { Surface, writable, type Wash } from '../canvas';
import { coverAt, type Sewn } from '../cloth/sew';
import { brightness, colourAt, eachChannel, type Colour } from '../light';
import { seededNoise } from '../noise';
import { blankPatch, boxAround, mapPatch, overlapOf, soften, valueAt, type Patch } from '../patch';
import { sculpt } from '../relief';
import { spread, type Stage } from '../stage';
import { HEM_SHADOW, isErased, type Undressed } from '../undress';
import { sheenAt, type Form } from './form';
import { Owner } from './skinMap';

export interface NewSkin extends Wash {
  /** Its matte, had it not melted into the skin beside it. */
  whole: Patch;
}

/** A form, sampled over its box. */
interface Survey extends Record<'depth' | 'share' | 'distinct' | 'shade' | 'sheen', Patch> {
  /** 1 well inside the form, where old clothes hid it. */
  hidden: Patch;
  /** 1 well inside the form, where its real skin shows. */
  shown: Patch;
}

const noise = seededNoise(3);
/** Light scatters in skin, so its shadows keep their red. */
const SHADOW_DEPTH: Colour = [0.86, 1.19, 1.42];

/** A channel's gain at a shade. Cameras compress bright tones, so pale skin shows less contrast. */
function lighting(tone: Colour): (shade: number, channel: number) => number {
  const depths = SHADOW_DEPTH.map((depth) => depth * mix(1.15, 0.68, smoothstep(90, 225, brightness(tone))));
  return (shade, channel) => 1 + (shade - 1) * depths[channel];
}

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
      const touch = form.at(x, y);
      if (touch.depth < 0) continue;
      form.light(touch);
      if (touch.share > 0.5) inView.push({ x, y });
      // One point in view stands for its neighbours.
      x += 2 * step;
    }
  }
  return inView.length ? boxAround(inView, 0, photo) : undefined;
}

function survey(
  { photo, figure, skin, light }: Stage,
  undressed: Undressed,
  form: Form,
  owner: number,
  box: Box,
): Survey {
  const { off } = undressed;
  const isInOldShadow = (x: number, y: number, index: number): boolean => {
    const away =
      (valueAt(undressed.distance, x, y) || Infinity) /
      (HEM_SHADOW[owner === Owner.legs ? 'leg' : 'arm'] * figure.stature);
    return (
      owner !== Owner.trunk &&
      away < 1 &&
      brightness(colourAt(photo, index)) < mix(0.8, 0.55, away) * brightness(skin.tone)
    );
  };
  const cell = clamp(Math.round(figure.stature / 500), 1, 4);
  const { shade } = sculpt({ box, cell, stature: figure.stature, light, place: form.place }, form.ridges);
  const [depth, share, distinct, sheen, hidden, shown] = Array.from({ length: 6 }, () => blankPatch(box, cell));
  for (let row = 0, at = 0; row < depth.field.height; row++) {
    for (let column = 0; column < depth.field.width; column++, at++) {
      const x = box.x + (column + 0.5) * cell;
      const y = box.y + (row + 0.5) * cell;
      const touch = form.at(x, y);
      depth.field.data[at] = touch.depth;
      if (touch.depth < -2 * cell - 2) continue;
      form.light(touch);
      share.field.data[at] = touch.share;
      distinct.field.data[at] = touch.distinct;
      sheen.field.data[at] = sheenAt((shade.field.data[at] += touch.shade));
      if (touch.depth < 0.006 * figure.stature) continue;
      const index = Math.floor(y) * photo.width + Math.floor(x);
      if (off.data[index] || (owner === Owner.trunk && isErased(undressed, x | 0, y | 0))) hidden.field.data[at] = 1;
      else if (owner === Owner.trunk && skin.owners.data[index] === Owner.head) shown.field.data[at] = 1;
      else if (skin.owners.data[index] === owner) (isInOldShadow(x, y, index) ? hidden : shown).field.data[at] = 1;
    }
  }
  return { depth, share, distinct, shade, sheen, hidden, shown };
}

/** The form's light on the person's tone, which near real skin gives way to that skin's own colour. */
function colourIn(
  { photo, figure, skin: { tone, owners }, light }: Stage,
  { shade, sheen, shown }: Survey,
  need: Patch,
): Picture {
  const { box, cell, field } = shade;
  const { stature } = figure;
  const [toneLevel, lit] = [brightness(tone), lighting(tone)];
  // What the light's own colour adds in a highlight; it shows most on dark skin.
  const glint = eachChannel((c) => (255 * light.white[c] - tone[c]) * (0.5 + (0.5 * toneLevel) / 255));
  const seeds = mapPatch(shown, (value, at, x, y) => {
    const level = value && brightness(colourAt(photo, y * photo.width + x)) / toneLevel;
    return Number(
      need.field.data[at] < 0.14 && level > 0.55 && level < 1.6 && owners.data[y * photo.width + x] !== Owner.head,
    );
  });
  const nearby = spread(box, 2 * cell, (x, y) => {
    const at = Math.floor((y - box.y) / cell) * field.width + Math.floor((x - box.x) / cell);
    if (!seeds.field.data[at]) return undefined;
    return eachChannel(
      (c) =>
        Math.max(0, photo.data[4 * (y * photo.width + x) + c] - glint[c] * sheen.field.data[at]) /
        lit(field.data[at], c),
    );
  });
  const seeded = soften(seeds, 0.025 * stature).field.data;

  const colours = newPicture(field);
  const [pixels, local] = [writable(colours), Float32Array.from([...tone, 255])];
  for (let y = 0, at = 0; y < field.height; y++) {
    for (let x = 0; x < field.width; x++, at++) {
      if (field.data[at] < 0.25) continue;
      if (nearby)
        samplePicture(
          nearby,
          ((x + 0.5) * nearby.width) / field.width - 0.5,
          ((y + 0.5) * nearby.height) / field.height - 0.5,
          local,
        );
      const trust = 0.25 + 0.75 * smoothstep(0, 0.1, seeded[at]);
      const u = (box.x + x * cell) / stature;
      const v = (box.y + y * cell) / stature;
      const [flush, mottle] = [noise(34 * u, 20 * v), noise(130 * u, 90 * v + 9)];
      const brightened = field.data[at] + 0.022 * flush + 0.013 * mottle;
      const gloss = sheen.field.data[at] * (1 + 0.3 * flush + 0.15 * mottle);
      for (let c = 0; c < 3; c++) {
        pixels[4 * at + c] =
          (tone[c] + (local[c] - tone[c]) * trust) * lit(brightened, c) + glint[c] * gloss - (c ? 0 : 1.5 * flush);
      }
    }
  }
  return colours;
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
  const { depth, share, hidden, shown } = surveyed;

  // It fades over the real skin's last stretch, which lay in the old clothes' shadow.
  const [nearHidden, nearShown] = [hidden, shown].map((patch) => soften(patch, form.blend * figure.stature));
  const need = mapPatch(nearHidden, (value, at) => (value > 1e-4 ? value / (value + nearShown.field.data[at]) : 0));

  const { cell, field } = depth;
  const [matte, whole] = [blankPatch(box), blankPatch(box)];
  for (let y = box.y, at = 0; y < box.y + box.height; y++) {
    const coarseRow = Math.floor((y - box.y) / cell) * field.width;
    for (let x = box.x, index = y * photo.width + x; x < box.x + box.width; x++, at++, index++) {
      const coarse = coarseRow + Math.floor((x - box.x) / cell);
      if (field.data[coarse] < -cell - 1 || !share.field.data[coarse] || !need.field.data[coarse]) continue;
      const real = skin.owners.data[index] === owner;
      const region = body.regions.data[index];
      if (!real && region !== Region.hair && region !== Region.background && !isErased(undressed, x, y)) continue;
      const shape = clamp(0.75 * valueAt(depth, x + 0.5, y + 0.5) + 0.5, 0, 1);
      const needed = valueAt(need, x + 0.5, y + 0.5);
      // Beside real skin, the real outline stands.
      const wanted =
        region === Region.background ? smoothstep(0.4, 0.9, needed) : smoothstep(0.02, real ? 0.36 : 0.25, needed);
      // It fades out over the real skin only. Anywhere else, half of it would be a ghost.
      const part = valueAt(share, x + 0.5, y + 0.5);
      const beyond = Math.max(inView.x - x, x - inView.x - inView.width, inView.y - y, y - inView.y - inView.height);
      const alpha =
        shape * (real ? part : smoothstep(0.85, 0.97, part)) * wanted * smoothstep(room, 0.5 * room, beyond);
      whole.field.data[at] = alpha;
      if (alpha) matte.field.data[at] = alpha * valueAt(surveyed.distinct, x + 0.5, y + 0.5);
    }
  }
  return { matte, whole, colours: colourIn(stage, surveyed, need), grain: 1.5 * light.grain, surface: Surface.drawn };
}
