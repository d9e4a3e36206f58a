import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { actionOfKey } from './logic/keys';
import { hasHandle, type Layout } from './logic/layout';
import { hold, zoomBy, type Rig } from './logic/rig';
import type { ComparisonState } from './useComparison';

const WHEEL_LINE = 16;
/** Pixels of wheel that double the zoom. A trackpad pinch arrives as a much finer wheel, with Ctrl. */
const WHEEL_DOUBLING = 300;
const PINCH_DOUBLING = 70;
const HOLD_KEYS = [' ', 'Enter'];

function isScrolled(element: Element | null): boolean {
  return element !== null && (element.scrollTop > 0 || isScrolled(element.parentElement));
}

function onWheel(rig: Rig, stage: HTMLElement, event: WheelEvent): void {
  const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE);
  // With nothing to zoom out of, or a page to scroll back up, the wheel is the page's.
  if (!event.ctrlKey && rig.camera.get().zoom === 1 && (pixels >= 0 || isScrolled(stage))) return;
  event.preventDefault();
  const { left, top } = stage.getBoundingClientRect();
  const doublings = -pixels / (event.ctrlKey ? PINCH_DOUBLING : WHEEL_DOUBLING);
  zoomBy(rig, 2 ** doublings, { x: event.clientX - left, y: event.clientY - top });
}

function onKeyDown(rig: Rig, event: KeyboardEvent): void {
  if (event.ctrlKey || event.metaKey || event.altKey) return;
  if (rig.layout.mode === 'hold' && HOLD_KEYS.includes(event.key)) {
    event.preventDefault();
    if (!event.repeat) hold(rig, true);
    return;
  }
  const action = actionOfKey(rig, event.key, event.shiftKey);
  if (!action) return;
  event.preventDefault();
  action();
}

function cursorOf({ mode, axis }: Layout, zoomed: boolean): string {
  if (zoomed) return 'grab';
  if (!hasHandle(mode)) return 'pointer';
  return axis === 'x' ? 'ew-resize' : 'ns-resize';
}

/** The wheel, the keyboard, the cursor, and which swipes the browser may keep for scrolling. */
export function useDesktopInput(ref: RefObject<View | null>, { rig, zoomed }: ComparisonState): void {
  useEffect(() => {
    const stage = ref.current as unknown as HTMLElement;
    const scrolls = !zoomed && rig.layout.mode !== 'topBottom';
    stage.style.setProperty('touch-action', scrolls ? 'pan-y' : 'none');
    stage.style.setProperty('cursor', cursorOf(rig.layout, zoomed));

    const listening = new AbortController();
    const { signal } = listening;
    const release = (): void => hold(rig, false);
    stage.addEventListener('wheel', (event) => onWheel(rig, stage, event), { signal, passive: false });
    stage.addEventListener('keydown', (event) => onKeyDown(rig, event), { signal });
    stage.addEventListener('keyup', (event) => HOLD_KEYS.includes(event.key) && release(), { signal });
    // A screen reader's click is the only one that counts no presses.
    stage.addEventListener('click', ({ detail }) => detail === 0 && hold(rig, rig.held.get() < 0.5), { signal });
    stage.addEventListener('blur', release, { signal });
    // The gesture library takes any button for a finger, and a context menu would keep that finger down for good.
    stage.addEventListener('pointerdown', (event) => event.button !== 0 && event.stopPropagation(), {
      signal,
      capture: true,
    });
    return () => listening.abort();
  }, [ref, rig, zoomed]);
}
