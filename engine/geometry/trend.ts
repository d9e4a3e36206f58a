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

/** A smooth function through noisy readings, which outliers barely move. */
export function trend(readings: Reading[], { reach, fallback, tolerance }: TrendOptions): (key: number) => number {
  const through = (trusted: Reading[], span: number) => (key: number) => {
    let sum = fallback * FALLBACK_WEIGHT;
    let total = FALLBACK_WEIGHT;
    for (const reading of trusted) {
      // The heavy tail carries the nearest readings across a gap.
      const falloff = 1 + ((reading.key - key) / span) ** 2 / 2;
      const weight = reading.weight / (falloff * falloff * falloff);
      sum += reading.value * weight;
      total += weight;
    }
    return sum / total;
  };
  const rough = through(readings, reach * 2);
  const trusted = readings.map((reading) => ({
    ...reading,
    weight: reading.weight / (1 + ((reading.value - rough(reading.key)) / tolerance) ** 2),
  }));
  return through(trusted, reach);
}
