import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';
import type { Point } from './shapes';

export const ARROWS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** Props that give a view keys in a browser. A key without an action stays the page's. */
export function keyProps(actionOf: (event: KeyboardEvent) => (() => void) | undefined): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      const action = actionOf(event);
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
