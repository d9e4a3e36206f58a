import { expect, GARMENT, near, test } from './result';

const MIDDLE = GARMENT.x + GARMENT.width / 2;

/** Every place of the handle from its first, in shares of the stage. */
async function arrive(page, result) {
  await page.addInitScript(() => {
    window.places = [];
    new MutationObserver(() => {
      const handle = document.querySelector('[data-testid=comparison-handle]');
      const x = /translateX\((.+?)px/.exec(handle?.style.transform ?? '')?.[1];
      if (x) window.places.push((Number(x) + 22) / handle.parentElement.clientWidth);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await result.open();
  await expect.poll(() => page.evaluate('window.places.slice(-1)')).toEqual([near(MIDDLE, 0.0005)]);
  await result.see((shot) => shot.divider() / shot.width).toEqual(near(MIDDLE, 0.003));
  return page.evaluate('window.places');
}

test.describe(() => {
  test.use({ reducedMotion: 'no-preference' });

  test('the divider sweeps once across the garment and rests on it', async ({ page, result }) => {
    const places = await arrive(page, result);
    const turn = places.indexOf(Math.min(...places));
    expect(places[0]).toBeGreaterThan(0.9);
    expect(places[turn]).toEqual(near(GARMENT.x, 0.02));
    expect(places.slice(0, turn)).toEqual(places.slice(0, turn).toSorted((a, b) => b - a));
    expect(places.slice(turn)).toEqual(places.slice(turn).toSorted((a, b) => a - b));
  });
});

test('with reduced motion it is there at once', async ({ page, result }) => {
  const places = await arrive(page, result);
  expect(places.filter((place) => place < 0.9 && Math.abs(place - MIDDLE) > 0.001)).toEqual([]);
});
