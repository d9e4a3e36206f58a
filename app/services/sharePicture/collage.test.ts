import { planOf } from './collage';

const panels = [
  { uri: 'before', label: 'Before' },
  { uri: 'after', label: 'After' },
];
const cornersOf = (plan) => plan.panels.map(({ rect }) => [rect.x, rect.y]);

test('one picture keeps its size and gets no caption', () => {
  const plan = planOf({ panels: [{ uri: 'after' }], size: { width: 3072, height: 4096 }, rtl: false });
  expect(plan).toMatchObject({ width: 3072, height: 4096, panels: [{ caption: undefined }] });
});

test('upright pictures stand in reading order, and wide ones in a column', () => {
  const upright = { width: 600, height: 800 };
  expect(cornersOf(planOf({ panels, size: upright, rtl: false }))).toEqual([
    [0, 0],
    [606, 0],
  ]);
  expect(cornersOf(planOf({ panels, size: upright, rtl: true }))).toEqual([
    [606, 0],
    [0, 0],
  ]);
  expect(cornersOf(planOf({ panels, size: { width: 800, height: 600 }, rtl: true }))).toEqual([
    [0, 0],
    [0, 606],
  ]);
});

test('a large pair shrinks to 4096 pixels, and the longest caption stays at the foot of its picture', () => {
  const {
    width,
    panels: [, { rect, caption }],
  } = planOf({ panels, size: { width: 3072, height: 4096 }, rtl: false });
  expect(width).toBeLessThanOrEqual(4096);
  expect(rect.width / rect.height).toBeCloseTo(0.75);
  const { pill } = caption.place(caption.maxWidth);
  expect(pill.x + pill.width).toBeLessThan(rect.x + rect.width);
  expect(pill.y).toBeGreaterThan(0.85 * rect.height);
  expect(pill.y + pill.height).toBeLessThan(rect.height);
});
