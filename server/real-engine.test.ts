import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { drawFigure } from '../engine/samples/figure';
import { drawGarment } from '../engine/samples/garments';
import { EnginePool } from './engine/pool';
import { rehearse } from './engine/rehearsal';
import { workerEntry } from './paths';
import { readSettings } from './settings';
import { useTestServer } from './test/harness';
import { onPostgres } from './test/scratch';

describe.skipIf(onPostgres)('with the real engine in its own process', () => {
  const pool = new EnginePool(workerEntry(import.meta.url, 'engine-worker'), [readSettings(process.env).MODELS_DIR]);
  const server = useTestServer({}, async () => (await pool.start(), pool));
  afterAll(() => pool.close());

  /** As a phone saves it: on its side, with the turn and the place in EXIF. */
  const fromPhone = async (picture) =>
    sharp(await sharp(picture).rotate(-90).toBuffer())
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

  test('the rehearsal dresses four garments, but not on an engine that is in use', async () => {
    await rehearse(pool);
    expect(pool.callsSoFar).toBe(10);
    await rehearse(pool);
    expect(pool.callsSoFar).toBe(10);
  });

  test('pictures from a phone give an upright result, and nothing served carries metadata', async () => {
    const shopper = await server.signIn();
    const person = await fromPhone(await drawFigure({ view: 'half', width: 600 }));
    expect((await sharp(person).metadata()).exif).toBeDefined();
    const photo = (await shopper.upload('/photos', person)).body;
    expect(photo).toMatchObject({ status: 'ready', width: 600, height: 800 });
    const garment = (await shopper.upload('/garments', await fromPhone(await drawGarment('tShirt')))).body;
    const tryOn = await shopper.tryOn(garment);
    expect(tryOn).toMatchObject({ status: 'succeeded', garments: [{ category: 'tops' }] });

    expect(await sharp((await shopper.get(tryOn.resultUrl)).body).metadata()).toMatchObject({
      width: 768,
      height: 1024,
    });
    for (const { imageUrl, resultUrl, thumbnailUrl } of [photo, garment, tryOn]) {
      for (const path of [imageUrl ?? resultUrl, thumbnailUrl]) {
        const { exif, xmp, iptc, orientation } = await sharp((await shopper.get(path)).body).metadata();
        expect([exif, xmp, iptc, orientation].filter(Boolean), path).toEqual([]);
      }
    }
  });

  test('a cut picture is refused with its cause', async () => {
    const whole = await fromPhone(await drawGarment('jeans'));
    const reply = await (await server.signIn()).upload('/garments', whole.subarray(0, whole.length / 2));
    expect(reply).toMatchObject({ status: 422, body: { code: 'damaged_picture' } });
  });
});
