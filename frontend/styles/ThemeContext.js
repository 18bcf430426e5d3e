import { createContext, use } from 'react';
import { darkTheme } from './tokens';

export const ThemeContext = createContext(darkTheme);

/**
 * Returns the active theme's colours.
 * @returns {import('./tokens').Theme}
 */
export function useTheme() {
  return use(ThemeContext);
}
