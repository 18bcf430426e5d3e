import { Appearance } from 'react-native';

/**
 * Makes the keyboard, pickers and share sheet follow the user's theme.
 * @param {'system' | 'light' | 'dark'} theme
 */
export function applyNativeTheme(theme) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
