import { File } from 'expo-file-system';
import { TOKEN } from '../../test/fakeRoutes';
import { server } from '../../test/fakeServer';
import { useSession } from '../session';
import { clearPictures, localPicture, pictureQueries } from '.';
import { shelf } from './shelf';

jest.mock('./limit', () => ({ MAX_CACHE_BYTES: 1000 }));

const ROUTE = 'GET /pictures/:id';
const answerWith = (body, type) =>
  server.faults.set(ROUTE, () => new Response(body, { headers: { 'content-type': type } }));
const restartApp = () => pictureQueries.clear();

beforeEach(() => useSession.setState({ token: TOKEN }));
afterEach(clearPictures);

test('a picture is downloaded once, and opens offline after a restart', async () => {
  const [uri] = await Promise.all([localPicture('/pictures/a'), localPicture('/pictures/a')]);
  expect([...(await new File(uri).bytes())]).toEqual([255, 216]);
  restartApp();
  server.unreachable = true;
  expect(await localPicture('/pictures/a')).toBe(uri);
  expect(server.calls(ROUTE)).toHaveLength(1);
});

test('paths that look alike get files of their own', async () => {
  const uris = await Promise.all(['a.b', 'a_b', 'a_2eb', 'a-b'].map((name) => localPicture(`/pictures/${name}`)));
  expect(new Set(uris).size).toBe(4);
});

test('it stays within its limit, and drops what has been unused longest', async () => {
  answerWith(new Uint8Array(70), 'image/jpeg');
  let now = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => ++now);
  const uris = [];
  for (let count = 0; count < 40; count++) {
    await localPicture('/pictures/dear');
    uris.push(await localPicture(`/pictures/${count}`));
    expect((await shelf.list()).reduce((sum, { size }) => sum + size, 0)).toBeLessThanOrEqual(1000);
  }
  clock.mockRestore();
  expect(uris.map((uri) => new File(uri).exists).indexOf(true)).toBeGreaterThan(25);
  expect(server.calls(ROUTE)).toHaveLength(41);
  expect(new File(await localPicture('/pictures/0')).exists).toBe(true);
});

test('a write that breaks off leaves nothing, and the next try succeeds', async () => {
  const write = jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    this.write(bytes.subarray(0, 1));
    throw new Error('No space left on device');
  });
  await expect(localPicture('/pictures/a')).rejects.toThrow('No space');
  write.mockRestore();
  expect(await shelf.list()).toEqual([]);
  expect(new File(await localPicture('/pictures/a')).size).toBe(2);
});

test('a hotel’s sign-in page is not kept as a picture', async () => {
  answerWith('<html>', 'text/html');
  await expect(localPicture('/pictures/a')).rejects.toThrow('Expected a picture');
  expect(await shelf.list()).toEqual([]);
});

test('signing out deletes every picture, one on its way too', async () => {
  await localPicture('/pictures/kept');
  let arrive;
  const reading = new Promise((started) => {
    const arrayBuffer = () => new Promise((resolve) => started((arrive = resolve)));
    server.faults.set(ROUTE, () =>
      Object.assign(new Response('', { headers: { 'content-type': 'image/png' } }), { arrayBuffer }),
    );
  });
  const late = localPicture('/pictures/late').catch(() => 'stopped');
  await reading;
  await clearPictures();
  arrive(new ArrayBuffer(9));
  expect(await late).toBe('stopped');
  await new Promise(setImmediate);
  expect(await shelf.list()).toEqual([]);
});
