import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { space } from '@/styles/tokens';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import ScreenModal from './ScreenModal';

/**
 * A modal question or notice, shown while it is mounted.
 * @param {object} props
 * @param {string} props.icon
 * @param {import('@/styles/tokens').Tone} [props.tone]
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('react').ReactNode} [props.children] Content between the message and the buttons.
 * @param {object} [props.confirmButton] `Button` props for the main action.
 * @param {string} [props.closeLabel]
 * @param {() => void} props.onClose
 */
export default function Dialog({
  icon,
  tone = 'accent',
  title,
  message,
  children,
  confirmButton,
  closeLabel = 'Cancel',
  onClose,
}) {
  const theme = useTheme();
  return (
    <ScreenModal transparent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { backgroundColor: theme.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.centered, styles.backdrop]}
        >
          <Card aria-modal style={styles.dialog}>
            <View style={layout.row}>
              <IconTile icon={icon} tone={tone} size={38} />
              <AppText variant="heading" role="heading" style={layout.fill}>
                {title}
              </AppText>
            </View>
            {message ? <AppText color="secondaryText">{message}</AppText> : null}
            {children}
            <View style={styles.buttons}>
              <Button
                variant="inset"
                label={closeLabel}
                onPress={onClose}
                isCompact
                style={styles.button}
              />
              {confirmButton && <Button isCompact style={styles.button} {...confirmButton} />}
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  dialog: { width: '100%', maxWidth: 380, padding: 20, gap: space.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
