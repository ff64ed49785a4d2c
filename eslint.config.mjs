import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const screens = ['app/src/features', 'app/src/navigation'];

/** Imports run one way: screens → store → platform, and app or server → domain. */
const mayNotImport = {
  domain: ['app', 'server', 'packages'],
  packages: ['app', 'server'],
  'server/src': ['app'],
  'app/src': ['server', 'packages'],
  'app/src/components': ['app/src/features', 'app/src/store'],
  'app/src/theme': ['app/src/features', 'app/src/store'],
  'app/src/store': [...screens, 'app/src/components'],
  'app/src/platform': [...screens, 'app/src/components', 'app/src/store'],
};

const zones = Object.entries(mayNotImport).map(([target, from]) => ({
  target,
  from,
  message:
    'Imports run screens → store → platform, and app or server → domain.',
}));

const resolver = options => ({
  'import-x/resolver-next': [
    createTypeScriptImportResolver({
      project: `${import.meta.dirname}/tsconfig.base.json`,
      ...options,
    }),
  ],
});

const forbidPackages = (files, group) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default tseslint.config(
  { ignores: ['**/dist', '.cache', 'test-results', 'app/ios', 'app/android'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort, 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      ...resolver(),
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^@?\\w'],
            ['^@gear-tracker/'],
            ['^@(app|server)/'],
            ['^\\.'],
          ],
        },
      ],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}', ...tests],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
  {
    files: ['app/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['**/*.web.{ts,tsx}', '**/*.worker.ts', ...tests],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
      ],
    },
  },
  {
    files: ['**/*.web.{ts,tsx}'],
    settings: resolver({
      extensions: ['.web.tsx', '.web.ts', '.tsx', '.ts', '.js', '.json'],
    }),
  },
  {
    ignores: tests,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones },
      ],
    },
  },
  forbidPackages(['domain/**'], ['node:*', 'react*']),
  forbidPackages(['app/src/**'], ['node:*']),
);
