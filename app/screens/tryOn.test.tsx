import { screen, waitFor } from '@testing-library/react-native';
import { server } from '../test/fakeServer';
import { aGarment, aJob, aTryOn } from '../test/fixtures';
import { press, renderApp, see, setOnline, settled } from '../test/renderApp';

const RESULT = 'Your try-on';
const jobStarted = () => waitFor(() => expect(server.calls('GET /tryons/:id')).not.toHaveLength(0));

test('a gallery garment leads to the result for one credit', async () => {
  await renderApp();
  await press('HD');
  await press(/^Gallery/);
  await see(RESULT);
  expect(server.calls('POST /tryons').map(({ body }) => body.quality)).toEqual(['hd']);
  expect(server.calls('GET /tryons/:id')[0].query.wait).toBe('25');
  await press('Back');
  await see('4 credits');
});

test('a failure is free, and Retry makes a new job without uploading again', async () => {
  server.outcome = 'timeout';
  await renderApp();
  await press(/^Screenshot/);
  await see('No credit was used.');
  await see('That took too long.');
  server.outcome = 'succeed';
  await press('Retry');
  await see(RESULT);
  expect(server.calls('POST /garments').map(({ body }) => body.source)).toEqual(['screenshot']);
  expect(server.tryOns.map(({ status }) => status)).toEqual(['succeeded', 'failed']);
});

test('a misread garment can be corrected before the retry', async () => {
  Object.assign(server, { outcome: 'body_part_not_visible', reading: { category: 'shoes' } });
  await renderApp();
  await press(/^Gallery/);
  await press('Tops');
  server.outcome = 'succeed';
  await press('Retry');
  await see(RESULT);
  expect(server.tryOns[0].garments[0].category).toBe('tops');
});

test('a picture without a garment can be swapped for another on the spot', async () => {
  server.reject('POST /garments', 'no_garment');
  await renderApp();
  await press(/^Screenshot/);
  await see("We couldn't find a garment in that picture.");
  server.mend('POST /garments');
  await press('Choose from gallery');
  await see(RESULT);
  expect([server.tryOns.length, server.garments[0].source]).toEqual([1, 'screenshot']);
  await press('Back');
  await see('4 credits');
});

test('a photo that does not show the place can be replaced before the retry', async () => {
  server.outcome = 'body_part_not_visible';
  const oldPhoto = server.user.bodyPhoto.id;
  await renderApp();
  await press(/^Gallery/);
  await see('No credit was used.');
  await press('Replace photo');
  await press('Take a photo');
  await see('Ready');
  await press('Continue');
  server.outcome = 'succeed';
  await press('Retry');
  await see(RESULT);
  expect(server.user.bodyPhoto.id).not.toBe(oldPhoto);
  expect(server.calls('POST /tryons').map(({ body }) => body.bodyPhotoId)).toEqual([undefined, undefined]);
});

test('a picture of several garments asks which, before any job', async () => {
  server.reading = { category: 'tops', alternatives: ['bottoms'] };
  await renderApp();
  await press(/^Gallery/);
  await press('Bottoms');
  expect(server.tryOns).toEqual([]);
  await press('Try on');
  await see(RESULT);
  expect(server.tryOns[0].garments[0].category).toBe('bottoms');
});

test.each(['Cancel', 'Back'])('%s stops the job on the server', async (control) => {
  server.outcome = 'hang';
  await renderApp();
  await press(/^Gallery/);
  await jobStarted();
  await press(control);
  await see('Pick a garment');
  await waitFor(() => expect(server.tryOns[0].status).toBe('cancelled'));
  expect(server.balance).toBe(5);
});

test('Cancel during the upload makes no job', async () => {
  const release = server.delay('POST /garments');
  await renderApp();
  await press(/^Gallery/);
  await see('Reading the garment…');
  await press('Cancel');
  release();
  await see('Pick a garment');
  await settled();
  expect(server.tryOns).toEqual([]);
});

test('Cancel while the job is being created cancels it once it exists', async () => {
  const release = server.delay('POST /tryons');
  await renderApp();
  await press(/^Gallery/);
  await see('Dressing you…');
  await press('Cancel');
  release();
  await see('Pick a garment');
  expect(server.tryOns.map(({ status }) => status)).toEqual(['cancelled']);
});

test('a result that beat Cancel is shown, since it was paid for', async () => {
  server.delay('GET /tryons/:id');
  await renderApp();
  await press(/^Gallery/);
  await jobStarted();
  server.tryOns[0] = aTryOn({ id: server.tryOns[0].id });
  await press('Cancel');
  await see(RESULT);
});

test('a lost answer promises nothing, and Retry finds the same job', async () => {
  server.loseAnswer('POST /tryons');
  await renderApp();
  await press(/^Gallery/);
  await see('Retrying never charges you twice.');
  expect(screen.queryByText('No credit was used.')).toBeNull();
  server.mend('POST /tryons');
  await press('Retry');
  await see(RESULT);
  expect([server.tryOns.length, server.balance]).toEqual([1, 4]);
});

test('a connection lost during the job is waited out', async () => {
  server.outcome = 'hang';
  await renderApp();
  await press(/^Gallery/);
  await jobStarted();
  setOnline(false);
  await see("You're offline");
  server.outcome = 'succeed';
  setOnline(true);
  await see(RESULT);
});

test('with no credit, Credits & Plans opens and nothing is sent', async () => {
  server.balance = 0;
  await renderApp();
  await press(/^Gallery/);
  await see('No active plan');
  expect([server.garments, server.tryOns]).toEqual([[], []]);
});

test('credits spent elsewhere lead to Credits & Plans too', async () => {
  await renderApp();
  server.balance = 0;
  await press(/^Gallery/);
  await see('No active plan');
  await see('0 credits');
});

test('History tells why a try-on failed, and leaves a running one running', async () => {
  server.outcome = 'hang';
  server.tryOns = [
    aJob({ garments: [aGarment({ name: 'Coat' })], status: 'generating' }),
    aJob({ garments: [aGarment({ name: 'Boots' })], status: 'failed', errorCode: 'body_part_not_visible' }),
  ];
  await renderApp();
  await press('History');
  await press(/^Boots, Failed/);
  await see(/doesn't show where this item is worn/);
  await press('Back');
  await press(/^Coat, Generating/);
  await see('Dressing you…');
  await press('Back');
  await settled();
  expect(server.tryOns[0].status).toBe('generating');
});
