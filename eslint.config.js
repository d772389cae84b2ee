const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const SRC = 'apps/mobile/src';
const TESTS = ['**/__tests__/**', '**/test-utils/**', '**/e2e/**', '**/bench/**'];

const SCREENS_MAY_IMPORT = [
  'domain',
  'validation',
  'state',
  'i18n',
  'theme',
  'application',
  'components',
];
const MAY_IMPORT = {
  domain: [],
  validation: ['domain'],
  jira: ['domain'],
  storage: ['domain'],
  state: ['domain'],
  i18n: ['domain'],
  theme: ['domain'],
  application: ['domain', 'validation', 'jira', 'storage', 'state', 'i18n'],
  components: ['domain', 'i18n', 'theme'],
  screens: SCREENS_MAY_IMPORT,
  navigation: ['screens', ...SCREENS_MAY_IMPORT],
  'stand-in': [],
};

const layerZones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  target: `${SRC}/${layer}`,
  from: 'apps/mobile',
  except: [layer, ...allowed].map((name) => `src/${name}`).concat('assets'),
  message: `${layer} may import: ${allowed.join(', ') || 'no other layer'}.`,
}));

const WHOLE_PACKAGES = [
  { name: 'lodash', message: 'Import one function by its path.' },
  { name: '@expo/vector-icons', message: 'The index bundles every icon font.' },
];

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { paths: [...WHOLE_PACKAGES, ...paths], patterns }],
    },
  };
}

module.exports = defineConfig([
  {
    ignores: ['**/dist', '**/coverage', '**/.expo', '**/test-results', 'apps/mobile/{android,ios}'],
  },
  expo,
  { settings: { 'import/ignore': ['node_modules'] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
    },
  },
  { files: ['**/*.config.ts'], rules: { 'import/no-default-export': 'off' } },
  // A log line could carry the token.
  { files: [`${SRC}/**`], rules: { 'no-console': 'error' } },
  restrictImports([`${SRC}/**`], []),
  restrictImports([`${SRC}/{domain,validation}/**`], ['react*', 'expo*', '@react*', 'axios']),
  restrictImports([`${SRC}/components/**`], ['react-redux']),
  restrictImports(
    [`${SRC}/{screens,navigation}/**`],
    [],
    [{ name: 'react-native', importNames: ['Text'], message: 'Use Label or RawText.' }]
  ),
  {
    files: [`${SRC}/{screens,components,navigation}/**/*.tsx`],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[hH]int',
              'placeholder',
              'title',
              'caption',
              'message',
              'consequence',
              'action',
              'value',
              'otherwise',
            ],
          },
          words: { exclude: ['[^\\p{L}]*'].map((source) => new RegExp(`^${source}$`, 'u')) },
        },
      ],
    },
  },
]);
