import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import App from '@/App';
import { createRuntimeLoader } from '@/runtime/app/loadRuntime';
import { createDevServices, platform } from './app/createDevServices';
import { createNotificationTray } from './app/createNotificationTray';
import { NotificationOverlay } from './app/NotificationOverlay';

// A browser test defines the global, because each test has a backend of its own.
const backendUrl =
  globalThis.DEV_BACKEND_URL ?? process.env.EXPO_PUBLIC_DEV_BACKEND_URL ?? 'http://127.0.0.1:4000';
const notificationTray = createNotificationTray();
const services = createDevServices({ backendUrl, notificationTray });
const loadRuntime = createRuntimeLoader(services);

function DevRoot() {
  return (
    <View style={{ flex: 1 }}>
      <App services={services} sharedLoader={loadRuntime} />
      <NotificationOverlay tray={notificationTray} />
    </View>
  );
}

platform.registerBackgroundWork?.(loadRuntime);
registerRootComponent(DevRoot);
