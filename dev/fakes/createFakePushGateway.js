import { createListenerSet } from './createListenerSet.js';

export const FAKE_PUSH_TOKEN = 'fa'.repeat(32);

/** Creates a `PushGateway` with controls for what the user and the operating system do. */
export function createFakePushGateway() {
  const tokenListeners = createListenerSet();
  const messageListeners = createListenerSet();
  const openListeners = createListenerSet();
  const stateListeners = createListenerSet();
  const messages = [];
  let launchTapData = null;
  let rotationCount = 0;
  let clearedCount = 0;
  let state = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    promptCount: 0,
    pushToken: FAKE_PUSH_TOKEN,
    isTokenAvailable: true,
    isServiceDown: false,
    isStopped: false,
    urgentAlertAccess: 'blocked',
  };

  function updateState(changes) {
    const previousToken = state.pushToken;
    state = { ...state, ...changes };
    stateListeners.emit(state);
    if (state.pushToken !== previousToken) tokenListeners.emit();
  }

  return {
    getPermission: async () => state.permission,
    // The system shows its prompt once; later requests return the first answer.
    async requestPermission() {
      if (state.permission === 'undetermined') {
        updateState({ permission: state.permissionAnswer, promptCount: state.promptCount + 1 });
      }
      return state.permission;
    },
    async getToken() {
      if (!state.isTokenAvailable) throw new Error('getToken failed: isTokenAvailable=false');
      if (state.isStopped) updateState({ isStopped: false });
      return { pushToken: state.pushToken, platform: 'ios', apnsEnvironment: 'sandbox' };
    },
    stopPushes: async () => updateState({ isStopped: true }),
    async clearNotifications() {
      clearedCount = messages.length;
    },
    getUrgentAlertAccess: async () => state.urgentAlertAccess,
    // Simulates a user who allows the override on the settings page.
    async openUrgentAlertSettings() {
      if (state.urgentAlertAccess === 'blocked') updateState({ urgentAlertAccess: 'allowed' });
    },
    onTokenChange: tokenListeners.add,
    onMessage: messageListeners.add,
    onOpen(listener) {
      const removeListener = openListeners.add(listener);
      const data = launchTapData;
      launchTapData = null;
      if (data) listener(data);
      return removeListener;
    },

    setPermissionAnswer: (permissionAnswer) => updateState({ permissionAnswer }),
    setPermission: (permission) => updateState({ permission }),
    revokePermission: () => updateState({ permission: 'denied' }),
    setTokenAvailable: (isTokenAvailable) => updateState({ isTokenAvailable }),
    rotateToken() {
      rotationCount += 1;
      updateState({ pushToken: String(rotationCount).padStart(64, 'f') });
      return state.pushToken;
    },
    emitMessage(message) {
      if (state.isStopped) return;
      messages.push(message);
      messageListeners.emit(message);
    },
    emitTap: openListeners.emit,
    // The next `onOpen` listener receives `data`, as after a tap that launched the app.
    setLaunchTap(data) {
      launchTapData = data;
    },
    getMessages: () => [...messages],
    getVisibleMessages: () => messages.slice(clearedCount),
    getState: () => state,
    updateState,
    onStateChange: stateListeners.add,
  };
}
