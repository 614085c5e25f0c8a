module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/browser'],
  globalSetup: '<rootDir>/tests/browser/support/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/browser/support/globalTeardown.ts',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // For the web, Babel adds no helper calls, which would fail in a function sent to the page.
  transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'web' } }] },
  maxWorkers: '50%',
  testTimeout: 180_000,
};
