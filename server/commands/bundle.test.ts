import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { feedOf, swatch } from '../catalogue/test/stock';
import { useShop } from '../links/test/shop';
import { Client } from '../test/client';
import { installation } from '../test/command';
import { REAL_COMMAND } from '../test/launch';

const shop = useShop();

async function mailbox() {
  const codes = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      codes.push((await text(stream)).match(/code is (\d{6})/)[1]);
      done();
    },
  });
  onTestFinished(() => smtp.close());
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return { codes, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

// The other server tests run the source, where no package is bundled.
test('the built command mails, reads a shop page, imports a feed, searches and describes its API', async () => {
  const [tryon, { codes, SMTP_URL }] = await Promise.all([installation(REAL_COMMAND), mailbox()]);
  const variables = { SMTP_URL, FETCH_ALLOW_IPS: '127.0.0.1' };
  const server = await tryon.serve({ variables });
  const [guest, email] = [new Client(server.url), 'shopper@example.com'];
  await guest.post('/auth/email/start', { email });
  const shopper = server.as((await guest.post('/auth/email/verify', { email, code: codes[0] })).body);

  const url = shop.serve('/dress', '<meta property="og:image" content="/dress.jpg"><h1>Summer dress</h1>');
  expect((await shopper.post('/link/resolve', { url })).body).toMatchObject({ imageUrl: `${shop.url}/dress.jpg` });

  const feed = shop.serve('/feed.csv', await feedOf(shop, [{ id: 'red', colour: '#f00' }]));
  expect((await tryon.run(['import', feed, '--store', 'North'], variables)).output).toContain('1 added');
  expect((await shopper.upload('/search', await swatch('#f00'))).body.hits).toMatchObject([{ store: 'North' }]);
  expect((await guest.get('/openapi.json')).body.paths).toHaveProperty('/tryons');
});
