const ESM_PACKAGES =
  '@exodus|p-limit|yocto-queue|(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation';

const project = (displayName, folders, timeZone, rest) => ({
  displayName,
  testMatch: folders.map((folder) => `<rootDir>/__tests__/${folder}/*.test.js`),
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  testEnvironmentOptions: { timeZone },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // Globals are slow to reach through Jest's sandbox.
  sandboxInjectedGlobals: ['Math', 'JSON', 'Object', 'Array', 'Map', 'Set', 'Number'],
  ...rest,
});

const phone = (platform) =>
  project(platform, ['flows', 'screens'], 'Europe/London', {
    preset: `jest-expo/${platform}`,
    // The patched source that a phone's bundle is built from.
    moduleNameMapper: { '^react-native-paper$': 'react-native-paper/src/index.tsx' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/mocks.js'],
  });

module.exports = {
  testTimeout: 180_000,
  projects: [
    project('London', ['rules', 'build'], 'Europe/London'),
    project('Los Angeles', ['rules'], 'America/Los_Angeles'),
    project('Auckland', ['rules'], 'Pacific/Auckland'),
    phone('ios'),
    phone('android'),
  ],
};
