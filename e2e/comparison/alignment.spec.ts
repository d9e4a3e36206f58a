import { board, BLUES } from './pictures';
import { expect, near, test } from './result';

const SCREENS = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
];

/** Where the checkerboard changes colour along a line. */
function edges(shot, axis) {
  const reds = shot.line(axis).map(([x, y]) => shot.colour(x, y)[0] > 127);
  return reds.flatMap((red, at) => (at > 0 && red !== reds[at - 1] ? [at] : []));
}

async function expectAligned(page, result, ratio) {
  const shots = [];
  for (const [key, side] of Object.entries({ End: 'before', Home: 'after' })) {
    await result.stage.press(key);
    await result.see((shot) => [shot.order(), shot.divider()]).toEqual([[side], undefined]);
    shots.push(await result.look());
  }
  const { width, height } = shots[0];
  expect(width / height).toEqual(near(ratio, 0.01));
  for (const [axis, length] of Object.entries({ x: width, y: height })) {
    const wanted = [1, 2, 3, 4].map((cell) => near((cell * length) / 5));
    for (const shot of shots) expect(edges(shot, axis)).toEqual(wanted);
  }
  const screen = page.viewportSize();
  expect(Math.max(width / screen.width, height / screen.height)).toBeGreaterThan(0.7);
}

for (const size of [
  { width: 540, height: 960 },
  { width: 900, height: 600 },
]) {
  test(`a ${size.width} by ${size.height} photo lines up with its HD result as the screen turns`, async ({
    page,
    result,
  }) => {
    await result.open({ size, quality: 'hd', draw: (name, pixels) => board(name, pixels, 5) });
    await page.addStyleTag({ content: '[data-testid^=comparison-label] { display: none }' });
    for (const screen of SCREENS) {
      await page.setViewportSize(screen);
      // Until the page has heard of the new size, the stage has its old one.
      await expect(async () => {
        await expect(result.stage).toBeInViewport({ ratio: 1 });
        await result.drawnBySkia();
        await expectAligned(page, result, size.width / size.height);
      }).toPass();
    }
  });
}

test('the picture fills most of a phone, in its true colours', async ({ result }) => {
  await result.open();
  const shot = await result.look();
  expect((shot.width * shot.height) / (390 * 844)).toBeGreaterThan(0.5);
  for (const [x, y] of [
    [0.9, 0.2],
    [0.6, 0.8],
  ]) {
    const wanted = [x * 255, y * 255, BLUES.after].map((value) => near(value, 2));
    expect(shot.colour(x * shot.width, y * shot.height)).toEqual(wanted);
  }
});
