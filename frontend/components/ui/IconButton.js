import { StyleSheet } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { MIN_TOUCH_SIZE, radii } from '@/styles/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A square icon button. `label` is what a screen reader announces.
 * @param {import('react-native').PressableProps & { icon: string, label: string, isPlain?: boolean }} props
 */
export default function IconButton({ icon, label, isPlain, ...touchableProps }) {
  const theme = useTheme();
  const colors = { backgroundColor: theme.card, borderColor: theme.border };
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[layout.centered, styles.button, !isPlain && [styles.bordered, colors]]}
    >
      <Icon name={icon} color={isPlain ? 'secondaryText' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  bordered: { borderWidth: 1, borderRadius: radii.tile },
});
