import { type Field, newField, rasterOf } from './raster';

function averageRows({ width, height, data }: Field, radius: number, target: Float32Array): void {
  const share = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const first = y * width;
    const last = first + width - 1;
    let sum = data[first] * radius;
    for (let x = 0; x <= radius; x++) sum += data[Math.min(first + x, last)];
    for (let i = first; i <= last; i++) {
      target[i] = sum * share;
      sum += data[Math.min(i + radius + 1, last)] - data[Math.max(i - radius, first)];
    }
  }
}

function averageColumns({ width, height, data }: Field, radius: number, target: Float32Array): void {
  const share = 1 / (2 * radius + 1);
  const sums = new Float64Array(width);
  for (let y = -radius; y <= radius; y++) {
    const row = Math.min(Math.max(y, 0), height - 1) * width;
    for (let x = 0; x < width; x++) sums[x] += data[row + x];
  }
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const entering = Math.min(y + radius + 1, height - 1) * width;
    const leaving = Math.max(y - radius, 0) * width;
    for (let x = 0; x < width; x++) {
      target[row + x] = sums[x] * share;
      sums[x] += data[entering + x] - data[leaving + x];
    }
  }
}

function boxPasses(field: Field, radii: number[]): Field {
  const [between, result] = [newField(field), newField(field)];
  radii.forEach((radius, pass) => {
    averageRows(pass === 0 ? field : result, radius, between.data);
    averageColumns(between, radius, result.data);
  });
  return result;
}

/** The mean of a square of side 2 × radius + 1. Like all blurs here, its cost does not depend on the radius. */
export const boxBlur = (field: Field, radius: number): Field => boxPasses(field, [Math.round(radius)]);

/** Close to a Gaussian. A sigma under 0.6 changes nothing. */
export function blur(field: Field, sigma: number): Field {
  const radii: number[] = [];
  let variance = sigma * sigma;
  for (let passesLeft = 3; passesLeft > 0; passesLeft--) {
    const radius = Math.round((Math.sqrt(1 + (12 * Math.max(variance, 0)) / passesLeft) - 1) / 2);
    variance -= (radius * (radius + 1)) / 3;
    if (radius > 0) radii.push(radius);
  }
  return radii.length > 0 ? boxPasses(field, radii) : rasterOf(field, field.data.slice());
}
