import { createContext } from 'react';

/**
 * Scrolls the enclosing `Screen` until a view is at its top.
 * @type {import('react').Context<((view: import('react-native').View) => void) | null>}
 */
export const ScrollToViewContext = createContext(null);
