// Tests of clock changes need a zone that has them. Jest's workers inherit this one.
process.env.TZ = 'Europe/London';

const PUBLISHED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'p-limit',
  'yocto-queue',
  'rbush',
  'quickselect',
  'tinyqueue',
  'standard-navigation',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The same file that Metro picks. Jest would take the compiled one, and a second copy of the library.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [`node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', ['**/*.test.ts?(x)']),
    // Rules and SQL are the same everywhere, so only the whole app and the adapters run twice.
    project('android', ['**/__integration__/**/*.test.ts?(x)', '**/services/__tests__/*.test.ts']),
  ],
};
