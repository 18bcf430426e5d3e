import { StyleSheet } from 'react-native';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_SIZE, space } from '@/styles/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * A borderless text button with a full-size touch target.
 * @param {import('react-native').PressableProps & { label: string, color?: string }} props
 */
export default function TextButton({ label, color = 'accent', style, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} style={[layout.centered, styles.button, style]}>
      <AppText variant="label" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: space.sm },
});
