module.exports = {
  // A cold transform cache is filled during the first test of each worker.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['frontend', 'dev', 'tests', 'plugins'].map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/app/setup.js'],
    transform: {
      // Without this caller Jest skips the React Compiler, and render counts differ from the app's.
      '/frontend/.+\\.js$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
  })),
};
