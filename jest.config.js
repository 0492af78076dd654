const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  // Jest's cleaning wraps the globals again for each suite of a worker, until the stack overflows.
  testEnvironmentOptions: { globalsCleanup: 'off' },
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
};

/** Plain Node: a module or store that reached for React Native would fail here. */
const inNode = (displayName, pattern) => ({
  ...shared,
  displayName,
  testMatch: [`<rootDir>/${pattern}`],
});

/** With React Native's and Expo's code for iOS. */
const onIos = (displayName, pattern) => ({
  ...inNode(displayName, pattern),
  preset: 'jest-expo',
  setupFiles: [
    '<rootDir>/tests/support/hermesIntl.ts',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/support/nativeModules.ts',
  ],
  transformIgnorePatterns: transformIgnorePatterns.map((ignored) =>
    ignored.replace('(?!(', '(?!(mobx|gifted-charts-core|react-error-boundary|'),
  ),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    inNode('logic', '{src,history,scripts,tests/project}/**/*.test.ts'),
    onIos('screens', 'src/**/*.test.tsx'),
    onIos('libraries', 'tests/libraries/*.test.ts'),
    inNode('browser', 'tests/browser/*.test.ts'),
    inNode('recordings', 'tests/recordings/*.test.ts'),
    inNode('ios', 'tests/ios/*.test.ts'),
  ],
};
