import { expect, test } from 'vitest';
import { pixelsWhere } from './light';

test('picks spread over the columns of a picture of any height', () => {
  const width = 485;
  for (let height = 300; height <= 2100; height++) {
    const inMiddle = pixelsWhere(width * height, (index) => Math.abs((index % width) / width - 0.5) < 0.25, 1000);
    expect(inMiddle.length, `${height} rows`).toBeGreaterThan(400);
  }
});
