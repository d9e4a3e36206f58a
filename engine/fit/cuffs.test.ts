import { expect, test } from 'vitest';
import { Region } from '../body/body';
import { steps } from '../geometry/curve';
import { add } from '../geometry/point';
import { loadEngine } from '../index';
import { ARM_OWNER, Owner } from '../render/bare/skinMap';
import { drawFigure } from '../samples/figure';
import { sitterPacking } from '../sitter';
import { withTrimmedCuffs } from './cuffs';
import { regionAt } from './figure/survey';

test('a spur of skin beside a cuff goes with the sleeve, and the arm stays whole', async () => {
  const engine = await loadEngine();
  const analysis = await engine.studyPhoto(await engine.checkPhoto(await drawFigure()));
  const { body, figure, skin } = sitterPacking.unpack(analysis);
  const pixelAt = ({ x, y }) => Math.floor(y) * body.regions.width + Math.floor(x);
  const bare = figure.arms.left.limb.filter((station) => regionAt(body, station) === Region.skin);
  const spur = steps(4, (share) => pixelAt(add(bare[0], bare[0].outward, (1.3 + 0.4 * share) * bare[0].radius)));
  for (const pixel of spur) [body.regions.data[pixel], skin.owners.data[pixel]] = [Region.skin, ARM_OWNER.left];

  const trimmed = withTrimmedCuffs(body, figure, skin);

  expect(spur.map((pixel) => trimmed.regions.data[pixel])).toEqual(spur.map(() => Region.top));
  expect(spur.map((pixel) => skin.owners.data[pixel])).toEqual(spur.map(() => Owner.none));
  const arm = bare.slice(3).flatMap((at) => [-0.7, 0, 0.7].map((share) => add(at, at.outward, share * at.radius)));
  expect(arm.map((point) => regionAt(trimmed, point))).toEqual(arm.map((point) => regionAt(body, point)));
});
