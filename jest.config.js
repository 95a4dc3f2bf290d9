const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Tests that render the app, compiled as it ships: for one platform, with React Compiler. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    moduleNameMapper: {
      ...SOURCE_ALIAS,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The first render of a run transforms React Native, which is slow with a cold cache.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: SOURCE_ALIAS,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
