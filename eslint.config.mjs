import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports run one way: screens → store → platform, and app or server → domain. */
const forbid = (files, group) => ({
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
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'tsconfig.base.json' }),
      ],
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
  forbid(['domain/**'], ['@app/*', '@server/*', 'node:*', 'react*']),
  forbid(['packages/**'], ['@app/*', '@server/*', '@gear-tracker/server']),
  forbid(['server/src/**'], ['@app/*']),
  forbid(['app/src/**'], ['@server/*', 'node:*']),
  forbid(
    ['app/src/components/**', 'app/src/theme/**'],
    ['@server/*', '@app/features/*', '@app/store', '@app/store/*'],
  ),
  forbid(
    ['app/src/store/**'],
    ['@server/*', '@app/features/*', '@app/components', '@app/navigation/*'],
  ),
  forbid(
    ['app/src/platform/**'],
    [
      '@server/*',
      '@app/features/*',
      '@app/components',
      '@app/navigation/*',
      '@app/store',
      '@app/store/*',
    ],
  ),
);
