const baseProject = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|pretty-bytes))',
  ],
  // The React Native build of axios needs XMLHttpRequest, which Node lacks.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  // Each lookup of a global in Jest's sandbox is slow enough to dominate a per-sample loop.
  sandboxInjectedGlobals: ['Math'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTests.ts'],
};

module.exports = {
  testTimeout: 120000,
  // A process retains memory from each test file, and slows down unless it is replaced.
  workerIdleMemoryLimit: '600MB',
  projects: [
    { ...baseProject, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...baseProject,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        ...baseProject.setupFilesAfterEnv,
        '<rootDir>/dev/testing/setUpScreenTests.ts',
      ],
    },
  ],
};
