const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const TESTS = ['**/__tests__/**', 'e2e/**', 'bench/**'];
const features = readdirSync(join(__dirname, 'src/features'));

/** Each layer may import only from those after it. */
const LAYERS = ['features', 'stores', 'music', 'shared', 'i18n', 'playback', 'domain'];
/** The same holds among the stores' folders. */
const STORES = [
  'reminders',
  'wedding-file',
  'sync',
  'backups',
  'live',
  'music',
  'weddings',
  'billing',
  'persistence',
];
const zones = [
  ...STORES.slice(1).map((store, index) => ({
    target: `./src/stores/${store}`,
    from: STORES.slice(0, index + 1).map((above) => `./src/stores/${above}`),
  })),
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: ['navigation', ...LAYERS.slice(0, index + 1)].map((above) => `./src/${above}`),
  })),
  { target: './src/i18n', from: ['./src/playback', './src/domain'] },
  { target: './src/features', from: './src/navigation', except: ['./routes.ts'] },
  ...features.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
  { target: './src', from: './server' },
  // `publish` must judge a file exactly as the app's import will.
  { target: './server', from: './src', except: ['./domain', './music/import/inspect.ts'] },
];

module.exports = defineConfig([
  { ignores: ['dist/', 'data/', 'ios/', 'android/', '.expo/', 'test-results/'] },
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      // TypeScript checks what a module exports, and these would parse every import again to do so.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['*.tsx', 'src/**/*.ts', 'src/**/*.tsx', 'server/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'max-lines': ['error', 300],
    },
  },
  // Jest's mock factories need require(), and Playwright's fixtures an object pattern.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' } },
  { files: ['src/**'], ignores: TESTS, rules: { 'no-console': 'error' } },
  {
    files: ['src/playback/**', 'src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'zustand'] }],
    },
  },
  {
    files: ['*.js', 'bin/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
