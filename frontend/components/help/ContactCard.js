import * as Linking from 'expo-linking';
import { Platform, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconTile from '@/components/ui/IconTile';
import LiveText from '@/components/ui/LiveText';
import { useAction } from '@/hooks/app/useAction';
import { useRuntime } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import appConfig from '../../../app.json';

const STORE_NAME = Platform.select({ ios: 'the App Store', default: 'Google Play' });
const SUBJECT = encodeURIComponent(`Rackyield ${appConfig.expo.version} (${Platform.OS})`);

/** How to reach support: the build's address, or the store page if the build has none. */
export default function ContactCard() {
  const { supportEmail } = useRuntime().services;
  const composeMail = useAction(() => Linking.openURL(`mailto:${supportEmail}?subject=${SUBJECT}`));
  return (
    <Card>
      <View style={layout.row}>
        <IconTile icon="chatbubble-ellipses-outline" tone="accent" size={44} />
        <View style={layout.fill}>
          <AppText variant="label" role="heading">
            Still need help?
          </AppText>
          <AppText variant="caption" selectable>
            {supportEmail
              ? `Write to ${supportEmail}.`
              : `Use the support contact on Rackyield’s page in ${STORE_NAME}.`}{' '}
            Never send your API key.
          </AppText>
        </View>
      </View>
      {supportEmail ? (
        <Button isCompact icon="mail-outline" label="Email support" onPress={composeMail.run} />
      ) : null}
      {composeMail.error && (
        <LiveText variant="caption" color="danger" role="alert">
          No mail app could be opened. Copy the address above.
        </LiveText>
      )}
    </Card>
  );
}
