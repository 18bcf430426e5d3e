import { useNavigation } from '@react-navigation/native';
import Dialog from '@/components/ui/Dialog';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { useRuntime } from '@/hooks/app/useRuntime';

/**
 * Confirms a change of the free plan's live machine, or says when the next one is possible.
 * @param {{ liveChange: import('@/hooks/fleet/useReorder').LiveChange, onConfirm: () => void, onCancel: () => void }} props
 */
export default function LiveChangeDialog({ liveChange, onConfirm, onCancel }) {
  const navigation = useNavigation();
  const { clock } = useRuntime().services;
  const { machines, nextChangeTime, lockedUntil } = liveChange;
  const formatTime = (time) => formatLocalDateTime(time, clock.now());

  function openPaywall() {
    onCancel();
    navigation.navigate('Paywall');
  }

  if (nextChangeTime) {
    return (
      <Dialog
        icon="time"
        tone="warning"
        title="One change a day"
        message={`The free plan can change its live machine once every 24 hours. Next change: ${formatTime(nextChangeTime)}.`}
        closeLabel="OK"
        confirmButton={{ label: 'See Premium', onPress: openPaywall }}
        onClose={onCancel}
      />
    );
  }
  return (
    <Dialog
      icon="swap-vertical"
      title={`Make ${machines[0].name} live?`}
      message={`The free plan shows one live machine, and you can change it once every 24 hours. Next change after this one: ${formatTime(lockedUntil)}.`}
      confirmButton={{ label: 'Make live', onPress: onConfirm }}
      onClose={onCancel}
    />
  );
}
