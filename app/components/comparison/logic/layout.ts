import type { Area } from '@tryon/contract';
import {
  clamp,
  fitScale,
  fitSize,
  lengthOf,
  slice,
  WHOLE_PICTURE,
  type Axis,
  type Pair,
  type Rect,
  type Size,
} from '../../../utils/shapes';

export const MODES = ['leftRight', 'topBottom', 'sideBySide', 'fade', 'hold'] as const;
export type Mode = (typeof MODES)[number];

const PANE_GAP = 4;
/** Side by side the pictures are narrow, so their labels get a band above them, clear of the faces. */
export const LABEL_BAND = 40;

/** What stays the same while fingers move. */
export interface Layout {
  mode: Mode;
  /** The axis along which Before gives way to After. */
  axis: Axis;
  rtl: boolean;
  /** Before is on the right, as in right-to-left languages. The pictures themselves are never mirrored. */
  reversed: boolean;
  stage: Size;
  /** Where each side may draw. Both have one size, and they differ in place only side by side. */
  panes: Pair<Rect>;
  /** The picture's size on screen when all of it fits in a pane. */
  fitted: Size;
  garment: Area;
}

export interface LayoutRequest {
  mode: Mode;
  picture: Size;
  garment: Area | null;
  rtl: boolean;
  /** The most space that the stage may take. */
  room: Size;
  /** Take all of the room, so that a zoomed picture can spread over it. */
  fill: boolean;
}

function halved(size: Size, axis: Axis): Size {
  const length = (lengthOf(size, axis) - PANE_GAP) / 2;
  return axis === 'x' ? { ...size, width: length } : { ...size, height: length };
}

/** Wide pictures lie one above the other instead of side by side, where that shows them larger. */
function axisOf({ mode, picture, room }: LayoutRequest): Axis {
  if (mode !== 'sideBySide') return mode === 'topBottom' ? 'y' : 'x';
  const largerStacked = fitScale(picture, halved(room, 'y')) > fitScale(picture, halved(room, 'x'));
  return picture.width > picture.height && largerStacked ? 'y' : 'x';
}

function stageOf({ mode, picture, room, fill }: LayoutRequest, axis: Axis): Size {
  if (fill) return room;
  const single = fitSize(picture, room);
  const size = { width: Math.round(single.width), height: Math.round(single.height) };
  if (mode !== 'sideBySide') return size;
  if (axis === 'y') return { ...size, height: Math.min(room.height, 2 * size.height + PANE_GAP) };
  const paneWidth = Math.round(((size.height - LABEL_BAND) * picture.width) / picture.height);
  return { ...size, width: clamp(2 * paneWidth + PANE_GAP, size.width, room.width) };
}

function panesOf(stage: Size, mode: Mode, axis: Axis, reversed: boolean): Pair<Rect> {
  const whole = { x: 0, y: 0, ...stage };
  if (mode !== 'sideBySide') return [whole, whole];
  const full = lengthOf(stage, axis);
  // Whole points, so that both sides are sampled alike.
  const half = Math.floor(lengthOf(halved(stage, axis), axis));
  const shared = axis === 'x' ? slice(whole, 'y', LABEL_BAND, stage.height) : whole;
  const first = slice(shared, axis, 0, half);
  const second = slice(shared, axis, full - half, full);
  return reversed ? [second, first] : [first, second];
}

export function layOut(request: LayoutRequest): Layout {
  const { mode, picture, garment, rtl } = request;
  const axis = axisOf(request);
  const reversed = rtl && axis === 'x';
  const stage = stageOf(request, axis);
  const panes = panesOf(stage, mode, axis, reversed);
  const exact = fitSize(picture, panes[0]);
  // The stage is rounded to whole points; a picture that misses it by less than one is stretched to meet it.
  const snap = (length: number, limit: number): number => (limit - length < 1 ? limit : length);
  const fitted = { width: snap(exact.width, panes[0].width), height: snap(exact.height, panes[0].height) };
  const hasGarment = garment !== null && garment.width > 0 && garment.height > 0;
  return { mode, axis, rtl, reversed, stage, panes, fitted, garment: hasGarment ? garment : WHOLE_PICTURE };
}

export function hasDivider(mode: Mode): boolean {
  'worklet';
  return mode === 'leftRight' || mode === 'topBottom';
}

/** The modes in which a drag sets how much of each side shows. */
export function hasHandle(mode: Mode): boolean {
  'worklet';
  return hasDivider(mode) || mode === 'fade';
}
