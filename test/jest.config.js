import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const rootDir = fileURLToPath(new URL('..', import.meta.url));

// Packages that ship JSX, Flow, TypeScript or ES modules.
const NEED_TRANSFORMING = [
  '.*react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'nativewind',
  '@reduxjs',
  'react-redux',
  'immer',
  'react-error-boundary',
  'uuid',
];

const asMetroWould = (caller) => [
  'babel-jest',
  {
    configFile: `${rootDir}/frontend/babel.config.js`,
    plugins: ['dynamic-import-node'],
    caller: { name: 'metro', bundler: 'metro', ...caller },
  },
];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/nativeModules.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/frontend/$1',
      // React Native's resolver for jest ignores a package's `exports`.
      '^chrono-node/en$': createRequire(import.meta.url).resolve('chrono-node/en'),
    },
    transform: {
      '\\.css$': ['<rootDir>/test/phone/stylesheetTransformer.cjs', { platform }],
      'node_modules/.+\\.[jt]sx?$': asMetroWould({ platform }),
      '\\.[jt]sx?$': asMetroWould({ platform, supportsReactCompiler: true }),
    },
    transformIgnorePatterns: [`node_modules/(?!${NEED_TRANSFORMING.join('|')})`],
  })),
};
