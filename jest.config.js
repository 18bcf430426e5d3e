const [NODE_MODULES_PATTERN, ...OTHER_PATTERNS] =
  require('jest-expo/jest-preset').transformIgnorePatterns;

module.exports = {
  // A cold transform cache is filled during the first test of each worker.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['frontend', 'dev', 'tests', 'plugins'].map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/app/setup.js'],
    // The d3 packages and their dependency internmap ship only as ES modules.
    transformIgnorePatterns: [
      NODE_MODULES_PATTERN.replace('(?!(', '(?!(d3-|internmap|'),
      ...OTHER_PATTERNS,
    ],
    transform: {
      '\\.mjs$': 'babel-jest',
      // Without this caller Jest skips the React Compiler, and render counts differ from the app's.
      '/frontend/.+\\.js$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
  })),
};
