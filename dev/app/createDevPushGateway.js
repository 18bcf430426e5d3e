import { createFakePushGateway } from '../fakes/createFakePushGateway';

/**
 * Creates a `PushGateway` that mirrors the dev backend's, so it also answers while offline.
 * @param {object} dependencies
 * @param {ReturnType<import('./connectToBackend').connectToBackend>} dependencies.backend
 * @param {ReturnType<import('./createNotificationTray').createNotificationTray>} dependencies.notificationTray
 * @returns {import('@/services/interfaces').PushGateway}
 */
export function createDevPushGateway({ backend, notificationTray }) {
  const gateway = createFakePushGateway();
  backend.onEvent('pushState', gateway.updateState);
  backend.onEvent('pushMessage', (message) => {
    if (gateway.getState().permission !== 'granted') return;
    notificationTray.getState().show(message, gateway.emitTap);
    gateway.emitMessage(message);
  });

  // These methods work offline, so a failure to update the backend's copy is not an error.
  const mirrorMethod = (methodName) => async () => {
    await backend.ready;
    const result = await gateway[methodName]();
    await backend.callFake('pushGateway', methodName).catch(() => {});
    return result;
  };

  return {
    getPermission: () => backend.ready.then(gateway.getPermission),
    getUrgentAlertAccess: () => backend.ready.then(gateway.getUrgentAlertAccess),
    getToken: mirrorMethod('getToken'),
    requestPermission: mirrorMethod('requestPermission'),
    openUrgentAlertSettings: mirrorMethod('openUrgentAlertSettings'),
    stopPushes: mirrorMethod('stopPushes'),
    clearNotifications: async () => notificationTray.getState().dismiss(),
    onTokenChange: gateway.onTokenChange,
    onMessage: gateway.onMessage,
    onOpen: gateway.onOpen,
  };
}
