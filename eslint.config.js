const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

/** The folders of src/. Each imports only from those after it. */
const LAYERS = [
  'app',
  'areas',
  'routes',
  'backup',
  'learn',
  'tools',
  'feature',
  'setUp',
  'stage',
  'stimulus',
  'presets',
  'capture',
  'lock',
  'ui',
  'time',
  'i18n',
  'storage',
  'device',
  'optics',
];
const TOOLS = readdirSync(`${__dirname}/src/tools`, { withFileTypes: true }).flatMap((entry) =>
  entry.isDirectory() ? [entry.name] : [],
);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
    message: `Imports point down this list: ${LAYERS.join(', ')}.`,
  })),
  ...TOOLS.map((tool) => ({
    target: `src/tools/${tool}`,
    from: 'src/tools',
    except: [tool],
    message: 'A tool knows no other tool.',
  })),
];

const SPOKEN_OR_SHOWN = [
  'aria-label',
  'accessibility(Label|Hint)',
  'label',
  'title',
  'placeholder',
  'hint',
  'text',
  'alt',
];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@test/'] }] },
  },
  {
    // TypeScript already makes these checks, and they parse every package that is imported.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Names of colours and directions are not words for users.
          words: { exclude: [/^\P{L}*$/u, /^(ltr|rtl|paper|ink|muted|accent)$/] },
          'jsx-attributes': { include: SPOKEN_OR_SHOWN },
          'object-properties': { include: SPOKEN_OR_SHOWN },
        },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Platform', 'Alert'],
              message: 'Only src/device knows the platform.',
            },
            { name: 'react-native', importNames: ['Pressable'], message: 'ui/Pressable guards against double taps.' },
          ],
          patterns: [
            { group: ['expo-*', '@shopify/react-native-skia'], message: 'Device libraries stay behind src/device.' },
          ],
        },
      ],
    },
  },
]);
