const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { jsdoc } = require('eslint-plugin-jsdoc');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'tests/**'];

// Each directory may not import from the directories listed for it.
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const FORBIDDEN_FRONTEND_IMPORTS = {
  components: ['screens', 'navigation', 'platform'],
  hooks: ['screens', 'navigation', 'components', 'platform'],
  screens: ['platform'],
  navigation: ['platform'],
  demo: [...UI_LAYERS, 'platform'],
  runtime: [...UI_LAYERS, 'platform'],
  stores: [...UI_LAYERS, 'platform', 'runtime'],
  services: [...UI_LAYERS, 'platform', 'runtime', 'stores'],
  domain: [...UI_LAYERS, 'platform', 'runtime', 'stores', 'services'],
};
const IMPORT_ZONES = [
  { target: '.', from: './dev' },
  { target: ['./core', './server'], from: './frontend' },
  { target: ['./core', './frontend'], from: './server' },
  ...Object.entries(FORBIDDEN_FRONTEND_IMPORTS).map(([target, sources]) => ({
    target: `./frontend/${target}`,
    from: sources.map((source) => `./frontend/${source}`),
  })),
];

// Jest and Chromium have these, so only a phone would reveal the failure.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', '**/.expo', '**/*.d.ts']),
  expoConfig,
  jsdoc({
    config: 'flat/recommended-typescript-flavor-error',
    rules: {
      'jsdoc/require-jsdoc': ['error', { publicOnly: true, enableFixer: false }],
      'jsdoc/require-param': 'off',
      'jsdoc/require-param-description': 'off',
      'jsdoc/require-property-description': 'off',
      'jsdoc/require-returns': 'off',
      'jsdoc/require-returns-description': 'off',
      'jsdoc/check-param-names': ['error', { checkDestructured: false }],
    },
  }),
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['index.js', 'core/**', 'frontend/**', 'server/src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['index.js', 'core/**', 'frontend/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES], 'no-console': 'error' },
  },
  {
    files: ['*.config.js', 'server/**', 'scripts/**', 'plugins/**', 'dev/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
