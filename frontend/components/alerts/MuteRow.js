import ListRow from '@/components/ui/ListRow';
import { useMachineMute } from '@/hooks/alerts/useMutes';
import MuteButton from './MuteButton';

/**
 * The row of Machine Detail that shows and changes whether the machine is muted.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MuteRow({ machine }) {
  const mute = useMachineMute(machine.id);
  return (
    <ListRow
      icon={mute ? 'notifications-off' : 'notifications'}
      tone={mute ? 'warning' : 'neutral'}
      title="Alerts"
      caption={mute?.description ?? 'Pause them for this machine'}
    >
      <MuteButton machine={machine} />
    </ListRow>
  );
}
