import { AFTER, BEFORE, divider, fingers, openResult, pass, pixels, stage } from '../../test/comparison/stage';
import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getAnimatedStyle } from 'react-native-reanimated';
import { press } from '../../test/renderApp';
import { ModeHint } from './ModeHint';
import { useRememberedMode } from './useRememberedMode';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn(async () => {}) }));

afterEach(() => useRememberedMode.setState(useRememberedMode.getInitialState()));

const zoomButton = () => screen.getByLabelText(/Zoom to the garment|Show the whole picture/).props.accessibilityLabel;

test('a drag moves the divider, and ticks at the middle and the ends', async () => {
  await openResult({ changedArea: { x: 0.1, y: 0.2, width: 0.4, height: 0.4 } });
  expect(divider()).toBe(90);
  const { system, down, move, up } = fingers();

  await down([20, 300]);
  await move([60, 305]);
  expect(system.activate).toHaveBeenCalledTimes(1);
  expect([divider(), pixels()(30, 100), pixels()(80, 100)]).toEqual([60, BEFORE, AFTER]);

  const ticks = [];
  for (const x of [140, 160, 290, 310, 330, 200, -5]) {
    selectionAsync.mockClear();
    await move([x, 100]);
    ticks.push(selectionAsync.mock.calls.length);
  }
  expect(ticks).toEqual([0, 1, 0, 1, 0, 0, 1]);

  await up([240, 100]);
  expect(system.end).toHaveBeenCalledTimes(1);
  expect(stage()).toHaveAccessibilityValue({ now: 80, text: 'Before 80%, After 20%' });
});

test('an upright swipe is left to the page, and a tap jumps', async () => {
  await openResult();
  const { system, down, move, tap } = fingers();
  await down([40, 300]);
  await move([44, 280]);
  expect([system.fail.mock.calls.length, system.activate.mock.calls.length, divider()]).toEqual([1, 0, 150]);

  await tap([240, 60]);
  await pass(500);
  expect(divider()).toBe(240);
});

test('a pinch and a double tap zoom, and leave the divider where it is', async () => {
  await openResult();
  const { down, move, up, tap } = fingers();
  await down([40, 200, 0], [80, 200, 1]);
  await move([10, 200, 0], [110, 200, 1]);
  await up([10, 200, 0]);
  await move([60, 150, 1]);
  await up([60, 150, 1]);
  await pass(600);
  expect([zoomButton(), divider()]).toEqual(['Show the whole picture', 150]);

  await tap([250, 100]);
  await tap([255, 104]);
  await pass(600);
  expect([zoomButton(), divider()]).toEqual(['Zoom to the garment', 150]);
});

test('holding shows the original until the finger lifts or the system takes it', async () => {
  await openResult();
  await press('Press and hold to compare');
  const { down, up, cancel } = fingers();
  for (const letGo of [up, cancel]) {
    await down([100, 100]);
    await pass(400);
    expect(pixels()(200, 200)).toEqual(BEFORE);
    await letGo([100, 100]);
    await pass(400);
    expect(pixels()(200, 200)).toEqual(AFTER);
  }
});

test('a newly chosen mode is named for a moment', async () => {
  await openResult();
  const hint = () => screen.UNSAFE_getByType(ModeHint).findByType('View');
  expect(getAnimatedStyle(hint()).opacity).toBe(0);
  await press('Fade');
  await pass(1000);
  expect(hint()).toHaveTextContent('Fade');
  expect(getAnimatedStyle(hint()).opacity).toBe(1);
  await pass(1000);
  expect(getAnimatedStyle(hint()).opacity).toBe(0);
});

test('a screen reader adjusts the slider and the fade, and flips the held picture', async () => {
  await openResult();
  const act = async (actionName) => {
    fireEvent(stage(), 'accessibilityAction', { nativeEvent: { actionName } });
    await pass(400);
  };
  expect(screen.getByRole('adjustable', { name: 'Before and after comparison' })).toBe(stage());
  await act('increment');
  await act('increment');
  await act('decrement');
  expect([divider(), stage().props['aria-valuetext']]).toEqual([165, 'Before 55%, After 45%']);

  await press('Fade');
  await act('increment');
  expect(stage()).toHaveAccessibilityValue({ text: 'Before 45%, After 55%' });
  expect(pixels()(20, 20)).toEqual([115, 0, 140]);

  await press('Press and hold to compare');
  await act('activate');
  expect(pixels()(20, 20)).toEqual(BEFORE);
  expect(screen.getByRole('switch', { name: 'Before' })).toBeChecked();
});
