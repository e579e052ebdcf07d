module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./test/setup.tsx'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|uuid))',
  ],
  testTimeout: 120_000,
};
