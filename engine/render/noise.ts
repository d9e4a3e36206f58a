import { createNoise2D } from 'simplex-noise';

/** From 0 to 1, and the same every run, so that a try-on can be repeated. */
export function seededRandom(seed: number): () => number {
  let count = 0;
  return () => Math.abs(Math.sin(seed * 97 + ++count * 12.9898) * 43758.5453) % 1;
}

export const seededNoise = (seed: number): ((x: number, y: number) => number) => createNoise2D(seededRandom(seed));

const GRAIN_SIDE = 256;
const grainNoise = seededNoise(1);
const GRAIN = Float32Array.from(
  { length: GRAIN_SIDE ** 2 },
  (_, index) => 2.2 * grainNoise(0.47 * (index % GRAIN_SIDE), 0.47 * Math.floor(index / GRAIN_SIDE)),
);

/** Noise with a spread of about 1. */
export const grainAt = (x: number, y: number): number => GRAIN[(y & 255) * GRAIN_SIDE + (x & 255)];
