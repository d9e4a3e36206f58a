process.env.EXPO_PUBLIC_SERVER_URL = 'https://tryon.example';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-image-picker', () => require('./phone').imagePicker);
jest.mock('expo-image-manipulator', () => require('./phone').imageManipulator);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-localization', () => require('./phone').localization);
jest.mock('expo-clipboard', () => require('./phone').clipboard);
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

// A phone's FormData and not Node's, so that an upload which would fail there fails here.
global.FormData = jest
  .requireActual('expo/src/winter/FormData')
  .installFormDataPatch(require('react-native/Libraries/Network/FormData').default);
global.fetch = (...call) => require('./fakeServer').server.fetch(...call);

beforeEach(() => {
  require('./phone').phone.reset();
  require('./fakeServer').server.reset();
});
