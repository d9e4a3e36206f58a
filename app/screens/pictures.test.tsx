import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { server } from '../test/fakeServer';
import { phone } from '../test/phone';
import { press, renderApp, see } from '../test/renderApp';

const uploadedName = (route) => server.calls(route)[0].body.file.name;

test('a refused camera offers the gallery and Settings', async () => {
  phone.allowed.camera = false;
  await renderApp();
  await press('Replace photo');
  await press('Take a photo');
  await see('Camera access is off');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Choose from gallery');
  await see('Ready');
});

test('a refused photo library explains how to allow it, and goes on once it is allowed', async () => {
  phone.allowed.library = false;
  await renderApp();
  await press(/^Gallery/);
  await see(/Open Settings, choose Photos/);
  phone.allowed.library = true;
  await press('Retry');
  await see('Your try-on');
});

test('a picker that will not open suggests a restart', async () => {
  phone.picks = new Error('Attempting to launch an unregistered ActivityResultLauncher');
  await renderApp();
  await press(/^Gallery/);
  await see(/restart the app/);
});

test('a photo taken while Android killed the app is used for what it was taken for', async () => {
  await AsyncStorage.setItem('pickPurpose', 'bodyPhoto');
  phone.orphan = 'camera.jpg';
  await renderApp();
  await see('Ready');
  expect(await AsyncStorage.getItem('pickPurpose')).toBeNull();
});

test.each([
  [
    'HEIC goes as a JPEG of at most 4096 px',
    'photo.HEIC',
    { width: 8064, height: 6048 },
    'edited.jpeg',
    [{ width: 4096 }],
  ],
  ['PNG keeps its transparency', 'cutout.png', { width: 900, height: 900 }, 'cutout.png', []],
  ['what the phone cannot decode goes as it is', 'hdr.heic', new Error('ERR_IMAGE_CONTEXT_LOST'), 'hdr.heic', []],
])('%s', async (_, picks, decodes, sent, resizes) => {
  Object.assign(phone, { picks, decodes });
  await renderApp();
  await press('Replace photo');
  await press('Choose from gallery');
  await see('Ready');
  expect(uploadedName('POST /photos')).toBe(sent);
  expect(phone.edits.map(({ resize }) => resize)).toEqual(resizes);
});

test('a refused upload names its cause and keeps the old photo', async () => {
  const { bodyPhoto } = server.user;
  server.reject('POST /photos', 'damaged_picture');
  await renderApp();
  await press('Replace photo');
  await press('Choose from gallery');
  await see('That picture is damaged or incomplete.');
  expect(server.user.bodyPhoto).toBe(bodyPhoto);
});
