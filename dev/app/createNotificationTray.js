import { createStore } from 'zustand';

/**
 * Creates the state of the simulated system notification: the latest one, or null.
 * @returns {import('zustand').StoreApi<{ notification: object | null, show: (message: object, onOpen: (data: object) => void) => void, dismiss: () => void }>}
 */
export function createNotificationTray() {
  return createStore((set) => ({
    notification: null,
    show: (message, onOpen) => set({ notification: { message, onOpen } }),
    dismiss: () => set({ notification: null }),
  }));
}
