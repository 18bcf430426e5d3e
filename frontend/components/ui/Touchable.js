import { Pressable } from 'react-native';
import { PRESSED_OPACITY } from '@/styles/tokens';

/**
 * A button that dims while pressed or disabled. `onPress` receives no event.
 * @param {import('react-native').PressableProps} props
 */
export default function Touchable({ style, onPress, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        pressableProps.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
