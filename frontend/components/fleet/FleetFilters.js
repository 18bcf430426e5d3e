import MachineQueryField from '@/components/machine/MachineQueryField';
import ChoiceChips from '@/components/ui/ChoiceChips';
import IconButton from '@/components/ui/IconButton';

const FILTER_LABELS = { all: 'All', attention: 'Attention', free: 'Free GPUs', offline: 'Offline' };

/**
 * The search field, and the filter chips with their counts.
 * @param {{ view: import('@/hooks/fleet/useFleetView').FleetView }} props
 */
export default function FleetFilters({ view }) {
  const { query, setQuery } = view;
  const options = Object.entries(FILTER_LABELS).map(([value, label]) => ({
    value,
    label: `${label} ${view.machinesByFilter[value].length}`,
  }));
  return (
    <>
      <MachineQueryField autoFocus label="Search machines" value={query} onChangeText={setQuery}>
        {query !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            label="Clear search"
            onPress={() => setQuery('')}
          />
        )}
      </MachineQueryField>
      {view.hasAllReadings && (
        <ChoiceChips
          label="Filter"
          options={options}
          value={view.filter}
          onChange={view.setFilter}
        />
      )}
    </>
  );
}
