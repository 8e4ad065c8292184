const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', 'app.config.ts', '{src,domain,functions/src,scripts,dev}/**/*.ts?(x)'];

const devOrTest = { regex: '(^|/)(dev|test)/', message: 'Production code must not import dev/ or test/.' };
const barrels = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/nunito)$',
  allowTypeImports: true,
  message: 'Import the single module: the package index adds all of it to the bundle.',
};
const featureInternals = {
  regex: '^@/features/[^/]+/',
  message: 'Import another feature through its index, and your own by a relative path.',
};

function forbidLayers(...layerNames) {
  return {
    regex: `^@/(${layerNames.join('|')})(/|$)`,
    message: 'Imports point down: app, navigation, features, design system and services, domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [devOrTest, ...patterns] }] },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      '**/.expo',
      '**/dist',
      'artifacts',
      'dev/.data',
      'functions/lib',
      'src/services/database/migrations',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // The type checker covers these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**/*.ts?(x)'], extends: [tseslint.configs.recommended] },
  // Playwright names a fixture's callback `use`, and jest.mock factories load modules with require.
  {
    files: ['test/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/features/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  restrictImports(['functions/src/**/*.ts', 'scripts/**/*.ts']),
  restrictImports(['index.ts', 'src/app/**'], barrels),
  restrictImports(['src/navigation/**'], barrels, forbidLayers('app')),
  restrictImports(['src/features/**'], barrels, forbidLayers('app', 'navigation'), featureInternals),
  restrictImports(['src/services/**/*.ts?(x)'], barrels, forbidLayers('app', 'navigation', 'features')),
  restrictImports(
    ['src/design-system/**'],
    barrels,
    forbidLayers('app', 'navigation', 'features', 'services'),
  ),
  restrictImports(['domain/**'], barrels, {
    regex: '^(@/|react|expo|firebase)',
    message: 'domain/ holds pure rules: no React, Expo or Firebase.',
  }),
]);
