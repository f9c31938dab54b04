import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Imports run one way: test → dev → frontend, backend → core. */
const FORBIDDEN_IMPORTS = {
  core: ['frontend', 'backend', 'dev', 'test'],
  frontend: ['backend', 'dev', 'test'],
  backend: ['frontend', 'dev', 'test'],
  dev: ['test'],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-native', '**/.expo', '**/test-results']),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'test/tsconfig.json' } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['{core,frontend,backend,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-nested-ternary': 'error',
    },
  },
  // Playwright reads a fixture's dependencies from this pattern.
  {
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{core,frontend,backend}/**'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules are given the time as an argument.' },
      ],
    },
  },
  {
    files: ['frontend/**'],
    ignores: ['frontend/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-f]{6}|rgba?\\(/i]', message: 'Colours live in theme/.' },
        {
          selector: 'Literal[value=/\\bbasis-/][value=/\\bshrink\\b/]',
          message:
            'Yoga ignores the flex-basis of a lone child with grow and shrink, so the row never wraps on a phone. Replace shrink with max-w-full.',
        },
      ],
    },
  },
);
