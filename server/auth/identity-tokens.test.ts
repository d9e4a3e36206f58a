import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { finishErasures } from '../accounts/erase';
import { erasures } from '../accounts/schema';
import { Client } from '../test/client';
import { useTestServer } from '../test/harness';
import { sha256 } from './secrets';

const [signing, stranger] = [await generateKeyPair('RS256'), await generateKeyPair('RS256')];
const developer = await generateKeyPair('ES256', { extractable: true });
const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'example.tryon' },
  google: { iss: 'accounts.google.com', aud: 'web-client' },
};

/** Stands in for both providers' keys, and for Apple's token and revoke calls. */
const provider = { revoked: [], down: false };
const keyServer = createServer(async (request, response) => {
  const answer = (status, body = {}) => response.writeHead(status).end(JSON.stringify(body));
  if (request.url === '/auth/keys')
    return answer(200, { keys: [{ ...(await exportJWK(signing.publicKey)), kid: 'one' }] });
  if (provider.down) return answer(503);
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  const rules = { issuer: 'TEAM', subject: form.client_id, audience: CLAIMS.apple.iss };
  const secret = await jwtVerify(form.client_secret, developer.publicKey, rules).catch(() => undefined);
  if (secret?.protectedHeader.kid !== 'KEY' || form.client_id !== CLAIMS.apple.aud) return answer(400);
  if (request.url === '/auth/revoke') provider.revoked.push(form.token);
  answer(200, form.grant_type === 'authorization_code' ? { refresh_token: `refresh-${form.code}` } : {});
});
afterAll(() => keyServer.close());
const server = useTestServer(async () => {
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${keyServer.address().port}`;
  return {
    APPLE_URL: url,
    APPLE_CLIENT_IDS: CLAIMS.apple.aud,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: (await exportPKCS8(developer.privateKey)).replaceAll('\n', '\\n'),
    GOOGLE_KEYS_URL: `${url}/auth/keys`,
    GOOGLE_WEB_CLIENT_ID: CLAIMS.google.aud,
  };
});

const signedWith =
  ({ privateKey }) =>
  (claims) =>
    new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'one' }).sign(privateKey);

async function credentials(provider, claims = {}, sign = signedWith(signing)) {
  const { nonce } = (await server.guest.post('/auth/nonce')).body;
  const standard = { ...CLAIMS[provider], sub: randomUUID(), exp: Date.now() / 1000 + 600, nonce: sha256(nonce) };
  return { provider, nonce, identityToken: await sign({ ...standard, ...claims }) };
}
const signIn = async (request) => server.guest.post('/auth/oauth', await request);

test.each(['apple', 'google'])('%s signs in by subject, and never joins accounts by address', async (provider) => {
  const email = `${provider}@example.com`;
  const byCode = await server.signIn(email);
  const first = await signIn(credentials(provider, { sub: 'same', email, email_verified: 'true' }));
  expect(first.body.user.email).toBe(email);
  expect(first.body.user.id).not.toBe(byCode.user.id);
  expect((await signIn(credentials(provider, { sub: 'same' }))).body.user).toEqual(first.body.user);
  expect((await signIn(credentials(provider, { email, email_verified: 'false' }))).body.user.email).toBeNull();
});

test('the options name both providers', async () => {
  const google = { webClientId: 'web-client', iosClientId: null };
  expect((await server.guest.get('/auth/options')).body).toEqual({ codeDelivery: 'terminal', apple: true, google });
});

test.each([
  ['another app', () => credentials('google', { aud: 'other' })],
  ['the other provider', () => credentials('google', CLAIMS.apple)],
  ['another issuer', () => credentials('apple', { iss: 'https://example.com' })],
  ['the past', () => credentials('apple', { exp: Date.now() / 1000 - 600 })],
  ['no subject', () => credentials('apple', { sub: undefined })],
  ['another nonce', () => credentials('apple', { nonce: 'other' })],
  ['a nonce never issued', async () => ({ ...(await credentials('apple', { nonce: sha256('own') })), nonce: 'own' })],
  ['another key', () => credentials('apple', {}, signedWith(stranger))],
  ['no signature', () => credentials('apple', {}, (claims) => new UnsecuredJWT(claims).encode())],
  ['no sense', () => credentials('apple', {}, () => 'nonsense')],
])('a token with %s is refused', async (_, request) => {
  expect(await signIn(request())).toMatchObject({ status: 401, body: { code: 'invalid_identity_token' } });
});

test('a token works once', async () => {
  const request = await credentials('google');
  const replies = await Promise.all([signIn(request), signIn(request)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

async function appleUser(authorizationCode) {
  const { token } = (await signIn({ ...(await credentials('apple')), authorizationCode })).body;
  return new Client(server.url, token);
}

test("deleting the account revokes Apple's refresh token", async () => {
  await (await appleUser('first')).delete('/me');
  expect(provider.revoked).toContain('refresh-first');
});

test('when Apple is down the account still goes, and the token is revoked later', async () => {
  const { db } = server.context;
  const shopper = await appleUser('second');
  provider.down = true;
  expect((await shopper.delete('/me').finally(() => (provider.down = false))).status).toBe(204);
  expect((await shopper.get('/me')).status).toBe(401);
  expect(provider.revoked).not.toContain('refresh-second');

  await db.update(erasures).set({ triedAt: new Date(0) });
  await finishErasures(server.context);
  expect(provider.revoked).toContain('refresh-second');
  expect(await db.$count(erasures)).toBe(0);
  expect(server.output()).not.toContain('refresh-second');
});
