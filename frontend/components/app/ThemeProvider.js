import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { ThemeContext } from '@/styles/ThemeContext';
import { darkTheme, lightTheme } from '@/styles/tokens';

/**
 * Provides the theme that `preference` selects.
 * @param {{ preference: 'system' | 'light' | 'dark', children: import('react').ReactNode }} props
 */
export default function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
