const UNBUILT_PACKAGES = 'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify';

module.exports = {
  // With a cold cache, the first test also pays for compiling React Native.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNBUILT_PACKAGES}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  })),
};
