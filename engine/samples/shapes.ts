import { Part } from '../garment/garment';
import { NO_CLOTH, type Sketch } from '../garment/sketch';
import { decodePicture } from '../picture/decode';
import { channel, toMask } from '../picture/convert';
import { type Mask, newMask } from '../picture/raster';
import { fill, rasterise } from './svg';

// Bare shapes, for testing the rules that tidy and measure a garment. Paths lie in a square of this side.
const SIDE = 200;

export const drawMask = async (path: string): Promise<Mask> =>
  toMask(
    channel(
      await decodePicture(await rasterise(fill(path, 'black'), { x: 0, y: 0, width: SIDE, height: SIDE }, SIDE)),
      3,
    ),
  );

/** Each part is drawn over those before it. */
export async function drawSketch(paths: Partial<Record<keyof typeof Part, string>>): Promise<Sketch> {
  const sketch = { ...newMask({ width: SIDE, height: SIDE }), step: 1 };
  sketch.data.fill(NO_CLOTH);
  for (const [name, path] of Object.entries(paths)) {
    const { data } = await drawMask(path);
    for (let i = 0; i < data.length; i++) if (data[i] > 127) sketch.data[i] = Part[name as keyof typeof Part];
  }
  return sketch;
}
