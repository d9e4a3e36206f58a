import { mix, smoothstep } from '../../geometry/scalar';
import { newPicture, type Picture } from '../../picture/raster';
import { samplePicture } from '../../picture/sample';
import { writable } from '../canvas';
import { brightness, colourAt, eachChannel, type Colour } from '../light';
import { seededNoise } from '../noise';
import { blankPatch, cellAt, soften, type Patch } from '../patch';
import { spread, type Stage } from '../stage';
import { Owner } from './skinMap';

const noise = seededNoise(3);
/** Light scatters in skin, so its shadows keep their red. */
const SHADOW_DEPTH: Colour = [0.86, 1.19, 1.42];

/** How a person's skin takes the light, by channel. */
interface Response {
  /** The gain that a shade of 1 more adds. */
  depths: Colour;
  /** What the light's own colour adds in a highlight. */
  glint: Colour;
}

/** Cameras compress bright tones, so pale skin shows less contrast. Highlights show most on dark skin. */
function responseOf({ skin: { tone }, light }: Stage): Response {
  const level = brightness(tone);
  return {
    depths: eachChannel((c) => SHADOW_DEPTH[c] * mix(1.15, 0.68, smoothstep(90, 225, level))),
    glint: eachChannel((c) => (255 * light.white[c] - tone[c]) * (0.5 + (0.5 * level) / 255)),
  };
}

/** From 0 to 1: how much skin at a shade mirrors the light. */
const sheenAt = (shade: number): number => 0.1 * smoothstep(0.96, 1.18, shade);

/** 1 on real skin that stays as it is, and is neither in deep shadow nor in glare. */
function seedsOf({ photo, skin: { tone, owners } }: Stage, { box, cell, field }: Patch, need: Patch): Patch {
  const seeds = blankPatch(box, cell);
  for (let at = 0; at < field.data.length; at++) {
    if (!field.data[at] || need.field.data[at] >= 0.14) continue;
    const index = (box.y + Math.floor(at / field.width) * cell) * photo.width + box.x + (at % field.width) * cell;
    const level = brightness(colourAt(photo, index)) / brightness(tone);
    if (level > 0.55 && level < 1.6 && owners.data[index] !== Owner.head) seeds.field.data[at] = 1;
  }
  return seeds;
}

/** A seed's colour, had it faced the camera. */
function unlitAt(
  photo: Picture,
  { depths, glint }: Response,
  seeds: Patch,
  shades: Patch,
  x: number,
  y: number,
): Colour | undefined {
  if (!cellAt(seeds, x, y)) return undefined;
  const [colour, shade] = [colourAt(photo, y * photo.width + x), cellAt(shades, x, y)];
  return eachChannel((c) => Math.max(0, colour[c] - glint[c] * sheenAt(shade)) / (1 + (shade - 1) * depths[c]));
}

/** A form's light on the person's tone, which gives way to the real skin's own colour near where that is `shown`. */
export function complexionOf(stage: Stage, shades: Patch, shown: Patch, need: Patch): Picture {
  const { photo, figure, skin } = stage;
  const { box, cell, field } = shades;
  const { stature } = figure;
  const response = responseOf(stage);
  const seeds = seedsOf(stage, shown, need);
  const nearby = spread(box, 2 * cell, unlitAt.bind(null, photo, response, seeds, shades));
  const seeded = soften(seeds, 0.025 * stature).field.data;

  const colours = newPicture(field);
  const [pixels, local] = [writable(colours), Float32Array.from([...skin.tone, 255])];
  const [tone, depths, glint] = [skin.tone, response.depths, response.glint].map((colour) => new Float64Array(colour));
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
      const flush = noise(34 * u, 20 * v);
      const mottle = noise(130 * u, 90 * v + 9);
      const brightened = field.data[at] + 0.022 * flush + 0.013 * mottle;
      const gloss = sheenAt(field.data[at]) * (1 + 0.3 * flush + 0.15 * mottle);
      for (let c = 0; c < 3; c++) {
        pixels[4 * at + c] =
          mix(tone[c], local[c], trust) * (1 + (brightened - 1) * depths[c]) + glint[c] * gloss - (c ? 0 : 1.5 * flush);
      }
    }
  }
  return colours;
}
