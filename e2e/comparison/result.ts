import { test as base, button, expect } from '../harness';
import { fingersOn } from './fingers';
import { map, read } from './pictures';

export { button, expect };

/** Off centre both ways, so that resting on it cannot be mistaken for resting in the middle. */
export const GARMENT = { x: 0.15, y: 0.45, width: 0.4, height: 0.3 };
const SIZE = { width: 768, height: 1024 };

export const near = (value, within = 1) => expect.closeTo(value, -Math.log10(2 * within));

function resultPage(page, shopper) {
  const stage = page.getByTestId('comparison-stage').filter({ visible: true });
  const serve = (path, body) => page.route(`**${path}`, (route) => route.fulfill({ contentType: 'image/png', body }));

  const result = {
    stage,
    serve,
    handle: stage.getByTestId('comparison-handle'),
    labels: stage.getByTestId(/comparison-label/),
    scrolled: () => page.getByTestId('result-page').evaluate((element) => element.scrollTop),
    choose: (name) => page.getByRole('radio', { name, exact: true }).click(),
    fingers: () => fingersOn(page),
    look: async () => read(await page.screenshot({ clip: await stage.boundingBox() })),
    /** Waits until what `measure` finds in the stage's pixels is as expected. */
    see: (measure) => expect.poll(async () => measure(await result.look()), { intervals: [50] }),

    /** A point of the page, from shares of the stage. */
    async at(x, y) {
      const box = await stage.boundingBox();
      return { x: box.x + Math.round(x * box.width), y: box.y + Math.round(y * box.height) };
    },

    /** Makes a real try-on, whose pictures reach the browser as `draw` makes them. */
    async make({ size = SIZE, draw = map, quality = 'fast', fields } = {}) {
      await shopper.addPhoto({}, size);
      const tryOn = await shopper.tryOn(await shopper.addGarment({}, fields), quality);
      await serve(tryOn.beforeUrl, await draw('before', size));
      await serve(tryOn.resultUrl, await draw('after', tryOn));
      await page.route(`**/tryons/${tryOn.id}`, async (route) => {
        const { body } = await shopper.get(`/tryons/${tryOn.id}`);
        await route.fulfill({ json: { ...body, changedArea: GARMENT } });
      });
      return tryOn;
    },

    visit: ({ id }) => page.goto(`/app/result/${id}`),

    /** Skia has taken over from the plain elements that show first. */
    async drawnBySkia() {
      await expect(stage.getByTestId('comparison-label-0')).toBeAttached();
      await expect(stage.locator('canvas')).toBeVisible();
      await expect(stage.getByTestId('plain-pictures')).toHaveCount(0);
    },

    async open(options) {
      const tryOn = await result.make(options);
      await result.visit(tryOn);
      await result.drawnBySkia();
      return tryOn;
    },
  };
  return result;
}

/** Motion is reduced unless a test says otherwise, so that every change lands at once. */
export const test = base.extend({
  engine: ['stand-in', { scope: 'worker', option: true }],
  reducedMotion: ['reduce', { option: true }],
  contextOptions: ({ reducedMotion }, use) => use({ reducedMotion }),
  result: async ({ page, shopper }, use) => {
    await use(resultPage(page, shopper));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
