import fc from 'fast-check';
import { garmentCamera, homeCamera, isZoomed, MAX_ZOOM, moved, pictureRect } from './camera';
import { labelRoom, placeLabel } from './labels';
import { layOut, MODES } from './layout';
import { restOf } from './rail';
import { sceneOf } from './scene';

const share = (min = 0, max = 1) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const size = (min, max) => fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const point = fc.record({ x: fc.integer({ min: -200, max: 1200 }), y: fc.integer({ min: -200, max: 1200 }) });
const request = fc.record({
  mode: fc.constantFrom(...MODES),
  picture: size(1024, 4096),
  garment: fc.record({ x: share(0, 0.5), y: share(0, 0.5), width: share(0.01, 0.5), height: share(0.01, 0.5) }),
  rtl: fc.boolean(),
  room: size(280, 1400),
  fill: fc.boolean(),
});
const moves = fc.array(fc.tuple(point, point, share(0.2, 5)), { maxLength: 6 });

const check = (...property) => fc.assert(fc.property(...property), { seed: 4, numRuns: 200 });
const after = (layout, steps) => steps.reduce((camera, step) => moved(layout, camera, ...step), homeCamera(layout));
const within = (inner, outer) =>
  inner.x > outer.x - 1e-6 &&
  inner.y > outer.y - 1e-6 &&
  inner.x + inner.width < outer.x + outer.width + 1e-6 &&
  inner.y + inner.height < outer.y + outer.height + 1e-6;

const PHONE = { mode: 'leftRight', picture: { width: 768, height: 1024 }, garment: null, rtl: false, fill: false };
const phone = (changes) => layOut({ ...PHONE, room: { width: 300, height: 600 }, ...changes });

test('the stage fits its room, reaches its edge, and keeps the picture’s ratio to within a point', () =>
  check(request, (asked) => {
    const { stage, fitted } = layOut(asked);
    expect(Math.max(stage.width / asked.room.width, stage.height / asked.room.height)).toBe(1);
    const { width, height } = asked.picture;
    expect(Math.abs(fitted.width * height - fitted.height * width) / Math.max(width, height)).toBeLessThan(1);
  }));

test('both sides show the same spot of the picture, however the camera has moved', () =>
  check(request, moves, share(), (asked, steps, position) => {
    const layout = layOut(asked);
    const [first, second] = sceneOf(layout, { camera: after(layout, steps), position, held: 0 }).layers.map(
      ({ picture }, side) => ({ ...picture, x: picture.x - layout.panes[side].x, y: picture.y - layout.panes[side].y }),
    );
    for (const field of Object.keys(first)) expect(first[field]).toBeCloseTo(second[field], 6);
  }));

test('zoom stays between 1 and 6, and no pan opens a gap beside the picture', () =>
  check(request, moves, (asked, steps) => {
    const layout = layOut(asked);
    const camera = after(layout, steps);
    expect(camera.zoom >= 1 && camera.zoom <= MAX_ZOOM).toBe(true);
    const [{ picture, window }] = sceneOf(layout, { camera, position: 0.5, held: 0 }).layers;
    expect(window.width).toBeCloseTo(Math.min(picture.width, layout.panes[0].width), 6);
    expect(window.height).toBeCloseTo(Math.min(picture.height, layout.panes[0].height), 6);
  }));

test('the framed garment is in view, and framing always zooms', () =>
  check(request, (asked) => {
    const layout = layOut(asked);
    const camera = garmentCamera(layout);
    const { x, y, width, height } = pictureRect(layout, camera, layout.panes[0]);
    const { garment } = layout;
    const shown = { x: x + garment.x * width, y: y + garment.y * height };
    const rect = { ...shown, width: garment.width * width, height: garment.height * height };
    const slack = layout.mode === 'sideBySide' ? 0.1 * rect.width : 0;
    const pane = layout.panes[0];
    expect(within(rect, { ...pane, x: pane.x - slack, width: pane.width + 2 * slack })).toBe(true);
    expect(isZoomed(layout, camera) || homeCamera(layout).zoom > MAX_ZOOM / 1.01).toBe(true);
  }));

test('side by side never crops a head or feet, and stacks only wide pictures', () => {
  check(request, (asked) => {
    const layout = layOut({ ...asked, mode: 'sideBySide' });
    const { height } = pictureRect(layout, homeCamera(layout), layout.panes[0]);
    expect(height).toBeLessThan(layout.panes[0].height + 1e-6);
  });
  expect(phone({ mode: 'sideBySide' }).axis).toBe('x');
  expect(phone({ mode: 'sideBySide', picture: { width: 1024, height: 768 } }).axis).toBe('y');
});

test('in a row, each label lies on the stage and above its picture, so never on a face', () =>
  check(request, moves, (asked, steps) => {
    const layout = layOut({ ...asked, mode: 'sideBySide' });
    fc.pre(layout.axis === 'x');
    const scene = sceneOf(layout, { camera: after(layout, steps), position: 0.5, held: 0 });
    for (const side of [0, 1]) {
      const label = { width: labelRoom(layout, side), height: 28 };
      const above = { ...layout.panes[side], y: 0, height: scene.layers[side].window.y };
      expect(within({ ...placeLabel(layout, scene, side, label), ...label }, above)).toBe(true);
    }
  }));

test('zooming keeps the spot under the fingers', () => {
  const layout = phone();
  const camera = moved(layout, homeCamera(layout), { x: 60, y: 100 }, { x: 50, y: 120 }, 4);
  const { x, y, width, height } = pictureRect(layout, camera, layout.panes[0]);
  expect([(50 - x) / width, (120 - y) / height]).toEqual([expect.closeTo(0.2), expect.closeTo(0.25)]);
});

test.each([false, true])('a label fades as the divider nears it (right to left: %s)', (rtl) => {
  const layout = phone({ rtl });
  const labelsAt = (position) => {
    const scene = sceneOf(layout, { camera: homeCamera(layout), position, held: 0 });
    return [0, 1].map((side) => placeLabel(layout, scene, side, { width: 66, height: 28 }));
  };
  expect(labelsAt(0.5).map(({ x }) => x)).toEqual(rtl ? [224, 10] : [10, 224]);
  const opacities = [0.15, 0.24, 0.5, 0.76, 0.85].map((position) => labelsAt(position).map(({ opacity }) => opacity));
  const half = expect.closeTo(0.5);
  expect(opacities).toEqual([
    [0, 1],
    [half, 1],
    [1, 1],
    [1, half],
    [1, 0],
  ]);
});

test('the longest labels show in full where the divider rests', () => {
  const layout = phone({ garment: { x: 0.28, y: 0.3, width: 0.5, height: 0.4 } });
  const camera = homeCamera(layout);
  const scene = sceneOf(layout, { camera, position: restOf(layout, camera), held: 0 });
  for (const side of [0, 1]) {
    expect(placeLabel(layout, scene, side, { width: labelRoom(layout, side), height: 28 }).opacity).toBeCloseTo(1);
  }
});
