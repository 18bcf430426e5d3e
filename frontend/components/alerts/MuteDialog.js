import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Dialog from '@/components/ui/Dialog';
import { describeAlertFailure } from '@/domain/alerts/alertFailure';
import { MUTE_DURATIONS } from '@/domain/alerts/mutes';
import { useMuteAction } from '@/hooks/alerts/useMutes';
import { useIsPremium, useStoreValue } from '@/hooks/app/useRuntime';
import { space } from '@/styles/tokens';

const FREE_PLAN_NOTICE = {
  title: 'Alerts are part of Premium',
  message: 'The free plan sends no alerts, so there is nothing to mute.',
  label: 'See Premium',
  route: ['Paywall'],
};
const NOT_SET_UP_NOTICE = {
  title: 'Alerts are not set up',
  message: 'You get no alerts yet, so there is nothing to mute.',
  label: 'Set up alerts',
  route: ['Tabs', { screen: 'Alerts' }, { pop: true }],
};

/**
 * Asks how long to mute a machine or a site, or explains why there is nothing to mute.
 * @param {{ target: import('@/domain/alerts/mutes').MuteTarget, onClose: () => void }} props
 */
export default function MuteDialog({ target, onClose }) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isSetUp = useStoreValue('alerts', (alerts) => alerts.savedSettings !== null);
  const mute = useMuteAction(target.machineIds, { onSuccess: onClose });
  const [chosenLabel, setChosenLabel] = useState(null);

  if (!isPremium || !isSetUp) {
    const { title, message, label, route } = isPremium ? NOT_SET_UP_NOTICE : FREE_PLAN_NOTICE;
    const openRoute = () => {
      onClose();
      navigation.navigate(...route);
    };
    return (
      <Dialog
        icon="notifications-off"
        title={title}
        message={message}
        closeLabel="Close"
        confirmButton={{ label, onPress: openRoute }}
        onClose={onClose}
      />
    );
  }

  function cancelMute() {
    mute.cancel();
    onClose();
  }

  const machineCount = target.machineIds.length;
  const subject =
    machineCount === 1 ? 'this machine, even if it' : `its ${machineCount} machines, even if one`;
  return (
    <Dialog
      icon="notifications-off"
      title={`Mute ${target.name}`}
      message={`You get no alerts for ${subject} goes offline. What is still wrong when the mute ends is sent then.`}
      onClose={cancelMute}
    >
      <View style={{ gap: space.sm }}>
        {MUTE_DURATIONS.map(({ label, durationMs }) => (
          <Button
            key={label}
            variant="inset"
            label={label}
            isCompact
            isBusy={mute.isPending && label === chosenLabel}
            isDisabled={mute.isPending}
            onPress={() => {
              setChosenLabel(label);
              mute.run(durationMs);
            }}
          />
        ))}
      </View>
      {mute.error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Not muted"
          message={describeAlertFailure(mute.error)}
        />
      )}
    </Dialog>
  );
}
