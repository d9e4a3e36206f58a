import { imageOf, pixelsOf, plainPng } from './skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { server } from '../fakeServer';
import { aTryOn } from '../fixtures';
import { press, renderApp, settled } from '../renderApp';
import { onUiThread } from './uiThread';

jest.mock('react-native-reanimated', () => require('./uiThread').reanimatedOnUiThread());

export const BEFORE = [255, 0, 0];
export const AFTER = [0, 0, 255];
/** What a 3:4 picture gets on the page below. */
export const STAGE = { width: 300, height: 400 };

export const stage = () => screen.getByTestId('comparison-stage');
const frame = () => screen.UNSAFE_getByType('skPicture').props.picture.get();

/** The colours that Skia draws, by point of the stage. */
export const pixels = () => pixelsOf(imageOf(STAGE, (canvas) => canvas.drawPicture(frame())));

export function divider() {
  const colourAt = pixels();
  const x = Array.from({ length: STAGE.width }, (_, at) => at).findIndex((at) => colourAt(at, 100)[1] === 255);
  return x + 1;
}

/** Lets animations run. */
export const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

afterEach(() => jest.useRealTimers());

export const layOutPage = () =>
  fireEvent(screen.getByTestId('result-page'), 'layout', { nativeEvent: { layout: { width: 324, height: 700 } } });

/** Opens a result from History. From then on, time moves only through `pass`. `spoilt` downloads come first. */
export async function visitResult(changes = {}, spoilt = []) {
  const tryOn = aTryOn({ bodyPhotoId: server.user.bodyPhoto.id, ...changes });
  server.tryOns.push(tryOn);
  server.faults.set('GET /pictures/:id', () => {
    const { pathname } = server.requests.at(-1).url;
    const [isBefore, isResult] = [pathname === tryOn.beforeUrl, pathname === tryOn.resultUrl];
    return new Response(isBefore ? plainPng('red') : (isResult && spoilt.pop()) || plainPng('blue'), {
      headers: { 'content-type': 'image/png' },
    });
  });
  await renderApp();
  await press('History');
  await press(/^Top/);
  await settled();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  layOutPage();
}

export async function sweptIn() {
  await waitFor(() => screen.getByTestId('comparison-handle'));
  await pass(2000);
}

export const openResult = (changes) => visitResult(changes).then(sweptIn);

/** Sends touches as the phone does, to the gesture's own worklets. `system` hears who gets them. */
export function fingers() {
  const system = { activate: jest.fn(), end: jest.fn(), fail: jest.fn() };
  const handlers = () => getByGestureTestId('comparison-touches').handlers;
  const send =
    (name) =>
    async (...changed) => {
      const changedTouches = changed.map(([x, y, id = 0]) => ({ x, y, id }));
      onUiThread(handlers()[name])({ changedTouches, pointerType: PointerType.TOUCH }, system);
      await pass(34);
    };
  const [down, move, up] = ['onTouchesDown', 'onTouchesMove', 'onTouchesUp'].map(send);
  const tap = async (point) => {
    await down(point);
    await up(point);
  };
  return { system, down, move, up, tap, cancel: send('onFinalize') };
}
