import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import AppText from './AppText';
import IconTile from './IconTile';

/**
 * A centred explanation for a screen without content. `children` are its buttons.
 * @param {{ icon?: string, tone?: import('@/styles/tokens').Tone, title: string, message: string, children?: import('react').ReactNode }} props
 */
export default function EmptyState({ icon, tone = 'accent', title, message, children }) {
  return (
    <View style={[layout.centered, styles.container]}>
      {icon && <IconTile icon={icon} tone={tone} size={68} />}
      <View style={styles.text}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={[layout.stack, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: space.lg, paddingVertical: space.lg, paddingHorizontal: space.sm },
  text: { gap: space.sm, maxWidth: 400 },
  actions: { width: '100%', maxWidth: 340, marginTop: space.xs },
});
