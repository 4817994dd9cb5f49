import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,mjs}', '**/testing/**'];

const ICON_ROOT = {
  name: 'lucide-react-native',
  message:
    'Import lucide-react-native/icons/NAME; the package root bundles every icon.',
};

/** Forbids production code in `files` to import from the directories or packages named. */
function forbidImports(files, names) {
  const patterns = [{ regex: `(^|/)(${['dev', ...names].join('|')})(/|$)` }];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [ICON_ROOT], patterns }],
    },
  };
}

export default [
  {
    ignores: [
      '**/build/',
      '**/.build/',
      '.cache/',
      'ios/',
      'android/',
      'screenshots/',
    ],
  },
  js.configs.recommended,
  {
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', { max: 100, skipBlankLines: true }],
      'max-params': ['error', 4],
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**', 'index.js'],
    languageOptions: {
      globals: {
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
  },
  {
    files: ['dev/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'max-lines-per-function': 'off' },
  },

  // Imports point one way: screens → components and hooks → store → api → @tolka/common.
  forbidImports(['index.js', 'functions/**', 'src/**'], []),
  forbidImports(
    ['src/App.js', 'src/{screens,navigation}/**'],
    ['services', 'firebase'],
  ),
  forbidImports(
    ['src/{components,hooks,theme,i18n}/**'],
    ['screens', 'services', 'firebase'],
  ),
  forbidImports(
    ['src/store/**'],
    ['screens', 'components', 'hooks', 'services', 'firebase'],
  ),
  forbidImports(
    ['src/api/**'],
    ['screens', 'components', 'hooks', 'store', 'services'],
  ),
  forbidImports(['src/services/**'], ['screens', 'components', 'store']),
];
