import { createListenerSet } from './createListenerSet.js';

/** Creates a `LocalNotifier` that records the messages it is given. */
export function createFakeLocalNotifier() {
  const openListeners = createListenerSet();
  const messages = [];
  let dismissedCount = 0;
  return {
    show: async (message) => void messages.push(message),
    async dismissAll() {
      dismissedCount = messages.length;
    },
    onOpen: openListeners.add,

    emitTap: openListeners.emit,
    getMessages: () => [...messages],
    getVisibleMessages: () => messages.slice(dismissedCount),
  };
}
