/**
 * Creates the listeners of one event.
 * @returns {{ add: (listener: (value: unknown) => void) => () => void, emit: (value?: unknown) => void }}
 *   `add` returns the function that removes the listener.
 */
export function createListenerSet() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      [...listeners].forEach((listener) => listener(value));
    },
  };
}
