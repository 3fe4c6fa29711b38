// The zone of most users. Its past daylight saving skipped midnight, which exposes local-date bugs.
process.env.TZ ??= 'America/Sao_Paulo';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'msw',
  '@open-draft',
  'rettime',
  'until-async',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/src/test/environment.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60000 };
