import { median } from './scalar';

export interface Reading {
  key: number;
  value: number;
  weight: number;
}

interface TrendOptions {
  /** How far along the key a reading counts. */
  reach: number;
  /** The value where no reading is near. */
  fallback: number;
  /** A reading this far off the trend counts half. */
  tolerance: number;
}

const FALLBACK_WEIGHT = 0.04;

function usualNear(readings: Reading[], key: number, reach: number): number {
  const near: number[] = [];
  for (const reading of readings) if (Math.abs(reading.key - key) < reach) near.push(reading.value);
  return median(near);
}

function meanNear(readings: Reading[], reach: number, fallback: number, key: number): number {
  let sum = fallback * FALLBACK_WEIGHT;
  let total = FALLBACK_WEIGHT;
  for (const reading of readings) {
    // The heavy tail carries the nearest readings across a gap.
    const falloff = 1 + ((reading.key - key) / reach) ** 2 / 2;
    const weight = reading.weight / (falloff * falloff * falloff);
    sum += reading.value * weight;
    total += weight;
  }
  return sum / total;
}

/** A smooth function through noisy readings, which outliers barely move. */
export function trend(readings: Reading[], { reach, fallback, tolerance }: TrendOptions): (key: number) => number {
  const trusted = readings.map(({ key, value, weight }) => {
    const usual = usualNear(readings, key, 2 * reach);
    return { key, value, weight: weight / (1 + ((value - usual) / tolerance) ** 2) };
  });
  return meanNear.bind(null, trusted, reach, fallback);
}

/** A trend that only sure readings, of weight 1 or more, may bend. The others just say how it runs broadly. */
export function outlineTrend(readings: Reading[], options: TrendOptions): (key: number) => number {
  const broadly = trend(readings, { ...options, reach: 3 * options.reach });
  return trend(
    readings.map((reading) => (reading.weight >= 1 ? reading : { ...reading, value: broadly(reading.key) })),
    options,
  );
}
