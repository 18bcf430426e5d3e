import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { radii, space } from '@/styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import LiveText from './LiveText';
import TextButton from './TextButton';
import Tinted from './Tinted';
import Touchable from './Touchable';

/**
 * An inline notice. Give it either `action`, a text button, or `onPress`, which makes all of it a
 * button.
 * @param {object} props
 * @param {Exclude<import('@/styles/tokens').Tone, 'neutral'>} props.tone
 * @param {string} props.icon
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.message]
 * @param {{ label: string, onPress: () => void, isBusy?: boolean }} [props.action]
 * @param {() => void} [props.onPress]
 */
export default function Banner({ tone, icon, title, message, action, onPress }) {
  const theme = useTheme();
  // A link and the Demo banner are part of the screen; any other banner reports an outcome.
  const Title = onPress || tone === 'info' ? AppText : LiveText;
  const content = (
    <Tinted tone={tone} style={[layout.row, styles.banner]}>
      <Icon name={icon} color={tone} />
      <View style={[layout.fill, styles.text]}>
        <Title variant="label" color={tone}>
          {title}
        </Title>
        {message ? <AppText variant="caption">{message}</AppText> : null}
      </View>
      {action?.isBusy && <ActivityIndicator color={theme[tone]} style={styles.spinner} />}
      {action && !action.isBusy && (
        <TextButton
          label={action.label}
          color={tone}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Tinted>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.control, paddingHorizontal: 14, paddingVertical: space.xs },
  text: { paddingVertical: 6 },
  action: { marginRight: -space.sm, maxWidth: '40%' },
  spinner: { minWidth: 44, minHeight: 44 },
});
