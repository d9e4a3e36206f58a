const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const APP_ID = process.env.APP_ID ?? 'app.tryon.clothes';

/** Android otherwise recreates the activity when the text size changes, after which no picker opens. */
const surviveTextSizeChanges = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = [...activity['android:configChanges'].split('|'), 'fontScale', 'density'];
    activity['android:configChanges'] = [...new Set(changes)].join('|');
    return mod;
  });

const googleSignIn = process.env.GOOGLE_IOS_URL_SCHEME
  ? [['react-native-nitro-google-signin', { iosUrlScheme: process.env.GOOGLE_IOS_URL_SCHEME }]]
  : [];

module.exports = surviveTextSizeChanges({
  name: 'AI Clothes Try On',
  slug: 'ai-clothes-try-on',
  version: require('./package.json').version,
  scheme: 'tryon',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: APP_ID,
    // The cache holds the shopper's photos, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0070EB' },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo of yourself or of a garment to try it on.',
        photosPermission: 'Choose a photo of yourself or of a garment to try it on.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportsRTL: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
    'expo-font',
    'expo-web-browser',
    ...googleSignIn,
  ],
});
