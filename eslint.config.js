const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The layers of src/, highest first. A directory imports only from itself and lower layers. */
const LAYERS = [
  ['App.js'],
  ['navigation', 'state'],
  ['home', 'history', 'plan', 'insights', 'settings'].map((name) => `features/${name}`),
  ['features/sessions', 'features/pro'],
  ['storage'],
  ['shared'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((target) => {
    const restrictedPaths = LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((path) => path !== target)
      .map((path) => `./src/${path}`);
    return { target: `./src/${target}`, from: [...restrictedPaths, './dev', './test'] };
  }),
);

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
].map((api) => ({ ...api, message: 'Hermes does not implement it on every platform.' }));

const UNCACHED_FORMAT_METHODS = ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
  (property) => ({
    property,
    message: 'It creates a formatter per call, which is slow on Android.',
  }),
);

module.exports = defineConfig([
  globalIgnores(['**/build/', 'ios/', 'android/', '**/.expo/']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: './jsconfig.json',
          conditionNames: ['import', 'require', 'default'],
        },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './index.js', from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.js', 'dev/**/*.js'],
    rules: {
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES, ...UNCACHED_FORMAT_METHODS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
        },
      ],
    },
  },
  { files: ['**/*.test.js', 'test/**/*.js'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.config.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
]);
