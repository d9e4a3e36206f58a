/**
 * Jest runs worklets on the one JavaScript thread, where any function can be called. This gives a worklet only what a
 * phone's UI thread does: its compiled source, the values that it captured, and no function that is not a worklet.
 */
const originals = new WeakMap();
const compiled = new Map();

function unreachable(original) {
  const stub = () => {
    throw new Error(`${original.name || 'A function'} is not a worklet, and was called on the UI thread.`);
  };
  originals.set(stub, original);
  return stub;
}

function carry(value) {
  const { scheduleOnRN } = jest.requireActual('react-native-worklets');
  if (value === scheduleOnRN) return (callback, ...args) => scheduleOnRN(originals.get(callback) ?? callback, ...args);
  if (typeof value === 'function') return value.__workletHash ? onUiThread(value) : unreachable(value);
  if (Array.isArray(value)) return value.map(carry);
  // Shared values and Skia's objects live on both threads.
  const shared = value?._isReanimatedSharedValue || value === global.SkiaApi;
  if (shared || !value || Object.getPrototypeOf(value) !== Object.prototype) return value;
  return Object.fromEntries(Object.entries(value).map(([name, field]) => [name, carry(field)]));
}

export function onUiThread(worklet) {
  if (!worklet.__workletHash) throw new Error(`This must be a worklet: ${worklet}`);
  const { code, location } = worklet.__initData;
  if (location.includes('node_modules')) return worklet;
  if (!compiled.has(code)) compiled.set(code, new Function(`return (${code}\n)`)());
  return Object.assign(compiled.get(code).bind({ __closure: carry(worklet.__closure) }), worklet);
}

/** For `jest.mock('react-native-reanimated')`. */
export function reanimatedOnUiThread() {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...actual,
    useDerivedValue: (derive) => actual.useDerivedValue(onUiThread(derive)),
    useAnimatedStyle: (style) => actual.useAnimatedStyle(onUiThread(style)),
    useAnimatedReaction: (watch, react) => actual.useAnimatedReaction(onUiThread(watch), onUiThread(react)),
  };
}
