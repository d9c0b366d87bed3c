const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const UNSUPPORTED_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = [
  { ignores: ['server/', '**/dist/', '**/.expo/', 'src/api/schema.d.ts'] },
  ...expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'date-fns',
              message: "Import 'date-fns/<function>': Metro does not tree-shake.",
            },
            { name: '@expo/vector-icons', message: 'The index module bundles every icon font.' },
            {
              name: 'zod',
              message: "Import 'zod/v3': the other entry points bundle every locale.",
            },
            {
              name: 'react-native-paper',
              importNames: ['MD3LightTheme'],
              message: 'Import DefaultTheme, its alias: this name bundles every Paper component.',
            },
            { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog.' },
          ],
          patterns: ['**/dev/*', '**/test/*'],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
        ...UNSUPPORTED_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['bench/**', 'e2e/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
];
