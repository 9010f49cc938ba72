/** Tests that render run once per phone platform. Tests of logic run once, on Node. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/app', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/failOnConsole.ts',
      '<rootDir>/test/setup/nativeModules.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/test', '<rootDir>/src'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
