import ChoiceChips from '@/components/ui/ChoiceChips';
import SearchField from './SearchField';

const FILTER_LABELS = { all: 'All', attention: 'Attention', free: 'Free GPUs', offline: 'Offline' };

/**
 * The search field, while search is open, and the filter chips with their counts.
 * @param {{ view: ReturnType<typeof import('@/hooks/fleet/useFleetView').useFleetView> }} props
 */
export default function FleetFilters({ view }) {
  const options = Object.entries(FILTER_LABELS).map(([value, label]) => ({
    value,
    label: `${label} ${view.machinesByFilter[value].length}`,
  }));
  return (
    <>
      {view.isSearching && (
        <SearchField
          query={view.query}
          onChange={view.setQuery}
          onFocusChange={view.setIsFieldFocused}
        />
      )}
      <ChoiceChips label="Filter" options={options} value={view.filter} onChange={view.setFilter} />
    </>
  );
}
