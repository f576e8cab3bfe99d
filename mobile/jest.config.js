/** Component tests, run once as iOS and once as Android. Only native modules are mocked, in test/__mocks__. */
import { fileURLToPath } from 'node:url';
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';
const SHIPPED_UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'd3-',
  'internmap',
  'uuid',
];

function project({ watchPlugins, testMatch, ...preset }) {
  const babel = ['babel-jest', { ...preset.transform[SCRIPTS][1], presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    rootDir: fileURLToPath(new URL('.', import.meta.url)),
    testRegex: '(?<!\\.node)\\.test\\.js$',
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    transform: { ...preset.transform, [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_UNTRANSPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      '^#rules$': '<rootDir>/../rules/index.js',
      // A phone's XMLHttpRequest is native, so here axios reaches the real server through Node's sockets.
      '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/../rules/test/support/phoneIntl.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

export default { projects: [ios, android].map(project), testTimeout: 60_000, maxWorkers: '100%' };
