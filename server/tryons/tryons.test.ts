import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useTestServer } from '../test/harness';

const server = useTestServer();

test('a try-on gives a picture and costs one credit', async () => {
  const shopper = await server.shopper();
  const garment = await shopper.addGarment();
  const tryOn = await shopper.tryOn(garment);

  expect(tryOn).toMatchObject({ status: 'succeeded', creditCharged: true, garments: [garment], errorCode: null });
  expect(tryOn.beforeUrl).toBe(shopper.photo.imageUrl);
  const result = await shopper.get(tryOn.resultUrl);
  expect(result.headers.get('content-type')).toBe('image/jpeg');
  expect(await sharp(result.body).metadata()).toMatchObject({ width: 768, height: 1024 });
  expect((await shopper.get(tryOn.thumbnailUrl)).status).toBe(200);
  expect(await shopper.credits()).toEqual({ balance: 4, reserved: 0 });
  expect((await server.guest.get('/openapi.json')).body.paths['/garments'].post.requestBody).toBeDefined();
});
