import { MINUTE_MS } from '@rackyield/core';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import LiveText from '@/components/ui/LiveText';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { useAcknowledgement } from '@/hooks/alerts/useAcknowledgement';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useSession } from '@/hooks/app/useRuntime';
import { acknowledgeOutages } from '@/runtime/alerts/acknowledgeOutages';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_SIZE } from '@/styles/tokens';

function AcknowledgedNote({ acknowledgedAt, style }) {
  const time = formatLocalDateTime(acknowledgedAt, useCurrentTime(MINUTE_MS));
  return (
    <View style={[layout.tightRow, styles.note, style]}>
      <Icon name="checkmark-circle" size={18} color="accent" />
      <LiveText variant="smallLabel" color="accent" style={layout.shrink}>
        {`On it since ${time}`}
      </LiveText>
    </View>
  );
}

/**
 * Acknowledges the outage of the machines, or says when that happened. It renders nothing while
 * the server has no open outage for them.
 * @param {{ machineIds: string[], style?: import('react-native').ViewStyle }} props
 */
export default function AcknowledgeButton({ machineIds, style }) {
  const session = useSession();
  const acknowledgement = useAcknowledgement(machineIds);
  if (acknowledgement === null) return null;
  const { acknowledgedAt, isPending } = acknowledgement;
  if (acknowledgedAt) return <AcknowledgedNote acknowledgedAt={acknowledgedAt} style={style} />;
  return (
    <Button
      label={isPending ? 'Sending…' : 'I’m on it'}
      accessibilityHint="Stops the reminders for this outage"
      isCompact
      isBusy={isPending}
      onPress={() => acknowledgeOutages(session, machineIds)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
