import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';

/**
 * The page behind a screen's scroll view, clear of the status bar and the keyboard. A screen with
 * its own list uses it with `useScreenLayout`; any other uses `Screen`.
 * @param {{ children: import('react').ReactNode }} props
 */
export default function ScreenFrame({ children }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: theme.page, paddingTop: insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
