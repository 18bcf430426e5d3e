import { StyleSheet, View } from 'react-native';
import IndependenceNotice from '@/components/app/IndependenceNotice';
import LegalLink from '@/components/app/LegalLink';
import EarlierDataButton from '@/components/auth/EarlierDataButton';
import KeyForm from '@/components/auth/KeyForm';
import PendingDeletionBanner from '@/components/auth/PendingDeletionBanner';
import ReadOnlyKeyNote from '@/components/auth/ReadOnlyKeyNote';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Columns from '@/components/ui/Columns';
import Logo from '@/components/ui/Logo';
import Screen from '@/components/ui/Screen';
import { useAction } from '@/hooks/app/useAction';
import { useDemoMode, useStoreValue } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/** Takes the host's API key, or opens Demo Mode. */
export default function LoginScreen() {
  const wasKeyRejected = useStoreValue('credential', ({ endReason }) => endReason === 'rejected');
  const demo = useAction(useDemoMode().enterDemo);
  return (
    <Screen>
      <View style={styles.main}>
        <Columns>
          <View style={[layout.centered, styles.brand]}>
            <Logo />
            <AppText variant="hero" role="heading" style={styles.name}>
              Rackyield
            </AppText>
            <AppText color="secondaryText" isCentered>
              {'Know what your GPUs earn,\nand the moment they stop.'}
            </AppText>
          </View>
          <>
            {wasKeyRejected && (
              <Banner
                tone="danger"
                icon="close-circle"
                title="Key rejected"
                message="Vast.ai no longer accepts your key, so your machines are not being checked. Connect a new one; your history and settings are kept."
              />
            )}
            <PendingDeletionBanner />
            <KeyForm submitLabel="Connect" />
            <ReadOnlyKeyNote />
            <Button
              variant="secondary"
              icon="flask-outline"
              label="Try Demo Mode"
              onPress={demo.run}
              isBusy={demo.isPending}
            />
            <EarlierDataButton />
          </>
        </Columns>
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" isCentered>
          No account, no tracking. Your key goes only to Vast.ai and, for alerts, to our server.
        </AppText>
        <IndependenceNotice />
        <View style={layout.row}>
          <LegalLink routeName="Privacy" />
          <LegalLink routeName="Terms" />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 860,
  },
  brand: { gap: space.sm, paddingVertical: space.xl },
  name: { marginTop: space.md },
  footer: { alignItems: 'center', marginTop: space.sm, marginBottom: -space.lg },
});
