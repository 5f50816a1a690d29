const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');
const serverLayers = require('./server/eslint.layers.cjs');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/screens/**'];
const SHARED_FEATURES = ['auth', 'children'];
const COMPOSING_FEATURES = ['home', 'settings'];
const FEATURE_DEPENDENCIES = { expenses: ['top-ups'] };

function restrictImports(files, forbiddenPatterns, message) {
  const patterns = [
    { regex: '^(@|[./]+)/(dev|tests)/', message: 'Production code cannot import dev/ or tests/.' },
    ...forbiddenPatterns.map((regex) => ({ regex, message })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictFeatureImports(feature) {
  const forbiddenPatterns = ['^@/(app|device)/', '^@balam/server', '^\\.\\./\\.\\./'];
  if (!COMPOSING_FEATURES.includes(feature)) {
    const allowedFeatures = [...SHARED_FEATURES, ...(FEATURE_DEPENDENCIES[feature] ?? [])];
    forbiddenPatterns.push(`^@/modules/(?!(${allowedFeatures.join('|')})/)`);
  }
  return restrictImports(
    [`modules/${feature}/**`],
    forbiddenPatterns,
    'A feature imports common, auth, children and its FEATURE_DEPENDENCIES.',
  );
}

const themeRestrictions = [
  {
    selector: 'Property[key.name=/^font(Size|Family|Weight)$/]',
    message: 'Use a text variant from the theme.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
    message: 'Use a colour role from the theme.',
  },
  {
    selector: 'Property[key.name=/^(padding|margin|gap|rowGap|columnGap)/] Literal[raw=/^[1-9]/]',
    message: 'Use a SPACING token from the theme.',
  },
];

const sqlListRestriction = {
  selector:
    'CallExpression[arguments.1.value=/^(not )?in$/], TemplateElement[value.raw=/ IN \\($/]',
  message: 'Use buildInCondition or buildKeyCondition, which accept an empty list.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [
            { pattern: '@balam/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.node.json', 'tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  restrictImports(['index.ts'], ['^@balam/server'], 'The app cannot import the server.'),
  restrictImports(
    ['app/**'],
    ['^@/device/', '^@balam/server'],
    'Only entry points import device/.',
  ),
  readdirSync(path.join(__dirname, 'modules')).map(restrictFeatureImports),
  restrictImports(
    ['common/**', 'i18n/**', 'device/**'],
    ['^(@|[./]+)/(app|modules|device)/', '^@balam/server'],
    'Imports run app → modules → common → contract.',
  ),
  restrictImports(
    ['contract/**', 'server/**'],
    ['^@/', '^@balam/server'],
    'The server and the contract import nothing from the app.',
  ),
  serverLayers,
  {
    files: ['server/src/**'],
    ignores: ['server/src/infrastructure/database/conditions.ts', ...TEST_FILES],
    rules: { 'no-restricted-syntax': ['error', sqlListRestriction] },
  },
  {
    files: ['app/**', 'modules/**', 'common/**', 'device/**'],
    ignores: ['common/theme/**', ...TEST_FILES],
    rules: { 'no-restricted-syntax': ['error', ...themeRestrictions] },
  },
);
