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

const NON_PRODUCTION_DIRECTORIES = ['dev', 'e2e', 'benchmarks', 'testing'];
const FIREBASE_SDK = {
  regex: '^@?firebase(/|$)',
  message: 'Reach Firebase through src/api.',
};

// The layers of src/ that each layer may import, besides itself and utils.
const ALLOWED_LAYERS = {
  screens: [
    'navigation',
    'components',
    'hooks',
    'theme',
    'store',
    'i18n',
    'api',
  ],
  navigation: ['screens', 'components', 'hooks', 'theme', 'store', 'i18n'],
  components: ['hooks', 'theme', 'store', 'i18n', 'api'],
  hooks: ['navigation', 'theme', 'store', 'i18n', 'api'],
  store: ['i18n', 'api'],
  services: ['api'],
  api: [],
  theme: [],
  i18n: [],
  utils: [],
};
const FIREBASE_LAYERS = ['api', 'services'];

/** Forbids production code in `files` to import from `directories` or anything in `patterns`. */
function forbidImports(files, directories, patterns = []) {
  const names = [...NON_PRODUCTION_DIRECTORIES, ...directories];
  const directoryPattern = {
    regex: `^(\\.\\.?/)+(${names.join('|')})(/|$)`,
    message: 'Imports point one way; see eslint.config.mjs.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ICON_ROOT], patterns: [directoryPattern, ...patterns] },
      ],
    },
  };
}

function restrictLayer([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_LAYERS).filter(
    other => ![layer, 'utils', ...allowedLayers].includes(other),
  );
  return forbidImports(
    [`src/${layer}/**`],
    ['functions', ...forbiddenLayers],
    FIREBASE_LAYERS.includes(layer) ? [] : [FIREBASE_SDK],
  );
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

  // The app and the server share code only through @tolka/common, which imports nothing.
  forbidImports(['index.js', 'src/**'], ['functions']),
  forbidImports(['src/App.js'], ['functions', 'services'], [FIREBASE_SDK]),
  ...Object.entries(ALLOWED_LAYERS).map(restrictLayer),
  forbidImports(['functions/index.js'], []),
  forbidImports(['functions/src/**'], ['src', 'common', 'tools']),
  forbidImports(
    ['functions/common/**'],
    [],
    [{ regex: '^(?!\\./)', message: '@tolka/common has no dependencies.' }],
  ),
];
