import { useEffect } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

const DISPLAY_DURATION_MS = 12_000;

/**
 * Draws the tray's notification over the app, as the operating system would.
 * @param {{ tray: ReturnType<import('./createNotificationTray').createNotificationTray> }} props
 */
export function NotificationOverlay({ tray }) {
  const { notification, dismiss } = useStore(tray);

  useEffect(() => {
    if (!notification) return undefined;
    const timer = setTimeout(dismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, dismiss]);

  if (!notification) return null;
  const { message, onOpen } = notification;
  const source = ['RACKYIELD', message.silent && 'SILENT', message.isUrgent && 'TIME SENSITIVE']
    .filter(Boolean)
    .join(' · ');

  function handleOpen() {
    dismiss();
    onOpen(message.data);
  }

  return (
    <View style={styles.banner}>
      <Pressable
        role="button"
        testID="system-notification"
        onPress={handleOpen}
        style={styles.text}
      >
        <Text style={styles.source}>{source}</Text>
        <Text style={styles.title}>{message.title}</Text>
        <Text style={styles.body}>{message.body}</Text>
      </Pressable>
      {message.data.machineIds?.length > 0 && (
        <Pressable
          role="button"
          testID="notification-action"
          onPress={handleOpen}
          style={styles.button}
        >
          <Text style={styles.body}>I’m on it</Text>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label="Dismiss notification"
        onPress={dismiss}
        style={styles.button}
      >
        <Text style={styles.title}>×</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    alignSelf: 'center',
    width: '95%',
    maxWidth: 420,
    flexDirection: 'row',
    borderRadius: 20,
    backgroundColor: '#334155',
    boxShadow: '0 8px 24px #00000066',
  },
  text: { flex: 1, gap: 2, padding: 14 },
  button: { minWidth: 44, alignItems: 'center', justifyContent: 'center' },
  source: { color: '#CBD5E1', fontSize: 11, letterSpacing: 0.6 },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  body: { color: '#F1F5F9', fontSize: 14 },
});
