import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const PRODUCT_DIRECTORIES = ['./app', './server', './rules'];
const MODE_CHECK_MESSAGE = 'Product code behaves the same in development and production.';

export default defineConfig([
  globalIgnores(['app/dist', 'app/public', 'app/android', 'app/ios', '**/.expo', 'dev/.data', 'output']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: PRODUCT_DIRECTORIES, from: ['./dev', './test', './bench'] },
            { target: ['./app', './rules'], from: './server' },
            { target: ['./server', './rules'], from: './app' },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,server,rules}/**'],
    rules: {
      'max-lines': ['error', 250],
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]', message: MODE_CHECK_MESSAGE },
      ],
    },
  },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@bunkside/rules/zonedTime.js', message: 'Hermes has no reliable zone database.' },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'Alert is a no-op in browsers; call confirmAction.',
        },
      ],
    },
  },
  {
    files: ['{server,dev,bench,test}/**', 'app/*.config.js', 'app/scripts/**'],
    languageOptions: { globals: globals.node },
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: ['test/app/**', 'test/support/app/**'], languageOptions: { globals: globals.jest } },
]);
