import { createListenerSet } from './createListenerSet.js';

/** Creates a `Network` that, like NetInfo, reports the current state to each new listener. */
export function createFakeNetwork() {
  const listeners = createListenerSet();
  let isConnected = true;
  return {
    onChange(listener) {
      listener(isConnected);
      return listeners.add(listener);
    },
    isConnected: () => isConnected,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.emit(isConnected);
    },
  };
}
