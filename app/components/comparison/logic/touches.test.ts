import fc from 'fast-check';
import { NO_TOUCHES, readTouch } from './touches';

const SLIDER = { slides: 'x', onHandle: false, zoomed: false, holds: false };

/** Each step is [time, type, x, y, finger]. */
function play(steps, offer = {}, mouse = false) {
  let touches = NO_TOUCHES;
  const intents = steps.map(([time, type, x, y, id = 0]) => {
    const [next, intent] = readTouch(touches, { type, time, mouse, changed: [{ id, x, y }] }, { ...SLIDER, ...offer });
    touches = next;
    return intent;
  });
  return { phase: touches.phase, last: intents.at(-1), intents };
}

const swipe = (x, y, time = 16) => [
  [0, 'down', 100, 100],
  [time, 'move', 100 + x, 100 + y],
];
const tap = (time, x = 100) => [
  [time, 'down', x, 100],
  [time + 50, 'up', x, 100],
];

test.each([
  ['a tremor decides nothing', swipe(3, 3), {}, 'pressing'],
  ['a fast, slanted swipe slides', swipe(40, 25), {}, 'sliding'],
  ['an upright swipe is the page’s', swipe(5, 9), {}, 'idle'],
  ['a slide stays one when it turns upright', [...swipe(9, 0), [32, 'move', 109, 300]], {}, 'sliding'],
  ['a scroll stays one when it turns sideways', [...swipe(0, 9), [32, 'move', 300, 109]], {}, 'idle'],
  ['top to bottom, an upright swipe slides', swipe(5, 9), { slides: 'y' }, 'sliding'],
  ['zoomed in, any swipe pans', swipe(0, 9), { zoomed: true }, 'panning'],
  ['zoomed in, the handle still slides', swipe(9, 0), { zoomed: true, onHandle: true }, 'sliding'],
  ['side by side, a sideways swipe pans', swipe(9, 0), { slides: null }, 'panning'],
  ['in hold mode a prompt swipe is the page’s', swipe(0, 9), { slides: null, holds: true }, 'idle'],
  ['a finger that has held a while may wander', swipe(0, 9, 600), { slides: null, holds: true }, 'holding'],
])('%s', (_, steps, offer, phase) => expect(play(steps, offer).phase).toBe(phase));

test('a mouse slides whichever way it starts', () => expect(play(swipe(0, 9), {}, true).phase).toBe('sliding'));

test('two taps are a double tap only when close in time and place', () => {
  const kindOf = (...steps) => play(steps.flat()).last.kind;
  expect(kindOf(tap(0), tap(200, 120))).toBe('doubleTap');
  expect(kindOf(tap(0), tap(400))).toBe('tap');
  expect(kindOf(tap(0), tap(200, 160))).toBe('tap');
  expect(kindOf(tap(0), tap(200), tap(400))).toBe('tap');
});

test('a second finger drops the divider and pinches; the one that stays pans without a jump', () => {
  const pinch = [
    [32, 'down', 220, 100, 1],
    [48, 'move', 320, 100, 1],
    [64, 'up', 120, 100],
    [80, 'move', 325, 100, 1],
  ];
  expect(play([...swipe(20, 0), ...pinch]).intents.slice(2)).toMatchObject([
    { kind: 'drop', at: { x: 120 } },
    { kind: 'move', from: { x: 170 }, to: { x: 220 }, factor: 2 },
    { kind: 'none' },
    { kind: 'move', from: { x: 320 }, to: { x: 325 }, factor: 1 },
  ]);
});

test('a pan is thrown only by a finger that was still moving', () => {
  const lifted = (time) => play([...swipe(32, 0), [time, 'up', 132, 100]], { zoomed: true }).last;
  expect(lifted(30)).toEqual({ kind: 'throw', velocity: { x: expect.closeTo(0.8), y: 0 } });
  expect(lifted(300)).toEqual({ kind: 'none' });
});

test('no order of events breaks it, and it is idle once every finger has lifted', () => {
  const coordinate = fc.integer({ min: 0, max: 20 });
  const step = fc.tuple(fc.constantFrom('down', 'move', 'up', 'cancel'), coordinate, coordinate, fc.nat(2));
  const liftAll = [0, 1, 2].map((id) => ['up', 0, 0, id]);
  const property = fc.property(fc.array(step, { maxLength: 30, size: 'max' }), fc.boolean(), (steps, zoomed) => {
    const { phase, intents } = play(
      [...steps, ...liftAll].map((one, time) => [time, ...one]),
      { zoomed },
    );
    expect(phase).toBe('idle');
    // NaN and Infinity are written as null.
    expect(JSON.stringify(intents)).not.toContain('null');
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
