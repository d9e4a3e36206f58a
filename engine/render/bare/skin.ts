import { Region } from '../../body/body';
import { clamp, quantile, smoothstep } from '../../geometry/scalar';
import { newPicture } from '../../picture/raster';
import { samplePicture } from '../../picture/sample';
import { seededNoise, Surface, writable, type Wash } from '../canvas';
import { brightness, colourAt, eachChannel, medianColour, pixelsWhere, type Colour } from '../light';
import { blankPatch, boxAround, mapPatch, soften, valueAt, type Patch } from '../patch';
import { spread, type Stage } from '../stage';
import type { Undressed } from '../undress';
import type { Form, Touch } from './anatomy';

export interface NewSkin extends Wash {
  levels: Patch;
}

export interface SkinRequest {
  form: Form;
  /** The owners of the real skin that it joins. */
  joins: number[];
  /** From 0 to 1: how much of it is wanted at a point. */
  share: (touch: Touch, x: number, y: number) => number;
}

const noise = seededNoise(3);
/** Light scatters in skin, so its shadows keep their red. */
const SHADOW_DEPTH: Colour = [0.9, 1.08, 1.16];
const lit = (shade: number, channel: number): number => 1 + (shade - 1) * SHADOW_DEPTH[channel];

/** The person's colour where light falls evenly on them. */
export function skinTone({ body, photo }: Stage): Colour {
  const colours = pixelsWhere(body.regions.data.length, (index) => body.regions.data[index] === Region.skin).map(
    (index) => colourAt(photo, index),
  );
  const [low, high] = [0.45, 0.8].map((share) => quantile(colours.map(brightness), share));
  return medianColour(colours.filter((colour) => brightness(colour) >= low && brightness(colour) <= high));
}

/** Draws a part of the body where old clothes hid it, in colours carried on from the real skin that it meets. */
export function newSkin(
  stage: Stage,
  { off, distance }: Undressed,
  tone: Colour,
  { form, joins, share }: SkinRequest,
): NewSkin | undefined {
  const { body, photo, figure, skin, light } = stage;
  const { stature } = figure;
  const box = boxAround(form.outline, form.margin, photo);
  const [shape, shades, levels, core, hidden] = Array.from({ length: 5 }, () => blankPatch(box));
  let wanted = 0;
  for (let y = box.y, at = 0; y < box.y + box.height; y++) {
    for (let x = box.x, index = y * photo.width + x; x < box.x + box.width; x++, at++, index++) {
      if (!body.person.data[index]) continue;
      const touch = form.at(x + 0.5, y + 0.5);
      if (touch.depth < -2) continue;
      shape.field.data[at] = clamp(0.7 * touch.depth + 0.5, 0, 1) * share(touch, x, y);
      shades.field.data[at] = touch.shade;
      levels.field.data[at] = touch.level;
      if (touch.depth < 0.006 * stature || !(off.data[index] || joins.includes(skin.owners.data[index]))) continue;
      core.field.data[at] = 1;
      hidden.field.data[at] = Number(off.data[index] > 0);
      wanted += hidden.field.data[at] * shape.field.data[at];
    }
  }
  if (wanted < 1e-5 * stature ** 2) return undefined;

  // It fades over the real skin's last stretch, which lay in the old clothes' shadow.
  const blend = 0.008 * stature;
  const [nearCore, nearHidden] = [soften(core, blend).field.data, soften(hidden, blend).field.data];
  const matte = mapPatch(shape, (value, at, x, y) => {
    if (!value) return 0;
    const index = y * photo.width + x;
    const region = body.regions.data[index];
    const need = nearCore[at] > 1e-4 ? nearHidden[at] / nearCore[at] : 1;
    const inPerson = Math.min(1, body.person.data[index] / 200);
    if (joins.includes(skin.owners.data[index]))
      return value * inPerson * smoothstep(0.02, 0.36, need) * Number(nearHidden[at] > 0);
    const free = off.data[index] || region === Region.hair || valueAt(distance, x + 0.5, y + 0.5) === 1;
    return free ? value * inPerson * smoothstep(0.02, 0.25, need) : 0;
  });

  const toneLevel = brightness(tone);
  const isSeed = (x: number, y: number, at: number): boolean => {
    const index = y * photo.width + x;
    const level = brightness(colourAt(photo, index)) / toneLevel;
    return (
      core.field.data[at] > hidden.field.data[at] && nearHidden[at] < 0.16 * nearCore[at] && level > 0.55 && level < 1.6
    );
  };
  const seeds = mapPatch(core, (value, at, x, y) => value && Number(isSeed(x, y, at)));
  const cell = Math.max(1, Math.round(0.004 * stature));
  const nearby = spread(box, cell, (x, y) => {
    const at = (y - box.y) * box.width + x - box.x;
    return seeds.field.data[at]
      ? eachChannel((c) => photo.data[4 * (y * photo.width + x) + c] / lit(shades.field.data[at], c))
      : undefined;
  });
  const seeded = soften(seeds, 0.025 * stature).field.data;

  const colours = newPicture(box);
  const [pixels, local] = [writable(colours), Float32Array.from([...tone, 255])];
  for (let y = 0, at = 0; y < box.height; y++) {
    for (let x = 0; x < box.width; x++, at++) {
      if (!shades.field.data[at]) continue;
      if (nearby)
        samplePicture(
          nearby,
          ((x + 0.5) * nearby.width) / box.width - 0.5,
          ((y + 0.5) * nearby.height) / box.height - 0.5,
          local,
        );
      const trust = 0.35 + 0.65 * smoothstep(0, 0.12, seeded[at]);
      const [u, v] = [(box.x + x) / stature, (box.y + y) / stature];
      const flush = noise(38 * u, 26 * v);
      const shade = shades.field.data[at] + 0.011 * flush + 0.006 * noise(150 * u, 120 * v + 9);
      for (let c = 0; c < 3; c++)
        pixels[4 * at + c] = (tone[c] + (local[c] - tone[c]) * trust) * lit(shade, c) + (c ? 0 : -1.2 * flush);
    }
  }
  return { matte, colours, levels, grain: 1.1 * light.grain, surface: Surface.drawn };
}
