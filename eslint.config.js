const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', '.expo/', 'ios/', 'test-results/', 'coverage/'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{app,src,modules,plugins,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/engine/**'],
    rules: {
      ...forbid('The engine imports only itself.', '@*', 'react*', 'expo*', 'node:*'),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The engine takes the clock as a parameter.' },
      ],
    },
  },
  {
    files: ['src/wording/**'],
    rules: forbid(
      'Wording turns engine results into text and touches nothing else.',
      'react*',
      'expo*',
      '@/components/*',
      '@/state/*',
      '@/storage/*',
    ),
  },
]);
