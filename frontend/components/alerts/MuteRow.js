import ListRow from '@/components/ui/ListRow';
import { useMuteDescription } from '@/hooks/alerts/useMutes';
import MuteButton from './MuteButton';

/**
 * The row that shows and changes whether either `machine` or `site` is muted.
 * @param {{ machine?: { id: string, name: string }, site?: import('@/domain/alerts/mutes').MuteTarget }} props
 */
export default function MuteRow({ machine, site }) {
  const muteDescription = useMuteDescription(site?.machineIds ?? [machine.id]);
  return (
    <ListRow
      icon={muteDescription ? 'notifications-off' : 'notifications'}
      tone={muteDescription ? 'warning' : 'neutral'}
      title="Alerts"
      caption={muteDescription ?? `Pause them for this ${site ? 'site' : 'machine'}`}
    >
      <MuteButton machine={machine} site={site} />
    </ListRow>
  );
}
