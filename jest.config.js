const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const MAX_WORKER_COUNT = 4;

/** The preset would transform these, although they are published as plain CommonJS. */
const PRECOMPILED_PATTERNS = [
  '/node_modules/react-native-css-interop/dist/(?!doctor)',
  '/node_modules/react-native-(screens|svg)/lib/commonjs/',
];

function createPlatformProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/app', '<rootDir>/src'],
    testMatch: [`<rootDir>/test/**/${testPattern}`],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The package's react-native entry is .mjs, which Jest does not transform.
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: {
      // As in Metro, the React Compiler runs on the project's files and not on node_modules.
      '^(?!.*node_modules).+\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      // The chart libraries are published as ES modules.
      ...transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(gifted-charts-core|'),
      ),
      ...PRECOMPILED_PATTERNS,
    ],
    globalSetup: '<rootDir>/test/setup/compileStyles.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/failOnConsole.ts',
      '<rootDir>/test/setup/reduceOverhead.ts',
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/registerStyles.ts',
    ],
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 60_000,
  testSequencer: '<rootDir>/test/setup/sequencer.js',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/test', '<rootDir>/src'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
    },
    // Screen tests run once. Those that depend on the platform are named *.phone.test.tsx.
    createPlatformProject('ios', '*.test.tsx'),
    createPlatformProject('android', '*.phone.test.tsx'),
  ],
};
