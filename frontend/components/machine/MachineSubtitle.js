import Age from '@/components/ui/Age';
import { formatGpuModel, formatModelAndId } from '@/domain/fleet/fleet';
import { findSiteOfMachine } from '@/domain/sites/sites';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useSites } from '@/hooks/sites/useSites';

/**
 * The text under a machine's name: its model, its site or id, and the age of its data.
 * @param {{ machine: import('@/domain/fleet/fleet').FleetMachine }} props
 */
export default function MachineSubtitle({ machine }) {
  const fetchedAt = useStoreValue('fleet', (fleet) => fleet.fetchedAt);
  const site = findSiteOfMachine(useSites(), machine.id);
  return (
    <>
      {site ? `${formatGpuModel(machine)} · ${site.name}` : formatModelAndId(machine)}
      {'\n'}Updated <Age time={fetchedAt} />
    </>
  );
}
