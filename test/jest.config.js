import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

// Packages that publish JSX, Flow or ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@rnmapbox',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux-remember',
  '@hookform',
  'supercluster',
  'kdbush',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset.js`);
  const babelOptions = {
    presets: ['babel-preset-expo'],
    // Jest's CommonJS runtime has no import().
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/test/app'],
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    fakeTimers: { enableGlobally: true },
    resolver: '<rootDir>/test/support/app/resolver.cjs',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.js'],
  };
}

export default {
  rootDir: ROOT_DIRECTORY,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(createProject),
};
