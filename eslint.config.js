const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

/** A directory of src/ imports only from the directories after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'content',
  'domain',
  'utils',
  'config',
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  })),
  {
    target: ['./src/screens', './src/components'],
    from: ['./src/services', './src/store'],
  },
  {
    target: ['./src', './App.jsx', './index.js'],
    from: ['./dev', './test', './scripts'],
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    ...[
      'window',
      'document',
      'localStorage',
      'fetch',
      'XMLHttpRequest',
      'WebSocket',
    ].map(name => ({
      name,
      message: 'The app uses neither the browser nor the network.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({
      property,
      message: HERMES_MESSAGE,
    })),
    ...['RelativeTimeFormat', 'PluralRules', 'ListFormat'].map(property => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
    ...['localeCompare', 'toLocaleString'].map(property => ({
      property,
      message: 'This is slow in Hermes.',
    })),
  ],
};

const PURITY_MESSAGE =
  'domain/ and utils/ are pure: no React, Redux, storage or clock.';

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.js', '**/*.jsx'],
    plugins: { import: importPlugin },
    languageOptions: { globals: { TextEncoder: 'readonly' } },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules', '\\.json$'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      curly: 'error',
      'no-undef': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      // The resolver does not read the "exports" field, which is the only entry point of these.
      'import/no-unresolved': [
        'error',
        { ignore: ['^uuid$', '^@react-native-vector-icons/', '^minisearch/'] },
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react/react-in-jsx-scope': 'off',
    },
  },
  { files: ['src/**', 'App.jsx', 'index.js'], rules: HERMES_RULES },
  {
    files: ['src/domain/**', 'src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', '@react-*', '@reduxjs/*', 'uuid'],
              message: PURITY_MESSAGE,
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: PURITY_MESSAGE,
        },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: PURITY_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['dev/**', 'scripts/**', 'test/**', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
];
