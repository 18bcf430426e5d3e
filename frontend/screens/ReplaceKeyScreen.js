import KeyForm from '@/components/auth/KeyForm';
import ReadOnlyKeyNote from '@/components/auth/ReadOnlyKeyNote';
import AppText from '@/components/ui/AppText';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

/** Replaces the API key once the marketplace accepts the new one. */
export default function ReplaceKeyScreen({ navigation }) {
  return (
    <Screen isNarrow>
      <ScreenHeader hasBackButton title="Replace key" />
      <KeyForm submitLabel="Use this key" onConnected={navigation.goBack} />
      <ReadOnlyKeyNote />
      <AppText variant="caption" isCentered>
        Your current key stays in use until Vast.ai accepts the new one. Your history and settings
        are kept. With another account’s key, alerts stay off until you turn them on again.
      </AppText>
    </Screen>
  );
}
