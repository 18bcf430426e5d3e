import { OUTAGE_KINDS } from '@rackyield/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AcknowledgeButton from '@/components/alerts/AcknowledgeButton';
import MuteButton from '@/components/alerts/MuteButton';
import ConsoleButton from '@/components/app/ConsoleButton';
import RemoveMachineButton from '@/components/machine/RemoveMachineButton';
import Button from '@/components/ui/Button';
import { CONSOLE_URLS } from '@/domain/app/links';
import { useUnreadReports } from '@/hooks/attention/useUnreadReports';
import { space } from '@/styles/tokens';

// These are fixed at the machine, and the console has nothing to change.
const ON_SITE_KINDS = [...OUTAGE_KINDS, 'temperature'];

function ReadReportsButton({ machineId }) {
  const navigation = useNavigation();
  const openReports = () => navigation.navigate('Reports', { machineId });
  return <Button label="Read reports" isCompact onPress={openReports} style={styles.button} />;
}

function MarkAsReadButton({ machineId }) {
  const { markAsRead } = useUnreadReports(machineId);
  return (
    <Button
      variant="inset"
      label="Mark as read"
      isCompact
      onPress={markAsRead}
      style={styles.button}
    />
  );
}

/**
 * The buttons of a cause. Machine Detail has its own for muting and removal.
 * @param {{ cause: import('@/domain/attention/causes').Cause, isOnMachineScreen: boolean }} props
 */
export default function CauseActions({ cause: { problems, machines, site }, isOnMachineScreen }) {
  const [{ kind }] = problems;
  const [machine] = machines;
  return (
    <View style={styles.buttons}>
      {OUTAGE_KINDS.includes(kind) && (
        <AcknowledgeButton machineIds={machines.map(({ id }) => id)} style={styles.button} />
      )}
      {kind === 'reported' && <ReadReportsButton machineId={machine.id} />}
      {kind !== 'reported' && !ON_SITE_KINDS.includes(kind) && (
        <ConsoleButton
          variant={isOnMachineScreen ? 'inset' : 'primary'}
          label="Open Vast.ai"
          url={CONSOLE_URLS.machines}
          isCompact
          style={styles.button}
        />
      )}
      {kind === 'reported' && <MarkAsReadButton machineId={machine.id} />}
      {!isOnMachineScreen && !site && machine.absentSince && (
        <RemoveMachineButton machine={machine} variant="inset" isCompact style={styles.button} />
      )}
      {!isOnMachineScreen && (
        <MuteButton
          machine={machine}
          site={site}
          label={site && `Mute ${site.name}`}
          style={styles.button}
        />
      )}
    </View>
  );
}

// The spacing is on the buttons, so that a cause without any adds none to its card.
const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.md },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '45%', marginTop: space.md },
});
