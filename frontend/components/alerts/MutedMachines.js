import { useState } from 'react';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SectionLabel from '@/components/ui/SectionLabel';
import TextButton from '@/components/ui/TextButton';
import { useMachine } from '@/hooks/fleet/useFleet';
import { useActiveMutes } from '@/hooks/alerts/useMutes';
import UnmuteButton from './UnmuteButton';

const PAGE_SIZE = 20;

function MutedMachineRow({ mute: { machineId, description } }) {
  const machine = useMachine(machineId) ?? { id: machineId, name: `Machine #${machineId}` };
  return (
    <ListRow icon="notifications-off" tone="warning" title={machine.name} caption={description}>
      <UnmuteButton machine={machine} />
    </ListRow>
  );
}

/** The muted machines, including those that the marketplace no longer lists. */
export default function MutedMachines() {
  const mutes = useActiveMutes();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (mutes.length === 0) return null;
  return (
    <>
      <SectionLabel>Muted machines</SectionLabel>
      <RowGroup>
        {mutes.slice(0, visibleCount).map((mute) => (
          <MutedMachineRow key={mute.machineId} mute={mute} />
        ))}
        {mutes.length > visibleCount && (
          <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
        )}
      </RowGroup>
    </>
  );
}
