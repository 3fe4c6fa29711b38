const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const DEV = { group: ['**/dev/**'], message: 'Production code does not import dev/.' };
const NATIVE = {
  group: ['**/platform/native', '**/platform/native/*'],
  message: 'Only entry points import native adapters.',
};
const SCREENS = {
  group: ['**/screens/**'],
  message: 'Only navigation and screens import screens.',
};
const OUTER_LAYERS = {
  group: ['react', 'react-native', '**/components/**', '**/store/**'],
  message: 'domain/ holds pure functions.',
};

function restrictImports(files, patterns) {
  const paths = [{ name: 'date-fns', message: 'Import a subpath: Metro bundles whole modules.' }];
  return {
    files,
    ignores: ['**/*.test.*', 'src/test/**'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'output',
    '**/dist',
    '**/.expo',
    'dev/.data',
    'src/services/api/generated.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage'] },
  },
  restrictImports(['src/**'], [DEV, NATIVE]),
  restrictImports(['src/{components,services,store,platform}/**'], [DEV, NATIVE, SCREENS]),
  restrictImports(['src/domain/**'], [DEV, NATIVE, SCREENS, OUTER_LAYERS]),
]);
