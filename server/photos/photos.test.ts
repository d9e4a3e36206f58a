import { MAX_UPLOAD_BYTES } from '@tryon/contract';
import { expect, test } from 'vitest';
import { picture, useTestServer } from '../test/harness';
import { filesOf } from '../test/stored';

const server = useTestServer();
const current = async (shopper) => (await shopper.get('/me')).body.bodyPhoto;
const padded = async (size) => Buffer.concat([await picture(), Buffer.alloc(size, ' ')]).subarray(0, size);

test('an accepted photo replaces the last, whose files go', async () => {
  const shopper = await server.shopper();
  const photo = await shopper.addPhoto({}, { width: 700 });
  expect(photo).toMatchObject({ status: 'ready', rejectReason: null, width: 700, height: 800 });
  expect(await current(shopper)).toEqual(photo);
  expect((await shopper.get(shopper.photo.imageUrl)).status).toBe(404);
  expect(await filesOf(server.context, shopper)).toHaveLength(3);
});

test('a rejected photo is not kept and replaces nothing', async () => {
  const shopper = await server.shopper();
  const rejected = await shopper.addPhoto({ reject: 'multiple_people' });
  expect(rejected).toMatchObject({ status: 'rejected', rejectReason: 'multiple_people', imageUrl: null });
  expect(await current(shopper)).toEqual(shopper.photo);
  expect(await filesOf(server.context, shopper)).toHaveLength(3);
});

test('photos sent at once leave one', async () => {
  const shopper = await server.signIn();
  await Promise.all(Array.from({ length: 5 }, () => shopper.addPhoto()));
  expect((await shopper.get((await current(shopper)).imageUrl)).status).toBe(200);
  expect(await filesOf(server.context, shopper)).toHaveLength(3);
});

test('a file of exactly the limit is taken', async () => {
  const shopper = await server.signIn();
  expect((await shopper.upload('/photos', await padded(MAX_UPLOAD_BYTES))).body.status).toBe('ready');
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 422, 'empty_file'],
  ['text', () => Buffer.from('not a picture'), 415, 'unsupported_format'],
  ['one byte too many', () => padded(MAX_UPLOAD_BYTES + 1), 413, 'file_too_large'],
  ['far too many bytes', () => padded(3 * MAX_UPLOAD_BYTES), 413, 'file_too_large'],
])('%s is refused and changes nothing', async (_, bytes, status, code) => {
  const shopper = await server.shopper();
  expect(await shopper.upload('/photos', await bytes())).toMatchObject({ status, body: { code } });
  expect(await current(shopper)).toEqual(shopper.photo);
});

test('a request that is no whole form with a file says so', async () => {
  const shopper = await server.signIn();
  const cut = await fetch(`${server.url}/photos`, {
    method: 'POST',
    headers: { authorization: `Bearer ${shopper.token}`, 'content-type': 'multipart/form-data; boundary=b' },
    body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf a pic',
  });
  expect((await cut.json()).code).toBe('invalid_request');
  expect((await shopper.post('/photos', new FormData())).body.message).toContain('"file"');
  expect((await shopper.post('/photos', {})).body.message).toContain('multipart');
});
