import { centreOf, clamp, distance, lengthOf, type Axis, type Point, type Rect } from '../../../utils/shapes';
import type { Layout } from './layout';

export const MAX_ZOOM = 6;
const GARMENT_MARGIN = 1.12;
/** Framing a garment that fills the picture still zooms this much, so the button always answers. */
const LEAST_FRAMING = 1.1;

/**
 * One camera serves both sides. `x` and `y` say how far the picture's centre lies from the pane's, in fitted widths and
 * heights, so a camera keeps its meaning when the stage is resized, and two can be blended field by field.
 */
export type Camera = { zoom: number; x: number; y: number };

/** Keeps the picture over the pane where it is large enough, and centred where it is not. */
function bounded({ panes, fitted }: Layout, camera: Camera): Camera {
  'worklet';
  const zoom = clamp(camera.zoom, 1, MAX_ZOOM);
  const playX = Math.max(0, zoom - panes[0].width / fitted.width) / 2;
  const playY = Math.max(0, zoom - panes[0].height / fitted.height) / 2;
  return { zoom, x: clamp(camera.x, -playX, playX), y: clamp(camera.y, -playY, playY) };
}

/** Where the whole picture lies on the stage, for the side that draws in `pane`. */
export function pictureRect(layout: Layout, camera: Camera, pane: Rect): Rect {
  'worklet';
  const { zoom, x, y } = bounded(layout, camera);
  const { width, height } = layout.fitted;
  const centre = centreOf(pane);
  return {
    x: centre.x + (x - zoom / 2) * width,
    y: centre.y + (y - zoom / 2) * height,
    width: width * zoom,
    height: height * zoom,
  };
}

function onGarment(layout: Layout, wanted: number): Camera {
  'worklet';
  const zoom = clamp(wanted, 1, MAX_ZOOM);
  const { x, y } = centreOf(layout.garment);
  return bounded(layout, { zoom, x: (0.5 - x) * zoom, y: (0.5 - y) * zoom });
}

/** The zoom at which the garment just fills a pane. */
function garmentZoom({ panes, fitted, garment }: Layout): number {
  'worklet';
  const across = panes[0].width / (garment.width * fitted.width);
  const down = panes[0].height / (garment.height * fitted.height);
  return Math.min(across, down);
}

/** The whole picture. Side by side, the panes are narrow, so it crops left and right, though never the garment. */
export function homeCamera(layout: Layout): Camera {
  'worklet';
  if (layout.mode !== 'sideBySide') return { zoom: 1, x: 0, y: 0 };
  const fullHeight = layout.panes[0].height / layout.fitted.height;
  return onGarment(layout, Math.min(fullHeight, garmentZoom(layout)));
}

export function garmentCamera(layout: Layout): Camera {
  'worklet';
  return onGarment(layout, Math.max(garmentZoom(layout) / GARMENT_MARGIN, homeCamera(layout).zoom * LEAST_FRAMING));
}

export function isZoomed(layout: Layout, camera: Camera): boolean {
  'worklet';
  return camera.zoom > homeCamera(layout).zoom * 1.01;
}

/** Scales by `factor`, and carries the spot under `from` to `to`. Panning, pinching and the wheel are all this. */
export function moved(layout: Layout, camera: Camera, from: Point, to: Point, factor: number): Camera {
  'worklet';
  const [first, second] = layout.panes;
  const pane = distance(from, centreOf(first)) <= distance(from, centreOf(second)) ? first : second;
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  const was = centreOf(pictureRect(layout, camera, pane));
  const offset = (axis: Axis): number =>
    (to[axis] + ((was[axis] - from[axis]) * zoom) / camera.zoom - centreOf(pane)[axis]) / lengthOf(layout.fitted, axis);
  return bounded(layout, { zoom, x: offset('x'), y: offset('y') });
}

export function shifted(layout: Layout, camera: Camera, by: Point): Camera {
  'worklet';
  return moved(layout, camera, { x: 0, y: 0 }, by, 1);
}
