import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LiveText from '@/components/ui/LiveText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import TextButton from '@/components/ui/TextButton';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { space } from '@/styles/tokens';

const CORNER_BAR_WIDTH = 340;

/**
 * Floats over the form, so that an unsaved switch cannot pass for a saved one while the end
 * of the form is scrolled out of view.
 * @param {{ form: import('@/hooks/alerts/useAlertForm').AlertForm, onHeightChange: (height: number) => void }} props
 */
export default function UnsavedEditsBar({ form, onHeightChange }) {
  const theme = useTheme();
  const { paddingLeft, paddingRight, paddingBottom } = useScreenLayout().contentPadding;
  const insets = useSafeAreaInsets();
  // In a short window the bar and the tab bar together would cover the switches.
  const position = useIsShortWindow()
    ? { top: insets.top + space.xs, right: paddingRight, width: CORNER_BAR_WIDTH }
    : { left: paddingLeft, right: paddingRight, bottom: paddingBottom - space.lg };
  return (
    <Card
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        layout.row,
        styles.bar,
        position,
        { borderColor: theme.tints.warning.border, boxShadow: `0 4px 24px ${theme.shadow}` },
      ]}
    >
      <LiveText variant="smallLabel" color="warning" style={layout.fill}>
        {form.canSave ? 'Unsaved changes' : 'Turn on an alert to save'}
      </LiveText>
      <View style={layout.tightRow}>
        <TextButton
          label="Undo"
          color="secondaryText"
          disabled={form.saveAction.isPending}
          onPress={form.discardEdits}
        />
        <Button
          label="Save"
          isCompact
          isDisabled={!form.canSave}
          isBusy={form.saveAction.isPending}
          onPress={form.saveAction.run}
          style={styles.saveButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', padding: space.sm, paddingLeft: space.lg, gap: space.xs },
  saveButton: { minWidth: 96 },
});
