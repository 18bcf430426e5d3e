import ChoiceChips from '@/components/ui/ChoiceChips';
import IconButton from '@/components/ui/IconButton';
import TextField from '@/components/ui/TextField';

const FILTER_LABELS = { all: 'All', attention: 'Attention', free: 'Free GPUs', offline: 'Offline' };

/**
 * The search field, while search is open, and the filter chips with their counts.
 * @param {{ view: ReturnType<typeof import('@/hooks/useFleetView').useFleetView> }} props
 */
export default function FleetFilters({ view }) {
  const options = Object.entries(FILTER_LABELS).map(([value, label]) => ({
    value,
    label: `${label} ${view.machinesByFilter[value].length}`,
  }));
  return (
    <>
      {view.isSearching && (
        <TextField
          autoFocus
          isLabelHidden
          label="Search machines"
          placeholder="Name, ID or GPU model"
          returnKeyType="search"
          maxLength={100}
          value={view.query}
          onChangeText={view.setQuery}
        >
          {view.query !== '' && (
            <IconButton
              isPlain
              icon="close-circle"
              label="Clear search"
              onPress={() => view.setQuery('')}
            />
          )}
        </TextField>
      )}
      <ChoiceChips label="Filter" options={options} value={view.filter} onChange={view.setFilter} />
    </>
  );
}
