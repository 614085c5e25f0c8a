// A zone with daylight-saving time, so that expected dates are literals on every machine.
process.env.TZ = 'Europe/Berlin';

const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** Directories whose tests render screens or call a native module. */
const PLATFORM_TEST_DIRECTORIES = '{acceptance,app,components,hooks,workflows,services/device}';

function createProject(platform, testDirectory) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
    testPathIgnorePatterns: ['<rootDir>/tests/browser/', `\\.${otherPlatform}\\.test`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The entry point that Metro uses. The CommonJS build's worklets capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', 'tests'),
    createProject('android', `tests/${PLATFORM_TEST_DIRECTORIES}`),
  ],
};
