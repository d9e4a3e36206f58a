import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { Client } from '../test/client';
import { useTestServer } from '../test/harness';
import { dumpRows } from '../test/stored';
import { sessions, signInCodes } from './schema';

const mails = [];
let mailIsDown = false;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: (_address, _session, done) => done(mailIsDown ? new Error('Down') : undefined),
  async onData(stream, { envelope }, done) {
    mails.push({ to: envelope.rcptTo[0].address, code: (await text(stream)).match(/code is (\d{6})/)[1] });
    done();
  },
});
afterAll(() => smtp.close());
const server = useTestServer(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, LOG_LEVEL: 'debug' };
});

const start = (email) => server.guest.post('/auth/email/start', { email });
const verify = (email, code, locale = undefined) => server.guest.post('/auth/email/verify', { email, code, locale });
const codeFor = async (email) => (await start(email), mails.at(-1).code);
const otherThan = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');
const age = (email, minutes) =>
  server.context.db
    .update(signInCodes)
    .set({ createdAt: new Date(Date.now() - minutes * 60_000) })
    .where(eq(signInCodes.email, email));

async function signIn(email) {
  const { token, user } = (await verify(email, await codeFor(email))).body;
  return new Client(server.url, token, user);
}

test('a mailed code signs in to one account, however the address is typed', async () => {
  expect(await start(' Ada@Example.com ')).toMatchObject({ status: 204, body: Buffer.alloc(0) });
  expect(mails.at(-1).to).toBe('ada@example.com');
  const { user } = (await verify('ADA@example.com', ` ${mails.at(-1).code} `, 'de')).body;
  expect(user).toMatchObject({ email: 'ada@example.com', locale: 'de', bodyPhoto: null });
  expect((await signIn('ada@example.com')).user).toEqual(user);
  expect((await start('not an address')).status).toBe(400);
});

test('a server that mails gives no credits away', async () => {
  const shopper = await signIn('free@example.com');
  expect(await shopper.credits()).toEqual({ balance: 0, reserved: 0 });
  expect((await shopper.get('/billing')).body.purchasesEnabled).toBe(false);
  expect((await server.guest.get('/auth/options')).body).toEqual({ codeDelivery: 'mail', apple: false, google: null });
});

test('a code works once, for its address, for ten minutes, until a newer is sent', async () => {
  const email = 'once@example.com';
  const code = await codeFor(email);
  expect((await verify('other@example.com', code)).body.code).toBe('code_expired');
  const replies = await Promise.all([1, 2, 3].map(() => verify(email, code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);

  const old = await codeFor(email);
  const newer = await codeFor(email);
  if (old !== newer) expect((await verify(email, old)).body.code).toBe('wrong_code');
  await age(email, 11);
  expect((await verify(email, newer)).body.code).toBe('code_expired');
});

test('a code takes five guesses, also when they come at once', async () => {
  const email = 'guessed@example.com';
  const code = await codeFor(email);
  const guesses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => verify(email, otherThan(code, index + 1))),
  );
  expect(guesses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
  expect((await verify(email, code)).body.code).toBe('code_expired');
});

test('a mailbox gets five codes in ten minutes and fifteen a day, under any spelling', async () => {
  const replies = await Promise.all(Array.from({ length: 8 }, (_, index) => start(`flo.oded+${index}@example.com`)));
  expect(mails.filter(({ to }) => to.startsWith('flo.oded'))).toHaveLength(5);
  expect(Number(replies.find(({ status }) => status === 429).headers.get('retry-after'))).toBeGreaterThan(500);

  const email = 'daily@example.com';
  const sent = { email, mailbox: email, codeHash: '', createdAt: new Date(Date.now() - 3_600_000) };
  await server.context.db.insert(signInCodes).values(Array(14).fill(sent));
  expect([(await start(email)).status, (await start(email)).status]).toEqual([204, 429]);
});

test('mail that cannot be sent is reported, and the earlier code still works', async () => {
  const code = await codeFor('down@example.com');
  mailIsDown = true;
  const reply = await start('down@example.com').finally(() => (mailIsDown = false));
  expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect((await verify('down@example.com', code)).status).toBe(200);
});

test('a session ends at sign-out, or after half a year unused', async () => {
  const [phone, tablet] = [await signIn('two@example.com'), await signIn('two@example.com')];
  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect(await phone.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  expect((await tablet.get('/me')).status).toBe(200);
  await server.context.db
    .update(sessions)
    .set({ usedAt: new Date(Date.now() - 181 * 86_400_000) })
    .where(eq(sessions.userId, tablet.user.id));
  expect((await tablet.get('/me')).status).toBe(401);
});

test('neither the database nor the log holds a code or a token', async () => {
  const shopper = await signIn('secret@example.com');
  await shopper.get('/me');
  const code = await codeFor('secret@example.com');
  expect(server.output()).toContain('/auth/email/verify');
  for (const record of [await dumpRows(server.context), server.output()]) {
    expect(record).not.toContain(shopper.token);
    expect(record).not.toMatch(new RegExp(`[^.\\w]${code}\\W`));
  }
});
