import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**', 'e2e/**', '*.config.ts'];

const forbidImports = (workspace, others) => ({
  files: [`${workspace}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@bwalo/|(\\.\\./)+)(${others.join('|')})(/|$)`,
            message: 'Imports point one way: dev → mobile or server → core.',
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    '**/.data',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  {
    files: ['mobile/**', 'dev/app/**', 'dev/*.tsx'],
    ignores: ['**/*.json', '**/*.png'],
    extends: [expo],
    rules: {
      // TypeScript checks these, many times faster.
      'no-undef': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  { files: TESTS, extends: [typescript.configs.disableTypeChecked] },
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000', '^node:', '^@?\\w', '^', '^\\.']] },
      ],
    },
  },
  forbidImports('core', ['server', 'mobile', 'dev']),
  forbidImports('server', ['mobile', 'dev']),
  forbidImports('mobile', ['server', 'dev']),
);
