jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native scroll view for the drag grid to attach to.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).includes('animatedRef is not initialized')) warn(message, ...details);
};
