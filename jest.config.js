module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
  testMatch: ['**/__tests__/**/*.test.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@notifee|@react-navigation|standard-navigation|uuid)/)',
  ],
  // The first test of a file pays for transforming React Native.
  testTimeout: 60000,
};
