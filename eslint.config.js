const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');
const noImportCircles = require('./scripts/lib/noImportCircles.cjs');

const src = (paths) => paths.map((path) => `./src/${path}`);
const IMPLEMENTATIONS = readdirSync(`${__dirname}/src/services`)
  .filter((name) => name !== 'types')
  .map((name) => `services/${name}`);
const FEATURES = readdirSync(`${__dirname}/src/screens`).filter(
  (name) => name !== 'shared' && name !== 'routes.ts',
);

/** Imports run one way. Each layer is listed with the layers that it may use. */
const MAY_IMPORT = {
  domain: [],
  theme: [],
  i18n: ['domain'],
  services: ['domain'],
  components: ['theme', 'i18n', 'domain'],
  application: ['services', 'i18n', 'domain'],
  screens: ['application', 'services', 'components', 'theme', 'i18n', 'domain'],
  navigation: ['screens', 'components', 'theme', 'i18n', 'domain'],
};
const LAYERS = [...Object.keys(MAY_IMPORT), 'startup'];

/** The folders of `application`. Each may import only those before it. */
const APPLICATION =
  `liveState photos items challenges catalog decide progress insights journal deleted
  nudges sync transfer spreadsheet journalExport`
    .split(/\s+/)
    .map((name) => `application/${name}`);

const zones = [
  ...APPLICATION.slice(1).map((folder, index) => ({
    target: src([...APPLICATION.slice(0, index + 1), 'application/!(features).ts']),
    from: src([folder]),
    message: 'Imports within application follow the order of APPLICATION in eslint.config.js.',
  })),
  ...Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
    target: src([layer]),
    from: src(LAYERS.filter((other) => other !== layer && !allowed.includes(other))),
    message: `${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
  })),
  {
    target: src(['application', 'screens', 'services/types']),
    from: src(IMPLEMENTATIONS),
    message: 'Only startup chooses implementations. Use an interface from services/types.',
  },
  ...FEATURES.map((feature) => ({
    target: src(
      ['shared', ...FEATURES]
        .filter((other) => other !== feature)
        .map((other) => `screens/${other}`),
    ),
    from: src([`screens/${feature}`]),
    message: 'Features do not import each other. Move what they share to screens/shared.',
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '.cache', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['src/**', 'modules/**'],
    plugins: { local: { rules: { 'no-import-circles': noImportCircles } } },
    rules: {
      'local/no-import-circles': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 260],
    },
    ignores: ['**/*.json'],
  },
  {
    files: ['**/*.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  { files: ['scripts/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['tests/hermes/**'], languageOptions: { globals: { print: 'readonly' } } },
  // Playwright's fixtures call a function named `use`.
  { files: ['tests/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  // These flag the documented default imports of i18next, fast-check and others.
  { rules: { 'import/no-named-as-default-member': 'off', 'import/no-named-as-default': 'off' } },
]);
