import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import AppText from './AppText';

/**
 * Text that a screen reader announces when it appears or changes: an error or an outcome.
 * @param {Parameters<typeof AppText>[0] & { children: string }} props
 */
export default function LiveText({ children, ...textProps }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <AppText aria-live="polite" {...textProps}>
      {children}
    </AppText>
  );
}
