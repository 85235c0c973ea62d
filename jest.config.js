const PROJECT_CONFIG = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/testHooks.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|uuid|immer|react-redux|@reduxjs))',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // With a cold cache, the first test of a file also pays for transforming React Native.
  testTimeout: 180_000,
  projects: [
    { ...PROJECT_CONFIG, preset: 'jest-expo/ios' },
    { ...PROJECT_CONFIG, preset: 'jest-expo/android' },
  ],
};
