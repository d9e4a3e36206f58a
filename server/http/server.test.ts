import { mkdir, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { useTestServer } from '../test/harness';

const server = useTestServer({ PUBLIC_URL: 'https://tryon.example' });

test('the OpenAPI document describes uploads, errors and which routes are open', async () => {
  const { openapi, paths } = (await server.guest.get('/openapi.json')).body;
  expect(openapi).toBe('3.1.0');
  const { requestBody, responses, security } = paths['/garments'].post;
  expect(requestBody.content['multipart/form-data'].schema).toMatchObject({
    required: ['file'],
    properties: { category: {} },
  });
  expect(responses.default.content['application/json'].schema.required).toEqual(['code', 'message']);
  expect([security, paths['/health'].get.security]).toEqual([[{ session: [] }], []]);
  expect(paths['/pictures/{name}'].get.responses[200].content['image/*'].schema.format).toBe('binary');
});

test('an https address turns on HSTS, and API answers are not cached', async () => {
  const { headers } = await server.guest.get('/health');
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('only pages on loopback may call from another origin', async () => {
  const allowed = async (origin) =>
    (await server.guest.get('/health', { origin })).headers.get('access-control-allow-origin');
  expect([await allowed('http://localhost:8081'), await allowed('https://other.example')]).toEqual([
    'http://localhost:8081',
    null,
  ]);
});

test('the web app answers its own pages, and its hashed files are compressed and cached', async () => {
  const folder = server.scratch.variables.WEB_DIR;
  const script = `js/index-${'0f'.repeat(16)}.js`;
  await mkdir(`${folder}/js`);
  await writeFile(`${folder}/index.html`, '<html>');
  await writeFile(`${folder}/${script}`, 'run()');
  await writeFile(`${folder}/${script}.gz`, gzipSync('run()'));

  for (const page of ['/', '/app', '/app/credits', '/app/result/1?from=history']) {
    const { body, headers } = await server.guest.get(page);
    expect([String(body), headers.get('cache-control')], page).toEqual(['<html>', 'no-cache']);
  }
  const { body, headers } = await server.guest.get(`/${script}`);
  expect([String(body), headers.get('content-encoding')]).toEqual(['run()', 'gzip']);
  expect(headers.get('cache-control')).toContain('immutable');
  for (const path of ['/missing', '/js', '/..%2fdata/lock', '/%00', '/%zz']) {
    expect((await server.guest.get(path)).body.code, path).toMatch(/not_found|invalid_request/);
  }
});

test('broken JSON and unknown routes get the usual error shape', async () => {
  const reply = await fetch(`${server.url}/auth/email/start`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{',
  });
  expect([reply.status, (await reply.json()).code]).toEqual([400, 'invalid_request']);
  expect(await server.guest.post('/nowhere')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('a failed query is logged without its parameters, and the user sees nothing of it', async () => {
  const shopper = await server.shopper();
  const { db, storage } = server.context;
  vi.spyOn(storage, 'get').mockImplementationOnce(async () => db.execute(sql`select ${'a-secret'} from nowhere`));
  expect((await shopper.get(shopper.photo.imageUrl)).body).toEqual({
    code: 'internal',
    message: 'Something went wrong on the server.',
  });
  expect(server.output()).toContain('nowhere');
  expect(server.output()).not.toContain('a-secret');
});

test('sign-in is limited for each address that the proxy reports', async () => {
  const from = (address) => server.guest.post('/auth/nonce', undefined, { 'x-forwarded-for': address });
  const replies = await Promise.all(Array.from({ length: 121 }, () => from('203.0.113.1')));
  const refused = replies.filter(({ status }) => status !== 200);
  expect(refused).toMatchObject([{ status: 429, body: { code: 'rate_limited' } }]);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await from('203.0.113.2')).status).toBe(200);
});
