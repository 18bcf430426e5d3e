import { useState } from 'react';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SectionLabel from '@/components/ui/SectionLabel';
import TextButton from '@/components/ui/TextButton';
import { describeMute, listMutedTargets } from '@/domain/alerts/mutes';
import { useActiveMutes } from '@/hooks/alerts/useMutes';
import { useFleet } from '@/hooks/fleet/useFleet';
import { useSites } from '@/hooks/sites/useSites';
import UnmuteButton from './UnmuteButton';

const PAGE_SIZE = 20;

/** The muted sites and machines, including machines that have left the fleet. */
export default function MutedMachines() {
  const { mutes, currentTime } = useActiveMutes();
  const targets = listMutedTargets({ mutes, sites: useSites(), machines: useFleet() ?? [] });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (targets.length === 0) return null;
  return (
    <>
      <SectionLabel>Muted machines</SectionLabel>
      <RowGroup>
        {targets.slice(0, visibleCount).map((target) => (
          <ListRow
            key={target.machineIds[0]}
            icon="notifications-off"
            tone="warning"
            title={target.name}
            caption={describeMute(target, currentTime)}
          >
            <UnmuteButton target={target} />
          </ListRow>
        ))}
        {targets.length > visibleCount && (
          <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
        )}
      </RowGroup>
    </>
  );
}
