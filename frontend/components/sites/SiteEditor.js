import { useState } from 'react';
import MuteRow from '@/components/alerts/MuteRow';
import MachineQueryField from '@/components/machine/MachineQueryField';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import CheckRow from '@/components/ui/CheckRow';
import ConfirmationDialog from '@/components/ui/ConfirmationDialog';
import IconButton from '@/components/ui/IconButton';
import ListHeading from '@/components/ui/ListHeading';
import ListScreen from '@/components/ui/ListScreen';
import RowGroup from '@/components/ui/RowGroup';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { formatGpuModel } from '@/domain/fleet/fleet';
import { searchMachines } from '@/domain/fleet/searchMachines';
import { findSiteOfMachine, formatSiteSize } from '@/domain/sites/sites';
import { useFleet } from '@/hooks/fleet/useFleet';
import { useSiteForm } from '@/hooks/sites/useSiteForm';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import SiteFields from './SiteFields';

const MIN_SEARCHABLE_MACHINE_COUNT = 20;

function describeMachine(machine, otherSite, isSelected) {
  if (otherSite) return `${isSelected ? 'Moves from' : 'In'} ${otherSite.name}`;
  return machine.location ?? formatGpuModel(machine);
}

// The order is fixed when the editor opens, so that a row does not move when it is tapped.
function useOrderedMachines(initialIds) {
  const fleet = useFleet() ?? [];
  const [firstIds] = useState(() => new Set(initialIds));
  return [...fleet].sort((first, second) => firstIds.has(second.id) - firstIds.has(first.id));
}

function MachineListHeading({ machines, selectedIds, onSelect }) {
  const ids = machines.map(({ id }) => id);
  const isAllSelected = ids.every((id) => selectedIds.has(id));
  const action = {
    label: isAllSelected ? 'Select none' : 'Select all',
    onPress: () => onSelect(ids, !isAllSelected),
  };
  return <ListHeading title="Machines" action={ids.length > 1 && action} />;
}

/**
 * Creates or edits one site. Takes the parameters of `useSiteForm`.
 * @param {Parameters<typeof useSiteForm>[0]} props
 */
export default function SiteEditor({ siteId, suggestion }) {
  const form = useSiteForm({ siteId, suggestion });
  const { draft, savedSite, otherSites, selectMachines } = form;
  const fleet = useOrderedMachines(draft.machineIds);
  const [query, setQuery] = useState('');
  const machines = searchMachines(fleet, query);
  const selectedIds = new Set(draft.machineIds);
  // In landscape the keyboard and a button below the list would leave no room for the field.
  const isShortWindow = useIsShortWindow();
  const saveButton = <Button label="Save" isCompact={isShortWindow} onPress={form.submitForm} />;

  const header = (
    <>
      <ScreenHeader
        hasBackButton
        title={savedSite?.name ?? 'New site'}
        subtitle={formatSiteSize(draft.machineIds, fleet)}
      >
        {savedSite && (
          <IconButton icon="trash-outline" label="Delete site" onPress={form.requestDeletion} />
        )}
        {isShortWindow && saveButton}
      </ScreenHeader>
      <SiteFields form={form} />
      {savedSite?.machineIds.length > 0 && (
        <RowGroup>
          <MuteRow site={savedSite} />
        </RowGroup>
      )}
      <MachineListHeading machines={machines} selectedIds={selectedIds} onSelect={selectMachines} />
      {fleet.length >= MIN_SEARCHABLE_MACHINE_COUNT && (
        <MachineQueryField label="Search machines" value={query} onChangeText={setQuery} />
      )}
      {machines.length === 0 && (
        <AppText variant="caption" isCentered>
          {query === ''
            ? 'Your machines appear here once Vast.ai lists them.'
            : 'No machine matches.'}
        </AppText>
      )}
    </>
  );

  function renderMachine(machine) {
    const isSelected = selectedIds.has(machine.id);
    const otherSite = findSiteOfMachine(otherSites, machine.id);
    return (
      <CheckRow
        isChecked={isSelected}
        title={machine.name}
        caption={describeMachine(machine, otherSite, isSelected)}
        onPress={() => selectMachines([machine.id], !isSelected)}
      />
    );
  }

  return (
    <>
      <ListScreen
        header={header}
        rows={machines}
        getKey={({ id }) => id}
        renderRow={renderMachine}
        action={!isShortWindow && saveButton}
      />
      {form.confirmation && <ConfirmationDialog {...form.confirmation} />}
    </>
  );
}
