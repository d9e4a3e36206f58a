import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { File } from 'expo-file-system';
import { I18nManager, Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { localPicture } from '../services/pictureCache';
import { queryClient } from '../services/queryClient';
import { CODE, TOKEN } from '../test/fakeRoutes';
import { server } from '../test/fakeServer';
import { aGarment } from '../test/fixtures';
import { phone } from '../test/phone';
import { press, renderApp, see, settled, type } from '../test/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').Pressable,
  signInAsync: jest.fn(async () => ({ identityToken: 'apple-token', authorizationCode: 'apple-code' })),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: async () => {},
    presentExplicitSignIn: jest.fn(async () => ({ type: 'success', data: { idToken: 'google-token' } })),
  },
}));

const HASHED_NONCE = createHash('sha256').update('raw-nonce').digest('hex');
const GOOGLE = { webClientId: 'web-client', iosClientId: 'ios-client' };

async function openSignIn() {
  await renderApp({ signedIn: false });
  await press('Skip');
  await settled();
}

describe('signing in', () => {
  test('a first run goes from the slides through the code to the body photo', async () => {
    server.user.bodyPhoto = null;
    await renderApp({ signedIn: false });
    await see(/never used to train AI models.*fit are not guaranteed/);
    for (const title of ['See it on you', 'Find where to buy it', 'Build your wardrobe']) {
      await see(title);
      await press('Continue');
    }
    await type('E-mail', 'not an address');
    await press('Send code');
    await see('Enter a valid e-mail address.');
    await type('E-mail', ' Shopper@Example.com ');
    await press('Send code');
    await see('We sent a code to shopper@example.com.');
    await type('6-digit code', '000000');
    await see("That code isn't right.");
    await type('6-digit code', CODE);

    server.rejectReason = 'multiple_people';
    await press('Choose from gallery');
    await see(/more than one person/);
    server.rejectReason = null;
    await press('Take a photo');
    await see('Ready');
    expect(phone.keychain.get('session')).toBe(TOKEN);
  });

  test('it is disabled while the server is out of reach, and recovers by itself', async () => {
    server.unreachable = true;
    await openSignIn();
    await see("You're offline");
    expect(screen.getByLabelText('Send code')).toBeDisabled();
    server.unreachable = false;
    await waitFor(() => expect(screen.getByLabelText('Send code')).toBeEnabled());
  });

  test('Google shows only where configured, and gets the hashed nonce while the server gets the raw one', async () => {
    await openSignIn();
    expect(screen.queryByLabelText('Continue with Google')).toBeNull();
    server.signInOptions.google = GOOGLE;
    await act(() => queryClient.invalidateQueries());
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
    await press('Continue with Google');
    await waitFor(() => expect(screen.getByLabelText('Continue with Google')).toBeEnabled());
    await press('Continue with Google');
    await see('Pick a garment');
    expect(GoogleOneTapSignIn.configure).toHaveBeenLastCalledWith({ ...GOOGLE, nonce: HASHED_NONCE });
    expect(server.calls('POST /auth/oauth').map(({ body }) => body)).toEqual([
      { provider: 'google', identityToken: 'google-token', nonce: 'raw-nonce', locale: 'en' },
    ]);
  });

  test('Apple is offered on iOS alone, and its code goes to the server', async () => {
    server.signInOptions.apple = true;
    await openSignIn();
    if (Platform.OS !== 'ios') return expect(screen.queryByTestId('apple-sign-in')).toBeNull();
    fireEvent.press(screen.getByTestId('apple-sign-in'));
    await see('Pick a garment');
    expect(signInAsync.mock.calls[0][0].nonce).toBe(HASHED_NONCE);
    expect(server.calls('POST /auth/oauth')[0].body).toMatchObject({
      authorizationCode: 'apple-code',
      nonce: 'raw-nonce',
    });
  });

  test('the server address is a setting', async () => {
    await openSignIn();
    await press('Server address');
    await type('Server address', 'other.example/');
    await press('Save');
    await waitFor(() => expect(server.requests.at(-1).url.href).toBe('https://other.example/auth/options'));
  });
});

describe('leaving', () => {
  const ways = {
    'signing out': () => press('Sign out'),
    'a 401': async () => {
      server.reject('PATCH /me', 'unauthorized');
      await press('HD');
    },
    'deleting all data': async () => {
      await press('Delete all my data');
      await type('Type DELETE to confirm', 'DELET');
      expect(screen.getByLabelText('Delete all my data')).toBeDisabled();
      await type('Type DELETE to confirm', 'delete ');
      await press('Delete all my data');
      await see('Your data has been deleted');
      expect(server.calls('DELETE /me')).toHaveLength(1);
    },
  };

  test.each(Object.keys(ways))('%s leads to Sign-in and leaves nothing on the phone', async (way) => {
    server.garments = [aGarment({ name: 'Secret scarf' })];
    const saved = () => AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE');
    await renderApp();
    const photo = new File(await localPicture(server.user.bodyPhoto.thumbnailUrl));
    await waitFor(async () => expect(await saved()).toContain('Secret scarf'));
    await press('Profile');
    await ways[way]();
    await screen.findByLabelText('Send code');
    await waitFor(async () => expect(String(await saved())).not.toMatch(/Secret scarf|shopper@/));
    expect([phone.keychain.size, photo.exists]).toEqual([0, false]);
  });
});

describe('settings', () => {
  test("the app starts in the device's language, and a chosen one is saved to the account", async () => {
    const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
    phone.languageTags = ['is-IS', 'de-AT'];
    await renderApp();
    await press('Profil');
    await press('Sprache, Deutsch');
    await press('العربية');
    await see('تسجيل الخروج');
    expect(forceRTL).toHaveBeenLastCalledWith(true);
    await waitFor(() => expect(server.user.locale).toBe('ar'));
  });

  test('the default quality sets the switch on the Try-On tab', async () => {
    await renderApp();
    await press('Profile');
    await press('HD');
    await waitFor(() => expect(server.user.defaultQuality).toBe('hd'));
    await press('Try-On');
    await waitFor(() => expect(screen.getByLabelText('HD')).toBeChecked());
  });
});
