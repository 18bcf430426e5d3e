jest.mock('react-native-worklets', () => {
  // The library's mock uses one timer per call, and fake timers delay one that is set during a tick,
  // so a callback could be unregistered before it was registered. A phone's queue keeps the order.
  const queue = [];
  return {
    ...require('react-native-worklets/src/mock'),
    scheduleOnUI(worklet, ...workletArguments) {
      queue.push(() => worklet(...workletArguments));
      setTimeout(() => queue.splice(0).forEach((runWorklet) => runWorklet()));
    },
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native scroll view for the drag grid to attach to.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).includes('animatedRef is not initialized')) warn(message, ...details);
};
