import { createMarketplaceClient } from '@rackyield/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createInstallationToken } from '@/platform/installationToken';
import { createNotificationServerClient } from '@/services/createNotificationServerClient';
import { createListenerSet } from '../fakes/createListenerSet';
import { connectToBackend } from './connectToBackend';
import { createDevPushGateway } from './createDevPushGateway';

// Each module loads only on its platform, because native modules can throw on import in a browser.
export const platform =
  Platform.OS === 'web' ? require('./browserPlatform') : require('./phonePlatform');

/**
 * Creates the services of the dev app: real clients and storage, and stand-ins for the store and
 * for notifications.
 * @param {object} options
 * @param {string} options.backendUrl
 * @param {ReturnType<import('./createNotificationTray').createNotificationTray>} options.notificationTray
 * @returns {import('@/services/interfaces').Services}
 */
export function createDevServices({ backendUrl, notificationTray }) {
  const clock = { now: () => new Date() };
  const backend = connectToBackend(backendUrl);
  const createHttpClient = (path) => platform.createHttpClient(backendUrl + path);
  return {
    clock,
    storage: AsyncStorage,
    marketplace: createMarketplaceClient({ httpClient: createHttpClient('/marketplace'), clock }),
    notificationServer: createNotificationServerClient({ httpClient: createHttpClient('/server') }),
    createInstallationToken,
    billing: createRemoteBilling(backend),
    pushGateway: createDevPushGateway({ backend, notificationTray }),
    localNotifier: createOverlayNotifier(notificationTray),
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? 'support@rackyield.example',
    ...platform.createServices(),
  };
}

function createRemoteBilling({ callFake, onEvent }) {
  return {
    getPrice: () => callFake('billing', 'getPrice'),
    subscribe: () => callFake('billing', 'subscribe'),
    restore: () => callFake('billing', 'restore'),
    getEntitlement: () => callFake('billing', 'getEntitlement'),
    manageSubscription: () => callFake('billing', 'manageSubscription'),
    onChange: (listener) => onEvent('billingChange', listener),
  };
}

function createOverlayNotifier(notificationTray) {
  const openListeners = createListenerSet();
  const { show, dismiss } = notificationTray.getState();
  return {
    show: async (message) => show(message, openListeners.emit),
    dismissAll: async () => dismiss(),
    onOpen: openListeners.add,
  };
}
