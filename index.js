import { createMarketplaceClient, MARKETPLACE_ORIGIN } from '@rackyield/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from '@/App';
import { registerBackgroundWork } from '@/platform/backgroundWork';
import { createBilling } from '@/platform/billing';
import DatePicker from '@/platform/DatePicker';
import { createDocuments } from '@/platform/documents';
import { createHttpClient } from '@/platform/httpClient';
import { createInstallationToken } from '@/platform/installationToken';
import { keychain } from '@/platform/keychain';
import { createLocalNotifier } from '@/platform/localNotifier';
import { applyNativeTheme } from '@/platform/nativeTheme';
import { createNetwork } from '@/platform/network';
import { createPushGateway } from '@/platform/pushGateway';
import { createWidgets } from '@/platform/widgets';
import { createRuntimeLoader } from '@/runtime/app/loadRuntime';
import { createNotificationServerClient } from '@/services/createNotificationServerClient';

const clock = { now: () => new Date() };

/** @type {import('@/services/interfaces').Services} */
const services = {
  clock,
  storage: AsyncStorage,
  keychain,
  network: createNetwork(),
  marketplace: createMarketplaceClient({ httpClient: createHttpClient(MARKETPLACE_ORIGIN), clock }),
  notificationServer: createNotificationServerClient({
    httpClient: createHttpClient(process.env.EXPO_PUBLIC_SERVER_URL),
  }),
  createInstallationToken,
  billing: createBilling(),
  pushGateway: createPushGateway(),
  localNotifier: createLocalNotifier(),
  documents: createDocuments(),
  widgets: createWidgets(),
  applyNativeTheme,
  DatePicker,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
};

const loadRuntime = createRuntimeLoader(services);

SplashScreen.preventAutoHideAsync();
registerBackgroundWork(loadRuntime);
registerRootComponent(function Rackyield() {
  return <App services={services} sharedLoader={loadRuntime} />;
});
