import { distance, type Axis, type Point } from '../../../utils/shapes';

/** A touch that moves less than this is a tap. It is under the slop of both phones' scroll views, so we choose first. */
const SLOP = 6;
const TAP_MS = 350;
const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_REACH = 36;
/** A finger that rested this long before lifting throws nothing. */
const THROW_MS = 60;

export interface Finger extends Point {
  id: number;
}

type Phase = 'idle' | 'pressing' | 'sliding' | 'panning' | 'pinching' | 'holding';

export interface Touches {
  phase: Phase;
  fingers: Finger[];
  origin: Point;
  startedAt: number;
  movedAt: number;
  /** Points per millisecond. */
  velocity: Point;
  lastTap: (Point & { time: number }) | null;
}

export interface TouchEvent {
  type: 'down' | 'move' | 'up' | 'cancel';
  changed: Finger[];
  time: number;
  /** A mouse scrolls with its wheel, so its drags never belong to the page. */
  mouse: boolean;
}

/** What the comparison offers the finger that came down. */
export interface Offer {
  /** The axis on which a drag moves the handle, if there is one. */
  slides: Axis | null;
  onHandle: boolean;
  zoomed: boolean;
  holds: boolean;
}

export type Intent =
  | { kind: 'none' }
  | { kind: 'press' | 'slide' | 'drop' | 'tap' | 'doubleTap'; at: Point }
  | { kind: 'move'; from: Point; to: Point; factor: number }
  | { kind: 'throw'; velocity: Point };

type Step = [Touches, Intent];

export const NO_TOUCHES: Touches = {
  phase: 'idle',
  fingers: [],
  origin: { x: 0, y: 0 },
  startedAt: 0,
  movedAt: 0,
  velocity: { x: 0, y: 0 },
  lastTap: null,
};

function without(fingers: Finger[], others: Finger[]): Finger[] {
  'worklet';
  return fingers.filter(({ id }) => !others.some((other) => other.id === id));
}

function midpoint([a, b]: Finger[]): Point {
  'worklet';
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** What it means for the touch to end, or to turn into something else. */
function interruption({ phase }: Touches, { x, y }: Point): Intent {
  'worklet';
  return phase === 'sliding' ? { kind: 'drop', at: { x, y } } : { kind: 'none' };
}

function down(touches: Touches, { changed, time }: TouchEvent): Step {
  'worklet';
  const fingers = [...without(touches.fingers, changed), ...changed];
  if (fingers.length > 1)
    return [{ ...touches, fingers, phase: 'pinching', lastTap: null }, interruption(touches, fingers[0])];
  const origin = { x: fingers[0].x, y: fingers[0].y };
  const started = { ...NO_TOUCHES, lastTap: touches.lastTap, fingers, origin, startedAt: time, movedAt: time };
  return [
    { ...started, phase: 'pressing' },
    { kind: 'press', at: origin },
  ];
}

/** The first movement decides, once, who gets the drag. Idle means the page. */
function choose({ origin, startedAt }: Touches, finger: Point, event: TouchEvent, offer: Offer): Phase {
  'worklet';
  if (offer.zoomed) return offer.slides && offer.onHandle ? 'sliding' : 'panning';
  if (offer.holds) return event.mouse || event.time - startedAt > TAP_MS ? 'holding' : 'idle';
  const heading = Math.abs(finger.x - origin.x) >= Math.abs(finger.y - origin.y) ? 'x' : 'y';
  if (!event.mouse && heading !== (offer.slides ?? 'x')) return 'idle';
  return offer.slides ? 'sliding' : 'panning';
}

function move(touches: Touches, event: TouchEvent, offer: Offer): Step {
  'worklet';
  const was = touches.fingers;
  const fingers = was.map((finger) => event.changed.find(({ id }) => id === finger.id) ?? finger);
  if (touches.phase === 'pinching') {
    const factor = Math.max(1, distance(fingers[0], fingers[1])) / Math.max(1, distance(was[0], was[1]));
    return [
      { ...touches, fingers },
      { kind: 'move', from: midpoint(was), to: midpoint(fingers), factor },
    ];
  }

  const at = { x: fingers[0].x, y: fingers[0].y };
  const undecided = touches.phase === 'pressing';
  if (undecided && distance(at, touches.origin) < SLOP) return [{ ...touches, fingers }, { kind: 'none' }];
  const phase = undecided ? choose(touches, at, event, offer) : touches.phase;
  if (phase === 'idle') return [NO_TOUCHES, { kind: 'none' }];

  // Events come unevenly, so the velocity is smoothed over the last few.
  const elapsed = Math.max(4, event.time - touches.movedAt);
  const smooth = (axis: Axis): number => 0.6 * touches.velocity[axis] + (0.4 * (at[axis] - was[0][axis])) / elapsed;
  const velocity = { x: smooth('x'), y: smooth('y') };
  const next = { ...touches, phase, fingers, velocity, movedAt: event.time, lastTap: null };
  if (phase === 'holding') return [next, { kind: 'none' }];
  if (phase === 'sliding') return [next, { kind: 'slide', at }];
  return [next, { kind: 'move', from: undecided ? touches.origin : was[0], to: at, factor: 1 }];
}

function up(touches: Touches, { changed, time }: TouchEvent): Step {
  'worklet';
  const fingers = without(touches.fingers, changed);
  if (fingers.length > 0) {
    const phase = fingers.length > 1 ? 'pinching' : 'panning';
    return [{ ...touches, fingers, phase, velocity: NO_TOUCHES.velocity }, { kind: 'none' }];
  }
  const { phase, origin, startedAt, movedAt, velocity, lastTap } = touches;
  if (phase === 'panning' && time - movedAt < THROW_MS) return [NO_TOUCHES, { kind: 'throw', velocity }];
  if (phase !== 'pressing') return [NO_TOUCHES, interruption(touches, changed[0])];
  if (lastTap && startedAt - lastTap.time < DOUBLE_TAP_MS && distance(origin, lastTap) < DOUBLE_TAP_REACH) {
    return [NO_TOUCHES, { kind: 'doubleTap', at: origin }];
  }
  const quick = time - startedAt < TAP_MS;
  return [
    { ...NO_TOUCHES, lastTap: quick ? { ...origin, time } : null },
    { kind: 'tap', at: origin },
  ];
}

/** Reads raw touches, so that both phones and the browser share one idea of a drag, a tap and a pinch. */
export function readTouch(touches: Touches, event: TouchEvent, offer: Offer): Step {
  'worklet';
  if (event.type === 'down') return down(touches, event);
  if (touches.phase === 'idle') return [touches, { kind: 'none' }];
  if (event.type === 'cancel') return [NO_TOUCHES, interruption(touches, touches.fingers[0])];
  return event.type === 'move' ? move(touches, event, offer) : up(touches, event);
}

/** Whether the fingers are ours, so that the page must not scroll. */
export function isClaimed({ phase }: Touches): boolean {
  'worklet';
  return phase !== 'idle' && phase !== 'pressing';
}

/** Whether one finger rests on the picture without moving it. */
export function isResting({ phase }: Touches): boolean {
  'worklet';
  return phase === 'pressing' || phase === 'holding';
}
