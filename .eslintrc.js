const NOT_SHIPPED = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Only a dev entry hands stand-ins in.',
};
const IMPLEMENTATIONS = {
  group: ['**/services/phone', '**/services/browser', '@/api'],
  message: 'Only entries name implementations.',
};
const IMPURE = {
  group: ['react', 'react-*', '@react-*', 'firebase*', 'node:*', '**/services', '**/i18n'],
  message: 'This layer sees the device and the server only through its own interfaces.',
};

const above = (...layers) => ({
  group: layers.flatMap(layer => [`@/${layer}`, `../**/${layer}/**`]),
  message: 'Imports run screens → components → hooks → store → domain.',
});

const forbid = (files, ...patterns) => ({
  files,
  excludedFiles: ['src/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [NOT_SHIPPED, ...patterns] }] },
});

const NOT_IN_HERMES = 'Hermes lacks this, and a browser test would not notice.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'dist/', 'functions/lib/', 'android/', 'ios/', 'vendor/'],
  env: { es2022: true },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^useRecords$' }],
    // File and tag formats are binary.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    forbid(['src/**', 'web/**', 'functions/src/**', 'App.tsx', 'index.js']),
    forbid(['src/screens/**', 'src/navigation/**', 'App.tsx'], IMPLEMENTATIONS),
    forbid(['src/components/**'], IMPLEMENTATIONS, above('screens')),
    forbid(['src/{hooks,contexts,i18n,theme}/**'], IMPLEMENTATIONS, above('screens', 'components')),
    forbid(['src/store/**'], IMPURE, above('screens', 'components', 'hooks', 'contexts', 'api')),
    forbid(['src/domain/**'], IMPURE, above('store', 'api', 'hooks', 'components', 'screens'), {
      group: ['@/*', 'zustand', 'i18next'],
      message: 'The domain imports only itself and pure libraries.',
    }),
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/__tests__/**', 'src/services/browser/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'WebAssembly', 'Buffer', 'document', 'window'].map(
            name => ({ name, message: NOT_IN_HERMES }),
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'toSorted',
            'groupBy',
            'formatToParts',
            'RelativeTimeFormat',
            'ListFormat',
            'DisplayNames',
            'supportedValuesOf',
            'randomUUID',
            'subtle',
          ].map(property => ({ property, message: NOT_IN_HERMES })),
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Math'][property.name='random']",
            message: 'Time and ids are arguments.',
          },
        ],
      },
    },
  ],
};
