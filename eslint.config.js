const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Data goes one way. Each folder may import itself and those listed. */
const LAYERS = {
  engine: [],
  health: ['engine'],
  storage: ['engine'],
  wording: ['engine', 'health', 'services'],
  services: ['engine', 'storage', 'wording'],
  state: ['engine', 'health', 'storage', 'wording', 'services'],
  components: ['engine', 'storage', 'wording', 'services', 'state'],
};

/** Within the engine, each folder may import those before it. */
const ENGINE = ['support', 'readings', 'verdict', 'load', 'session', 'week'];

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    // Only a `.web.ts` sibling may reach into the preview.
    target: `./src/${layer}/**/!(*.web).{ts,tsx}`,
    from: [...Object.keys(LAYERS), 'preview']
      .filter((other) => other !== layer && !allowed.includes(other))
      .map((other) => `./src/${other}`),
  })),
  ...ENGINE.slice(0, -1).map((folder, index) => ({
    target: `./src/engine/${folder}`,
    from: ENGINE.slice(index + 1).map((later) => `./src/engine/${later}`),
  })),
  { target: './app', from: './src/preview' },
];

const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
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
    files: ['{app,src}/**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['src/engine/**'],
    rules: {
      ...forbid({
        group: ['@*', 'react*', 'expo*', 'node:*'],
        message: 'The engine imports only itself.',
      }),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The engine takes the clock as a parameter.' },
      ],
    },
  },
  {
    files: ['src/wording/**'],
    rules: forbid({
      group: ['react*', 'expo*', '@/health/*', '@/services/*'],
      allowTypeImports: true,
      message: 'Wording turns results into text and runs nothing else.',
    }),
  },
]);
