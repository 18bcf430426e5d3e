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

  return {
    getPermission: () => backend.ready.then(gateway.getPermission),
    getToken: () => backend.ready.then(gateway.getToken),
    async requestPermission() {
      await backend.ready;
      const permission = await gateway.requestPermission();
      // The prompt works offline, so a failure to update the backend's copy is not an error.
      await backend.callFake('pushGateway', 'requestPermission').catch(() => {});
      return permission;
    },
    onTokenChange: gateway.onTokenChange,
    onMessage: gateway.onMessage,
    onOpen: gateway.onOpen,
  };
}
