import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import App from '@/App';
import { createDevServices } from './app/createDevServices';
import { createNotificationTray } from './app/createNotificationTray';
import { NotificationOverlay } from './app/NotificationOverlay';

// A browser test defines the global, because each test has a backend of its own.
const backendUrl =
  globalThis.DEV_BACKEND_URL ?? process.env.EXPO_PUBLIC_DEV_BACKEND_URL ?? 'http://127.0.0.1:4000';
const notificationTray = createNotificationTray();
const services = createDevServices({ backendUrl, notificationTray });

function DevRoot() {
  return (
    <View style={{ flex: 1 }}>
      <App services={services} />
      <NotificationOverlay tray={notificationTray} />
    </View>
  );
}

registerRootComponent(DevRoot);
